"""The match profile and the explanation of a score."""

from enum import StrEnum, auto
from typing import Self

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from soglia.core.schemas import Euros, RequestSchema, ResponseSchema
from soglia.market.filter_schemas import Amenity, DrawnArea, ZoneIds


class MatchProfileRequest(RequestSchema):
    """A listing is in the buyer's location if it is in one of `zoneIds` or in `drawnArea`."""

    budget_max: Euros | None = Field(default=None, gt=0)
    min_area_m2: float | None = Field(default=None, ge=15, le=2000)
    zone_ids: ZoneIds = Field(default=[])
    drawn_area: DrawnArea | None = None
    needs: list[Amenity] = Field(default=[], max_length=len(Amenity))

    @model_validator(mode="after")
    def _check_criteria(self) -> Self:
        if not any(dict(self).values()):
            raise PydanticCustomError("no_criteria", "At least one criterion is required")
        return self


class MatchProfileResponse(ResponseSchema):
    budget_max: Euros | None
    min_area_m2: float | None
    zone_ids: list[str]
    drawn_area: DrawnArea | None
    needs: list[Amenity]


class MatchProfileResult(ResponseSchema):
    profile: MatchProfileResponse | None


class CriterionName(StrEnum):
    BUDGET = auto()
    AREA = auto()
    LOCATION = auto()
    NEEDS = auto()


class MatchCriterion(ResponseSchema):
    name: CriterionName
    points: float
    max_points: float
    is_met: bool


class Match(ResponseSchema):
    """`criteria` are those that the profile sets. Their `maxPoints` sum to 100."""

    score: int
    criteria: list[MatchCriterion]
    met_needs: list[Amenity]
    unmet_needs: list[Amenity]


class MatchResult(ResponseSchema):
    """`match` is null without a profile."""

    match: Match | None
