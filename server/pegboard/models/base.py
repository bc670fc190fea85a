from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from pegboard.models.enums import Condition, EventType, Role, Severity, TicketStatus, ToolStatus

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
OrganisationId = Annotated[UUID, mapped_column(ForeignKey("organisations.id"))]
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id"))]
ToolId = Annotated[UUID, mapped_column(ForeignKey("tools.id"))]
TicketId = Annotated[UUID, mapped_column(ForeignKey("tickets.id"))]
InsertTime = Annotated[datetime, mapped_column(default=lambda: datetime.now(UTC))]


def _create_enum_type(enum_class: type[StrEnum], name: str) -> Enum:
    return Enum(enum_class, name=name, values_callable=lambda members: list(map(str, members)))


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            list[str]: ARRAY(Text, dimensions=1),
            list[datetime]: ARRAY(DateTime(timezone=True), dimensions=1),
            Condition: _create_enum_type(Condition, "tool_condition"),
            EventType: _create_enum_type(EventType, "event_type"),
            Role: _create_enum_type(Role, "user_role"),
            Severity: _create_enum_type(Severity, "ticket_severity"),
            TicketStatus: _create_enum_type(TicketStatus, "ticket_status"),
            ToolStatus: _create_enum_type(ToolStatus, "tool_status"),
        },
    )
