from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.expenses import build_bill_body, build_entry_body
from tests.support.homes import create_home

BODY_BUILDERS = {"bills": build_bill_body, "entries": build_entry_body}


@pytest.fixture(params=BODY_BUILDERS)
def collection_name(request):
    return request.param


@pytest.fixture
def build_body(collection_name):
    return BODY_BUILDERS[collection_name]


@pytest.fixture
def path(home_path, collection_name):
    return f"{home_path}/{collection_name}"


@pytest.fixture
def stored_body(client, path, build_body):
    body = build_body()
    assert client.post(path, json=body).status_code == 201
    return body


def get_write_statuses(client, path, body):
    return {
        client.post(path, json=body).status_code,
        client.patch(f"{path}/{body['id']}", json={"amount": 1}).status_code,
        client.delete(f"{path}/{body['id']}").status_code,
    }


def test_pages_list_records_in_creation_order(client, path, build_body):
    records = [client.post(path, json=build_body()).json for _ in range(3)]

    first_page = client.get(path, query_string={"limit": 2}).json
    last_page = client.get(path, query_string={"cursor": first_page["nextCursor"]}).json

    assert first_page["items"] + last_page["items"] == records


def test_the_query_count_of_a_list_is_constant(client, path, build_body, record_queries):
    with record_queries() as empty_list_statements:
        client.get(path)
    for _ in range(3):
        client.post(path, json=build_body())

    with record_queries() as statements:
        client.get(path)

    assert len(statements) == len(empty_list_statements)


def test_concurrent_creates_with_one_id_store_one_record(client, path, build_body):
    body = build_body()

    with ThreadPoolExecutor(4) as executor:
        records = list(executor.map(lambda _: client.post(path, json=body).json, range(4)))

    assert records == client.get(path).json["items"] * 4


def test_a_replayed_create_keeps_later_edits(client, path, stored_body):
    client.patch(f"{path}/{stored_body['id']}", json={"amount": 87.45})

    assert client.post(path, json=stored_body).json["amount"] == 87.45


def test_a_patch_keeps_the_omitted_fields(client, path, stored_body):
    [record] = client.get(path).json["items"]

    client.patch(f"{path}/{stored_body['id']}", json={"amount": 0})

    assert client.get(path).json["items"] == [{**record, "amount": 0}]


@pytest.mark.parametrize("amount", [-0.01, 1.234, 10_000_001, None])
def test_an_invalid_amount_is_refused(client, path, stored_body, amount):
    response = client.patch(f"{path}/{stored_body['id']}", json={"amount": amount})

    assert (response.status_code, list(response.json["fields"])) == (422, ["amount"])


def test_a_deleted_record_stays_deleted(client, path, stored_body):
    client.delete(f"{path}/{stored_body['id']}")

    assert get_write_statuses(client, path, stored_body) == {410}
    assert client.get(path).json["items"] == []


def test_writes_under_a_deleted_home_are_gone(client, home_path, path, stored_body, build_body):
    assert client.delete(home_path).status_code == 204

    assert get_write_statuses(client, path, stored_body) == {410}
    assert client.post(path, json=build_body()).status_code == 410


def test_another_user_finds_nothing(create_client, path, stored_body):
    other_client = create_client()

    assert other_client.get(path).status_code == 404
    assert get_write_statuses(other_client, path, stored_body) == {404}


def test_a_record_is_not_reachable_through_another_home(
    create_client, collection_name, stored_body
):
    other_client = create_client()
    other_home = create_home(other_client, lat=None, lng=None)
    other_path = f"/homes/{other_home['id']}/{collection_name}"

    assert get_write_statuses(other_client, other_path, stored_body) == {404}
