"""The free estimate: gross area × zone price × one multiplier for each known feature."""

from collections.abc import Iterator, Mapping
from decimal import Decimal
from typing import TypeVar

import numpy as np

from soglia.valuation.estimate import (
    Estimate,
    Factor,
    FactorName,
    ValuationSource,
    apply_deltas,
    round_to_thousand_euros,
)
from soglia.valuation.features import HomeFeatures, PropertyType
from soglia.valuation.parameters import QuickEstimateParameters, RangeDeltas, load_parameters

ValueT = TypeVar("ValueT")


def compute_quick_estimate(features: HomeFeatures, zone_eur_m2: Decimal) -> Estimate:
    parameters = load_parameters()
    deltas = dict(_generate_deltas(features, parameters))
    value = apply_deltas(features.area_m2 * zone_eur_m2, deltas.values())
    low_delta, high_delta = _get_range_deltas(features, parameters)
    return Estimate(
        value=value,
        low=round_to_thousand_euros(apply_deltas(value, [low_delta])),
        high=round_to_thousand_euros(apply_deltas(value, [high_delta])),
        factors=[Factor(name=name, delta_pct=delta) for name, delta in deltas.items()],
        source=ValuationSource.QUICK,
        model_version=parameters.version,
    )


def _generate_deltas(
    features: HomeFeatures, parameters: QuickEstimateParameters
) -> Iterator[tuple[FactorName, float]]:
    """Yield each known feature's effect in percent, even if 0. Size is omitted when neutral."""
    areas, size_deltas = zip(*sorted(parameters.size.items()), strict=True)
    if size_delta := round(float(np.interp(float(features.area_m2), areas, size_deltas)), 1):
        yield FactorName.SIZE, size_delta
    if features.property_type is not None:
        yield FactorName.PROPERTY_TYPE, parameters.property_type[features.property_type]
    if features.floor is not None and features.property_type is not PropertyType.HOUSE:
        yield FactorName.FLOOR, _get_band_value(parameters.floor, features.floor)
        if features.lift is False and features.floor > 0:
            yield FactorName.LIFT, _get_band_value(parameters.no_lift, features.floor)
    if features.condition is not None:
        yield FactorName.CONDITION, parameters.condition[features.condition]
    if features.year is not None:
        yield FactorName.YEAR, _get_band_value(parameters.year, features.year)
    if features.energy_class is not None:
        yield FactorName.ENERGY, parameters.energy[features.energy_class]
    if features.bathrooms is not None:
        yield FactorName.BATHROOMS, _get_band_value(parameters.bathrooms, features.bathrooms)
    for amenity_name, delta in parameters.amenities.items():
        if getattr(features, amenity_name):
            yield amenity_name, delta


def _get_range_deltas(features: HomeFeatures, parameters: QuickEstimateParameters) -> RangeDeltas:
    if features.property_type is PropertyType.HOUSE:
        return _get_band_value(parameters.house_range, features.area_m2)
    if features.condition is None:
        return _get_band_value(parameters.unknown_condition_range, features.area_m2)
    return _get_band_value(parameters.flat_range, features.area_m2)


def _get_band_value(values_by_lower_bound: Mapping[int, ValueT], number: int | Decimal) -> ValueT:
    """Return the value of the band that holds `number`. The lowest band has no lower limit."""
    reached_bounds = (bound for bound in values_by_lower_bound if bound <= number)
    return values_by_lower_bound[max(reached_bounds, default=min(values_by_lower_bound))]
