"""Finds the table of tools in a file: its sheet, header row and columns."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from openpyxl.utils import get_column_letter

from pegboard.errors import InvalidFieldsError, PayloadTooLargeError
from pegboard.schemas.imports import ColumnMapping, ImportColumn, ImportToolsRequest
from pegboard.services.imports.csv_reader import read_csv_sheet
from pegboard.services.imports.headers import count_recognised_headers, suggest_mapping
from pegboard.services.imports.sheets import InvalidFileError, Row, Sheet
from pegboard.services.imports.xlsx_reader import read_xlsx_sheets

MAX_ROW_COUNT = 20_000

_ZIP_SIGNATURE = b"PK\x03\x04"
_COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
_SAMPLE_VALUE_COUNT = 3
_MAX_SAMPLE_LENGTH = 80


@dataclass(frozen=True, kw_only=True)
class Table:
    sheet_name: str | None
    sheet_names: list[str]
    header: Row | None
    rows: list[Row]

    def get_header(self, column_index: int) -> str:
        return self.header.get_cell(column_index).strip() if self.header else ""

    def count_columns(self) -> int:
        return max(len(row.cells) for row in (self.header, *self.rows) if row)

    def read_values(self, column_index: int) -> Iterator[str]:
        """Yield the column's cells that are not blank."""
        return filter(None, (row.get_cell(column_index).strip() for row in self.rows))


def read_table(request: ImportToolsRequest) -> Table:
    sheets = [sheet for sheet in _read_sheets(request.file) if sheet.leading_rows]
    if not sheets:
        raise InvalidFileError("This file is empty")
    sheet = _choose_sheet(sheets, request.sheet_name)
    header = _find_header(sheet.leading_rows) if request.has_header else None

    rows = list(islice(_read_data_rows(sheet, header), MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise PayloadTooLargeError(f"A file can have at most {MAX_ROW_COUNT:,} rows")
    sheet_names = [sheet.name for sheet in sheets if sheet.name]
    return Table(sheet_name=sheet.name, sheet_names=sheet_names, header=header, rows=rows)


def resolve_mapping(table: Table, requested_mapping: ColumnMapping | None) -> ColumnMapping:
    """Return `requested_mapping`, or a suggestion that prefers columns with values."""
    indexes = range(table.count_columns())
    if requested_mapping is None:
        headers = [table.get_header(index) for index in indexes]
        filled_headers = [
            headers[index] if any(table.read_values(index)) else "" for index in indexes
        ]
        return suggest_mapping(headers) | suggest_mapping(filled_headers)

    for field, index in requested_mapping.items():
        if index not in indexes:
            message = f"{field} is mapped to index {index}, but the file has {len(indexes)} columns"
            raise InvalidFieldsError({"column_mapping": message})
    return requested_mapping


def describe_columns(table: Table, mapping: ColumnMapping) -> list[ImportColumn]:
    columns = (
        ImportColumn(
            index=index,
            letter=get_column_letter(index + 1),
            header=table.get_header(index)[:_MAX_SAMPLE_LENGTH],
            sample_values=[
                value[:_MAX_SAMPLE_LENGTH]
                for value in islice(table.read_values(index), _SAMPLE_VALUE_COUNT)
            ],
            fields=[field for field in mapping if mapping[field] == index],
        )
        for index in range(table.count_columns())
    )
    return [column for column in columns if column.header or column.sample_values]


def _read_sheets(content: bytes) -> list[Sheet]:
    if content.startswith(_COMPOUND_FILE_SIGNATURE):
        raise InvalidFileError(
            "This is an old (.xls) or password-protected workbook. "
            "Save it as .xlsx or CSV, with no password."
        )
    if content.startswith(_ZIP_SIGNATURE):
        return read_xlsx_sheets(content)
    return [read_csv_sheet(content)]


def _choose_sheet(sheets: list[Sheet], sheet_name: str | None) -> Sheet:
    candidates = [sheet for sheet in sheets if sheet_name in {None, sheet.name}]
    if not candidates:
        raise InvalidFieldsError({"sheet_name": "The file has no sheet of that name"})
    return max(candidates, key=lambda sheet: max(_score_rows(sheet.leading_rows)))


def _score_rows(rows: list[Row]) -> list[int]:
    """Count known headers. Text that recurs in its column, such as "Warehouse", is a value."""
    distinct_rows = {_normalise_cells(row) for row in rows}
    counts = Counter(entry for cells in distinct_rows for entry in enumerate(cells))

    def list_unique_cells(row: Row) -> list[str]:
        cells = _normalise_cells(row)
        return [cell for index, cell in enumerate(cells) if counts[index, cell] == 1]

    return [count_recognised_headers(list_unique_cells(row)) for row in rows]


def _normalise_cells(row: Row) -> tuple[str, ...]:
    """Drop what differs between copies of a header: case, padding and trailing empty cells."""
    # Files that were concatenated have a byte-order mark before each header.
    cells = [cell.removeprefix("\ufeff").strip().casefold() for cell in row.cells]
    while cells and not cells[-1]:
        cells.pop()
    return tuple(cells)


def _find_header(rows: list[Row]) -> Row:
    """Return the row with the most known headers, or else the first that is wider than a title."""
    scores = _score_rows(rows)
    widths = [sum(1 for cell in row.cells if cell.strip()) for row in rows]
    # Among several columns, a single match may be a value, such as the category "Equipment".
    if max(scores) >= min(2, max(widths)):
        return rows[scores.index(max(scores))]
    return next(row for row, width in zip(rows, widths, strict=True) if width > max(widths) / 2)


def _read_data_rows(sheet: Sheet, header: Row | None) -> Iterator[Row]:
    """Skip everything down to the header, and its repetitions at page breaks."""
    if header is None:
        return sheet.read_rows()
    header_cells = _normalise_cells(header)
    return (
        row
        for row in sheet.read_rows()
        if row.number > header.number and _normalise_cells(row) != header_cells
    )
