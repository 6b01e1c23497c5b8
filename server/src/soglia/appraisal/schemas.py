"""Response bodies of the appraisal job and of the model's accuracy."""

from soglia.ai_jobs.schemas import JobResponse
from soglia.core.schemas import Euros, ResponseSchema
from soglia.homes.schemas import ValuationFactor, ValuationResponse
from soglia.valuation.estimate import FactorName


class PartialAppraisal(ResponseSchema):
    """`factors` are those reported so far, in order; `pendingFactorNames` follow them."""

    base_value: Euros
    zone_eur_m2: Euros
    factors: list[ValuationFactor]
    pending_factor_names: list[FactorName]


class AppraisalJobResponse(JobResponse[ValuationResponse, PartialAppraisal]):
    pass


class ComparableCount(ResponseSchema):
    count: int


class AccuracyResponse(ResponseSchema):
    """Cross-validated against the asking prices of `listingCount` listings of `dataYear`."""

    median_error_pct: float
    zone_price_error_pct: float
    range_coverage_pct: float
    listing_count: int
    data_year: int
