"""The effect of nearby listings: how far their prices lie from the model's own predictions."""

import math
from collections.abc import Sequence
from typing import TypeVar

import numpy as np

from soglia.appraisal.model.encoding import FloatArray
from soglia.appraisal.model.location import project_to_meters
from soglia.appraisal.model.prices import PriceModel
from soglia.appraisal.model.records import Comparable, LocatedHome

MAX_COMPARABLE_COUNT = 30
MAX_DISTANCE_METERS = 1000
MIN_PRICE_RATIO, MAX_PRICE_RATIO = 0.6, 1.6
HALF_WEIGHT_DISTANCE_METERS = 150
MAX_RESIDUAL = 0.4
MODEL_WEIGHT = 4
"""The model's own prediction counts as this many comparables at the home's address."""

ComparableT = TypeVar("ComparableT", bound=Comparable)


def select_comparables(home: LocatedHome, candidates: Sequence[ComparableT]) -> list[ComparableT]:
    """Return the nearest candidates whose price is plausible for their zone."""
    comparables = [
        candidate
        for candidate in candidates
        if measure_distance(home, candidate.home) <= MAX_DISTANCE_METERS
        and MIN_PRICE_RATIO <= candidate.price_ratio <= MAX_PRICE_RATIO
    ]
    comparables.sort(key=lambda comparable: measure_distance(home, comparable.home))
    return comparables[:MAX_COMPARABLE_COUNT]


def compute_comparables_effect(
    home: LocatedHome, comparables: Sequence[Comparable], prices: PriceModel
) -> float:
    distances: FloatArray = np.array([measure_distance(home, item.home) for item in comparables])
    weights = 1 / (1 + (distances / HALF_WEIGHT_DISTANCE_METERS) ** 2)
    residuals = [compute_residual(comparable, prices) for comparable in comparables]
    weighted_sum = weights @ np.clip(residuals, -MAX_RESIDUAL, MAX_RESIDUAL)
    return float(weighted_sum / (weights.sum() + MODEL_WEIGHT))


def compute_residual(listing: Comparable, prices: PriceModel) -> float:
    """Return `log(asking price / predicted asking price)`."""
    location = prices.location.find_location(listing.home)
    return listing.log_ratio - float(prices.predict([listing.home.features], location)[0])


def measure_distance(home: LocatedHome, other: LocatedHome) -> float:
    return math.hypot(*project_to_meters(other.lat, other.lng, origin=(home.lat, home.lng)))
