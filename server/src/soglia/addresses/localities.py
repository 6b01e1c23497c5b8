"""Decides whether the words around a street (`Roma`, `Trastevere`, `Torino`) refer to a city."""

from collections.abc import Iterable, Sequence

from rapidfuzz.distance import OSA

from soglia.addresses.words import PARTICLES, split_words

_PROVINCE_CODE_LENGTH = 2


class CityLocalities:
    """The names of a city and of its zones."""

    def __init__(self, city_names: Iterable[str], zone_names: Iterable[str]) -> None:
        self.city_words = frozenset(word for name in city_names for word in split_words(name))
        self._zone_words = frozenset(word for name in zone_names for word in split_words(name))

    def matches_locality(self, locality_words: Sequence[str]) -> bool:
        """Every word has to match, because `Frascati, Roma` is another town in Rome's province."""
        return all(
            word in PARTICLES or word in self._zone_words or self._matches_city_name(word)
            for word in locality_words
        )

    def _matches_city_name(self, word: str) -> bool:
        """Accept the name half-typed, with one typo, or as a province code (`RM`)."""
        if len(word) == _PROVINCE_CODE_LENGTH:
            return any(word[0] == name[0] and word[1] in name[1:] for name in self.city_words)
        return any(
            name.startswith(word) or OSA.distance(word, name) == 1 for name in self.city_words
        )


def format_locality(locality_words: Sequence[str]) -> str:
    """`castel di sangro aq` is `Castel di Sangro AQ`."""
    return " ".join(map(_capitalize_word, locality_words))


def _capitalize_word(word: str) -> str:
    if word in PARTICLES:
        return word
    return word.upper() if len(word) == _PROVINCE_CODE_LENGTH else word.capitalize()
