"""Reading saved quotes."""

from uuid import UUID

from sqlalchemy import select

from soglia.core.database import db
from soglia.core.errors import NotFoundError
from soglia.homes.models import Home
from soglia.renovation.models import RenovationQuote


def get_quote(home: Home, quote_id: UUID) -> RenovationQuote:
    record = db.session.scalar(select(RenovationQuote).filter_by(id=quote_id, home_id=home.id))
    if record is None:
        raise NotFoundError("RenovationQuote", quote_id)
    return record
