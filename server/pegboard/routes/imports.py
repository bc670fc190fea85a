from flask import Blueprint

from pegboard.extensions import get_session
from pegboard.schemas.imports import ImportReport, ImportToolsRequest
from pegboard.services.cpu_jobs import run_cpu_job
from pegboard.services.imports import tool_import
from pegboard.web.authentication import Access, get_acting_user
from pegboard.web.endpoint import define_endpoint
from pegboard.web.writes import execute_write

blueprint = Blueprint("imports", __name__)


@blueprint.post("/imports/tools")
@define_endpoint(Access.ADMIN, ImportReport)
def import_tools(form: ImportToolsRequest) -> ImportReport | str:
    """Import the valid rows of a CSV or XLSX file in one transaction. Conflicts: limit_exceeded."""
    file = run_cpu_job(lambda: tool_import.parse_file(form))
    if form.dry_run:
        return tool_import.preview_import(get_session(), get_acting_user(), file)
    return execute_write(form, lambda write: tool_import.apply_import(write, file))
