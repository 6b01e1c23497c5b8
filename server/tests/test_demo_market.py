from random import Random

import pytest
from sqlalchemy import func, select

from dev.demo.buyer import BUYER_EMAIL, load_demo_buyer
from dev.demo.market import load_demo_market
from dev.demo.pictures import PictureLibrary
from soglia.accounts.service import find_user
from soglia.core.database import commit_transaction, db
from soglia.listings.models import Listing
from soglia.market.profiles import find_profile
from tests.support.listings import create_published_listing, get_own_listing


@pytest.fixture(autouse=True)
def empty_data_directory(sample_rome, monkeypatch, tmp_path):
    monkeypatch.setenv("CITY_DATA_DIRECTORY", str(tmp_path))


def test_demo_listings_are_found_with_their_pictures(app, client):
    with app.app_context():
        load_demo_market(listing_count=2)

    cards = client.post("/listings/search", json={}).json["items"]

    responses = [client.get(card["coverPhoto"]["url"], buffered=True) for card in cards]
    assert [response.status_code for response in responses] == [200, 200]


def test_a_second_load_adds_nothing(app):
    with app.app_context():
        load_demo_market(listing_count=1)
        load_demo_market(listing_count=1)

        assert db.session.scalar(select(func.count(Listing.id))) == 1


def test_a_shared_picture_survives_its_removal_from_another_listing(app, client):
    first, second = create_published_listing(client), create_published_listing(client)
    with app.app_context():
        pictures = PictureLibrary(Random(0))
        for listing in (first, second):
            pictures.add_floor_plan(db.session.get(Listing, listing["id"]))
        commit_transaction()

    client.delete(f"/listings/{first['id']}/floor-plan")

    url = get_own_listing(client, second)["floorPlan"]["url"]
    assert client.get(url, buffered=True).status_code == 200


def test_the_demo_buyer_has_a_profile_with_three_zones(app):
    with app.app_context():
        load_demo_buyer()

        assert len(find_profile(find_user(BUYER_EMAIL).id).zone_ids) == 3
