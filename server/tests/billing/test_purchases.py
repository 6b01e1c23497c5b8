from sqlalchemy import delete

from soglia.accounts.models import User
from soglia.core.database import db
from tests.support.ai_jobs import list_ledger
from tests.support.concurrency import run_concurrently


def post_purchase(client, **fields):
    body = {"store": "app_store", "productId": "coins_10", "receipt": "transaction-1", **fields}
    return client.post("/coins/purchases", json=body)


def test_packs_are_listed_with_the_available_stores(client):
    packs = client.get("/coins/packs").json

    assert packs["items"][0] == {"productId": "coins_10", "coinCount": 10, "priceEur": 4.99}
    assert packs["stores"] == ["app_store", "google_play"]


def test_each_purchase_credits_its_pack(client):
    post_purchase(client)

    response = post_purchase(client, productId="coins_25", receipt="transaction-2")

    assert response.json == {"coinCount": 25, "balance": 40}


def test_transaction_posted_three_times_credits_once(client):
    responses = [*run_concurrently(post_purchase, [client, client]), post_purchase(client)]

    assert [response.json for response in responses] == [{"coinCount": 10, "balance": 15}] * 3
    assert list_ledger(client) == [("welcome", 5), ("purchase", 10)]


def test_transaction_of_another_account_is_a_conflict(client, create_client):
    post_purchase(create_client())

    response = post_purchase(client)

    assert (response.status_code, response.json["code"]) == (409, "purchase_of_another_account")
    assert list_ledger(client) == [("welcome", 5)]


def test_transaction_of_a_deleted_account_stays_redeemed(app, client, create_client):
    post_purchase(client)
    with app.app_context():
        db.session.execute(delete(User))
        db.session.commit()

    assert post_purchase(create_client()).status_code == 409


def test_unknown_product_credits_nothing(client):
    assert post_purchase(client, productId="coins_9000").json["code"] == "invalid_receipt"
    assert list_ledger(client) == [("welcome", 5)]


def test_store_without_a_key_is_refused(client, configure_billing):
    configure_billing()

    response = post_purchase(client)

    assert (response.status_code, response.json["code"]) == (503, "store_unavailable")
    assert client.get("/coins/packs").json["stores"] == []
