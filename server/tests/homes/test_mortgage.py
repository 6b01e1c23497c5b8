from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.homes import create_home, update_home

pytestmark = pytest.mark.usefixtures("sample_rome")

TERMS = {"principal": 200_000, "annualRatePct": 3.125, "termMonths": 300, "startDate": "2022-01-31"}
RATE_CHANGE = {"date": "2023-01-31", "annualRatePct": 4.0625}
PREPAYMENT = {"date": "2024-05-02", "amount": 20_000.5, "keeps": "payment"}
EVENT_ID = str(uuid4())


def put_terms(client, home, **fields):
    return client.put(f"/homes/{home['id']}/mortgage", json=TERMS | fields)


def get_mortgage(client, home):
    return client.get(f"/homes/{home['id']}").json["mortgage"]


def create_mortgaged_home(client, event_id=EVENT_ID):
    home = put_terms(client, create_home(client)).json
    return update_home(
        client, home, rateChanges={event_id: RATE_CHANGE}, prepayments={event_id: PREPAYMENT}
    )


def test_a_mortgage_is_stored_with_its_events(client):
    assert get_mortgage(client, create_mortgaged_home(client)) == TERMS | {
        "rateChanges": [{"id": EVENT_ID, **RATE_CHANGE}],
        "prepayments": [{"id": EVENT_ID, **PREPAYMENT}],
    }


def test_new_terms_keep_the_events(client):
    home = create_mortgaged_home(client)

    put_terms(client, home, termMonths=240)

    assert get_mortgage(client, home) == home["mortgage"] | {"termMonths": 240}


def test_concurrently_added_events_are_all_kept(client):
    home = put_terms(client, create_home(client)).json
    changes = [{str(uuid4()): PREPAYMENT} for _ in range(4)]

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda change: update_home(client, home, prepayments=change), changes))

    assert len(get_mortgage(client, home)["prepayments"]) == 4


def test_a_repeated_event_id_replaces_the_event(client):
    home = create_mortgaged_home(client)

    update_home(client, home, prepayments={EVENT_ID: PREPAYMENT | {"amount": 5}})

    assert [event["amount"] for event in get_mortgage(client, home)["prepayments"]] == [5]


def test_a_deleted_event_is_not_restored_by_a_replay(client):
    home = update_home(client, create_mortgaged_home(client), prepayments={EVENT_ID: None})

    response = client.patch(f"/homes/{home['id']}", json={"prepayments": {EVENT_ID: PREPAYMENT}})

    assert (response.status_code, response.json["code"]) == (409, "gone")
    assert get_mortgage(client, home)["prepayments"] == []


def test_an_event_without_a_mortgage_is_a_conflict(client):
    home = create_home(client)

    response = client.patch(f"/homes/{home['id']}", json={"rateChanges": {EVENT_ID: RATE_CHANGE}})

    assert response.status_code == 409


def test_deleting_a_mortgage_deletes_its_events(client):
    home = create_mortgaged_home(client)

    assert client.delete(f"/homes/{home['id']}/mortgage").json["mortgage"] is None
    assert put_terms(client, home).json["mortgage"]["prepayments"] == []


def test_a_mortgaged_home_can_be_deleted(client):
    assert client.delete(f"/homes/{create_mortgaged_home(client)['id']}").status_code == 204


def test_has_no_mortgage_is_false_while_there_is_a_mortgage(client):
    home = create_home(client, hasNoMortgage=True)

    assert put_terms(client, home).json["hasNoMortgage"] is False
    assert update_home(client, home, hasNoMortgage=True)["hasNoMortgage"] is False


@pytest.mark.parametrize(
    ("field", "value"),
    [("principal", 0), ("annualRatePct", 31), ("termMonths", 601), ("startDate", "0022-01-31")],
)
def test_invalid_terms_name_their_field(client, field, value):
    assert list(put_terms(client, create_home(client), **{field: value}).json["fields"]) == [field]


def test_another_users_mortgage_is_not_found(client, create_client):
    home = create_mortgaged_home(create_client())

    assert put_terms(client, home).status_code == 404
    assert client.delete(f"/homes/{home['id']}/mortgage").status_code == 404


def test_the_query_count_of_the_list_is_constant_with_mortgages(client, record_queries):
    for _ in range(5):
        create_mortgaged_home(client, str(uuid4()))

    with record_queries() as statements:
        client.get("/homes")

    assert len(statements) == 6
