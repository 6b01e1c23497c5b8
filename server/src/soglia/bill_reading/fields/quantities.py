"""Finds the quantities of energy, gas and water on a page."""

import re
from decimal import Decimal

from soglia.bill_reading.fields.dates import MONTH_PATTERN
from soglia.bill_reading.fields.matching import Candidate
from soglia.bill_reading.text.page import Page
from soglia.bill_reading.text.spans import Span

MISSING_UNIT_PENALTY = 0.8

# Each pattern includes the usual OCR errors.
_UNIT_PATTERNS = {
    "kWh": r"k ?(?:w|vv?) ?[bhmn]t?",
    "MWh": r"mwht?",
    "Smc": r"sm[ce3]|stmc|std ?m[c3]",
    "mc": r"m\.?c|m ?3|metri ?cubi|(?<=\d )me",
}
_UNIT_GROUPS = "|".join(f"(?P<{name}>{pattern})" for name, pattern in _UNIT_PATTERNS.items())
_UNIT = rf"(?<![a-z/€])(?:{_UNIT_GROUPS})(?![a-wyz/])"
_NUMBER = (
    r"(?<![\d/])(?<!\d[.,])(?<!\bf)(?<!m)"
    r"(?P<number>(?:[1-9]\d{0,2}\. ?\d{3}|\d{1,6})(?:[.,]\d{1,6})?)(?![.,/]?\d)"
)
_NOT_A_QUANTITY = rf"(?! ?(?:[€%°/]|euro|kw|giorni|gg|mes[ei]|(?:{MONTH_PATTERN})\b))"
_NUMBER_THEN_UNIT = re.compile(rf"{_NUMBER}\s*{_UNIT}")
_UNIT_THEN_NUMBER = re.compile(rf"{_UNIT}[ :)\]]*{_NUMBER}{_NOT_A_QUANTITY}")
_BARE_NUMBER = re.compile(rf"(?<![a-z]){_NUMBER}(?= *(?:\n|$))")
# OCR confuses points with commas. For a home, 35.969 Smc and 1,682 kWh are probably such errors.
_SWAPPED_SEPARATOR = re.compile(r"\d{2,3}\.\d{3}\s*s?m|[1-9],\d{3}\s*k")
_RATE_SUFFIX = re.compile(r" ?(?:/|annu|(?:all'|l'|in un )?anno|al giorno|negli ultimi)")


def find_quantities(page: Page) -> list[Candidate[Decimal]]:
    """Include bare numbers, whose unit can be in a header. Leave out rates, such as kWh/anno."""
    candidates = []
    matched_spans: list[Span] = []
    for pattern in (_NUMBER_THEN_UNIT, _UNIT_THEN_NUMBER, _BARE_NUMBER):
        for match, span in page.search_pattern(pattern):
            # A unit that starts the next line belongs to any number that follows it there.
            is_unit_taken = "\n" in match[0] and re.match(r" ?\d", page.get_suffix(span))
            if is_unit_taken or any(span.overlaps_span(other) for other in matched_spans):
                continue
            matched_spans.append(span)
            if not _RATE_SUFFIX.match(page.get_suffix(span)):
                penalty = MISSING_UNIT_PENALTY if pattern is _BARE_NUMBER else 0
                number = _parse_number(match["number"])
                candidates.append(Candidate(number, span, penalty, _is_ambiguous(span)))
    return candidates


def find_unit(span: Span) -> Candidate[str] | None:
    if not (match := re.search(_UNIT, span.text)):
        return None
    unit = next(name for name in _UNIT_PATTERNS if match[name])
    return Candidate(unit, span.get_slice(*match.span()))


def _is_ambiguous(span: Span) -> bool:
    return span.is_from_ocr and bool(_SWAPPED_SEPARATOR.match(span.text))


def _parse_number(text: str) -> Decimal:
    """A point before exactly three digits groups thousands: 1.682 is 1682."""
    ungrouped_text = re.sub(r"^([1-9]\d{0,2})\. ?(?=\d{3}(?!\d))", r"\1", text)
    return Decimal(ungrouped_text.replace(",", "."))
