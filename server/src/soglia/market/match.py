"""The match score, as one SQL expression that sorts, alerts and explains."""

from dataclasses import dataclass
from decimal import Decimal
from functools import reduce
from operator import add
from types import SimpleNamespace
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Double,
    Integer,
    Numeric,
    SQLColumnExpression,
    Text,
    and_,
    any_,
    bindparam,
    case,
    cast,
    func,
    literal_column,
    select,
)

from soglia.core.database import db
from soglia.listings.models import Listing
from soglia.market.filter_schemas import Amenity
from soglia.market.geometry import POLYGON_ARRAY, bind_bounds, is_in_polygons, restrict_to_bounds
from soglia.market.match_schemas import CriterionName, Match, MatchCriterion
from soglia.market.models import MatchProfile

ZERO_CREDIT_DEVIATION = Decimal("0.2")
"""A price this far over the budget, or an area this far under the minimum, earns no points."""

_FLOAT_TOLERANCE = 1e-10
_SCORE_THRESHOLDS = [
    *(score - 0.5 - _FLOAT_TOLERANCE for score in range(1, 100)),
    100 - _FLOAT_TOLERANCE,
]
"""The least unrounded value of each score from 1 to 100: half rounds up, except to 100."""


def _inline_integer(value: int) -> ColumnElement[int]:
    return literal_column(str(value), Integer)


# Inlined, because each bound parameter is converted again on every execution.
_THRESHOLD_ARRAY = literal_column(f"'{{{','.join(map(str, _SCORE_THRESHOLDS))}}}'::float8[]", Text)
_ZERO, _ONE = _inline_integer(0), _inline_integer(1)
_PROFILE_PARAMETERS = SimpleNamespace(
    **{
        name: cast(bindparam(f"profile_{name}"), getattr(MatchProfile, name).type)
        for name in ("budget_max", "min_area_m2", "zone_ids", "polygons", "needs")
    }
)

ProfileColumns = type[MatchProfile] | SimpleNamespace


@dataclass(frozen=True)
class _Criterion:
    """`credit` is between 0 and 1, and is defined only where `is_set`."""

    name: CriterionName
    weight: int
    is_set: ColumnElement[bool]
    credit: ColumnElement[Any]


def _build_linear_credit(
    value: SQLColumnExpression[Any], target: SQLColumnExpression[Any], *, is_maximum: bool
) -> ColumnElement[Any]:
    max_deviation = target * (ZERO_CREDIT_DEVIATION if is_maximum else -ZERO_CREDIT_DEVIATION)
    limit = target + max_deviation
    # Both bounds are constant for a profile, so only rows between them need NUMERIC arithmetic.
    return case(
        (value <= target if is_maximum else value >= target, _ONE),
        (value >= limit if is_maximum else value <= limit, _ZERO),
        else_=_ONE - cast(value - target, Double) / cast(max_deviation, Double),
    ).cast(Double)


def _is_in_zones(profile: ProfileColumns) -> ColumnElement[bool]:
    return Listing.zone_id == any_(profile.zone_ids)


def _is_in_drawn_area(profile: ProfileColumns) -> ColumnElement[bool]:
    return is_in_polygons(cast(profile.polygons, POLYGON_ARRAY))


def _build_criteria(profile: ProfileColumns) -> list[_Criterion]:
    budget, min_area = profile.budget_max, profile.min_area_m2
    need_count = func.cardinality(profile.needs)
    met_needs = [
        case(((any_(profile.needs) == need.value) & getattr(Listing, need), _ONE), else_=_ZERO)
        for need in Amenity
    ]
    return [
        _Criterion(
            CriterionName.BUDGET,
            weight=40,
            is_set=budget.is_not(None),
            credit=_build_linear_credit(Listing.price_eur, budget, is_maximum=True),
        ),
        _Criterion(
            CriterionName.AREA,
            weight=25,
            is_set=min_area.is_not(None),
            credit=_build_linear_credit(Listing.area_m2, min_area, is_maximum=False),
        ),
        _Criterion(
            CriterionName.LOCATION,
            weight=25,
            is_set=func.cardinality(profile.zone_ids) + func.cardinality(profile.polygons) > _ZERO,
            credit=case((_is_in_zones(profile) | _is_in_drawn_area(profile), _ONE), else_=_ZERO),
        ),
        _Criterion(
            CriterionName.NEEDS,
            weight=10,
            is_set=need_count > _ZERO,
            credit=reduce(add, met_needs) / cast(need_count, Double),
        ),
    ]


