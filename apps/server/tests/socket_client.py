"""A blocking Socket.IO client that shows a test each packet in order."""

import json
from contextlib import contextmanager

from websockets.sync.client import connect

TIMEOUT_SECONDS = 10
# Packet prefixes: Engine.IO's MESSAGE type (4), then the Socket.IO type.
CONNECT, EVENT, ACKNOWLEDGEMENT = "40", "42", "43"


class SocketClient:
    def __init__(self, websocket):
        self._websocket = websocket

    def join_room(self, *arguments):
        """Emit `join` and return its acknowledgement."""
        self._websocket.send(f"{EVENT}1{json.dumps(['join', *arguments])}")
        return self.receive_packet(f"{ACKNOWLEDGEMENT}1")[0]

    def receive_event(self, timeout_seconds=TIMEOUT_SECONDS):
        return self.receive_packet(EVENT, timeout_seconds)

    def receive_packet(self, expected_prefix, timeout_seconds=TIMEOUT_SECONDS):
        packet = self._websocket.recv(timeout_seconds)
        assert packet.startswith(expected_prefix), packet
        return json.loads(packet.removeprefix(expected_prefix))


@contextmanager
def open_socket(server_url, headers=None):
    url = f"ws{str(server_url).removeprefix('http')}/socket.io/?EIO=4&transport=websocket"
    with connect(url, additional_headers=headers, proxy=None) as websocket:
        _engine_io_handshake = websocket.recv(TIMEOUT_SECONDS)
        websocket.send(CONNECT)
        socket = SocketClient(websocket)
        socket.receive_packet(CONNECT)
        yield socket
