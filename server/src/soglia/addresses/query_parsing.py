"""Splits typed text into a street, a house number and a locality."""

import re
from collections.abc import Collection, Iterator
from dataclasses import dataclass

from rapidfuzz.distance import OSA

from soglia.addresses.house_numbers import LATIN_SUFFIX_PATTERN, HouseNumber, parse_house_number
from soglia.addresses.numerals import MASCULINE_ORDINAL_VALUES
from soglia.addresses.words import MAIN_STREET_TYPES, PARTICLES, normalize_text

_MAX_STREET_WORD_COUNT = 10
_MIN_NAME_LENGTH = 2

_STREET_TYPE_ABBREVIATIONS = {
    "v": "via",
    "vl": "viale",
    "vic": "vicolo",
    "p": "piazza",
    "pz": "piazza",
    "lgt": "lungotevere",
    "lungot": "lungotevere",
    "circ": "circonvallazione",
    "circonv": "circonvallazione",
}
_HOUSE_NUMBER_PATTERN = re.compile(
    rf"\b\d{{1,5}}\b(?: [a-z]\b(?: \d\b)?)?(?: [a-z]?(?:{LATIN_SUFFIX_PATTERN})\b)?"
)
_NUMBER_LABEL_PATTERN = re.compile(r"(?<!\d )\b(?:(?:n|no|nr|num|numero|civ|civico) ){1,4}(?=\d|$)")
_POSTCODE_PATTERN = re.compile(r"\b(?:cap )?0\d{4}\b")
_FLOOR_NAMES = "|".join(("terra", "rialzato", "ultimo", *MASCULINE_ORDINAL_VALUES))
_IGNORED_DETAILS_PATTERN = re.compile(
    rf"\b(?:(?:{_FLOOR_NAMES}) )?(?:int|interno|sc|scala|piano|pal|palazzina|edificio|lotto)\b"
    rf"(?: (?:\d+|[a-z]|{_FLOOR_NAMES})\b)?"
    r"|\b(?:snc|italia|italy)\b"
)


@dataclass(frozen=True)
class ParsedQuery:
    """One interpretation of a query, in normalized words."""

    street_type: str | None
    name_words: tuple[str, ...]
    house_number: HouseNumber | None
    locality_words: tuple[str, ...]


def parse_query(query: str, city_words: Collection[str]) -> list[ParsedQuery]:
    """Return each interpretation of `query`.

    Only the street table tells whether the 7 of `via gregorio 7` is a house number, or whether a
    word in `city_words` ends the street's name.
    """
    tokens = _NUMBER_LABEL_PATTERN.sub(", ", normalize_text(query)).split()
    parsed_queries = []
    for start, end in _list_street_spans(tokens, city_words):
        house_number, locality_words = _parse_remainder([*tokens[end:], ",", *tokens[:start]])
        for street_type, name_words in _split_street_type(tuple(tokens[start:end])):
            if len("".join(name_words)) >= _MIN_NAME_LENGTH and not PARTICLES.issuperset(
                name_words
            ):
                parsed_queries.append(
                    ParsedQuery(street_type, name_words, house_number, locality_words)
                )
    return parsed_queries


def _list_street_spans(tokens: list[str], city_words: Collection[str]) -> Iterator[tuple[int, int]]:
    for start in _list_street_starts(tokens):
        for end in range(start + 1, min(start + _MAX_STREET_WORD_COUNT, len(tokens)) + 1):
            if end == len(tokens) or tokens[end] in (",", "snc"):
                yield start, end
                break
            if tokens[end - 1].isdigit() and _IGNORED_DETAILS_PATTERN.fullmatch(tokens[end]):
                break
            if tokens[end].isdigit() or tokens[end] in city_words:
                yield start, end


def _list_street_starts(tokens: list[str]) -> list[int]:
    """A street starts the query, follows a leading house number, or starts at its type."""
    word_indexes = [index for index, token in enumerate(tokens) if token.isalpha()]
    type_indexes = [
        index
        for index in word_indexes
        if tokens[index] in MAIN_STREET_TYPES or tokens[index] in _STREET_TYPE_ABBREVIATIONS
    ]
    return sorted({0, *word_indexes[:1], *type_indexes[:1]}, reverse=True)


def _split_street_type(words: tuple[str, ...]) -> Iterator[tuple[str | None, tuple[str, ...]]]:
    """Yield `(street_type, name_words)`. `vua` may be a mistyped type, and `vico` a name."""
    first_word = words[0]
    if first_word in MAIN_STREET_TYPES:
        yield first_word, words[1:]
        return
    yield None, words
    if first_word in _STREET_TYPE_ABBREVIATIONS:
        yield _STREET_TYPE_ABBREVIATIONS[first_word], words[1:]
        return
    for street_type in sorted(MAIN_STREET_TYPES):
        if OSA.distance(first_word, street_type) == 1:
            yield street_type, words[1:]


def _parse_remainder(tokens: list[str]) -> tuple[HouseNumber | None, tuple[str, ...]]:
    """Return the house number and the locality words among the tokens around the street."""
    text = _POSTCODE_PATTERN.sub(",", _IGNORED_DETAILS_PATTERN.sub(",", " ".join(tokens)))
    number_match = _HOUSE_NUMBER_PATTERN.search(text)
    locality_words = re.findall("[a-z]+", _HOUSE_NUMBER_PATTERN.sub(",", text))
    return parse_house_number(number_match[0]) if number_match else None, tuple(locality_words)
