"""The inputs of a paid appraisal, shared by its valuation and those carried forward from it."""

import datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from soglia.core.clock import get_current_date
from soglia.core.database import Base
from soglia.valuation.features import HomeFeatures

_FEATURES_ADAPTER = TypeAdapter(HomeFeatures)


class AppraisalRecord(Base):
    """A snapshot: later edits of the home and later models leave its report unchanged.

    `id` is also the id of the job and of the appraisal's first valuation.
    """

    __tablename__ = "appraisals"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    home_id: Mapped[UUID] = mapped_column(ForeignKey("homes.id", ondelete="CASCADE"), index=True)
    date: Mapped[datetime.date] = mapped_column(default=get_current_date)
    address: Mapped[str]
    zone_name: Mapped[str]
    features_json: Mapped[dict[str, Any]] = mapped_column(JSONB)
    comparable_count: Mapped[int]
    comparables: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    is_in_fitted_area: Mapped[bool]
    median_error_pct: Mapped[float]

    @property
    def features(self) -> HomeFeatures:
        return _FEATURES_ADAPTER.validate_python(self.features_json)

    @features.setter
    def features(self, features: HomeFeatures) -> None:
        self.features_json = _FEATURES_ADAPTER.dump_python(features, mode="json")
