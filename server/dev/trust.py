"""Routes that make the caller verified or a moderator, without a review."""

from http import HTTPStatus

from flask import Blueprint
from flask_jwt_extended import verify_jwt_in_request

from soglia.accounts.authentication import get_authenticated_user
from soglia.accounts.models import PassportStatus, Role
from soglia.core.database import commit_transaction
from soglia.core.realtime import invalidate_user_caches
from soglia.passports.service import delete_submission, set_passport_status

blueprint = Blueprint("dev_trust", __name__)


@blueprint.post("/dev/verification")
def verify_caller() -> tuple[str, int]:
    verify_jwt_in_request()
    user = get_authenticated_user()
    delete_submission(user.id)
    set_passport_status(user, PassportStatus.VERIFIED)
    commit_transaction()
    return "", HTTPStatus.NO_CONTENT


@blueprint.post("/dev/moderator-role")
def grant_moderator_role() -> tuple[str, int]:
    verify_jwt_in_request()
    user = get_authenticated_user()
    user.role = Role.MODERATOR
    invalidate_user_caches([user.id], "accounts")
    commit_transaction()
    return "", HTTPStatus.NO_CONTENT
