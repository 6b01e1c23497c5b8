"""Replaces a city's basemap, inside the caller's transaction."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import Any, NamedTuple

from sqlalchemy import delete, insert, update

from soglia.cities.models import City
from soglia.core.database import db
from soglia.maps.features import Feature
from soglia.maps.models import Basemap, MapTile

TILES_PER_INSERT = 100


class TileRow(NamedTuple):
    zoom: int
    x: int
    y: int
    gzipped_data: bytes


@dataclass(frozen=True)
class TileSet:
    """`rows` is lazy, and may raise `InputFileError` during iteration."""

    coverage: dict[str, Any]
    attribution: str
    rows: Iterator[TileRow]


@dataclass(frozen=True)
class BasemapSource:
    tiles: TileSet | None
    features: Sequence[Feature]
    attribution: str


def replace_city_basemap(city_id: str, source: BasemapSource) -> int:
    """Return the number of tiles stored."""
    coverage = source.tiles.coverage if source.tiles else None
    db.session.execute(delete(Basemap).filter_by(city_id=city_id))
    db.session.execute(
        insert(Basemap).values(city_id=city_id, tile_coverage=coverage, features=source.features)
    )
    db.session.execute(
        update(City).filter_by(id=city_id).values(map_attribution=source.attribution)
    )
    return _insert_tiles(city_id, source.tiles.rows) if source.tiles else 0


def _insert_tiles(city_id: str, rows: Iterator[TileRow]) -> int:
    tile_count = 0
    while batch := list(islice(rows, TILES_PER_INSERT)):
        db.session.execute(
            insert(MapTile), [{"city_id": city_id, **row._asdict()} for row in batch]
        )
        tile_count += len(batch)
    return tile_count
