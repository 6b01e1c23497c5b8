"""The places around a point against those around the centres of its city's zones."""

from bisect import bisect_left
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from statistics import median_low

from soglia.cities.models import City, Zone
from soglia.neighbourhoods.schemas import AmenityCategoryReport, AmenityTopicReport
from soglia.neighbourhoods.topics import CATEGORIES_BY_TOPIC, WALKING_RADIUS_M, AmenityTopic
from soglia.points_of_interest.index import PlaceIndex, build_place_indexes
from soglia.points_of_interest.models import PointCategory

MAX_PLACES_PER_CATEGORY = 8


@dataclass(frozen=True)
class AmenityBaseline:
    """`zone_counts` has each zone's count in ascending order, for the topics that have data."""

    indexes: Mapping[PointCategory, PlaceIndex]
    zone_counts: Mapping[AmenityTopic, list[int]]


def compute_amenity_baseline(city: City, zones: Sequence[Zone]) -> AmenityBaseline:
    indexes = build_place_indexes(city)
    zone_counts = {}
    for topic, categories in CATEGORIES_BY_TOPIC.items():
        if topic_indexes := [indexes[category] for category in categories if category in indexes]:
            zone_counts[topic] = sorted(_count_at_center(zone, topic_indexes) for zone in zones)
    return AmenityBaseline(indexes, zone_counts)


def build_topic_report(
    topic: AmenityTopic, lat: float, lng: float, baseline: AmenityBaseline
) -> AmenityTopicReport:
    categories = [
        _build_category_report(category, lat, lng, baseline.indexes.get(category))
        for category in CATEGORIES_BY_TOPIC[topic]
    ]
    count = sum(category.nearby_count or 0 for category in categories)
    zone_counts = baseline.zone_counts.get(topic)
    return AmenityTopicReport(
        topic=topic,
        nearby_count=None if zone_counts is None else count,
        city_median_count=median_low(zone_counts) if zone_counts else None,
        zones_with_fewer_pct=(
            100 * bisect_left(zone_counts, count) // len(zone_counts) if zone_counts else None
        ),
        categories=categories,
    )


def _count_at_center(zone: Zone, indexes: Sequence[PlaceIndex]) -> int:
    return sum(
        index.count_places(zone.center_lat, zone.center_lng, WALKING_RADIUS_M) for index in indexes
    )


def _build_category_report(
    category: PointCategory, lat: float, lng: float, index: PlaceIndex | None
) -> AmenityCategoryReport:
    if index is None:
        return AmenityCategoryReport(category=category, nearby_count=None, places=[])
    search = index.find_places(lat, lng, WALKING_RADIUS_M, MAX_PLACES_PER_CATEGORY)
    return AmenityCategoryReport(
        category=category, nearby_count=search.nearby_count, places=search.places
    )
