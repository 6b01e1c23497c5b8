from io import BytesIO

import pytest
from PIL import ExifTags, Image

from soglia.core.database import commit_transaction
from soglia.core.errors import ApiError
from soglia.photos.models import PhotoSize
from soglia.photos.service import MAX_PHOTO_BYTES, delete_photo, send_photo, store_photo
from tests.support.images import create_image_file


@pytest.fixture(autouse=True)
def request_context(app):
    with app.test_request_context():
        yield


def store_and_download(image_file, size=PhotoSize.DISPLAY):
    with send_photo(store_photo(image_file).id, size) as response:
        return b"".join(response.iter_encoded())


def store_and_open(image_file, size=PhotoSize.DISPLAY):
    return Image.open(BytesIO(store_and_download(image_file, size)))


def get_error_status(image_file):
    with pytest.raises(ApiError) as error:
        store_photo(image_file)
    return error.value.status


def create_camera_file():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (41.0, 53.0, 20.0)}
    return create_image_file(exif=exif, xmp=b"<x:xmpmeta>secret</x:xmpmeta>", comment=b"secret")


@pytest.mark.parametrize("size", PhotoSize)
def test_rotated_photo_is_served_upright(size):
    assert store_and_open(create_camera_file(), size).size == (300, 400)


@pytest.mark.parametrize("size", PhotoSize)
def test_metadata_is_removed(size):
    content = store_and_download(create_camera_file(), size)

    assert b"Exif" not in content
    assert b"secret" not in content


@pytest.mark.parametrize(
    ("size", "expected_dimensions"),
    [(PhotoSize.DISPLAY, (1600, 1200)), (PhotoSize.THUMBNAIL, (720, 540))],
)
def test_large_photo_is_scaled_down(size, expected_dimensions):
    assert store_and_open(create_image_file((4000, 3000)), size).size == expected_dimensions


def test_malformed_gps_tag_is_ignored():
    rational_latitude_tag, text_latitude_tag = b"\0\2\0\5", b"\0\2\0\2"
    content = create_camera_file().getvalue().replace(rational_latitude_tag, text_latitude_tag, 1)

    assert store_and_open(BytesIO(content)).size == (300, 400)


def test_transparent_pixels_become_white():
    image_file = create_image_file(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    assert store_and_open(image_file).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "P"), ("WEBP", "RGB")]
)
def test_accepted_formats_are_served_as_rgb_jpeg(image_format, mode):
    image = store_and_open(create_image_file(image_format=image_format, mode=mode))

    assert (image.format, image.mode) == ("JPEG", "RGB")


def test_text_file_is_unsupported():
    assert get_error_status(BytesIO(b"plain text")) == 415


def test_truncated_photo_is_unsupported():
    assert get_error_status(BytesIO(create_image_file().getvalue()[:1000])) == 415


def test_file_over_20_megabytes_is_too_large():
    assert get_error_status(BytesIO(bytes(MAX_PHOTO_BYTES + 1))) == 413


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("dimensions", [(10_000, 6_001), (14_000, 14_000)])
def test_image_over_60_megapixels_is_too_large(dimensions):
    assert get_error_status(create_image_file(dimensions, "PNG", "1", 0)) == 413


def test_deleting_a_photo_removes_every_size(tmp_path):
    photo = store_photo(create_image_file())
    commit_transaction()

    delete_photo(photo.id)
    commit_transaction()

    assert list(tmp_path.rglob("*.jpg")) == []
