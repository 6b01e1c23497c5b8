"""HTTP routes of the tax rates."""

from flask import Blueprint

from soglia.core.endpoint import Access, endpoint
from soglia.taxes.schemas import TaxRates
from soglia.taxes.service import load_tax_rates

blueprint = Blueprint("taxes", __name__)


@blueprint.get("/tax-rates")
@endpoint(Access.PUBLIC)
def get_tax_rates() -> TaxRates:
    """Return the tax figures with their years and sources."""
    return load_tax_rates()
