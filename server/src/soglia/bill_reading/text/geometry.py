"""Text boxes as they are extracted, and their rectangles once the page is deskewed."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

Points = NDArray[np.float64]

MIN_PERSPECTIVE_BOX_COUNT = 12
MAX_RESIDUAL_SLOPE = 0.15


@dataclass(frozen=True)
class TextBox:
    """`corners` are four page positions, clockwise from the top left of the text as it is read.

    `confidences` has one value from 0 to 1 per character.
    """

    text: str
    corners: Points
    confidences: Sequence[float]


class Rectangle(NamedTuple):
    left: float
    top: float
    right: float
    bottom: float

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    def get_horizontal_gap(self, other: "Rectangle") -> float:
        """The gap is negative if the rectangles overlap horizontally."""
        return max(self.left, other.left) - min(self.right, other.right)

    def shares_row(self, other: "Rectangle", min_overlap_ratio: float = 0.4) -> bool:
        overlap = min(self.bottom, other.bottom) - max(self.top, other.top)
        return overlap > 0 and overlap >= min_overlap_ratio * min(self.height, other.height)


def enclose_rectangles(rectangles: Iterable[Rectangle]) -> Rectangle:
    lefts, tops, rights, bottoms = zip(*rectangles, strict=True)
    return Rectangle(min(lefts), min(tops), max(rights), max(bottoms))


def measure_sides(corners: Points) -> tuple[Points, Points]:
    """Return the widths and heights of `corners`, whose shape is (..., 4, 2)."""
    widths = np.linalg.norm(corners[..., 1, :] - corners[..., 0, :], axis=-1)
    heights = np.linalg.norm(corners[..., 3, :] - corners[..., 0, :], axis=-1)
    return np.maximum(widths, 1), np.maximum(heights, 1)


def deskew_boxes(corners: Points) -> list[Rectangle]:
    """Return a rectangle per box, in a frame where the rows of text are horizontal."""
    widths, heights = measure_sides(corners)
    # As complex numbers, points rotate by multiplication.
    points = corners[..., 0] + 1j * corners[..., 1]
    directions = points[:, 1] - points[:, 0]
    rotation = np.exp(-1j * np.angle((directions * widths).sum()))
    centers = (points.mean(axis=1) - points.mean()) * rotation
    x, y = centers.real, centers.imag

    # Under perspective, the slope of a row varies linearly from the top of the page to the bottom.
    slopes = np.angle(directions * rotation)
    is_reliable = (widths > 4 * heights) & (np.abs(slopes) < MAX_RESIDUAL_SLOPE)
    if is_reliable.sum() >= MIN_PERSPECTIVE_BOX_COUNT:
        weights = widths * is_reliable
        terms = np.column_stack([weights, y * weights])
        intercept, gradient = np.linalg.lstsq(terms, slopes * weights)[0]
        y = y - x * (intercept + gradient * y)

    edges = np.column_stack([x - widths / 2, y - heights / 2, x + widths / 2, y + heights / 2])
    return [Rectangle(*row) for row in edges.tolist()]
