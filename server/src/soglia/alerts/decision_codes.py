"""The actions and reasons that a moderator's decision and its alert share."""

from enum import StrEnum, auto


class ModerationAction(StrEnum):
    """`UPHOLD_REPORT` appears only in a reporter's alert, `VIEW_PASSPORT_IMAGE` only in the log."""

    APPROVE_PASSPORT = auto()
    REJECT_PASSPORT = auto()
    APPROVE_LISTING = auto()
    REMOVE_LISTING = auto()
    DISMISS_REPORT = auto()
    UPHOLD_REPORT = auto()
    SUSPEND_USER = auto()
    LIFT_SUSPENSION = auto()
    VIEW_PASSPORT_IMAGE = auto()


class DecisionReason(StrEnum):
    UNREADABLE = auto()
    INCOMPLETE = auto()
    DOCUMENT_EXPIRED = auto()
    FACE_MISMATCH = auto()
    UNSUPPORTED_DOCUMENT = auto()
    SCAM = auto()
    MISLEADING = auto()
    NOT_FOR_SALE = auto()
    AGENCY = auto()
    HARASSMENT = auto()
    SPAM = auto()
    IMPERSONATION = auto()
    NO_VIOLATION = auto()
    INSUFFICIENT_EVIDENCE = auto()
    ALREADY_HANDLED = auto()
    SUSPENSION_ENDED = auto()
    MODERATOR_ERROR = auto()
    OTHER = auto()
