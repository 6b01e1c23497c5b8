"""Selects the active listings that pass a search's filters."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, bindparam, cast, select

from soglia.cities.models import Zone
from soglia.listings.models import IS_ACTIVE, Listing
from soglia.market.filter_schemas import SearchFilters
from soglia.market.filters import FILTER_RULES, encode_filters
from soglia.market.geometry import bind_bounds, restrict_to_bounds

Statement = Select[*tuple[Any, ...]]
FilterNames = tuple[str, ...]

_SPATIAL_FILTER_NAMES = ("drawn_area", "viewport")


@dataclass(frozen=True)
class BoundFilters:
    """A statement depends only on `names`, so it can be cached; it executes with `parameters`."""

    names: FilterNames
    parameters: dict[str, Any]


def bind_filters(filters: SearchFilters) -> BoundFilters:
    values = encode_filters(filters)
    parameters: dict[str, Any] = dict(values)
    for filter_name in values.keys() & _SPATIAL_FILTER_NAMES:
        parameters |= bind_bounds(filter_name, parameters[filter_name])
    return BoundFilters(tuple(values), parameters)


def select_matching(filter_names: Iterable[str], *columns: SQLColumnExpression[Any]) -> Statement:
    """Execute the statement with `BoundFilters.parameters`."""
    # PostgreSQL removes an outer join that no condition or column uses.
    return (
        select(*columns)
        .select_from(Listing)
        .outerjoin(Zone, Zone.id == Listing.zone_id)
        .where(IS_ACTIVE, *map(_build_condition, filter_names))
    )


def _build_condition(filter_name: str) -> ColumnElement[bool]:
    rule = FILTER_RULES[filter_name]
    value = bindparam(filter_name, type_=rule.value_type)
    condition = rule.build_condition(cast(value, rule.value_type))
    if filter_name in _SPATIAL_FILTER_NAMES:
        return restrict_to_bounds(condition, filter_name)
    return condition
