"""Finds the billing period."""

import re
from collections.abc import Iterator, Sequence

from soglia.bill_reading.fields import dates
from soglia.bill_reading.fields.distance import (
    MAX_DISTANCE,
    count_surrounding_letters,
    measure_distance,
)
from soglia.bill_reading.fields.matching import (
    Candidate,
    Match,
    is_part_of_total,
    match_labels,
    select_candidate,
)
from soglia.bill_reading.reading import Period, ReadField
from soglia.bill_reading.text.page import Page
from soglia.bill_reading.text.phrases import contains_phrase, find_phrases
from soglia.bill_reading.text.spans import Span
from soglia.expenses.models import BillCategory

MIN_MARGIN = 0.25
MAX_TITLE_LETTER_COUNT = 16
MAX_ORDINARY_DAY_COUNT = 190
"""A longer range is usually that of the annual consumption, so it needs an explicit label."""

ANNUAL_CATEGORIES = (BillCategory.WASTE, BillCategory.BUILDING, BillCategory.HEATING)

# Exact days outrank months, which only approximate the metered period.
RANGE_PENALTIES = {
    dates.ISO_RANGE: 0,
    dates.DAY_RANGE: 0,
    dates.MONTH_RANGE: 1.3,
    dates.NUMERIC_MONTH_RANGE: 1.3,
    dates.YEAR_PART: 1.4,
}
SINGLE_MONTH_PENALTY = 1.8
WHOLE_YEAR_PENALTY = 2.2

EXPLICIT_LABELS = (
    "periodo di fatturazione",
    "periodo fatturazione",
    "periodo fatturato",
    "periodo oggetto di fatturazione",
    "periodo di riferimento",
    "periodo di competenza",
    "periodo di fornitura",
    "periodo di consumo",
    "periodo dei consumi",
    "bolletta per i consumi",
    "mese di riferimento",
    "mese di competenza",
    "mese di fatturazione",
)
GENERIC_LABELS = ("periodo", "bimestre", "trimestre", "quadrimestre", "semestre", "competenza")
INDIRECT_LABELS = ("consumi", "consumo", "mese", "mesi", "rata", "abbonamento", "fatturazione")
TITLE_LABELS = ("bolletta", "fattura", "fornitura", "conto", "riferimento")
YEAR_LABELS = ("anno", "annualita", "esercizio", "gestione", "stagione", "tari")

OTHER_SECTIONS = (
    "autolettura",
    "canone di abbonamento",
    "canone rai",
    "canone tv",
    "televisione",
    "ricalcol",
)
DISTRACTORS = (
    *OTHER_SECTIONS,
    "consumo annuo",
    "consumi annui",
    "spesa annua",
    "in un anno",
    "12 mesi",
    "da inizio",
    "valori applicati",
    "condizioni economiche",
    "validita",
    "valida dal",
    "prezzo",
    "indice",
    "bonus",
    "prossim",
    "precedent",
    "comunica",
)
OTHER_DATES = ("scadenza", "emissione", "emessa", "lettura", "letture", "offerta")


def find_period(page: Page, category: BillCategory | None) -> ReadField[Period] | None:
    matches = next(filter(None, _match_by_priority(page, category)), [])
    candidate = select_candidate(matches, MIN_MARGIN)
    return ReadField(candidate.value, page.create_source(candidate.span)) if candidate else None


def _match_by_priority(page: Page, category: BillCategory | None) -> Iterator[list[Match[Period]]]:
    distractors = find_phrases(page, DISTRACTORS)
    candidates = [
        item
        for item in _find_candidates(page)
        if _is_ordinary(item.value) or not _has_distractor(page, item.span, distractors)
    ]
    yield match_labels(page, _find_labels(page, EXPLICIT_LABELS), candidates, distractors)

    ordinary_candidates = [item for item in candidates if _is_ordinary(item.value)]
    if category not in ANNUAL_CATEGORIES:
        candidates = ordinary_candidates
    yield match_labels(page, _find_labels(page, GENERIC_LABELS), candidates, distractors)

    distractors += find_phrases(page, OTHER_DATES)
    yield match_labels(page, _find_labels(page, INDIRECT_LABELS), candidates, distractors)
    yield _match_unlabelled_ranges(page, ordinary_candidates, distractors)
    yield match_labels(page, _find_labels(page, YEAR_LABELS), candidates, distractors)
    # The month in the title of a phone bill is the month of issue.
    if category is not BillCategory.INTERNET:
        yield match_labels(page, _find_labels(page, TITLE_LABELS), candidates, distractors)


