import pytest
from sqlalchemy import update

from soglia.cities.models import Zone
from soglia.core.database import db
from soglia.listings.models import Listing
from tests.support.homes import FIUMICINO, PIAZZA_DI_SPAGNA, update_home
from tests.support.listings import get_own_listing, post_listing_action, update_listing
from tests.support.value_watch import revalue_homes


def get_row(app, listing):
    with app.app_context():
        return db.session.get(Listing, listing["id"])


def test_an_edit_of_the_home_reaches_its_listing(client, home, listing):
    update_home(client, home, rooms=4, energyClass="C")

    listing = get_own_listing(client, listing)
    assert (listing["rooms"], listing["energyClass"], listing["status"]) == (4, "C", "active")


def test_a_moved_home_changes_its_listings_zone(client, home, draft):
    home = update_home(client, home, **PIAZZA_DI_SPAGNA)

    draft = get_own_listing(client, draft)
    assert (draft["zoneId"], draft["address"]) == (home["zoneId"], "Piazza di Spagna")


def test_a_larger_area_can_hold_the_listing(client, home, listing):
    update_home(client, home, areaM2=125)

    assert get_own_listing(client, listing)["status"] == "held"


@pytest.mark.parametrize(
    ("home_fields", "expected"), [({"energyClass": None}, "energy_class"), (FIUMICINO, "zone")]
)
def test_a_lost_requirement_pauses_the_listing(client, home, listing, home_fields, expected):
    update_home(client, home, **home_fields)

    listing = get_own_listing(client, listing)
    assert (listing["status"], listing["missingRequirements"]) == ("paused", [expected])


def test_a_sold_listing_keeps_its_facts(client, home, listing):
    post_listing_action(client, listing, "sold", soldPriceEur=290_000)
    update_home(client, home, areaM2=95)

    assert get_own_listing(client, listing)["areaM2"] == 80


def test_an_edit_updates_the_ranking_estimate(app, client, home, listing):
    home = update_home(client, home, areaM2=90)

    assert get_row(app, listing).estimate_eur == home["valuation"]["value"]


def test_the_daily_check_updates_the_ranking_estimate(app, home, listing, zone_at_4000):
    with app.app_context():
        db.session.execute(update(Zone).where(Zone.id == zone_at_4000).values(median_eur_m2=8000))
        db.session.commit()

    revalue_homes(app)

    expected = pytest.approx(2 * home["valuation"]["value"], abs=1)
    assert float(get_row(app, listing).estimate_eur) == expected


def test_deleting_the_home_withdraws_its_listing(app, client, home, listing):
    assert client.delete(f"/homes/{home['id']}").status_code == 204

    row = get_row(app, listing)
    assert (row.status, row.home_id) == ("withdrawn", None)
    assert client.get("/me/listings").json["items"] == []


def test_a_withdrawn_listing_keeps_no_text_or_exact_location(app, client, home, listing):
    update_listing(client, listing, showsExactLocation=True)
    client.delete(f"/homes/{home['id']}")

    row = get_row(app, listing)
    assert (row.text, row.address, row.lat) == ("", "Via del Pigneto", listing["lat"])


def test_deleting_the_home_deletes_its_draft(app, client, home, draft):
    client.delete(f"/homes/{home['id']}")

    assert get_row(app, draft) is None
