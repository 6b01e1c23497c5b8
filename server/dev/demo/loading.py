"""Creates the demo account from `homes.toml` through the product's services."""

import tomllib
from datetime import timedelta
from pathlib import Path
from random import Random
from typing import Any
from uuid import UUID, uuid4

import time_machine

from dev.cities import get_city_data_directory
from dev.demo.bills import Tariff, build_bills
from dev.demo.pictures import PictureLibrary
from soglia.accounts.service import create_user, find_user
from soglia.core.clock import get_current_time
from soglia.core.database import commit_transaction
from soglia.expenses.models import Bill, Entry
from soglia.expenses.schemas import CreateEntryRequest
from soglia.homes.children import ChildCollection
from soglia.homes.models import Home
from soglia.homes.mortgage_schemas import MortgageTermsRequest
from soglia.homes.mortgages import set_terms
from soglia.homes.schemas import CreateHomeRequest, UpdateHomeRequest
from soglia.homes.service import create_home, replace_cover, update_home
from soglia.listings.publication import listing_published, publish_listing
from soglia.listings.schemas import CreateListingRequest
from soglia.listings.service import create_listing

DEMO_EMAIL = "owner@example.com"
HOMES_PATH = Path(__file__).with_name("homes.toml")
LISTING_AGE = timedelta(days=6)

HomeDefinition = dict[str, Any]


def load_demo_account() -> None:
    """Skip an existing account, so that its edits survive a restart. Needs an app context."""
    if find_user(DEMO_EMAIL) is not None:
        return
    owner = create_user(DEMO_EMAIL)
    for definition in tomllib.loads(HOMES_PATH.read_text(encoding="utf-8"))["homes"]:
        _add_home(owner.id, definition)
    commit_transaction()


def _add_home(owner_id: UUID, definition: HomeDefinition) -> None:
    home = create_home(owner_id, CreateHomeRequest(id=uuid4(), **definition["fields"]))
    if "mortgage" in definition:
        _add_mortgage(home, definition)
    _add_expenses(home, definition)
    cover_path = get_city_data_directory() / "photos" / definition["cover_file_name"]
    if cover_path.exists():
        with cover_path.open("rb") as content:
            replace_cover(home, content)
    if "listing" in definition:
        _add_listing(home, definition)


def _add_listing(home: Home, definition: HomeDefinition) -> None:
    request = CreateListingRequest(home_id=home.id, **definition["listing"])
    with time_machine.travel(get_current_time() - LISTING_AGE), listing_published.muted():
        listing = create_listing(home.owner_id, request)
        PictureLibrary(Random(0)).add_photos(listing)
        publish_listing(listing)


def _add_mortgage(home: Home, definition: HomeDefinition) -> None:
    set_terms(home, MortgageTermsRequest(**definition["mortgage"]))
    events = UpdateHomeRequest(
        rate_changes={uuid4(): fields for fields in definition["rate_changes"]},
        prepayments={uuid4(): fields for fields in definition["prepayments"]},
    )
    update_home(home, events)


def _add_expenses(home: Home, definition: HomeDefinition) -> None:
    bills = ChildCollection(Bill, home.owner_id, home.id)
    for fields in definition["tariffs"]:
        for request in build_bills(Tariff(**fields)):
            bills.create_record(request)
    entries = ChildCollection(Entry, home.owner_id, home.id)
    for fields in definition["entries"]:
        entries.create_record(CreateEntryRequest(id=uuid4(), **fields))
