from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from pegboard.models import Role
from pegboard.schemas.base import Page, WriteRequest
from pegboard.schemas.fields import NO_NUL, Email, limit_length


class InviteSchema(BaseModel):
    id: UUID
    email: str
    role: Role
    created_by: UUID
    created_by_name: str
    created_at: datetime
    sent_at: datetime
    accepted_at: datetime | None
    revoked_at: datetime | None


class InvitePage(Page[InviteSchema]):
    """Pending invites by email address."""


class CreateInviteRequest(WriteRequest):
    email: Email
    role: Role


class InviteBatchRequest(WriteRequest):
    emails: list[Annotated[str, limit_length(0, 400), NO_NUL]] = Field(
        min_length=1, max_length=200, description="Each is `address` or `Name <address>`."
    )
    role: Role


class InviteOutcome(StrEnum):
    INVITED = auto()
    ALREADY_INVITED = auto()
    ALREADY_MEMBER = auto()
    INVALID_EMAIL = auto()


class InviteResult(BaseModel):
    email: str
    outcome: InviteOutcome


class InviteBatchResponse(BaseModel):
    results: list[InviteResult] = Field(description="One for each of `emails`, in order.")
