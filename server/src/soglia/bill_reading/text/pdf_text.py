"""Reads the text layer of a PDF page."""

import math
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np
import pypdfium2 as pdfium

from soglia.bill_reading.text.geometry import Rectangle, TextBox, enclose_rectangles
from soglia.bill_reading.text.layout import build_page
from soglia.bill_reading.text.page import Page

MAX_CHARACTER_COUNT = 15_000
MAX_WORD_COUNT = 2_500
CANVAS_SIDE = 10_000
"""PDFium converts to integer display coordinates, so the canvas is larger than the page."""


@dataclass
class _Word:
    """`rectangles` are in PDF coordinates with y negated; `quarter_turns` are clockwise."""

    text: str
    rectangles: list[Rectangle]
    quarter_turns: int


def read_text_layer(pdf_page: pdfium.PdfPage, page_number: int) -> Page:
    """Text that runs across the main direction, such as a margin note, is dropped."""
    words = list(_read_words(pdf_page.get_textpage()))[:MAX_WORD_COUNT]
    if not words:
        return Page(page_number, [])
    [(quarter_turns, _)] = Counter(word.quarter_turns for word in words).most_common(1)
    scale = CANVAS_SIDE / max(pdf_page.get_size())
    width, height = (math.ceil(side * scale) for side in pdf_page.get_size())
    converter = pdfium.PdfPosConv(pdf_page, (0, 0, width, height, 0))
    boxes = [_create_box(word, converter) for word in words if word.quarter_turns == quarter_turns]
    return build_page(page_number, (width, height), boxes)


def _read_words(text_page: pdfium.PdfTextPage) -> Iterator[_Word]:
    word = None
    for index in range(min(text_page.count_chars(), MAX_CHARACTER_COUNT)):
        text = text_page.get_text_range(index, 1).strip()
        left, bottom, right, top = text_page.get_charbox(index, loose=True)
        rectangle = Rectangle(left, -top, right, -bottom)
        if word and text and _is_adjacent(word.rectangles[-1], rectangle):
            word.text += text
            word.rectangles.append(rectangle)
            continue
        if word:
            yield word
        angle = pdfium.raw.FPDFText_GetCharAngle(text_page, index)
        word = _Word(text, [rectangle], round(angle / (math.pi / 2)) % 4) if text else None
    if word:
        yield word


def _is_adjacent(previous: Rectangle, current: Rectangle) -> bool:
    vertical_gap = max(previous.top, current.top) - min(previous.bottom, current.bottom)
    return max(previous.get_horizontal_gap(current), vertical_gap) < 0.3 * previous.height


def _create_box(word: _Word, converter: pdfium.PdfPosConv) -> TextBox:
    left, top, right, bottom = enclose_rectangles(word.rectangles)
    points = [(left, top), (right, top), (right, bottom), (left, bottom)]
    corners = np.array([converter.to_bitmap(x, -y) for x, y in points], dtype=float)
    return TextBox(word.text, np.roll(corners, -word.quarter_turns, axis=0), [1] * len(word.text))
