"""A zone's price, rent and yield against those of its city."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from statistics import median

from sqlalchemy import select

from soglia.cities.models import Quotation, Zone
from soglia.cities.schemas import QuotationResponse
from soglia.cities.service import list_quotations
from soglia.core.database import db
from soglia.neighbourhoods.schemas import NeighbourhoodPrices


@dataclass(frozen=True)
class PriceBaseline:
    zone_prices_eur_m2: list[Decimal]
    median_eur_m2: Decimal | None
    monthly_rent_eur_m2: Decimal | None
    gross_yield_pct: Decimal | None
    history: list[QuotationResponse]


def compute_price_baseline(zones: Sequence[Zone]) -> PriceBaseline:
    prices = [zone.median_eur_m2 for zone in zones if zone.median_eur_m2]
    return PriceBaseline(
        zone_prices_eur_m2=prices,
        median_eur_m2=_compute_median(prices),
        monthly_rent_eur_m2=_compute_median(zone.monthly_rent_eur_m2 for zone in zones),
        gross_yield_pct=_compute_median(map(_compute_gross_yield_pct, zones)),
        history=_compute_median_history(zones),
    )


def build_price_report(zone: Zone, baseline: PriceBaseline) -> NeighbourhoodPrices:
    return NeighbourhoodPrices(
        rank=_compute_rank(zone, baseline.zone_prices_eur_m2),
        ranked_zone_count=len(baseline.zone_prices_eur_m2),
        gross_yield_pct=_compute_gross_yield_pct(zone),
        history=list_quotations(zone.id),
        city_median_eur_m2=baseline.median_eur_m2,
        city_monthly_rent_eur_m2=baseline.monthly_rent_eur_m2,
        city_gross_yield_pct=baseline.gross_yield_pct,
        city_history=baseline.history,
    )


def _compute_rank(zone: Zone, prices: Sequence[Decimal]) -> int | None:
    """A retired zone has no rank, because its price is of an earlier semester."""
    if zone.median_eur_m2 is None or zone.is_retired:
        return None
    return 1 + sum(price > zone.median_eur_m2 for price in prices)


def _compute_gross_yield_pct(zone: Zone) -> Decimal | None:
    if not zone.median_eur_m2 or not zone.monthly_rent_eur_m2:
        return None
    return round(100 * 12 * zone.monthly_rent_eur_m2 / zone.median_eur_m2, 2)


def _compute_median(values: Iterable[Decimal | None]) -> Decimal | None:
    known_values = [value for value in values if value is not None]
    return round(median(known_values), 2) if known_values else None


def _compute_median_history(zones: Sequence[Zone]) -> list[QuotationResponse]:
    statement = select(Quotation.semester, Quotation.median_eur_m2).where(
        Quotation.zone_id.in_(zone.id for zone in zones)
    )
    prices_by_semester = defaultdict(list)
    for semester, price in db.session.execute(statement):
        prices_by_semester[semester].append(price)
    return [
        QuotationResponse(semester=semester, median_eur_m2=_compute_median(prices))
        for semester, prices in sorted(prices_by_semester.items())
    ]
