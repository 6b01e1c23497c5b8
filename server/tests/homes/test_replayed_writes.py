from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.homes import build_home_body, create_home, list_valuations, update_home

pytestmark = pytest.mark.usefixtures("sample_rome")


def create_deleted_home(client):
    home = create_home(client)
    client.delete(f"/homes/{home['id']}")
    return home


def test_a_replayed_create_keeps_later_edits(client):
    edited_home = update_home(client, create_home(client), areaM2=95)

    assert create_home(client, id=edited_home["id"]) == edited_home


def test_concurrent_creates_store_one_home_with_one_valuation(client):
    body = build_home_body()

    with ThreadPoolExecutor(4) as executor:
        homes = list(executor.map(lambda _: create_home(client, **body), range(4)))

    assert len(client.get("/homes").json["items"]) == 1
    assert [home["valuation"] for home in homes] == list_valuations(client, body) * 4


def test_concurrent_edits_of_different_fields_all_reach_the_estimate(client):
    home = create_home(client)
    changes = {"areaM2": 95, "rooms": 4, "floor": 4, "condition": "renovated"}

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda name: update_home(client, home, **{name: changes[name]}), changes))

    edited_home = client.get(f"/homes/{home['id']}").json
    assert edited_home.items() >= changes.items()
    assert edited_home["valuation"]["value"] == create_home(client, **changes)["valuation"]["value"]


def test_a_replayed_create_does_not_restore_a_deleted_home(client):
    home = create_deleted_home(client)

    response = client.post("/homes", json=build_home_body(id=home["id"]))

    assert (response.status_code, response.json["code"]) == (410, "gone")
    assert client.get("/homes").json["items"] == []


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_a_write_to_a_deleted_home_is_gone(client, method):
    home = create_deleted_home(client)

    assert client.open(f"/homes/{home['id']}", method=method, json={"rooms": 3}).status_code == 410


@pytest.mark.parametrize("create_other_home", [create_home, create_deleted_home])
def test_creating_a_home_with_another_users_id_is_not_found(
    client, create_client, create_other_home
):
    home = create_other_home(create_client())

    assert client.post("/homes", json=build_home_body(id=home["id"])).status_code == 404


def test_the_id_of_a_rejected_create_can_be_used_again(client):
    body = build_home_body(areaM2=8)
    client.post("/homes", json=body)

    assert create_home(client, id=body["id"])["areaM2"] == 80
