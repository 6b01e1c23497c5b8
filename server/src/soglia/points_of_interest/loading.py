"""Bulk replacement of a city's points of interest."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple

from shapely import Point, STRtree
from shapely.geometry.base import BaseGeometry
from sqlalchemy import delete, insert

from soglia.core.database import db
from soglia.points_of_interest.models import PointCategory, PointOfInterest


class PointOfInterestRow(NamedTuple):
    category: str
    name: str
    detail: str
    lat: float
    lng: float


def replace_city_points_of_interest(
    city_id: str, rows: Iterable[PointOfInterestRow], green_areas: Sequence[BaseGeometry] = ()
) -> int:
    """Replace the city's points in the caller's transaction and return their count.

    Rows whose `category` is no `PointCategory` are skipped. `green_areas` are in (lng, lat);
    one that is the outline of no row is stored as an unnamed park.
    """
    categories = set(PointCategory)
    green_area_index = STRtree(green_areas)
    records = [
        row._asdict() | {"city_id": city_id, "outline_wkb": _find_outline(row, green_area_index)}
        for row in rows
        if row.category in categories
    ]
    claimed_outlines = {record["outline_wkb"] for record in records}
    records += [
        _build_unnamed_park(area)._asdict() | {"city_id": city_id, "outline_wkb": area.wkb}
        for area in green_areas
        if not area.is_empty and area.wkb not in claimed_outlines
    ]
    db.session.execute(delete(PointOfInterest).where(PointOfInterest.city_id == city_id))
    if records:
        db.session.execute(insert(PointOfInterest).execution_options(render_nulls=True), records)
    return len(records)


def _build_unnamed_park(area: BaseGeometry) -> PointOfInterestRow:
    point = area.representative_point()
    return PointOfInterestRow(PointCategory.PARK_OR_PLAYGROUND, "", "", point.y, point.x)


def _find_outline(row: PointOfInterestRow, green_area_index: STRtree) -> bytes | None:
    if row.category != PointCategory.PARK_OR_PLAYGROUND:
        return None
    indexes = green_area_index.query(Point(row.lng, row.lat), predicate="within")
    return bytes(green_area_index.geometries[indexes[0]].wkb) if len(indexes) else None
