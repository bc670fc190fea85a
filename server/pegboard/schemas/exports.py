from enum import StrEnum, auto

from pydantic import BaseModel, Field

from pegboard.schemas.events import EventFilter


class ExportFormat(StrEnum):
    CSV = auto()
    XLSX = auto()


class ExportQuery(BaseModel):
    format: ExportFormat = ExportFormat.CSV


class EventExportQuery(ExportQuery, EventFilter):
    pass


class ExportRowCounts(BaseModel):
    """Counting stops at `max_xlsx_row_count` + 1; such an export is available only as CSV."""

    tools: int
    events: int = Field(description="Of the events that match the filter.")
    tickets: int
    max_xlsx_row_count: int