def _is_ordinary(period: Period) -> bool:
    return (period.end - period.start).days < MAX_ORDINARY_DAY_COUNT


def _find_labels(page: Page, phrases: Sequence[str]) -> list[Span]:
    """Leave out a label directly below the title of a section that has its own period."""
    return [
        label
        for label in find_phrases(page, phrases)
        if not (above := page.find_line_above(page.get_line(label)))
        or not contains_phrase(above, OTHER_SECTIONS)
        or is_part_of_total(page, above)
        or contains_phrase(label, ["fattura"])
    ]


def _match_unlabelled_ranges(
    page: Page, candidates: Sequence[Candidate[Period]], distractors: Sequence[Span]
) -> list[Match[Period]]:
    return [
        Match(item.span, item, -item.penalty)
        for item in candidates
        if item.penalty < SINGLE_MONTH_PENALTY
        and _is_in_title(page, item.span)
        and not _has_distractor(page, item.span, distractors)
    ]


def _is_in_title(page: Page, value: Span) -> bool:
    is_short = count_surrounding_letters(page, value) <= MAX_TITLE_LETTER_COUNT
    return is_short or _follows_label(page, value, ("causale", "oggetto"))


def _has_distractor(page: Page, value: Span, distractors: Sequence[Span]) -> bool:
    return any(measure_distance(page, label, value) < MAX_DISTANCE for label in distractors)


def _find_candidates(page: Page) -> list[Candidate[Period]]:
    """Where two notations overlap, keep the more precise one."""
    penalties = {
        **RANGE_PENALTIES,
        dates.SINGLE_MONTH: SINGLE_MONTH_PENALTY,
        dates.WHOLE_YEAR: WHOLE_YEAR_PENALTY,
    }
    candidates: list[Candidate[Period]] = []
    matched_spans: list[Span] = []
    for pattern, penalty in penalties.items():
        for match, span in _search_notation(page, pattern):
            if any(span.overlaps_span(other) for other in matched_spans):
                continue
            matched_spans.append(span)
            if period := dates.parse_period(match):
                candidates.append(Candidate(period, span, penalty))
    return candidates


def _search_notation(page: Page, pattern: re.Pattern[str]) -> Iterator[tuple[re.Match[str], Span]]:
    """Yield the matches within a line, then across a line break, then across two cells."""
    for line in page.lines:
        for match in pattern.finditer(line.text):
            yield match, line.get_slice(*match.span())
    for match, span in page.search_pattern(pattern):
        # Two stacked dates with no separator are unrelated, like those of issue and payment.
        if not re.search(r"\d\n\d", match[0]) or _follows_label(page, span, ["periodo"]):
            yield match, span
    if pattern is not dates.DAY_RANGE:
        return
    for line in page.lines:
        if re.search(r"20\d\d\W*(al)?$", line.text) and (next_cell := page.find_line_after(line)):
            cells = line.append_span(next_cell)
            for match in pattern.finditer(cells.text):
                heading = page.find_line_above(next_cell)
                if (
                    "al" in match[0]
                    or not heading
                    or contains_phrase(heading, ("al", "fine", "periodo"))
                ):
                    yield match, cells.get_slice(*match.span())


def _follows_label(page: Page, span: Span, phrases: Sequence[str]) -> bool:
    line = page.get_line(span)
    neighbours = filter(None, [line, page.find_line_above(line)])
    return any(contains_phrase(neighbour, phrases) for neighbour in neighbours)
