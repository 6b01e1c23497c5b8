"""In-memory services for tests."""

from soglia.billing.models import Store
from soglia.billing.verification import VerifiedPurchase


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
