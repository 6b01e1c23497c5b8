import gzip
import shutil

import pytest

from soglia.city_import.basemap import read_basemap_directory
from tests.support.basemaps import TILE_CONTENT, TILE_PATH, write_geojson, write_mbtiles
from tests.support.city_files import CITY_CODE, replace_text, write_semester

MAP_URL = f"/maps/{CITY_CODE}"
TILE_URL = f"{MAP_URL}/{TILE_PATH}"
TRIANGLE = {"type": "Polygon", "coordinates": [[[9, 45], [10, 45], [10, 46], [9, 45]]]}
LINE = {"type": "LineString", "coordinates": [[9, 45], [10, 46]]}


@pytest.fixture
def tiled_city(city_directory, import_city):
    write_mbtiles(city_directory)
    assert import_city(city_directory).exit_code == 0


def test_a_tile_is_served_at_its_xyz_address(tiled_city, anonymous_client):
    assert anonymous_client.get(TILE_URL).data == TILE_CONTENT


def test_a_tile_is_gzipped_for_a_client_that_accepts_gzip(tiled_city, anonymous_client):
    response = anonymous_client.get(TILE_URL, headers={"Accept-Encoding": "gzip"})

    assert gzip.decompress(response.data) == TILE_CONTENT
    assert "Accept-Encoding" in response.vary


def test_a_missing_tile_is_empty(tiled_city, anonymous_client):
    assert anonymous_client.get(f"{MAP_URL}/tiles/3/0/0.pbf").status_code == 204


def test_the_style_states_the_coverage_of_the_tiles(tiled_city, anonymous_client):
    style = anonymous_client.get(f"{MAP_URL}/styles/light.json").json

    assert style["sources"]["basemap-tiles"] == {
        "type": "vector",
        "tiles": [f"http://localhost{MAP_URL}/tiles/{{z}}/{{x}}/{{y}}.pbf"],
        "minzoom": 3,
        "maxzoom": 3,
        "bounds": [9, 45, 10, 46],
    }


def test_a_style_without_a_basemap_uses_no_tiles(city_directory, import_city, anonymous_client):
    import_city(city_directory)

    style = anonymous_client.get(f"{MAP_URL}/styles/dark.json").json

    used_sources = {layer["source"] for layer in style["layers"] if "source" in layer}
    assert used_sources == set(style["sources"]) == {"basemap-features"}


def test_the_attribution_is_plain_text(city_directory, import_city, anonymous_client):
    write_mbtiles(city_directory, attribution='<a href="https://example.org">&copy; Mappers</a>')
    replace_text(city_directory / "city.json", "{", '{"map_attribution": "Transit agency",')

    import_city(city_directory)

    city = anonymous_client.get(f"/zones?city={CITY_CODE}").json["city"]
    assert city["mapAttribution"] == "© Mappers · Transit agency"


def test_the_sea_is_imported(city_directory, import_city, list_features):
    write_geojson(city_directory, "sea.geojson", TRIANGLE)

    import_city(city_directory)

    assert [feature["geometry"] for feature in list_features("sea")] == [TRIANGLE]


@pytest.mark.parametrize(("mode", "expected_count"), [("metro", 1), ("rail", 0)])
def test_only_metro_lines_are_drawn(
    city_directory, import_city, list_features, mode, expected_count
):
    write_geojson(city_directory, "transit_lines.geojson", LINE, mode=mode)
    replace_text(city_directory / "city.json", "{", '{"map_attribution": "Transit agency",')

    import_city(city_directory)

    assert len(list_features("metro_line")) == expected_count


@pytest.mark.parametrize("extra_attribution", [None, "Roma Servizi per la Mobilità"])
def test_romes_metro_lines_are_credited_once(city_directory, extra_attribution):
    write_geojson(city_directory, "transit_lines.geojson", LINE, mode="metro")

    basemap = read_basemap_directory(city_directory / "basemap", "H501", extra_attribution)

    assert basemap.attribution == "© OpenStreetMap contributors · Roma Servizi per la Mobilità"


def test_metro_lines_without_a_credit_are_rejected(city_directory, import_city):
    write_geojson(city_directory, "transit_lines.geojson", LINE, mode="metro")

    assert "metro lines require their credit" in import_city(city_directory).output


def test_an_omitted_basemap_is_kept(tiled_city, city_directory, import_city, anonymous_client):
    shutil.rmtree(city_directory / "basemap")

    import_city(city_directory)

    assert anonymous_client.get(TILE_URL).data == TILE_CONTENT
    assert anonymous_client.get(f"/zones?city={CITY_CODE}").json["city"]["mapAttribution"]


def test_a_new_basemap_replaces_all_tiles(
    tiled_city, city_directory, import_city, anonymous_client
):
    write_mbtiles(city_directory, [(0, 0, 0, gzip.compress(b"world"))])

    import_city(city_directory)

    assert anonymous_client.get(TILE_URL).status_code == 204


def test_a_corrupt_tile_changes_nothing(
    tiled_city, city_directory, import_city, anonymous_client, read_stored_city
):
    stored_city = read_stored_city()
    write_semester(city_directory, "2026-1", ["B1;20;NORMALE;4000;5000;;"])
    write_mbtiles(city_directory, [(0, 0, 0, gzip.compress(b"world")[:-4])])

    result = import_city(city_directory)

    assert "tile 0/0/0 is not valid gzip" in result.output
    assert anonymous_client.get(TILE_URL).data == TILE_CONTENT
    assert read_stored_city() == stored_city


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        ({"format": "png"}, "format 'png' is not 'pbf'"),
        ({"rows": []}, "the tiles table is empty"),
        ({"bounds": "9,45"}, "is not west,south,east,north"),
        ({"bounds": "10,45,9,46"}, "is not west,south,east,north"),
    ],
)
def test_unusable_tiles_are_rejected(city_directory, import_city, arguments, expected_message):
    write_mbtiles(city_directory, **arguments)

    assert expected_message in import_city(city_directory).output


def test_a_file_that_is_not_sqlite_is_rejected(city_directory, import_city):
    write_mbtiles(city_directory).write_text("<html>Not found</html>")

    assert "city.mbtiles: invalid MBTiles" in import_city(city_directory).output


@pytest.mark.parametrize(
    ("geometry", "expected_message"),
    [
        (TRIANGLE, "is not a LineString"),
        ({"type": "LineString"}, "is invalid"),
        (LINE | {"coordinates": [[3e5, 4e6], [4e5, 5e6]]}, "is not in longitude and latitude"),
    ],
)
def test_an_unusable_geometry_is_rejected(city_directory, import_city, geometry, expected_message):
    write_geojson(city_directory, "transit_lines.geojson", geometry)

    assert f"feature 0 {expected_message}" in import_city(city_directory).output
