import pytest
from sqlalchemy import select, true

from soglia.core.database import db
from soglia.listings.models import Listing
from soglia.market.match import build_match_score
from soglia.market.models import MatchProfile
from tests.support.homes import PIGNETO
from tests.support.listings import create_published_listing
from tests.support.market import build_square_area, post_filters, set_match_profile

NEEDS = ["lift", "balcony", "cellar"]
PROFILE = {"budgetMax": 300_000, "minAreaM2": 80, "needs": NEEDS}
OTHER_ZONE_ID = "H501-B31"


def get_first_score(client):
    return post_filters(client, "search")["items"][0]["matchScore"]


@pytest.mark.parametrize(
    ("price_eur", "area_m2", "is_in_zone", "met_need_count", "expected_score"),
    [
        (300_000, 80, True, 3, 100),
        (300_001, 80, True, 3, 99),
        (315_000, 80, True, 3, 90),
        (300_000, 72, True, 3, 88),
        (300_000, 80, False, 3, 75),
        (330_000, 72, True, 2, 64),
        (250_000, 90, True, 3, 100),
        (400_000, 50, False, 0, 0),
    ],
)
def test_the_score(
    client, seller, zone_at_4000, price_eur, area_m2, is_in_zone, met_need_count, expected_score
):
    amenities = dict.fromkeys(NEEDS[:met_need_count], True)
    create_published_listing(seller, price_eur, areaM2=area_m2, **amenities)
    set_match_profile(client, **PROFILE, zoneIds=[zone_at_4000 if is_in_zone else OTHER_ZONE_ID])
    assert get_first_score(client) == expected_score


def test_unset_criteria_are_left_out(client, seller):
    create_published_listing(seller, 315_000)
    set_match_profile(client, budgetMax=300_000)
    assert get_first_score(client) == 75


def test_a_drawn_area_extends_the_zones(client, seller):
    create_published_listing(seller)
    set_match_profile(client, zoneIds=[OTHER_ZONE_ID], drawnArea=build_square_area(PIGNETO, 0.01))
    assert get_first_score(client) == 100


def test_a_repeated_need_counts_once(client, seller):
    create_published_listing(seller, lift=True)
    set_match_profile(client, needs=["lift", "lift"])
    assert get_first_score(client) == 100


def test_another_users_profile_gives_no_score(client, seller):
    create_published_listing(seller)
    set_match_profile(seller, **PROFILE)
    assert get_first_score(client) is None


def test_the_score_over_profile_columns_equals_the_searchs(app, client, seller):
    create_published_listing(seller, 330_000, areaM2=72, lift=True)
    set_match_profile(client, **PROFILE, drawnArea=build_square_area(PIGNETO, 0.01))
    statement = select(build_match_score(MatchProfile)).join_from(Listing, MatchProfile, true())
    with app.app_context():
        score = db.session.scalar(statement)
    assert score == get_first_score(client)


@pytest.mark.parametrize("path_suffix", ["", "/match"])
def test_the_score_is_explained_by_criterion(client, seller, zone_at_4000, path_suffix):
    listing = create_published_listing(seller, 330_000, areaM2=72, lift=True, balcony=True)
    set_match_profile(client, **PROFILE, zoneIds=[zone_at_4000])
    assert client.get(f"/listings/{listing['id']}{path_suffix}").json["match"] == {
        "score": 64,
        "criteria": [
            {"name": "budget", "points": 20, "maxPoints": 40, "isMet": False},
            {"name": "area", "points": 12.5, "maxPoints": 25, "isMet": False},
            {"name": "location", "points": 25, "maxPoints": 25, "isMet": True},
            {"name": "needs", "points": 6.6667, "maxPoints": 10, "isMet": False},
        ],
        "metNeeds": ["lift", "balcony"],
        "unmetNeeds": ["cellar"],
    }


def test_a_profile_is_replaced_whole(client):
    area = build_square_area(PIGNETO, 0.01)
    set_match_profile(client, **PROFILE)
    set_match_profile(client, drawnArea=area)
    assert client.get("/match-profile").json["profile"] == {
        "budgetMax": None,
        "minAreaM2": None,
        "zoneIds": [],
        "drawnArea": area,
        "needs": [],
    }


def test_a_deleted_profile_is_null(client):
    set_match_profile(client, **PROFILE)
    client.delete("/match-profile")
    assert client.get("/match-profile").json == {"profile": None}


@pytest.mark.parametrize(
    ("body", "expected_fields"),
    [
        ({}, {"body": "no_criteria"}),
        ({"zoneIds": ["H501-X"]}, {"zoneIds": "unknown_zone"}),
        ({"budgetMax": 0}, {"budgetMax": "greater_than"}),
    ],
)
def test_an_invalid_profile_is_refused(client, body, expected_fields):
    assert client.put("/match-profile", json=body).json["fields"] == expected_fields
