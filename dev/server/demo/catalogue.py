"""The demo company's people and tools."""

import csv
from dataclasses import dataclass
from pathlib import Path
from zlib import crc32

EMAIL_DOMAIN = "northside.example"


@dataclass(frozen=True)
class Person:
    display_name: str
    role: str

    @property
    def username(self) -> str:
        return self.display_name.split()[0].lower()

    @property
    def email(self) -> str:
        return f"{self.username}@{EMAIL_DOMAIN}"


PEOPLE = [
    Person("Dana Reyes", "admin"),
    Person("Luis Ortega", "employee"),
    Person("Sam Okafor", "employee"),
    Person("Priya Nair", "admin"),
    Person("Mei Chen", "employee"),
    Person("Jonas Müller", "employee"),
    Person("Tasha Brooks", "employee"),
    Person("Owen Walsh", "employee"),
]

TOOLS_CSV = Path(__file__).with_name("tools.csv").read_text(encoding="utf-8")
TOOL_ROWS = {row["asset_tag"]: row for row in csv.DictReader(TOOLS_CSV.splitlines())}
UNLABELLED_TAGS = {"B-04", "C-04", "C-05", "H-17", "M-05", "V-02"}
PHOTOGRAPHED_TAGS = {"D-03", "D-05", "H-05", "L-04", "P-02", "S-08", "T-01"}

DEFAULT_COLOR = "#D62828"
MANUFACTURER_COLORS = {
    "Bosch": "#1D5C96",
    "DeWalt": "#F2B705",
    "Fluke": "#F2B705",
    "Generac": "#F26419",
    "Greenlee": "#1B7F4B",
    "Klein Tools": "#F26419",
    "Makita": "#0F8B8D",
    "Werner": "#F26419",
}


def get_tool_fields(asset_tag: str) -> dict[str, object]:
    """Return the fields of the tool's `POST /tools` request."""
    row = TOOL_ROWS[asset_tag]
    return {name: value for name, value in row.items() if name != "glyph"} | {
        "default_due_days": int(row["default_due_days"]) if row["default_due_days"] else None,
        "serial_number": f"{crc32(asset_tag.encode()):08X}",
        "qr_value": None if asset_tag in UNLABELLED_TAGS else f"NE-{asset_tag}",
    }
