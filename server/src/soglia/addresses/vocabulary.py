"""Finds the known words that a typed word may stand for."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable, Iterator

from rapidfuzz import process
from rapidfuzz.distance import OSA

from soglia.addresses.numerals import parse_numeral

_SYNONYM_COST = 0.1
_PREFIX_COST = 0.8
_SPACING_COST = 0.7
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
        for word in self._sorted_words:
            self._synonyms[_get_synonym_key(word)].append(word)

    def match_word(self, typed_word: str) -> dict[str, float]:
        """Map each word that `typed_word` may stand for to a cost, which is 0 if they are equal."""
        costs: dict[str, float] = {}
        if not typed_word.isdigit():
            costs |= self._match_typos(typed_word)
            costs |= dict.fromkeys(self._list_completions(typed_word), _PREFIX_COST)
        for word in self._synonyms.get(_get_synonym_key(typed_word), ()):
            costs[word] = 0 if word == typed_word else _SYNONYM_COST
        return costs

    def list_spacings(self, words: tuple[str, ...]) -> Iterator[tuple[tuple[str, ...], float]]:
        """Yield `words` at cost 0, then each variant with one space removed or added.

        A variant has to spell known words: `monte verde` and `monteverde`, `dellorso` and
        `dell orso`.
        """
        yield words, 0
        for index, word in enumerate(words):
            joined_word = "".join(words[index : index + 2])
            if joined_word != word and joined_word in self._words:
                yield (*words[:index], joined_word, *words[index + 2 :]), _SPACING_COST
            for offset in range(1, len(word) - 1):
                parts = (word[:offset], word[offset:])
                if self._words.issuperset(parts):
                    yield (*words[:index], *parts, *words[index + 1 :]), _SPACING_COST

    def _list_completions(self, prefix: str) -> list[str]:
        start = bisect_left(self._sorted_words, prefix)
        # `~` sorts after every letter and digit.
        return self._sorted_words[start : bisect_left(self._sorted_words, f"{prefix}~")]

    def _match_typos(self, typed_word: str) -> dict[str, float]:
        if len(typed_word) < _MIN_LENGTH_FOR_ONE_TYPO:
            return {}
        matches = process.extract(
            typed_word,
            self._sorted_words,
            scorer=OSA.distance,
            score_cutoff=1 if len(typed_word) < _MIN_LENGTH_FOR_TWO_TYPOS else 2,
            limit=None,
        )
        return {word: distance * _TYPO_COST for word, distance, _index in matches}
