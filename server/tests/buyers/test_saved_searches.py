import pytest

from soglia.buyers.saved_searches import MAX_SAVED_SEARCH_COUNT
from tests.support.buyers import build_search_body, save_search


def list_searches(client):
    return client.get("/saved-searches").json["items"]


def test_filters_are_returned_as_they_were_saved(client):
    stroke = [[12.46, 41.88], [12.5, 41.92], [12.5, 41.88], [12.46, 41.92]]
    filters = {
        "maxPriceEur": 350_000,
        "minFloor": 0,
        "minEnergyClass": "C",
        "drawnArea": {"type": "Polygon", "coordinates": [stroke]},
    }
    save_search(client, filters)

    saved_filters = list_searches(client)[0]["filters"]

    assert {name: value for name, value in saved_filters.items() if value is not None} == filters


def test_an_update_keeps_the_omitted_fields(client):
    search = save_search(client)

    client.patch(f"/saved-searches/{search['id']}", json={"alert": False})

    [stored_search] = list_searches(client)
    assert (stored_search["name"], stored_search["alert"]) == (search["name"], False)


def test_a_replayed_create_keeps_a_later_rename(client):
    search = save_search(client)
    client.patch(f"/saved-searches/{search['id']}", json={"name": "Near work"})

    assert save_search(client, id=search["id"])["name"] == "Near work"


def test_a_replayed_create_does_not_restore_a_deleted_search(client):
    search = save_search(client)
    client.delete(f"/saved-searches/{search['id']}")

    response = client.post("/saved-searches", json=build_search_body(id=search["id"]))

    assert response.status_code == 410


def test_another_user_has_no_access(client, create_client):
    search_id = save_search(create_client())["id"]

    responses = [
        client.post("/saved-searches", json=build_search_body(id=search_id)),
        client.patch(f"/saved-searches/{search_id}", json={"alert": False}),
        client.delete(f"/saved-searches/{search_id}"),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]
    assert list_searches(client) == []


def test_a_search_over_the_limit_is_rejected(client):
    for _ in range(MAX_SAVED_SEARCH_COUNT):
        save_search(client)

    response = client.post("/saved-searches", json=build_search_body())

    assert (response.status_code, response.json["code"]) == (409, "too_many_saved_searches")


@pytest.mark.parametrize(
    "fields", [{"name": " "}, {"name": "x" * 61}, {"filters": {"maxPriceEur": -1}}]
)
def test_invalid_input_is_rejected(client, fields):
    assert client.post("/saved-searches", json=build_search_body(**fields)).status_code == 422
