import re
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from io import BytesIO
from zipfile import ZipFile

from openpyxl import Workbook, load_workbook
from openpyxl.utils.escape import unescape

from pegboard.errors import PayloadTooLargeError
from pegboard.services.imports.sheets import Sheet, UnreadableFileError

MAX_UNPACKED_MEGABYTES = 50
_EXCEL_ROW_COUNT = 2**20
_EXCEL_DIGIT_COUNT = 15
# A digit placeholder, quoted text, an escaped character, or a separator that needs no escape.
_FORMAT_PART = re.compile(r'0|"[^"]*"|\\.|[- ]')


def read_xlsx_sheets(content: bytes) -> list[Sheet]:
    with _refuse_unreadable_file(), ZipFile(BytesIO(content)) as archive:
        unpacked_byte_count = sum(member.file_size for member in archive.infolist())
    if unpacked_byte_count > MAX_UNPACKED_MEGABYTES * 2**20:
        raise PayloadTooLargeError(
            f"A workbook can be at most {MAX_UNPACKED_MEGABYTES} MB unpacked. "
            "Save the sheet of tools as CSV instead."
        )

    with _refuse_unreadable_file():
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    names = [sheet.title for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    return [Sheet(name, _read_records(workbook, name)) for name in names]


@contextmanager
def _refuse_unreadable_file() -> Iterator[None]:
    # On a damaged file, openpyxl propagates whatever its ZIP, XML and number parsers raise.
    try:
        yield
    except Exception as error:
        raise UnreadableFileError from error


def _read_records(workbook: Workbook, sheet_name: str) -> Iterator[list[str]]:
    worksheet = workbook[sheet_name]
    # Some programs store a wrong size, which would cut off rows.
    worksheet.reset_dimensions()
    with _refuse_unreadable_file():
        for cells in worksheet.iter_rows(max_row=_EXCEL_ROW_COUNT):
            yield [
                "" if cell.value is None else _format_value(cell.value, cell.number_format)
                for cell in cells
            ]


def _format_value(value: object, number_format: str) -> str:
    """Return a cell's value as the text that a spreadsheet program shows."""
    match value:
        case str():
            # An escape such as _xD83D_ is a UTF-16 code unit, and may be half of a pair.
            return unescape(value).encode("utf-16", "surrogatepass").decode("utf-16", "replace")
        case bool():
            return str(value).upper()
        case int() | float():
            return _format_number(value, number_format)
        case datetime():
            return str(value).removesuffix(" 00:00:00")
        case _:
            return str(value)


def _format_number(number: float, number_format: str) -> str:
    """Apply a zero-padding format such as `00000` or `"T-"000`, and ignore any other."""
    text = f"{number:.{_EXCEL_DIGIT_COUNT}G}"
    positive_format = number_format.partition(";")[0]
    parts = _FORMAT_PART.findall(positive_format)
    if not text.isdigit() or "0" not in parts or "".join(parts) != positive_format:
        return text

    digits = text.zfill(parts.count("0"))
    # The first placeholder also takes the digits that exceed the format.
    first_length = len(digits) - parts.count("0") + 1
    digit_groups = iter([digits[:first_length], *digits[first_length:]])
    return "".join(
        next(digit_groups) if part == "0" else part.strip('"').removeprefix("\\") for part in parts
    )
