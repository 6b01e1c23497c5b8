import pytest

from tests.support.buyers import add_favourite
from tests.support.homes import create_home
from tests.support.listings import (
    create_draft,
    create_published_listing,
    get_own_listing,
    post_listing_action,
    update_listing,
)


def list_favourites(client):
    return client.get("/favourites").json["items"]


def write_note(client, listing, note):
    return client.patch(f"/favourites/{listing['id']}", json={"note": note})


def test_a_favourite_shows_the_current_price(client, seller, listing):
    add_favourite(client, listing)
    update_listing(seller, listing, priceEur=290_000)

    assert list_favourites(client)[0]["listing"]["priceEur"] == 290_000


def test_a_repeated_create_keeps_the_note(client, listing):
    add_favourite(client, listing)
    write_note(client, listing, "Ask about the roof")

    assert add_favourite(client, listing)["note"] == "Ask about the roof"


def test_a_note_is_private(client, create_client, listing):
    write_note(client, listing, "Offer 280")

    assert add_favourite(create_client(), listing)["note"] is None


def test_a_note_restores_a_favourite_removed_on_another_device(client, listing):
    add_favourite(client, listing)
    client.delete(f"/favourites/{listing['id']}")

    write_note(client, listing, "Offer 280")

    assert [favourite["note"] for favourite in list_favourites(client)] == ["Offer 280"]


def test_a_blank_note_is_removed(client, listing):
    write_note(client, listing, "Offer 280")

    assert write_note(client, listing, "  ").json["note"] is None


@pytest.mark.parametrize("note", ["x" * 2001, "a\x00b"], ids=["too_long", "nul"])
def test_an_invalid_note_is_rejected(client, listing, note):
    assert list(write_note(client, listing, note).json["fields"]) == ["note"]


def test_the_save_count_has_each_buyer_once_and_never_the_seller(client, seller, listing):
    for user in (client, client, seller):
        add_favourite(user, listing)

    assert get_own_listing(seller, listing)["saveCount"] == 1


def test_a_repeated_delete_decrements_the_save_count_once(client, create_client, seller, listing):
    add_favourite(client, listing)
    add_favourite(create_client(), listing)

    for _ in range(2):
        client.delete(f"/favourites/{listing['id']}")

    assert get_own_listing(seller, listing)["saveCount"] == 1


def test_a_draft_cannot_be_a_favourite(client, seller):
    draft = create_draft(seller, create_home(seller))

    assert client.post("/favourites", json={"id": draft["id"]}).status_code == 404


def test_a_sold_favourite_hides_the_final_price(client, seller, listing):
    add_favourite(client, listing)
    post_listing_action(seller, listing, "sold", soldPriceEur=281_500)

    card = list_favourites(client)[0]["listing"]

    assert card["status"] == "sold"
    assert 281_500 not in card.values()


def test_a_held_favourite_appears_paused_and_has_no_price(client, seller, listing):
    add_favourite(client, listing)
    update_listing(seller, listing, priceEur=150_000)

    assert list_favourites(client)[0]["listing"] == {
        "id": listing["id"],
        "status": "paused",
        "zoneName": listing["zoneName"],
        "areaM2": 80,
    }


def test_a_note_outlives_the_deleted_home(client, seller, listing):
    write_note(client, listing, "Offer 280")
    seller.delete(f"/homes/{listing['homeId']}")

    [favourite] = list_favourites(client)

    assert (favourite["listing"]["status"], favourite["note"]) == ("withdrawn", "Offer 280")


def test_the_query_count_is_constant(client, create_client, listing, record_queries):
    add_favourite(client, listing)
    with record_queries() as expected_queries:
        list_favourites(client)
    add_favourite(client, create_published_listing(create_client()))

    with record_queries() as queries:
        list_favourites(client)

    assert len(queries) == len(expected_queries)
