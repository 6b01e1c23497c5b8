from io import BytesIO
from uuid import uuid4

from PIL import Image

from tests.support.images import create_image_file
from tests.support.listings import add_listing_photo


def build_form():
    return {"file": (create_image_file(), "photo.jpg")}


def list_photo_ids(listing):
    return [photo["id"] for photo in listing["photos"]]


def test_both_sizes_load_without_a_token(client, anonymous_client, listing):
    photo = add_listing_photo(client, listing, size=(1440, 960))["coverPhoto"]

    responses = [anonymous_client.get(photo[name]) for name in ("url", "thumbnailUrl")]

    assert [Image.open(BytesIO(response.data)).width for response in responses] == [1440, 720]
    assert all(response.cache_control.immutable for response in responses)


def test_a_homes_private_cover_is_not_served_through_its_listing(
    client, anonymous_client, home, listing
):
    cover_url = client.put(f"/homes/{home['id']}/cover", data=build_form()).json["coverPhotoUrl"]

    url = cover_url.replace(f"/homes/{home['id']}", f"/listings/{listing['id']}")

    assert anonymous_client.get(url).status_code == 404


def test_a_reused_cover_outlives_the_homes(client, home, listing):
    client.put(f"/homes/{home['id']}/cover", data=build_form())
    listing = client.post(f"/listings/{listing['id']}/photos/home-cover").json
    client.delete(f"/homes/{home['id']}/cover")

    assert Image.open(BytesIO(client.get(listing["coverPhoto"]["url"]).data)).size == (400, 300)


def test_a_repeated_upload_adds_one_photo(client, listing):
    url, fields = f"/listings/{listing['id']}/photos", {"uploadId": str(uuid4())}
    photo = client.post(url, data=build_form() | fields).json["coverPhoto"]

    assert client.post(url, data=build_form() | fields).json["photos"] == [photo]


def test_a_rejected_upload_does_not_consume_its_id(client, listing):
    url, fields = f"/listings/{listing['id']}/photos", {"uploadId": str(uuid4())}
    client.post(url, data={"file": (BytesIO(b"truncated"), "photo.jpg")} | fields)

    assert client.post(url, data=build_form() | fields).json["photoCount"] == 1


def test_a_removed_photo_is_not_served(client, listing):
    url = add_listing_photo(client, listing)["coverPhoto"]["url"]

    assert client.delete(url).json["photos"] == []
    assert client.get(url).status_code == 404


def test_a_stale_order_loses_no_photo(client, listing):
    for _ in range(3):
        listing = add_listing_photo(client, listing)
    first_id, second_id, third_id = list_photo_ids(listing)

    body = {"photoIds": [third_id, str(uuid4()), first_id, third_id]}
    listing = client.put(f"/listings/{listing['id']}/photos/order", json=body).json

    assert list_photo_ids(listing) == [third_id, first_id, second_id]
    assert listing["coverPhoto"]["id"] == third_id


def test_the_twenty_first_photo_is_refused(client, listing):
    for _ in range(20):
        add_listing_photo(client, listing)

    response = client.post(f"/listings/{listing['id']}/photos", data=build_form())

    assert (response.status_code, response.json["code"]) == (409, "too_many_photos")


def test_a_new_floor_plan_replaces_the_previous_one(client, listing):
    path = f"/listings/{listing['id']}/floor-plan"
    urls = [client.put(path, data=build_form()).json["floorPlan"]["url"] for _ in range(2)]

    assert [client.get(url, buffered=True).status_code for url in urls] == [404, 200]


def test_deleting_the_home_deletes_the_listings_files(app, client, home, listing):
    add_listing_photo(client, listing)
    client.put(f"/listings/{listing['id']}/floor-plan", data=build_form())

    client.delete(f"/homes/{home['id']}")

    assert list(app.extensions["settings"].storage_directory.rglob("*.jpg")) == []
