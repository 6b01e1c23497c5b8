"""Street names as users read them, from the register's upper-case names."""

import re

from soglia.addresses.numerals import (
    MASCULINE_ORDINAL_VALUES,
    ROMAN_NUMERAL_VALUES,
    format_roman_numeral,
)
from soglia.addresses.words import PARTICLES

_ACCENTED_VOWELS = {"a": "à", "e": "è", "i": "ì", "o": "ò", "u": "ù"}
_TRUNCATED_WORDS = frozenset({"de'", "ca'", "fra'", "pie'"})


def clean_display_name(name: str) -> str:
    """Use one kind of apostrophe, with no space after an elision (`dell' Arco`)."""
    spaced_name = " ".join(re.sub("[`’]", "'", name).split())
    return re.sub(r"(?i)(?<=[dlt]') ", "", spaced_name)


def derive_display_name(official_name: str) -> str:
    """`VIALE DELL'UNIVERSITA'` is `Viale dell'Università`; `VIA PIO NONO` is `Via Pio IX`."""
    words = [_restore_accent(word) for word in clean_display_name(official_name).lower().split()]
    if len(words) > 2 and words[-1] in MASCULINE_ORDINAL_VALUES and _is_given_name(words[-2]):
        words[-1] = format_roman_numeral(MASCULINE_ORDINAL_VALUES[words[-1]]).lower()
    name = re.sub(r"\w+", lambda match: _capitalize_word(match[0]), " ".join(words))
    return name[:1].upper() + name[1:]


def _is_given_name(word: str) -> bool:
    return word not in PARTICLES and word != "san"


def _restore_accent(word: str) -> str:
    if word in _TRUNCATED_WORDS:
        return word
    return re.sub("([aeiou])'$", lambda match: _ACCENTED_VOWELS[match[1]], word)


def _capitalize_word(word: str) -> str:
    if word in PARTICLES:
        return word
    return word.upper() if word in ROMAN_NUMERAL_VALUES else word.capitalize()
