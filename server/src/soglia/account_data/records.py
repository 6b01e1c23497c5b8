"""The rows of each table that belong to a user."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from soglia.accounts.models import Device, User
from soglia.ai_jobs.models import AiJob
from soglia.alerts.models import Alert
from soglia.billing.models import Purchase
from soglia.buyers.models import Favourite, SavedSearch
from soglia.chats.models import ChatMessage, ChatParticipant, ChatThread, UserBlock
from soglia.coins.models import CoinTransaction
from soglia.core.database import Base
from soglia.expenses.models import Bill, Entry
from soglia.homes.appraisal_models import AppraisalRecord
from soglia.homes.models import Home, Valuation
from soglia.homes.mortgage_models import Mortgage, Prepayment, RateChange
from soglia.listings.models import Listing, ListingPrice, ListingRemoval, ListingView
from soglia.market.models import MatchProfile
from soglia.moderation.models import Report
from soglia.passports.models import PassportSubmission
from soglia.renovation.models import RenovationQuote
from soglia.sales.models import Offer, Sale, SaleStep
from soglia.vault.models import Document, DocumentShare, VaultKeys
from soglia.visits.models import Visit, build_participant_condition

_OMITTED_COLUMNS: dict[type[Base], set[str]] = {
    AiJob: {"file_content", "idempotency_key", "request_digest"},
    Listing: {"address_words"},
    Report: {"snapshot", "subject_id"},  # The reported user's data.
    Sale: {"buyer_home"},  # The seller must not learn the id of the buyer's home.
}


def build_export_queries(user_id: UUID) -> dict[str, Select[*tuple[Any, ...]]]:
    """Map each exported table's name to the query for the rows of `user_id`."""
    queries = {}
    for model, condition in _build_ownership_conditions(user_id).items():
        omitted_names = _OMITTED_COLUMNS.get(model, set())
        columns = [column for column in model.__table__.c if column.name not in omitted_names]
        queries[model.__tablename__] = select(*columns).where(condition)
    return queries


def _build_ownership_conditions(user_id: UUID) -> dict[type[Base], ColumnElement[bool]]:
    home_ids = select(Home.id).filter_by(owner_id=user_id)
    listing_ids = select(Listing.id).filter_by(seller_id=user_id)
    own_thread_ids = select(ChatParticipant.thread_id).filter_by(user_id=user_id)
    sale_ids = select(Sale.id).where(Sale.thread_id.in_(own_thread_ids))
    # A seller learns of a thread only with its first message.
    is_in_inbox = (ChatParticipant.user_id == user_id) & ChatParticipant.last_activity_at.is_not(
        None
    )
    return {
        User: User.id == user_id,
        Device: Device.user_id == user_id,
        PassportSubmission: PassportSubmission.user_id == user_id,
        CoinTransaction: CoinTransaction.user_id == user_id,
        Purchase: Purchase.user_id == user_id,
        AiJob: AiJob.user_id == user_id,
        Alert: Alert.user_id == user_id,
        Home: Home.owner_id == user_id,
        Valuation: Valuation.home_id.in_(home_ids),
        AppraisalRecord: AppraisalRecord.home_id.in_(home_ids),
        Mortgage: Mortgage.home_id.in_(home_ids),
        Prepayment: Prepayment.home_id.in_(home_ids),
        RateChange: RateChange.home_id.in_(home_ids),
        Bill: Bill.home_id.in_(home_ids),
        Entry: Entry.home_id.in_(home_ids),
        RenovationQuote: RenovationQuote.home_id.in_(home_ids),
        VaultKeys: VaultKeys.user_id == user_id,
        Document: Document.home_id.in_(home_ids),
        DocumentShare: DocumentShare.owner_id == user_id,
        Listing: Listing.seller_id == user_id,
        ListingPrice: ListingPrice.listing_id.in_(listing_ids),
        ListingRemoval: ListingRemoval.seller_id == user_id,
        ListingView: ListingView.viewer_id == user_id,
        Favourite: Favourite.user_id == user_id,
        SavedSearch: SavedSearch.user_id == user_id,
        MatchProfile: MatchProfile.user_id == user_id,
        ChatThread: ChatThread.id.in_(select(ChatParticipant.thread_id).where(is_in_inbox)),
        ChatParticipant: is_in_inbox,
        Visit: build_participant_condition(user_id),
        ChatMessage: ChatMessage.sender_id == user_id,
        Offer: Offer.thread_id.in_(own_thread_ids),
        Sale: Sale.id.in_(sale_ids),
        SaleStep: SaleStep.sale_id.in_(sale_ids),
        UserBlock: UserBlock.blocker_id == user_id,
        Report: Report.reporter_id == user_id,
    }
