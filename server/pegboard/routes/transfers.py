from uuid import UUID

from flask import Blueprint

from pegboard.schemas.custody import AcceptTransferRequest, EndTransferRequest, OfferTransferRequest
from pegboard.schemas.tools import ToolSchema
from pegboard.services.custody import transfers
from pegboard.web.authentication import Access
from pegboard.web.endpoint import define_endpoint
from pegboard.web.writes import execute_write

blueprint = Blueprint("transfers", __name__, url_prefix="/tools/<uuid:tool_id>/transfer")


@blueprint.post("/offer")
@define_endpoint(Access.MEMBER, ToolSchema)
def offer_transfer(tool_id: UUID, json: OfferTransferRequest) -> str:
    """Offer a held tool to a colleague, replacing any pending offer.

    Conflicts: not_holder, tool_unavailable, recipient_inactive.
    """
    return execute_write(json, lambda write: transfers.offer_transfer(write, tool_id, json))


@blueprint.post("/cancel")
@define_endpoint(Access.MEMBER, ToolSchema)
def cancel_transfer(tool_id: UUID, json: EndTransferRequest) -> str:
    """Withdraw an offer, as the holder. Conflicts: stale_action."""
    return execute_write(json, lambda write: transfers.cancel_transfer(write, tool_id, json))


@blueprint.post("/decline")
@define_endpoint(Access.MEMBER, ToolSchema)
def decline_transfer(tool_id: UUID, json: EndTransferRequest) -> str:
    """Refuse an offer, as its recipient. Conflicts: stale_action."""
    return execute_write(json, lambda write: transfers.decline_transfer(write, tool_id, json))


@blueprint.post("/accept")
@define_endpoint(Access.MEMBER, ToolSchema)
def accept_transfer(tool_id: UUID, json: AcceptTransferRequest) -> str:
    """Take over the tool and its due time, as the recipient. Conflicts: stale_action."""
    return execute_write(json, lambda write: transfers.accept_transfer(write, tool_id, json))
