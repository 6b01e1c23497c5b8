"""Builds visit responses. No other response gives a buyer a hidden address before a sale."""

from collections.abc import Sequence

from soglia.chats.models import ChatParticipant
from soglia.visits.availability import are_visits_allowed
from soglia.visits.models import Visit, VisitStatus
from soglia.visits.schemas import VisitLocation, VisitResponse


def build_visit_response(participant: ChatParticipant, visit: Visit) -> VisitResponse:
    return build_visit_responses(participant, [visit])[0]


def build_visit_responses(
    participant: ChatParticipant, visits: Sequence[Visit]
) -> list[VisitResponse]:
    """Runs at most two queries for any number of `visits`, which are all in one thread."""
    location = _find_location(participant)
    return [
        VisitResponse.model_validate(visit).model_copy(
            update={"location": location if visit.stored_status is VisitStatus.CONFIRMED else None}
        )
        for visit in visits
    ]


def _find_location(participant: ChatParticipant) -> VisitLocation | None:
    listing = participant.thread.listing
    if listing is None or not are_visits_allowed(participant) or listing.home is None:
        return None
    return VisitLocation.model_validate(listing.home)
