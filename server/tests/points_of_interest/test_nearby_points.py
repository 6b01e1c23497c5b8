import pytest
from shapely import box

from soglia.points_of_interest.loading import PointOfInterestRow, replace_city_points_of_interest
from soglia.points_of_interest.service import find_nearby_points

LAT, LNG = 41.9, 12.5


@pytest.fixture(autouse=True)
def use_uncommitted_transaction(app, sample_rome):
    with app.app_context():
        yield


def build_row(name, meters_north, category="metro_station"):
    return PointOfInterestRow(category, name, "", LAT + meters_north / 111_200, LNG)


def load_and_find(rows, green_areas=()):
    replace_city_points_of_interest("H501", rows, green_areas)
    return find_nearby_points(LAT, LNG, 1000)


def test_points_within_the_radius_come_nearest_first():
    points = load_and_find([build_row("B", 900), build_row("C", 1100), build_row("A", -200)])

    assert [point.name for point in points["metro_station"]] == ["A", "B"]


def test_a_park_is_measured_to_its_outline():
    outline = box(LNG - 0.01, LAT + 0.001, LNG + 0.01, LAT + 0.02)

    points = load_and_find([build_row("Villa Ada", 1400, "park_or_playground")], [outline])

    assert points["park_or_playground"][0].distance_m == pytest.approx(111, abs=1)


def test_an_unused_category_is_not_loaded():
    assert load_and_find([build_row("BCC", 100, "bank")]) == {}
