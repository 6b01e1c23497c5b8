from io import BytesIO

import pytest
from PIL import Image

from soglia.core.database import db
from tests.support.files import list_stored_files
from tests.support.homes import create_home
from tests.support.images import create_image_file


def upload_cover(client, home, image_file=None):
    upload = (image_file or create_image_file(), "cover.jpg")
    return client.put(f"/homes/{home['id']}/cover", data={"file": upload})


@pytest.fixture
def home(client):
    return upload_cover(client, create_home(client), create_image_file((1200, 900))).json


def test_a_cover_is_served_with_a_smaller_thumbnail(client, home):
    photo = Image.open(BytesIO(client.get(home["coverPhotoUrl"]).data))
    thumbnail = Image.open(BytesIO(client.get(home["coverThumbnailUrl"]).data))

    assert thumbnail.width < photo.width == 1200


def test_a_cover_is_streamed_without_buffering(app, client, home):
    with app.test_request_context(home["coverPhotoUrl"], environ_base=client.environ_base):
        response = app.full_dispatch_request()

    with response:
        assert response.is_streamed


def test_a_cover_supports_range_requests(client, home):
    with client.get(home["coverPhotoUrl"], headers={"Range": "bytes=0-1"}) as response:
        assert (response.status_code, response.data) == (206, b"\xff\xd8")


def test_an_upload_holds_no_database_connection_while_it_arrives(client, home):
    connection_counts = set()

    class RecordingStream(BytesIO):
        def readinto(self, buffer):
            connection_counts.add(db.engine.pool.checkedout())
            return super().readinto(buffer)

    client.put(
        f"/homes/{home['id']}/cover",
        input_stream=RecordingStream(b"--boundary--"),
        content_type="multipart/form-data; boundary=boundary",
    )

    assert connection_counts == {0}


def test_another_user_cannot_read_a_cover(create_client, home):
    assert create_client().get(home["coverPhotoUrl"]).status_code == 404


def test_a_cover_is_not_served_under_another_home(create_client, home):
    other_client = create_client()
    url = home["coverPhotoUrl"].replace(home["id"], create_home(other_client)["id"])

    assert other_client.get(url).status_code == 404


def test_another_user_cannot_replace_a_cover(create_client, home):
    assert upload_cover(create_client(), home).status_code == 404


def test_replacing_a_cover_changes_its_url_and_deletes_the_old_files(app, client, home):
    old_files = list_stored_files(app)

    updated_home = upload_cover(client, home).json

    assert updated_home["coverPhotoUrl"] != home["coverPhotoUrl"]
    assert old_files.isdisjoint(list_stored_files(app))


def test_a_rejected_upload_keeps_the_cover(client, home):
    assert upload_cover(client, home, BytesIO(b"not an image")).status_code == 415
    assert client.get(home["coverPhotoUrl"]).status_code == 200


def test_removing_a_cover_deletes_its_files(app, client, home):
    assert client.delete(f"/homes/{home['id']}/cover").json["coverPhotoUrl"] is None
    assert list_stored_files(app) == set()


def test_deleting_a_home_deletes_its_cover_files(app, client, home):
    client.delete(f"/homes/{home['id']}")

    assert list_stored_files(app) == set()
