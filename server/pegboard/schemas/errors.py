from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field

from pegboard.errors import ErrorCode


class HeldTool(BaseModel):
    id: UUID
    name: str
    asset_tag: str


class ErrorResponse(BaseModel):
    """Each field after `message` is null except with the code that its description names."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    code: ErrorCode
    message: str
    fields: dict[str, str] | None = Field(default=None, description="validation_failed")
    holder_name: str | None = Field(default=None, description="already_checked_out")
    tool_id: UUID | None = Field(default=None, description="qr_value_in_use, asset_tag_in_use")
    tool_name: str | None = Field(default=None, description="qr_value_in_use, asset_tag_in_use")
    tools: list[HeldTool] | None = Field(default=None, description="user_holds_tools")
    retry_after_seconds: int | None = Field(default=None, description="rate_limited")
