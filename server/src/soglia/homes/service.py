"""Reading and writing an owner's homes."""

from typing import IO
from uuid import UUID

from blinker import Signal
from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload, selectinload

from soglia.cities.models import Zone
from soglia.cities.zone_lookup import find_zone
from soglia.core.client_ids import build_missing_record_error, claim_client_id
from soglia.core.database import db
from soglia.core.errors import NotFoundError
from soglia.core.pagination import Page, PageQuery, fetch_page
from soglia.core.realtime import invalidate_user_caches
from soglia.homes.models import Home
from soglia.homes.mortgage_models import Mortgage
from soglia.homes.mortgages import update_events
from soglia.homes.schemas import CreateHomeRequest, UpdateHomeRequest
from soglia.homes.valuations import mark_valuations_outdated, record_quick_estimate
from soglia.photos.service import delete_photo, store_photo

home_changed = Signal("Sent with an edited `Home`, under its row lock.")
home_deleting = Signal("Sent with a `Home` before its deletion, under its row lock.")

_PAGE_RELATIONSHIPS = (
    joinedload(Home.zone),
    selectinload(Home.current_valuations),
    joinedload(Home.mortgage).selectinload(Mortgage.rate_changes),
    joinedload(Home.mortgage).selectinload(Mortgage.prepayments),
)


def list_homes(owner_id: UUID, query: PageQuery) -> Page[Home]:
    statement = _select_homes(owner_id).options(*_PAGE_RELATIONSHIPS)
    return fetch_page(statement, query, [Home.created_at, Home.id])


def get_owned_home(owner_id: UUID, home_id: UUID) -> Home:
    """Return the home for a read, or raise 404."""
    home = db.session.scalar(_select_homes(owner_id).where(Home.id == home_id))
    if home is None:
        raise NotFoundError("Home", home_id)
    return home


def lock_owned_home(owner_id: UUID, home_id: UUID) -> Home:
    """Return the home under a row lock for a write. A deleted home raises 410, any other 404."""
    statement = _select_homes(owner_id).where(Home.id == home_id).with_for_update()
    home = db.session.scalar(statement)
    if home is None:
        raise build_missing_record_error(Home, home_id, owner_id)
    return home


def create_home(owner_id: UUID, request: CreateHomeRequest) -> Home:
    """A replayed `request.id` returns the stored home unchanged, with any later edits."""
    if not claim_client_id(Home, request.id, owner_id):
        return lock_owned_home(owner_id, request.id)
    home = Home(owner_id=owner_id, **request.model_dump())
    home.zone = _find_home_zone(home)
    db.session.add(home)
    db.session.flush()
    record_quick_estimate(home)
    return home


def update_home(home: Home, request: UpdateHomeRequest) -> None:
    """Apply the fields that `request` sets, and re-estimate if a valuation input changed."""
    previous_coordinates = (home.lat, home.lng)
    previous_features = home.features
    changes = request.model_dump(exclude_unset=True, exclude={"rate_changes", "prepayments"})
    if changes.get("address", home.address) != home.address:
        # The stored coordinates belong to the previous address.
        changes = {"lat": None, "lng": None} | changes
    for field_name, value in changes.items():
        setattr(home, field_name, value)
    if home.mortgage is not None:
        home.has_no_mortgage = False
    update_events(home, request)

    has_moved = (home.lat, home.lng) != previous_coordinates
    if has_moved:
        home.zone = _find_home_zone(home)
    if has_moved or home.features != previous_features:
        mark_valuations_outdated(home)
        record_quick_estimate(home)
    home_changed.send(home)


def delete_home(home: Home) -> None:
    """Foreign keys cascade to the home's child rows."""
    home_deleting.send(home)
    remove_cover(home)
    db.session.delete(home)
    invalidate_user_caches([home.owner_id], "homes", "alerts")


def replace_cover(home: Home, content: IO[bytes]) -> None:
    photo = store_photo(content)
    remove_cover(home)
    home.cover_photo_id = photo.id


def remove_cover(home: Home) -> None:
    photo_id = home.cover_photo_id
    if photo_id is not None:
        home.cover_photo_id = None
        delete_photo(photo_id)


def _select_homes(owner_id: UUID) -> Select[Home]:
    return select(Home).where(Home.owner_id == owner_id)


def _find_home_zone(home: Home) -> Zone | None:
    if home.lat is None or home.lng is None:
        return None
    return find_zone(home.lat, home.lng)
