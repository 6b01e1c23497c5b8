"""Recognizes the instalments of a bill that can be paid in several parts."""

import re
from collections.abc import Sequence
from decimal import Decimal
from itertools import accumulate

from soglia.bill_reading.fields.distance import MAX_DISTANCE, measure_distance
from soglia.bill_reading.fields.matching import Candidate, Match
from soglia.bill_reading.text.page import Page
from soglia.bill_reading.text.phrases import contains_phrase
from soglia.bill_reading.text.spans import Span

MAX_HEADING_GAP = 4
"""In font heights, from an instalment's heading down to the label of its amount."""

SINGLE_PAYMENT_LABELS = ("rata unica", "unica rata", "unica soluzione", "soluzione unica")

_NUMBERED_INSTALMENT = re.compile(
    r"\b(?:\d{1,2} ?[°^ao]|i{1,3}|prima|seconda|terza|quarta|ultima) ?rata\b"
    r"|\brata ?(?:(?:n[.°]? ?)?\d{1,2}(?![.,]?\d)|(?:di |a |in )?(?:acconto|saldo))"
)


def has_instalment_plan(pages: Sequence[Page]) -> bool:
    """A bill that names a single instalment asks for that one, so a plan has at least two."""
    return len({name.search_key for page in pages for name in _find_instalment_names(page)}) > 1


def is_instalment(
    page: Page, match: Match[Decimal], candidates: Sequence[Candidate[Decimal]]
) -> bool:
    """Whether `match` is beside or below an instalment's name, and is not the plan's sum."""
    if contains_phrase(page.get_line(match.label), SINGLE_PAYMENT_LABELS):
        return False
    names = _find_instalment_names(page)
    instalments = [
        item
        for item in candidates
        if any(measure_distance(page, name, item.span) < MAX_DISTANCE for name in names)
    ]
    value = match.candidate.value
    if value in accumulate(item.value for item in instalments if item.value != value):
        return False
    return match.candidate in instalments or any(
        _is_above(name, page.get_line(match.label)) for name in names
    )


def _find_instalment_names(page: Page) -> list[Span]:
    return [span for _, span in page.search_pattern(_NUMBERED_INSTALMENT)]


def _is_above(heading: Span, label: Span) -> bool:
    gap = (label.rectangle.center_y - heading.rectangle.bottom) / heading.font_height
    return 0 < gap < MAX_HEADING_GAP and heading.rectangle.get_horizontal_gap(label.rectangle) < 0
