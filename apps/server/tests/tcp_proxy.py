"""A TCP proxy that simulates outages of PostgreSQL and Redis without stopping either."""

import socket
import socketserver
import threading
from contextlib import contextmanager, suppress
from urllib.parse import urlsplit

from harness.server import HOST

DEFAULT_PORTS = {"postgres": 5432, "postgresql": 5432, "redis": 6379}


class TcpProxy(socketserver.ThreadingTCPServer):
    def __init__(self, target_url):
        super().__init__((HOST, 0), socketserver.BaseRequestHandler)
        target = urlsplit(target_url)
        credentials, separator, _ = target.netloc.rpartition("@")
        netloc = f"{credentials}{separator}{HOST}:{self.server_address[1]}"
        self.url = target._replace(netloc=netloc).geturl()
        self._target_address = (target.hostname, target.port or DEFAULT_PORTS[target.scheme])
        self._client_sockets = []
        self._is_forwarding = threading.Event()
        self.restore()

    def disconnect(self):
        """Close every connection, and each new one at once."""
        self._is_accepting = False
        for client_socket in self._client_sockets:
            _shut_down_socket(client_socket)

    def stall(self):
        """Keep connections open without forwarding their data."""
        self._is_forwarding.clear()

    def restore(self):
        self._is_accepting = True
        self._is_forwarding.set()

    def finish_request(self, client_socket, _client_address):
        self._client_sockets.append(client_socket)
        if not self._is_accepting:
            return
        with socket.create_connection(self._target_address) as target_socket:
            thread = threading.Thread(
                target=self._forward_data, args=(target_socket, client_socket)
            )
            thread.start()
            self._forward_data(client_socket, target_socket)
            thread.join()

    def _forward_data(self, source, destination):
        with suppress(OSError):
            while data := source.recv(65536):
                self._is_forwarding.wait()
                destination.sendall(data)
        _shut_down_socket(destination)


def _shut_down_socket(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)


@contextmanager
def run_proxy(target_url):
    with TcpProxy(target_url) as proxy:
        threading.Thread(target=proxy.serve_forever, kwargs={"poll_interval": 0.02}).start()
        try:
            yield proxy
        finally:
            proxy.shutdown()
            proxy.restore()
            proxy.disconnect()
