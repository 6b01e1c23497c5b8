"""The effects of a lift and an energy class, which the main listings do not record.

The prices of those listings already include the usual lift and class, so each effect is
measured from the average of similar homes.
"""

from collections.abc import Sequence

from soglia.appraisal.model.encoding import FloatArray, get_flat_floor
from soglia.appraisal.model.predictors import FittedParameters, LinearModel
from soglia.valuation.features import EnergyClass, HomeFeatures

HIGHEST_LIFT_BAND = 4


class LiftModel(FittedParameters):
    """Effects by the band of `get_lift_band`. They average 0 over the listings of each band."""

    with_lift: dict[int, float]
    without_lift: dict[int, float]

    def get_effect(self, features: HomeFeatures) -> float:
        effects = self.with_lift if features.lift else self.without_lift
        return effects.get(get_lift_band(features), 0)


class EnergyModel(FittedParameters):
    """`typical_effect` predicts the class effect from condition and construction year."""

    class_effects: dict[EnergyClass, float]
    typical_effect: LinearModel

    def compute_effects(self, homes: Sequence[HomeFeatures], segments: FloatArray) -> FloatArray:
        effects = self.typical_effect.predict(segments)
        for index, home in enumerate(homes):
            if home.energy_class is not None:
                effects[index] = self.class_effects[home.energy_class]
        return effects


def get_lift_band(features: HomeFeatures) -> int:
    """Return the floor, capped at `HIGHEST_LIFT_BAND`; 0 if the lift is unknown or irrelevant."""
    floor = get_flat_floor(features)
    if floor is None or features.lift is None:
        return 0
    return min(max(floor, 0), HIGHEST_LIFT_BAND)
