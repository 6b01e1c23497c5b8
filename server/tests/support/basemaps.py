"""Writes the files of a `basemap/` directory."""

import gzip
import json
import sqlite3
from contextlib import closing

TILE_CONTENT = b"vector tile"
TILE_ROWS = [(3, 4, 5, gzip.compress(TILE_CONTENT))]
TILE_PATH = "tiles/3/4/2.pbf"


def write_mbtiles(city_directory, rows=TILE_ROWS, **metadata):
    path = create_basemap_path(city_directory, "city.mbtiles")
    path.unlink(missing_ok=True)
    metadata = {"format": "pbf", "bounds": "9,45,10,46", **metadata}
    with closing(sqlite3.connect(path)) as connection, connection:
        connection.execute("CREATE TABLE metadata (name, value)")
        connection.execute("CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)")
        connection.executemany("INSERT INTO metadata VALUES (?, ?)", metadata.items())
        connection.executemany("INSERT INTO tiles VALUES (?, ?, ?, ?)", rows)
    return path


def write_geojson(city_directory, file_name, geometry, **properties):
    feature = {"type": "Feature", "properties": properties, "geometry": geometry}
    content = json.dumps({"type": "FeatureCollection", "features": [feature]})
    create_basemap_path(city_directory, file_name).write_text(content)


def create_basemap_path(city_directory, file_name):
    (city_directory / "basemap").mkdir(exist_ok=True)
    return city_directory / "basemap" / file_name
