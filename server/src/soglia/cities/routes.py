"""Cities, their OMI zones and quotations."""

from flask import Blueprint, Response

from soglia.cities import service
from soglia.cities.schemas import CityList, ZoneDetail, ZoneList, ZoneListQuery
from soglia.cities.zone_list import get_zone_list
from soglia.core.endpoint import Access, endpoint

blueprint = Blueprint("cities", __name__)


@blueprint.get("/cities")
@endpoint(Access.PUBLIC)
def list_cities() -> CityList:
    """List the cities that have price data, those with the most zones first."""
    return CityList(items=service.list_cities())


@blueprint.get("/zones")
@endpoint(Access.PUBLIC, prepared_schema=ZoneList)
def list_zones(query: ZoneListQuery) -> Response:
    """List all zones of a city, given by name or cadastral code."""
    city = service.get_city(query.city)
    return get_zone_list(city, include_polygons=query.include_polygons).build_response()


@blueprint.get("/zones/<zone_id>")
@endpoint(Access.PUBLIC)
def get_zone(zone_id: str) -> ZoneDetail:
    """Return a zone with its price history."""
    return service.get_zone_detail(zone_id)
