"""Services that replace SMTP, the SMS gateway, the app stores and Redis in development."""

import logging
import re
import threading
from dataclasses import dataclass
from typing import Any

from celery.canvas import Signature

from dev.sign_in_codes import SentCodeStore
from soglia.billing.models import Store
from soglia.billing.schemas import PurchaseRequest
from soglia.billing.verification import InvalidReceiptError, VerifiedPurchase
from soglia.core.formatting import Language
from soglia.core.mail import Email

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class LoggingMailer:
    sent_codes: SentCodeStore

    def send_email(self, email: Email) -> None:
        logger.info("Email to %s: %s\n%s", email.recipient, email.subject, email.body)
        if match := re.match(r"[0-9]{6}", email.subject):
            self.sent_codes.record_code(email.recipient, match.group())


@dataclass(frozen=True)
class LoggingCodeSender:
    sent_codes: SentCodeStore

    def send_code(self, phone: str, code: str, language: Language) -> None:
        logger.info("SMS to %s (%s): sign-in code %s", phone, language, code)
        self.sent_codes.record_code(phone, code)


class StandInBilling:
    """Accepts the receipts of the app's stand-in store: `stand-in:<productId>:<transactionId>`."""

    def list_stores(self) -> list[Store]:
        return list(Store)

    def verify_receipt(self, request: PurchaseRequest) -> VerifiedPurchase:
        match = re.fullmatch(r"stand-in:([^:]+):(.{1,200})", request.receipt)
        if match is None:
            raise InvalidReceiptError("expected stand-in:<productId>:<transactionId>")
        return VerifiedPurchase(product_id=match[1], transaction_id=match[2])


class ThreadJobQueue:
    """Runs each Celery task on a thread of the server process."""

    def submit_job(self, job: "Signature[Any]", delay_seconds: float) -> None:
        timer = threading.Timer(delay_seconds, job.apply)
        timer.daemon = True
        timer.start()
