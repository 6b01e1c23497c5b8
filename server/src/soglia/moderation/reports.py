"""Filing a report. A user can report only what they can see."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from soglia.accounts.models import User
from soglia.chats.models import ChatMessage, ChatParticipant, ChatThread
from soglia.core.database import acquire_advisory_lock, db
from soglia.core.errors import InvalidFieldsError, NotFoundError
from soglia.core.row_limits import check_row_limit
from soglia.market.cards import get_visible_listing
from soglia.moderation.models import Report, ReportKind
from soglia.moderation.schemas import CreateReportRequest, ReportSnapshot

REPORT_WINDOW = timedelta(days=1)
MAX_REPORTS_PER_WINDOW = 20


def create_report(reporter_id: UUID, request: CreateReportRequest) -> None:
    """Do nothing if `reporter_id` already has an undecided report of the target."""
    capture_target = {
        ReportKind.MESSAGE: _capture_message,
        ReportKind.USER: _capture_user,
        ReportKind.LISTING: _capture_listing,
    }[request.kind]
    subject_id, snapshot = capture_target(reporter_id, request.target_id)
    if subject_id == reporter_id:
        raise InvalidFieldsError({"targetId": "own_record"})
    _check_report_limit(reporter_id)
    db.session.execute(
        insert(Report)
        .values(
            **request.model_dump(),
            reporter_id=reporter_id,
            subject_id=subject_id,
            snapshot=snapshot.model_dump(mode="json", by_alias=False),
        )
        .on_conflict_do_nothing()
    )


def _capture_message(reporter_id: UUID, message_id: UUID) -> tuple[UUID, ReportSnapshot]:
    message = db.session.scalar(
        select(ChatMessage)
        .join(ChatParticipant, ChatParticipant.thread_id == ChatMessage.thread_id)
        .where(ChatMessage.id == message_id, ChatParticipant.user_id == reporter_id)
    )
    # An event message contains nothing that its sender wrote.
    if message is None or message.sender_id is None or message.event is not None:
        raise NotFoundError("Message", message_id)
    return message.sender_id, ReportSnapshot(
        text=message.body,
        sent_at=message.sent_at,
        document_title=message.share.title if message.share else None,
    )


def _capture_user(reporter_id: UUID, user_id: UUID) -> tuple[UUID, ReportSnapshot]:
    user_ids = (reporter_id, user_id)
    has_common_thread = exists().where(
        ChatThread.buyer_id.in_(user_ids), ChatThread.seller_id.in_(user_ids)
    )
    user = db.session.scalar(select(User).where(User.id == user_id, has_common_thread))
    if user is None:
        raise NotFoundError("User", user_id)
    return user.id, ReportSnapshot(text=user.display_name or "")


def _capture_listing(reporter_id: UUID, listing_id: UUID) -> tuple[UUID, ReportSnapshot]:
    listing = get_visible_listing(reporter_id, listing_id)
    return listing.seller_id, ReportSnapshot(
        text=listing.text,
        price_eur=listing.price_eur,
        area_m2=float(listing.area_m2),
        address=listing.address,
    )


def _check_report_limit(reporter_id: UUID) -> None:
    acquire_advisory_lock(f"reports:{reporter_id}")
    check_row_limit(
        Report.reporter_id == reporter_id,
        Report.created_at,
        window=REPORT_WINDOW,
        limit=MAX_REPORTS_PER_WINDOW,
        error_code="too_many_reports",
    )
