"""Refusals of a moderator's request."""

from http import HTTPStatus
from uuid import UUID

from soglia.core.errors import ApiError


class OwnCaseError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.FORBIDDEN, "own_case", "The moderator is the case's subject or reporter"
        )


class AlreadyDecidedError(ApiError):
    def __init__(self, case_id: UUID) -> None:
        super().__init__(
            HTTPStatus.CONFLICT, "already_decided", f"Case {case_id} no longer awaits a decision"
        )
