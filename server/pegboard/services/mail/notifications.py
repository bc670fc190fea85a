"""Mail about tools and tickets. None goes to the acting user, or to a user who turned it off."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, or_, select

from pegboard.models import Role, Ticket, TicketComment, Tool, User
from pegboard.services.context import Mail, WriteContext

_FOOTER = "Open Pegboard for details. You can turn these emails off under More."


def notify_needs_repair(write: WriteContext, tool: Tool, ticket: Ticket) -> None:
    _notify_users(
        write,
        User.role == Role.ADMIN,
        subject=f"Needs repair: {describe_tool(tool)}",
        paragraphs=[
            f"{write.user.display_name} reported a serious problem with {describe_tool(tool)}:",
            ticket.title,
            ticket.description,
        ],
    )


def notify_tool_missing(write: WriteContext, tool: Tool, note: str | None) -> None:
    _notify_users(
        write,
        User.role == Role.ADMIN,
        subject=f"Missing: {describe_tool(tool)}",
        paragraphs=[f"{write.user.display_name} reported {describe_tool(tool)} missing.", note],
    )


def notify_tool_found(write: WriteContext, tool: Tool, note: str | None) -> None:
    _notify_users(
        write,
        or_(User.role == Role.ADMIN, User.id == tool.holder_id),
        subject=f"Found: {describe_tool(tool)}",
        paragraphs=[f"{write.user.display_name} found {describe_tool(tool)}.", note],
    )


def notify_comment(write: WriteContext, ticket: Ticket, comment: TicketComment) -> None:
    """Mail the reporter, and each admin who is assigned to the ticket or has commented on it."""
    tool = write.session.get_one(Tool, ticket.tool_id)
    author_ids = select(TicketComment.author_id).filter_by(ticket_id=ticket.id)
    is_participant = or_(User.id == ticket.assignee_id, User.id.in_(author_ids))
    _notify_users(
        write,
        or_(User.id == ticket.reporter_id, and_(User.role == Role.ADMIN, is_participant)),
        subject=f"New comment: {ticket.title}",
        paragraphs=[
            f"{write.user.display_name} commented on the ticket for {describe_tool(tool)}:",
            comment.body,
            "To answer, add a comment under Tickets.",
        ],
    )


def notify_ticket_resolved(write: WriteContext, tool: Tool, ticket: Ticket) -> None:
    _notify_users(
        write,
        User.id == ticket.reporter_id,
        subject=f"Resolved: {ticket.title}",
        paragraphs=[
            f"{write.user.display_name} resolved your report about {describe_tool(tool)}.",
            ticket.resolution,
        ],
    )


def describe_tool(tool: Tool) -> str:
    return f"{tool.name} ({tool.asset_tag})"


def compose_notification(recipient: str, subject: str, paragraphs: Sequence[str | None]) -> Mail:
    """Join the paragraphs that are not empty, and add how to turn such mail off."""
    return Mail(recipient, subject, "\n\n".join(filter(None, [*paragraphs, _FOOTER])))


def _notify_users(
    write: WriteContext, condition: ColumnElement[bool], subject: str, paragraphs: list[str | None]
) -> None:
    emails = write.session.scalars(
        select(User.email)
        .where(User.org_id == write.user.org_id, User.id != write.user.id, condition)
        .where(User.active, User.mail_enabled)
    )
    write.mails += [compose_notification(email, subject, paragraphs) for email in emails]
