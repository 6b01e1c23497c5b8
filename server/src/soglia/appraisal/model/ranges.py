"""The 80% range: two quantiles of the model's error for homes of one kind and price."""

import math

import numpy as np

from soglia.appraisal.model.encoding import AMENITY_FIELDS, get_flat_floor
from soglia.appraisal.model.location import Location
from soglia.appraisal.model.predictors import FittedParameters, LinearModel
from soglia.appraisal.model.records import LocatedHome
from soglia.valuation.features import PropertyType

MEDIAN_PRICE_EUR = 300_000
CENTER_RADIUS_METERS = 5000
PRICE_COLUMN_COUNT = 2
OUTSIDE_INDEX, CENTRALITY_INDEX = 2, 3


class RangeModel(FittedParameters):
    """Each side predicts the logarithm of its distance from the log price."""

    low: LinearModel
    high: LinearModel

    def compute_multipliers(
        self, home: LocatedHome, location: Location | None, log_ratio: float
    ) -> tuple[float, float]:
        row = np.array(encode_uncertainty(home, location, log_ratio))
        low_distance, high_distance = np.exp([self.low.predict(row), self.high.predict(row)])
        return math.exp(-low_distance), math.exp(high_distance)


def encode_uncertainty(
    home: LocatedHome, location: Location | None, log_ratio: float
) -> list[float]:
    """Return the log price below and above the median, then the traits that widen a range."""
    features = home.features
    area_m2 = float(features.area_m2)
    floor = get_flat_floor(features)
    zone_eur_m2 = location.fitted_zone_eur_m2 if location else float(home.zone_eur_m2)
    log_price = math.log(area_m2 * zone_eur_m2 / MEDIAN_PRICE_EUR) + log_ratio
    return [
        min(max(log_price, -0.7), 0),
        min(max(log_price, 0), 1.4),
        location is None,
        max(0, 1 - location.center_distance_meters / CENTER_RADIUS_METERS) if location else 0,
        max(0, math.log(75 / area_m2)),
        max(0, math.log(min(area_m2, 600) / 100)),
        features.property_type is PropertyType.PENTHOUSE,
        features.property_type is PropertyType.HOUSE,
        floor is not None and floor < 0,
        floor == 0,
        floor is None,
        features.property_type is None,
        features.condition is None,
        features.year is None,
        features.bathrooms is None,
        sum(getattr(features, field) is None for field in AMENITY_FIELDS) / len(AMENITY_FIELDS),
    ]
