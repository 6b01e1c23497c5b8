"""The paid job that computes and saves a quote."""

from decimal import Decimal
from typing import Protocol, cast

from flask import current_app

from soglia.ai_jobs.handlers import JobContext, define_job
from soglia.coins.costs import PaidAction
from soglia.core.database import db
from soglia.core.realtime import invalidate_user_caches
from soglia.renovation.models import RenovationQuote
from soglia.renovation.plan import RenovationPlan
from soglia.renovation.quote import Quote
from soglia.renovation.schemas import QuoteResponse, RenovationRequest
from soglia.valuation.features import HomeFeatures


class RenovationQuoter(Protocol):
    def quote_renovation(
        self, plan: RenovationPlan, features: HomeFeatures, current_value: Decimal | None
    ) -> Quote: ...


def _run_renovation_job(context: JobContext[RenovationRequest]) -> QuoteResponse:
    quoter = cast(RenovationQuoter, current_app.extensions["services"].ai_engine)
    plan = RenovationPlan.model_validate(context.request)
    valuation = context.home.valuation
    current_value = valuation.value if valuation else None
    quote = quoter.quote_renovation(plan, context.home.features, current_value)
    context.report_progress(0.8, "saving")

    home = context.lock_home()
    content = quote.model_dump(mode="json", by_alias=False)
    record = RenovationQuote(id=context.job_id, home_id=home.id, content=content)
    db.session.add(record)
    db.session.flush()
    invalidate_user_caches([home.owner_id], f"homes/{home.id}/renovation-quotes")
    return QuoteResponse.from_record(record)


RENOVATION_JOB = define_job(PaidAction.RENOVATION, RenovationRequest, _run_renovation_job)
