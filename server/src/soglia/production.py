"""Builds the app with its real services, and refuses to start without their settings."""

from types import SimpleNamespace
from typing import TypeVar

from flask import Flask
from flask_mail import Mail
from pydantic import Field, PositiveInt, ValidationError
from pydantic_settings import BaseSettings

from soglia.accounts.code_delivery import SmsGatewayCodeSender
from soglia.ai_engine import LocalAiEngine
from soglia.app import Services, create_app
from soglia.appraisal import commands as appraisal_commands
from soglia.bill_reading import commands as bill_reading_commands
from soglia.billing.configuration import BillingSettings, create_store_billing
from soglia.core.database import db, parse_database_url
from soglia.core.jobs import CeleryJobQueue
from soglia.core.mail import SmtpMailer
from soglia.core.settings import Settings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class DatabaseSettings(BaseSettings):
    """The settings of `appraise-csv`."""

    model_config = Settings.model_config

    database_url: str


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
    return _load_settings(CommandSettings if is_command else ServerSettings)


def _load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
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


def create_command_app(arguments: list[str]) -> Flask:
    """Build the app for the command in `arguments`, with only the settings that it requires.

    The `flask` executable loads the app before it resolves the command, so its name is read here.
    """
    app = Flask("soglia", static_folder=None)
    if appraisal_commands.appraise_csv.name in arguments:
        database_url = _load_settings(DatabaseSettings).database_url
        app.config["SQLALCHEMY_DATABASE_URI"] = parse_database_url(database_url)
        app.extensions["services"] = SimpleNamespace(ai_engine=LocalAiEngine())
        db.init_app(app)
        app.register_blueprint(appraisal_commands.blueprint)
    elif bill_reading_commands.print_bill.name in arguments:
        app.register_blueprint(bill_reading_commands.blueprint)
    else:
        return create_production_app(is_command=True)
    return app