def _sum_set_weights(criteria: list[_Criterion]) -> ColumnElement[Any]:
    weights = [case((item.is_set, _inline_integer(item.weight)), else_=_ZERO) for item in criteria]
    return reduce(add, weights)


def build_match_score(profile: ProfileColumns) -> ColumnElement[int]:
    """Return the score of a `Listing` row, from 0 to 100."""
    criteria = _build_criteria(profile)
    points = [
        case((item.is_set, item.credit * _inline_integer(item.weight)), else_=_ZERO)
        for item in criteria
    ]
    unrounded_score = reduce(add, points) * 100 / cast(_sum_set_weights(criteria), Double)
    # Unlike a CASE around a rounding, `width_bucket` evaluates its operand once per row.
    return func.width_bucket(unrounded_score, _THRESHOLD_ARRAY)


# Built once, because constructing the expression takes longer than a typical search.
MATCH_SCORE = build_match_score(_PROFILE_PARAMETERS)
"""The score for one profile. Execute its statement with `get_score_parameters`."""

_CRITERIA = _build_criteria(_PROFILE_PARAMETERS)
_SELECT_CREDITS = select(
    MATCH_SCORE, *(case((item.is_set, item.credit)) for item in _CRITERIA)
).where(Listing.id == bindparam("listing_id"))


def _build_higher_score_conditions() -> list[ColumnElement[bool]]:
    """PostgreSQL folds each condition to price, area and location tests, which indexes serve."""
    profile = _PROFILE_PARAMETERS
    budget, area, location, _needs = _CRITERIA

    def limit_loss(max_loss: ColumnElement[Any]) -> ColumnElement[bool]:
        """Exclude a listing whose price or area alone loses more weight than `max_loss`."""
        deviation = max_loss * ZERO_CREDIT_DEVIATION
        max_price = profile.budget_max * (_ONE + deviation / budget.weight)
        min_area = profile.min_area_m2 * (_ONE - deviation / area.weight)
        return and_(
            max_loss >= _ZERO,
            ~budget.is_set | (max_loss >= budget.weight) | (Listing.price_eur <= max_price),
            ~area.is_set | (max_loss >= area.weight) | (Listing.area_m2 >= min_area),
        )

    # A higher score has an unrounded value of at least `threshold_score` + 0.5, less the tolerance.
    max_lost_points = Decimal("99.501") - cast(bindparam("threshold_score"), Numeric)
    max_loss = max_lost_points * _sum_set_weights(_CRITERIA) / 100
    return [
        (func.cardinality(profile.zone_ids) > _ZERO) & _is_in_zones(profile) & limit_loss(max_loss),
        restrict_to_bounds(_is_in_drawn_area(profile), "profile") & limit_loss(max_loss),
        limit_loss(max_loss - _sum_set_weights([location])),
    ]


HIGHER_SCORE_CONDITIONS = _build_higher_score_conditions()
"""A listing whose `MATCH_SCORE` exceeds the parameter `threshold_score` meets at least one."""


def get_score_parameters(profile: MatchProfile | None) -> dict[str, object]:
    if profile is None:
        return {}
    values = {f"profile_{name}": getattr(profile, name) for name in vars(_PROFILE_PARAMETERS)}
    return {**values, **bind_bounds("profile", profile.polygons)}


def explain_match(profile: MatchProfile, listing: Listing) -> Match:
    parameters = {"listing_id": listing.id, **get_score_parameters(profile)}
    score, *credits = db.session.execute(_SELECT_CREDITS, parameters).one()
    set_criteria = [pair for pair in zip(_CRITERIA, credits, strict=True) if pair[1] is not None]
    scale = 100 / sum(criterion.weight for criterion, _ in set_criteria)
    return Match(
        score=score,
        criteria=[
            MatchCriterion(
                name=criterion.name,
                points=round(criterion.weight * scale * credit, 4),
                max_points=round(criterion.weight * scale, 4),
                is_met=credit == 1,
            )
            for criterion, credit in set_criteria
        ],
        met_needs=[need for need in profile.needs if getattr(listing, need)],
        unmet_needs=[need for need in profile.needs if not getattr(listing, need)],
    )
