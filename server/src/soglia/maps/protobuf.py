"""Encodes the three field types of MapLibre's `glyphs.proto`."""

VARINT_WIRE_TYPE = 0
LENGTH_DELIMITED_WIRE_TYPE = 2


def encode_unsigned(field_number: int, value: int) -> bytes:
    return _encode_varint(field_number << 3 | VARINT_WIRE_TYPE) + _encode_varint(value)


def encode_signed(field_number: int, value: int) -> bytes:
    """Use the ZigZag encoding of `sint32`."""
    return encode_unsigned(field_number, 2 * value if value >= 0 else -2 * value - 1)


def encode_bytes(field_number: int, value: bytes) -> bytes:
    tag = _encode_varint(field_number << 3 | LENGTH_DELIMITED_WIRE_TYPE)
    return tag + _encode_varint(len(value)) + value


def _encode_varint(value: int) -> bytes:
    if value < 0x80:
        return bytes([value])
    return bytes([value & 0x7F | 0x80]) + _encode_varint(value >> 7)
