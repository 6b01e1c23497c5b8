"""The HTTP route of the market pulse."""

from flask import Blueprint

from soglia.accounts.authentication import get_authenticated_user
from soglia.core.endpoint import Access, endpoint
from soglia.market_pulse import service
from soglia.market_pulse.schemas import MarketPulseQuery, MarketPulseResponse

blueprint = Blueprint("market_pulse", __name__)


@blueprint.get("/market-pulse")
@endpoint(Access.USER)
def get_market_pulse(query: MarketPulseQuery) -> MarketPulseResponse:
    """Return the prices of the user's zone and city, and the number of unread matches."""
    return service.get_market_pulse(get_authenticated_user().id, query.city_id)
