"""The lines of a page, and the neighbours of any text on it."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cached_property
from statistics import median

from soglia.bill_reading.reading import Box, Source
from soglia.bill_reading.text.geometry import enclose_rectangles
from soglia.bill_reading.text.spans import Span

MAX_LINE_SPACING = 1.2
"""The largest gap between two lines of a paragraph, in font heights."""


@dataclass(frozen=True)
class Page:
    """A line is text without a wide gap, so each cell of a table row is a separate line."""

    number: int
    lines: list[Span]

    @cached_property
    def median_font_height(self) -> float:
        return median(line.font_height for line in self.lines)

    @cached_property
    def wrapped_lines(self) -> list[Span]:
        """Each line, followed by the line directly below it if there is one."""
        return [
            line.append_span(below) if (below := self.find_line_below(line)) else line
            for line in self.lines
        ]

    def search_pattern(self, pattern: re.Pattern[str]) -> Iterator[tuple[re.Match[str], Span]]:
        """Yield the matches of `pattern`, including those that wrap onto a second line."""
        for line, wrapped_line in zip(self.lines, self.wrapped_lines, strict=True):
            for match in pattern.finditer(wrapped_line.text):
                if match.start() < len(line.text):
                    yield match, wrapped_line.get_slice(*match.span())

    def get_line(self, span: Span) -> Span:
        return self.lines[span.first.line_index]

    def get_prefix(self, span: Span) -> str:
        return self.get_line(span).text[: span.first.offset]

    def get_suffix(self, span: Span) -> str:
        return self.lines[span.last.line_index].text[span.last.offset + 1 :]

    def get_text_between(self, first: Span, second: Span) -> str | None:
        """Return the printed text up to `second`, if that follows on the same or the next line."""
        characters = self.wrapped_lines[first.last.line_index].characters[first.last.offset + 1 :]
        if second.first not in characters:
            return None
        return "".join(item.text for item in characters[: characters.index(second.first)])

    def find_row(self, span: Span) -> list[Span]:
        """Return the other lines at the height of `span`, from left to right."""
        own_indexes = (span.first.line_index, span.last.line_index)
        row = [
            line
            for index, line in enumerate(self.lines)
            if index not in own_indexes and line.rectangle.shares_row(span.rectangle)
        ]
        return sorted(row, key=lambda line: line.rectangle.left)

    def find_line_after(self, span: Span) -> Span | None:
        row = self.find_row(span)
        return next((line for line in row if line.rectangle.left > span.rectangle.left), None)

    def find_line_below(self, span: Span) -> Span | None:
        return self._find_adjacent_line(span, direction=1)

    def find_line_above(self, span: Span) -> Span | None:
        return self._find_adjacent_line(span, direction=-1)

    def create_source(self, span: Span) -> Source:
        edges = enclose_rectangles(character.page_rectangle for character in span.characters)
        left, top, right, bottom = (min(max(edge, 0), 1) for edge in edges)
        box = Box(left, top, right - left, bottom - top)
        return Source(self.number, box, " ".join(span.printed_text.split()))

    def _find_adjacent_line(self, span: Span, direction: int) -> Span | None:
        origin = span.rectangle
        nearest_line, nearest_gap = None, MAX_LINE_SPACING * span.font_height
        for line in self.lines:
            other = line.rectangle
            gap = other.top - origin.bottom if direction > 0 else origin.top - other.bottom
            if (
                -origin.height < gap < nearest_gap
                and gap > -min(origin.height, other.height) / 2
                and origin.get_horizontal_gap(other) < 0
            ):
                nearest_line, nearest_gap = line, gap
        return nearest_line
