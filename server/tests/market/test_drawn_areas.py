import math
from ast import literal_eval

import pytest
import shapely

from soglia.market.geometry import MAX_VERTEX_COUNT, encode_stroke, repair_stroke
from tests.support.homes import PIGNETO
from tests.support.listings import create_published_listing
from tests.support.market import build_drawn_area, search_listing_ids


def publish_at(seller, lng, lat):
    fields = {"showsExactLocation": True}
    return create_published_listing(seller, 900_000, fields, lat=lat, lng=lng)["id"]


def build_spiral(turn_count, point_count):
    positions = []
    for index in range(point_count):
        angle = math.tau * turn_count * index / point_count
        radius = 0.01 + 0.001 * index / point_count
        positions.append(
            (PIGNETO["lng"] + radius * math.cos(angle), PIGNETO["lat"] + radius * math.sin(angle))
        )
    return positions


def test_a_figure_eight_contains_both_lobes(client, seller):
    expected_ids = {publish_at(seller, 12.465, 41.90), publish_at(seller, 12.495, 41.90)}
    publish_at(seller, 12.48, 41.915)
    area = build_drawn_area((12.46, 41.88), (12.50, 41.92), (12.50, 41.88), (12.46, 41.92))
    assert sorted(search_listing_ids(client, drawnArea=area)) == sorted(expected_ids)


def test_an_area_circled_twice_contains_its_centre(client, seller):
    listing = create_published_listing(seller)
    area = build_drawn_area(*build_spiral(turn_count=2, point_count=400))
    assert search_listing_ids(client, drawnArea=area) == [listing["id"]]


def test_a_home_two_metres_outside_an_edge_is_excluded(client, seller):
    expected_id = publish_at(seller, 12.525, 41.88498)
    publish_at(seller, 12.525, 41.88502)
    area = build_drawn_area((12.52, 41.88), (12.53, 41.89), (12.53, 41.88))
    assert search_listing_ids(client, drawnArea=area) == [expected_id]


def test_the_strips_of_a_long_stroke_cover_exactly_its_region():
    stroke = build_spiral(turn_count=1, point_count=2000)
    strips = [shapely.Polygon(literal_eval(polygon)) for polygon in encode_stroke(stroke)]
    assert len(strips) > 1
    assert shapely.union_all(strips).symmetric_difference(repair_stroke(stroke)).area < 0.001


def test_a_long_stroke_is_simplified():
    area = repair_stroke(build_spiral(turn_count=1, point_count=2000))
    assert len(area.exterior.coords) <= MAX_VERTEX_COUNT


@pytest.mark.parametrize(
    ("positions", "expected_code"),
    [
        ([(12.5, 41.9)], "area_too_small"),
        ([(12.5, 41.9)] * 5, "area_too_small"),
        ([(12.5, 41.9), (12.51, 41.91), (12.52, 41.92)], "area_too_small"),
        ([(12.5, 41.9), (12.51, 41.9001), (12.52, 41.8999), (12.53, 41.9)], "area_too_small"),
        ([(12.5, 41.9), (1e300, 41.9), (12.5, 42)], "invalid_position"),
        (build_spiral(turn_count=1, point_count=2001), "too_long"),
    ],
)
def test_an_unusable_stroke_is_a_field_error(client, positions, expected_code):
    response = client.post("/listings/search", json={"drawnArea": build_drawn_area(*positions)})
    assert list(response.json["fields"].values()) == [expected_code]
