"""A loopback TCP proxy that stops a job at an exact request, or simulates an outage."""

import re
import socket
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Event, Thread

from tests.release.processes import TIMEOUT_SECONDS

BUFFER_SIZE_BYTES = 256 * 1024


class Breakpoint:
    """Blocks the data that matches `pattern` until it is released."""

    def __init__(self, pattern):
        self._pattern = re.compile(pattern)
        self._reached = Event()
        self._released = Event()

    def block_matching_data(self, data):
        if self._pattern.search(data):
            self._reached.set()
            self._released.wait()

    def wait_until_reached(self):
        assert self._reached.wait(TIMEOUT_SECONDS), f"no data matched {self._pattern}"

    def release(self):
        self._released.set()


class TcpProxy(ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 128

    def __init__(self, upstream_address):
        """`upstream_address` is a (host, port) pair or the path of a Unix socket."""
        super().__init__(("127.0.0.1", 0), BaseRequestHandler)
        self.port = self.server_address[1]
        self._upstream_address = upstream_address
        self._clients = set()
        self._breakpoint = None
        self._is_available = True

    def __enter__(self):
        Thread(target=self.serve_forever, daemon=True).start()
        return self

    def __exit__(self, *_):
        self.shutdown()
        self.server_close()

    @contextmanager
    def pause_at(self, pattern):
        """Inside the block, client data that matches `pattern` does not reach the server."""
        self._breakpoint = Breakpoint(pattern)
        try:
            yield self._breakpoint
        finally:
            self._breakpoint.release()
            self._breakpoint = None

    @contextmanager
    def drop_connections(self):
        """Close every open connection, and each new one until the block ends."""
        self._is_available = False
        _shut_down_sockets(*self._clients.copy())
        try:
            yield
        finally:
            self._is_available = True

    def finish_request(self, client, _client_address):
        client.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        self._clients.add(client)
        if self._is_available:
            with self._connect_upstream() as upstream:
                Thread(target=self._forward_responses, args=(upstream, client), daemon=True).start()
                self._forward_requests(client, upstream)
        self._clients.remove(client)

    def _connect_upstream(self):
        if isinstance(self._upstream_address, tuple):
            return socket.create_connection(self._upstream_address)
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(self._upstream_address)
        return upstream

    def _forward_requests(self, client, upstream):
        with suppress(OSError):
            while data := client.recv(BUFFER_SIZE_BYTES):
                if active_breakpoint := self._breakpoint:
                    active_breakpoint.block_matching_data(data)
                upstream.sendall(data)
        _shut_down_sockets(client, upstream)

    def _forward_responses(self, upstream, client):
        with suppress(OSError):
            while data := upstream.recv(BUFFER_SIZE_BYTES):
                client.sendall(data)
        _shut_down_sockets(client, upstream)


def _shut_down_sockets(*sockets):
    for connection in sockets:
        with suppress(OSError):
            connection.shutdown(socket.SHUT_RDWR)
