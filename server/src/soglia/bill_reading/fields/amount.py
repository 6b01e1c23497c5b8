"""Finds the amount due."""

import re
from collections.abc import Sequence
from decimal import Decimal

from soglia.bill_reading.fields.amount_labels import (
    BARE_LABELS,
    CREDIT_LABELS,
    CREDIT_NOTE_TITLES,
    DISTRACTORS,
    DUE_LABELS,
    INSTALMENT_LABELS,
    LABELS_BY_PRIORITY,
    PAYMENT_SLIP_LABELS,
    SUBTOTAL_LABELS,
)
from soglia.bill_reading.fields.amount_plausibility import (
    has_conflicting_headline,
    is_heading,
    is_plausible,
    is_small_print,
)
from soglia.bill_reading.fields.arrears import is_arrears
from soglia.bill_reading.fields.instalments import (
    has_instalment_plan,
    is_instalment,
)
from soglia.bill_reading.fields.matching import (
    Candidate,
    Match,
    match_labels,
    select_candidate,
)
from soglia.bill_reading.fields.money import find_money
from soglia.bill_reading.fields.subtotals import is_subtotal
from soglia.bill_reading.fields.thresholds import is_threshold
from soglia.bill_reading.reading import ReadField
from soglia.bill_reading.text.page import Page
from soglia.bill_reading.text.phrases import find_phrases
from soglia.bill_reading.text.spans import Span

MIN_MARGIN = 1.0


def find_amount(pages: Sequence[Page]) -> ReadField[Decimal] | None:
    """Return the signed amount under the highest-priority label that has a value."""
    contexts = [(page, _find_charges(page), find_phrases(page, DISTRACTORS)) for page in pages]
    has_plan = has_instalment_plan(pages)
    for phrases in LABELS_BY_PRIORITY:
        has_unread_total = False
        for page, candidates, distractors in contexts:
            labels = find_phrases(page, phrases)
            matches = match_labels(page, labels, candidates, distractors)
            if phrases is DUE_LABELS and not matches:
                has_unread_total |= any(is_heading(page, label) for label in labels)
            matches = [match for match in matches if not is_arrears(page, match, candidates)]
            if has_plan:
                matches = [match for match in matches if not is_instalment(page, match, candidates)]
            if phrases is INSTALMENT_LABELS and (has_plan or len(labels) > 1):
                continue
            if phrases is BARE_LABELS:
                matches = [match for match in matches if _is_bare_total(page, match, candidates)]
            if phrases is PAYMENT_SLIP_LABELS:
                matches = [match for match in matches if _is_payment_slip(page, match.label)]
            if phrases in SUBTOTAL_LABELS:
                matches = [match for match in matches if not is_subtotal(page, match, candidates)]
            matches = [match for match in matches if not is_small_print(page, match, candidates)]
            if matches:
                return _create_field(page, matches, candidates, is_credit=phrases is CREDIT_LABELS)
        # A lower-priority total can differ from the unread one, by the TV licence for example.
        if has_unread_total:
            return None
    return None


def _find_charges(page: Page) -> list[Candidate[Decimal]]:
    return [amount for amount in find_money(page) if not is_threshold(page, amount.span)]


def _create_field(
    page: Page,
    matches: Sequence[Match[Decimal]],
    candidates: Sequence[Candidate[Decimal]],
    is_credit: bool,
) -> ReadField[Decimal] | None:
    candidate = select_candidate(matches, MIN_MARGIN)
    if not candidate or not any(
        is_plausible(page, match, candidates) for match in matches if match.candidate is candidate
    ):
        return None
    if has_conflicting_headline(candidate.value, candidates):
        return None
    titles = find_phrases(page, CREDIT_NOTE_TITLES)
    is_refund = is_credit or any(is_heading(page, title) for title in titles)
    value = -abs(candidate.value) if is_refund else candidate.value
    return ReadField(value, page.create_source(candidate.span))


def _is_payment_slip(page: Page, label: Span) -> bool:
    """A postal slip reads "sul C/C n. 12345678 di Euro 90,00"."""
    return any("c/c" in line.text for line in (page.get_line(label), *page.find_row(label)))


def _is_bare_total(
    page: Page, match: Match[Decimal], candidates: Sequence[Candidate[Decimal]]
) -> bool:
    """A bare label also heads columns and ends sections, so its value must be the largest."""
    words = re.findall(r"[a-z]{2,}", page.get_line(match.label).text)
    value = match.candidate
    is_column = value.span.rectangle.top > match.label.rectangle.center_y and any(
        other.span.rectangle.get_horizontal_gap(value.span.rectangle) < 0
        and other.value != value.value
        for other in candidates
    )
    return (
        len(set(words) - {"euro", "eur"}) == 1
        and not is_column
        and all(abs(other.value) <= abs(value.value) for other in candidates)
    )
