"""Decides whether each valid row creates a tool, updates one, or is left out."""

from collections import defaultdict
from typing import Any
from uuid import UUID, uuid4

from pegboard.models.tools import get_asset_tag_key
from pegboard.schemas.imports import ImportedTool, ImportField, RowMessage
from pegboard.schemas.tools import MAX_TOOL_NAME_LENGTH
from pegboard.services.imports.asset_tags import generate_free_tags
from pegboard.services.imports.rows import ParsedRows, RowError

# Values by column name of the `tools` table.
ToolValues = dict[str, Any]

# The tag identifies the tool, and only the app's actions move an existing tool's status.
UPDATABLE_FIELDS = [
    field.value for field in ImportField if field not in {ImportField.ASSET_TAG, ImportField.STATUS}
]


class ImportPlan:
    def __init__(
        self, parsed: ParsedRows, existing_tools: list[ToolValues], *, update_existing: bool
    ) -> None:
        self.new_tools: list[ToolValues] = []
        self.updated_tools: list[ToolValues] = []
        self.skipped_rows = list(parsed.skipped_rows)
        self.errors = list(parsed.errors)

        self._update_existing = update_existing
        self._existing = _ToolIndex(existing_tools)
        self._row_numbers_by_tag_key: dict[str, int] = {}
        self._row_numbers_by_qr_value: dict[str, int] = {}

        # A row that names a tool by its tag takes precedence over one that only resembles it.
        rows = sorted(parsed.tools_by_row_number.items(), key=lambda row: not row[1].asset_tag)
        for row_number, imported_tool in rows:
            try:
                self._plan_row(row_number, imported_tool)
            except RowError as error:
                self.errors.append(RowMessage(row_number=row_number, message=str(error)))

        self.generated_tag_count = sum(1 for tool in self.new_tools if not tool["asset_tag"])
        tags = filter(None, (tool["asset_tag"] for tool in (*existing_tools, *self.new_tools)))
        _assign_tags(self.new_tools, used_tags=parsed.asset_tags.union(tags))

    def _plan_row(self, row_number: int, imported_tool: ImportedTool) -> None:
        values = imported_tool.model_dump()
        if imported_tool.asset_tag:
            self._claim_tag(row_number, imported_tool.asset_tag)

        matches = self._existing.find_matches(values)
        if not matches:
            self._plan_creation(row_number, values)
        elif not self._update_existing:
            self._skip_row(row_number, f"{_describe_tool(matches[0])} already exists")
        elif len(matches) > 1:
            message = f"Matches {len(matches):,} tools named {matches[0]['name']}. Add its tag."
            self._skip_row(row_number, message)
        else:
            self._plan_update(row_number, values, matches[0])

    def _plan_creation(self, row_number: int, values: ToolValues) -> None:
        name = _get_name(values)
        if not name:
            raise RowError("No name or model")
        self._claim_qr_value(row_number, values["qr_value"], tool_id=None)
        self.new_tools.append(values | {"id": uuid4(), "name": name})

    def _plan_update(self, row_number: int, values: ToolValues, tool: ToolValues) -> None:
        tag_key = get_asset_tag_key(tool["asset_tag"])
        first_row_number = self._row_numbers_by_tag_key.setdefault(tag_key, row_number)
        updated_tool = tool | {name: values[name] for name in UPDATABLE_FIELDS if values[name]}
        if first_row_number != row_number:
            self._skip_row(row_number, f"{_describe_tool(tool)} is also in row {first_row_number}")
        elif updated_tool == tool:
            self._skip_row(row_number, f"{_describe_tool(tool)} is already up to date")
        else:
            self._claim_qr_value(row_number, values["qr_value"], tool_id=tool["id"])
            self.updated_tools.append(updated_tool)

    def _claim_tag(self, row_number: int, asset_tag: str) -> None:
        tag_key = get_asset_tag_key(asset_tag)
        first_row_number = self._row_numbers_by_tag_key.setdefault(tag_key, row_number)
        if first_row_number != row_number:
            raise RowError(f"Tag {asset_tag} is also in row {first_row_number}")

    def _claim_qr_value(self, row_number: int, qr_value: str | None, tool_id: UUID | None) -> None:
        if qr_value is None:
            return
        owner = self._existing.tools_by_qr_value.get(qr_value)
        if owner and owner["id"] != tool_id:
            raise RowError(f"Barcode {qr_value} is already on {_describe_tool(owner)}")
        first_row_number = self._row_numbers_by_qr_value.setdefault(qr_value, row_number)
        if first_row_number != row_number:
            raise RowError(f"Barcode {qr_value} is also in row {first_row_number}")

    def _skip_row(self, row_number: int, message: str) -> None:
        self.skipped_rows.append(RowMessage(row_number=row_number, message=message))


class _ToolIndex:
    """The tools that existed before the import."""

    def __init__(self, tools: list[ToolValues]) -> None:
        self.tools_by_qr_value = {tool["qr_value"]: tool for tool in tools}
        self._tools_by_tag_key = {get_asset_tag_key(tool["asset_tag"]): [tool] for tool in tools}
        self._tools_by_identity = defaultdict(list)
        for tool in tools:
            self._tools_by_identity[_get_identity(tool)].append(tool)

    def find_matches(self, values: ToolValues) -> list[ToolValues]:
        """Match by tag or, for a row without one, by name, model and serial number."""
        if values["asset_tag"]:
            return self._tools_by_tag_key.get(get_asset_tag_key(values["asset_tag"]), [])
        return self._tools_by_identity.get(_get_identity(values), [])


def _get_name(values: ToolValues) -> str:
    return values["name"] or (values["model"] or "")[:MAX_TOOL_NAME_LENGTH].rstrip()


def _get_identity(values: ToolValues) -> tuple[str, ...]:
    parts = (_get_name(values), values["model"] or "", values["serial_number"] or "")
    return tuple(map(str.casefold, parts))


def _describe_tool(tool: ToolValues) -> str:
    return f"{tool['name']} ({tool['asset_tag']})"


def _assign_tags(new_tools: list[ToolValues], used_tags: set[str]) -> None:
    free_tags = generate_free_tags(used_tags)
    for tool in new_tools:
        tool["asset_tag"] = tool["asset_tag"] or next(free_tags)
        tool["asset_tag_key"] = get_asset_tag_key(tool["asset_tag"])
