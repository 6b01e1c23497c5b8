"""Decides whether the words around a street (`Roma`, `Trastevere`, `Torino`) refer to a city."""

from collections.abc import Iterable, Sequence

from rapidfuzz.distance import OSA

from soglia.addresses.words import PARTICLES, split_words

_PROVINCE_CODE_LENGTH = 2
_GENERIC_LOCALITY_WORDS = frozenset({"lido", "loc", "localita", "quartiere", "rione", "zona"})


class CityLocalities:
    """The names of a city and of its zones."""

    def __init__(self, city_names: Iterable[str], zone_names: Iterable[str]) -> None:
        self.city_words = frozenset(word for name in city_names for word in split_words(name))
        self._zone_words = frozenset(word for name in zone_names for word in split_words(name))

    def matches_locality(self, locality_words: Sequence[str]) -> bool:
        """Every word has to match, because `Frascati, Roma` is another town in Rome's province."""
        return self._remove_city_words(locality_words) <= self._zone_words

    def matches_zone(self, locality_words: Sequence[str], zone_name: str | None) -> bool:
        """A zone's name applies only inside it, because `Bologna` is both a zone and a city."""
        return self._remove_city_words(locality_words) <= set(split_words(zone_name or ""))

    def _remove_city_words(self, locality_words: Sequence[str]) -> set[str]:
        distinctive_words = set(locality_words) - PARTICLES - _GENERIC_LOCALITY_WORDS
        return {word for word in distinctive_words if not self._matches_city_name(word)}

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
