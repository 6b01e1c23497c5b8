"""Finds the sums of money on a page."""

import re
from decimal import Decimal

from soglia.bill_reading.fields.matching import Candidate
from soglia.bill_reading.text.page import Page
from soglia.bill_reading.text.spans import Span

_CURRENCY = r"(?:€|euro?(?![a-z]))"
_MONEY = re.compile(
    rf"""
    (?P<leading_minus>(?<![-\d])-\ ?)?
    (?P<leading_currency>{_CURRENCY}[.:]?\ *(?P<inner_minus>-\ ?)?)?
    (?<![\d/])(?<!\d[.,:'])
    (?P<euros>[1-9]\d{{0,2}}(?:[.,']\ ?\d{{3}})(?=\ ?[.,]\ ?\d\d)|[1-9]\d{{0,2}}\.\d{{3}}|\d{{1,6}})
    (?:(?:\ ?[.,'€]\ ?|\ (?=\d\d\ ?{_CURRENCY}))(?P<cents>\d\d))?
    (?![.,/:]?\d)
    (?P<trailing_minus>-(?![-\w]))?
    (?P<trailing_currency>\ *{_CURRENCY})?
    """,
    re.VERBOSE,
)
_RATE_OR_QUANTITY_SUFFIX = re.compile(r" ?(?:[c€]?/|%|kw|s?mc|m[q23]|al mese|all'anno)")
# "1 234,56" is one number or two, and "l31,87" has lost its first digit.
_AMBIGUOUS_THOUSANDS_PREFIX = re.compile(r"(?<![\d/.,-])\d{1,2} $")
_MISREAD_DIGIT_PREFIX = re.compile(r"(?:\d[a-z]|(?<![a-z])[bilosz|]\.?)$")


def find_money(page: Page) -> list[Candidate[Decimal]]:
    """Values are signed. Unit prices, percentages, dates and quantities are left out."""
    return [
        candidate
        for line in page.lines
        for match in _MONEY.finditer(line.text)
        if (candidate := _create_candidate(page, match, line.get_slice(*match.span())))
    ]


def _create_candidate(page: Page, match: re.Match[str], span: Span) -> Candidate[Decimal] | None:
    has_currency = bool(match["leading_currency"] or match["trailing_currency"])
    if not (has_currency or match["cents"]) or _RATE_OR_QUANTITY_SUFFIX.match(
        page.get_suffix(span)
    ):
        return None
    euros = re.sub(r"\D", "", match["euros"])
    value = Decimal(f"{euros}.{match['cents'] or '00'}")
    is_negative = any(match.group("leading_minus", "inner_minus", "trailing_minus"))
    return Candidate(
        -value if is_negative else value,
        span,
        penalty=0 if has_currency else 0.3 if "," in match[0] else 1,
        is_ambiguous=_is_ambiguous(match, span, page.get_prefix(span)),
    )


def _is_ambiguous(match: re.Match[str], span: Span, prefix: str) -> bool:
    euros = match["euros"]
    # OCR can lose a decimal comma, so whole euros are trusted only from a text layer.
    if not match["cents"] and (span.is_from_ocr or prefix.endswith(",")):
        return True
    if len(euros) > 1 and euros.startswith("0"):
        return True
    if match.start("euros") > match.start():
        return False
    is_split = len(euros) == 3 and _AMBIGUOUS_THOUSANDS_PREFIX.search(prefix)
    return bool(is_split or _MISREAD_DIGIT_PREFIX.search(prefix))
