"""HTTP routes of the neighbourhood report."""

from flask import Blueprint

from soglia.core.endpoint import Access, endpoint
from soglia.neighbourhoods import service
from soglia.neighbourhoods.schemas import NeighbourhoodQuery, NeighbourhoodResponse

blueprint = Blueprint("neighbourhoods", __name__)


@blueprint.get("/neighbourhood-report")
@endpoint(Access.USER)
def get_neighbourhood_report(query: NeighbourhoodQuery) -> NeighbourhoodResponse:
    """Return the prices and amenities of a zone or a point, compared with the rest of the city."""
    return NeighbourhoodResponse(report=service.build_report(query))
