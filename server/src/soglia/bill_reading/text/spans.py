"""Runs of characters that keep their position on the page."""

import unicodedata
from dataclasses import dataclass
from functools import cached_property
from typing import NamedTuple

from soglia.bill_reading.text.geometry import Rectangle, enclose_rectangles

_PUNCTUATION = str.maketrans("–—−\N{HYPHEN}→’×", "-----'x")
_OCR_CONFUSIONS = str.maketrans("01i5", "olls")


class Character(NamedTuple):
    """`rectangle` is deskewed; `page_rectangle` is in fractions of the displayed page."""

    text: str
    confidence: float
    rectangle: Rectangle
    page_rectangle: Rectangle
    line_index: int = 0
    offset: int = 0


@dataclass(frozen=True, eq=False)
class Span:
    """One or more characters in reading order. A span may continue on a second line."""

    characters: tuple[Character, ...]

    @property
    def first(self) -> Character:
        return self.characters[0]

    @property
    def last(self) -> Character:
        return self.characters[-1]

    @cached_property
    def printed_text(self) -> str:
        return "".join(character.text for character in self.characters)

    @cached_property
    def text(self) -> str:
        """Lower case without accents, with the same offsets as `characters`."""
        letters = (unicodedata.normalize("NFKD", item).lower()[0] for item in self.printed_text)
        return "".join(letters).translate(_PUNCTUATION)

    @cached_property
    def search_key(self) -> str:
        return create_search_key(self.text)

    @cached_property
    def rectangle(self) -> Rectangle:
        return enclose_rectangles(character.rectangle for character in self.characters)

    @cached_property
    def font_height(self) -> float:
        return max(character.rectangle.height for character in self.characters)

    @cached_property
    def digit_confidence(self) -> float:
        return min((item.confidence for item in self.characters if item.text.isdigit()), default=1)

    @property
    def is_from_ocr(self) -> bool:
        return any(character.confidence < 1 for character in self.characters)

    def get_slice(self, start: int, end: int) -> "Span":
        return Span(self.characters[start:end])

    def append_span(self, other: "Span") -> "Span":
        return Span((*self.characters, self.last._replace(text="\n"), *other.characters))

    def overlaps_span(self, other: "Span") -> bool:
        return self.first in other.characters or other.first in self.characters


def create_search_key(text: str) -> str:
    """Keep the alphanumeric characters of `text`, and merge those that OCR confuses."""
    return "".join(filter(str.isalnum, text)).translate(_OCR_CONFUSIONS)
