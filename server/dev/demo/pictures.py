"""Gives listings pictures from `CITY_DATA_DIRECTORY/photos`, or illustrations if it has none."""

from collections.abc import Callable
from io import BytesIO
from pathlib import Path
from random import Random
from uuid import UUID, uuid4

from dev.cities import get_city_data_directory
from dev.demo import illustrations
from soglia.core.database import db
from soglia.core.settings import get_settings
from soglia.listings.models import Listing
from soglia.photos.models import Photo, PhotoSize
from soglia.photos.service import get_file_key, store_photo
from soglia.valuation.features import Condition

DRAWING_FUNCTIONS = {
    "living_room": illustrations.draw_living_room,
    "kitchen": illustrations.draw_kitchen,
    "bedroom": illustrations.draw_bedroom,
    "facade": illustrations.draw_facade,
}


class PictureLibrary:
    """Encodes each picture once. Its later uses are hard links, deleted independently."""

    def __init__(self, random: Random) -> None:
        self._random = random
        self._photos_by_key: dict[object, Photo] = {}
        self._paths = sorted((get_city_data_directory() / "photos").glob("*.jpg"))

    def add_photos(self, listing: Listing) -> None:
        subjects = list(DRAWING_FUNCTIONS)
        if listing.terrace and self._list_paths("terrace"):
            subjects.append("terrace")
        cover_subject = self._random.choice([*subjects, "living_room", "living_room"])
        if listing.condition is Condition.TO_RENOVATE:
            cover_subject = "facade"
        subjects.sort(key=lambda subject: subject != cover_subject)
        listing.photo_ids = [self._store_subject(subject) for subject in subjects]

    def add_floor_plan(self, listing: Listing) -> None:
        counts = (listing.rooms or 1, listing.bathrooms or 1)
        listing.floor_plan_id = self._store_picture(
            counts, lambda: illustrations.draw_floor_plan(*counts).encode_jpeg()
        )

    def _list_paths(self, subject: str) -> list[Path]:
        return [path for path in self._paths if path.name.startswith(subject)]

    def _store_subject(self, subject: str) -> UUID:
        if paths := self._list_paths(subject):
            path = self._random.choice(paths)
            return self._store_picture(path, lambda: BytesIO(path.read_bytes()))
        palette = self._random.choice(illustrations.PALETTES)
        return self._store_picture(
            (subject, palette), lambda: DRAWING_FUNCTIONS[subject](palette).encode_jpeg()
        )

    def _store_picture(self, key: object, build_content: Callable[[], BytesIO]) -> UUID:
        if key in self._photos_by_key:
            return _link_photo(self._photos_by_key[key]).id
        self._photos_by_key[key] = store_photo(build_content())
        return self._photos_by_key[key].id


def _link_photo(source: Photo) -> Photo:
    photo = Photo(id=uuid4(), width=source.width, height=source.height)
    db.session.add(photo)
    storage_directory = get_settings().storage_directory
    for size in PhotoSize:
        path = storage_directory / get_file_key(photo.id, size)
        path.parent.mkdir(exist_ok=True)
        path.hardlink_to(storage_directory / get_file_key(source.id, size))
    return photo
