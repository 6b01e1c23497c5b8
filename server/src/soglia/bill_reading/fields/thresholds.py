"""Recognizes amounts that state a limit in a bill's terms, and charge nothing."""

import re

from soglia.bill_reading.text.page import Page
from soglia.bill_reading.text.spans import Span

_COMPARISON = re.compile(
    r"(?:super(?:a|i|ano|iore|iori)|inferior[ei]|maggior[ei]|minor[ei]|ecced\w+|oltre|sopra|sotto"
    r"|almeno|fino|minimo|massimo|soglia|piu|meno|a ?partire)"
    r" ?(?:ai?|agli|i|gli|di|dei|da)? ?(?:euro|€)? ?$"
)


def is_threshold(page: Page, amount: Span) -> bool:
    """Whether a comparison precedes `amount`, as in "se l'importo da pagare supera 50,00 €"."""
    return bool(_COMPARISON.search(page.get_prefix(amount)))
