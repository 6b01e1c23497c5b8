"""The price bands that classify an asking price."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_DOWN, Decimal
from enum import StrEnum, auto

from soglia.listings.pricing import BARGAIN_PRICE_RATIO, REVIEW_PRICE_RATIO, compute_price_limit
from soglia.valuation.estimate import SALE_TO_ASKING_RATIO, Estimate, round_to_thousand_euros

FAIR_PRICE_RATIO = Decimal("1.1")
"""The upper limit of a fair price, relative to the typical asking price."""


class PriceLevel(StrEnum):
    SUSPICIOUS = auto()
    BARGAIN = auto()
    FAIR = auto()
    HIGH = auto()
    VERY_HIGH = auto()


@dataclass(frozen=True)
class PriceBand:
    level: PriceLevel
    max_price_eur: Decimal | None


def compute_asking_price(sale_price_eur: Decimal) -> Decimal:
    return round_to_thousand_euros(float(sale_price_eur) / SALE_TO_ASKING_RATIO)


def build_price_bands(
    estimate: Estimate, zone_eur_m2: Decimal, area_m2: Decimal
) -> list[PriceBand]:
    """Return the non-empty bands in ascending order.

    The bargain ratio applies to the estimate, so that a basement is not a bargain merely for
    costing less than its zone. The upper bands compare with asking prices, not sale prices.
    """
    limits = {
        PriceLevel.SUSPICIOUS: compute_price_limit(zone_eur_m2, area_m2, REVIEW_PRICE_RATIO),
        PriceLevel.BARGAIN: estimate.value * BARGAIN_PRICE_RATIO,
        PriceLevel.FAIR: compute_asking_price(estimate.value * FAIR_PRICE_RATIO),
        PriceLevel.HIGH: compute_asking_price(estimate.high),
    }
    bands = []
    previous_limit = Decimal(0)
    for level, limit in limits.items():
        if limit > previous_limit:
            bands.append(PriceBand(level, limit.quantize(Decimal("0.01"), ROUND_DOWN)))
            previous_limit = limit
    return [*bands, PriceBand(PriceLevel.VERY_HIGH, None)]


def find_price_level(price_eur: Decimal, bands: Sequence[PriceBand]) -> PriceLevel:
    return next(
        band.level
        for band in bands
        if band.max_price_eur is None or price_eur <= band.max_price_eur
    )
