from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from pegboard.models.base import Base, OrganisationId


class IdempotencyRecord(Base):
    """The response of a committed write. It never expires, as a phone can be offline for long."""

    __tablename__ = "idempotency_records"

    org_id: Mapped[OrganisationId] = mapped_column(primary_key=True)
    client_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Covers the user, method, path and body.
    request_hash: Mapped[bytes]
    response_json: Mapped[str]
