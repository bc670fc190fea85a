"""The steps of an import that its route calls: parse, then preview or apply."""

from dataclasses import dataclass
from operator import attrgetter
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from pegboard.models import Tool
from pegboard.schemas.imports import ImportColumn, ImportReport, ImportToolsRequest
from pegboard.services.context import ActingUser, WriteContext
from pegboard.services.imports.plan import UPDATABLE_FIELDS, ImportPlan
from pegboard.services.imports.rows import ParsedRows, parse_rows
from pegboard.services.imports.table import describe_columns, read_table, resolve_mapping
from pegboard.services.inventory.bulk_writes import insert_tools, update_tools
from pegboard.services.inventory.tools import require_tool_capacity
from pegboard.services.paging import fetch_rows

_SAMPLE_TOOL_COUNT = 3
_SELECT_TOOLS = select(
    Tool.id,
    Tool.asset_tag,
    Tool.holder_id,
    *(Tool.__table__.columns[name] for name in UPDATABLE_FIELDS),
)


@dataclass(frozen=True, kw_only=True)
class ParsedFile:
    sheet_name: str | None
    sheet_names: list[str]
    header_row_number: int | None
    columns: list[ImportColumn]
    row_count: int
    rows: ParsedRows
    update_existing: bool


def parse_file(request: ImportToolsRequest) -> ParsedFile:
    """Do the slow part of an import, which needs neither the database nor its lock."""
    table = read_table(request)
    mapping = resolve_mapping(table, request.column_mapping)
    return ParsedFile(
        sheet_name=table.sheet_name,
        sheet_names=table.sheet_names,
        header_row_number=table.header.number if table.header else None,
        columns=describe_columns(table, mapping),
        row_count=len(table.rows),
        rows=parse_rows(table, mapping),
        update_existing=request.update_existing,
    )


def preview_import(session: Session, acting_user: ActingUser, file: ParsedFile) -> ImportReport:
    return _build_report(file, _plan_import(session, acting_user.org_id, file))


def apply_import(write: WriteContext, file: ParsedFile) -> ImportReport:
    plan = _plan_import(write.session, write.user.org_id, file)
    insert_tools(write, plan.new_tools, note="Imported from a spreadsheet")
    update_tools(write, plan.updated_tools, note="Updated from a spreadsheet")
    return _build_report(file, plan)


def _plan_import(session: Session, org_id: UUID, file: ParsedFile) -> ImportPlan:
    existing_tools = fetch_rows(session, _SELECT_TOOLS.where(Tool.org_id == org_id))
    plan = ImportPlan(file.rows, existing_tools, update_existing=file.update_existing)
    require_tool_capacity(session, org_id, added_count=len(plan.new_tools))
    return plan


def _build_report(file: ParsedFile, plan: ImportPlan) -> ImportReport:
    return ImportReport(
        sheet_name=file.sheet_name,
        sheet_names=file.sheet_names,
        header_row_number=file.header_row_number,
        columns=file.columns,
        row_count=file.row_count,
        create_count=len(plan.new_tools),
        update_count=len(plan.updated_tools),
        skip_count=len(plan.skipped_rows),
        generated_tag_count=plan.generated_tag_count,
        errors=sorted(plan.errors, key=attrgetter("row_number")),
        skipped_rows=sorted(plan.skipped_rows, key=attrgetter("row_number")),
        sample_tools=plan.new_tools[:_SAMPLE_TOOL_COUNT],
    )
