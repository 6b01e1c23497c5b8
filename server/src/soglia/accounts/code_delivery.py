"""Delivers a sign-in code by email or SMS, in the user's language."""

from dataclasses import dataclass
from typing import Protocol, cast

from flask import current_app

from soglia.accounts.identifiers import is_email
from soglia.core.formatting import Language
from soglia.core.mail import Email, Mailer, get_mailer

_HEADLINES: dict[Language, str] = {
    "en": "{code} is your Soglia sign-in code",
    "it": "{code} è il tuo codice di accesso a Soglia",
}
_INSTRUCTIONS: dict[Language, str] = {
    "en": "It is valid for 10 minutes. Never share it with anyone.",
    "it": "Vale 10 minuti. Non comunicarlo a nessuno.",
}
_EMAIL_FOOTERS: dict[Language, str] = {
    "en": "If you didn’t ask for this code, you can ignore this email.",
    "it": "Se non hai richiesto tu il codice, puoi ignorare questa email.",
}


class CodeSender(Protocol):
    def send_code(self, phone: str, code: str, language: Language) -> None: ...


@dataclass(frozen=True)
class SmsGatewayCodeSender:
    """Sends through an email-to-SMS gateway.

    `{number}` in `address_template` becomes the E.164 number without its plus sign.
    """

    mailer: Mailer
    address_template: str

    def send_code(self, phone: str, code: str, language: Language) -> None:
        recipient = self.address_template.replace("{number}", phone.removeprefix("+"))
        self.mailer.send_email(Email(recipient, "Soglia", _format_message(code, language)))


def get_code_sender() -> CodeSender | None:
    """Return None where phone sign-in is not configured."""
    return cast(CodeSender | None, current_app.extensions["services"].code_sender)


def deliver_code(identifier: str, code: str, language: Language) -> None:
    if is_email(identifier):
        subject = _HEADLINES[language].format(code=code)
        body = f"{_format_message(code, language)}\n\n{_EMAIL_FOOTERS[language]}"
        get_mailer().send_email(Email(identifier, subject, body))
    elif code_sender := get_code_sender():
        code_sender.send_code(identifier, code, language)
    else:
        raise RuntimeError("SMS_GATEWAY_ADDRESS is set for the server but not for this worker")


def _format_message(code: str, language: Language) -> str:
    return f"{_HEADLINES[language].format(code=code)}. {_INSTRUCTIONS[language]}"
