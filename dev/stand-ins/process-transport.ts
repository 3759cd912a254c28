import type { HttpTransport } from '../../src/platform/http-transport';
import type { Socket } from '../../src/platform/web-socket';

/** The transport of one simulated device, whose sockets end with the app's process. */
export function createProcessTransport(
  network: HttpTransport,
): HttpTransport & { closeSockets(): void } {
  const sockets: Socket[] = [];
  return {
    fetch: (url, request) => network.fetch(url, request),
    openSocket(url, listener) {
      const socket = network.openSocket(url, listener);
      sockets.push(socket);
      return socket;
    },
    closeSockets: () => sockets.splice(0).forEach((socket) => socket.close()),
  };
}
