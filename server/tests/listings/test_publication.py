from uuid import uuid4

import pytest

from tests.support.homes import FIUMICINO, create_home
from tests.support.listings import (
    create_draft,
    create_published_listing,
    get_own_listing,
    post_listing_action,
)


def test_a_new_listing_is_an_unpublished_draft(draft):
    assert (draft["status"], draft["publishedAt"], draft["priceHistory"]) == ("draft", None, [])


def test_a_published_listing_states_its_homes_energy_data(listing):
    assert listing["status"] == "active"
    assert (listing["energyClass"], listing["energyPerformanceIndex"]) == ("E", 142.5)


def test_publishing_names_each_missing_requirement(client):
    draft = create_draft(client, create_home(client), text="  ")

    response = client.post(f"/listings/{draft['id']}/publish")

    assert (response.status_code, response.json["code"]) == (422, "listing_incomplete")
    assert set(response.json["fields"]) == {"text", "energyClass", "energyPerformanceIndex"}


def test_an_exemption_replaces_the_energy_data(client):
    draft = create_draft(client, create_home(client), isEnergyExempt=True)

    assert post_listing_action(client, draft, "publish")["status"] == "active"


def test_buyers_see_the_envelope_index(client, create_client, listing):
    client.patch(f"/listings/{listing['id']}", json={"envelopePerformanceIndex": 88})

    response = create_client().get(f"/listings/{listing['id']}")

    assert response.json["envelopePerformanceIndex"] == 88


def test_an_energy_index_of_zero_is_stated(client):
    assert create_published_listing(client, energyPerformanceIndex=0)["status"] == "active"


def test_an_active_listing_refuses_an_empty_text(client, listing):
    response = client.patch(f"/listings/{listing['id']}", json={"text": ""})

    assert response.json["code"] == "listing_incomplete"
    assert get_own_listing(client, listing)["text"] == listing["text"]


def test_a_home_outside_every_zone_cannot_be_listed(client):
    home = create_home(client, **FIUMICINO)

    response = client.post("/listings", json={"homeId": home["id"], "priceEur": 200_000})

    assert (response.status_code, response.json["code"]) == (422, "home_outside_market")


@pytest.mark.parametrize(
    "fields",
    [{"priceEur": 0}, {"priceEur": None}, {"text": "a" * 5001}, {"status": "active"}],
    ids=["zero price", "null price", "long text", "status"],
)
def test_an_invalid_field_is_named(client, draft, fields):
    response = client.patch(f"/listings/{draft['id']}", json=fields)

    assert (response.status_code, list(response.json["fields"])) == (422, list(fields))


def test_a_home_has_one_open_listing(client, home, draft):
    response = client.post("/listings", json={"homeId": home["id"], "priceEur": 310_000})

    assert (response.status_code, response.json["code"]) == (409, "listing_already_open")


def test_a_repeated_id_returns_the_stored_listing(client, home):
    listing_id = str(uuid4())
    create_draft(client, home, id=listing_id, priceEur=310_000)

    assert create_draft(client, home, id=listing_id, priceEur=1)["priceEur"] == 310_000


def test_resuming_keeps_the_first_publication_time(client, listing):
    paused_listing = post_listing_action(client, listing, "pause")
    resumed_listing = post_listing_action(client, listing, "publish")

    assert (paused_listing["status"], resumed_listing["status"]) == ("paused", "active")
    assert resumed_listing["publishedAt"] == paused_listing["publishedAt"]


def test_a_repeated_publication_signals_once(client, draft, signal_names):
    post_listing_action(client, draft, "publish")
    post_listing_action(client, draft, "publish")

    assert signal_names == ["published"]


def test_a_sale_records_the_final_price_beside_the_asking_price(client, listing):
    sold = post_listing_action(client, listing, "sold", soldPriceEur=285_000)

    assert (sold["status"], sold["priceEur"], sold["soldPriceEur"]) == ("sold", 300_000, 285_000)


def test_a_sold_listing_cannot_be_published_again(client, listing):
    post_listing_action(client, listing, "sold", soldPriceEur=285_000)

    assert client.post(f"/listings/{listing['id']}/publish").status_code == 409


def test_a_sold_home_cannot_be_listed_again(client, home, listing):
    post_listing_action(client, listing, "sold", soldPriceEur=285_000)

    response = client.post("/listings", json={"homeId": home["id"], "priceEur": 300_000})

    assert (response.status_code, response.json["code"]) == (409, "home_sold")


@pytest.mark.parametrize("action", ["pause", "sold"])
def test_a_draft_cannot_be_paused_or_sold(client, draft, action):
    response = client.post(f"/listings/{draft['id']}/{action}", json={"soldPriceEur": 1})

    assert (response.status_code, response.json["code"]) == (409, "listing_status_conflict")


def test_a_draft_can_be_deleted(client, draft):
    assert client.delete(f"/listings/{draft['id']}").status_code == 204
    assert client.get("/me/listings").json["items"] == []


def test_a_published_listing_cannot_be_deleted(client, listing):
    assert client.delete(f"/listings/{listing['id']}").status_code == 409
