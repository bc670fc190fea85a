"""Socket.IO: one room per organisation, whose only event tells phones to pull."""

import logging
from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

import flask_socketio
import socketio.exceptions
from flask import Flask, current_app, request
from flask_socketio import SocketIO
from sqlalchemy.exc import SQLAlchemyError

from pegboard.errors import DomainError, ErrorCode
from pegboard.extensions import get_session
from pegboard.services.auth import tokens

logger = logging.getLogger(__name__)


def init_sockets(app: Flask, options: Mapping[str, Any]) -> None:
    server = SocketIO(app, **options)
    server.on_event("connect", _handle_connect)
    server.on_event("disconnect", _handle_disconnect)


def broadcast_change(org_id: UUID, revision: int) -> None:
    """Emit `changed`. A failure is only logged: the write is committed, and phones also poll."""
    try:
        current_app.extensions["socketio"].emit("changed", {"revision": revision}, to=str(org_id))
    except Exception:
        logger.exception("Cannot broadcast revision %d of organisation %s", revision, org_id)


def close_sockets(socket_ids: Iterable[str]) -> None:
    """Disconnect sockets on whichever worker holds them. A failure is only logged."""
    try:
        for socket_id in socket_ids:
            flask_socketio.disconnect(socket_id, namespace="/")
    except Exception:
        logger.exception("Cannot close the sockets of a revoked token")


def _handle_connect(auth: object) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        raise socketio.exceptions.ConnectionRefusedError(ErrorCode.UNAUTHENTICATED)
    session = get_session()
    with session.begin():
        try:
            identity = tokens.authenticate_token(session.connection(), token)
        except DomainError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from error
        if identity.user is None:
            raise socketio.exceptions.ConnectionRefusedError(ErrorCode.ORGANISATION_REQUIRED)
        tokens.register_socket(session, identity, _get_socket_id())
    flask_socketio.join_room(str(identity.user.org_id))


def _handle_disconnect(_reason: str) -> None:
    session = get_session()
    try:
        with session.begin():
            tokens.unregister_socket(session, _get_socket_id())
    except SQLAlchemyError:
        # Raising would keep Socket.IO from releasing the socket. The row goes with its token.
        logger.exception("Cannot unregister a closed socket")


def _get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]  # Flask-SocketIO adds `sid`.
