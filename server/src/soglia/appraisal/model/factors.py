"""Splits a prediction into effects by changing a reference flat into the home, field by field."""

from dataclasses import replace
from decimal import Decimal

import numpy as np

from soglia.appraisal.model.adjustments import get_lift_band
from soglia.appraisal.model.encoding import (
    AMENITY_FIELDS,
    REFERENCE_FLOOR,
    REFERENCE_YEAR,
    get_flat_floor,
)
from soglia.appraisal.model.location import Location
from soglia.appraisal.model.prices import PriceModel
from soglia.valuation.estimate import FactorName
from soglia.valuation.features import Condition, HomeFeatures

REFERENCE_FLAT = HomeFeatures(
    area_m2=Decimal(85),
    floor=REFERENCE_FLOOR,
    year=REFERENCE_YEAR,
    condition=Condition.GOOD,
    balcony=False,
    terrace=False,
    garden=False,
    cellar=False,
    parking=False,
)
"""A field that is `None` here is measured from its typical value for similar homes."""

FIELDS_BY_FACTOR = {
    FactorName.SIZE: "area_m2",
    FactorName.PROPERTY_TYPE: "property_type",
    FactorName.FLOOR: "floor",
    FactorName.LIFT: "lift",
    FactorName.CONDITION: "condition",
    FactorName.YEAR: "year",
    FactorName.ENERGY: "energy_class",
    FactorName.ROOMS: "rooms",
    FactorName.BATHROOMS: "bathrooms",
    **{FactorName(field): field for field in AMENITY_FIELDS},
}


def compute_effects(
    features: HomeFeatures, location: Location | None, prices: PriceModel
) -> dict[FactorName, float]:
    """Return effects in display order, whose sum is the home's log ratio.

    An unknown field is unknown at every step, so its average effect is part of `MARKET`.
    """
    known_fields = [field for field, value in vars(features).items() if value is not None]
    steps = [HomeFeatures(**{field: getattr(REFERENCE_FLAT, field) for field in known_fields})]
    names = [name for name in FIELDS_BY_FACTOR if _has_factor(features, name)]
    for name in names:
        field = FIELDS_BY_FACTOR[name]
        steps.append(replace(steps[-1], **{field: getattr(features, field)}))
    log_ratios = prices.predict(steps, location)
    effects = {FactorName.MARKET: float(prices.predict(steps[:1], None)[0])}
    if location is not None:
        effects[FactorName.LOCATION] = float(log_ratios[0]) - effects[FactorName.MARKET]
    return effects | dict(zip(names, np.diff(log_ratios).tolist(), strict=True))


def _has_factor(features: HomeFeatures, name: FactorName) -> bool:
    if name is FactorName.FLOOR:
        return get_flat_floor(features) is not None
    if name is FactorName.LIFT:
        return get_lift_band(features) > 0
    value = getattr(features, FIELDS_BY_FACTOR[name])
    return value is not None and value is not False
