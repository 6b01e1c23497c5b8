"""Ranks streets against a query, from an inverted index of the words of their names."""

import math
from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import lru_cache

from soglia.addresses.query_parsing import ParsedQuery
from soglia.addresses.vocabulary import Vocabulary
from soglia.addresses.words import MAIN_STREET_TYPES, PARTICLES, split_words

# Added to the word costs of `Vocabulary.match_word`, in which a typo costs 1.2.
_WRONG_TYPE_COST = 0.9
_UNTYPED_RARE_TYPE_COST = 0.1
_OMITTED_LAST_WORD_COST = 0.7
_OMITTED_WORD_COST = 0.4
_WRONG_ORDER_COST = 0.3
_EXTRA_PARTICLE_COST = 0.4
_OMITTED_PARTICLE_COST = 0.15
_STREET_SIZE_WEIGHT = 0.03


@dataclass(frozen=True, slots=True)
class IndexedStreet:
    """One spelling of a street's name."""

    id: int
    city_id: str
    display_name: str
    lat: float
    lng: float
    entrance_count: int
    street_type: str | None
    name_words: tuple[str, ...]


@dataclass(frozen=True, slots=True)
class StreetMatch:
    """A lower `cost` is a better match."""

    street: IndexedStreet
    query: ParsedQuery
    cost: float


def split_street_name(name: str) -> tuple[str | None, tuple[str, ...]]:
    """Return the `street_type` and `name_words` of an `IndexedStreet`."""
    words = tuple(split_words(name))
    has_type = len(words) > 1 and words[0] in MAIN_STREET_TYPES
    return (words[0], words[1:]) if has_type else (None, words)


class StreetIndex:
    def __init__(self, streets: Iterable[IndexedStreet]) -> None:
        self._streets = list(streets)
        self._street_indexes_by_word: dict[str, list[int]] = defaultdict(list)
        for street_index, street in enumerate(self._streets):
            for word in street.name_words:
                self._street_indexes_by_word[word].append(street_index)
        self._vocabulary = Vocabulary(self._street_indexes_by_word)
        # Consecutive keystrokes repeat every word but the last.
        self._match_word = lru_cache(maxsize=1024)(self._vocabulary.match_word)

    @property
    def is_empty(self) -> bool:
        return not self._streets

    def match_streets(self, query: ParsedQuery) -> Iterator[StreetMatch]:
        """Yield the streets that account for every word of `query` other than its particles."""
        for typed_words, variant_cost in self._vocabulary.list_variants(query.name_words):
            word_costs = {word: self._match_word(word) for word in typed_words}
            for street_index in self._find_candidate_indexes(word_costs):
                street = self._streets[street_index]
                name_cost = _compute_name_cost(typed_words, word_costs, street.name_words)
                if name_cost is not None:
                    cost = variant_cost + name_cost + _compute_prior_cost(query, street)
                    yield StreetMatch(street, query, cost)

    def _find_candidate_indexes(self, word_costs: Mapping[str, Mapping[str, float]]) -> set[int]:
        index_sets = [
            {street_index for word in costs for street_index in self._street_indexes_by_word[word]}
            for typed_word, costs in word_costs.items()
            if typed_word not in PARTICLES
        ]
        return set.intersection(*index_sets) if index_sets else set()


def _compute_name_cost(
    typed_words: Sequence[str],
    word_costs: Mapping[str, Mapping[str, float]],
    name_words: Sequence[str],
) -> float | None:
    """Pair each typed word with its own word of the name. Return None if one has no partner."""
    unpaired_words = dict(enumerate(name_words))
    total_cost = 0.0
    previous_index = -1
    for typed_index, typed_word in enumerate(typed_words):
        # A particle may also be an initial (`d. alighieri`) or a half-typed word (`dante al`).
        may_be_prefix = len(typed_word) == 1 or typed_index == len(typed_words) - 1
        is_particle = typed_word in PARTICLES and not may_be_prefix
        costs = {typed_word: 0.0} if is_particle else word_costs[typed_word]
        pairs = [(costs[word], index) for index, word in unpaired_words.items() if word in costs]
        if pairs:
            word_cost, index = min(pairs)
            total_cost += word_cost + (_WRONG_ORDER_COST if index < previous_index else 0)
            previous_index = index
            del unpaired_words[index]
        elif typed_word in PARTICLES:
            total_cost += _EXTRA_PARTICLE_COST
        else:
            return None
    for index, word in unpaired_words.items():
        if word in PARTICLES:
            total_cost += _OMITTED_PARTICLE_COST
        else:
            is_last = index == len(name_words) - 1
            total_cost += _OMITTED_LAST_WORD_COST if is_last else _OMITTED_WORD_COST
    return total_cost


def _compute_prior_cost(query: ParsedQuery, street: IndexedStreet) -> float:
    """Prefer the typed street type, else `via`, and then the street with more entrances."""
    size_bonus = _STREET_SIZE_WEIGHT * math.log(street.entrance_count)
    if street.street_type == (query.street_type or "via"):
        return -size_bonus
    return (_WRONG_TYPE_COST if query.street_type else _UNTYPED_RARE_TYPE_COST) - size_bonus
