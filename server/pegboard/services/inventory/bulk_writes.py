"""Writes to thousands of tools in a few statements, which keeps the organisation's lock short."""

from collections.abc import Mapping, Sequence
from uuid import uuid4

from pydantic_core import to_json
from sqlalchemy import JSON, TableValuedAlias, cast, func, insert, literal, select, text, update

from pegboard.models import Event, EventType, Tool
from pegboard.services.context import WriteContext
from pegboard.services.history.events import allocate_event_client_id

# Values by column name. Every row of a call has the same keys, including `id`.
Rows = Sequence[Mapping[str, object]]


def insert_tools(write: WriteContext, tools: Rows, note: str) -> None:
    """Insert the tools, each with a `tool_created` event."""
    _insert_rows(write, Tool, tools, revision=write.revision, updated_at=write.now)
    _record_events(write, tools, EventType.TOOL_CREATED, note)


def update_tools(write: WriteContext, tools: Rows, note: str) -> None:
    """Update and stamp the tools, each with a `tool_edited` event. Rows include `holder_id`."""
    if not tools:
        return
    source = _build_row_source(Tool, tools)
    values = {name: source.c[name] for name in tools[0] if name != "id"}
    write.session.connection().execute(
        update(Tool)
        .where(Tool.id == source.c.id)
        .values(revision=write.revision, updated_at=write.now, **values)
    )
    _record_events(write, tools, EventType.TOOL_EDITED, note)


def _record_events(write: WriteContext, tools: Rows, event_type: EventType, note: str) -> None:
    events = [
        {
            "id": uuid4(),
            "client_id": allocate_event_client_id(write),
            "tool_id": tool["id"],
            "holder_id": tool.get("holder_id"),
        }
        for tool in tools
    ]
    _insert_rows(
        write,
        Event,
        events,
        type=event_type,
        user_id=write.user.id,
        note=note,
        occurred_at=write.now,
        synced_at=write.now,
    )


def _insert_rows(
    write: WriteContext, model: type[Tool | Event], rows: Rows, **shared_values: object
) -> None:
    if not rows:
        return
    shared_values["org_id"] = write.user.org_id
    columns = model.__table__.columns
    literals = [literal(value, columns[name].type) for name, value in shared_values.items()]
    source = select(*_build_row_source(model, rows).columns, *literals)
    write.session.connection().execute(
        insert(model).from_select([*rows[0], *shared_values], source)
    )


def _build_row_source(model: type[Tool | Event], rows: Rows) -> TableValuedAlias:
    """Pass the rows as one JSON parameter, which PostgreSQL converts to the columns' types."""
    row_type = text(f"NULL::{model.__tablename__}")
    rows_json = cast(literal(to_json(rows).decode()), JSON)
    return func.json_populate_recordset(row_type, rows_json).table_valued(*rows[0])
