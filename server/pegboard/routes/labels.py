from io import BytesIO

from flask import Blueprint, Response, send_file

from pegboard.extensions import get_session
from pegboard.schemas.labels import BindLabelsRequest, BindLabelsResponse, LabelPdfRequest
from pegboard.services.cpu_jobs import run_cpu_job
from pegboard.services.labels import pdf, tool_labels
from pegboard.web.authentication import Access, get_acting_user
from pegboard.web.downloads import Download
from pegboard.web.endpoint import define_endpoint
from pegboard.web.writes import execute_write

blueprint = Blueprint("labels", __name__)


@blueprint.post("/labels/bind")
@define_endpoint(Access.ADMIN, BindLabelsResponse)
def bind_labels(json: BindLabelsRequest) -> str:
    """Give a random QR value to each of the tools that has none."""
    return execute_write(json, lambda write: tool_labels.bind_labels(write, json))


@blueprint.post("/labels/pdf")
@define_endpoint(Access.ADMIN, Download(["application/pdf"]))
def render_labels(json: LabelPdfRequest) -> Response:
    """Download labels as a PDF; writes nothing. Conflicts: tool_unlabelled."""
    with get_session() as session:
        job = tool_labels.prepare_job(session, get_acting_user(), json)
    content = run_cpu_job(lambda: pdf.render_pdf(job))
    return send_file(BytesIO(content), "application/pdf", download_name="labels.pdf")
