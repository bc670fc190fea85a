"""Suggests which column holds which field, from the header row."""

import re
from collections.abc import Sequence

from anyascii import anyascii

from pegboard.schemas.imports import ColumnMapping, ImportField

# How exports and messages name each field.
FIELD_LABELS = {
    ImportField.NAME: "Name",
    ImportField.ASSET_TAG: "Asset tag",
    ImportField.QR_VALUE: "Barcode",
    ImportField.CATEGORY: "Category",
    ImportField.LOCATION: "Location",
    ImportField.MANUFACTURER: "Manufacturer",
    ImportField.MODEL: "Model",
    ImportField.SERIAL_NUMBER: "Serial number",
    ImportField.DEFAULT_DUE_DAYS: "Default due days",
    ImportField.STATUS: "Status",
}

# These outrank the field's label: beside one of them, a "Name" column holds people.
_SPECIFIC_HEADERS = {
    ImportField.NAME: ["tool name", "asset name", "item name", "equipment name", "tool"]
}

# Best match first. "tags" is absent on purpose: such a column holds keywords.
_SYNONYMS = {
    ImportField.NAME: (
        "product name, title, tools, equipment, item, asset, product, tool description, "
        "item description, asset description, equipment description, description, bezeichnung, "
        "nom, designation, nombre"
    ),
    ImportField.ASSET_TAG: (
        "asset tag number, asset tag id, tag, tag number, tag id, tool tag, asset id, "
        "asset number, asset code, tool id, tool number, equipment id, equipment number, "
        "inventory number, inventory id, item id, item number, unit number, inventarnummer, id"
    ),
    ImportField.QR_VALUE: "qr code, qr value, qr, qr id, barcode number, label code, scan code",
    ImportField.CATEGORY: (
        "category name, tool category, asset category, tool type, equipment type, asset type, "
        "type, group, kategorie, categorie, categoria"
    ),
    ImportField.LOCATION: (
        "location name, default location, storage location, home location, current location, "
        "site, warehouse, room, standort, emplacement, ubicacion"
    ),
    ImportField.MANUFACTURER: (
        "manufacturer name, brand, make, mfr, mfg, hersteller, fabricant, marque, marca"
    ),
    ImportField.MODEL: "model name, asset model, model number, make model, modell, modele, modelo",
    ImportField.SERIAL_NUMBER: "serial, sn, seriennummer, numero de serie",
    ImportField.DEFAULT_DUE_DAYS: "due days, due in days, due period days, loan days",
    ImportField.STATUS: "tool status, asset status",
}

_MAX_HEADER_LENGTH = 100
# A remark in brackets, and the wrapping of a custom field: `cf:brand, type:option`.
_DECORATION = re.compile(r"\(.*\)|\[.*\]|^\s*cf:|,\s*type:.*")
_NUMBER_ABBREVIATION = re.compile(r"#\s*$|(?<![a-z])(?:no|nr|num)\b")
_SEPARATORS = re.compile(r"[^a-z0-9]")


def _normalise_header(header: str) -> str:
    text = _DECORATION.sub("", anyascii(header[:_MAX_HEADER_LENGTH]).lower())
    return _SEPARATORS.sub("", _NUMBER_ABBREVIATION.sub("number", text))


_KEYS_BY_FIELD = {
    field: [
        _normalise_header(header)
        for header in (*_SPECIFIC_HEADERS.get(field, []), label, *_SYNONYMS[field].split(","))
    ]
    for field, label in FIELD_LABELS.items()
}


def suggest_mapping(headers: Sequence[str]) -> ColumnMapping:
    """Give each field the column whose header matches best; of equal headers, the first."""
    header_keys = [_normalise_header(header) for header in headers]
    mapping: ColumnMapping = {}
    for field, field_keys in _KEYS_BY_FIELD.items():
        if best_key := next((key for key in field_keys if key in header_keys), None):
            mapping[field] = header_keys.index(best_key)
    return mapping


def count_recognised_headers(cells: Sequence[str]) -> int:
    return len(suggest_mapping(cells))
