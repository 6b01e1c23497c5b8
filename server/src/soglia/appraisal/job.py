"""The paid job that appraises a home and stores the result as its latest valuation."""

from dataclasses import asdict
from http import HTTPStatus
from uuid import UUID

from soglia.ai_jobs.handlers import JobContext, JobFailedError, define_job
from soglia.ai_jobs.schemas import JobRequest
from soglia.appraisal.engine import get_appraiser
from soglia.appraisal.inputs import build_located_home, find_comparables, summarize_comparable
from soglia.appraisal.model.records import Appraisal, LocatedHome
from soglia.appraisal.schemas import PartialAppraisal
from soglia.cities.models import Zone
from soglia.coins.costs import PaidAction
from soglia.core.database import db
from soglia.core.errors import ApiError
from soglia.core.realtime import invalidate_user_caches
from soglia.homes.appraisal_models import AppraisalRecord
from soglia.homes.models import Home, Valuation
from soglia.homes.schemas import AppraisalComparable, ValuationFactor, ValuationResponse
from soglia.listings.home_sync import copy_zones_and_estimates
from soglia.valuation.estimate import Factor, round_to_euro


def _check_zone_price(home: Home, _request: JobRequest) -> None:
    if build_located_home(home) is None:
        raise ApiError(HTTPStatus.CONFLICT, "no_zone_price", f"Home {home.id} has no zone price")


def _run_appraisal(context: JobContext[JobRequest]) -> ValuationResponse:
    model_input = build_located_home(context.home)
    if model_input is None:
        raise JobFailedError("no_zone_price")
    comparables = find_comparables(context.home.owner_id, model_input)
    summaries = [summarize_comparable(model_input, comparable) for comparable in comparables]
    appraisal = get_appraiser().appraise_home(model_input, comparables)
    _report_factors(context, model_input, appraisal.estimate.factors)

    home = context.lock_home()
    if home.zone is None or build_located_home(home) != model_input:
        raise JobFailedError("home_changed")
    valuation = _record_appraisal(context.job_id, home, home.zone, appraisal, summaries)
    copy_zones_and_estimates([home.id])
    invalidate_user_caches([home.owner_id], "homes", "appraisal")
    return ValuationResponse.model_validate(valuation)


def _report_factors(
    context: JobContext[JobRequest], home: LocatedHome, factors: list[Factor]
) -> None:
    for count, factor in enumerate(factors, start=1):
        partial_result = PartialAppraisal(
            base_value=round_to_euro(home.base_value),
            zone_eur_m2=home.zone_eur_m2,
            factors=[ValuationFactor(**reported) for reported in factors[:count]],
            pending_factor_names=[pending["name"] for pending in factors[count:]],
        )
        context.report_progress(count / len(factors), factor["name"], partial_result)


def _record_appraisal(
    job_id: UUID,
    home: Home,
    zone: Zone,
    appraisal: Appraisal,
    comparables: list[AppraisalComparable],
) -> Valuation:
    valuation = Valuation(
        id=job_id,
        home_id=home.id,
        area_m2=home.area_m2,
        zone_eur_m2=zone.median_eur_m2,
        semester=zone.semester,
        asking_price=appraisal.asking_price,
        asking_price_low=appraisal.asking_price_low,
        asking_price_high=appraisal.asking_price_high,
        appraisal=AppraisalRecord(
            id=job_id,
            home_id=home.id,
            address=home.address,
            zone_name=zone.name,
            features=home.features,
            comparable_count=appraisal.comparable_count,
            comparables=[item.model_dump(mode="json", by_alias=False) for item in comparables],
            is_in_fitted_area=appraisal.is_in_fitted_area,
            median_error_pct=appraisal.median_error_pct,
        ),
        **asdict(appraisal.estimate),
    )
    db.session.add(valuation)
    db.session.flush()
    return valuation


APPRAISAL_JOB = define_job(
    PaidAction.APPRAISAL, JobRequest, _run_appraisal, precheck=_check_zone_price
)
