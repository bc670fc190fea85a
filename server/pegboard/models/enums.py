from enum import StrEnum, auto


class Role(StrEnum):
    ADMIN = auto()
    EMPLOYEE = auto()


class ToolStatus(StrEnum):
    AVAILABLE = auto()
    CHECKED_OUT = auto()
    NEEDS_REPAIR = auto()
    RETIRED = auto()


class Condition(StrEnum):
    GOOD = auto()
    ISSUE = auto()
    NOT_WORKING = auto()


class Severity(StrEnum):
    LOW = auto()
    MEDIUM = auto()
    HIGH = auto()


class TicketStatus(StrEnum):
    OPEN = auto()
    IN_PROGRESS = auto()
    RESOLVED = auto()
    CLOSED = auto()


class EventType(StrEnum):
    CHECK_OUT = auto()
    CHECK_IN = auto()
    CONDITION = auto()
    TICKET_OPENED = auto()
    TICKET_STATUS = auto()
    TOOL_CREATED = auto()
    TOOL_EDITED = auto()
    TOOL_RETIRED = auto()
    TOOL_MISSING = auto()
    TOOL_FOUND = auto()
    DUE_CHANGED = auto()
    TRANSFER_OFFERED = auto()
    TRANSFER_CANCELLED = auto()
    TRANSFER_DECLINED = auto()
    TRANSFER = auto()
