"""A Socket.IO client without threads or reconnection, so that one process can hold thousands."""

import json

import websocket

from dev.server.processes import WAIT_TIMEOUT_SECONDS

# Packet prefixes of Engine.IO 4 and Socket.IO 5.
_PING = "2"
_PONG = "3"
_CONNECT = "40"
_EVENT = "42"


class SocketClient:
    def __init__(self, port: int, token: str) -> None:
        self.connection = websocket.create_connection(
            f"ws://127.0.0.1:{port}/socket.io/?EIO=4&transport=websocket",
            WAIT_TIMEOUT_SECONDS,
            # Android requests this extension too.
            header=["Sec-WebSocket-Extensions: permessage-deflate"],
        )
        self.connection.recv()
        self.connection.send(_CONNECT + json.dumps({"token": token}))
        reply = str(self.connection.recv())
        if not reply.startswith(_CONNECT):
            raise ConnectionRefusedError(f"Expected a CONNECT packet, got {reply!r}")

    def receive_packet(self) -> int | None:
        """Return the revision of a `changed` event, or None after answering a heartbeat."""
        packet = str(self.connection.recv())
        if packet == _PING:
            self.connection.send(_PONG)
            return None
        if not packet.startswith(_EVENT):
            raise ConnectionAbortedError(f"The server closed the socket with {packet!r}")
        _event_name, payload = json.loads(packet.removeprefix(_EVENT))
        return int(payload["revision"])

    def fileno(self) -> int:
        return int(self.connection.fileno())

    def close(self) -> None:
        self.connection.shutdown()
