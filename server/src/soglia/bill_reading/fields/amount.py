"""Finds the amount due."""

import re
from collections.abc import Sequence
from decimal import Decimal

from soglia.bill_reading.fields.distance import (
    count_surrounding_letters,
)
from soglia.bill_reading.fields.instalments import (
    SINGLE_PAYMENT_LABELS,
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
from soglia.bill_reading.fields.subtotals import EXTRA_CHARGES, is_subtotal
from soglia.bill_reading.fields.thresholds import is_threshold
from soglia.bill_reading.reading import ReadField
from soglia.bill_reading.text.page import Page
from soglia.bill_reading.text.phrases import find_phrases
from soglia.bill_reading.text.spans import Span

MIN_MARGIN = 1.0
MAX_FONT_HEIGHT_RATIO = 1.6
MIN_STANDALONE_SCORE = -3.0
"""Below this score, a value is too far from its label to be taken on position alone."""

DUE_LABELS = (
    "totale da pagare",
    "importo da pagare",
    "quanto devo pagare",
    "quanto devi pagare",
    "dovrai pagare",
    "totale da versare",
    "importo da versare",
    "netto a pagare",
    "totale da saldare",
    "totale da addebitare",
)
CREDIT_LABELS = (
    "totale a credito",
    "importo a credito",
    "a tuo credito",
    "a suo credito",
    "a vostro credito",
    "da rimborsare",
    "ti rimborseremo",
    "totale rimborso",
    "totale nota di credito",
    "da accreditare",
    "totale da ricevere",
)
SHORT_DUE_LABELS = (
    "da pagare",
    "da versare",
    "da saldare",
    "da corrispondere",
    "devi pagare",
    "devi versare",
    "quanto pagare",
    "quanto e quando pagare",
    "quanto pago",
    "totale dovuto",
    "importo dovuto",
    "somma dovuta",
    "saldo dovuto",
    "addebiteremo",
    "importo addebitato",
)
TOTAL_LABELS = (
    *(
        f"{noun} {determiner}{document}"
        for noun in ("totale", "importo")
        for determiner in ("", "della ", "della tua ", "della presente ", "di questa ")
        for document in ("bolletta", "fattura")
    ),
    "totale documento",
    "totale avviso",
    "totale complessivo",
    "importo totale",
    "importo complessivo",
    "totale generale",
    *SINGLE_PAYMENT_LABELS,
)
PAYMENT_SLIP_LABELS = ("di euro",)
INSTALMENT_LABELS = ("importo rata", "importo della rata", "totale rata")
BARE_LABELS = ("totale", "importo")
LABELS_BY_PRIORITY = (
    DUE_LABELS,
    SHORT_DUE_LABELS,
    CREDIT_LABELS,
    TOTAL_LABELS,
    INSTALMENT_LABELS,
    PAYMENT_SLIP_LABELS,
    BARE_LABELS,
)
SUBTOTAL_LABELS = (TOTAL_LABELS, INSTALMENT_LABELS, BARE_LABELS)
"""These name the amount due only if no further charge follows them."""

DISTRACTORS = (
    *EXTRA_CHARGES,
    "di cui",
    "imponibile",
    "iva esclusa",
    "spesa annua",
    "consumo",
    "ancora da",
    "risulta",
    "insolut",
    "scadut",
    "residuo",
    "rimanente",
    "deposito cauzionale",
    "sconto",
    "capitale sociale",
    "commission",
    "spese di incasso",
)
CREDIT_NOTE_TITLES = ("nota di credito", "nota di accredito")
ZERO_AMOUNT_REASONS = ("credito", "nulla", "niente", "nessun importo", "compensa", "gia pagat")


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
                has_unread_total |= any(_is_heading(page, label) for label in labels)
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
            matches = [match for match in matches if not _is_small_print(page, match, candidates)]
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
        _is_plausible(page, match, candidates) for match in matches if match.candidate is candidate
    ):
        return None
    titles = find_phrases(page, CREDIT_NOTE_TITLES)
    is_refund = is_credit or any(_is_heading(page, title) for title in titles)
    value = -abs(candidate.value) if is_refund else candidate.value
    return ReadField(value, page.create_source(candidate.span))


def _is_plausible(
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


def _is_small_print(
    page: Page, match: Match[Decimal], candidates: Sequence[Candidate[Decimal]]
) -> bool:
    """Whether `match` is part of a sentence, while another value is set in much larger type."""
    most_prominent = max(candidates, key=lambda candidate: candidate.span.font_height)
    height_ratio = most_prominent.span.font_height / match.candidate.span.font_height
    return (
        most_prominent.value != match.candidate.value
        and height_ratio > MAX_FONT_HEIGHT_RATIO
        and not _is_heading(page, match.label)
    )


def _is_heading(page: Page, label: Span) -> bool:
    return count_surrounding_letters(page, label) == 0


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
