import pytest
import shapely
from shapely.geometry import shape
from sqlalchemy import func, select

from soglia.addresses.models import Entrance, Street
from soglia.core.database import db
from tests.support.cities import require_city_directory


@pytest.fixture
def rome_zones(anonymous_client, full_rome):
    return anonymous_client.get("/zones?city=Rome").json["items"]


def test_rome_has_233_zones_of_which_20_have_no_price(rome_zones):
    medians = [zone["medianEurM2"] for zone in rome_zones]

    assert (len(medians), medians.count(None)) == (233, 20)


def test_romes_polygons_share_their_edges_without_slivers(rome_zones):
    polygons = [shape(zone["polygon"]) for zone in rome_zones]
    parts = shapely.get_parts(shapely.union_all(polygons))
    gaps = [shapely.Polygon(ring) for part in parts for ring in part.interiors]

    assert shapely.coverage_is_valid(polygons)
    assert [gap for gap in gaps if gap.buffer(-0.0002).is_empty] == []


@pytest.mark.usefixtures("full_rome")
def test_romes_zone_list_is_under_200_kilobytes_compressed(anonymous_client):
    response = anonymous_client.get("/zones?city=Rome", headers={"Accept-Encoding": "gzip"})

    assert response.status_code == 200
    assert len(response.data) < 200_000


@pytest.mark.usefixtures("full_rome")
def test_official_outlines_replace_the_approximate_ones(anonymous_client):
    assert anonymous_client.get("/zones?city=Rome").json["city"]["hasApproximateOutlines"] is False


@pytest.mark.usefixtures("full_rome")
def test_rome_has_every_address(app):
    statement = (
        select(func.count())
        .select_from(Entrance)
        .join(Street, Entrance.street_id == Street.id)
        .filter_by(city_id="H501")
    )

    with app.app_context():
        assert db.session.scalar(statement) == 516_331


def test_milan_imports_like_rome(anonymous_client, import_city):
    import_city(require_city_directory("milan"))

    assert len(anonymous_client.get("/zones?city=Milan").json["items"]) == 43
