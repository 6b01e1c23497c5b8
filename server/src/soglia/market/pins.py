"""Clusters the listings of a viewport on a grid."""

import math

from sqlalchemy import func

from soglia.core.database import db
from soglia.listings.location import project_point
from soglia.listings.models import Listing
from soglia.market.filter_schemas import Viewport
from soglia.market.filters import encode_filters
from soglia.market.schemas import ListingPin, ListingPinList, PinsRequest
from soglia.market.search import select_matching

MAX_COLUMN_COUNT = 6
MAX_ROW_COUNT = 13
MIN_CELL_SIZE_METERS = 8


def list_pins(request: PinsRequest) -> ListingPinList:
    cell_size = _compute_cell_size(request.viewport)
    cell = [
        func.floor(Listing.x_meters / cell_size).label("column_index"),
        func.floor(Listing.y_meters / cell_size).label("row_index"),
    ]
    filter_values = encode_filters(request)
    statement = select_matching(
        filter_values,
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
    )
    pins = []
    for row in db.session.execute(statement.group_by(*cell), filter_values):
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
