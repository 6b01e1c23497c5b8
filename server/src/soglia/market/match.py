"""The match score, as one SQL expression that sorts, alerts and explains."""

from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal
from functools import reduce
from operator import add
from types import SimpleNamespace
from typing import Any

from sqlalchemy import (
    ARRAY,
    Boolean,
    ColumnElement,
    Double,
    Integer,
    Numeric,
    Text,
    and_,
    any_,
    bindparam,
    case,
    cast,
    func,
    literal_column,
    or_,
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

MAX_SCORE = 100

_FLOAT_TOLERANCE = 1e-10
_SCORE_THRESHOLDS = [
    *(score - 0.5 - _FLOAT_TOLERANCE for score in range(1, 100)),
    100 - _FLOAT_TOLERANCE,
]
"""The least unrounded value of each score from 1 to 100: half rounds up, except to 100."""
_PRUNING_MARGIN_POINTS = Decimal("0.001")
"""Exceeds the floating-point error of an unrounded score."""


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
class _LinearCredit:
    """Falls from 1 at the profile's target to 0 at `ZERO_CREDIT_DEVIATION` beyond it."""

    listing_field: str
    profile_field: str
    is_maximum: bool

    @property
    def max_deviation_ratio(self) -> Decimal:
        return ZERO_CREDIT_DEVIATION if self.is_maximum else -ZERO_CREDIT_DEVIATION

    def is_within(
        self, value: ColumnElement[Any], limit: ColumnElement[Any]
    ) -> ColumnElement[bool]:
        return value <= limit if self.is_maximum else value >= limit

    def __call__(self, profile: ProfileColumns, listing: type[Listing]) -> ColumnElement[Any]:
        value, target = getattr(listing, self.listing_field), getattr(profile, self.profile_field)
        max_deviation = target * self.max_deviation_ratio
        # Both bounds are constant for a profile, so only rows between them need NUMERIC arithmetic.
        return case(
            (self.is_within(value, target), _ONE),
            (self.is_within(target + max_deviation, value), _ZERO),
            else_=_ONE - cast(value - target, Double) / cast(max_deviation, Double),
        ).cast(Double)


def _is_in_zones(profile: ProfileColumns, listing: type[Listing]) -> ColumnElement[bool]:
    return listing.zone_id == any_(profile.zone_ids)


def _is_in_drawn_area(profile: ProfileColumns, listing: type[Listing]) -> ColumnElement[bool]:
    return is_in_polygons(cast(profile.polygons, POLYGON_ARRAY), listing)


def _build_location_credit(profile: ProfileColumns, listing: type[Listing]) -> ColumnElement[Any]:
    is_met = _is_in_zones(profile, listing) | _is_in_drawn_area(profile, listing)
    return case((is_met, _ONE), else_=_ZERO)


def _build_needs_credit(profile: ProfileColumns, listing: type[Listing]) -> ColumnElement[Any]:
    met_needs = [
        case(((any_(profile.needs) == need.value) & getattr(listing, need), _ONE), else_=_ZERO)
        for need in Amenity
    ]
    return reduce(add, met_needs) / cast(func.cardinality(profile.needs), Double)


@dataclass(frozen=True)
class _Criterion:
    """Set if one of `profile_fields` is neither null nor empty; then its credit is from 0 to 1."""

    name: CriterionName
    weight: int
    profile_fields: tuple[str, ...]
    build_credit: Callable[[ProfileColumns, type[Listing]], ColumnElement[Any]]

    def is_set(self, profile: MatchProfile) -> bool:
        return any(getattr(profile, name) not in (None, []) for name in self.profile_fields)

    def build_is_set(self, profile: ProfileColumns) -> ColumnElement[bool]:
        fields = [getattr(profile, name) for name in self.profile_fields]
        if isinstance(fields[0].type, ARRAY):
            return reduce(add, map(func.cardinality, fields)) > _ZERO
        return or_(*(field.is_not(None) for field in fields))


_BUDGET_CREDIT = _LinearCredit("price_eur", "budget_max", is_maximum=True)
_AREA_CREDIT = _LinearCredit("area_m2", "min_area_m2", is_maximum=False)
_BUDGET = _Criterion(CriterionName.BUDGET, 40, ("budget_max",), _BUDGET_CREDIT)
_AREA = _Criterion(CriterionName.AREA, 25, ("min_area_m2",), _AREA_CREDIT)
_LOCATION = _Criterion(CriterionName.LOCATION, 25, ("zone_ids", "polygons"), _build_location_credit)
_NEEDS = _Criterion(CriterionName.NEEDS, 10, ("needs",), _build_needs_credit)
_CRITERIA = (_BUDGET, _AREA, _LOCATION, _NEEDS)
_LINEAR_CRITERIA = ((_BUDGET, _BUDGET_CREDIT), (_AREA, _AREA_CREDIT))

SCORED_COLUMNS = (
    Listing.price_eur,
    Listing.area_m2,
    Listing.zone_id,
    Listing.x_meters,
    Listing.y_meters,
    *(getattr(Listing, need) for need in Amenity),
)
"""The columns that the score reads."""


def build_match_score(
    profile: ProfileColumns = _PROFILE_PARAMETERS, listing: type[Listing] = Listing
) -> ColumnElement[int]:
    """Return the score of a `listing` row, from 0 to 100."""
    points, weights = [], []
    for criterion in _CRITERIA:
        is_set, weight = criterion.build_is_set(profile), _inline_integer(criterion.weight)
        points.append(
            case((is_set, criterion.build_credit(profile, listing) * weight), else_=_ZERO)
        )
        weights.append(case((is_set, weight), else_=_ZERO))
    unrounded_score = reduce(add, points) * 100 / cast(reduce(add, weights), Double)
    # Unlike a CASE around a rounding, `width_bucket` evaluates its operand once per row.
    return func.width_bucket(unrounded_score, _THRESHOLD_ARRAY)


# Built once, because constructing the expression takes longer than a typical search.
MATCH_SCORE = build_match_score()
"""The score for one profile. Execute its statement with `get_score_parameters`."""

_SELECT_CREDITS = select(
    MATCH_SCORE,
    *(
        case(
            (
                item.build_is_set(_PROFILE_PARAMETERS),
                item.build_credit(_PROFILE_PARAMETERS, Listing),
            )
        )
        for item in _CRITERIA
    ),
).where(Listing.id == bindparam("listing_id"))


def _build_loss_condition(name: str) -> ColumnElement[bool]:
    """Execute with `_bind_max_loss(name)`. PostgreSQL folds it to tests that indexes serve."""
    conditions: list[ColumnElement[bool]] = [bindparam(f"{name}_is_possible", type_=Boolean)]
    for _, credit in _LINEAR_CRITERIA:
        limit = cast(bindparam(f"{name}_{credit.listing_field}"), Numeric)
        value = getattr(Listing, credit.listing_field)
        conditions.append(limit.is_(None) | credit.is_within(value, limit))
    return and_(*conditions)


def _bind_max_loss(name: str, profile: MatchProfile, max_loss: Decimal) -> dict[str, object]:
    """Exclude a listing whose price or area alone loses more weight than `max_loss`."""
    parameters: dict[str, object] = {f"{name}_is_possible": max_loss >= 0}
    for criterion, credit in _LINEAR_CRITERIA:
        target, limit = getattr(profile, credit.profile_field), None
        if target is not None and max_loss < criterion.weight:
            limit = target * (1 + credit.max_deviation_ratio * max_loss / criterion.weight)
        parameters[f"{name}_{credit.listing_field}"] = limit
    return parameters


MIN_SCORE_CONDITIONS = (
    (func.cardinality(_PROFILE_PARAMETERS.zone_ids) > _ZERO)
    & _is_in_zones(_PROFILE_PARAMETERS, Listing)
    & _build_loss_condition("inside"),
    restrict_to_bounds(_is_in_drawn_area(_PROFILE_PARAMETERS, Listing), "profile")
    & _build_loss_condition("inside"),
    _build_loss_condition("outside"),
)
"""A listing that reaches the `min_score` of `bind_min_score` meets at least one."""


def bind_min_score(profile: MatchProfile, min_score: int) -> dict[str, object]:
    """Return the parameters of `MIN_SCORE_CONDITIONS`, for a `min_score` from 0 to 100."""
    min_points = Decimal(_SCORE_THRESHOLDS[min_score - 1] if min_score else 0)
    total_weight = sum(criterion.weight for criterion in _CRITERIA if criterion.is_set(profile))
    max_loss = (100 - min_points + _PRUNING_MARGIN_POINTS) * total_weight / 100
    location_loss = _LOCATION.weight if _LOCATION.is_set(profile) else 0
    return {
        **_bind_max_loss("inside", profile, max_loss),
        **_bind_max_loss("outside", profile, max_loss - location_loss),
    }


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
