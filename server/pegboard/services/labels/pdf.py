from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO
from itertools import groupby

import segno
from reportlab.pdfgen.canvas import Canvas

from pegboard.services.labels.layouts import SheetLayout
from pegboard.services.labels.text import BOLD_FONT, REGULAR_FONT, TextLine, TextStyle

_QUIET_ZONE_MODULE_COUNT = 4
_MAX_CODE_WIDTH_RATIO = 0.45
_LINE_SPACING = 1.25
# In points. Printers misplace a sheet by up to this much.
_EDGE_MARGIN = 6
_MIN_FONT_SIZE = 5.5


@dataclass(frozen=True)
class Label:
    qr_value: str
    asset_tag: str
    name: str


@dataclass(frozen=True, kw_only=True)
class LabelJob:
    labels: Sequence[Label]
    organisation_name: str
    layout: SheetLayout
    start_index: int


def render_pdf(job: LabelJob) -> bytes:
    output = BytesIO()
    canvas = Canvas(output, pagesize=job.layout.page_size)
    canvas.setTitle(f"{job.organisation_name} labels")
    # "Fit to page" would move the print off the labels.
    canvas.setViewerPreference("PrintScaling", "None")

    for position, label in enumerate(job.labels, start=job.start_index):
        index = position % job.layout.label_count
        if index == 0 and position > 0:
            canvas.showPage()
        canvas.saveState()
        canvas.translate(*job.layout.get_label_origin(index))
        _draw_label(canvas, job, label)
        canvas.restoreState()
    canvas.save()
    return output.getvalue()


def _draw_label(canvas: Canvas, job: LabelJob, label: Label) -> None:
    width, height = job.layout.label_size
    code_size = min(height, width * _MAX_CODE_WIDTH_RATIO)
    text_width = width - code_size - _EDGE_MARGIN
    tag_style = TextStyle(BOLD_FONT, code_size * 0.18, text_width)
    name_style = TextStyle(REGULAR_FONT, code_size * 0.12, text_width)
    organisation_style = TextStyle(REGULAR_FONT, code_size * 0.09, text_width)
    lines = [
        *tag_style.shrink_text(label.asset_tag, _MIN_FONT_SIZE),
        *name_style.wrap_text(label.name, max_line_count=2),
        *organisation_style.wrap_text(job.organisation_name, max_line_count=1),
    ]
    _draw_lines(canvas, lines, left=code_size, middle=height / 2)
    canvas.translate(0, (height - code_size) / 2)
    _draw_qr_code(canvas, label.qr_value, code_size)


def _draw_lines(canvas: Canvas, lines: list[TextLine], left: float, middle: float) -> None:
    top = middle + sum(line.font_size for line in lines) * _LINE_SPACING / 2
    for line in lines:
        canvas.setFont(line.font_name, line.font_size)
        canvas.drawString(left, top - line.font_size, line.text)
        top -= line.font_size * _LINE_SPACING


def _draw_qr_code(canvas: Canvas, qr_value: str, size: float) -> None:
    """Fill a square at the origin, quiet zone included. One path leaves no gaps between rows."""
    matrix = _encode_qr_code(qr_value).matrix
    quiet_zone_ratio = _QUIET_ZONE_MODULE_COUNT / (len(matrix) + 2 * _QUIET_ZONE_MODULE_COUNT)
    margin = max(_EDGE_MARGIN, size * quiet_zone_ratio)
    module_size = (size - 2 * margin) / len(matrix)
    canvas.translate(margin, size - margin)
    canvas.scale(module_size, -module_size)

    path = canvas.beginPath()
    for row_index, row in enumerate(matrix):
        column_index = 0
        for is_dark, modules in groupby(row):
            run_length = len(list(modules))
            if is_dark:
                path.rect(column_index, row_index, run_length, 1)
            column_index += run_length
    canvas.drawPath(path, stroke=0, fill=1)


def _encode_qr_code(qr_value: str) -> segno.QRCode:
    """Use the smallest symbol, and the strongest error correction that fits in it."""
    if qr_value.isascii():
        return segno.make_qr(qr_value)
    # Without an ECI header, scanners guess the encoding.
    return segno.make_qr(qr_value, mode="byte", encoding="utf-8", eci=True)
