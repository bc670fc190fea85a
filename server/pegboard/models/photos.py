from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pegboard.models.base import Base, InsertTime, OrganisationId, UserId


class Photo(Base):
    __tablename__ = "photos"
    __table_args__ = (
        Index("ix_photos_unattached", "created_at", postgresql_where=text("attached_at IS NULL")),
    )

    key: Mapped[str] = mapped_column(primary_key=True)
    org_id: Mapped[OrganisationId]
    uploader_id: Mapped[UserId]
    # Every member sees a shared photo; any other is for its uploader and admins.
    is_shared: Mapped[bool] = mapped_column(server_default="false")
    is_return_photo: Mapped[bool] = mapped_column(server_default="false")
    attached_at: Mapped[datetime | None]
    created_at: Mapped[InsertTime]
