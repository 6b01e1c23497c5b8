"""Groups text boxes into the lines of a page."""

import re
from collections.abc import Iterator, Sequence
from math import isclose
from typing import NamedTuple

import numpy as np

from soglia.bill_reading.text.geometry import Rectangle, TextBox, deskew_boxes
from soglia.bill_reading.text.page import Page
from soglia.bill_reading.text.spans import Character, Span

MAX_LINE_COUNT = 500
"""Bounds the cost of matching, which compares lines in pairs."""

MAX_WORD_GAP = 0.55
"""In font heights. A wider gap separates two cells."""

# A dash directly before a digit can be a minus sign.
_LEADER = re.compile(r" ?(?:(?:[._·=*…] ?){3,}|(?:… ?)+|-{3,}(?![-\d]) ?)")


class _PlacedBox(NamedTuple):
    box: TextBox
    rectangle: Rectangle


def build_page(number: int, size: tuple[float, float], boxes: Sequence[TextBox]) -> Page:
    """`size` is the width and height of the page, in the unit of the boxes' corners."""
    if not boxes:
        return Page(number, [])
    rectangles = deskew_boxes(np.array([box.corners for box in boxes]))
    groups = _group_boxes(list(map(_PlacedBox, boxes, rectangles)))[:MAX_LINE_COUNT]
    cells = [cell for group in groups for cell in _split_at_leaders(_list_characters(group, size))]
    return Page(
        number, [_build_line(index, cell) for index, cell in enumerate(cells[:MAX_LINE_COUNT])]
    )


def _group_boxes(boxes: list[_PlacedBox]) -> list[list[_PlacedBox]]:
    groups: list[list[_PlacedBox]] = []
    for box in sorted(boxes, key=lambda item: item.rectangle.left):
        for group in groups:
            if _is_next_word(group[-1], box):
                group.append(box)
                break
        else:
            groups.append([box])
    return sorted(groups, key=lambda group: group[0].rectangle.top)


def _is_next_word(previous_box: _PlacedBox, current_box: _PlacedBox) -> bool:
    previous, current = previous_box.rectangle, current_box.rectangle
    if not previous.shares_row(current, min_overlap_ratio=0.65):
        return False
    height = (previous.height + current.height) / 2
    gap = current.left - previous.right
    is_monospace_gap = all(
        isclose(gap, (rectangle.right - rectangle.left) / len(box.text), rel_tol=0.1)
        for box, rectangle in (previous_box, current_box)
    )
    return is_monospace_gap or -height < gap < MAX_WORD_GAP * height


def _split_at_leaders(characters: list[Character]) -> Iterator[list[Character]]:
    """A leader, as in "Totale ..... 12,00", separates two cells as a wide gap does."""
    start = 0
    for leader in _LEADER.finditer("".join(character.text for character in characters)):
        if leader.start() > start:
            yield characters[start : leader.start()]
        start = leader.end()
    if start < len(characters):
        yield characters[start:]


def _build_line(line_index: int, characters: list[Character]) -> Span:
    return Span(
        tuple(
            character._replace(line_index=line_index, offset=offset)
            for offset, character in enumerate(characters)
        )
    )


def _list_characters(group: list[_PlacedBox], size: tuple[float, float]) -> list[Character]:
    """Each box is divided evenly among its characters, and a space separates two boxes."""
    characters: list[Character] = []
    for box, (left, top, right, bottom) in group:
        if characters:
            characters.append(characters[-1]._replace(text=" "))
        width = (right - left) / len(box.text)
        for index, page_rectangle in enumerate(_split_box(box, size)):
            characters.append(
                Character(
                    box.text[index],
                    box.confidences[index],
                    Rectangle(left + index * width, top, left + (index + 1) * width, bottom),
                    page_rectangle,
                )
            )
    return characters


def _split_box(box: TextBox, size: tuple[float, float]) -> list[Rectangle]:
    top_left, top_right, _, bottom_left = box.corners / size
    step = (top_right - top_left) / len(box.text)
    first_corners = np.array([top_left, bottom_left, top_left + step, bottom_left + step])
    offsets = np.outer(np.arange(len(box.text)), step)
    edges = np.hstack([first_corners.min(axis=0) + offsets, first_corners.max(axis=0) + offsets])
    return [Rectangle(*row) for row in edges.tolist()]
