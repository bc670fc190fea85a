from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import BaseModel, Field, NonNegativeInt, model_validator

from pegboard.schemas.base import WriteRequest

MAX_LABEL_COUNT = 1000

ToolIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_LABEL_COUNT)]


class LabelSheet(StrEnum):
    AVERY_5160 = auto()
    AVERY_L7163 = auto()
    ROLL_57X32 = auto()


class BindLabelsRequest(WriteRequest):
    tool_ids: ToolIds


class BindLabelsResponse(BaseModel):
    bound_count: int = Field(description="How many of the tools had no QR value.")


class LabelPdfRequest(BaseModel):
    """Takes exactly one of `tool_ids` and `blank_count`."""

    tool_ids: ToolIds | None = Field(default=None, description="Printed in this order.")
    blank_count: Annotated[int, Field(ge=1, le=MAX_LABEL_COUNT)] | None = None
    sheet: LabelSheet
    start_index: NonNegativeInt = Field(
        default=0, description="The first free label of the first page, counted along its rows."
    )

    @model_validator(mode="after")
    def _require_one_source(self) -> Self:
        if (self.tool_ids is None) == (self.blank_count is None):
            raise ValueError("Exactly one of tool_ids and blank_count is required")
        return self
