"""Summarizes out-of-fold predictions, overall and by segment."""

import math
from collections.abc import Callable, Iterator, Sequence
from itertools import pairwise
from statistics import mean, median

from dev.appraisal_fitting.cross_validation import Prediction
from dev.appraisal_fitting.listings import LISTINGS_YEAR
from soglia.appraisal.model.parameters import Accuracy
from soglia.valuation.features import PropertyType

PRICE_BOUNDS_EUR = (0, 200_000, 300_000, 450_000, 750_000, math.inf)
AREA_BOUNDS_M2 = (0, 50, 120, 200, math.inf)
BANDS: list[tuple[str, Sequence[float], Callable[[Prediction], float]]] = [
    ("predicted price", PRICE_BOUNDS_EUR, lambda item: item.asking_price),
    ("actual price", PRICE_BOUNDS_EUR, lambda item: float(item.listing.asking_price)),
    ("area", AREA_BOUNDS_M2, lambda item: float(item.listing.home.features.area_m2)),
]


def measure_accuracy(predictions: Sequence[Prediction]) -> Accuracy:
    errors = [abs(item.asking_price / float(item.listing.asking_price) - 1) for item in predictions]
    zone_price_errors = [abs(1 / item.listing.price_ratio - 1) for item in predictions]
    return Accuracy(
        median_error_pct=round(100 * median(errors), 1),
        zone_price_error_pct=round(100 * median(zone_price_errors), 1),
        range_coverage_pct=round(100 * mean(item.is_covered for item in predictions), 1),
        listing_count=len(predictions),
        data_year=LISTINGS_YEAR,
    )


def generate_segments(predictions: Sequence[Prediction]) -> Iterator[tuple[str, list[Prediction]]]:
    for name, bounds, get_value in BANDS:
        for low, high in pairwise(bounds):
            yield (
                f"{name} ({low}, {high}]",
                [item for item in predictions if low < get_value(item) <= high],
            )
    for property_type in PropertyType:
        yield (
            property_type,
            [
                item
                for item in predictions
                if item.listing.home.features.property_type is property_type
            ],
        )
