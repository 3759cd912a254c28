import createClient, { type Client } from 'openapi-fetch';

import type { Platform } from '../platform/platform';
import { ApiError, type ErrorBody } from './api-error';
import { awaitNetwork } from './request-timeout';
import type { paths } from './schema.generated';

const NOT_MODIFIED_STATUS = 304;

// An interface would not satisfy the index signature of openapi-fetch's options.
type RequestOptions = {
  signal: AbortSignal;
  headers: { Authorization?: string };
};

interface RequestResult<Data> {
  data?: Data;
  /** The parsed JSON body, or the text of a body that is not JSON. */
  error?: ErrorBody | string;
  response: Response;
}

export type SendRequest<Data> = (
  client: Client<paths>,
  options: RequestOptions,
) => Promise<RequestResult<Data>>;

export interface Download {
  /** Null if the server sent no `Content-Length`. */
  sizeBytes: number | null;
  /** Returns null at the end of the body. */
  readBytes(): Promise<Uint8Array | null>;
  /** Releases the connection. */
  close(): void;
}

/** Both methods, and `Download.readBytes`, reject with an `ApiError`. */
export interface ApiClient {
  request<Data>(token: string | null, send: SendRequest<Data>): Promise<Data>;
  /** `send` passes `parseAs: 'stream'`. Resolves to null on 304. */
  download(
    token: string,
    send: SendRequest<ReadableStream<Uint8Array> | null>,
  ): Promise<Download | null>;
}

function createResponseError({ error, response }: RequestResult<unknown>): ApiError {
  if (response.status < 500 && typeof error === 'object' && typeof error?.code === 'string') {
    const retryAfterSeconds = Number(response.headers.get('Retry-After')) || undefined;
    return new ApiError(error.code, { body: error, retryAfterSeconds });
  }
  return new ApiError('server_error', { cause: new Error(`HTTP status ${response.status}`) });
}

export function createApiClient({ configuration, http, clock }: Platform): ApiClient {
  async function sendRequest<Data>(
    token: string | null,
    send: SendRequest<Data>,
    controller: AbortController,
  ): Promise<RequestResult<Data>> {
    const { signal } = controller;
    const client = createClient<paths>({
      baseUrl: configuration.apiUrl,
      // React Native's `Request` has no body stream, so the transport gets the body as text.
      fetch: async (request) =>
        http.fetch(request.url, {
          method: request.method,
          headers: Object.fromEntries(request.headers),
          body: (await request.text()) || undefined,
          signal,
        }),
    });
    const headers = token === null ? {} : { Authorization: `Bearer ${token}` };
    const result = await awaitNetwork(clock, controller, send(client, { signal, headers }));
    if (!result.response.ok && result.response.status !== NOT_MODIFIED_STATUS) {
      throw createResponseError(result);
    }
    return result;
  }

  return {
    async request<Data>(token: string | null, send: SendRequest<Data>) {
      const { data } = await sendRequest(token, send, new AbortController());
      // `data` is absent only for a route whose success response has no content.
      return data as Data;
    },

    async download(token, send) {
      const controller = new AbortController();
      const { data, response } = await sendRequest(token, send, controller);
      if (response.status === NOT_MODIFIED_STATUS) {
        return null;
      }
      if (!data) {
        throw new ApiError('server_error', { cause: new Error('The response has no body') });
      }
      const reader = data.getReader();
      return {
        sizeBytes: Number(response.headers.get('Content-Length')) || null,
        readBytes: async () => (await awaitNetwork(clock, controller, reader.read())).value ?? null,
        close: () => controller.abort(),
      };
    },
  };
}
