"""Recognizes a total that later rows, such as the TV licence or an advance, still change."""

from collections.abc import Sequence
from decimal import Decimal
from itertools import accumulate

from soglia.bill_reading.fields.distance import MAX_DISTANCE, measure_distance
from soglia.bill_reading.fields.matching import Candidate, Match, is_part_of_total
from soglia.bill_reading.text.page import Page
from soglia.bill_reading.text.phrases import find_phrases
from soglia.bill_reading.text.spans import Span

# In font heights below the total.
MAX_CHARGE_GAP = 8
MAX_ROW_GAP = 2

EXTRA_CHARGES = (
    "canone di abbonamento",
    "canone rai",
    "canone tv",
    "servizi aggiuntivi",
    "precedent",
    "arretrat",
)


def is_subtotal(
    page: Page, match: Match[Decimal], candidates: Sequence[Candidate[Decimal]]
) -> bool:
    others = [item for item in candidates if item.value not in (0, match.candidate.value)]
    return _has_extra_charge(page, match.label, others) or _has_further_row(
        page, match.candidate, others
    )


def _has_extra_charge(page: Page, label: Span, others: Sequence[Candidate[Decimal]]) -> bool:
    return any(
        0 < charge.rectangle.center_y - label.rectangle.bottom < MAX_CHARGE_GAP * label.font_height
        and not is_part_of_total(page, charge)
        and any(measure_distance(page, charge, other.span) < MAX_DISTANCE for other in others)
        for charge in find_phrases(page, EXTRA_CHARGES)
    )


def _has_further_row(
    page: Page, total: Candidate[Decimal], others: Sequence[Candidate[Decimal]]
) -> bool:
    """Whether the column continues below `total` with rows that are not its breakdown."""
    origin = total.span.rectangle
    column = [
        item
        for item in others
        if item.span.rectangle.center_y > origin.bottom
        and item.span.rectangle.get_horizontal_gap(origin) < 0
    ]
    if not column or total.value in accumulate(item.value for item in column):
        return False
    next_value = column[0].span
    return (
        next_value.rectangle.top - origin.bottom < MAX_ROW_GAP * next_value.font_height
        and not any(
            is_part_of_total(page, span) for span in (next_value, *page.find_row(next_value))
        )
    )
