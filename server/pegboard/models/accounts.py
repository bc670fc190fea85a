from datetime import date, datetime

from sqlalchemy import BigInteger, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pegboard.models.base import Base, InsertTime, OrganisationId, PrimaryKey, UserId
from pegboard.models.enums import Role


class Organisation(Base):
    __tablename__ = "organisations"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    time_zone: Mapped[str] = mapped_column(server_default="UTC")
    # Every write increments this first, which serialises the organisation's writes.
    revision: Mapped[int] = mapped_column(BigInteger, server_default="0")
    last_digest_date: Mapped[date | None]
    created_at: Mapped[InsertTime]


class User(Base):
    __tablename__ = "users"
    __table_args__ = (Index("ix_users_name_order", "org_id", text("lower(display_name)"), "id"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganisationId]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    # True while display_name is only the suggestion derived from the email address.
    needs_display_name: Mapped[bool] = mapped_column(server_default="false")
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(server_default="true")
    mail_enabled: Mapped[bool] = mapped_column(server_default="true")
    reminders_enabled: Mapped[bool] = mapped_column(server_default="true")
    created_at: Mapped[InsertTime]


class Invite(Base):
    __tablename__ = "invites"
    __table_args__ = (
        Index(
            "ix_invites_pending",
            "org_id",
            "email",
            unique=True,
            postgresql_where=text("accepted_at IS NULL AND revoked_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganisationId]
    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[Role]
    created_by: Mapped[UserId]
    created_at: Mapped[InsertTime]
    sent_at: Mapped[InsertTime]
    accepted_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
