"""The daily check. Each batch is one transaction, so an interrupted run resumes when repeated."""

from collections.abc import Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from dataclasses import dataclass
from uuid import UUID

from flask import current_app
from sqlalchemy import Select

from soglia.core.database import commit_transaction, db
from soglia.homes.models import Home
from soglia.listings.home_sync import copy_zones_and_estimates
from soglia.value_watch import first_estimates, repricing, zone_assignment

BATCH_SIZE = 2000
PARTITION_COUNT = 4
"""The number of id ranges that are repriced at once, each on its own database connection."""

_UUID_COUNT = 2**128


@dataclass
class RevaluationSummary:
    zone_assignment_count: int = 0
    valuation_count: int = 0
    alert_count: int = 0


def revalue_homes() -> RevaluationSummary:
    summary = RevaluationSummary()
    for home_ids in _lock_batches(zone_assignment.select_homes_without_current_zone()):
        summary.zone_assignment_count += zone_assignment.assign_zones(home_ids)
    for home_ids in _lock_batches(first_estimates.select_homes_awaiting_estimate()):
        summary.valuation_count += first_estimates.record_first_estimates(home_ids)
    with ThreadPoolExecutor(PARTITION_COUNT) as executor:
        futures = [
            executor.submit(copy_context().run, _reprice_partition, index)
            for index in range(PARTITION_COUNT)
        ]
    for future in futures:
        for valuation_count, alert_count in future.result():
            summary.valuation_count += valuation_count
            summary.alert_count += alert_count
    return summary


def _reprice_partition(index: int) -> list[tuple[int, int]]:
    """Return each batch's counts. Home ids are random, so equal ranges have equal shares."""
    first_id = UUID(int=_UUID_COUNT * index // PARTITION_COUNT)
    last_id = UUID(int=_UUID_COUNT * (index + 1) // PARTITION_COUNT - 1)
    candidates = repricing.select_homes_with_stale_price().where(Home.id.between(first_id, last_id))
    # Each application context has its own session.
    with current_app.app_context():
        return [repricing.reprice_homes(home_ids) for home_ids in _lock_batches(candidates)]


def _lock_batches(candidates: Select[UUID]) -> Iterator[Sequence[UUID]]:
    """Yield batches of home ids under their row locks; after each, update listings and commit.

    Owners' edits take the same locks. Locking in id order prevents deadlocks between runs. The
    caller's statements take a new snapshot, so they see what a lock's previous holder committed.
    """
    statement = (
        candidates.order_by(Home.id).limit(BATCH_SIZE).with_for_update(of=Home, key_share=True)
    )
    home_ids = db.session.scalars(statement).all()
    while home_ids:
        yield home_ids
        copy_zones_and_estimates(home_ids)
        commit_transaction()
        home_ids = db.session.scalars(statement.where(Home.id > home_ids[-1])).all()
    commit_transaction()
