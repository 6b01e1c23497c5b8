"""Flat illustrations of an invented identity card and of its holder's selfie."""

from dev.demo.illustrations import CLAY, CREAM, INK, LEAF, SKY, WOOD, Canvas

SKIN, HAIR = "#E9BE9B", "#5B3A29"


def draw_card_front(holder_name: str) -> Canvas:
    canvas = _draw_blank_card()
    canvas.fill_box((65, 125, 190, 215), SKY, 8)
    _draw_portrait(canvas, 160, 140)
    for index, text in enumerate((holder_name.upper(), "ROMA, 14.03.1991", "N. AA00000AA")):
        canvas.write_label(400, 185 + 45 * index, text)
    return canvas


def draw_card_back() -> Canvas:
    canvas = _draw_blank_card()
    canvas.write_label(300, 160, "VIA DEGLI ESEMPI 1, ROMA")
    canvas.write_label(300, 200, "SCADENZA 14.03.2035")
    for left in range(120, 480, 11):
        canvas.fill_box((left, 250, 2 + left % 6, 65), INK)
    return canvas


def draw_selfie() -> Canvas:
    canvas = Canvas(SKY)
    canvas.write_label(300, 30, "FAC-SIMILE / SPECIMEN")
    _draw_portrait(canvas, 300, 70, scale=1.7)
    return canvas


def _draw_blank_card() -> Canvas:
    canvas = Canvas(WOOD)
    canvas.fill_box((40, 35, 520, 330), CREAM, 20)
    canvas.fill_box((65, 60, 470, 44), SKY, 8)
    canvas.write_label(300, 82, "FAC-SIMILE / SPECIMEN")
    return canvas


def _draw_portrait(canvas: Canvas, centre_x: float, top: float, scale: float = 1) -> None:
    def fill_shape(x: float, y: float, width: float, height: float, color: str) -> None:
        box = (centre_x + (x - width / 2) * scale, top + y * scale, width * scale, height * scale)
        canvas.fill_box(box, color, min(width, height) * scale * 0.48)

    fill_shape(0, 0, 116, 150, HAIR)
    fill_shape(0, 140, 160, 54, LEAF)
    fill_shape(0, 100, 34, 58, SKIN)
    fill_shape(0, 24, 84, 104, SKIN)
    fill_shape(-18, 66, 8, 8, INK)
    fill_shape(18, 66, 8, 8, INK)
    fill_shape(0, 100, 26, 6, CLAY)
