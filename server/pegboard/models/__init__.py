from pegboard.models.accounts import Invite, Organisation, User
from pegboard.models.auth import AuthRequestCount, AuthToken, SignInState, SocketConnection
from pegboard.models.base import Base
from pegboard.models.enums import Condition, EventType, Role, Severity, TicketStatus, ToolStatus
from pegboard.models.events import Event
from pegboard.models.idempotency import IdempotencyRecord
from pegboard.models.photos import Photo
from pegboard.models.tickets import Ticket, TicketComment, TicketCount
from pegboard.models.tools import Tool

__all__ = [
    "AuthRequestCount",
    "AuthToken",
    "Base",
    "Condition",
    "Event",
    "EventType",
    "IdempotencyRecord",
    "Invite",
    "Organisation",
    "Photo",
    "Role",
    "Severity",
    "SignInState",
    "SocketConnection",
    "Ticket",
    "TicketComment",
    "TicketCount",
    "TicketStatus",
    "Tool",
    "ToolStatus",
    "User",
]
