"""The application factory. Each entry point passes its own settings and services."""

from dataclasses import dataclass
from typing import Literal

from flask import Flask
from flask_compress import Compress
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from soglia.account_data import routes as account_data_routes
from soglia.accounts import commands as accounts_commands
from soglia.accounts import routes as accounts_routes
from soglia.accounts.authentication import jwt_manager
from soglia.accounts.code_delivery import CodeSender
from soglia.accounts.service import user_created
from soglia.accounts.sockets import register_socket_handlers
from soglia.accounts.tasks import schedule_sign_in_cleanup
from soglia.addresses import routes as addresses_routes
from soglia.ai_engine import AiEngine
from soglia.ai_jobs import routes as ai_jobs_routes
from soglia.ai_jobs.tasks import schedule_timeout_check
from soglia.alerts import routes as alerts_routes
from soglia.appraisal import commands as appraisal_commands
from soglia.appraisal import routes as appraisal_routes
from soglia.bill_reading import commands as bill_reading_commands
from soglia.bill_reading import routes as bill_reading_routes
from soglia.billing import routes as billing_routes
from soglia.billing.verification import Billing
from soglia.buyers import routes as buyers_routes
from soglia.buyers.tasks import request_price_cut_scan, request_publication_scan
from soglia.chats import routes as chats_routes
from soglia.chats.blocks import user_blocked
from soglia.chats.threads import invalidate_home_threads
from soglia.cities import routes as cities_routes
from soglia.city_import import commands as city_import_commands
from soglia.coins import commands as coins_commands
from soglia.coins import routes as coins_routes
from soglia.coins.ledger import grant_starting_coins
from soglia.core import health
from soglia.core.database import db, parse_database_url
from soglia.core.errors import register_error_handlers
from soglia.core.headers import add_common_headers
from soglia.core.jobs import JobQueue, configure_jobs
from soglia.core.mail import Mailer
from soglia.core.paths import MIGRATIONS_DIRECTORY
from soglia.core.rate_limits import RequestLimiter
from soglia.core.realtime import configure_realtime
from soglia.core.settings import Settings
from soglia.expenses import routes as expenses_routes
from soglia.file_sweep.tasks import schedule_file_sweep
from soglia.homes import routes as homes_routes
from soglia.homes.service import home_changed, home_deleting
from soglia.listing_drafts import routes as listing_drafts_routes
from soglia.listings import routes as listings_routes
from soglia.listings.home_sync import update_open_listing, withdraw_listings
from soglia.listings.publication import listing_closing, listing_price_cut, listing_published
from soglia.maps import routes as maps_routes
from soglia.market import routes as market_routes
from soglia.market_pulse import routes as market_pulse_routes
from soglia.moderation import routes as moderation_routes
from soglia.neighbourhoods import routes as neighbourhoods_routes
from soglia.passports import routes as passports_routes
from soglia.passports.tasks import schedule_image_deletion
from soglia.price_checks import routes as price_checks_routes
from soglia.renovation import routes as renovation_routes
from soglia.sales import routes as sales_routes
from soglia.sales.offers import close_listing_offers
from soglia.taxes import routes as taxes_routes
from soglia.value_watch import commands as value_watch_commands
from soglia.value_watch.tasks import schedule_daily_check
from soglia.vault import routes as vault_routes
from soglia.vault.documents import delete_home_documents
from soglia.visits import routes as visits_routes
from soglia.visits.tasks import request_seller_visit_checks, request_visit_checks

DEFAULT_MAX_BODY_BYTES = 1024 * 1024

BLUEPRINTS = (
    account_data_routes.blueprint,
    accounts_commands.blueprint,
    accounts_routes.blueprint,
    addresses_routes.blueprint,
    ai_jobs_routes.blueprint,
    alerts_routes.blueprint,
    appraisal_commands.blueprint,
    appraisal_routes.blueprint,
    bill_reading_commands.blueprint,
    bill_reading_routes.blueprint,
    billing_routes.blueprint,
    buyers_routes.blueprint,
    chats_routes.blueprint,
    cities_routes.blueprint,
    city_import_commands.blueprint,
    coins_commands.blueprint,
    coins_routes.blueprint,
    expenses_routes.blueprint,
    health.blueprint,
    homes_routes.blueprint,
    listing_drafts_routes.blueprint,
    listings_routes.blueprint,
    maps_routes.blueprint,
    market_routes.blueprint,
    market_pulse_routes.blueprint,
    moderation_routes.blueprint,
    neighbourhoods_routes.blueprint,
    passports_routes.blueprint,
    price_checks_routes.blueprint,
    renovation_routes.blueprint,
    sales_routes.blueprint,
    taxes_routes.blueprint,
    value_watch_commands.blueprint,
    vault_routes.blueprint,
    visits_routes.blueprint,
)


@dataclass(frozen=True)
class Services:
    """Everything that differs between production, development and tests."""

    mailer: Mailer
    code_sender: CodeSender | None
    ai_engine: AiEngine
    billing: Billing
    job_queue: JobQueue
    socket_async_mode: Literal["gevent", "threading"]


def create_app(settings: Settings, services: Services) -> Flask:
    app = Flask("soglia", static_folder=None)
    app.extensions.update(settings=settings, services=services)
    app.extensions["request_limiter"] = RequestLimiter(settings.redis_url)
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        SQLALCHEMY_DATABASE_URI=parse_database_url(settings.database_url),
        MAX_CONTENT_LENGTH=DEFAULT_MAX_BODY_BYTES,
    )

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Compress(app)
    jwt_manager.init_app(app)
    configure_jobs(app, settings)
    _schedule_periodic_jobs()
    configure_realtime(app, services.socket_async_mode, settings.redis_url)
    register_socket_handlers()
    _connect_signals()

    register_error_handlers(app)
    app.after_request(add_common_headers)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)

    proxy_count = settings.trusted_proxy_count
    # Flask documents this assignment as the way to apply middleware.
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def _schedule_periodic_jobs() -> None:
    schedule_daily_check()
    schedule_file_sweep()
    schedule_image_deletion()
    schedule_sign_in_cleanup()
    schedule_timeout_check()


def _connect_signals() -> None:
    """A signal lets a domain trigger work in one above it, which it cannot import."""
    user_created.connect(grant_starting_coins)
    home_changed.connect(update_open_listing)
    home_deleting.connect(withdraw_listings)
    home_deleting.connect(invalidate_home_threads)
    home_deleting.connect(delete_home_documents)
    listing_closing.connect(close_listing_offers)
    listing_published.connect(request_publication_scan)
    listing_price_cut.connect(request_price_cut_scan)
    listing_closing.connect(request_seller_visit_checks)
    user_blocked.connect(request_visit_checks)
