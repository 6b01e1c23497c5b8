"""In-memory services for tests."""

from datetime import date
from decimal import Decimal

from soglia.appraisal.model.records import Appraisal
from soglia.bill_reading.reading import BillReading, Box, Period, ReadField, Source
from soglia.billing.models import Store
from soglia.billing.verification import VerifiedPurchase
from soglia.expenses.models import BillCategory
from soglia.listing_drafts.schemas import ListingDraftResponse
from soglia.valuation.estimate import Estimate, Factor, FactorName, ValuationSource, apply_deltas
from tests.support.renovation import quote_works

BILL_SOURCE = Source(1, Box(0.1, 0.2, 0.3, 0.04), "Totale da pagare 148,10 €")
FIXED_BILL_READING = BillReading(
    category=ReadField(BillCategory.GAS, BILL_SOURCE),
    amount=ReadField(Decimal("148.10"), BILL_SOURCE),
    period=ReadField(Period(date(2026, 3, 1), date(2026, 4, 30)), BILL_SOURCE),
    consumption=ReadField(Decimal(112), BILL_SOURCE),
    unit=ReadField("Smc", BILL_SOURCE),
)


class OutboxMailer:
    def __init__(self):
        self.outbox = []

    def send_email(self, email):
        self.outbox.append(email)


class OutboxCodeSender:
    def __init__(self):
        self.last_code_by_phone = {}

    def send_code(self, phone, code, language):
        self.last_code_by_phone[phone] = code


class InlineJobQueue:
    """Runs a job at once. Delayed jobs, and all jobs while `is_paused`, wait in `pending_jobs`."""

    def __init__(self):
        self.is_paused = False
        self.pending_jobs = []

    def submit_job(self, job, delay_seconds):
        if delay_seconds or self.is_paused:
            self.pending_jobs.append(job)
        else:
            job.apply(throw=True)

    def run_pending_jobs(self):
        while self.pending_jobs:
            self.pending_jobs.pop(0).apply(throw=True)


class FakeBilling:
    """Accepts every receipt, and uses it as the transaction id."""

    def list_stores(self):
        return list(Store)

    def verify_receipt(self, request):
        return VerifiedPurchase(transaction_id=request.receipt, product_id=request.product_id)


class FakeAiEngine:
    """Returns a fixed output for each kind of job."""

    def __init__(self):
        self.appraisal_deltas = {FactorName.LOCATION: 10.0, FactorName.FLOOR: -5.0}

    def appraise_home(self, home, comparables):
        deltas = self.appraisal_deltas
        value = apply_deltas(home.base_value, deltas.values())
        return Appraisal(
            estimate=Estimate(
                value=value,
                low=apply_deltas(value, [-20]),
                high=apply_deltas(value, [20]),
                factors=[Factor(name=name, delta_pct=delta) for name, delta in deltas.items()],
                source=ValuationSource.AI,
                model_version="fake",
            ),
            asking_price=apply_deltas(value, [8]),
            asking_price_low=apply_deltas(value, [-10]),
            asking_price_high=apply_deltas(value, [30]),
            comparable_count=len(comparables),
            is_in_fitted_area=True,
            median_error_pct=10.5,
        )

    def quote_renovation(self, plan, features, current_value):
        return quote_works("painting")

    def read_bill(self, content):
        return FIXED_BILL_READING

    def draft_listing(self, facts, language, tone, seed):
        return ListingDraftResponse(description="Text", language=language, tone=tone)
