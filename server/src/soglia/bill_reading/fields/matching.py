"""Pairs labels with values, and selects a value only if it clearly outranks the others."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from math import log2
from typing import Generic

from soglia.bill_reading.fields.distance import CLAUSE_BOUNDARY, MAX_DISTANCE, measure_distance
from soglia.bill_reading.reading import ValueT
from soglia.bill_reading.text.page import Page
from soglia.bill_reading.text.phrases import contains_phrase
from soglia.bill_reading.text.spans import Span

MIN_DIGIT_CONFIDENCE = 0.7
DISTRACTOR_HANDICAP = 0.7
"""How much nearer than the label a distractor must be to take a value from it."""

# After one of these, a distractor describes a part of the value and does not rename it.
_INCLUSION = re.compile(r"inclus|compres|comprensiv|\bcon (?:il )?canone")


@dataclass(frozen=True)
class Candidate(Generic[ValueT]):
    """A value on the page. `penalty` lowers the score of a less convincing notation."""

    value: ValueT
    span: Span
    penalty: float = 0
    is_ambiguous: bool = False

    @property
    def is_legible(self) -> bool:
        return not self.is_ambiguous and self.span.digit_confidence >= MIN_DIGIT_CONFIDENCE


@dataclass(frozen=True)
class Match(Generic[ValueT]):
    label: Span
    candidate: Candidate[ValueT]
    score: float


def match_labels(
    page: Page,
    labels: Sequence[Span],
    candidates: Sequence[Candidate[ValueT]],
    distractors: Sequence[Span],
) -> list[Match[ValueT]]:
    """Return the best match of each label, and any other that nearly ties with it.

    `distractors` are the labels of other values of the same type, such as annual consumption.
    """
    matches: list[Match[ValueT]] = []
    for label in labels:
        options = []
        for candidate in candidates:
            value = candidate.span
            distance = measure_distance(page, label, value)
            if distance + candidate.penalty > MAX_DISTANCE or any(
                _qualifies_label(page, distractor, label, value)
                or _takes_value(page, distractor, label, value, distance)
                for distractor in distractors
            ):
                continue
            prominence = min(max(log2(value.font_height / page.median_font_height), 0), 1.5)
            options.append(Match(label, candidate, 0.7 * prominence - distance - candidate.penalty))
        best_score = max((option.score for option in options), default=0)
        matches.extend(option for option in options if option.score > best_score - 0.2)
    return matches


def select_candidate(
    matches: Sequence[Match[ValueT]], min_margin: float
) -> Candidate[ValueT] | None:
    """Return the best legible candidate, unless another value scores within `min_margin`."""

    def get_total_score(match: Match[ValueT]) -> float:
        value = match.candidate.value
        occurrences = {other.candidate.span for other in matches if other.candidate.value == value}
        return match.score + 0.5 * (len(occurrences) > 1) - (not match.candidate.is_legible)

    legible_matches = [match for match in matches if match.candidate.is_legible]
    if not legible_matches:
        return None
    best = max(legible_matches, key=get_total_score)
    is_contested = any(
        match.candidate.value != best.candidate.value
        and get_total_score(match) > get_total_score(best) - min_margin
        for match in matches
    )
    return None if is_contested else best.candidate


def is_included(page: Page, span: Span) -> bool:
    """Whether the line of `span` says that the item is already part of a total."""
    return bool(_INCLUSION.search(page.get_line(span).text))


def is_part_of_total(page: Page, span: Span) -> bool:
    return is_included(page, span) or contains_phrase(page.get_line(span), ["di cui"])


def _qualifies_label(page: Page, distractor: Span, label: Span, value: Span) -> bool:
    """Whether `distractor` changes the meaning of `label`, as "annuo" does after "consumo"."""
    if distractor.first.line_index not in (label.first.line_index, label.last.line_index):
        return False
    if distractor.overlaps_span(label):
        return True
    if (text_before := page.get_text_between(distractor, label)) is not None:
        return not CLAUSE_BOUNDARY.search(text_before + label.printed_text)
    if CLAUSE_BOUNDARY.search(page.get_text_between(label, distractor) or ""):
        return False
    is_after_value = (
        value.first.line_index == distractor.first.line_index
        and value.first.offset < distractor.first.offset
    )
    return not is_after_value and not is_included(page, distractor)


def _takes_value(page: Page, distractor: Span, label: Span, value: Span, distance: float) -> bool:
    return (
        distance > DISTRACTOR_HANDICAP
        and distractor.first.line_index != label.last.line_index
        and not is_included(page, distractor)
        and measure_distance(page, distractor, value) + DISTRACTOR_HANDICAP < distance
    )
