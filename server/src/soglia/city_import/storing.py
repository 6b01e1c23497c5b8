"""Writes a city to the database, inside the caller's transaction."""

from decimal import Decimal
from statistics import median_low
from uuid import uuid4

import shapely
from sqlalchemy import delete, select
from sqlalchemy.orm import undefer

from soglia.addresses.loading import replace_city_addresses
from soglia.cities.models import City, Quotation, Zone
from soglia.cities.semesters import subtract_one_year
from soglia.city_import.geometry import find_center, simplify_outlines
from soglia.city_import.records import CityRecord, PriceRange, ProgressReporter
from soglia.core.database import acquire_advisory_lock, db
from soglia.maps.loading import replace_city_basemap
from soglia.points_of_interest.loading import replace_city_points_of_interest


def store_city(city: CityRecord, report_progress: ProgressReporter) -> None:
    """Make `city` current. Earlier semesters and optional data that it omits are kept."""
    acquire_advisory_lock(f"city_import:{city.cadastral_code}")
    db.session.merge(_build_city(city))
    report_progress(f"Storing {len(city.zones)} zones and {len(city.semesters)} semesters")
    _delete_superseded_quotations(city)
    _store_zones(city)
    _insert_quotations(city)
    _store_optional_data(city, report_progress)


def _store_optional_data(city: CityRecord, report_progress: ProgressReporter) -> None:
    if city.addresses is not None:
        report_progress("Storing addresses")
        address_count = replace_city_addresses(
            city.cadastral_code, city.addresses.rows, city.addresses.display_names
        )
        report_progress(f"Stored {address_count:,} addresses")
    if city.basemap is not None:
        tile_count = replace_city_basemap(city.cadastral_code, city.basemap)
        report_progress(f"Stored a basemap with {tile_count:,} tiles")
    if (points := city.points_of_interest) is not None:
        point_count = replace_city_points_of_interest(
            city.cadastral_code, points.rows, points.green_areas
        )
        report_progress(f"Stored {point_count:,} points of interest")


def _build_city(city: CityRecord) -> City:
    outlines = [zone.outline for zone in city.zones]
    west, south, east, north = shapely.total_bounds(outlines).round(5).tolist()
    return City(
        id=city.cadastral_code,
        name=city.name,
        local_name=city.local_name,
        semester=city.current_semester,
        # Zones are smallest downtown, so their median lies there, unlike the middle of the bounds.
        center_lat=round(median_low(outline.centroid.y for outline in outlines), 5),
        center_lng=round(median_low(outline.centroid.x for outline in outlines), 5),
        bounds={"west": west, "south": south, "east": east, "north": north},
        has_approximate_outlines=city.has_approximate_outlines,
        source_digest=city.source_digest,
        revision=uuid4(),
    )


def _delete_superseded_quotations(city: CityRecord) -> None:
    db.session.execute(
        delete(Quotation).where(
            Quotation.zone_id.in_(select(Zone.id).where(Zone.city_id == city.cadastral_code)),
            Quotation.semester.in_(city.semesters) | (Quotation.semester > city.current_semester),
        )
    )


def _store_zones(city: CityRecord) -> None:
    statement = select(Zone).where(Zone.city_id == city.cadastral_code).options(undefer("*"))
    unmatched_zones = {zone.id: zone for zone in db.session.scalars(statement)}
    base_semester = subtract_one_year(city.current_semester)
    kept_base_medians = {
        quotation.zone_id: quotation.median_eur_m2
        for quotation in db.session.scalars(select(Quotation).filter_by(semester=base_semester))
    }
    # Sorted so that an overlap is drawn in the zone that wins the lookup's tie.
    records = sorted(city.zones, key=city.build_zone_id)
    simplified_outlines = simplify_outlines([record.outline for record in records])

    for record, simplified_outline in zip(records, simplified_outlines, strict=True):
        zone_id = city.build_zone_id(record)
        zone = unmatched_zones.pop(zone_id, None) or Zone(
            id=zone_id, city_id=city.cadastral_code, code=record.code
        )
        center = find_center(record.outline)
        zone.name, zone.description = record.name, record.description
        zone.outline_wkb, zone.simplified_outline = record.outline.wkb, simplified_outline
        zone.center_lat, zone.center_lng = round(center.y, 5), round(center.x, 5)
        zone.semester = city.current_semester
        zone.is_retired = False
        base_median = record.medians_eur_m2.get(base_semester, kept_base_medians.get(zone_id))
        _set_prices(zone, record.current_range, base_median)
        db.session.add(zone)

    for zone in unmatched_zones.values():
        zone.is_retired = True
    db.session.flush()


def _set_prices(zone: Zone, price_range: PriceRange | None, base_median: Decimal | None) -> None:
    median = price_range.midpoint_eur_m2 if price_range else None
    zone.median_eur_m2 = median
    zone.min_eur_m2 = price_range.min_eur_m2 if price_range else None
    zone.max_eur_m2 = price_range.max_eur_m2 if price_range else None
    zone.monthly_rent_eur_m2 = price_range.monthly_rent_eur_m2 if price_range else None
    zone.growth_12m_pct = (
        float(round((median / base_median - 1) * 100, 2)) if median and base_median else None
    )


def _insert_quotations(city: CityRecord) -> None:
    db.session.add_all(
        Quotation(zone_id=city.build_zone_id(zone), semester=semester, median_eur_m2=median)
        for zone in city.zones
        for semester, median in zone.medians_eur_m2.items()
    )
    db.session.flush()
