from datetime import timedelta

import pytest
import time_machine

from soglia.accounts.models import PassportStatus
from soglia.ai_engine import LocalAiEngine
from soglia.core.clock import get_current_time
from tests.support.appraisals import appraise_home
from tests.support.chats import open_chat
from tests.support.homes import FIUMICINO, create_home, update_home
from tests.support.listings import create_published_listing, post_listing_action, update_listing
from tests.support.sales import confirm_steps, start_sale

pytestmark = pytest.mark.usefixtures("zone_at_4000")


@pytest.fixture
def create_seller(create_client):
    return lambda: create_client(passport_status=PassportStatus.VERIFIED)


@pytest.fixture(autouse=True)
def use_local_engine(services):
    services.ai_engine.appraise_home = LocalAiEngine().appraise_home


def advance_days(day_count):
    return time_machine.travel(get_current_time() + timedelta(days=day_count))


def count_comparables(client, day_count=7, **home_fields):
    home = create_home(client, **home_fields)
    with advance_days(day_count):
        return client.get(f"/homes/{home['id']}/comparables/count").json["count"]


def appraise_after_a_week(client):
    home = create_home(client)
    with advance_days(7):
        return appraise_home(client, home)["result"]


@pytest.mark.parametrize(("day_count", "expected_count"), [(6, 0), (7, 1)])
def test_a_listing_counts_after_seven_days(client, create_seller, day_count, expected_count):
    create_published_listing(create_seller())
    assert count_comparables(client, day_count) == expected_count


@pytest.mark.parametrize(
    ("sale_day", "day_count", "expected_count"), [(1, 30, 0), (7, 30, 1), (7, 400, 0)]
)
def test_a_sale_counts_for_a_year_if_listed_for_seven_days(
    client, create_seller, sale_day, day_count, expected_count
):
    seller = create_seller()
    listing = create_published_listing(seller)
    with advance_days(sale_day):
        post_listing_action(seller, listing, "sold", soldPriceEur=290_000)
    assert count_comparables(client, day_count) == expected_count


def test_a_seller_counts_once(client, create_seller):
    seller = create_seller()
    for _ in range(3):
        create_published_listing(seller)
    assert count_comparables(client) == 1


def test_an_unverified_seller_does_not_count(client, create_client):
    create_published_listing(create_client())
    assert count_comparables(client) == 0


def test_the_owners_listings_do_not_count(create_seller):
    owner = create_seller()
    create_published_listing(owner)
    assert count_comparables(owner) == 0


def test_a_listing_under_review_does_not_count(client, create_seller):
    seller = create_seller()
    update_listing(seller, create_published_listing(seller), priceEur=192_000)
    assert count_comparables(client) == 0


@pytest.mark.parametrize(("price_eur", "expected_count"), [(512_000, 1), (512_001, 0)])
def test_a_price_counts_up_to_160_percent_of_the_zone(
    client, create_seller, price_eur, expected_count
):
    create_published_listing(create_seller(), price_eur)
    assert count_comparables(client) == expected_count


def test_a_home_without_a_zone_has_no_comparables(client):
    assert count_comparables(client, **FIUMICINO) == 0


def test_another_users_home_is_not_found(client, create_client):
    home = create_home(create_client())
    assert client.get(f"/homes/{home['id']}/comparables/count").status_code == 404


def test_six_listings_at_half_price_change_nothing(create_client, create_seller):
    expected_value = appraise_after_a_week(create_client())["value"]
    for _ in range(6):
        create_published_listing(create_seller(), 160_000)
    assert appraise_after_a_week(create_client())["value"] == expected_value


def test_an_expensive_comparable_raises_the_value(create_client, create_seller):
    initial_value = appraise_after_a_week(create_client())["value"]
    create_published_listing(create_seller(), 500_000)
    assert appraise_after_a_week(create_client())["value"] > initial_value


def test_the_owner_sees_a_sale_with_its_final_price_and_public_location(client, create_seller):
    seller = create_seller()
    listing = create_published_listing(seller, rooms=3)
    home = create_home(client, lat=listing["lat"] + 0.0027, lng=listing["lng"])
    with advance_days(7):
        post_listing_action(seller, listing, "sold", soldPriceEur=280_000)
        appraisal = appraise_home(client, home)["result"]["appraisal"]
    assert appraisal["comparables"] == [
        {
            "street": "Via del Pigneto",
            "distanceMeters": 300,
            "priceEur": 280_000,
            "areaM2": 80,
            "rooms": 3,
            "isSold": True,
        }
    ]


def test_a_price_agreed_in_a_thread_is_neither_shown_nor_used(create_client, create_seller):
    seller, buyer = create_seller(), create_seller()
    listing = create_published_listing(seller, 300_000)
    expected = appraise_after_a_week(create_client())
    with advance_days(7):
        sale = start_sale(seller, buyer, open_chat(buyer, listing), amountEur=200_000)
        confirm_steps(seller, buyer, sale)

    result = appraise_after_a_week(create_client())

    [comparable] = result["appraisal"]["comparables"]
    assert (comparable["priceEur"], comparable["isSold"]) == (300_000, False)
    assert result["value"] == expected["value"]


def test_the_value_does_not_depend_on_a_hidden_position(create_client, create_seller):
    seller = create_seller()
    listing = create_published_listing(seller, 500_000)
    expected_factors = appraise_after_a_week(create_client())["factors"]
    update_home(
        seller,
        {"id": listing["homeId"]},
        address="Via del Pigneto 120",
        lat=listing["lat"] + 0.0005,
        lng=listing["lng"],
    )
    assert appraise_after_a_week(create_client())["factors"] == expected_factors
