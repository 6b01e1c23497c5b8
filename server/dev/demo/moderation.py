"""Creates the demo moderator, and one case in each moderation queue."""

from decimal import Decimal
from random import Random

from sqlalchemy import select
from werkzeug.datastructures import FileStorage

from dev.demo.identity_specimens import draw_card_back, draw_card_front, draw_selfie
from dev.demo.market_homes import generate_homes
from dev.demo.pictures import PictureLibrary
from soglia.accounts.models import Role
from soglia.accounts.service import create_user, find_user
from soglia.chats.models import ChatMessage, ChatThread
from soglia.core.database import commit_transaction, db
from soglia.homes.service import create_home
from soglia.listings.publication import publish_listing
from soglia.listings.schemas import CreateListingRequest
from soglia.listings.service import create_listing
from soglia.moderation.models import ReportKind, ReportReason
from soglia.moderation.reports import create_report
from soglia.moderation.schemas import CreateReportRequest
from soglia.passports.models import IdentityDocumentType
from soglia.passports.schemas import PassportForm
from soglia.passports.service import create_submission

MODERATOR_EMAIL = "moderator@example.com"
HELD_PRICE_EUR_M2 = Decimal(800)


def load_demo_moderation() -> None:
    """Skip an existing moderator. Needs an app context and the demo chats."""
    if find_user(MODERATOR_EMAIL) is not None:
        return
    moderator = create_user(MODERATOR_EMAIL)
    moderator.display_name, moderator.role = "Elena Riva", Role.MODERATOR
    _submit_passport()
    _report_flagged_message()
    _submit_underpriced_listing()
    commit_transaction()


def _submit_passport() -> None:
    applicant = create_user("applicant@example.com")
    applicant.display_name = "Sara Conti"
    form = PassportForm(
        document_type=IdentityDocumentType.IDENTITY_CARD,
        front=FileStorage(draw_card_front(applicant.display_name).encode_jpeg()),
        back=FileStorage(draw_card_back().encode_jpeg()),
        selfie=FileStorage(draw_selfie().encode_jpeg()),
    )
    create_submission(applicant, form)


def _report_flagged_message() -> None:
    statement = (
        select(ChatMessage.id, ChatThread.buyer_id)
        .join_from(ChatMessage, ChatThread)
        .where(ChatMessage.warning.is_not(None), ChatMessage.sender_id != ChatThread.buyer_id)
    )
    if row := db.session.execute(statement).first():
        request = CreateReportRequest(
            kind=ReportKind.MESSAGE,
            target_id=row.id,
            reason=ReportReason.SCAM,
            note="Mi chiede soldi senza farmi vedere la casa.",
        )
        create_report(row.buyer_id, request)


def _submit_underpriced_listing() -> None:
    seller = create_user("held-seller@example.com")
    seller.display_name = "Luca Neri"
    random = Random(0)
    home = create_home(seller.id, next(generate_homes(random)))
    request = CreateListingRequest(
        home_id=home.id,
        price_eur=home.area_m2 * HELD_PRICE_EUR_M2,
        text="Vendo con urgenza per trasferimento all’estero. Precedenza a chi decide subito.",
    )
    listing = create_listing(seller.id, request)
    PictureLibrary(random).add_photos(listing)
    publish_listing(listing)
