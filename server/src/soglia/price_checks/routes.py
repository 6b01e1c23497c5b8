"""The HTTP routes of the price check."""

from flask import Blueprint

from soglia.core.endpoint import Access, endpoint
from soglia.price_checks import service, speech
from soglia.price_checks.schemas import (
    PriceCheckQuery,
    PriceCheckResponse,
    SpokenEstimateRequest,
    SpokenEstimateResponse,
)

SPOKEN_ESTIMATES_PER_MINUTE = 20

blueprint = Blueprint("price_checks", __name__)


@blueprint.get("/price-check")
@endpoint(Access.USER)
def check_price(query: PriceCheckQuery) -> PriceCheckResponse:
    """Estimate any home and classify its asking price. Free, and nothing is stored."""
    return service.check_price(query)


@blueprint.post("/spoken-estimate")
@endpoint(Access.PUBLIC, requests_per_minute=SPOKEN_ESTIMATES_PER_MINUTE)
def compose_spoken_estimate(json: SpokenEstimateRequest) -> SpokenEstimateResponse:
    """Return the sentence that a voice assistant speaks. A POST keeps the address out of logs."""
    return speech.compose_spoken_estimate(json)
