"""Reads an MBTiles file of vector tiles."""

import gzip
import sqlite3
import zlib
from collections.abc import Iterator
from contextlib import closing
from pathlib import Path
from typing import Any

from markupsafe import Markup

from soglia.core.tables import InputFileError
from soglia.maps.loading import TileRow, TileSet

DEFAULT_ATTRIBUTION = "© OpenMapTiles © OpenStreetMap contributors"
WORLD_BOUNDS = "-180,-85,180,85"


def read_mbtiles(path: Path) -> TileSet:
    metadata: dict[str, str] = dict(_query_rows(path, "SELECT name, value FROM metadata"))
    if (tile_format := metadata.get("format")) != "pbf":
        raise InputFileError(path, f"format {tile_format!r} is not 'pbf' (vector tiles)")
    [(min_zoom, max_zoom)] = _query_rows(path, "SELECT min(zoom_level), max(zoom_level) FROM tiles")
    if max_zoom is None:
        raise InputFileError(path, "the tiles table is empty")
    bounds = _parse_bounds(path, metadata.get("bounds") or WORLD_BOUNDS)
    return TileSet(
        coverage={"minzoom": min_zoom, "maxzoom": max_zoom, "bounds": bounds},
        attribution=Markup(metadata.get("attribution") or DEFAULT_ATTRIBUTION).striptags(),
        rows=_read_tiles(path),
    )


def _parse_bounds(path: Path, text: str) -> list[float]:
    error = InputFileError(path, f"bounds {text!r} is not west,south,east,north in degrees")
    try:
        west, south, east, north = map(float, text.split(","))
    except ValueError:
        raise error from None
    if not (-180 <= west < east <= 180 and -90 <= south < north <= 90):
        raise error
    return [west, south, east, north]


def _read_tiles(path: Path) -> Iterator[TileRow]:
    statement = "SELECT zoom_level, tile_column, tile_row, tile_data FROM tiles"
    for zoom, column, row, data in _query_rows(path, statement):
        try:
            gzip.decompress(data)
        except (gzip.BadGzipFile, EOFError, TypeError, zlib.error):
            raise InputFileError(path, f"tile {zoom}/{column}/{row} is not valid gzip") from None
        # MBTiles counts rows from the south, and XYZ from the north.
        yield TileRow(zoom, column, 2**zoom - 1 - row, data)


def _query_rows(path: Path, statement: str) -> Iterator[Any]:
    uri = f"{path.resolve().as_uri()}?immutable=1"
    try:
        with closing(sqlite3.connect(uri, uri=True)) as connection:
            yield from connection.execute(statement)
    except sqlite3.Error as error:
        raise InputFileError(path, f"invalid MBTiles ({error})") from None
