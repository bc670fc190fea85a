import csv
import math
import re
from collections.abc import Iterator
from functools import partial
from io import StringIO
from itertools import islice
from statistics import median

from charset_normalizer import from_bytes

from pegboard.services.csv_escaping import unescape_formulas
from pegboard.services.imports.headers import count_recognised_headers
from pegboard.services.imports.sheets import (
    HEADER_SEARCH_ROW_COUNT,
    InvalidFileError,
    Sheet,
    UnreadableFileError,
)

# In order of preference: nearly all UTF-8 is also valid, but garbled, Windows-1252.
_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
_DELIMITERS = ",;\t"
_SAMPLE_LINE_LENGTH = 4000
# Other products write ="00120" to make Excel keep the leading zeros.
_TEXT_FORMULA = re.compile(r'="([^"]*)"')
_SPACE_BEFORE_QUOTED_CELL = re.compile(rf'(?:^|[{_DELIMITERS}]) +"')


def read_csv_sheet(content: bytes) -> Sheet:
    lines = StringIO(_decode_text(content), newline="").readlines()
    filled_lines = islice(filter(str.strip, lines), HEADER_SEARCH_ROW_COUNT)
    sample_lines = [line[:_SAMPLE_LINE_LENGTH] for line in filled_lines] or [""]
    if "\0" in sample_lines[0]:
        raise UnreadableFileError
    delimiter = max(_DELIMITERS, key=partial(_score_delimiter, sample_lines))
    return Sheet(None, _read_records(lines, delimiter))


def _decode_text(content: bytes) -> str:
    # Serial numbers look like noise to the detector, so its noise threshold is off.
    matches = from_bytes(content, cp_isolation=_ENCODINGS, threshold=math.inf)
    if not matches:
        raise UnreadableFileError
    return str(min(matches, key=lambda match: _ENCODINGS.index(match.encoding)))


def _score_delimiter(lines: list[str], delimiter: str) -> tuple[int, float]:
    """Prefer the delimiter that reveals the most known headers, then the most columns."""
    create_reader = partial(csv.reader, delimiter=delimiter, skipinitialspace=True)
    records = [next(create_reader([line])) for line in lines]
    return max(map(count_recognised_headers, records)), median(map(len, records))


def _read_records(lines: list[str], delimiter: str) -> Iterator[list[str]]:
    # Leading spaces are kept where possible, since they identify a value that a delimiter split.
    must_skip_spaces = any(map(_SPACE_BEFORE_QUOTED_CELL.search, lines))
    create_reader = partial(csv.reader, delimiter=delimiter, skipinitialspace=must_skip_spaces)
    reader = create_reader(lines)
    row_number, line_index = 1, 0
    try:
        for cells in reader:
            if reader.line_num - line_index > 1:
                # Only the strict parser detects an unclosed quote that joins several rows.
                record_lines = [line.rstrip() for line in lines[line_index : reader.line_num]]
                next(create_reader(record_lines, strict=True))
            yield [_unescape_cell(cell) for cell in cells]
            row_number, line_index = row_number + 1, reader.line_num
    except csv.Error as error:
        message = f"Row {row_number} has a quotation mark that is not closed, or a very long cell"
        raise InvalidFileError(message) from error


def _unescape_cell(cell: str) -> str:
    text_formula = _TEXT_FORMULA.fullmatch(cell)
    return text_formula[1] if text_formula else unescape_formulas(cell)
