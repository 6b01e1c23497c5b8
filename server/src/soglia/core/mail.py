"""Plain-text email: the interface and its SMTP implementation."""

import logging
import smtplib
import ssl
from dataclasses import dataclass
from typing import Protocol, cast

from flask import current_app
from flask_mail import Connection, Message

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send_email(self, email: Email) -> None: ...


class _VerifiedConnection(Connection):
    """Adds the timeout and certificate verification that Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        mail = self.mail
        timeout = current_app.config["MAIL_TIMEOUT_SECONDS"]
        tls_context = ssl.create_default_context()
        host: smtplib.SMTP
        if mail.use_ssl:
            host = smtplib.SMTP_SSL(mail.server, mail.port, timeout=timeout, context=tls_context)
        else:
            host = smtplib.SMTP(mail.server, mail.port, timeout=timeout)
            if mail.use_tls:
                host.starttls(context=tls_context)
        if mail.username and mail.password:
            host.login(mail.username, mail.password)
        return host


class SmtpMailer:
    """Sends through the Flask-Mail extension of the current app."""

    def send_email(self, email: Email) -> None:
        mail = current_app.extensions["mail"]
        try:
            with _VerifiedConnection(mail) as connection:
                connection.send(Message(email.subject, [email.recipient], email.body))
        except OSError as error:
            logger.error("Cannot send through MAIL_SERVER %s:%s: %s", mail.server, mail.port, error)
            raise


def get_mailer() -> Mailer:
    return cast(Mailer, current_app.extensions["services"].mailer)
