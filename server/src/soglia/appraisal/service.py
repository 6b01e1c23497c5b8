"""Reading a home's appraisals."""

from uuid import UUID

from sqlalchemy import select

from soglia.appraisal.inputs import build_located_home, find_comparables
from soglia.appraisal.report import AppraisalReport
from soglia.core.database import db
from soglia.core.errors import NotFoundError
from soglia.core.formatting import Language
from soglia.core.pagination import Page, PageQuery, fetch_page
from soglia.homes.models import Home, Valuation


def list_appraisals(home: Home, query: PageQuery) -> Page[Valuation]:
    """Return each appraisal's first valuation, newest first."""
    statement = select(Valuation).where(
        Valuation.home_id == home.id, Valuation.id == Valuation.appraisal_id
    )
    return fetch_page(statement, query, [Valuation.sequence_number], descending=True)


def count_comparables(home: Home) -> int:
    located_home = build_located_home(home)
    return len(find_comparables(home.owner_id, located_home)) if located_home else 0


def load_report(home: Home, valuation_id: UUID, language: Language) -> AppraisalReport:
    valuation = db.session.get(Valuation, valuation_id)
    if valuation is None or valuation.home_id != home.id or valuation.appraisal is None:
        raise NotFoundError("Appraisal", valuation_id)
    return AppraisalReport(valuation, valuation.appraisal, language)
