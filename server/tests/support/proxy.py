import asyncio
from contextlib import contextmanager, suppress

from anyio.from_thread import start_blocking_portal

HOST = "127.0.0.1"
READ_SIZE_BYTES = 1024 * 1024


class TcpProxy:
    """Forwards a loopback port to a server. While stopped, it closes every connection."""

    def __init__(self, portal, server_host, server_port):
        self._portal = portal
        self._server_address = (server_host, server_port)
        self._writers = set()
        self._remaining_packet_count = None
        self.is_stopped = False
        self.port = None

    def stop(self):
        self._portal.call(self._abort_connections)

    def stop_after(self, packet_count):
        """Forwards `packet_count` packets, counting both directions, and stops at the next one."""
        self._remaining_packet_count = packet_count

    def start(self):
        self._remaining_packet_count = None
        self.is_stopped = False

    async def handle_connection(self, client_reader, client_writer):
        if self.is_stopped:
            client_writer.transport.abort()
            return
        server_reader, server_writer = await asyncio.open_connection(*self._server_address)
        self._writers |= {client_writer, server_writer}
        await asyncio.gather(
            self._forward_packets(client_reader, server_writer),
            self._forward_packets(server_reader, client_writer),
        )

    async def _forward_packets(self, reader, writer):
        with suppress(ConnectionError):
            while packet := await reader.read(READ_SIZE_BYTES):
                if self.is_stopped or self._remaining_packet_count == 0:
                    self._abort_connections()
                    break
                if self._remaining_packet_count:
                    self._remaining_packet_count -= 1
                writer.write(packet)
                await writer.drain()
        self._writers.discard(writer)
        writer.close()

    def _abort_connections(self):
        self.is_stopped = True
        for writer in self._writers:
            writer.transport.abort()


@contextmanager
def run_proxy(server_host, server_port):
    with start_blocking_portal() as portal:
        proxy = TcpProxy(portal, server_host, server_port)
        listener = portal.call(asyncio.start_server, proxy.handle_connection, HOST, 0)
        with portal.wrap_async_context_manager(listener):
            proxy.port = listener.sockets[0].getsockname()[1]
            try:
                yield proxy
            finally:
                proxy.stop()
