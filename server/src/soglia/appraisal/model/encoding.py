"""Encodes a home's features as numbers, for both fitting and prediction."""

import math
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from soglia.valuation.features import Condition, HomeFeatures, PropertyType

FloatArray = NDArray[np.float64]

AMENITY_FIELDS = ("balcony", "terrace", "garden", "cellar", "parking")
REFERENCE_FLOOR = 2
REFERENCE_YEAR = 1970
CONDITION_RANKS = {condition: rank for rank, condition in enumerate(Condition)}
TYPICAL_ROOMS_BY_AREA_M2 = {25: 1, 45: 2, 65: 2, 80: 3, 100: 3, 120: 4, 140: 4, 170: 5}
TYPICAL_BATHROOMS_BY_AREA_M2 = {80: 1, 110: 2, 170: 2, 220: 3}


@dataclass(frozen=True)
class FeatureColumn:
    """The linear model bends at `knots`. The price never falls as a monotone column rises."""

    encode: Callable[[HomeFeatures], float]
    knots: tuple[float, ...] = (0, 1)
    is_monotone: bool = True


def get_flat_floor(features: HomeFeatures) -> int | None:
    """Return `None` for a house, whose floor has no effect on its price."""
    return None if features.property_type is PropertyType.HOUSE else features.floor


def _encode_floor(features: HomeFeatures) -> float:
    floor = get_flat_floor(features)
    return REFERENCE_FLOOR if floor is None else floor


def _impute_count(count: int | None, features: HomeFeatures, typical: dict[int, int]) -> float:
    if count is not None:
        return count
    return float(np.interp(float(features.area_m2), list(typical), list(typical.values())))


LOG_AREA_INDEX = 0
FEATURE_COLUMNS = (
    FeatureColumn(
        lambda home: math.log(home.area_m2),
        knots=tuple(map(math.log, (15, 45, 70, 100, 150, 250, 600))),
    ),
    FeatureColumn(lambda home: home.property_type is PropertyType.PENTHOUSE),
    FeatureColumn(lambda home: home.property_type is PropertyType.HOUSE, is_monotone=False),
    FeatureColumn(_encode_floor, knots=(-1, 0, 1, 2, 4, 7)),
    FeatureColumn(lambda home: get_flat_floor(home) is None, is_monotone=False),
    FeatureColumn(
        lambda home: CONDITION_RANKS[home.condition or Condition.GOOD], knots=(0, 1, 2, 3)
    ),
    FeatureColumn(
        lambda home: home.year or REFERENCE_YEAR,
        knots=(1900, 1935, 1955, 1975, 1990, 2005, 2023),
        is_monotone=False,
    ),
    FeatureColumn(lambda home: home.year is None, is_monotone=False),
    FeatureColumn(
        lambda home: _impute_count(home.rooms, home, TYPICAL_ROOMS_BY_AREA_M2), knots=(1, 2, 3, 5)
    ),
    FeatureColumn(
        lambda home: _impute_count(home.bathrooms, home, TYPICAL_BATHROOMS_BY_AREA_M2),
        knots=(1, 2, 3),
    ),
    FeatureColumn(lambda home: bool(home.balcony)),
    FeatureColumn(lambda home: bool(home.terrace)),
    FeatureColumn(lambda home: bool(home.garden)),
    FeatureColumn(lambda home: bool(home.cellar)),
    FeatureColumn(lambda home: bool(home.parking)),
)

SEGMENT_COLUMN_INDEXES = [
    index for index, column in enumerate(FEATURE_COLUMNS) for _ in pairwise(column.knots)
]
_SEGMENT_STARTS, _SEGMENT_ENDS = np.array(
    [segment for column in FEATURE_COLUMNS for segment in pairwise(column.knots)]
).T


def encode_features(homes: Iterable[HomeFeatures]) -> FloatArray:
    """Return a matrix with a row for each home and the columns of `FEATURE_COLUMNS`."""
    return np.array([[column.encode(home) for column in FEATURE_COLUMNS] for home in homes], float)


def expand_segments(feature_matrix: FloatArray) -> FloatArray:
    """Return the piecewise-linear basis: a column for each pair of adjacent knots."""
    offsets = feature_matrix[:, SEGMENT_COLUMN_INDEXES] - _SEGMENT_STARTS
    return np.asarray(np.clip(offsets, 0, _SEGMENT_ENDS - _SEGMENT_STARTS))
