"""Request and response schemas of the account routes."""

from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator
from pydantic_core import PydanticCustomError

from soglia.accounts.code_delivery import Language
from soglia.accounts.identifiers import normalize_email, normalize_phone
from soglia.accounts.models import Role
from soglia.core.schemas import RequestSchema, ResponseSchema, UserText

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


class VerifyCodeRequest(IdentifierRequest):
    code: str = Field(pattern=r"^[0-9]{6}$")
    device_name: Annotated[UserText, Field(max_length=100)] | None = None


class UserResponse(ResponseSchema):
    id: UUID
    email: str | None
    phone: str | None
    role: Role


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
