"""Checks a labelled amount against the values and font sizes of the others on its page."""

from collections.abc import Sequence
from decimal import Decimal

from soglia.bill_reading.fields.amount_labels import ZERO_AMOUNT_REASONS
from soglia.bill_reading.fields.distance import count_surrounding_letters
from soglia.bill_reading.fields.matching import Candidate, Match
from soglia.bill_reading.text.page import Page
from soglia.bill_reading.text.phrases import find_phrases
from soglia.bill_reading.text.spans import Span

MIN_HEADLINE_HEIGHT_RATIO = 2.2
MAX_FONT_HEIGHT_RATIO = 1.6
MIN_STANDALONE_SCORE = -3.0
"""Below this score, a value is too far from its label to be taken on position alone."""


def is_plausible(
    page: Page, match: Match[Decimal], candidates: Sequence[Candidate[Decimal]]
) -> bool:
    """Zero beside charges needs a reason, and a distant value must be repeated or the largest."""
    value = match.candidate.value
    other_values = [item.value for item in candidates if item is not match.candidate]
    if value == 0 and any(other_values):
        return min(other_values) < 0 or bool(find_phrases(page, ZERO_AMOUNT_REASONS))
    return (
        match.score >= MIN_STANDALONE_SCORE
        or value in other_values
        or all(other <= abs(value) for other in other_values)
    )


def is_small_print(
    page: Page, match: Match[Decimal], candidates: Sequence[Candidate[Decimal]]
) -> bool:
    """Whether `match` is part of a sentence, while another value is set in much larger type."""
    most_prominent = max(candidates, key=lambda candidate: candidate.span.font_height)
    height_ratio = most_prominent.span.font_height / match.candidate.span.font_height
    return (
        most_prominent.value != match.candidate.value
        and height_ratio > MAX_FONT_HEIGHT_RATIO
        and not is_heading(page, match.label)
    )


def is_heading(page: Page, label: Span) -> bool:
    return count_surrounding_letters(page, label) == 0


def has_conflicting_headline(value: Decimal, candidates: Sequence[Candidate[Decimal]]) -> bool:
    """Whether another amount is set in far larger type than every occurrence of `value`."""
    font_height = max(item.span.font_height for item in candidates if abs(item.value) == abs(value))
    return any(
        item.span.font_height > MIN_HEADLINE_HEIGHT_RATIO * font_height for item in candidates
    )
