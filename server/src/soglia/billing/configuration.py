"""Builds the production `Billing` from the stores' keys in the environment."""

from base64 import b64decode
from pathlib import Path
from typing import Annotated
from uuid import UUID

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPublicKey
from cryptography.hazmat.primitives.serialization import load_der_public_key
from pydantic import BeforeValidator
from pydantic_settings import BaseSettings, SettingsConfigDict

from soglia.billing.app_store import AppStoreVerifier
from soglia.billing.google_play import GooglePlayVerifier
from soglia.billing.models import Store
from soglia.billing.verification import ReceiptVerifier, StoreBilling


def _read_certificate(path: str | None) -> object:
    try:
        return path and x509.load_der_x509_certificate(Path(path).read_bytes())
    except (OSError, ValueError):
        raise ValueError("expected the path of a readable DER certificate (.cer)") from None


def _decode_public_key(encoded_key: str | None) -> object:
    try:
        return encoded_key and load_der_public_key(b64decode(encoded_key))
    except ValueError:
        raise ValueError("expected the Base64 RSA public key from Play Console") from None


class BillingSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    store_application_id: str = "it.soglia.app"
    app_store_root_certificate: Annotated[
        x509.Certificate | None, BeforeValidator(_read_certificate)
    ] = None
    app_store_sandbox_user_ids: frozenset[UUID] = frozenset()
    google_play_public_key: Annotated[RSAPublicKey | None, BeforeValidator(_decode_public_key)] = (
        None
    )


def create_store_billing(settings: BillingSettings) -> StoreBilling:
    verifiers: dict[Store, ReceiptVerifier] = {}
    if root_certificate := settings.app_store_root_certificate:
        verifiers[Store.APP_STORE] = AppStoreVerifier(
            root_certificate, settings.store_application_id, settings.app_store_sandbox_user_ids
        )
    if public_key := settings.google_play_public_key:
        verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(public_key, settings.store_application_id)
    return StoreBilling(verifiers)
