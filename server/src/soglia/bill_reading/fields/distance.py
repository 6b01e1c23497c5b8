"""Rates how plausibly a value belongs to a label, from their positions alone.

A distance is about 0 directly after the label, 1 in the next cell or line, and infinite where the
value has a label of its own. Gaps are measured in font heights, so resolution has no effect.
"""

import re
from math import inf

from soglia.bill_reading.fields.dates import MONTH_PATTERN
from soglia.bill_reading.text.geometry import enclose_rectangles
from soglia.bill_reading.text.page import Page
from soglia.bill_reading.text.spans import Span

MAX_DISTANCE = 4.0
MAX_GAP_BELOW = 8
MAX_PANEL_INDENT = 15
COST_PER_LETTER = 0.05
COST_PER_INTERVENING_LINE = 1.2
CAPTION_DISTANCE = 2.2
MIN_PROSE_LENGTH = 65
MAX_CELL_OVERLAP = 1.0
"""OCR pads its boxes, so the texts of two adjacent cells can overlap by this much."""

# Text that can stand between a label and its value without being another label.
_FILLER = re.compile(
    rf"\(.{{0,200}}?\)|(?<![a-z])(?:{MONTH_PATTERN}|euro?|entro(?:il)?|scadenza|con|iva"
    r"|inclusa|compresa|importo|totale|pari|dal|del|kwh|smc)(?![a-z])"
)
# The end of a sentence, or a value with its unit before the next capitalized label.
CLAUSE_BOUNDARY = re.compile(r"(?:[\w€]{3}\.|€\.|;|\d ?(?:€|kWh|Smc)(?: -)?)\s[A-Z][a-z’' ]")


def count_label_letters(text: str) -> int:
    """Count the letters of `text` that are in time bands (F1) or in words other than filler."""
    return sum(map(len, re.findall(r"[a-z]{3,}|\bf[123]", _FILLER.sub(" ", text))))


def count_surrounding_letters(page: Page, span: Span) -> int:
    return count_label_letters(f"{page.get_prefix(span)} {page.get_suffix(span)}")


def measure_distance(page: Page, label: Span, value: Span) -> float:
    if label.last.line_index == value.first.line_index:
        return _measure_inline(page, label, value)
    distance = _measure_between_lines(page, label, value)
    if len(page.get_line(label).text) >= MIN_PROSE_LENGTH:
        return min(distance, 0.8 + _measure_along_text(page, label, value))
    return distance


def _measure_between_lines(page: Page, label: Span, value: Span) -> float:
    if label.rectangle.shares_row(value.rectangle) and value.rectangle.left > label.rectangle.right:
        distance = _measure_along_row(page, label, value)
    elif value.first.rectangle.center_y > label.rectangle.bottom:
        distance = _measure_downward(page, label, value)
    else:
        distance = _measure_caption(page, label, value)
    if distance == inf or count_label_letters(page.get_prefix(value)):
        return inf
    # A label inside a sentence is weaker evidence than a label on a line of its own.
    return distance + COST_PER_LETTER * max(count_surrounding_letters(page, label) - 10, 0)


def _measure_inline(page: Page, label: Span, value: Span) -> float:
    if value.last.offset < label.first.offset and value.last.line_index == label.first.line_index:
        return 1.5 if label.first.offset - value.last.offset <= 5 else inf
    return 0 if label.overlaps_span(value) else _measure_along_text(page, label, value)


def _measure_along_text(page: Page, label: Span, value: Span) -> float:
    text = page.get_text_between(label, value)
    if text is None or CLAUSE_BOUNDARY.search(text):
        return inf
    return COST_PER_LETTER * count_label_letters(text.lower()) + 0.01 * len(text)


def _measure_along_row(page: Page, label: Span, value: Span) -> float:
    start, end = label.rectangle, value.rectangle
    if _has_row_label(page, label, value, min_right=page.get_line(label).rectangle.right):
        return inf
    gap = (end.left - start.right) / label.font_height
    misalignment = abs(start.center_y - end.center_y) / max(start.height, end.height)
    heading_cost = 0.7 if _has_heading(page, label, value) else 0
    return 0.4 + min(0.04 * gap, 0.8) + 2 * misalignment + heading_cost


def _measure_downward(page: Page, label: Span, value: Span) -> float:
    column = enclose_rectangles([label.rectangle, page.get_line(label).rectangle])
    gap = max(value.rectangle.top - label.rectangle.bottom, 0) / label.font_height
    indent = column.get_horizontal_gap(page.get_line(value).rectangle) / label.font_height
    previous_cell_right = column.left + MAX_CELL_OVERLAP * label.font_height
    value_line = page.get_line(value).rectangle
    is_in_previous_cell = value_line.right < previous_cell_right and (
        (value_line.left + value_line.right) / 2 < column.left
    )
    if gap > MAX_GAP_BELOW or is_in_previous_cell:
        return inf
    distance = 0.8 + 0.3 * gap
    if indent > 0.5:
        # A panel can have its title at the top left and its value at the bottom right.
        if (
            gap >= 3
            or not _is_in_cell(page, label, value, indent)
            or _has_heading(page, label, value)
        ):
            return inf
        distance += 1.5
    if _has_row_label(page, label, value, min_right=previous_cell_right):
        return inf
    intervening_count = sum(
        label.rectangle.bottom < line.rectangle.center_y < value.rectangle.top
        and line.rectangle.get_horizontal_gap(value.rectangle) < 0
        and count_label_letters(line.text) > 0
        for line in page.lines
    )
    return distance + COST_PER_INTERVENING_LINE * intervening_count


def _is_in_cell(page: Page, label: Span, value: Span, indent: float) -> bool:
    """The cell of `label` ends at the next caption on its row, or else at `MAX_PANEL_INDENT`."""
    next_caption = page.find_line_after(label)
    if next_caption is None or not count_label_letters(next_caption.text):
        return indent < MAX_PANEL_INDENT
    margin = (next_caption.rectangle.left - value.rectangle.right) / label.font_height
    is_right_aligned = margin < 2
    return margin > -MAX_CELL_OVERLAP and (is_right_aligned or indent < MAX_PANEL_INDENT)


def _measure_caption(page: Page, label: Span, value: Span) -> float:
    """A label below its value is a caption only if the value is in larger type."""
    is_caption = (
        label.rectangle.top - value.rectangle.bottom < 1.5 * label.font_height
        and value.font_height > 1.15 * label.font_height
        and page.get_line(label).rectangle.get_horizontal_gap(value.rectangle) < 0
    )
    return CAPTION_DISTANCE if is_caption else inf


def _has_row_label(page: Page, label: Span, value: Span, min_right: float) -> bool:
    """Whether words that end after `min_right` precede `value` on its row.

    A subtitle is ignored: it is stacked with `label`, and both are beside a tall value.
    """
    is_beside_label = label.rectangle.shares_row(value.rectangle)
    return any(
        line.rectangle.right > min_right
        and line.rectangle.left < value.rectangle.left
        and not (is_beside_label and line.rectangle.get_horizontal_gap(label.rectangle) < 0)
        and count_label_letters(line.text) > 0
        for line in page.find_row(value)
    )


def _has_heading(page: Page, label: Span, value: Span) -> bool:
    """Whether words outside the column of `label` are directly above `value`."""
    above = page.find_line_above(value)
    return (
        above is not None
        and above.rectangle.left > label.rectangle.right
        and count_label_letters(above.text) > 0
    )
