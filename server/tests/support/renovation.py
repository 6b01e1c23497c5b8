"""Computes quotes for a 100 m² home with three rooms, a kitchen and a bathroom."""

from decimal import Decimal

from soglia.renovation.plan import RenovationPlan
from soglia.renovation.quote import compute_quote
from soglia.valuation.features import HomeFeatures

WHOLE_HOME = {"area_m2": 100, "rooms": 3, "bathrooms": 1, "includes_kitchen": True}


def quote_works(*works, condition="good", current_value=Decimal(300_000), **plan_fields):
    plan = RenovationPlan(**{**WHOLE_HOME, "finish": "standard", **plan_fields}, works=works)
    features = HomeFeatures(Decimal(100), rooms=3, bathrooms=1, condition=condition)
    return compute_quote(plan, features, current_value)
