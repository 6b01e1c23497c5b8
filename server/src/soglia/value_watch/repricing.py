"""Carries each home's latest valuation to its zone's current price, and raises value alerts."""

from collections.abc import Sequence
from decimal import Decimal
from importlib.resources import files
from secrets import token_hex
from uuid import UUID

from sqlalchemy import Select, select, text, true, tuple_

from soglia.alerts.service import announce_new_alerts
from soglia.cities.models import Zone
from soglia.core.clock import get_current_date, get_current_time
from soglia.core.database import db
from soglia.core.realtime import invalidate_user_caches
from soglia.homes.models import IS_UNSOLD, Home, Valuation
from soglia.valuation.estimate import RANGE_STEP_EUROS

ALERT_THRESHOLD = Decimal("0.02")
ID_PREFIX_BYTES = 3

_REPRICING_STATEMENT = text((files("soglia.value_watch") / "repricing.sql").read_text("utf-8"))


def select_homes_with_stale_price() -> Select[UUID]:
    latest = (
        select(Valuation.zone_eur_m2, Valuation.semester)
        .where(Valuation.home_id == Home.id, ~Valuation.is_outdated)
        .order_by(Valuation.sequence_number.desc())
        .limit(1)
        .lateral()
    )
    return (
        select(Home.id)
        .join(Home.zone)
        .join(latest, true())
        .where(
            IS_UNSOLD,
            Zone.median_eur_m2.is_not(None),
            tuple_(*latest.c) != tuple_(Zone.median_eur_m2, Zone.semester),
        )
    )


def reprice_homes(home_ids: Sequence[UUID]) -> tuple[int, int]:
    """Return the numbers of valuations and of alerts written. `home_ids` is sorted."""
    parameters = {
        "home_ids": home_ids,
        "first_home_id": home_ids[0],
        "last_home_id": home_ids[-1],
        "id_prefix": token_hex(ID_PREFIX_BYTES),
        "alert_threshold": ALERT_THRESHOLD,
        "range_step": RANGE_STEP_EUROS,
        "current_date": get_current_date(),
        "current_time": get_current_time(),
    }
    rows = db.session.execute(_REPRICING_STATEMENT, parameters).all()
    alerted_owner_ids = [row.owner_id for row in rows if row.raises_alert]
    invalidate_user_caches({row.owner_id for row in rows}, "homes")
    announce_new_alerts(set(alerted_owner_ids))
    return len(rows), len(alerted_owner_ids)
