"""The public location of a listing, and the projection that spatial queries use."""

import math
import re
from typing import NamedTuple

from soglia.addresses.words import MAIN_STREET_TYPES, PARTICLES, split_words
from soglia.cities.zone_lookup import METERS_PER_LATITUDE_DEGREE
from soglia.listings.models import Listing

CELL_SIZE_METERS = 200

# The middle of Italy. A fixed scale keeps the projection affine, which preserves containment.
_REFERENCE_LATITUDE = 41.9
_METERS_PER_LONGITUDE_DEGREE = METERS_PER_LATITUDE_DEGREE * math.cos(
    math.radians(_REFERENCE_LATITUDE)
)
_NUMBER_LABEL_PATTERN = re.compile(r"\s(?:n|no|nr|num|numero|civ|civico)\W*$", re.IGNORECASE)
_MONTHS = (
    "gennaio|febbraio|marzo|aprile|maggio|giugno|luglio|agosto|settembre|ottobre|novembre|dicembre"
)
# Digits belong to the name only in a leading date (`Via 4 Novembre`) or an elided year (`del '99`).
_STREET_NAME_PATTERN = re.compile(
    rf"(?:[^\d\s]+ (?:del |dell['’])?\d\d?[°º]? ?(?:{_MONTHS})\b)?(?:del ['’]\d\d\b|\D)*",
    re.IGNORECASE,
)
_UNIT_LABEL_PATTERN = re.compile(
    r"\(| - |\b(?:scala|sc|interno|int|palazzina|edificio|citofono|presso|c/o|civico|snc|km)\b",
    re.IGNORECASE,
)


class ProjectedPoint(NamedTuple):
    x_meters: float
    y_meters: float


def project_point(lat: float, lng: float) -> ProjectedPoint:
    return ProjectedPoint(lng * _METERS_PER_LONGITUDE_DEGREE, lat * METERS_PER_LATITUDE_DEGREE)


def compute_cell_center(lat: float, lng: float) -> tuple[float, float]:
    """Return the `(lat, lng)` of the centre of the fixed grid cell that contains the point."""
    x_meters, y_meters = (
        (meters // CELL_SIZE_METERS + 0.5) * CELL_SIZE_METERS for meters in project_point(lat, lng)
    )
    return (
        round(y_meters / METERS_PER_LATITUDE_DEGREE, 6),
        round(x_meters / _METERS_PER_LONGITUDE_DEGREE, 6),
    )


def extract_street_name(address: str) -> str | None:
    """Return the street of `address` without number or unit, if it has two words or more."""
    segments = [" ".join(segment.split()) for segment in address.split(",")]
    segment = next(filter(_starts_with_street_type, segments), segments[0])
    match = _STREET_NAME_PATTERN.match(_remove_unit(segment))
    words = _NUMBER_LABEL_PATTERN.sub("", match[0]).split() if match else []
    return " ".join(words) if len(words) > 1 else None


def set_public_point(listing: Listing, lat: float, lng: float) -> None:
    listing.lat, listing.lng = lat, lng
    listing.x_meters, listing.y_meters = project_point(lat, lng)


def hide_exact_location(listing: Listing) -> None:
    listing.shows_exact_location = False
    listing.address = extract_street_name(listing.address or "")
    set_public_point(listing, *compute_cell_center(listing.lat, listing.lng))


def _starts_with_street_type(segment: str) -> bool:
    words = split_words(segment)
    return bool(words) and words[0] in MAIN_STREET_TYPES


def _remove_unit(segment: str) -> str:
    """A label that follows a particle is part of the name, as in `Via della Scala`."""
    for match in _UNIT_LABEL_PATTERN.finditer(segment):
        prefix = segment[: match.start()]
        words = split_words(prefix)
        if not words or words[-1] not in PARTICLES:
            return prefix
    return segment
