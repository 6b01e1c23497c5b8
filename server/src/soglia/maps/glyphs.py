"""Renders the app's typeface as the signed distance fields from which MapLibre draws labels."""

import gzip
import math
from functools import cache

import fontpkg
import numpy as np
from fontTools.ttLib import TTFont
from numpy.typing import NDArray
from PIL import Image, ImageDraw, ImageFont

from soglia.maps.protobuf import encode_bytes, encode_signed, encode_unsigned

FONT_FAMILY = "DM Sans"
MEDIUM_FONT = "DMSans-Medium"
BOLD_FONT = "DMSans-Bold"
FONT_WEIGHTS = {MEDIUM_FONT: 500, BOLD_FONT: 700}
OPTICAL_SIZE = 14
OVERSAMPLING = 4

# MapLibre's shaders and text layout assume these values.
RANGE_LENGTH = 256
CODE_POINT_COUNT = 0x110000
FONT_SIZE_PIXELS = 24
ASCENDER_PIXELS = 26
BORDER_PIXELS = 3
FIELD_RADIUS_PIXELS = 8
EDGE_LEVEL = 0.75


def is_glyph_range(first: int, last: int) -> bool:
    return first in range(0, CODE_POINT_COUNT, RANGE_LENGTH) and last == first + RANGE_LENGTH - 1


@cache
def build_gzipped_range(font_name: str, first: int) -> bytes:
    """Return a `glyphs` message with one font stack, for the range that starts at `first`."""
    code_points = range(first, first + RANGE_LENGTH)
    stack = encode_bytes(1, font_name.encode())
    stack += encode_bytes(2, f"{first}-{code_points[-1]}".encode())
    for code_point in sorted(_read_code_points().intersection(code_points)):
        stack += encode_bytes(3, _encode_glyph(_load_font(font_name), chr(code_point)))
    return gzip.compress(encode_bytes(1, stack), mtime=0)


@cache
def _read_code_points() -> frozenset[int]:
    with TTFont(fontpkg.path(FONT_FAMILY)) as font:
        return frozenset(code_point for code_point in font.getBestCmap() if code_point >= ord(" "))


@cache
def _load_font(font_name: str) -> ImageFont.FreeTypeFont:
    font = ImageFont.truetype(
        fontpkg.path(FONT_FAMILY),
        FONT_SIZE_PIXELS * OVERSAMPLING,
        layout_engine=ImageFont.Layout.BASIC,
    )
    font.set_variation_by_axes([OPTICAL_SIZE, FONT_WEIGHTS[font_name]])
    return font


def _encode_glyph(font: ImageFont.FreeTypeFont, character: str) -> bytes:
    # The box is relative to the origin on the baseline, with y pointing down.
    box = [edge / OVERSAMPLING for edge in font.getbbox(character, anchor="ls")]
    left, top = math.floor(box[0]), math.floor(box[1])
    width, height = math.ceil(box[2]) - left, math.ceil(box[3]) - top

    padding = 2 * BORDER_PIXELS
    image = Image.new("L", ((width + padding) * OVERSAMPLING, (height + padding) * OVERSAMPLING))
    origin = ((BORDER_PIXELS - left) * OVERSAMPLING, (BORDER_PIXELS - top) * OVERSAMPLING)
    ImageDraw.Draw(image).text(origin, character, fill=255, font=font, anchor="ls")
    is_inside = np.asarray(image) > 127
    is_blank = not is_inside.any()

    return b"".join(
        [
            encode_unsigned(1, ord(character)),
            b"" if is_blank else encode_bytes(2, _compute_distance_field(is_inside)),
            encode_unsigned(3, 0 if is_blank else width),
            encode_unsigned(4, 0 if is_blank else height),
            encode_signed(5, left),
            encode_signed(6, -top - ASCENDER_PIXELS),
            encode_unsigned(7, round(font.getlength(character) / OVERSAMPLING)),
        ]
    )


def _compute_distance_field(is_inside: NDArray[np.bool_]) -> bytes:
    signed_distances = _measure_distances(is_inside) - _measure_distances(~is_inside)
    levels = np.clip(EDGE_LEVEL - signed_distances / FIELD_RADIUS_PIXELS, 0, 1)
    return bytes(np.rint(levels * 255).astype(np.uint8).tobytes())


def _measure_distances(mask: NDArray[np.bool_]) -> NDArray[np.float64]:
    """Return the distance from each output pixel's centre to the oversampled `mask`, in pixels."""
    squared_distances = np.where(mask, 0.0, np.inf)
    # The Euclidean distance transform is separable. Each pass reduces one axis and transposes.
    for _axis in range(2):
        positions = (np.arange(squared_distances.shape[1]) + 0.5) / OVERSAMPLING
        centers = np.arange(len(positions) // OVERSAMPLING) + 0.5
        squared_offsets = np.subtract.outer(centers, positions) ** 2
        squared_distances = (squared_distances + squared_offsets[:, np.newaxis]).min(axis=2)
    return np.sqrt(squared_distances)
