"""The spellings of a number in a street name: `20`, `XX`, `venti`, `ventesimo`."""

import re

_UNITS = ("uno", "due", "tre", "quattro", "cinque", "sei", "sette", "otto", "nove")
_TEENS = (
    *("dieci", "undici", "dodici", "tredici", "quattordici"),
    *("quindici", "sedici", "diciassette", "diciotto", "diciannove"),
)
_TENS = ("venti", "trenta", "quaranta", "cinquanta", "sessanta", "settanta", "ottanta", "novanta")
_IRREGULAR_ORDINAL_STEMS = (
    *("prim", "second", "terz", "quart", "quint"),
    *("sest", "settim", "ottav", "non", "decim"),
)
_ROMAN_UNITS = ("", "I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX")

# Covers the days of a month and every monarch. From 40, Roman numerals are also words (`li`, `di`).
_ORDINAL_RANGE = range(1, 40)


def format_roman_numeral(value: int) -> str:
    """`value` is from 1 to 39."""
    return "X" * (value // 10) + _ROMAN_UNITS[value % 10]


def _spell_cardinal(value: int) -> str:
    if value < 20:
        return (*_UNITS, *_TEENS)[value - 1]
    tens = _TENS[value // 10 - 2]
    unit = _UNITS[value % 10 - 1] if value % 10 else ""
    return (tens[:-1] if unit in ("uno", "otto") else tens) + unit


def _spell_ordinal_stem(value: int) -> str:
    if value <= 10:
        return _IRREGULAR_ORDINAL_STEMS[value - 1]
    cardinal = _spell_cardinal(value)
    return (cardinal if cardinal.endswith(("tre", "sei")) else cardinal[:-1]) + "esim"


MASCULINE_ORDINAL_VALUES = {f"{_spell_ordinal_stem(value)}o": value for value in _ORDINAL_RANGE}
ROMAN_NUMERAL_VALUES = {format_roman_numeral(value).lower(): value for value in _ORDINAL_RANGE}
_CARDINAL_VALUES = {_spell_cardinal(value): value for value in range(1, 100)}
_NUMERAL_VALUES = {
    **_CARDINAL_VALUES,
    **{f"{_spell_cardinal(value)}cento": value * 100 for value in range(2, 10)},
    **{f"{_spell_ordinal_stem(value)}a": value for value in _ORDINAL_RANGE},
    **MASCULINE_ORDINAL_VALUES,
    **ROMAN_NUMERAL_VALUES,
    "cento": 100,
    "mille": 1000,
}


_MULTIPLIER_PATTERN = "|".join(_UNITS[1:])
# `cento` loses its last letter before `otto` and `ottanta`.
_CARDINAL_PATTERN = re.compile(
    rf"(?P<thousands>mille|(?P<thousand_count>{_MULTIPLIER_PATTERN})mila)?"
    rf"(?P<hundreds>(?P<hundred_count>{_MULTIPLIER_PATTERN})?cento?)?"
    rf"(?P<remainder>{'|'.join(_CARDINAL_VALUES)})?"
)


def parse_cardinal(word: str) -> int | None:
    """Return the number from 1 to 9999 that the normalized `word` spells in Italian, or None."""
    match = _CARDINAL_PATTERN.fullmatch(word)
    if match is None or not word:
        return None
    thousands = _CARDINAL_VALUES.get(match["thousand_count"], 1) if match["thousands"] else 0
    hundreds = _CARDINAL_VALUES.get(match["hundred_count"], 1) if match["hundreds"] else 0
    return thousands * 1000 + hundreds * 100 + _CARDINAL_VALUES.get(match["remainder"], 0)


def parse_numeral(word: str) -> int | None:
    """Return the number that the normalized `word` spells, or None."""
    return int(word) if word.isdigit() else _NUMERAL_VALUES.get(word)


def list_numeral_spellings(word: str) -> list[str]:
    """Return the words that spell the same number as `word`; none if it is not a number."""
    value = parse_numeral(word)
    return [spelling for spelling, other_value in _NUMERAL_VALUES.items() if other_value == value]
