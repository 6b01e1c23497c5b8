"""Request and response schemas of the account routes."""

from uuid import UUID

from soglia.accounts.models import Role
from soglia.core.schemas import ResponseSchema


class UserResponse(ResponseSchema):
    id: UUID
    email: str | None
    phone: str | None
    role: Role
