"""HTTP routes of address search."""

from flask import Blueprint

from soglia.addresses import service
from soglia.addresses.schemas import (
    AddressSearchQuery,
    AddressSearchResponse,
    NearestAddressQuery,
    NearestAddressResponse,
)
from soglia.cities.zone_lookup import find_zone
from soglia.core.endpoint import Access, endpoint

blueprint = Blueprint("addresses", __name__)


@blueprint.get("/addresses")
@endpoint(Access.USER)
def search_addresses(query: AddressSearchQuery) -> AddressSearchResponse:
    """Return the addresses that best match typed text, each with its zone."""
    return service.search_addresses(query.query)


@blueprint.get("/addresses/nearest")
@endpoint(Access.USER)
def find_nearest_address(query: NearestAddressQuery) -> NearestAddressResponse:
    """Return the entrance closest to a point; `item` is null if none is within 150 m."""
    return NearestAddressResponse(
        item=service.find_nearest_address(query.lat, query.lng),
        zone=find_zone(query.lat, query.lng),
    )
