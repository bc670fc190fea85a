"""The morning mail to admins and to holders of overdue tools."""

from collections.abc import Sequence
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import or_, select, update
from sqlalchemy.orm import Session

from pegboard.models import Organisation, Role, Ticket, TicketStatus, Tool, User
from pegboard.services.context import Mail, MailEnqueuer
from pegboard.services.mail.notifications import compose_notification, describe_tool

# Local hours. The window lets a worker that was down at 07:00 catch up until noon.
_SENDING_HOURS = range(7, 12)
_MAX_SECTION_LINES = 50


def send_due_digests(session: Session, enqueue_mails: MailEnqueuer) -> None:
    """Send each organisation's digest once per local day; one not enqueued waits for a rerun."""
    now = datetime.now(UTC)
    for organisation in session.scalars(select(Organisation)).all():
        local_now = now.astimezone(ZoneInfo(organisation.time_zone))
        if (
            local_now.hour not in _SENDING_HOURS
            or organisation.last_digest_date == local_now.date()
        ):
            continue
        # Composed first, because the claim takes the lock that the organisation's writes need.
        mails = _compose_digests(session, organisation, now)
        if _claim_date(session, organisation, local_now.date()) and enqueue_mails(mails):
            session.commit()
        else:
            session.rollback()


def _claim_date(session: Session, organisation: Organisation, local_date: date) -> bool:
    last_date = Organisation.last_digest_date
    claimed_id = session.scalar(
        update(Organisation)
        .where(Organisation.id == organisation.id, or_(last_date.is_(None), last_date < local_date))
        .values(last_digest_date=local_date)
        .returning(Organisation.id)
    )
    return claimed_id is not None


def _compose_digests(session: Session, organisation: Organisation, now: datetime) -> list[Mail]:
    overdue_loans = _describe_overdue_loans(session, organisation, now)
    admin_sections = [
        _format_section(
            "Overdue", [f"{line}, with {user.display_name}" for user, line in overdue_loans]
        ),
        _format_section("Missing", _describe_missing_tools(session, organisation)),
        _format_section("Tickets not started", _describe_open_tickets(session, organisation)),
    ]
    recipients = session.scalars(
        select(User).where(User.org_id == organisation.id, User.active, User.mail_enabled)
    )

    mails = []
    for recipient in recipients:
        if recipient.role is Role.ADMIN:
            subject, sections = f"This morning at {organisation.name}", admin_sections
        else:
            lines = [line for holder, line in overdue_loans if holder.id == recipient.id]
            subject, sections = "Your overdue tools", [_format_section("Please bring back", lines)]
        if any(sections):
            greeting = f"Good morning, {recipient.display_name}."
            mails.append(compose_notification(recipient.email, subject, [greeting, *sections]))
    return mails


def _describe_overdue_loans(
    session: Session, organisation: Organisation, now: datetime
) -> list[tuple[User, str]]:
    loans = session.execute(
        select(User, Tool)
        .join(Tool, Tool.holder_id == User.id)
        .where(Tool.org_id == organisation.id, Tool.due_at < now, Tool.missing_since.is_(None))
        .order_by(Tool.due_at)
    )
    return [
        (holder, f"{describe_tool(tool)}, due {_format_date(tool.due_at, organisation)}")
        for holder, tool in loans
        if tool.due_at
    ]


def _describe_missing_tools(session: Session, organisation: Organisation) -> list[str]:
    tools = session.scalars(
        select(Tool)
        .where(Tool.org_id == organisation.id, Tool.missing_since.is_not(None))
        .order_by(Tool.missing_since)
    )
    return [describe_tool(tool) for tool in tools]


def _describe_open_tickets(session: Session, organisation: Organisation) -> list[str]:
    tickets = session.execute(
        select(Tool, Ticket.title)
        .join(Ticket)
        .where(Ticket.org_id == organisation.id, Ticket.status == TicketStatus.OPEN)
        .order_by(Ticket.severity.desc(), Ticket.created_at)
    )
    return [f"{describe_tool(tool)}: {title}" for tool, title in tickets]


def _format_date(time: datetime, organisation: Organisation) -> str:
    local_time = time.astimezone(ZoneInfo(organisation.time_zone))
    return f"{local_time.day} {local_time:%b}"


def _format_section(heading: str, lines: Sequence[str]) -> str | None:
    if not lines:
        return None
    items = [f"- {line}" for line in lines[:_MAX_SECTION_LINES]]
    if len(lines) > _MAX_SECTION_LINES:
        items.append(f"- and {len(lines) - _MAX_SECTION_LINES} more")
    return "\n".join([f"{heading}:", *items])
