import pytest
import shapely

from soglia.cities.zone_lookup import ZoneIndex, find_zone

WEST_SQUARE = shapely.box(12.00, 42.00, 12.01, 42.01)
EAST_SQUARE = shapely.box(12.01, 42.00, 12.02, 42.01)
LATITUDE_DEGREES_PER_METER = 1 / 111_195
LONGITUDE_DEGREES_PER_METER = 1 / 82_630


def build_index(**outlines):
    return ZoneIndex(list(outlines), shapely.STRtree(list(outlines.values())))


@pytest.mark.parametrize(
    "outlines", [{"B1": WEST_SQUARE, "B2": EAST_SQUARE}, {"B2": WEST_SQUARE, "B1": EAST_SQUARE}]
)
def test_a_shared_boundary_belongs_to_the_lowest_id(outlines):
    assert build_index(**outlines).find_zone_id(42.005, 12.01) == "B1"


@pytest.mark.parametrize(("distance_meters", "expected"), [(49, "B1"), (51, None)])
def test_a_point_snaps_to_a_zone_within_50_meters_in_any_direction(distance_meters, expected):
    index = build_index(B1=WEST_SQUARE)
    south_lat = 42 - distance_meters * LATITUDE_DEGREES_PER_METER
    west_lng = 12 - distance_meters * LONGITUDE_DEGREES_PER_METER

    assert index.find_zone_id(south_lat, 12.005) == expected
    assert index.find_zone_id(42.005, west_lng) == expected


def test_a_point_in_a_sliver_snaps_to_the_nearer_zone():
    index = build_index(B1=WEST_SQUARE, B2=shapely.box(12.0104, 42.00, 12.02, 42.01))

    assert index.find_zone_id(42.005, 12.0103) == "B2"


def test_an_empty_index_finds_no_zone():
    assert build_index().find_zone_id(42, 12) is None


def test_a_pole_is_in_no_zone():
    assert build_index(B1=WEST_SQUARE).find_zone_id(90, 12) is None


@pytest.mark.usefixtures("sample_rome")
class TestSampleRome:
    @pytest.mark.parametrize(
        ("lat", "lng", "expected"),
        [
            pytest.param(41.9057, 12.4823, ("H501-B31", 9100), id="Piazza di Spagna"),
            pytest.param(41.88898, 12.52602, ("H501-C30", 3700), id="Via del Pigneto 83"),
        ],
    )
    def test_a_point_in_the_city_has_its_zone_and_price(self, app, lat, lng, expected):
        with app.app_context():
            zone = find_zone(lat, lng)

        assert (zone.id, zone.median_eur_m2) == expected

    @pytest.mark.parametrize(
        ("lat", "lng"), [(41.9022, 12.4539), (41.8003, 12.2389)], ids=["St Peter's", "Fiumicino"]
    )
    def test_a_point_outside_the_city_has_no_zone(self, app, lat, lng):
        with app.app_context():
            assert find_zone(lat, lng) is None


@pytest.mark.usefixtures("full_rome")
class TestFullRome(TestSampleRome):
    """Repeats the same lookups on the official outlines."""
