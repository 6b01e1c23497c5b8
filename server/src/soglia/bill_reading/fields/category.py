"""Classifies a bill by its vocabulary. Supplier names are ignored: most sell several services."""

from typing import NamedTuple

from soglia.bill_reading.fields.distance import MIN_PROSE_LENGTH
from soglia.bill_reading.reading import ReadField
from soglia.bill_reading.text.page import Page
from soglia.bill_reading.text.phrases import find_phrases
from soglia.bill_reading.text.spans import Span
from soglia.expenses.models import BillCategory

MIN_SCORE = 1.5
MIN_SCORE_RATIO = 1.25

TERM_WEIGHTS: dict[BillCategory, dict[str, float]] = {
    BillCategory.ELECTRICITY: {
        "energia elettrica": 3,
        "luce": 2,
        "elettricita": 2,
        "servizio elettrico": 2,
        "kwh": 2.5,
        "pod": 4,
        "potenza impegnata": 3,
        "quota potenza": 3,
        "televisione": 1,
    },
    BillCategory.GAS: {
        "gas naturale": 2,
        "gas": 2,
        "metano": 2,
        "smc": 4,
        "pdr": 4,
        "coefficiente c": 1,
        "potere calorifico": 2,
    },
    BillCategory.WATER: {
        "servizio idrico": 4,
        "idrica": 2,
        "acquedotto": 3,
        "fognatura": 3,
        "depurazione": 3,
        "acqua": 2,
    },
    BillCategory.WASTE: {
        "tari": 4,
        "ta.ri": 4,
        "rifiuti": 4,
        "tefa": 3,
        "igiene urbana": 3,
        "occupanti": 1,
    },
    BillCategory.INTERNET: {
        "fibra": 3,
        "adsl": 3,
        "ftth": 3,
        "fttc": 3,
        "internet": 1.5,
        "modem": 2,
        "linea fissa": 2,
        "telefonia": 2,
        "numero linea": 2,
        "traffico": 1,
        "chiamate": 1,
    },
    BillCategory.BUILDING: {
        "condominio": 2,
        "condominial": 3,
        "amministratore": 1,
        "millesimi": 1,
        "ordinaria": 2,
        "ascensore": 2,
        "pulizia": 2,
        "portierato": 2,
        "spese generali": 2,
    },
    BillCategory.HEATING: {
        "teleriscaldamento": 5,
        "riscaldamento": 2.5,
        "riscaldamento centralizzato": 3,
        "spese di riscaldamento": 2,
        "gestione riscaldamento": 2,
        "termica": 3,
        "calore": 3,
        "ripartitori": 2,
        "gasolio": 3,
    },
}


class _Evidence(NamedTuple):
    score: float
    span: Span


def find_category(page: Page) -> ReadField[BillCategory] | None:
    evidence = {category: _find_evidence(page, category) for category in TERM_WEIGHTS}
    scores = {category: sum(item.score for item in items) for category, items in evidence.items()}
    best, second, *_ = sorted(scores, key=lambda category: -scores[category])
    if scores[best] < max(MIN_SCORE, MIN_SCORE_RATIO * scores[second]):
        return None
    # The first terms of a category name the service, so they make the clearest source.
    return ReadField(best, page.create_source(evidence[best][0].span))


def _find_evidence(page: Page, category: BillCategory) -> list[_Evidence]:
    """Each term counts once, at its most prominent occurrence."""
    evidence = []
    for term, weight in TERM_WEIGHTS[category].items():
        if spans := find_phrases(page, [term]):
            span = max(spans, key=lambda item: _measure_prominence(page, item))
            evidence.append(_Evidence(weight * _measure_prominence(page, span), span))
    return evidence


def _measure_prominence(page: Page, span: Span) -> float:
    """Legal notices name every service, so a term in a long line of body text counts less."""
    relative_height = min(max(span.font_height / page.median_font_height, 0.8), 2)
    is_prose = len(page.get_line(span).text) >= MIN_PROSE_LENGTH and relative_height < 1.2
    return 0.5 * relative_height if is_prose else relative_height
