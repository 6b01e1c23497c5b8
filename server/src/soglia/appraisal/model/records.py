"""The inputs and the result of an appraisal."""

import math
from dataclasses import dataclass
from decimal import Decimal

from soglia.valuation.estimate import Estimate
from soglia.valuation.features import HomeFeatures


@dataclass(frozen=True)
class LocatedHome:
    features: HomeFeatures
    lat: float
    lng: float
    zone_id: str
    zone_eur_m2: Decimal

    @property
    def base_value(self) -> Decimal:
        return self.features.area_m2 * self.zone_eur_m2


@dataclass(frozen=True)
class Comparable:
    """A listed home. Its `zone_eur_m2` is a quotation of the same period as its price."""

    home: LocatedHome
    asking_price: Decimal

    @property
    def price_ratio(self) -> float:
        return float(self.asking_price / self.home.base_value)

    @property
    def log_ratio(self) -> float:
        return math.log(self.price_ratio)


@dataclass(frozen=True)
class Appraisal:
    """`estimate` is the likely sale value. Both ranges are 80% intervals."""

    estimate: Estimate
    asking_price: Decimal
    asking_price_low: Decimal
    asking_price_high: Decimal
    comparable_count: int
    is_in_fitted_area: bool
    median_error_pct: float
