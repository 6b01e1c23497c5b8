"""The image files of a submission, stored as Fernet tokens."""

from base64 import urlsafe_b64encode
from http import HTTPStatus
from io import BytesIO
from uuid import UUID

from cryptography.fernet import Fernet, InvalidToken
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from soglia.core.errors import ApiError
from soglia.core.settings import get_settings
from soglia.core.storage import delete_file, read_file, save_file
from soglia.passports.models import ImageKind, PassportSubmission


def save_image(submission_id: UUID, kind: ImageKind, jpeg: bytes) -> None:
    save_file(_get_file_key(submission_id, kind), BytesIO(_create_cipher().encrypt(jpeg)))


def load_image(submission_id: UUID, kind: ImageKind) -> bytes:
    try:
        return _create_cipher().decrypt(read_file(_get_file_key(submission_id, kind)))
    except (FileNotFoundError, InvalidToken) as error:
        raise ApiError(
            HTTPStatus.GONE,
            "image_unavailable",
            f"The {kind} image is deleted, or was encrypted under another SECRET_KEY",
        ) from error


def delete_images(submission: PassportSubmission) -> None:
    submission.images_expire_at = None
    for kind in submission.image_kinds:
        delete_file(_get_file_key(submission.id, kind))


def _create_cipher() -> Fernet:
    secret_key = get_settings().secret_key.get_secret_value().encode()
    key = HKDF(SHA256(), length=32, salt=None, info=b"passport_images").derive(secret_key)
    return Fernet(urlsafe_b64encode(key))


def _get_file_key(submission_id: UUID, kind: ImageKind) -> str:
    return f"passports/{submission_id}-{kind}.fernet"
