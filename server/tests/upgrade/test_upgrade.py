from hashlib import md5
from pathlib import Path
from uuid import UUID

import pytest
from flask_jwt_extended import create_access_token
from flask_migrate import downgrade, upgrade
from sqlalchemy import text

from soglia.core.database import db
from tests.support.sales import start_sale

ROWS_PATH = Path(__file__).with_name("rows_0001.sql")


def compute_id(name):
    return str(UUID(md5(name.encode()).hexdigest()))


def create_stored_client(app, name):
    client = app.test_client()
    with app.app_context():
        access_token = create_access_token(compute_id(name))
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {access_token}"
    return client


def get_json(client, path):
    response = client.get(path)
    assert response.status_code == 200, response.json
    return response.json


def assert_fields(record, **expected):
    assert {name: record[name] for name in expected} == expected


@pytest.fixture(autouse=True)
def upgrade_stored_rows(app, zone_at_4000):
    with app.app_context():
        downgrade(revision="0001")
        try:
            with db.engine.begin() as connection:
                for statement in ROWS_PATH.read_text().split(";"):
                    connection.execute(text(statement), {"zone_id": zone_at_4000})
        finally:
            upgrade()


@pytest.fixture
def seller(app):
    return create_stored_client(app, "seller")


@pytest.fixture
def buyer(app):
    return create_stored_client(app, "buyer")


def test_only_a_home_whose_latest_listing_is_sold_is_marked(seller):
    homes = get_json(seller, "/homes")["items"]

    assert {home["id"]: (home["soldOn"], home["soldPriceEur"]) for home in homes} == {
        compute_id("listed home"): (None, None),
        compute_id("relisted home"): (None, None),
        compute_id("sold home"): ("2026-07-01", 285_000),
    }


def test_a_migrated_sale_can_be_undone(seller):
    assert seller.delete(f"/homes/{compute_id('sold home')}/sale").json["soldOn"] is None
    assert get_json(seller, f"/me/listings/{compute_id('sold listing')}")["status"] == "paused"


def test_the_sellers_records_are_unchanged(seller):
    path = f"/homes/{compute_id('sold home')}"

    home = get_json(seller, path)
    [bill], [entry], [document] = (
        get_json(seller, f"{path}/{name}")["items"] for name in ("bills", "entries", "documents")
    )

    assert_fields(home, address="Via del Pigneto 83", areaM2=80, purchaseDate="2019-05-31")
    assert_fields(home["valuation"], value=336_000, factors=[{"name": "floor", "deltaPct": 5}])
    assert_fields(home["mortgage"], principal=200_000, annualRatePct=3, termMonths=300)
    assert_fields(bill, amount=87.45, periodStart="2026-01-15", periodEnd="2026-03-14")
    assert_fields(entry, amount=950, date="2025-01-31", recurrence="monthly")
    assert_fields(document, title="Rogito", wrappedKey="ZmlsZSBrZXk=")
    assert_fields(get_json(seller, "/vault/keys"), wrappedKeys="d3JhcHBlZA==")
    assert_fields(get_json(seller, "/me"), email="giulia@example.com", coinBalance=5)
    assert [item["delta"] for item in get_json(seller, "/coins/transactions")["items"]] == [5]
    assert len(get_json(seller, "/me/listings")["items"]) == 4


def test_the_buyers_records_are_unchanged(buyer):
    [favourite] = get_json(buyer, "/favourites")["items"]
    [chat] = get_json(buyer, "/chats")["items"]
    [message] = get_json(buyer, f"/chats/{chat['id']}/messages")["items"]

    assert favourite["note"] == "Near the metro"
    assert_fields(favourite["listing"], status="active", priceEur=300_000)
    assert_fields(message, kind="text", body="È disponibile?", event=None)


def test_a_stored_thread_can_start_a_sale(seller, buyer):
    assert start_sale(seller, buyer, {"id": compute_id("thread")})["status"] == "in_progress"
