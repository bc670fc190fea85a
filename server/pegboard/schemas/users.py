from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field

from pegboard.models import Role
from pegboard.schemas.base import Page, WriteRequest
from pegboard.schemas.fields import Note


class Colleague(BaseModel):
    id: UUID
    display_name: str


class ColleaguePage(Page[Colleague]):
    """Active members by name, the caller included."""


class UserSchema(Colleague):
    email: str
    role: Role
    active: bool
    created_at: datetime


class UserPage(Page[UserSchema]):
    """Active and deactivated users by name."""


class UpdateUserRequest(WriteRequest):
    role: Role | None = None
    active: bool | None = None


class CheckInAndDeactivateRequest(WriteRequest):
    note: Note
    returned_tool_ids: list[UUID] = Field(
        default=[], description="The tools that are back; the user's others become missing."
    )
