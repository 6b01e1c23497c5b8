"""Request and response bodies of the visit routes."""

from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from soglia.core.pagination import PageResponse
from soglia.core.schemas import RequestSchema, ResponseSchema
from soglia.visits.models import VisitStatus

MAX_PROPOSED_TIME_COUNT = 3


class ProposeVisitRequest(RequestSchema):
    """A repeated `id` returns the stored visit. `times` are distinct and in the next 60 days."""

    id: UUID
    times: list[AwareDatetime] = Field(min_length=1, max_length=MAX_PROPOSED_TIME_COUNT)


class ConfirmVisitRequest(RequestSchema):
    """`startsAt` is one of the visit's `proposedTimes`."""

    starts_at: AwareDatetime


class VisitLocation(ResponseSchema):
    address: str
    lat: float | None
    lng: float | None


class VisitResponse(ResponseSchema):
    """`startsAt` and `endsAt` are null until a confirmation. `proposedTimes` is ascending.

    `location` is the home's exact one. Only a confirmed or completed visit has it, while the
    thread is writable and the listing is not sold.
    """

    id: UUID
    thread_id: UUID
    proposer_id: UUID
    status: VisitStatus
    proposed_times: list[datetime]
    starts_at: datetime | None
    ends_at: datetime | None
    location: VisitLocation | None = None
    created_at: datetime


class VisitPage(PageResponse[VisitResponse]):
    pass
