"""Services that replace SMTP and Redis in development."""

import logging
import threading
from typing import Any

from celery.canvas import Signature

from soglia.core.mail import Email

logger = logging.getLogger(__name__)


class LoggingMailer:
    def send_email(self, email: Email) -> None:
        logger.info("Email to %s: %s\n%s", email.recipient, email.subject, email.body)


class ThreadJobQueue:
    """Runs each Celery task on a thread of the server process."""

    def submit_job(self, job: "Signature[Any]", delay_seconds: float) -> None:
        timer = threading.Timer(delay_seconds, job.apply)
        timer.daemon = True
        timer.start()
