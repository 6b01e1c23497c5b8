"""Finds the known words that a typed word may stand for."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable, Iterator

from rapidfuzz import process
from rapidfuzz.distance import OSA

from soglia.addresses.numerals import parse_numeral

_SYNONYM_COST = 0.1
_INITIAL_COST = 0.5
_SPACING_COST = 0.7
_PREFIX_COST = 0.8
_TYPO_COST = 1.2

_MIN_LENGTH_FOR_ONE_TYPO = 3
_MIN_LENGTH_FOR_TWO_TYPOS = 9
_SAINT_TITLES = frozenset({"s", "ss", "st", "san", "sant", "santa", "santo", "santi", "santissima"})


def _get_synonym_key(word: str) -> str:
    """Return a key shared by all spellings of a number, and one shared by all saints' titles."""
    return "san" if word in _SAINT_TITLES else str(parse_numeral(word) or word)


class Vocabulary:
    """A set of normalized words."""

    def __init__(self, words: Iterable[str]) -> None:
        self._words = frozenset(words)
        self._sorted_words = sorted(self._words)
        self._synonyms: dict[str, list[str]] = defaultdict(list)
        self._words_by_length: dict[int, list[str]] = defaultdict(list)
        for word in self._sorted_words:
            self._synonyms[_get_synonym_key(word)].append(word)
            self._words_by_length[len(word)].append(word)

    def match_word(self, typed_word: str) -> dict[str, float]:
        """Map each word that `typed_word` may stand for to a cost, which is 0 if they are equal."""
        costs: dict[str, float] = {}
        if not typed_word.isdigit():
            costs |= self._match_typos(typed_word)
            prefix_cost = _INITIAL_COST if len(typed_word) == 1 else _PREFIX_COST
            costs |= dict.fromkeys(self._list_completions(typed_word), prefix_cost)
        for word in self._synonyms.get(_get_synonym_key(typed_word), ()):
            costs[word] = 0 if word == typed_word else _SYNONYM_COST
        return costs

    def list_variants(self, words: tuple[str, ...]) -> Iterator[tuple[tuple[str, ...], float]]:
        """Yield `words` at cost 0, then each variant that changes the word count, with its cost.

        A variant joins two words (`monte verde`), splits one (`dellorso`) or drops a mistyped
        two-letter particle (`id san pancrazio`).
        """
        yield words, 0
        for index, word in enumerate(words):
            joined_word = "".join(words[index : index + 2])
            if joined_word != word and joined_word in self._words:
                yield (*words[:index], joined_word, *words[index + 2 :]), _SPACING_COST
            if len(word) == 2 and joined_word != word and not self._is_known(word):
                yield (*words[:index], *words[index + 1 :]), _TYPO_COST
            for offset in range(1, len(word) - 1):
                parts = (word[:offset], word[offset:])
                if self._words.issuperset(parts):
                    yield (*words[:index], *parts, *words[index + 1 :]), _SPACING_COST

    def _is_known(self, word: str) -> bool:
        return word in self._words or parse_numeral(word) is not None

    def _list_completions(self, prefix: str) -> list[str]:
        start = bisect_left(self._sorted_words, prefix)
        # `~` sorts after every letter and digit.
        return self._sorted_words[start : bisect_left(self._sorted_words, f"{prefix}~")]

    def _match_typos(self, typed_word: str) -> dict[str, float]:
        if len(typed_word) < _MIN_LENGTH_FOR_ONE_TYPO:
            return {}
        max_distance = 1 if len(typed_word) < _MIN_LENGTH_FOR_TWO_TYPOS else 2
        return {
            word: distance * _TYPO_COST
            for length in range(len(typed_word) - max_distance, len(typed_word) + max_distance + 1)
            for word, distance, _index in process.extract(
                typed_word,
                self._words_by_length.get(length, []),
                scorer=OSA.distance,
                score_cutoff=max_distance,
                limit=None,
            )
        }
