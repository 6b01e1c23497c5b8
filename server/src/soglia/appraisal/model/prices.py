"""Predicts the log ratio as the mean of a linear model and monotone boosted trees."""

from collections.abc import Sequence

import numpy as np

from soglia.appraisal.model.adjustments import EnergyModel, LiftModel
from soglia.appraisal.model.encoding import (
    LOG_AREA_INDEX,
    FloatArray,
    encode_features,
    expand_segments,
)
from soglia.appraisal.model.location import Location, LocationModel
from soglia.appraisal.model.predictors import FittedParameters, LinearModel, TreeEnsemble
from soglia.valuation.features import HomeFeatures

LINEAR_WEIGHT = 0.5
TREE_OFFSET_LOCATION_SHARE = 0.5
TREE_OFFSET_AREA_SLOPE = -0.45
"""The trees can only raise this slope, and above -1 the total price rises with the area."""


class PriceModel(FittedParameters):
    """The linear model is `features` plus `location`.

    `unknown_effects` gives a home the average effect of each field that is `None`.
    """

    features: LinearModel
    unknown_effects: dict[str, float]
    lift: LiftModel
    energy: EnergyModel
    location: LocationModel
    mean_location_effect: float
    trees: TreeEnsemble

    def predict(self, homes: Sequence[HomeFeatures], location: Location | None) -> FloatArray:
        """Return each home's log ratio at `location`. Without one, the trees do not apply."""
        matrix = encode_features(homes)
        segments = expand_segments(matrix)
        feature_effects = self.features.predict(segments)
        adjustments = self.energy.compute_effects(homes, segments) + np.array(
            [self.lift.get_effect(home) + self._sum_unknown_effects(home) for home in homes]
        )
        if location is None:
            return np.asarray(feature_effects + self.mean_location_effect + adjustments)
        location_effect = self.location.compute_effect(location)
        linear = feature_effects + location_effect
        tree_matrix = build_tree_matrix(matrix, [location] * len(homes))
        boosted = compute_tree_offsets(matrix, location_effect) + self.trees.predict(tree_matrix)
        return np.asarray(LINEAR_WEIGHT * linear + (1 - LINEAR_WEIGHT) * boosted + adjustments)

    def _sum_unknown_effects(self, home: HomeFeatures) -> float:
        effects = self.unknown_effects.items()
        return sum(effect for field, effect in effects if getattr(home, field) is None)


def build_tree_matrix(feature_matrix: FloatArray, locations: Sequence[Location]) -> FloatArray:
    return np.hstack([feature_matrix, [location.encode_tree_columns() for location in locations]])


def compute_tree_offsets(
    feature_matrix: FloatArray, location_effects: FloatArray | float
) -> FloatArray:
    """Return the initial prediction that the trees correct."""
    area_effects = TREE_OFFSET_AREA_SLOPE * feature_matrix[:, LOG_AREA_INDEX]
    return area_effects + TREE_OFFSET_LOCATION_SHARE * location_effects
