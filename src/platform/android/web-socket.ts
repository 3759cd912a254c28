import type { OpenSocket } from '../web-socket';

/** Uses the standard `WebSocket`, which React Native implements with OkHttp. */
export const openSocket: OpenSocket = (url, listener) => {
  const socket = new WebSocket(url);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = ({ data }) => listener.onMessage(String(data));
  // React Native follows each error event with a close event.
  socket.onclose = ({ code }) => listener.onClose(code);
  return {
    sendText: (text) => socket.send(text),
    close() {
      // React Native's Android module ignores `close` until the connection is open.
      socket.onopen = () => socket.close();
      socket.onmessage = null;
      socket.onclose = null;
      if (socket.readyState === WebSocket.OPEN) {
        socket.close();
      }
    },
  };
};
