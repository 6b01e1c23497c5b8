"""Finds the consumption billed for the period, and its unit."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace
from decimal import Decimal
from typing import NamedTuple

from soglia.bill_reading.fields.distance import MAX_DISTANCE, measure_distance
from soglia.bill_reading.fields.matching import Candidate, Match, match_labels, select_candidate
from soglia.bill_reading.fields.quantities import find_quantities, find_unit
from soglia.bill_reading.reading import ReadField
from soglia.bill_reading.text.page import Page
from soglia.bill_reading.text.phrases import contains_phrase, find_phrases
from soglia.bill_reading.text.spans import Span
from soglia.expenses.models import BillCategory

MIN_MARGIN = 0.3

UNITS_BY_CATEGORY: dict[BillCategory | None, tuple[str, ...]] = {
    BillCategory.ELECTRICITY: ("kWh",),
    BillCategory.GAS: ("Smc", "mc"),
    BillCategory.WATER: ("mc",),
    BillCategory.HEATING: ("kWh", "MWh", "Smc", "mc"),
    None: ("kWh", "Smc", "mc"),
}
"""In order of preference: gas is metered in mc and billed in Smc. The rest have no meter."""

BILLED_LABELS = (
    "consumo fatturato",
    "consumi fatturati",
    "consumo totale fatturato",
    "consumo totale fatturato nel periodo",
    "consumo fatturato nel periodo",
    "consumi totali fatturati",
    "quanto ho consumato",
    "consumo del periodo",
    "consumo nel periodo",
    "consumo periodo",
    "energia fatturata",
    "volume fatturato",
    "kwh fatturati",
    "mc fatturati",
)
GENERIC_LABELS = ("consumo", "consumi", "consumat")
MEASURED_LABELS = ("consumo rilevato", "consumo effettivo", "consumo reale", "consumo stimato")
CHARGE_LABELS = (
    "quota consumi",
    "quota per consumi",
    "energia attiva",
    "totale energia",
    "quantita",
)
ANNUAL_LABELS = (
    "consumo annuo",
    "consumi annui",
    "annuo",
    "annui",
    "annuale",
    "un anno",
    "ultimo anno",
    "12 mesi",
    "dodici mesi",
)
DISTRACTORS = (
    *ANNUAL_LABELS,
    "da inizio",
    "dall'inizio",
    "di cui",
    "gia fatt",
    "lettura",
    "medio",
    "giornalier",
    "precedent",
    "scorso",
    "storico",
    "progressivo",
    "f1",
    "f2",
    "f3",
    "f23",
)


class Consumption(NamedTuple):
    number: ReadField[Decimal]
    unit: ReadField[str]


def find_consumption(page: Page, category: BillCategory | None) -> Consumption | None:
    if category not in UNITS_BY_CATEGORY:
        return None
    for matches in _match_by_priority(page):
        units = {match.candidate: _find_match_unit(page, match) for match in matches}
        for name in UNITS_BY_CATEGORY[category]:
            named_units = {
                item: unit for item, unit in units.items() if unit and unit.value == name
            }
            if named_units:
                return _select_consumption(page, matches, named_units)
    return None


def _select_consumption(
    page: Page, matches: Sequence[Match[Decimal]], units: dict[Candidate[Decimal], Candidate[str]]
) -> Consumption | None:
    candidate = select_candidate([item for item in matches if item.candidate in units], MIN_MARGIN)
    if not candidate:
        return None
    unit = units[candidate]
    return Consumption(
        ReadField(candidate.value, page.create_source(candidate.span)),
        ReadField(unit.value, page.create_source(unit.span)),
    )


def _match_by_priority(page: Page) -> Iterator[list[Match[Decimal]]]:
    candidates = find_quantities(page)
    distractors = find_phrases(page, DISTRACTORS)
    for labels in _find_labels_by_priority(page):
        table_totals = _match_table_totals(page, labels, candidates)
        yield table_totals or match_labels(page, labels, candidates, distractors)
    yield [Match(item.span, item, 0) for item in candidates if _has_unit_price(page, item.span)]


def _has_unit_price(page: Page, quantity: Span) -> bool:
    next_cell = page.find_line_after(quantity)
    following_text = page.get_suffix(quantity) + (next_cell.text if next_cell else "")
    return bool(re.match(r"[ x]*\d[.,]\d+ ?€ ?/? ?(?:kw|smc)", following_text))


def _find_labels_by_priority(page: Page) -> list[list[Span]]:
    measured_labels = find_phrases(page, MEASURED_LABELS)
    charge_labels = find_phrases(page, CHARGE_LABELS)
    generic_labels = [
        label
        for label in find_phrases(page, GENERIC_LABELS)
        if not any(label.overlaps_span(other) for other in measured_labels + charge_labels)
        and not _is_annual_total(page, label)
    ]
    return [find_phrases(page, BILLED_LABELS), generic_labels, measured_labels, charge_labels]


def _is_annual_total(page: Page, label: Span) -> bool:
    """Whether `label` is the "Totale consumo" of a table titled "Consumo annuo"."""
    return contains_phrase(page.get_line(label), ["totale"]) and any(
        0 < label.rectangle.center_y - title.rectangle.bottom < 7 * title.font_height
        and -2 < (label.rectangle.right - title.rectangle.left) / title.font_height < 35
        for title in find_phrases(page, ANNUAL_LABELS)
    )


def _match_table_totals(
    page: Page, labels: Sequence[Span], candidates: Sequence[Candidate[Decimal]]
) -> list[Match[Decimal]]:
    """Match the title of a table of time bands, whose nearest values are distractors."""
    return [
        replace(match, candidate=total)
        for match in match_labels(page, labels, candidates, find_phrases(page, ANNUAL_LABELS))
        if (total := _find_total(page, match.candidate, candidates)) is not match.candidate
    ]


def _find_total(
    page: Page, first: Candidate[Decimal], candidates: Sequence[Candidate[Decimal]]
) -> Candidate[Decimal]:
    """Return the sum that ends the row or column starting at `first`, or else `first`."""
    origin = first.span.rectangle
    row = [
        item
        for item in candidates
        if item.span.rectangle.shares_row(origin) and item.span.rectangle.left > origin.left
    ]
    column = [
        item
        for item in candidates
        if item.span.rectangle.get_horizontal_gap(origin) < 0
        and 0 < item.span.rectangle.top - origin.top < 8 * origin.height
    ]
    row.sort(key=lambda item: item.span.rectangle.left)
    column.sort(key=lambda item: item.span.rectangle.top)
    for series in (row, column):
        for index, total in enumerate(series[1:3], 1):
            remainder = sum(item.value for item in series[:index])
            if (
                remainder
                and first.value + remainder == total.value
                and _has_total_label(page, total.span)
            ):
                return total
    return first


def _has_total_label(page: Page, value: Span) -> bool:
    """A sum alone is not enough: consumption plus the previous reading is the current reading."""
    labels = find_phrases(page, ("totale", "tot"))
    return any(measure_distance(page, label, value) < MAX_DISTANCE for label in labels)


def _find_match_unit(page: Page, match: Match[Decimal]) -> Candidate[str] | None:
    """Look in the value, its label, a cell of its row that holds only a unit, then its header."""
    value = match.candidate.span
    unit_cells = [cell for cell in page.find_row(value) if len(cell.search_key) <= 3]
    headers = [page.get_line(match.label), *unit_cells, page.find_line_above(value)]
    # A unit that follows another number belongs to that number.
    spans = [value, *(span for span in headers if span and not re.search(r"\d ?[ksm]", span.text))]
    return next(filter(None, map(find_unit, spans)), None)
