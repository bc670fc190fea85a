"""The one commit point of every write to an organisation's data."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import and_, bindparam, insert, select
from sqlalchemy.orm import Session

from pegboard import sockets, tasks
from pegboard.errors import ClientIdReusedError, UserDeactivatedError
from pegboard.models import IdempotencyRecord, User
from pegboard.services.context import ActingUser, WriteContext, increment_revision
from pegboard.write_locks import hold_write_lock

Operation = Callable[[WriteContext], BaseModel]

_SELECT_USER_AND_RECORD = (
    select(
        User.display_name,
        User.role,
        User.active,
        IdempotencyRecord.request_hash,
        IdempotencyRecord.response_json,
    )
    .outerjoin(
        IdempotencyRecord,
        and_(
            IdempotencyRecord.org_id == User.org_id,
            IdempotencyRecord.client_id == bindparam("client_id"),
        ),
    )
    .where(User.id == bindparam("user_id"))
)
_INSERT_RECORD = insert(IdempotencyRecord)


@dataclass(frozen=True, kw_only=True)
class WriteOrigin:
    user: ActingUser
    requires_admin: bool
    client_id: UUID
    request_hash: bytes
    clock_skew: timedelta


def execute_idempotent_write(session: Session, origin: WriteOrigin, operation: Operation) -> str:
    """Run `operation` under the organisation's lock, once per `client_id`, and return its JSON.

    A repeated request gets the stored response. A refusal rolls back and stores nothing.
    """
    with hold_write_lock(origin.user.org_id), session:
        write, stored_json = _begin_write(session, origin)
        if stored_json is not None:
            return stored_json
        response_json = operation(write).model_dump_json()
        _store_response(session, origin, response_json)
        session.commit()

    tasks.enqueue_mails(write.mails)
    if write.should_broadcast:
        sockets.broadcast_change(write.user.org_id, write.revision)
    sockets.close_sockets(write.socket_ids_to_close)
    return response_json


def _begin_write(session: Session, origin: WriteOrigin) -> tuple[WriteContext, str | None]:
    """Lock the organisation, and return the write's context and any stored response."""
    revision = increment_revision(session, origin.user.org_id)

    # A write that held the lock first may have demoted or deactivated this user.
    parameters = {"user_id": origin.user.id, "client_id": origin.client_id}
    row = session.connection().execute(_SELECT_USER_AND_RECORD, parameters).one()
    user = ActingUser(origin.user.id, origin.user.org_id, row.display_name, row.role)
    if not row.active:
        raise UserDeactivatedError
    if origin.requires_admin:
        user.require_admin()
    if row.request_hash not in {None, origin.request_hash}:
        raise ClientIdReusedError

    write = WriteContext(
        session=session,
        user=user,
        client_id=origin.client_id,
        revision=revision,
        now=datetime.now(UTC),
        clock_skew=origin.clock_skew,
    )
    return write, row.response_json


def _store_response(session: Session, origin: WriteOrigin, response_json: str) -> None:
    record = {
        "org_id": origin.user.org_id,
        "client_id": origin.client_id,
        "request_hash": origin.request_hash,
        "response_json": response_json,
    }
    session.connection().execute(_INSERT_RECORD, record)
