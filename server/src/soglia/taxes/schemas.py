"""The typed contents of `data/tax_rates.toml`, which are also the response body."""

from soglia.core.schemas import Euros, ResponseSchema


class MunicipalImuRate(ResponseSchema):
    """`mainResidenceRatePct` applies to a main residence in a luxury category."""

    city_id: str
    year: int
    source: str
    standard_rate_pct: float
    main_residence_rate_pct: float


class ImuRules(ResponseSchema):
    """The national parameters of the municipal property tax, and each municipality's rates."""

    source: str
    revaluation_pct: float
    multiplier: int
    luxury_categories: list[str]
    main_residence_credit: Euros
    municipal_rates: list[MunicipalImuRate]


class TaxRates(ResponseSchema):
    imu: ImuRules
