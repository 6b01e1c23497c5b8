from unittest.mock import Mock

import pytest

from soglia.listing_drafts.writer import write_draft
from soglia.listings.location import compute_cell_center
from tests.support.ai_jobs import get_wallet, run_job
from tests.support.homes import FIUMICINO, PIGNETO, create_home

pytestmark = pytest.mark.usefixtures("sample_rome")


@pytest.fixture(autouse=True)
def use_real_writer(services):
    services.ai_engine.draft_listing = write_draft


def buy_draft(client, home):
    job = run_job(client, "/ai/listing", home, 2, language="it", tone="professional")
    return job["result"]["description"]


def test_a_draft_costs_two_coins(client):
    buy_draft(client, create_home(client))

    assert get_wallet(client)["balance"] == 3


def test_a_draft_names_the_nearest_station(client):
    assert "fermata Pigneto" in buy_draft(client, create_home(client))


def test_a_draft_has_no_house_number_or_private_figure(client):
    home = create_home(client, purchasePriceEur=217_000, cadastralIncomeEur=964)

    text = buy_draft(client, home)

    assert [secret for secret in ("83", "217", "964", "€") if secret in text] == []


def test_distances_start_at_the_public_point(client, monkeypatch):
    find_nearby_points = Mock(return_value={})
    monkeypatch.setattr("soglia.listing_drafts.facts.find_nearby_points", find_nearby_points)

    buy_draft(client, create_home(client))

    expected_point = compute_cell_center(PIGNETO["lat"], PIGNETO["lng"])
    assert find_nearby_points.call_args.args[:2] == expected_point


def test_a_home_outside_every_zone_gets_a_draft(client):
    assert "un immobile di 80" in buy_draft(client, create_home(client, **FIUMICINO))
