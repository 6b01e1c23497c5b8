"""Clusters the listings of a viewport on a grid."""

import math
from functools import lru_cache

from sqlalchemy import Double, bindparam, func

from soglia.core.database import db
from soglia.listings.location import project_point
from soglia.listings.models import Listing
from soglia.market.filter_schemas import Viewport
from soglia.market.matching import FilterNames, Statement, bind_filters, select_matching
from soglia.market.schemas import ListingPin, ListingPinList, PinsRequest

MAX_COLUMN_COUNT = 6
MAX_ROW_COUNT = 13
MIN_CELL_SIZE_METERS = 8


def list_pins(request: PinsRequest) -> ListingPinList:
    cell_size = _compute_cell_size(request.viewport)
    filters = bind_filters(request)
    parameters = {**filters.parameters, "cell_size": cell_size}
    pins = []
    for row in db.session.execute(_select_cells(filters.names), parameters):
        listing_id = row.listing_id if row.listing_count == 1 else None
        pins.append(
            ListingPin(
                id=str(listing_id or f"{cell_size}:{row.column_index:.0f}:{row.row_index:.0f}"),
                lat=row.lat,
                lng=row.lng,
                count=row.listing_count,
                listing_id=listing_id,
                price_eur=row.price_eur,
                bounds=Viewport(west=row.west, south=row.south, east=row.east, north=row.north),
            )
        )
    return ListingPinList(items=pins, total=sum(pin.count for pin in pins))


@lru_cache(maxsize=256)
def _select_cells(filter_names: FilterNames) -> Statement:
    cell_size = bindparam("cell_size", type_=Double)
    cell = [
        func.floor(Listing.x_meters / cell_size).label("column_index"),
        func.floor(Listing.y_meters / cell_size).label("row_index"),
    ]
    return select_matching(
        filter_names,
        *cell,
        func.count().label("listing_count"),
        func.array_agg(Listing.id)[1].label("listing_id"),
        func.min(Listing.price_eur).label("price_eur"),
        func.avg(Listing.lat).label("lat"),
        func.avg(Listing.lng).label("lng"),
        func.min(Listing.lng).label("west"),
        func.min(Listing.lat).label("south"),
        func.max(Listing.lng).label("east"),
        func.max(Listing.lat).label("north"),
    ).group_by(*cell)


def _compute_cell_size(viewport: Viewport) -> int:
    """Return a power of two, in metres, so that panning does not regroup the listings."""
    west, south = project_point(viewport.south, viewport.west)
    east, north = project_point(viewport.north, viewport.east)
    min_size = max(
        abs(east - west) / MAX_COLUMN_COUNT,
        abs(north - south) / MAX_ROW_COUNT,
        MIN_CELL_SIZE_METERS,
    )
    return 1 << math.ceil(math.log2(min_size))
