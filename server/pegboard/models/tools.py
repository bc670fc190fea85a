import unicodedata
from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, validates

from pegboard.models.base import Base, InsertTime, OrganisationId, PrimaryKey, UserId
from pegboard.models.enums import Condition, ToolStatus


def get_asset_tag_key(asset_tag: str) -> str:
    """Return the form in which tags are compared. SQL's `lower` would depend on the locale."""
    return unicodedata.normalize("NFC", asset_tag.casefold())


class Tool(Base):
    """Custody is `holder_id`, never `status`: a tool that needs repair can have a holder."""

    __tablename__ = "tools"
    __table_args__ = (
        UniqueConstraint("org_id", "asset_tag_key"),
        UniqueConstraint("org_id", "qr_value"),
        Index(None, "org_id", "revision", "id"),
        Index(None, "holder_id", postgresql_where=text("holder_id IS NOT NULL")),
        Index(None, "offer_recipient_id", postgresql_where=text("offer_recipient_id IS NOT NULL")),
        CheckConstraint(
            "status = 'needs_repair' OR (status = 'checked_out') = (holder_id IS NOT NULL)",
            name="status_matches_holder",
        ),
        CheckConstraint(
            "num_nulls(holder_id, checkout_id, checked_out_at) IN (0, 3)", name="loan_is_complete"
        ),
        CheckConstraint("due_at IS NULL OR holder_id IS NOT NULL", name="due_time_needs_holder"),
        CheckConstraint(
            "(offer_id IS NULL) = (offer_recipient_id IS NULL)", name="offer_is_complete"
        ),
        CheckConstraint(
            "offer_id IS NULL OR (status = 'checked_out' AND missing_since IS NULL)",
            name="offer_needs_usable_tool",
        ),
        CheckConstraint(
            "status <> 'retired' OR missing_since IS NULL", name="retired_is_not_missing"
        ),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganisationId]
    name: Mapped[str]
    asset_tag: Mapped[str]
    asset_tag_key: Mapped[str]
    qr_value: Mapped[str | None]
    category: Mapped[str | None]
    location: Mapped[str | None]
    manufacturer: Mapped[str | None]
    model: Mapped[str | None]
    serial_number: Mapped[str | None]
    photo_key: Mapped[str | None]
    default_due_days: Mapped[int | None]

    status: Mapped[ToolStatus] = mapped_column(server_default=ToolStatus.AVAILABLE.value)
    last_condition: Mapped[Condition | None]
    missing_since: Mapped[datetime | None]

    holder_id: Mapped[UserId | None]
    # The client_id of the check-out or transfer that started the current loan.
    checkout_id: Mapped[UUID | None]
    checked_out_at: Mapped[datetime | None]
    due_at: Mapped[datetime | None]
    # The time of the latest check-out, check-in or transfer.
    custody_changed_at: Mapped[datetime | None]
    offer_id: Mapped[UUID | None]
    offer_recipient_id: Mapped[UserId | None]

    # The organisation's revision at the last change of this tool's API representation.
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[InsertTime]

    @validates("asset_tag")
    def _update_asset_tag_key(self, _attribute_name: str, asset_tag: str) -> str:
        self.asset_tag_key = get_asset_tag_key(asset_tag)
        return asset_tag
