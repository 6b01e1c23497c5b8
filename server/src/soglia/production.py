"""Builds the app with its real services, and refuses to start without their settings."""

from flask import Flask
from flask_mail import Mail
from pydantic import Field, ValidationError

from soglia.accounts.code_delivery import SmsGatewayCodeSender
from soglia.ai_engine import LocalAiEngine
from soglia.app import Services, create_app
from soglia.billing.configuration import BillingSettings, create_store_billing
from soglia.core.jobs import CeleryJobQueue
from soglia.core.mail import SmtpMailer
from soglia.core.settings import Settings


class ProductionSettings(BillingSettings, Settings):
    redis_url: str
    mail_server: str
    mail_default_sender: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: str | None = Field(default=None, repr=False)
    sms_gateway_address: str | None = Field(default=None, pattern=r"^\S*\{number\}\S*@\S+$")


def load_production_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except ValidationError as error:
        details = "; ".join(
            f"{str(item['loc'][0]).upper()} ({item['msg'].lower()})" for item in error.errors()
        )
        raise SystemExit(f"Set these environment variables: {details}.") from None


def create_production_app() -> Flask:
    settings = load_production_settings()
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
