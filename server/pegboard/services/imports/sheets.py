"""What the CSV and XLSX readers produce."""

import re
from collections.abc import Iterable, Iterator
from itertools import chain, islice
from typing import NamedTuple

from pegboard.errors import InvalidFieldsError, PayloadTooLargeError

MAX_COLUMN_COUNT = 100
HEADER_SEARCH_ROW_COUNT = 30
# Also matches a rule drawn with dashes or the like.
_BLANK_ROW = re.compile(r"[\s\-=_*`~\x00\x1a]*")


class InvalidFileError(InvalidFieldsError):
    def __init__(self, message: str) -> None:
        super().__init__({"file": message})


class UnreadableFileError(InvalidFileError):
    def __init__(self) -> None:
        super().__init__("This file can't be read. Save it as Excel (.xlsx) or CSV and try again.")


class Row(NamedTuple):
    number: int
    cells: list[str]

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


class Sheet:
    """A worksheet or, with no name, a CSV file. Only `leading_rows` are read in advance."""

    def __init__(self, name: str | None, records: Iterable[list[str]]) -> None:
        self.name = name
        self._remaining_rows = _number_rows(records)
        self.leading_rows = list(islice(self._remaining_rows, HEADER_SEARCH_ROW_COUNT))

    def read_rows(self) -> Iterator[Row]:
        """Yield every row that is not blank. A sheet can be read once."""
        return chain(self.leading_rows, self._remaining_rows)


def _number_rows(records: Iterable[list[str]]) -> Iterator[Row]:
    for number, cells in enumerate(records, start=1):
        if _BLANK_ROW.fullmatch("".join(cells)):
            continue
        if any(cells[MAX_COLUMN_COUNT:]):
            raise PayloadTooLargeError(f"A file can have at most {MAX_COLUMN_COUNT} columns")
        yield Row(number, cells[:MAX_COLUMN_COUNT])
