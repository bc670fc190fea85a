from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated

from pydantic import BaseModel, Field, Json, NonNegativeInt

from pegboard.models import ToolStatus
from pegboard.schemas.base import UploadedFile, WriteRequest
from pegboard.schemas.tools import AssetTag, OptionalToolFields, ToolName


class ImportField(StrEnum):
    NAME = auto()
    ASSET_TAG = auto()
    QR_VALUE = auto()
    CATEGORY = auto()
    LOCATION = auto()
    MANUFACTURER = auto()
    MODEL = auto()
    SERIAL_NUMBER = auto()
    DEFAULT_DUE_DAYS = auto()
    STATUS = auto()


ColumnMapping = dict[ImportField, NonNegativeInt]


class ImportToolsRequest(WriteRequest):
    file: UploadedFile
    dry_run: bool = Field(default=False, description="Reports the outcome and writes nothing.")
    update_existing: bool = False
    column_mapping: Json[ColumnMapping] | None = Field(
        default=None,
        description="A JSON object of column indexes by `ImportField`. Suggested if absent.",
    )
    sheet_name: Annotated[str, Field(max_length=100)] | None = Field(
        default=None, description="By default, the sheet with the most recognised headers."
    )
    has_header: bool = Field(default=True, description="If false, every row is a tool.")


class ImportedTool(OptionalToolFields):
    """The values of one row. An empty cell leaves its field unset."""

    name: ToolName | None = None
    asset_tag: AssetTag | None = None
    status: ToolStatus = ToolStatus.AVAILABLE
    missing_since: datetime | None = None


class ImportColumn(BaseModel):
    index: int
    letter: str = Field(description="The column's name in a spreadsheet program, such as `C`.")
    header: str
    sample_values: list[str]
    fields: list[ImportField] = Field(description="Empty if the column is not imported.")


class RowMessage(BaseModel):
    row_number: int = Field(description="As a spreadsheet program shows it, from 1.")
    message: str


class ToolPreview(BaseModel):
    name: str
    asset_tag: str
    category: str | None
    location: str | None
    status: ToolStatus


class ImportReport(BaseModel):
    sheet_name: str | None = Field(description="Null for CSV.")
    sheet_names: list[str] = Field(description="The workbook's visible sheets that have content.")
    header_row_number: int | None
    columns: list[ImportColumn] = Field(description="Omits columns that are entirely empty.")
    row_count: int = Field(description="Each row is created, updated, skipped or in `errors`.")
    create_count: int
    update_count: int
    skip_count: int
    generated_tag_count: int = Field(description="How many new tools got the next free tag.")
    errors: list[RowMessage]
    skipped_rows: list[RowMessage]
    sample_tools: list[ToolPreview] = Field(description="The first few new tools.")
