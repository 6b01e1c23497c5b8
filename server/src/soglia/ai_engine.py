"""The service behind the paid jobs. Each domain declares the protocol of its own method."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Protocol

from soglia.appraisal.engine import Appraiser
from soglia.appraisal.model.appraise import compute_appraisal
from soglia.appraisal.model.records import Appraisal, Comparable, LocatedHome
from soglia.bill_reading.reader import read_bill
from soglia.bill_reading.reading import BillReading
from soglia.bill_reading.service import BillReader
from soglia.core.formatting import Language
from soglia.listing_drafts.facts import DraftFacts
from soglia.listing_drafts.job import ListingWriter
from soglia.listing_drafts.schemas import DraftTone, ListingDraftResponse
from soglia.listing_drafts.writer import write_draft
from soglia.renovation.job import RenovationQuoter
from soglia.renovation.plan import RenovationPlan
from soglia.renovation.quote import Quote, compute_quote
from soglia.valuation.features import HomeFeatures


class AiEngine(Appraiser, BillReader, ListingWriter, RenovationQuoter, Protocol):
    """One method per kind of job."""


class LocalAiEngine:
    """Runs the domains' own models in the calling process."""

    def appraise_home(self, home: LocatedHome, comparables: Sequence[Comparable]) -> Appraisal:
        return compute_appraisal(home, comparables)

    def quote_renovation(
        self, plan: RenovationPlan, features: HomeFeatures, current_value: Decimal | None
    ) -> Quote:
        return compute_quote(plan, features, current_value)

    def read_bill(self, content: bytes) -> BillReading:
        return read_bill(content)

    def draft_listing(
        self, facts: DraftFacts, language: Language, tone: DraftTone, seed: int
    ) -> ListingDraftResponse:
        return write_draft(facts, language, tone, seed)
