"""Rewrites a dictated address as it would be typed."""

import re

from soglia.addresses.numerals import parse_cardinal
from soglia.addresses.words import normalize_text

_TYPED_FORMS = {"number": "numero", "barra": "", "slash": ""}
# Without this, the `a` of `83 a roma` is read as the suffix of house number 83A.
_LOCALITY_PREPOSITION_PATTERN = re.compile(r"(?<=\d) (?:a|in) (?=[a-z]{2,}$)")


def normalize_dictation(text: str) -> str:
    """`Via del Pigneto ottantatré a Roma` is `via del pigneto 83 , roma`."""
    words = [
        str(parse_cardinal(word) or _TYPED_FORMS.get(word, word))
        for word in normalize_text(text).split()
    ]
    return _LOCALITY_PREPOSITION_PATTERN.sub(" , ", " ".join(filter(None, words)))
