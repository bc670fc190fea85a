from flask import Blueprint, Response, send_file

from pegboard.extensions import get_session
from pegboard.schemas.events import EventFilter
from pegboard.schemas.exports import EventExportQuery, ExportFormat, ExportQuery, ExportRowCounts
from pegboard.services.exports import files, row_counts, tables
from pegboard.web.authentication import Access, get_acting_user
from pegboard.web.downloads import Download
from pegboard.web.endpoint import define_endpoint

blueprint = Blueprint("exports", __name__)

_XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
_SPREADSHEET = Download(["text/csv", _XLSX_TYPE])


@blueprint.get("/exports/counts")
@define_endpoint(Access.ADMIN, ExportRowCounts)
def count_export_rows(query: EventFilter) -> ExportRowCounts:
    """Count the rows of each export, which tells whether XLSX is available."""
    return row_counts.count_export_rows(get_session(), get_acting_user(), query)


@blueprint.get("/exports/tools")
@define_endpoint(Access.ADMIN, _SPREADSHEET)
def export_tools(query: ExportQuery) -> Response:
    """Download every tool, by tag, in columns that the import recognises."""
    session, acting_user = get_session(), get_acting_user()
    row_count = row_counts.count_tools(session, acting_user)
    return _send_table(tables.read_tools(session, acting_user), row_count, query.format)


@blueprint.get("/exports/events")
@define_endpoint(Access.ADMIN, _SPREADSHEET)
def export_events(query: EventExportQuery) -> Response:
    """Download the events that match the filter, newest first."""
    session, acting_user = get_session(), get_acting_user()
    # Counting also refuses an unknown tool or user, while the status can still be set.
    row_count = row_counts.count_events(session, acting_user, query)
    return _send_table(tables.read_events(session, acting_user, query), row_count, query.format)


@blueprint.get("/exports/tickets")
@define_endpoint(Access.ADMIN, _SPREADSHEET)
def export_tickets(query: ExportQuery) -> Response:
    """Download every ticket, newest first."""
    session, acting_user = get_session(), get_acting_user()
    row_count = row_counts.count_tickets(session, acting_user)
    return _send_table(tables.read_tickets(session, acting_user), row_count, query.format)


def _send_table(table: files.ExportTable, row_count: int, export_format: ExportFormat) -> Response:
    if export_format is ExportFormat.XLSX:
        row_counts.require_xlsx_capacity(row_count)
        response = send_file(files.write_xlsx(table), _XLSX_TYPE)
    else:
        response = Response(files.stream_csv(table), mimetype="text/csv")
    file_name = f"{table.title.lower()}.{export_format}"
    response.headers.set("Content-Disposition", "attachment", filename=file_name)
    return response
