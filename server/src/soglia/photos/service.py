"""Storing, sending and deleting photos."""

from io import BytesIO
from os import SEEK_END
from typing import IO
from uuid import UUID

from flask import Response
from sqlalchemy import delete

from soglia.core.database import db
from soglia.core.storage import copy_file, delete_file, save_file, send_stored_file
from soglia.core.thread_pool import run_in_thread_pool
from soglia.photos.images import ImageTooLargeError, decode_image, encode_jpeg
from soglia.photos.models import Photo, PhotoSize

MAX_PHOTO_BYTES = 20 * 1024 * 1024
MAX_PHOTO_REQUEST_BYTES = MAX_PHOTO_BYTES + 16 * 1024
"""The `max_body_bytes` of an upload route: one photo and its multipart envelope."""

MAX_SIDE_PIXELS = {PhotoSize.DISPLAY: 1600, PhotoSize.THUMBNAIL: 720}


def store_photo(content: IO[bytes]) -> Photo:
    """Store the image in `content` in every `PhotoSize`, upright and without EXIF or XMP."""
    if content.seek(0, SEEK_END) > MAX_PHOTO_BYTES:
        raise ImageTooLargeError(f"{MAX_PHOTO_BYTES} bytes")
    (width, height), jpegs = run_in_thread_pool(lambda: _convert_photo(content))
    photo = Photo(width=width, height=height)
    db.session.add(photo)
    db.session.flush()
    for size, jpeg in jpegs.items():
        save_file(get_file_key(photo.id, size), jpeg)
    return photo


def copy_photo(source_id: UUID) -> Photo:
    source = db.session.get_one(Photo, source_id)
    photo = Photo(width=source.width, height=source.height)
    db.session.add(photo)
    db.session.flush()
    for size in PhotoSize:
        copy_file(get_file_key(source_id, size), get_file_key(photo.id, size))
    return photo


def send_photo(photo_id: UUID, size: PhotoSize) -> Response:
    """Respond with an immutable file, so the route's URL must contain `photo_id`."""
    response = send_stored_file(get_file_key(photo_id, size), "image/jpeg")
    response.headers["Cache-Control"] = "private, max-age=31536000, immutable"
    return response


def delete_photo(photo_id: UUID) -> None:
    db.session.execute(delete(Photo).where(Photo.id == photo_id))
    for size in PhotoSize:
        delete_file(get_file_key(photo_id, size))


def get_file_key(photo_id: UUID, size: PhotoSize) -> str:
    return f"photos/{photo_id.hex[:2]}/{photo_id}-{size}.jpg"


def _convert_photo(content: IO[bytes]) -> tuple[tuple[int, int], dict[PhotoSize, BytesIO]]:
    """Return the displayed width and height, and the JPEG of each size."""
    image = decode_image(content, MAX_SIDE_PIXELS[PhotoSize.DISPLAY])
    return image.size, {size: encode_jpeg(image, side) for size, side in MAX_SIDE_PIXELS.items()}
