"""Development entry point: prepares the database, then serves the API with its stand-ins."""

import logging

import click
from flask_migrate import upgrade
from werkzeug.serving import is_running_from_reloader

from dev.app import create_app
from dev.cities import load_development_cities
from dev.databases import get_database_url, prepare_database
from dev.demo.buyer import BUYER_EMAIL, load_demo_buyer
from dev.demo.chats import load_demo_chats
from dev.demo.loading import DEMO_EMAIL, load_demo_account
from dev.demo.market import SELLER_EMAILS, load_demo_market
from dev.demo.moderation import MODERATOR_EMAIL, load_demo_moderation
from soglia.core.realtime import socketio


@click.command()
@click.option("--host", default="127.0.0.1")
@click.option("--port", type=int, required=True)
@click.option("--end-to-end", is_flag=True, help="Serve a new database for the end-to-end flows.")
def run_server(host: str, port: int, end_to_end: bool) -> None:
    logging.basicConfig(level=logging.WARNING, format="%(message)s")
    logging.getLogger("dev").setLevel(logging.WARNING if end_to_end else logging.INFO)
    logging.getLogger("werkzeug").setLevel(logging.ERROR)

    database_suffix = "_e2e" if end_to_end else ""
    app = create_app(database_suffix)
    if not is_running_from_reloader():
        prepare_database(get_database_url(database_suffix), reset=end_to_end)
        with app.app_context():
            upgrade()
            load_development_cities()
            if not end_to_end:
                load_demo_account()
                load_demo_market()
                load_demo_buyer()
                load_demo_chats()
                load_demo_moderation()
                emails = f"{DEMO_EMAIL}, {BUYER_EMAIL}, {SELLER_EMAILS[0]} or {MODERATOR_EMAIL}"
                click.echo(f"Demo accounts: sign in as {emails}; the code is printed here")
    socketio.run(app, host, port, use_reloader=not end_to_end, allow_unsafe_werkzeug=True)


if __name__ == "__main__":
    run_server()
