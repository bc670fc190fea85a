from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, BaseModel, Field

from pegboard.schemas.base import WriteRequest
from pegboard.schemas.fields import SINGLE_LINE, Email, limit_length
from pegboard.schemas.users import UserSchema

MAX_DISPLAY_NAME_LENGTH = 80
_TIME_ZONES = available_timezones()


def _validate_time_zone(name: str) -> str:
    if name not in _TIME_ZONES:
        raise ValueError("Choose a time zone such as America/Chicago")
    return name


DisplayName = Annotated[str, limit_length(1, MAX_DISPLAY_NAME_LENGTH), SINGLE_LINE]
OrganisationName = Annotated[str, limit_length(2, 80), SINGLE_LINE]
TimeZone = Annotated[str, AfterValidator(_validate_time_zone), Field(examples=["America/Chicago"])]


class OrganisationSchema(BaseModel):
    id: UUID
    name: str
    time_zone: str
    created_at: datetime


class CurrentUser(UserSchema):
    needs_display_name: bool = Field(
        description="True until the user saves a name; `display_name` is then a suggestion."
    )
    mail_enabled: bool
    reminders_enabled: bool


class Account(BaseModel):
    user: CurrentUser
    organisation: OrganisationSchema


class OptionalAccount(BaseModel):
    """Both fields are null while the email address has yet to create its organisation."""

    user: CurrentUser | None
    organisation: OrganisationSchema | None


class RequestCodeRequest(BaseModel):
    email: Email


class RequestCodeResponse(BaseModel):
    expires_in_seconds: int


class VerifyCodeRequest(BaseModel):
    email: Email
    code: Annotated[str, limit_length(6, 6), Field(pattern=r"^[0-9]{6}$")]


class VerifyCodeResponse(OptionalAccount):
    token: str


class CreateOrganisationRequest(WriteRequest):
    name: OrganisationName
    display_name: DisplayName | None = None
    time_zone: TimeZone | None = None


class UpdateOrganisationRequest(WriteRequest):
    name: OrganisationName | None = None
    time_zone: TimeZone | None = None


class UpdateProfileRequest(WriteRequest):
    display_name: DisplayName | None = None
    mail_enabled: bool | None = None
    reminders_enabled: bool | None = None
