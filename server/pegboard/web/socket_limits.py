"""Bounds what a WebSocket client can send, since Engine.IO checks only a fully buffered message."""

from collections.abc import Iterable
from socket import socket
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

# After its token, a phone sends only a 7-byte heartbeat every 25 seconds.
_MAX_RECEIVED_BYTES = 1024 * 1024
_SOCKET_KEY = "gunicorn.socket"


class _LimitedSocket:
    def __init__(self, connection: socket) -> None:
        self._connection = connection
        self._received_byte_count = 0

    def __getattr__(self, name: str) -> object:
        return getattr(self._connection, name)

    def recv(self, buffer_size: int) -> bytes:
        data = self._connection.recv(buffer_size)
        self._received_byte_count += len(data)
        if self._received_byte_count > _MAX_RECEIVED_BYTES:
            raise ConnectionAbortedError(f"The client sent over {_MAX_RECEIVED_BYTES} bytes")
        return data


def limit_socket_input(wsgi_app: WSGIApplication) -> WSGIApplication:
    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if "HTTP_UPGRADE" in environ and _SOCKET_KEY in environ:
            environ[_SOCKET_KEY] = _LimitedSocket(environ[_SOCKET_KEY])
            # Compression would defeat the limit, and keep a zlib buffer for every socket.
            environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return handle_request
