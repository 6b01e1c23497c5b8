"""Creates the demo account from `homes.toml` through the product's services."""

import tomllib
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from dev.cities import get_city_data_directory
from dev.demo.bills import Tariff, build_bills
from soglia.accounts.service import create_user, find_user
from soglia.core.database import commit_transaction
from soglia.expenses.models import Bill, Entry
from soglia.expenses.schemas import CreateEntryRequest
from soglia.homes.children import ChildCollection
from soglia.homes.models import Home
from soglia.homes.mortgage_schemas import MortgageTermsRequest
from soglia.homes.mortgages import set_terms
from soglia.homes.schemas import CreateHomeRequest, UpdateHomeRequest
from soglia.homes.service import create_home, replace_cover, update_home

DEMO_EMAIL = "owner@example.com"
HOMES_PATH = Path(__file__).with_name("homes.toml")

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
