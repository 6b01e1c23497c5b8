"""Turns the model's effects into factors, a sale value, an asking price and their ranges."""

import math
from collections.abc import Sequence

from soglia.appraisal.model.comparables import compute_comparables_effect, select_comparables
from soglia.appraisal.model.factors import compute_effects
from soglia.appraisal.model.parameters import load_model
from soglia.appraisal.model.records import Appraisal, Comparable, LocatedHome
from soglia.valuation.estimate import (
    SALE_TO_ASKING_RATIO,
    Estimate,
    Factor,
    FactorName,
    ValuationSource,
    apply_deltas,
    round_to_thousand_euros,
)

"""Italy's average negotiated discount was 7.5% in the third quarter of 2025."""


def compute_appraisal(home: LocatedHome, comparables: Sequence[Comparable] = ()) -> Appraisal:
    """The factors multiply `home.base_value` exactly to the sale value."""
    model = load_model()
    location = model.prices.location.find_location(home)
    effects = compute_effects(home.features, location, model.prices)
    low_multiplier, high_multiplier = model.ranges.compute_multipliers(
        home, location, sum(effects.values())
    )
    effects[FactorName.MARKET] += math.log(SALE_TO_ASKING_RATIO)
    if selected := select_comparables(home, comparables):
        effects[FactorName.COMPARABLES] = compute_comparables_effect(home, selected, model.prices)

    factors = [_build_factor(name, effect) for name, effect in effects.items()]
    value = apply_deltas(home.base_value, [factor["delta_pct"] for factor in factors])
    asking_price = float(value) / SALE_TO_ASKING_RATIO
    return Appraisal(
        estimate=Estimate(
            value=value,
            low=round_to_thousand_euros(float(value) * low_multiplier),
            high=round_to_thousand_euros(float(value) * high_multiplier),
            factors=factors,
            source=ValuationSource.AI,
            model_version=model.version,
        ),
        asking_price=round_to_thousand_euros(asking_price),
        asking_price_low=round_to_thousand_euros(asking_price * low_multiplier),
        asking_price_high=round_to_thousand_euros(asking_price * high_multiplier),
        comparable_count=len(selected),
        is_in_fitted_area=location is not None,
        median_error_pct=model.accuracy.median_error_pct,
    )


def _build_factor(name: FactorName, effect: float) -> Factor:
    # Only floating-point noise is rounded off: a coarser step would break monotonicity in area.
    return Factor(name=name, delta_pct=round(100 * math.expm1(effect), 10))
