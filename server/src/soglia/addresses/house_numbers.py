"""Italian house numbers: digits and an optional suffix (`4`, `4A`, `7BIS`)."""

import re
from typing import NamedTuple

LATIN_SUFFIX_PATTERN = "bis|ter|quater|quinquies|sexies|septies|octies|novies"


class HouseNumber(NamedTuple):
    number: int
    suffix: str

    def __str__(self) -> str:
        """Return the form shown to users: `4A`, `7 bis`."""
        suffix = re.sub(
            f"(?i)({LATIN_SUFFIX_PATTERN})$", lambda match: f" {match[0].lower()}", self.suffix
        )
        return f"{self.number}{suffix}"


def parse_house_number(text: str) -> HouseNumber | None:
    """Read `4/A`, `4 a` and `4A` alike. Return None for text with no number, such as `SNC`."""
    match = re.fullmatch(r"(\d{1,6})(\D.*)?", text.strip().upper())
    if match is None:
        return None
    suffix = re.sub("[^A-Z0-9]", "", match[2] or "")
    return HouseNumber(int(match[1]), f"/{suffix}" if suffix[:1].isdigit() else suffix)
