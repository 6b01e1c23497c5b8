"""The Celery tasks of the scanner, and the signal receivers that request them."""

from uuid import UUID

from sqlalchemy import delete

from soglia.buyers import scanner
from soglia.buyers.models import PendingScan
from soglia.core.database import db
from soglia.core.jobs import celery, enqueue_job
from soglia.listings.models import Listing


def request_publication_scan(listing: Listing) -> None:
    _request_scan(listing.id, is_price_cut=False)


def request_price_cut_scan(listing: Listing) -> None:
    _request_scan(listing.id, is_price_cut=True)


def _request_scan(listing_id: UUID, *, is_price_cut: bool) -> None:
    db.session.add(PendingScan(listing_id=listing_id, is_price_cut=is_price_cut))
    enqueue_job(scan_listing.s(listing_id))


@celery.task
def scan_listing(listing_id: UUID) -> None:
    """Consume the listing's pending scans in the transaction that inserts their alerts."""
    statement = delete(PendingScan).filter_by(listing_id=listing_id)
    price_cut_flags = db.session.scalars(statement.returning(PendingScan.is_price_cut)).all()
    if price_cut_flags:
        scanner.alert_buyers(listing_id, is_price_cut=any(price_cut_flags))
