"""Estimates a home from a query, without storing anything."""

from decimal import Decimal
from typing import cast

from soglia.addresses.service import resolve_address
from soglia.cities.zone_lookup import find_zone
from soglia.homes.schemas import NoValuationReason
from soglia.price_checks.bands import build_price_bands, compute_asking_price, find_price_level
from soglia.price_checks.schemas import (
    PriceCheckEstimate,
    PriceCheckQuery,
    PriceCheckResponse,
    PriceVerdict,
)
from soglia.valuation.features import HomeFeatures
from soglia.valuation.quick_estimate import compute_quick_estimate


def check_price(query: PriceCheckQuery) -> PriceCheckResponse:
    address = resolve_address(query.address) if query.address else None
    # `PriceCheckQuery` requires both coordinates when it has no address.
    lat, lng = (
        (address.lat, address.lng) if address else (cast(float, query.lat), cast(float, query.lng))
    )
    zone = find_zone(lat, lng)
    estimate, verdict, no_estimate_reason = None, None, None
    if zone is None:
        no_estimate_reason = NoValuationReason.OUTSIDE_COVERAGE
    elif zone.median_eur_m2 is None:
        no_estimate_reason = NoValuationReason.ZONE_WITHOUT_QUOTATION
    else:
        estimate, verdict = _evaluate_home(query, zone.median_eur_m2)
    return PriceCheckResponse(
        resolved_address=address,
        lat=lat,
        lng=lng,
        zone=zone,
        estimate=estimate,
        no_estimate_reason=no_estimate_reason,
        verdict=verdict,
    )


def _evaluate_home(
    query: PriceCheckQuery, zone_eur_m2: Decimal
) -> tuple[PriceCheckEstimate, PriceVerdict | None]:
    features = HomeFeatures(
        area_m2=query.area_m2,
        floor=query.floor,
        lift=query.lift,
        condition=query.condition,
        energy_class=query.energy_class,
    )
    estimate = compute_quick_estimate(features, zone_eur_m2)
    summary = PriceCheckEstimate(
        value=estimate.value,
        low=estimate.low,
        high=estimate.high,
        typical_asking_price=compute_asking_price(estimate.value),
    )
    if query.asking_price_eur is None:
        return summary, None
    bands = build_price_bands(estimate, zone_eur_m2, query.area_m2)
    level = find_price_level(query.asking_price_eur, bands)
    return summary, PriceVerdict(level=level, asking_price_eur=query.asking_price_eur, bands=bands)
