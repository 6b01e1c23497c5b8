import gzip

import numpy as np
import pytest

from soglia.maps.glyphs import BOLD_FONT, MEDIUM_FONT, build_gzipped_range

ID, BITMAP, WIDTH, HEIGHT, ADVANCE = 1, 2, 3, 4, 7
EDGE_VALUE = 191


def read_varint(stream):
    byte = next(stream)
    return byte if byte < 128 else byte - 128 + 128 * read_varint(stream)


def decode_fields(message):
    stream = iter(message)
    for tag in stream:
        value = read_varint(stream)
        yield tag >> 3, bytes(next(stream) for _ in range(value)) if tag & 7 == 2 else value


def decode_glyph(character, font_name=MEDIUM_FONT):
    body = gzip.decompress(build_gzipped_range(font_name, ord(character) // 256 * 256))
    [(_, stack)] = decode_fields(body)
    glyphs = [dict(decode_fields(value)) for number, value in decode_fields(stack) if number == 3]
    return next(glyph for glyph in glyphs if glyph[ID] == ord(character))


def decode_mask(glyph):
    field = np.frombuffer(glyph[BITMAP], np.uint8).reshape(glyph[HEIGHT] + 6, glyph[WIDTH] + 6)
    return field > EDGE_VALUE


@pytest.mark.parametrize("character", "Aà’–€²")
def test_the_characters_of_names_and_prices_have_glyphs(character):
    assert decode_mask(decode_glyph(character)).any()


def test_a_glyph_is_upright():
    mask = decode_mask(decode_glyph("L"))
    row_count, column_count = mask.shape

    assert mask.sum(axis=1).argmax() > row_count / 2
    assert mask.sum(axis=0).argmax() < column_count / 2


def test_a_space_advances_without_a_bitmap():
    glyph = decode_glyph(" ")

    assert glyph[ADVANCE] > 0
    assert BITMAP not in glyph


def test_bold_covers_more_pixels_than_medium():
    assert decode_mask(decode_glyph("R", BOLD_FONT)).sum() > decode_mask(decode_glyph("R")).sum()
