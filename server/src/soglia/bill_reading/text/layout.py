"""Groups text boxes into the lines of a page."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np

from soglia.bill_reading.text.geometry import Rectangle, TextBox, deskew_boxes
from soglia.bill_reading.text.page import Page
from soglia.bill_reading.text.spans import Character, Span

MAX_LINE_COUNT = 500
"""Bounds the cost of matching, which compares lines in pairs."""

MAX_WORD_GAP = 0.55
"""In font heights. A wider gap separates two cells."""


class _PlacedBox(NamedTuple):
    box: TextBox
    rectangle: Rectangle


def build_page(number: int, size: tuple[float, float], boxes: Sequence[TextBox]) -> Page:
    """`size` is the width and height of the page, in the unit of the boxes' corners."""
    if not boxes:
        return Page(number, [])
    rectangles = deskew_boxes(np.array([box.corners for box in boxes]))
    groups = _group_boxes(list(map(_PlacedBox, boxes, rectangles)))[:MAX_LINE_COUNT]
    return Page(number, [_build_line(index, group, size) for index, group in enumerate(groups)])


def _group_boxes(boxes: list[_PlacedBox]) -> list[list[_PlacedBox]]:
    groups: list[list[_PlacedBox]] = []
    for box in sorted(boxes, key=lambda item: item.rectangle.left):
        for group in groups:
            if _is_next_word(group[-1].rectangle, box.rectangle):
                group.append(box)
                break
        else:
            groups.append([box])
    return sorted(groups, key=lambda group: group[0].rectangle.top)


def _is_next_word(previous: Rectangle, current: Rectangle) -> bool:
    if not previous.shares_row(current, min_overlap_ratio=0.65):
        return False
    height = (previous.height + current.height) / 2
    return -height < current.left - previous.right < MAX_WORD_GAP * height


def _build_line(line_index: int, group: list[_PlacedBox], size: tuple[float, float]) -> Span:
    """Each box is divided evenly among its characters, and a space separates two boxes."""
    characters: list[Character] = []
    for box, (left, top, right, bottom) in group:
        if characters:
            characters.append(characters[-1]._replace(text=" ", offset=len(characters)))
        width = (right - left) / len(box.text)
        for index, page_rectangle in enumerate(_split_box(box, size)):
            characters.append(
                Character(
                    box.text[index],
                    box.confidences[index],
                    Rectangle(left + index * width, top, left + (index + 1) * width, bottom),
                    page_rectangle,
                    line_index,
                    offset=len(characters),
                )
            )
    return Span(tuple(characters))


def _split_box(box: TextBox, size: tuple[float, float]) -> list[Rectangle]:
    top_left, top_right, _, bottom_left = box.corners / size
    step = (top_right - top_left) / len(box.text)
    first_corners = np.array([top_left, bottom_left, top_left + step, bottom_left + step])
    offsets = np.outer(np.arange(len(box.text)), step)
    edges = np.hstack([first_corners.min(axis=0) + offsets, first_corners.max(axis=0) + offsets])
    return [Rectangle(*row) for row in edges.tolist()]
