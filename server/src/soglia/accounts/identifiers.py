"""Normalizes what a user signs in with: an email address or a mobile number."""

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from phonenumbers import PhoneNumberFormat, PhoneNumberType
from pydantic_core import PydanticCustomError

DEFAULT_PHONE_REGION = "IT"

_MOBILE_NUMBER_TYPES = (PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE)


def is_email(identifier: str) -> bool:
    return "@" in identifier


def normalize_email(email: str) -> str:
    """Return `email` in lower-case ASCII, the form that every SMTP server accepts."""
    try:
        return str(
            validate_email(email, allow_smtputf8=False, check_deliverability=False).ascii_email
        ).lower()
    except EmailNotValidError:
        raise PydanticCustomError("invalid_email", "Not an email address") from None


def normalize_phone(phone: str) -> str:
    """Return `phone` in E.164, provided that it can receive an SMS."""
    try:
        number = phonenumbers.parse(phone, DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException:
        number = None
    if number is None or phonenumbers.number_type(number) not in _MOBILE_NUMBER_TYPES:
        raise PydanticCustomError("invalid_phone", "Not a mobile number")
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)
