"""The status transitions of an open listing. Callers hold its home's row lock."""

from datetime import date
from decimal import Decimal
from http import HTTPStatus

from blinker import Signal
from pydantic.alias_generators import to_camel
from sqlalchemy import select

from soglia.accounts.models import User
from soglia.core.clock import get_current_date, get_current_time
from soglia.core.database import db
from soglia.core.errors import ApiError
from soglia.core.realtime import invalidate_user_caches
from soglia.listings import pricing
from soglia.listings.holds import needs_review
from soglia.listings.location import hide_exact_location
from soglia.listings.models import Listing, ListingPrice, ListingStatus
from soglia.listings.schemas import PublicationRequirement

SUBMITTED_STATUSES = (ListingStatus.ACTIVE, ListingStatus.HELD)

listing_published = Signal("Sent with a `Listing` that becomes active, inside the transaction.")
listing_price_cut = Signal("Sent with an active `Listing` after a cut, inside the transaction.")
listing_closing = Signal("Sent with a `Listing` about to be sold or withdrawn.")


class ListingUnderOfferError(ApiError):
    def __init__(self, listing: Listing) -> None:
        super().__init__(
            HTTPStatus.CONFLICT,
            "listing_under_offer",
            f"Listing {listing.id} has a sale in progress",
        )


class ListingStatusError(ApiError):
    def __init__(self, listing: Listing) -> None:
        super().__init__(
            HTTPStatus.CONFLICT,
            "listing_status_conflict",
            f"Status {listing.status} of listing {listing.id} does not allow this operation",
        )


def list_missing_requirements(listing: Listing) -> list[PublicationRequirement]:
    is_exempt = listing.is_energy_exempt
    is_met_by_requirement = {
        PublicationRequirement.ZONE: listing.home is not None and listing.home.zone is not None,
        PublicationRequirement.TEXT: bool(listing.text),
        PublicationRequirement.ENERGY_CLASS: is_exempt or listing.energy_class is not None,
        PublicationRequirement.ENERGY_PERFORMANCE_INDEX: (
            is_exempt or listing.energy_performance_index is not None
        ),
    }
    return [requirement for requirement, is_met in is_met_by_requirement.items() if not is_met]


def check_not_under_offer(listing: Listing) -> None:
    if listing.status is ListingStatus.UNDER_OFFER:
        raise ListingUnderOfferError(listing)


def publish_listing(listing: Listing) -> None:
    """Make `listing` active at its current price, or held if it needs a review."""
    check_not_under_offer(listing)
    _check_seller_not_suspended(listing)
    if missing_requirements := list_missing_requirements(listing):
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "listing_incomplete",
            f"A published listing requires: {', '.join(missing_requirements)}",
            fields={to_camel(requirement): "missing" for requirement in missing_requirements},
        )
    if needs_review(listing):
        _hold_listing(listing)
    else:
        activate_listing(listing)


def activate_listing(listing: Listing) -> None:
    was_active = listing.status is ListingStatus.ACTIVE
    listing.status = ListingStatus.ACTIVE
    listing.published_at = listing.published_at or get_current_time()
    is_cut = _record_price(listing)
    if not was_active:
        listing_published.send(listing)
    if is_cut:
        listing_price_cut.send(listing)


def reopen_listing(listing: Listing) -> None:
    """End the under-offer status without a scan. Edits made meanwhile can pause or hold it."""
    listing.sale_thread_id = None
    if list_missing_requirements(listing):
        listing.status = ListingStatus.PAUSED
    elif needs_review(listing):
        _hold_listing(listing)
    else:
        listing.status = ListingStatus.ACTIVE


def pause_listing(listing: Listing) -> None:
    check_not_under_offer(listing)
    if listing.status in (ListingStatus.DRAFT, ListingStatus.REMOVED):
        raise ListingStatusError(listing)
    listing.status = ListingStatus.PAUSED


def mark_listing_sold(listing: Listing, sold_price_eur: Decimal) -> None:
    """Record a sale that the seller made outside the app."""
    check_not_under_offer(listing)
    _check_seller_not_suspended(listing)
    if listing.published_at is None or listing.removal_reason is not None:
        raise ListingStatusError(listing)
    record_sale(listing, sold_price_eur, get_current_date())


def record_sale(listing: Listing, sold_price_eur: Decimal, sold_on: date) -> None:
    """A sold listing stays public, at its last published price and an approximate location."""
    listing_closing.send(listing)
    listing.status = ListingStatus.SOLD
    listing.price_eur = listing.price_history[-1].price_eur
    listing.sold_price_eur = sold_price_eur
    listing.sold_at = get_current_time()
    hide_exact_location(listing)
    if listing.home is not None:
        listing.home.sold_on, listing.home.sold_price_eur = sold_on, sold_price_eur
    invalidate_user_caches([listing.seller_id], "homes", "listings", "market")


def _hold_listing(listing: Listing) -> None:
    listing.status = ListingStatus.HELD
    listing.held_at = get_current_time()


def _check_seller_not_suspended(listing: Listing) -> None:
    # `listing.seller` was loaded before the home's lock, so it can miss a concurrent suspension.
    if db.session.scalar(select(User.suspended_at).where(User.id == listing.seller_id)):
        raise ApiError(
            HTTPStatus.FORBIDDEN, "account_suspended", f"User {listing.seller_id} is suspended"
        )


def _record_price(listing: Listing) -> bool:
    """Append a changed price to the history, and return whether it is a price cut."""
    history, price_eur, now = listing.price_history, listing.price_eur, get_current_time()
    if history and history[-1].price_eur == price_eur:
        return False
    lowest_price_eur = pricing.find_lowest_recent_price(history, now) if history else price_eur
    history.append(ListingPrice(price_eur=price_eur, published_at=now))

    if pricing.is_price_cut(price_eur, lowest_price_eur):
        listing.price_before_cut_eur, listing.last_price_cut_at = lowest_price_eur, now
        return True
    price_before_cut_eur = listing.price_before_cut_eur
    if price_before_cut_eur and not pricing.is_price_cut(price_eur, price_before_cut_eur):
        listing.price_before_cut_eur = listing.last_price_cut_at = None
    return False
