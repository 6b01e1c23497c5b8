"""`POST /dev/homes/<id>/value-change`: raises a real value alert without changing any zone."""

from dataclasses import asdict
from uuid import UUID

from flask import Blueprint, request

from soglia.cities.models import Quotation
from soglia.core.database import commit_transaction, db
from soglia.homes.models import Home, Valuation
from soglia.valuation.quick_estimate import compute_quick_estimate
from soglia.value_watch.service import revalue_homes

blueprint = Blueprint("dev_value_changes", __name__)


@blueprint.post("/dev/homes/<uuid:home_id>/value-change")
def simulate_value_change(home_id: UUID) -> dict[str, int]:
    """Estimate the home at the prices of the body's `semester`, then run the daily check."""
    home = db.get_or_404(Home, home_id)
    quotation = db.get_or_404(Quotation, (home.zone_id, request.get_json()["semester"]))
    estimate = compute_quick_estimate(home.features, quotation.median_eur_m2)
    db.session.add(
        Valuation(
            home_id=home.id,
            area_m2=home.area_m2,
            zone_eur_m2=quotation.median_eur_m2,
            semester=quotation.semester,
            **asdict(estimate),
        )
    )
    commit_transaction()
    return asdict(revalue_homes())
