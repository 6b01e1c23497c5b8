from uuid import uuid4

import pytest
from sqlalchemy import func, select

from soglia.core.database import db
from soglia.homes.models import Valuation
from tests.support.homes import PIAZZA_DI_SPAGNA, build_home_body, create_home, update_home

pytestmark = pytest.mark.usefixtures("sample_rome")

DETAILS = {
    "areaM2": 92.5,
    "propertyType": "penthouse",
    "rooms": 4,
    "bathrooms": 2,
    "floor": 6,
    "lift": True,
    "year": 1932,
    "condition": "renovated",
    "energyClass": "A2",
    "energyPerformanceIndex": 48.35,
    "balcony": False,
    "terrace": True,
    "garden": False,
    "cellar": True,
    "parking": None,
}


def test_a_home_keeps_every_detail(client):
    home = create_home(client, **DETAILS)

    assert client.get(f"/homes/{home['id']}").json.items() >= DETAILS.items()


def test_only_id_address_and_area_are_required(client):
    body = {"id": str(uuid4()), "address": "Via Po 1, Torino", "areaM2": 60}

    assert client.post("/homes", json=body).status_code == 201


def test_a_write_returns_the_home_as_the_list_does(client):
    home = update_home(client, create_home(client), floor=3)

    assert client.get("/homes").json == {"items": [home], "nextCursor": None}


@pytest.mark.parametrize("area_m2", [15, 2000])
def test_the_area_limits_are_inclusive(client, area_m2):
    assert create_home(client, areaM2=area_m2)["areaM2"] == area_m2


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("areaM2", 14.99),
        ("areaM2", 2000.01),
        ("areaM2", None),
        ("address", "   "),
        ("address", None),
        ("address", "x" * 201),
        ("lat", 91),
        ("rooms", 0),
        ("floor", 10**12),
        ("year", 75),
        ("year", 2975),
        ("energyClass", "H"),
        ("zoneId", "H501-B31"),
        ("ownerId", "00000000-0000-4000-8000-000000000000"),
    ],
)
def test_an_invalid_field_is_named_on_create_and_on_edit(client, field_name, value):
    home = create_home(client)

    responses = [
        client.post("/homes", json=build_home_body(**{field_name: value})),
        client.patch(f"/homes/{home['id']}", json={field_name: value}),
    ]

    assert [list(response.json["fields"]) for response in responses] == [[field_name]] * 2


@pytest.mark.parametrize("changes", [{"lat": 41.9}, {"lng": None}, {"lat": 41.9, "lng": None}])
def test_half_a_coordinate_pair_is_rejected(client, changes):
    response = client.patch(f"/homes/{create_home(client)['id']}", json=changes)

    assert response.json["fields"] == {"body": "incomplete_coordinates"}


def test_null_clears_a_detail_and_an_omitted_detail_is_kept(client):
    home = update_home(client, create_home(client, floor=3, rooms=4), floor=None)

    assert (home["floor"], home["rooms"], home["areaM2"]) == (None, 4, 80)


def test_homes_are_paged_oldest_first(client):
    home_ids = [create_home(client)["id"] for _ in range(3)]

    first_page = client.get("/homes?limit=2").json
    last_page = client.get("/homes", query_string={"cursor": first_page["nextCursor"]}).json

    assert [home["id"] for home in first_page["items"] + last_page["items"]] == home_ids


def test_the_query_count_of_the_list_is_constant(client, record_queries):
    create_home(client)
    with record_queries() as statements_for_one:
        client.get("/homes")
    for _ in range(5):
        create_home(client, **PIAZZA_DI_SPAGNA)

    with record_queries() as statements_for_six:
        client.get("/homes")

    assert len(statements_for_six) == len(statements_for_one) == 4


def test_the_list_omits_other_users_homes(client, create_client):
    create_home(create_client())

    assert client.get("/homes").json["items"] == []


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("PATCH", ""), ("DELETE", ""), ("GET", "/valuations"), ("DELETE", "/cover")],
)
def test_another_users_home_is_not_found(client, create_client, method, suffix):
    home = create_home(create_client())

    response = client.open(f"/homes/{home['id']}{suffix}", method=method, json={})

    assert response.status_code == 404


def test_deleting_a_home_deletes_its_valuations(app, client):
    home = update_home(client, create_home(client), floor=3)

    assert client.delete(f"/homes/{home['id']}").status_code == 204

    assert client.get("/homes").json["items"] == []
    with app.app_context():
        assert db.session.scalar(select(func.count(Valuation.id))) == 0
