import asyncio
import socket
from contextlib import asynccontextmanager, suppress

CHUNK_BYTES = 65_536


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


class TcpProxy:
    """Forwards loopback connections to the streams that `open_upstream` returns."""

    def __init__(self, open_upstream):
        self.open_upstream = open_upstream
        self.port = None
        self.is_cut = False
        self.refused_count = 0
        self.writers = set()

    def cut_connections(self):
        """Drop every connection, and each new one until `restore_connections`."""
        self.is_cut = True
        for writer in self.writers:
            writer.transport.abort()

    def stall_connections(self):
        """Stop forwarding on the open connections without closing them."""
        for writer in self.writers:
            writer.transport.pause_reading()

    def restore_connections(self):
        self.is_cut = False

    async def copy_stream(self, reader, writer):
        self.writers.add(writer)
        with suppress(ConnectionError):
            while not self.is_cut and (chunk := await reader.read(CHUNK_BYTES)):
                writer.write(chunk)
                await writer.drain()
        self.writers.remove(writer)
        writer.close()

    async def forward_connection(self, reader, writer):
        if self.is_cut:
            self.refused_count += 1
            writer.transport.abort()
            return
        upstream_reader, upstream_writer = await self.open_upstream()
        await asyncio.gather(
            self.copy_stream(reader, upstream_writer), self.copy_stream(upstream_reader, writer)
        )


@asynccontextmanager
async def run_tcp_proxy(open_upstream):
    proxy = TcpProxy(open_upstream)
    server = await asyncio.start_server(proxy.forward_connection, "127.0.0.1", 0)
    proxy.port = server.sockets[0].getsockname()[1]
    try:
        yield proxy
    finally:
        server.close()
        proxy.cut_connections()
