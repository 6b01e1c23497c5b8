"""The HTTP route of the price check."""

from flask import Blueprint

from soglia.core.endpoint import Access, endpoint
from soglia.price_checks import service
from soglia.price_checks.schemas import PriceCheckQuery, PriceCheckResponse

blueprint = Blueprint("price_checks", __name__)


@blueprint.get("/price-check")
@endpoint(Access.USER)
def check_price(query: PriceCheckQuery) -> PriceCheckResponse:
    """Estimate any home and classify its asking price. Free, and nothing is stored."""
    return service.check_price(query)
