import type { OpenSocket } from './web-socket';

export interface HttpRequest {
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface HttpTransport {
  /** The `fetch` contract, with a streaming `Response.body`. */
  fetch(url: string, request: HttpRequest): Promise<Response>;
  openSocket: OpenSocket;
}
