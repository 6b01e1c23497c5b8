"""The paid actions and their costs in coins."""

from enum import StrEnum, auto


class PaidAction(StrEnum):
    APPRAISAL = auto()
    BILL = auto()
    RENOVATION = auto()
    LISTING = auto()


COSTS = {
    PaidAction.APPRAISAL: 3,
    PaidAction.BILL: 2,
    PaidAction.RENOVATION: 3,
    PaidAction.LISTING: 2,
}
