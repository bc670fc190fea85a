"""Encodes an export's rows as CSV or XLSX."""

import csv
from codecs import BOM_UTF8
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from io import StringIO
from tempfile import TemporaryDirectory, TemporaryFile
from typing import IO

from xlsxwriter import Workbook
from xlsxwriter.worksheet import Worksheet

from pegboard.services.cpu_jobs import run_cpu_job
from pegboard.services.csv_escaping import escape_formulas

# A datetime is naive, in the organisation's time zone.
Cell = str | int | datetime | None
Rows = Sequence[Sequence[Cell]]

_COLUMN_WIDTH = 22
_WORKBOOK_OPTIONS = {"constant_memory": True, "default_date_format": "yyyy-mm-dd hh:mm"}


@dataclass(frozen=True)
class ExportTable:
    title: str
    headers: list[str]
    pages: Iterable[Rows]


def stream_csv(table: ExportTable) -> Iterator[bytes]:
    # Without the byte-order mark, Excel reads the file as Windows-1252.
    yield BOM_UTF8 + _encode_csv_rows([table.headers])
    yield from map(_encode_csv_rows, table.pages)


def write_xlsx(table: ExportTable) -> IO[bytes]:
    """Return a temporary file, which is deleted when the caller closes it."""
    output = TemporaryFile()  # noqa: SIM115 - The response closes it.
    with TemporaryDirectory() as work_directory:
        workbook = Workbook(output, {**_WORKBOOK_OPTIONS, "tmpdir": work_directory})
        worksheet = workbook.add_worksheet(table.title)
        last_column_index = len(table.headers) - 1
        worksheet.set_column(0, last_column_index, _COLUMN_WIDTH)
        worksheet.freeze_panes(1, 0)
        worksheet.write_row(0, 0, table.headers, workbook.add_format({"bold": True}))

        row_count = 1
        for rows in table.pages:
            run_cpu_job(partial(_write_xlsx_rows, worksheet, rows, row_count))
            row_count += len(rows)
        worksheet.autofilter(0, 0, row_count - 1, last_column_index)
        run_cpu_job(workbook.close)
    output.seek(0)
    return output


def _encode_csv_rows(rows: Rows) -> bytes:
    output = StringIO()
    csv.writer(output).writerows(
        [escape_formulas(cell) if isinstance(cell, str) else cell for cell in row] for row in rows
    )
    return output.getvalue().encode()


def _write_xlsx_rows(worksheet: Worksheet, rows: Rows, first_row_index: int) -> None:
    for row_index, row in enumerate(rows, start=first_row_index):
        for column_index, cell in enumerate(row):
            if isinstance(cell, str):
                # `write` would turn some text into a formula or a link.
                worksheet.write_string(row_index, column_index, cell)
            elif cell is not None:
                worksheet.write(row_index, column_index, cell)
