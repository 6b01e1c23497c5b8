"""Parses numbers written in Italian or English notation."""

import re
from decimal import Decimal

_UNGROUPED_NUMBER = re.compile(r"[+-]?(\d*[.,])?\d+([eE][+-]?\d{1,2})?")
_GROUPED_NUMBER = re.compile(
    r"[+-]?[1-9]\d{0,2}(?P<separator>[.,'’ ])\d{3}((?P=separator)\d{3})*"
    r"((?!(?P=separator))[.,]\d+)?"
)


def parse_number(text: str, minimum: int, maximum: int) -> Decimal:
    """Return the only reading of `text` within the range, or raise `ValueError`.

    The range decides whether the separator in `4.700` groups thousands or marks decimals.
    """
    digits = text.strip("€ ")
    readings = [digits] if _UNGROUPED_NUMBER.fullmatch(digits) else []
    if match := _GROUPED_NUMBER.fullmatch(digits):
        readings.append(digits.replace(match["separator"], ""))
    if not readings:
        raise ValueError(f"{text!r} is not a number")
    values = []
    for reading in readings:
        value = Decimal(reading.replace(",", "."))
        if minimum <= value <= maximum:
            values.append(value)
    if not values:
        raise ValueError(f"{text!r} is not between {minimum} and {maximum}")
    if len(values) > 1:
        raise ValueError(f"{text!r} is ambiguous; write {values[0].normalize():f} or {values[1]}")
    return values[0]
