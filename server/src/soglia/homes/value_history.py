"""A home's value over time. Only zone prices move the series; edits rescale all of it."""

import datetime
from collections.abc import Mapping, Sequence
from decimal import Decimal
from itertools import takewhile

from pydantic import TypeAdapter

from soglia.cities.semesters import Semester, get_semester_end, subtract_one_year
from soglia.homes.models import Valuation
from soglia.homes.schemas import ValueHistoryPoint
from soglia.valuation.estimate import round_to_euro

HISTORY_YEARS = 10

ZonePrices = Mapping[Semester, Decimal]

# One call for a list is faster than a constructor call for each point.
_POINTS_ADAPTER = TypeAdapter(list[ValueHistoryPoint])


def build_value_history(
    valuations: Sequence[Valuation], zone_prices: ZonePrices
) -> list[ValueHistoryPoint]:
    """Return ten years of points, oldest first, from a home's current `valuations`.

    The recorded points are the latest valuations that share their factors. The semesters before
    them are reconstructed by scaling the first of those to `zone_prices`.
    """
    if not valuations:
        return []
    latest = valuations[-1]
    recorded = list(takewhile(lambda item: item.factors == latest.factors, reversed(valuations)))
    recorded.reverse()
    end_date = get_semester_end(latest.semester)
    start_date = end_date.replace(year=end_date.year - HISTORY_YEARS)

    last_value_by_date = {valuation.date: valuation.value for valuation in recorded}
    return _reconstruct_points(recorded[0], zone_prices, start_date) + [
        ValueHistoryPoint(date=date, value=value, is_reconstructed=False)
        for date, value in last_value_by_date.items()
        if date >= start_date
    ]


def compute_value_year_ago(valuation: Valuation, zone_prices: ZonePrices) -> Decimal | None:
    """Return `None` if the zone has no quotation for the same semester a year earlier."""
    price = zone_prices.get(subtract_one_year(valuation.semester))
    return None if price is None else _scale_value(valuation.value, valuation.zone_eur_m2, price)


def _reconstruct_points(
    first: Valuation, zone_prices: ZonePrices, start_date: datetime.date
) -> list[ValueHistoryPoint]:
    value, zone_eur_m2, first_date = first.value, first.zone_eur_m2, first.date
    # OMI publishes months late, so a newer semester can end before `first.date`.
    max_date = get_semester_end(first.semester)
    points = [
        {"date": date, "value": _scale_value(value, zone_eur_m2, price), "is_reconstructed": True}
        for semester, price in sorted(zone_prices.items())
        if start_date <= (date := get_semester_end(semester)) <= max_date and date < first_date
    ]
    return _POINTS_ADAPTER.validate_python(points)


def _scale_value(value: Decimal, from_eur_m2: Decimal, to_eur_m2: Decimal) -> Decimal:
    return round_to_euro(value * to_eur_m2 / from_eur_m2)
