import pytest
import shapely

from soglia.maps.features import FeatureKind

pytestmark = pytest.mark.usefixtures("sample_rome")

STYLE_URL = "/maps/H501/styles/light.json"


@pytest.mark.parametrize(
    "url", [STYLE_URL, "/maps/H501/features.json", "/maps/glyphs/DMSans-Bold/8192-8447.pbf"]
)
def test_a_resource_is_cacheable(anonymous_client, url):
    headers = {"Accept-Encoding": "gzip"}
    response = anonymous_client.get(url, headers=headers)

    repeated = anonymous_client.get(
        url, headers=headers | {"If-None-Match": response.headers["ETag"]}
    )

    assert response.cache_control.public
    assert repeated.status_code == 304


@pytest.mark.parametrize(
    "path",
    [
        "Z000/styles/light.json",
        "H%0001/features.json",
        "H501/styles/sepia.json",
        "H501/tiles/3/99999999999/0.pbf",
        "glyphs/Arial/0-255.pbf",
        "glyphs/DMSans-Bold/1-256.pbf",
        "glyphs/DMSans-Bold/0-511.pbf",
    ],
)
def test_an_unknown_resource_is_not_found(anonymous_client, path):
    assert anonymous_client.get(f"/maps/{path}").status_code == 404


def test_only_the_land_is_beneath_the_overlay_anchor(anonymous_client):
    layers = anonymous_client.get(STYLE_URL).json["layers"]

    assert [layer["id"] for layer in layers[:2]] == ["land", "overlay-anchor"]


def test_every_glyph_range_of_an_offline_pack_is_served(anonymous_client):
    style = anonymous_client.get(STYLE_URL).json
    labels = [layer for layer in style["layers"] if layer["type"] == "symbol"]
    urls = {
        style["glyphs"].format(
            fontstack=",".join(label["layout"]["text-font"]), range=f"{first}-{first + 255}"
        )
        for label in labels
        for first in range(0, 65536, 256)
    }

    assert [anonymous_client.get(url).status_code for url in urls] == [200] * 512


def test_the_sample_has_every_kind_of_feature(anonymous_client):
    features = anonymous_client.get("/maps/H501/features.json").json["features"]

    assert {feature["properties"]["kind"] for feature in features} == set(FeatureKind)


def test_the_geometries_of_the_sample_are_valid(anonymous_client):
    assert shapely.from_geojson(anonymous_client.get("/maps/H501/features.json").text).is_valid
