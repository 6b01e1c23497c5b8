"""The match score, as one SQL expression that sorts, alerts and explains.

A `MatchProfile` instance contributes bound values; the class contributes its columns.
"""

from dataclasses import dataclass
from functools import reduce
from operator import add
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, Double, any_, case, cast, func, literal, select
from sqlalchemy.orm import InstrumentedAttribute

from soglia.core.database import db
from soglia.listings.models import Listing
from soglia.market.filter_schemas import Amenity
from soglia.market.geometry import POLYGON_ARRAY, is_in_polygons
from soglia.market.match_schemas import CriterionName, Match, MatchCriterion
from soglia.market.models import MatchProfile

ZERO_CREDIT_DEVIATION = 0.2
"""A price this far over the budget, or an area this far under the minimum, earns no points."""

_FLOAT_TOLERANCE = 1e-10
_SCORE_THRESHOLDS = [
    *(score - 0.5 - _FLOAT_TOLERANCE for score in range(1, 100)),
    100 - _FLOAT_TOLERANCE,
]
"""The least unrounded value of each score from 1 to 100: half rounds up, except to 100."""

Profile = MatchProfile | type[MatchProfile]


@dataclass(frozen=True)
class _Criterion:
    """`credit` is between 0 and 1, and is defined only where `is_set`."""

    name: CriterionName
    weight: int
    is_set: ColumnElement[bool]
    credit: ColumnElement[Any]


def build_match_score(profile: Profile) -> ColumnElement[int]:
    """Return the score of a `Listing` row, from 0 to 100."""
    criteria = _build_criteria(profile)
    points = [case((item.is_set, item.credit * item.weight), else_=0) for item in criteria]
    weights = [case((item.is_set, item.weight), else_=0) for item in criteria]
    unrounded_score = reduce(add, points) * 100 / cast(reduce(add, weights), Double)
    # Unlike a CASE around a rounding, `width_bucket` evaluates its operand once per row.
    return func.width_bucket(unrounded_score, literal(_SCORE_THRESHOLDS, ARRAY(Double)))


def explain_match(profile: MatchProfile, listing: Listing) -> Match:
    criteria = _build_criteria(profile)
    credit_columns = [case((item.is_set, item.credit)) for item in criteria]
    score, *credits = db.session.execute(
        select(build_match_score(profile), *credit_columns).where(Listing.id == listing.id)
    ).one()
    set_criteria = [pair for pair in zip(criteria, credits, strict=True) if pair[1] is not None]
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


def _build_criteria(profile: Profile) -> list[_Criterion]:
    def get_value(column: InstrumentedAttribute[Any]) -> ColumnElement[Any]:
        return cast(getattr(profile, column.key), column.type)

    budget = get_value(MatchProfile.budget_max)
    min_area = get_value(MatchProfile.min_area_m2)
    zone_ids = get_value(MatchProfile.zone_ids)
    needs = get_value(MatchProfile.needs)
    polygons = cast(profile.polygons, POLYGON_ARRAY)
    is_in_location = (Listing.zone_id == any_(zone_ids)) | is_in_polygons(polygons)
    met_needs = [
        case(((any_(needs) == amenity.value) & getattr(Listing, amenity), 1), else_=0)
        for amenity in Amenity
    ]
    return [
        _Criterion(
            CriterionName.BUDGET,
            weight=40,
            is_set=budget.is_not(None),
            credit=_build_linear_credit(Listing.price_eur - budget, budget),
        ),
        _Criterion(
            CriterionName.AREA,
            weight=25,
            is_set=min_area.is_not(None),
            credit=_build_linear_credit(min_area - Listing.area_m2, min_area),
        ),
        _Criterion(
            CriterionName.LOCATION,
            weight=25,
            is_set=func.cardinality(zone_ids) + func.cardinality(polygons) > 0,
            credit=case((is_in_location, 1), else_=0),
        ),
        _Criterion(
            CriterionName.NEEDS,
            weight=10,
            is_set=func.cardinality(needs) > 0,
            credit=reduce(add, met_needs) / cast(func.cardinality(needs), Double),
        ),
    ]


def _build_linear_credit(
    deviation: ColumnElement[Any], target: ColumnElement[Any]
) -> ColumnElement[Any]:
    penalty = cast(deviation, Double) / (cast(target, Double) * ZERO_CREDIT_DEVIATION)
    return 1 - func.greatest(0, func.least(1, penalty), type_=Double)
