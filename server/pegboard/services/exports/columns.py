"""The header of each exported column, by the name of the field that fills it."""

from pegboard.services.imports.headers import FIELD_LABELS

# `{time_zone}` stands for the organisation's time zone.
TOOL_COLUMNS = {
    **{field.value: label for field, label in FIELD_LABELS.items()},
    "last_condition": "Last condition",
    "holder_name": "Holder",
    "checked_out_at": "Checked out ({time_zone})",
    "due_at": "Due ({time_zone})",
    "missing_since": "Missing since ({time_zone})",
}

EVENT_COLUMNS = {
    "occurred_at": "Time ({time_zone})",
    "type": "Event",
    "tool_name": "Tool",
    "tool_asset_tag": "Asset tag",
    "user_name": "Done by",
    "holder_name": "Holder",
    "previous_holder_name": "Previous holder",
    "recipient_name": "Offered to",
    "forced": "Checked in by admin",
    "condition": "Condition",
    "note": "Note",
    "due_at": "Due ({time_zone})",
    "ticket_title": "Ticket",
    "ticket_status": "Ticket status",
    "photo_keys": "Photos",
}

TICKET_COLUMNS = {
    "created_at": "Reported ({time_zone})",
    "title": "Title",
    "tool_name": "Tool",
    "tool_asset_tag": "Asset tag",
    "severity": "Severity",
    "status": "Status",
    "reporter_name": "Reported by",
    "assignee_name": "Assigned to",
    "description": "Description",
    "resolution": "Resolution",
    "updated_at": "Updated ({time_zone})",
    "photo_keys": "Photos",
}
