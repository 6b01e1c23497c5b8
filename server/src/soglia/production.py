"""Builds the app with its real services, and refuses to start without their settings."""

from flask import Flask
from flask_mail import Mail
from pydantic import Field, PositiveInt, ValidationError

from soglia.accounts.code_delivery import SmsGatewayCodeSender
from soglia.ai_engine import LocalAiEngine
from soglia.app import Services, create_app
from soglia.billing.configuration import BillingSettings, create_store_billing
from soglia.core.jobs import CeleryJobQueue
from soglia.core.mail import SmtpMailer
from soglia.core.settings import Settings


class CommandSettings(BillingSettings, Settings):
    """The settings of operator commands, which send no mail and queue no job."""

    mail_port: int = 25
    mail_timeout_seconds: PositiveInt = 10
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: str | None = Field(default=None, repr=False)
    # Off as in Flask-Mail, unless that would send `mail_password` unencrypted.
    mail_use_tls: bool = Field(default_factory=lambda fields: bool(fields.get("mail_password")))
    sms_gateway_address: str | None = Field(default=None, pattern=r"^\S*\{number\}\S*@\S+$")


class ServerSettings(CommandSettings):
    """The settings of gunicorn and Celery."""

    redis_url: str
    mail_server: str
    mail_default_sender: str


def load_production_settings(*, is_command: bool = False) -> CommandSettings:
    try:
        return CommandSettings() if is_command else ServerSettings()
    except ValidationError as error:
        details = "; ".join(
            f"{str(item['loc'][0]).upper()} ({item['msg'].lower()})"
            for item in error.errors()
            if item["type"] != "default_factory_not_called"
        )
        raise SystemExit(f"Set these environment variables: {details}.") from None


def create_production_app(*, is_command: bool = False) -> Flask:
    settings = load_production_settings(is_command=is_command)
    mailer = SmtpMailer()
    gateway_address = settings.sms_gateway_address
    services = Services(
        mailer=mailer,
        code_sender=SmsGatewayCodeSender(mailer, gateway_address) if gateway_address else None,
        ai_engine=LocalAiEngine(),
        billing=create_store_billing(settings),
        job_queue=CeleryJobQueue(),
        socket_async_mode="gevent",
    )
    app = create_app(settings, services)
    app.config.update({name.upper(): value for name, value in settings if name.startswith("mail_")})
    app.config["MAIL_DEBUG"] = False  # The SMTP trace would print sign-in codes.
    Mail(app)
    return app
