"""Keeps spreadsheet programs from running CSV text as a formula, reversibly."""

import re

# Where the list separator is a semicolon, Excel also starts a cell inside a quoted value.
_CELL_START = r"(?:^|(?<=[;\t\r\n]))"
# Includes the full-width forms, which East Asian editions of Excel accept.
_FORMULA_START = r"(?='*[ \"]*[=+\-@\uff1d\uff0b\uff0d\uff20])"

_UNESCAPED_FORMULA = re.compile(_CELL_START + _FORMULA_START)
_ESCAPED_FORMULA = re.compile(f"{_CELL_START}'{_FORMULA_START}")


def escape_formulas(text: str) -> str:
    return _UNESCAPED_FORMULA.sub("'", text)


def unescape_formulas(text: str) -> str:
    return _ESCAPED_FORMULA.sub("", text) if "'" in text else text
