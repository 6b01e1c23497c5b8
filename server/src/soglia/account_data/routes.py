"""Export and deletion of everything that belongs to a user."""

from flask import Blueprint, Response

from soglia.account_data.archive import build_archive
from soglia.account_data.deletion import delete_user
from soglia.accounts.authentication import get_authenticated_user
from soglia.core.endpoint import Access, endpoint

blueprint = Blueprint("account_data", __name__)


@blueprint.get("/me/export")
@endpoint(Access.USER)
def export_account() -> Response:
    """Stream a ZIP of the user's records, photos and vault ciphertext."""
    archive = build_archive(get_authenticated_user().id)
    headers = {
        "Content-Disposition": "attachment; filename=soglia.zip",
        "Content-Length": str(len(archive)),
    }
    return Response(archive, mimetype="application/zip", headers=headers)


@blueprint.delete("/me")
@endpoint(Access.USER)
def delete_account() -> None:
    """Delete the user with their records, files and sessions."""
    delete_user(get_authenticated_user())
