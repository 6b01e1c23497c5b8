import pytest

from tests.support.ai_jobs import get_wallet, list_ledger
from tests.support.sign_in import EMAIL, SignInClient
from tests.support.sockets import connect_socket, list_events


def sign_in(app):
    client = app.test_client()
    access_token = SignInClient(app).create_session()["accessToken"]
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {access_token}"
    return client


def grant_coins(app, email, count):
    return app.test_cli_runner().invoke(args=["grant-coins", "--", email, str(count)])


def test_new_account_starts_with_five_coins(app):
    assert SignInClient(app).create_session()["user"]["coinBalance"] == 5


def test_starting_coins_are_one_ledger_row_across_sign_ins(app):
    sign_in(app)

    assert list_ledger(sign_in(app)) == [("welcome", 5)]


@pytest.mark.parametrize(("coin_count", "expected_ledger"), [(0, []), (8, [("welcome", 8)])])
def test_starting_coins_follow_the_setting(app, monkeypatch, coin_count, expected_ledger):
    monkeypatch.setattr(app.extensions["settings"], "starting_coins", coin_count)

    assert list_ledger(sign_in(app)) == expected_ledger


def test_wallet_has_the_balance_and_the_costs(client):
    assert get_wallet(client) == {
        "balance": 5,
        "reserved": 0,
        "available": 5,
        "costs": {"appraisal": 3, "bill": 2, "renovation": 3, "listing": 2},
    }


def test_transactions_are_paged_newest_first(app, create_client):
    client = create_client(email=EMAIL)
    grant_coins(app, EMAIL, 10)
    grant_coins(app, EMAIL, 20)

    first_page = client.get("/coins/transactions?limit=2").json
    last_page = client.get(f"/coins/transactions?cursor={first_page['nextCursor']}").json

    assert [item["balanceAfter"] for item in first_page["items"]] == [35, 15]
    assert [item["balanceAfter"] for item in last_page["items"]] == [5]


def test_grant_credits_only_the_named_account(app, client, create_client):
    recipient = create_client(email=EMAIL)

    result = grant_coins(app, EMAIL.upper(), 7)

    assert "balance of 12" in result.output
    assert list_ledger(recipient) == [("welcome", 5), ("grant", 7)]
    assert list_ledger(client) == [("welcome", 5)]


def test_grant_invalidates_the_cached_balance(app, create_client):
    socket = connect_socket(app, create_client(email=EMAIL).access_token)

    grant_coins(app, EMAIL, 7)

    assert list_events(socket) == [("invalidate", {"tags": ["coins", "accounts"]})]


@pytest.mark.parametrize("count", [0, -3, 1.5, 10**12])
def test_grant_rejects_an_invalid_count(app, create_client, count):
    client = create_client(email=EMAIL)

    assert "Invalid value for 'COUNT'" in grant_coins(app, EMAIL, count).output
    assert client.get("/me").json["coinBalance"] == 5


def test_grant_names_an_unknown_email(app):
    assert f"No account has the email {EMAIL}" in grant_coins(app, EMAIL, 7).output
