"""Makes any text printable in the label font, and fits it to a width."""

import unicodedata
from bisect import bisect_right
from dataclasses import dataclass
from functools import cache
from io import BytesIO

import pymupdf_fonts
from anyascii import anyascii
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

# The font package's names for Noto Sans, which covers Latin, Greek and Cyrillic.
REGULAR_FONT = "notos"
BOLD_FONT = "notosbo"

_ELLIPSIS = "…"
# Control characters, and emoji, which anyascii would spell out by name.
_OMITTED_CATEGORIES = {"Cc", "Sk", "So"}


@dataclass(frozen=True)
class TextLine:
    text: str
    font_name: str
    font_size: float


@dataclass(frozen=True)
class TextStyle:
    font_name: str
    font_size: float
    max_width: float

    def wrap_text(self, text: str, max_line_count: int) -> list[TextLine]:
        """Break lines at spaces where possible, and end in an ellipsis if text is left over."""
        remainder = self._replace_missing_glyphs(text)
        lines: list[str] = []
        while self._measure_width(remainder) > self.max_width and len(lines) < max_line_count - 1:
            prefix = self._find_fitting_prefix(remainder)
            line = remainder[: len(prefix) + 1].rpartition(" ")[0] or prefix
            lines.append(line)
            remainder = remainder[len(line) :].lstrip()
        if self._measure_width(remainder) > self.max_width:
            remainder = self._find_fitting_prefix(remainder, _ELLIPSIS).rstrip() + _ELLIPSIS
        lines.append(remainder)
        return [TextLine(line, self.font_name, self.font_size) for line in lines if line]

    def shrink_text(self, text: str, min_font_size: float) -> list[TextLine]:
        """Fit the text on one line by lowering the font size, and only then by shortening it."""
        width = self._measure_width(self._replace_missing_glyphs(text))
        # The extra point keeps rounding from pushing the text past max_width.
        scale = min(1, self.max_width / (width + 1))
        font_size = max(min_font_size, self.font_size * scale)
        return TextStyle(self.font_name, font_size, self.max_width).wrap_text(text, 1)

    def _measure_width(self, text: str) -> float:
        return _load_font(self.font_name).stringWidth(text, self.font_size)

    def _find_fitting_prefix(self, text: str, suffix: str = "") -> str:
        lengths = range(1, len(text) + 1)
        fitting_length = bisect_right(
            lengths, self.max_width, key=lambda length: self._measure_width(text[:length] + suffix)
        )
        return text[:fitting_length]

    def _replace_missing_glyphs(self, text: str) -> str:
        glyph_ids = _load_font(self.font_name).face.charToGlyph
        characters = (
            character if glyph_ids.get(ord(character)) else _transliterate_character(character)
            for character in text
        )
        return " ".join("".join(characters).split())


@cache
def _load_font(font_name: str) -> TTFont:
    font = TTFont(font_name, BytesIO(pymupdf_fonts.myfont(font_name)))
    registerFont(font)
    return font


def _transliterate_character(character: str) -> str:
    return " " if unicodedata.category(character) in _OMITTED_CATEGORIES else anyascii(character)
