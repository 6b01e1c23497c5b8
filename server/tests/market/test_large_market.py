"""Searches with more matches than `COUNT_LIMIT`, which neither count nor score every listing."""

from random import Random

import pytest
from sqlalchemy import select

from benchmarks.speed import areas
from benchmarks.speed.dataset import insert_rows, load_zone_ids
from soglia.core.database import db
from soglia.listings.models import IS_ACTIVE, Listing
from soglia.market.counts import COUNT_LIMIT
from soglia.market.match import build_match_score
from soglia.market.models import MatchProfile
from tests.support.market import post_filters, set_match_profile

LISTING_COUNT = 2500
PROFILE_COUNT = 25


@pytest.fixture
def buyer(app, sample_rome, create_client):
    with app.app_context():
        insert_rows(LISTING_COUNT)
    return create_client()


def generate_profile(generator, zone_ids):
    criteria = {
        "budgetMax": generator.randrange(100_000, 400_000, 1000),
        "minAreaM2": generator.randint(60, 180),
        "zoneIds": generator.sample(zone_ids, 1),
        "drawnArea": areas.generate_area(generator, 800),
        "needs": generator.sample(["lift", "cellar", "garden"], 2),
    }
    return dict(generator.sample(list(criteria.items()), generator.randint(1, len(criteria))))


def rank_every_listing(app, user_id, limit):
    statement = (
        select(Listing.id)
        .join(MatchProfile, MatchProfile.user_id == user_id)
        .where(IS_ACTIVE)
        .order_by(
            build_match_score(MatchProfile).desc(), Listing.published_at.desc(), Listing.id.desc()
        )
        .limit(limit)
    )
    with app.app_context():
        return [str(listing_id) for listing_id in db.session.scalars(statement)]


def fetch_match_pages(client, page_count, limit):
    ids, cursor = [], None
    for _ in range(page_count):
        page = post_filters(client, "search", sort="match", limit=limit, cursor=cursor)
        ids += [item["id"] for item in page["items"]]
        cursor = page["nextCursor"]
        if cursor is None:
            break
    return ids


def test_match_pages_equal_a_ranking_of_every_listing(app, buyer):
    generator, user_id = Random(9), buyer.get("/me").json["id"]
    with app.app_context():
        zone_ids = load_zone_ids()
    for _ in range(PROFILE_COUNT):
        profile = generate_profile(generator, zone_ids)
        set_match_profile(buyer, **profile)
        assert fetch_match_pages(buyer, 2, 20) == rank_every_listing(app, user_id, 40), profile

    # The last pages start after every row of the provisional page.
    assert fetch_match_pages(buyer, 30, 100) == rank_every_listing(app, user_id, None)


def test_counts_stop_at_the_limit(buyer):
    set_match_profile(buyer, budgetMax=300_000)
    assert post_filters(buyer, "count")["total"] == COUNT_LIMIT
    assert post_filters(buyer, "search")["total"] == COUNT_LIMIT
    assert post_filters(buyer, "search", sort="match")["total"] == COUNT_LIMIT
