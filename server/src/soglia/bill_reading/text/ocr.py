"""Reads the text of an image in any orientation."""

import re
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import numpy as np
from PIL import Image, ImageOps

from soglia.bill_reading.text.geometry import Points, TextBox, deskew_boxes, measure_sides
from soglia.bill_reading.text.layout import build_page
from soglia.bill_reading.text.ocr_models import detect_boxes, recognize_text
from soglia.bill_reading.text.page import Page

THREAD_COUNT = 4
ORIENTATION_SAMPLE_SIZE = 4
HIGH_CONFIDENCE = 0.95
MAX_TOTAL_ASPECT_RATIO = 650
"""Recognition time is proportional to the sum of width / height over the lines."""

_DECIMAL_NUMBER = re.compile(r"(?:[-–−] ?€? ?)?\d[\d.,]*[.,] ?\d\d(?![.,/]?\d)")


def recognize_page(image: Image.Image, page_number: int) -> Page:
    corners = detect_boxes(image)
    if len(corners) == 0:
        return Page(page_number, [])
    corners = _drop_small_print(_orient_boxes(image, corners))
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        boxes = list(executor.map(partial(_read_box, image), corners))
    return build_page(page_number, image.size, [box for box in boxes if box.text.strip()])


def _orient_boxes(image: Image.Image, corners: Points) -> Points:
    """Reorder the corners of every box to start at the top left of the text as it is read."""
    widths, heights = measure_sides(corners)
    if heights.sum() > widths.sum():
        corners = np.roll(corners, 1, axis=1)
        widths, heights = heights, widths
    # RapidOCR's angle classifier fails on blurred text; the recognizer's confidence does not.
    is_short_line = (widths > 3 * heights) & (widths < 12 * heights)
    sample = corners[np.argsort(heights * is_short_line)[-ORIENTATION_SAMPLE_SIZE:]]
    shift = max(
        (0, 2), key=lambda shift: _measure_legibility(image, np.roll(sample, shift, axis=1))
    )
    return np.roll(corners, shift, axis=1)


def _measure_legibility(image: Image.Image, corners: Points) -> int:
    return sum(
        confidence > HIGH_CONFIDENCE
        for box in corners
        for confidence in recognize_text(_crop_box(image, box))[1]
    )


def _drop_small_print(corners: Points) -> Points:
    """Keep within `MAX_TOTAL_ASPECT_RATIO` by dropping the longest, lowest lines first."""
    widths, heights = measure_sides(corners)
    aspect_ratios = widths / heights
    tops = np.array([rectangle.top for rectangle in deskew_boxes(corners)])
    depths = (tops - tops.min()) / (np.ptp(tops) + 1)
    order = np.argsort(aspect_ratios * (0.5 + depths) / heights)
    is_kept = np.cumsum(aspect_ratios[order]) - aspect_ratios[order] < MAX_TOTAL_ASPECT_RATIO
    return np.asarray(corners[order[is_kept]])


def _read_box(image: Image.Image, corners: Points) -> TextBox:
    """A decimal number gets confidence 0 unless a second, wider crop reads the same."""
    text, confidences = recognize_text(_crop_box(image, corners))
    if numbers := list(_DECIMAL_NUMBER.finditer(text)):
        wider_crop = _crop_box(image, _widen_box(corners))
        second_text, _ = recognize_text(ImageOps.grayscale(wider_crop))
        confirmed_keys = set(map(_get_number_key, _DECIMAL_NUMBER.findall(second_text)))
        for number in numbers:
            if _get_number_key(number[0]) not in confirmed_keys:
                confidences[number.start() : number.end()] = [0] * len(number[0])
    return TextBox(text, corners, confidences)


def _get_number_key(text: str) -> tuple[bool, str]:
    """Return whether `text` has a sign, and its digits."""
    return not text[0].isdigit(), re.sub(r"\D", "", text)


def _widen_box(corners: Points) -> Points:
    width, height = measure_sides(corners)
    margin = (corners[1] - corners[0]) / width * height * 0.3
    return np.asarray(corners + np.outer([-1, 1, 1, -1], margin))


def _crop_box(image: Image.Image, corners: Points) -> Image.Image:
    width, height = measure_sides(corners)
    # Pillow takes the corners counterclockwise.
    quad = corners[[0, 3, 2, 1]].flatten().tolist()
    crop = image.transform(
        (int(width), int(height)), Image.Transform.QUAD, quad, Image.Resampling.BICUBIC
    )
    return ImageOps.autocontrast(crop, preserve_tone=True)
