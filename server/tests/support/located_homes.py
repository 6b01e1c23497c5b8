"""Inputs of the appraisal model."""

from dataclasses import replace
from decimal import Decimal

from soglia.appraisal.model.records import LocatedHome
from soglia.valuation.features import Condition, HomeFeatures, PropertyType

ORDINARY_FLAT = HomeFeatures(
    area_m2=Decimal(80),
    property_type=PropertyType.APARTMENT,
    rooms=3,
    bathrooms=1,
    floor=2,
    lift=True,
    year=1965,
    condition=Condition.GOOD,
    balcony=True,
    terrace=False,
    garden=False,
    cellar=False,
    parking=False,
)
PIGNETO_FLAT = LocatedHome(ORDINARY_FLAT, 41.8885, 12.5295, "H501-C30", Decimal(4000))
SPAGNA_FLAT = LocatedHome(ORDINARY_FLAT, 41.9057, 12.4823, "H501-B31", Decimal(9100))
MILAN_FLAT = LocatedHome(ORDINARY_FLAT, 45.4642, 9.19, "F205-B12", Decimal(4000))


def change_features(home, **changes):
    return replace(home, features=replace(home.features, **changes))
