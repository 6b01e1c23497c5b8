"""Requests and responses of renovation quotes."""

from decimal import Decimal
from typing import Annotated, Self

from pydantic import Field, ValidationInfo, WithJsonSchema, field_validator
from pydantic_core import PydanticCustomError

from soglia.ai_jobs.schemas import JobRequest, JobResponse
from soglia.core.pagination import PageResponse
from soglia.homes.children import ChildResponse
from soglia.renovation.models import RenovationQuote
from soglia.renovation.plan import FinishLevel, RenovationWork
from soglia.renovation.quote import Quote

SPACE_FIELDS_BY_WORK = {
    RenovationWork.AIR_CONDITIONING: "rooms",
    RenovationWork.BATHROOMS: "bathrooms",
    RenovationWork.KITCHEN: "includes_kitchen",
}


class RenovationRequest(JobRequest):
    area_m2: Annotated[
        Decimal, Field(ge=2, le=2000, decimal_places=2), WithJsonSchema({"type": "number"})
    ]
    rooms: int = Field(ge=0, le=50)
    bathrooms: int = Field(ge=0, le=20)
    includes_kitchen: bool
    works: list[RenovationWork] = Field(min_length=1, max_length=len(RenovationWork))
    finish: FinishLevel

    @field_validator("works")
    @classmethod
    def validate_works(
        cls, works: list[RenovationWork], info: ValidationInfo
    ) -> list[RenovationWork]:
        """Require a space for each work, and return `works` in order without duplicates."""
        unavailable_works = {
            work
            for work, field_name in SPACE_FIELDS_BY_WORK.items()
            if info.data.get(field_name) == 0
        }
        has_no_space = len(unavailable_works) == len(SPACE_FIELDS_BY_WORK)
        if has_no_space or unavailable_works.intersection(works):
            raise PydanticCustomError("missing_room", "A work has no room to apply to")
        return [work for work in RenovationWork if work in works]


class QuoteResponse(Quote, ChildResponse):
    @classmethod
    def from_record(cls, record: RenovationQuote) -> Self:
        return cls(
            id=record.id, home_id=record.home_id, created_at=record.created_at, **record.content
        )


class QuotePage(PageResponse[QuoteResponse]):
    pass


class RenovationJobResponse(JobResponse[QuoteResponse, None]):
    pass
