"""Full-text matching of a typed street name against a listing's public address."""

from sqlalchemy import ColumnElement

from soglia.addresses.numerals import list_numeral_spellings
from soglia.addresses.words import MAIN_STREET_TYPES, PARTICLES, split_words
from soglia.listings.models import Listing


def is_on_street(street_query: ColumnElement[str]) -> ColumnElement[bool]:
    return Listing.address_words.bool_op("@@")(street_query)


def encode_street(street: str) -> str:
    """Return a `tsquery` for the name in `street`, without its type, house number or town."""
    words = split_words(street.partition(",")[0])
    name_words: list[str] = []
    for word in words:
        if word.isdigit() and name_words:
            break
        if word.isdigit() or (len(word) > 1 and word not in MAIN_STREET_TYPES | PARTICLES):
            name_words.append(word)
    return " & ".join(_encode_word(word) for word in name_words or words)


def _encode_word(word: str) -> str:
    alternatives = " | ".join([f"{word}:*", *list_numeral_spellings(word)])
    return f"({alternatives})"
