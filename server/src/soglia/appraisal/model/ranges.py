"""The 80% range: the 10th and 90th percentiles of the model's error for homes of one kind."""

import math

import numpy as np

from soglia.appraisal.model.encoding import AMENITY_FIELDS, get_flat_floor
from soglia.appraisal.model.location import Location
from soglia.appraisal.model.predictors import FittedParameters, LinearModel
from soglia.valuation.features import HomeFeatures, PropertyType

RANGE_QUANTILE = 0.9
CENTER_RADIUS_METERS = 5000
OUTSIDE_INDEX, CENTRALITY_INDEX = 0, 1


class RangeModel(FittedParameters):
    """Each side predicts the logarithm of its distance from the log price."""

    low: LinearModel
    high: LinearModel

    def compute_multipliers(
        self, features: HomeFeatures, location: Location | None
    ) -> tuple[float, float]:
        row = np.array(encode_uncertainty(features, location))
        return math.exp(-math.exp(self.low.predict(row))), math.exp(
            math.exp(self.high.predict(row))
        )


def encode_uncertainty(features: HomeFeatures, location: Location | None) -> list[float]:
    """Return the traits that widen a range. All are 0 for a fully described, ordinary flat."""
    area_m2 = float(features.area_m2)
    floor = get_flat_floor(features)
    return [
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
