"""Reading and writing a user's match profile."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from soglia.cities.models import Zone
from soglia.core.database import db
from soglia.core.errors import InvalidFieldsError
from soglia.core.realtime import invalidate_user_caches
from soglia.market.geometry import compute_bounds
from soglia.market.match_schemas import MatchProfileRequest
from soglia.market.models import MatchProfile


def find_profile(user_id: UUID) -> MatchProfile | None:
    return db.session.get(MatchProfile, user_id)


def set_profile(user_id: UUID, request: MatchProfileRequest) -> MatchProfile:
    known_zone_ids = db.session.scalars(select(Zone.id).where(Zone.id.in_(request.zone_ids)))
    if set(known_zone_ids) != set(request.zone_ids):
        raise InvalidFieldsError({"zoneIds": "unknown_zone"})
    polygons = request.drawn_area.polygons if request.drawn_area else []
    values = {
        **request.model_dump(),
        "zone_ids": list(dict.fromkeys(request.zone_ids)),
        "needs": list(dict.fromkeys(need.value for need in request.needs)),
        "polygons": polygons,
        "drawn_bounds": compute_bounds(polygons),
    }
    _invalidate_scores(user_id)
    return db.session.scalars(
        insert(MatchProfile)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[MatchProfile.user_id], set_=values)
        .returning(MatchProfile)
    ).one()


def delete_profile(user_id: UUID) -> None:
    db.session.execute(delete(MatchProfile).where(MatchProfile.user_id == user_id))
    _invalidate_scores(user_id)


def _invalidate_scores(user_id: UUID) -> None:
    invalidate_user_caches([user_id], "market", "buyers")
