"""Recognizes the amount in a notice of unpaid earlier bills, which can have a total's label."""

import re
from collections.abc import Sequence
from decimal import Decimal

from soglia.bill_reading.fields.matching import Candidate, Match
from soglia.bill_reading.text.page import Page

MAX_NOTICE_HEIGHT_RATIO = 1.4
"""A value whose font exceeds the notice's by more than this ratio is not part of the notice."""

_UNPAID_BILLS = re.compile(
    r"insolut|morosit|non ?(?:risulta(?:no)? ?)?(?:ancora ?)?(?:pagat|saldat)"
    r"|(?:bollett|fattur)[ae] ?(?:gia ?)?scadut"
)
_NO_ARREARS = re.compile(r"nessun|regolar[ei]\b|\bnon\b.+(?:insolut|morosit|scadut|\bnon\b)")


def is_arrears(page: Page, match: Match[Decimal], candidates: Sequence[Candidate[Decimal]]) -> bool:
    """Whether `match` is directly below a notice of unpaid bills that has no amount of its own."""
    notice = page.find_line_above(page.get_line(match.label))
    return (
        notice is not None
        and bool(_UNPAID_BILLS.search(notice.text))
        and not _NO_ARREARS.search(notice.text)
        and match.candidate.span.font_height <= MAX_NOTICE_HEIGHT_RATIO * notice.font_height
        and not any(
            item.span.rectangle.shares_row(notice.rectangle)
            and (
                page.get_line(item.span) == notice
                or item.span.rectangle.get_horizontal_gap(match.candidate.span.rectangle) < 0
            )
            for item in candidates
        )
    )
