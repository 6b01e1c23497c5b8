"""Request and response schemas of the account routes."""

from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator
from pydantic_core import PydanticCustomError

from soglia.accounts.identifiers import normalize_email, normalize_phone
from soglia.accounts.models import PassportStatus, Role
from soglia.core.formatting import Language
from soglia.core.schemas import RequestSchema, ResponseSchema, UserText


def _normalize_display_name(display_name: str) -> str | None:
    return " ".join(display_name.split()) or None


DisplayName = Annotated[UserText, Field(max_length=50), AfterValidator(_normalize_display_name)]
EmailAddress = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]
PhoneNumber = Annotated[str, Field(max_length=40), AfterValidator(normalize_phone)]


class IdentifierRequest(RequestSchema):
    """Holds exactly one of `email` and `phone`."""

    email: EmailAddress | None = None
    phone: PhoneNumber | None = None

    @model_validator(mode="after")
    def require_one_identifier(self) -> Self:
        if (self.email is None) == (self.phone is None):
            raise PydanticCustomError("email_or_phone_required", "Send either email or phone")
        return self

    @property
    def identifier(self) -> str:
        return str(self.email or self.phone)


class SignInCodeRequest(IdentifierRequest):
    language: Language = "it"


class IdentifierCodeRequest(IdentifierRequest):
    code: str = Field(pattern=r"^[0-9]{6}$", max_length=6)


class VerifyCodeRequest(IdentifierCodeRequest):
    device_name: Annotated[UserText, Field(max_length=100)] | None = None


class AccountUpdateRequest(RequestSchema):
    """An omitted field keeps its value. A null or blank `displayName` clears it."""

    display_name: DisplayName | None = None
    language: Language = "it"
    biometric_lock: bool = False
    unread_message_emails: bool = True


class UserResponse(ResponseSchema):
    id: UUID
    email: str | None
    phone: str | None
    display_name: str | None
    language: Language
    biometric_lock: bool | None
    unread_message_emails: bool
    role: Role
    passport_status: PassportStatus
    coin_balance: int
    suspended_at: datetime | None


class DeviceResponse(ResponseSchema):
    """`lastSeenAt` is the latest token refresh, so it lags the last use by 15 minutes at most."""

    id: UUID
    name: str | None
    is_current: bool
    created_at: datetime
    last_seen_at: datetime


class DeviceListResponse(ResponseSchema):
    items: list[DeviceResponse]


class SignInMethodsResponse(ResponseSchema):
    email: bool
    phone: bool


class SignInCodeResponse(ResponseSchema):
    """`identifier` is the normalized email or phone number to which the code is sent."""

    identifier: str
    expires_in_seconds: int


class TokensResponse(ResponseSchema):
    access_token: str
    refresh_token: str


class SessionResponse(TokensResponse):
    user: UserResponse
