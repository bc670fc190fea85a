from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from pegboard.models import Condition
from pegboard.schemas.base import WriteRequest
from pegboard.schemas.fields import Instant, Note, OptionalNote, PhotoKeys
from pegboard.schemas.tickets import ProblemReport


def _reject_not_working(condition: Condition) -> Condition:
    if condition is Condition.NOT_WORKING:
        raise ValueError("A tool that is not working can't be taken. Report the problem instead.")
    return condition


UsableCondition = Annotated[
    Condition, AfterValidator(_reject_not_working), Field(description="`good` or `issue`.")
]
CheckoutId = Annotated[
    UUID | None, Field(description="The loan that is meant; any other gives `stale_action`.")
]


class CheckOutRequest(WriteRequest):
    condition: UsableCondition
    note: OptionalNote = None
    occurred_at: Instant | None = None
    holder_id: UUID | None = Field(default=None, description="Admins may name another user.")


class CheckInRequest(WriteRequest):
    """Needs `condition` and a photo; with `force`, a note can replace both."""

    condition: Condition | None = None
    photo_keys: PhotoKeys = Field(default=[])
    note: OptionalNote = None
    occurred_at: Instant | None = None
    checkout_id: CheckoutId = None
    ticket: ProblemReport | None = Field(
        default=None, description="Required when `condition` is `issue` or `not_working`."
    )
    force: bool = Field(default=False, description="An admin checks in for the holder.")
    is_back: bool = Field(
        default=False,
        description="Keeps a forced check-in without a photo from marking it missing.",
    )


class ChangeDueTimeRequest(WriteRequest):
    due_at: Instant | None
    checkout_id: CheckoutId = None


class ReportMissingRequest(WriteRequest):
    note: Note
    occurred_at: Instant | None = None
    checkout_id: CheckoutId = None


class MarkFoundRequest(WriteRequest):
    note: OptionalNote = None
    occurred_at: Instant | None = None


class OfferTransferRequest(WriteRequest):
    recipient_id: UUID


class EndTransferRequest(WriteRequest):
    offer_id: UUID


class AcceptTransferRequest(EndTransferRequest):
    condition: UsableCondition
    note: OptionalNote = None
