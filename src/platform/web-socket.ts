export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also reports a connection that failed to open. `code` is an RFC 6455 close code. */
  onClose(code: number): void;
}

export interface Socket {
  sendText(text: string): void;
  /** The listener is not called afterwards. */
  close(): void;
}

/** The listener is never called before this returns. */
export type OpenSocket = (url: string, listener: SocketListener) => Socket;
