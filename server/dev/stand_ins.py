"""Services that replace SMTP, the SMS gateway and Redis in development."""

import logging
import re
import threading
from dataclasses import dataclass
from typing import Any

from celery.canvas import Signature

from dev.sign_in_codes import SentCodeStore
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


class ThreadJobQueue:
    """Runs each Celery task on a thread of the server process."""

    def submit_job(self, job: "Signature[Any]", delay_seconds: float) -> None:
        timer = threading.Timer(delay_seconds, job.apply)
        timer.daemon = True
        timer.start()
