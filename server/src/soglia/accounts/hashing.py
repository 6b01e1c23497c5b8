"""Keyed hashes. An unkeyed hash of a code or a phone number is reversed by enumeration."""

import hmac

from soglia.core.settings import get_settings


def compute_keyed_hash(text: str) -> str:
    secret_key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(secret_key, text.encode(), "sha256").hex()
