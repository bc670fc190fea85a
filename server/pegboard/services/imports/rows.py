"""Turns a table's rows into validated tool values. Needs no database."""

import re
from dataclasses import dataclass, field
from datetime import UTC, datetime

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from pegboard.models import ToolStatus
from pegboard.schemas.imports import ColumnMapping, ImportedTool, ImportField, RowMessage
from pegboard.schemas.tools import MAX_DUE_DAYS
from pegboard.services.imports.headers import FIELD_LABELS
from pegboard.services.imports.sheets import Row
from pegboard.services.imports.table import Table

# Line breaks are absent: a QR code may end in one, and the other fields trim their own.
_PADDING = " \0\t\xa0\u200b\u3000\ufeff"
_PLACEHOLDERS = {"-", "--", "\u2013", "\u2014", "?", "n/a", "na", "nan", "none", "null", "tbd"}
_FIELDS_WITHOUT_PLACEHOLDERS = {
    ImportField.ASSET_TAG,
    ImportField.QR_VALUE,
    ImportField.DEFAULT_DUE_DAYS,
}
_IDENTIFIER_FIELDS = {ImportField.ASSET_TAG, ImportField.QR_VALUE, ImportField.SERIAL_NUMBER}
_FORMULA_ERRORS = {"#DIV/0!", "#N/A", "#NAME?", "#NULL!", "#NUM!", "#REF!", "#VALUE!", "#ERROR!"}
_ROUNDED_NUMBER = re.compile(r"\d(?:[.,]\d{1,14})?E\+\d\d")
_DAYS_UNIT = re.compile(r"(?<=\d)\s?(?:days?|d)$", re.IGNORECASE)
_TOTAL_ROW = re.compile(r"\s*(?:grand |sub-?)?totals?[\W\d]*", re.IGNORECASE)

# Any other status is Available, since a loan cannot be imported.
_STATUSES = {
    **dict.fromkeys(["retired", "disposed", "scrapped", "sold", "written off"], ToolStatus.RETIRED),
    **dict.fromkeys(
        ["repair", "needs repair", "in repair", "under repair", "out for repair"],
        ToolStatus.NEEDS_REPAIR,
    ),
    **dict.fromkeys(
        ["broken", "damaged", "faulty", "not working", "out of service"], ToolStatus.NEEDS_REPAIR
    ),
}
_MISSING_STATUSES = {"missing", "lost", "stolen", "lost/stolen"}


class RowError(Exception):
    """Excludes one row from the import. The message is shown to the user."""


@dataclass
class ParsedRows:
    # Includes the tags of invalid rows, which must stay free for when those are corrected.
    asset_tags: set[str] = field(default_factory=set)
    tools_by_row_number: dict[int, ImportedTool] = field(default_factory=dict)
    errors: list[RowMessage] = field(default_factory=list)
    skipped_rows: list[RowMessage] = field(default_factory=list)


def parse_rows(table: Table, mapping: ColumnMapping) -> ParsedRows:
    parsed = ParsedRows()
    for row in table.rows:
        if _TOTAL_ROW.fullmatch(" ".join(row.cells)):
            parsed.skipped_rows.append(RowMessage(row_number=row.number, message="A row of totals"))
            continue
        try:
            _require_aligned_cells(table, row)
            tool = _parse_row(row, mapping)
        except RowError as error:
            parsed.errors.append(RowMessage(row_number=row.number, message=str(error)))
            asset_tag = _find_valid_asset_tag(row, mapping)
        else:
            parsed.tools_by_row_number[row.number] = tool
            asset_tag = tool.asset_tag
        if asset_tag:
            parsed.asset_tags.add(asset_tag)
    return parsed


def _find_valid_asset_tag(row: Row, mapping: ColumnMapping) -> str | None:
    tag_index = mapping.get(ImportField.ASSET_TAG)
    if tag_index is None:
        return None
    try:
        return _parse_row(row, {ImportField.ASSET_TAG: tag_index}).asset_tag
    except RowError:
        return None


def _require_aligned_cells(table: Table, row: Row) -> None:
    """Detect an unquoted delimiter in a CSV value, which shifts the cells after it."""
    is_csv = table.sheet_name is None
    if is_csv and table.header and _has_split_value(row, table.header):
        raise RowError(
            "More cells than the header row. Put quotation marks around any value "
            "that contains a comma or semicolon."
        )


def _has_split_value(row: Row, header: Row) -> bool:
    extra_cells = row.cells[len(header.cells) :]
    if "".join(extra_cells).strip():
        return True
    # Empty extra cells count only with a space after a delimiter, as in `Drill, cordless`.
    return bool(extra_cells) and _has_spaced_delimiter(row) and not _has_spaced_delimiter(header)


def _has_spaced_delimiter(row: Row) -> bool:
    return any(cell.startswith(" ") and cell.strip() for cell in row.cells[1:])


def _parse_row(row: Row, mapping: ColumnMapping) -> ImportedTool:
    values = {
        import_field: value
        for import_field, index in mapping.items()
        if (value := _parse_cell(import_field, row.get_cell(index).strip(_PADDING)))
    }
    try:
        tool = ImportedTool.model_validate(values)
    except ValidationError as error:
        raise RowError(". ".join(map(_describe_error, error.errors()))) from error

    status_text = row.get_cell(mapping[ImportField.STATUS]) if ImportField.STATUS in mapping else ""
    if _normalise_status(status_text) in _MISSING_STATUSES:
        tool.missing_since = datetime.now(UTC)
    return tool


def _parse_cell(import_field: ImportField, text: str) -> str | None:
    if not text.strip():
        return None
    if import_field in _FIELDS_WITHOUT_PLACEHOLDERS and text.lower() in _PLACEHOLDERS:
        return None
    if text in _FORMULA_ERRORS:
        raise RowError(f"{FIELD_LABELS[import_field]} holds the formula error {text}")
    if import_field in _IDENTIFIER_FIELDS and _ROUNDED_NUMBER.fullmatch(text):
        raise RowError(
            f"{FIELD_LABELS[import_field]} was rounded to {text}. "
            "Format the column as text and enter it again."
        )
    if import_field is ImportField.STATUS:
        return _STATUSES.get(_normalise_status(text))
    if import_field is ImportField.DEFAULT_DUE_DAYS:
        return _DAYS_UNIT.sub("", text)
    return text if import_field is ImportField.QR_VALUE else text.replace("\xa0", " ")


def _normalise_status(text: str) -> str:
    return " ".join(text.lower().replace("_", " ").split())


def _describe_error(error: ErrorDetails) -> str:
    import_field = ImportField(str(error["loc"][0]))
    subject = f"{FIELD_LABELS[import_field]} “{_shorten_value(error['input'])}”"
    if import_field is ImportField.DEFAULT_DUE_DAYS:
        return f"{subject} is not a whole number from 1 to {MAX_DUE_DAYS}"
    if max_length := error.get("ctx", {}).get("max_length"):
        return f"{subject} is longer than {max_length} characters"
    return f"{subject} contains a character that can't be stored"


def _shorten_value(text: str, max_length: int = 24) -> str:
    return text if len(text) <= max_length else f"{text[:max_length].rstrip()}…"
