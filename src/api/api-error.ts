import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type ErrorBody = Schemas['ErrorResponse'] | Schemas['DeviceLimitResponse'];

/** `server_error` also covers a response that is not the API's, such as a captive portal's page. */
export type ApiFailure = 'offline' | 'timeout' | 'server_error' | Schemas['ErrorCode'];

interface ApiErrorDetails {
  body?: ErrorBody;
  cause?: unknown;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  readonly failure: ApiFailure;
  /** The server's error response, if it sent one. */
  readonly body: ErrorBody | null;
  /** Set for `rate_limited`. */
  readonly retryAfterSeconds: number | null;

  constructor(failure: ApiFailure, details: ApiErrorDetails = {}) {
    super(`API request failed with "${failure}"`, { cause: details.cause });
    this.name = 'ApiError';
    this.failure = failure;
    this.body = details.body ?? null;
    this.retryAfterSeconds = details.retryAfterSeconds ?? null;
  }
}

export function isApiError(error: unknown, failure: ApiFailure): error is ApiError {
  return error instanceof ApiError && error.failure === failure;
}
