import pytest

from soglia.core.database import db
from soglia.listings.counters import record_view
from soglia.listings.models import Listing
from tests.support.homes import update_home
from tests.support.listings import create_published_listing, get_own_listing, post_listing_action


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/me/listings/{}", None),
        ("PATCH", "/listings/{}", {"priceEur": 1}),
        ("DELETE", "/listings/{}", None),
        ("POST", "/listings/{}/publish", None),
        ("POST", "/listings/{}/pause", None),
        ("POST", "/listings/{}/sold", {"soldPriceEur": 1}),
        ("PUT", "/listings/{}/photos/order", {"photoIds": []}),
        ("DELETE", "/listings/{}/floor-plan", None),
    ],
)
def test_another_users_listing_is_not_found(create_client, listing, method, path, body):
    response = create_client().open(path.format(listing["id"]), method=method, json=body)

    assert response.status_code == 404


def test_another_users_home_cannot_be_listed(create_client, home):
    response = create_client().post("/listings", json={"homeId": home["id"], "priceEur": 1})

    assert response.status_code == 404


@pytest.mark.parametrize(("status", "expected"), [("pending", False), ("verified", True)])
def test_a_verified_passport_marks_the_seller(zone_at_4000, create_client, status, expected):
    listing = create_published_listing(create_client(passport_status=status))

    assert listing["isSellerVerified"] is expected


def test_a_user_cannot_write_the_passport_status(client):
    assert client.patch("/me", json={"passportStatus": "verified"}).status_code == 422
    assert client.get("/me").json["passportStatus"] == "none"


def test_views_count_each_other_user_once(app, client, create_client, listing):
    first_id, second_id = create_client().user_id, create_client().user_id
    with app.app_context():
        for viewer_id in (first_id, first_id, second_id, client.user_id):
            record_view(db.session.get(Listing, listing["id"]), viewer_id)
        db.session.commit()

    assert get_own_listing(client, listing)["viewCount"] == 2


def test_the_sellers_list_has_a_constant_query_count(client, listing, record_queries):
    with record_queries() as single_listing_queries:
        client.get("/me/listings")
    for _ in range(3):
        create_published_listing(client)

    with record_queries() as queries:
        assert len(client.get("/me/listings").json["items"]) == 4

    assert len(queries) == len(single_listing_queries)


def test_a_buyers_detail_has_no_private_value(client, create_client, home, listing):
    update_home(client, home, floor=5, lift=False)
    estimate_eur = client.get(f"/homes/{home['id']}").json["valuation"]["value"]
    post_listing_action(client, listing, "sold", soldPriceEur=287_654)

    response = create_client().get(f"/listings/{listing['id']}")

    private_values = [home[name] for name in ("id", "ownerId", "address", "lat", "lng")]
    private_values += [round(estimate_eur), 287_654]
    assert response.status_code == 200
    assert [value for value in private_values if str(value) in response.text] == []
