"""The paid job that drafts a listing's text."""

from typing import Protocol, cast

from flask import current_app

from soglia.ai_jobs.handlers import JobContext, define_job
from soglia.coins.costs import PaidAction
from soglia.core.formatting import Language
from soglia.listing_drafts.facts import DraftFacts, collect_facts
from soglia.listing_drafts.schemas import DraftTone, ListingDraftRequest, ListingDraftResponse


class ListingWriter(Protocol):
    def draft_listing(
        self, facts: DraftFacts, language: Language, tone: DraftTone, seed: int
    ) -> ListingDraftResponse: ...


def _run_draft_job(context: JobContext[ListingDraftRequest]) -> ListingDraftResponse:
    writer = cast(ListingWriter, current_app.extensions["services"].ai_engine)
    context.report_progress(0.2, "surroundings")
    facts = collect_facts(context.home)
    context.report_progress(0.6, "writing")
    request = context.request
    return writer.draft_listing(facts, request.language, request.tone, context.job_id.int)


LISTING_DRAFT_JOB = define_job(PaidAction.LISTING, ListingDraftRequest, _run_draft_job)
