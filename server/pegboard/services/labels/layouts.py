"""The geometry of each label stock, in points."""

from dataclasses import dataclass

from reportlab.lib.pagesizes import A4, LETTER
from reportlab.lib.units import mm

from pegboard.schemas.labels import LabelSheet


@dataclass(frozen=True, kw_only=True)
class SheetLayout:
    page_size: tuple[float, float]
    label_size: tuple[float, float]
    pitch: tuple[float, float] = (0, 0)
    column_count: int = 1
    row_count: int = 1
    left_margin: float = 0
    top_margin: float = 0

    @property
    def label_count(self) -> int:
        return self.column_count * self.row_count

    def get_label_origin(self, index: int) -> tuple[float, float]:
        """Return the label's bottom left corner, measured from that of the page."""
        row_index, column_index = divmod(index, self.column_count)
        top = self.top_margin + row_index * self.pitch[1]
        left = self.left_margin + column_index * self.pitch[0]
        return left, self.page_size[1] - top - self.label_size[1]


LAYOUTS = {
    LabelSheet.AVERY_5160: SheetLayout(
        page_size=LETTER,
        label_size=(189, 72),
        pitch=(198, 72),
        column_count=3,
        row_count=10,
        left_margin=13.5,
        top_margin=36,
    ),
    LabelSheet.AVERY_L7163: SheetLayout(
        page_size=A4,
        label_size=(280.8, 108),
        pitch=(288, 108),
        column_count=2,
        row_count=7,
        left_margin=13.25,
        top_margin=43.05,
    ),
    LabelSheet.ROLL_57X32: SheetLayout(page_size=(57 * mm, 32 * mm), label_size=(57 * mm, 32 * mm)),
}
