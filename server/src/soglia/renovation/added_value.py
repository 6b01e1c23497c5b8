"""The value that a renovation adds, from the quick estimate's condition factors."""

from decimal import Decimal

from soglia.core.schemas import Euros, ResponseSchema
from soglia.renovation.parameters import GroupName
from soglia.renovation.plan import FinishLevel, RenovationPlan, RenovationWork
from soglia.renovation.pricing import price_plan, round_estimate
from soglia.valuation.estimate import multiply_deltas
from soglia.valuation.features import Condition, HomeFeatures
from soglia.valuation.parameters import load_parameters

FULL_RENOVATION_WORKS = [
    RenovationWork.FLOORS,
    RenovationWork.BATHROOMS,
    RenovationWork.KITCHEN,
    RenovationWork.WIRING,
    RenovationWork.HEATING,
    RenovationWork.WINDOWS,
    RenovationWork.DOORS,
    RenovationWork.PAINTING,
]


class AddedValue(ResponseSchema):
    """`amount` is `current_value` × `full_renovation_gain` × `renovated_share`; both are ratios."""

    amount: Euros
    current_value: Euros
    full_renovation_gain: float
    renovated_share: float


def estimate_added_value(
    plan: RenovationPlan, features: HomeFeatures, current_value: Decimal
) -> AddedValue:
    deltas = load_parameters().condition
    current_factor = multiply_deltas([deltas[features.condition or Condition.GOOD]])
    renovated_factor = multiply_deltas([deltas[Condition.RENOVATED]])
    gain = max(renovated_factor / current_factor - 1, Decimal(0))
    share = _compute_renovated_share(plan, features)
    return AddedValue(
        amount=round_estimate(current_value * gain * share),
        current_value=current_value,
        full_renovation_gain=float(gain),
        renovated_share=float(share),
    )


def _compute_renovated_share(plan: RenovationPlan, features: HomeFeatures) -> Decimal:
    """Return the share, by cost, of the whole home's full renovation that `plan` covers."""
    full_plan = RenovationPlan(
        area_m2=features.area_m2,
        rooms=features.rooms or max(plan.rooms, 1),
        bathrooms=features.bathrooms or max(plan.bathrooms, 1),
        includes_kitchen=True,
        works=FULL_RENOVATION_WORKS,
        finish=FinishLevel.STANDARD,
    )
    full_costs = _compute_standard_costs(full_plan)
    planned_costs = _compute_standard_costs(plan)
    covered_cost = sum(
        min(cost, planned_costs.get(name, Decimal(0))) for name, cost in full_costs.items()
    )
    return covered_cost / sum(full_costs.values(), Decimal(0))


def _compute_standard_costs(plan: RenovationPlan) -> dict[GroupName, Decimal]:
    """Ignore `plan.finish`: the listings behind the condition factors do not record it."""
    groups = price_plan(plan.model_copy(update={"finish": FinishLevel.STANDARD}))
    return {group.name: group.amount for group in groups if group.name in FULL_RENOVATION_WORKS}
