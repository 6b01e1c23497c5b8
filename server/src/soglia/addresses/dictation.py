"""Rewrites a dictated address as it would be typed."""

import re
from itertools import pairwise

from soglia.addresses.numerals import parse_cardinal
from soglia.addresses.words import normalize_text

_TYPED_FORMS = {"number": "numero", "barra": "", "slash": ""}
# Without this, the `a` of `83 a roma` is read as the suffix of house number 83A.
_LOCALITY_PREPOSITION_PATTERN = re.compile(r"(?<=\d) (?:a|in) (?=[a-z]{2,}$)")


def normalize_dictation(text: str) -> str:
    """`Via del Pigneto ottantatré a Roma` is `via del pigneto 83 , roma`."""
    words = [_TYPED_FORMS.get(word, word) for word in normalize_text(text).split()]
    typed_words = [
        word if _starts_house_number(next_word) else str(parse_cardinal(word) or word)
        for word, next_word in pairwise([*filter(None, words), ""])
    ]
    return _LOCALITY_PREPOSITION_PATTERN.sub(" , ", " ".join(typed_words))


def _starts_house_number(word: str) -> bool:
    """A number before the house number ends the street's name: `via stefano sette tre`."""
    is_number = bool(re.fullmatch(r"[1-9]\d*", word) or parse_cardinal(word))
    return is_number or word in ("numero", "civico")
