"""Flat illustrations of homes, drawn on a 600 by 400 grid."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

SCALE = 4
SKY, CREAM, WOOD, INK, LEAF, CLAY = "#CFE4EE", "#FBF6EC", "#C79A6B", "#3A3532", "#5F8560", "#B9623F"

Box = tuple[float, float, float, float]
"""Left, top, width and height."""


@dataclass(frozen=True)
class Palette:
    wall: str
    plaster: str
    accent: str
    light_accent: str


PALETTES = (
    Palette("#F1E4D0", "#E3AE62", "#41695B", "#5B8574"),
    Palette("#DFE6DD", "#D98F6F", "#8F4B35", "#B4654A"),
    Palette("#EEDCD5", "#EBCFA4", "#3D5876", "#587494"),
)


class Canvas:
    def __init__(self, color: str) -> None:
        self._image = Image.new("RGB", (600 * SCALE, 400 * SCALE), color)
        self._draw = ImageDraw.Draw(self._image)

    def fill_box(self, box: Box, color: str, radius: float = 0) -> None:
        self._draw.rounded_rectangle(_convert_to_pixels(box), radius * SCALE, color)

    def fill_ellipse(self, box: Box, color: str) -> None:
        self._draw.ellipse(_convert_to_pixels(box), color)

    def write_label(self, x: float, y: float, text: str) -> None:
        font = ImageFont.load_default(14 * SCALE)
        self._draw.text((x * SCALE, y * SCALE), text, INK, font, anchor="mm")

    def encode_jpeg(self) -> BytesIO:
        """Halving the image smooths its edges, since Pillow draws without antialiasing."""
        content = BytesIO()
        self._image.reduce(2).save(content, "JPEG", quality=95)
        return content


def draw_facade(palette: Palette) -> Canvas:
    canvas = Canvas(SKY)
    canvas.fill_ellipse((30, 30, 56, 56), CREAM)
    canvas.fill_box((0, 170, 600, 230), palette.wall)
    canvas.fill_box((110, 50, 360, 330), palette.plaster)
    canvas.fill_box((98, 38, 384, 14), CLAY, 3)
    for top in (74, 148, 222, 300):
        canvas.fill_box((110, top - 16, 360, 4), CREAM)
        for left in range(141, 440, 68):
            canvas.fill_box((left - 11, top, 48, 42), palette.accent, 2)
            _draw_window(canvas, (left, top, 26, 42), 2)
    canvas.fill_box((260, 294, 60, 120), CREAM, 30)
    canvas.fill_box((267, 301, 46, 110), INK, 23)
    canvas.fill_box((532, 150, 9, 230), "#7A5A43")
    for crown in ((462, 122, 150, 44), (488, 100, 104, 46)):
        canvas.fill_ellipse(crown, LEAF)
    canvas.fill_box((0, 376, 600, 24), "#A39C94")
    return canvas


def draw_living_room(palette: Palette) -> Canvas:
    canvas = _draw_room(palette)
    _draw_painting(canvas, 150, palette)
    canvas.fill_ellipse((70, 330, 330, 50), CREAM)
    canvas.fill_box((85, 205, 250, 90), palette.accent, 20)
    for left in (100, 213):
        canvas.fill_box((left, 218, 107, 50), palette.light_accent, 12)
    canvas.fill_box((108, 232, 42, 38), palette.plaster, 10)
    for left in (68, 322):
        canvas.fill_box((left + 12, 300, 7, 24), INK)
        canvas.fill_box((left, 245, 30, 62), palette.accent, 13)
    canvas.fill_box((96, 271, 228, 36), palette.light_accent, 8)
    canvas.fill_box((236, 325, 8, 36), INK)
    canvas.fill_ellipse((185, 314, 110, 20), INK)
    return canvas


def draw_bedroom(palette: Palette) -> Canvas:
    canvas = _draw_room(palette)
    _draw_painting(canvas, 165, palette)
    canvas.fill_box((120, 195, 210, 110), palette.accent, 18)
    for left in (138, 231):
        canvas.fill_box((left, 230, 81, 34), CREAM, 13)
    canvas.fill_box((105, 266, 240, 60), CREAM, 16)
    canvas.fill_box((98, 288, 254, 66), palette.light_accent, 12)
    canvas.fill_box((36, 268, 56, 54), CREAM, 5)
    canvas.fill_box((61, 240, 6, 28), INK)
    canvas.fill_box((46, 214, 36, 30), palette.plaster, 9)
    return canvas


def draw_kitchen(palette: Palette) -> Canvas:
    canvas = _draw_room(palette)
    canvas.fill_box((40, 226, 320, 98), palette.accent)
    canvas.fill_box((35, 217, 330, 10), CREAM, 3)
    for left in range(44, 350, 79):
        canvas.fill_box((left, 70, 75, 80), CREAM, 4)
        canvas.fill_box((left, 232, 75, 82), palette.light_accent, 3)
        for top in (138, 242):
            canvas.fill_box((left + 25, top, 25, 3), WOOD)
    canvas.fill_box((210, 254, 59, 48), INK, 4)
    canvas.fill_box((220, 195, 40, 22), CLAY, 5)
    for left in (70, 88, 106):
        canvas.fill_ellipse((left, 200, 17, 17), palette.plaster)
    return canvas


def draw_floor_plan(room_count: int, bathroom_count: int) -> Canvas:
    """Draw two rows of rooms with doors on a central hallway."""
    canvas = Canvas("white")
    canvas.fill_box((36, 36, 528, 328), INK)
    canvas.fill_box((42, 182, 516, 36), "white")
    canvas.fill_box((35, 187, 8, 26), "white")
    canvas.write_label(300, 200, "Ingresso")
    names = ["Soggiorno", *["Camera"] * (room_count - 1), "Cucina", *["Bagno"] * bathroom_count]
    split_index = len(names) // 2
    _draw_plan_row(canvas, names[:split_index], top=42, door_top=177, window_top=36)
    _draw_plan_row(canvas, names[split_index:], top=222, door_top=217, window_top=358)
    return canvas


def _draw_plan_row(
    canvas: Canvas, names: list[str], top: int, door_top: int, window_top: int
) -> None:
    weights = [1 if name == "Bagno" else 2 for name in names]
    left = 40.0
    for name, weight in zip(names, weights, strict=True):
        width = 520 * weight / sum(weights)
        canvas.fill_box((left + 2, top, width - 4, 136), CREAM)
        canvas.fill_box((left + 14, door_top, 26, 6), "white")
        canvas.fill_box((left + width / 3, window_top, width / 3, 6), SKY)
        canvas.write_label(left + width / 2, top + 68, name)
        left += width


def _draw_room(palette: Palette) -> Canvas:
    canvas = Canvas(palette.wall)
    canvas.fill_box((0, 302, 600, 10), CREAM)
    canvas.fill_box((0, 312, 600, 88), WOOD)
    _draw_window(canvas, (410, 60, 130, 190), 6)
    for left in (388, 534):
        canvas.fill_box((left, 48, 28, 240), palette.plaster, 6)
    canvas.fill_box((380, 45, 190, 4), INK)
    for leaf in ((452, 240, 22, 70), (430, 264, 26, 46), (470, 258, 26, 52)):
        canvas.fill_ellipse(leaf, LEAF)
    canvas.fill_box((440, 300, 46, 44), CLAY, 9)
    return canvas


def _draw_window(canvas: Canvas, box: Box, frame_width: int) -> None:
    left, top, width, height = box
    canvas.fill_box(box, CREAM)
    pane_width = (width - 3 * frame_width) / 2
    for pane_left in (left + frame_width, left + 2 * frame_width + pane_width):
        canvas.fill_box((pane_left, top + frame_width, pane_width, height - 2 * frame_width), SKY)


def _draw_painting(canvas: Canvas, left: int, palette: Palette) -> None:
    canvas.fill_box((left, 80, 120, 86), WOOD, 2)
    canvas.fill_box((left + 4, 84, 112, 78), CREAM)
    canvas.fill_ellipse((left + 58, 95, 38, 38), palette.plaster)
    canvas.fill_box((left + 26, 106, 44, 45), palette.light_accent, 10)


def _convert_to_pixels(box: Box) -> tuple[int, ...]:
    left, top, width, height = box
    return tuple(round(value * SCALE) for value in (left, top, left + width, top + height))
