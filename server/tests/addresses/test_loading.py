import pytest

from soglia.addresses.loading import AddressRow, replace_city_addresses
from soglia.core.database import commit_transaction, roll_back_transaction

pytestmark = pytest.mark.usefixtures("streets")

ROW = AddressRow("VIA GIULIA", "1", 41.894, 12.47)


def load_rows(app, rows, display_names=None):
    with app.app_context():
        entrance_count = replace_city_addresses("H501", rows, display_names)
        commit_transaction()
    return entrance_count


def test_reload_replaces_the_searched_streets(app, search_addresses):
    load_rows(app, [ROW])
    assert search_addresses("giulia")["items"]
    load_rows(app, [ROW._replace(street="VIA MARGUTTA")])
    assert search_addresses("giulia")["items"] == []


def test_rollback_keeps_the_previous_addresses(app, search_addresses):
    load_rows(app, [ROW])
    with app.app_context():
        replace_city_addresses("H501", [ROW._replace(street="VIA MARGUTTA")])
        roll_back_transaction()
    assert search_addresses("giulia 1")["items"][0]["precision"] == "exact"


def test_spellings_of_one_house_number_load_once(app):
    assert load_rows(app, [ROW._replace(house_number=text) for text in ("4A", "4/a", " 4 A")]) == 1


def test_display_name_is_searchable(app, search_addresses):
    load_rows(app, [ROW], {"VIA GIULIA": "Strada Papale"})
    assert search_addresses("papale 1")["items"][0]["address"] == "Strada Papale 1"
