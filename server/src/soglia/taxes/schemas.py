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


class SourcedTable(ResponseSchema):
    """`year` is the last year for which the figures were checked against `source`."""

    year: int
    source: str


class PurchaseRates(ResponseSchema):
    """`cadastralMultiplier` converts cadastral income to the registration tax base."""

    registration_rate_pct: float
    cadastral_multiplier: float
    loan_tax_rate_pct: float


class PurchaseRules(SourcedTable):
    """Taxes on a dwelling bought from a private seller."""

    first_home: PurchaseRates
    other_home: PurchaseRates
    luxury_categories: list[str]
    minimum_registration_tax: Euros
    fixed_taxes: Euros


class CapitalGainsRules(SourcedTable):
    """The periods in which a private seller's gain is taxed, and the optional flat rate."""

    flat_rate_pct: float
    taxable_years: int
    superbonus_taxable_years: int


class NotaryFees(SourcedTable):
    """Typical prices of the deeds."""

    sale_deed_fee: Euros
    loan_deed_fee: Euros


class AgencyFees(SourcedTable):
    """The typical commission that an estate agency charges each party, before VAT."""

    commission_pct: float
    vat_pct: float


class TaxRates(ResponseSchema):
    imu: ImuRules
    purchase: PurchaseRules
    capital_gains: CapitalGainsRules
    notary: NotaryFees
    agency: AgencyFees
