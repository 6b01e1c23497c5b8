"""The request and result of a listing draft."""

from enum import StrEnum, auto

from soglia.ai_jobs.schemas import JobRequest, JobResponse
from soglia.core.formatting import Language
from soglia.core.schemas import ResponseSchema


class DraftTone(StrEnum):
    PROFESSIONAL = auto()
    WARM = auto()
    CONCISE = auto()


class ListingDraftRequest(JobRequest):
    language: Language
    tone: DraftTone


class ListingDraftResponse(ResponseSchema):
    """A blank line separates the paragraphs of `description`."""

    description: str
    language: Language
    tone: DraftTone


class ListingDraftJobResponse(JobResponse[ListingDraftResponse, None]):
    pass
