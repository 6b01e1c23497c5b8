"""The decorator that gives a Flask view its access rule, rate limit, validation and transaction."""

from collections.abc import Callable
from enum import StrEnum, auto
from functools import wraps
from http import HTTPStatus
from types import NoneType
from typing import get_type_hints

import spectree
from flask import Response, request
from flask_jwt_extended import get_current_user, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from pydantic import BaseModel
from werkzeug.exceptions import BadRequest, NotFound, RequestEntityTooLarge, UnsupportedMediaType

from soglia.core.database import commit_transaction
from soglia.core.errors import ApiError
from soglia.core.openapi import SECURITY_SCHEME_NAME, api_specification
from soglia.core.rate_limits import count_current_request
from soglia.core.schemas import ErrorResponse

View = Callable[..., BaseModel | Response | None]


class Access(StrEnum):
    """Who may call an endpoint. `openapi.json` lists it as the security scope."""

    PUBLIC = auto()
    REFRESH_TOKEN = auto()
    USER = auto()
    MODERATOR = auto()


def endpoint(
    access: Access,
    status: HTTPStatus = HTTPStatus.OK,
    *,
    max_body_bytes: int | None = None,
    requests_per_minute: int | None = None,
    prepared_schema: type[BaseModel] | None = None,
    can_be_empty: bool = False,
) -> Callable[[View], Callable[..., Response]]:
    """Declare an API operation.

    The view's `query`, `json`, `form` and `headers` annotations are its request schemas. It
    returns a `ResponseSchema` (sent with `status`), `None` (204) or a Flask `Response` (a file).
    Its name is the `operationId`, and its domain package is the tag. The transaction commits when
    the view returns and rolls back when it raises. `max_body_bytes` and `requests_per_minute`
    replace the default limits. `prepared_schema` documents a `Response` built from `PreparedJson`,
    and `can_be_empty` one that may be a 204.
    """

    def decorate_view(view: View) -> Callable[..., Response]:
        annotations = get_type_hints(view)
        responses = _describe_response(annotations["return"], status, prepared_schema)
        if can_be_empty:
            responses.codes.append("HTTP_204")

        @api_specification.validate(
            resp=responses,
            tags=[view.__module__.split(".")[1]],
            security={} if access is Access.PUBLIC else {SECURITY_SCHEME_NAME: [access.value]},
            operation_id=view.__name__,
        )
        @wraps(view)
        def call_view(**arguments: object) -> Response | tuple[BaseModel | str, int]:
            result = view(**arguments)
            commit_transaction()
            if isinstance(result, Response):
                return result
            return ("", HTTPStatus.NO_CONTENT) if result is None else (result, status)

        @wraps(call_view)
        def handle_request(**path_parameters: object) -> Response:
            count_current_request(_authenticate_user(access), requests_per_minute)
            _check_role(access)
            _check_path(path_parameters)
            request.max_content_length = max_body_bytes
            if "form" in annotations:
                _prepare_upload()
            if "json" in annotations:
                _check_json_body()
            response: Response = call_view(**path_parameters)
            return response

        return handle_request

    return decorate_view


def _describe_response(
    return_type: type, status: HTTPStatus, prepared_schema: type[BaseModel] | None
) -> spectree.Response:
    if prepared_schema is not None:
        return spectree.Response(HTTP_200=prepared_schema, HTTP_422=ErrorResponse)
    if return_type is NoneType:
        return spectree.Response("HTTP_204", HTTP_422=ErrorResponse)
    if return_type is Response:
        return spectree.Response(f"HTTP_{status.value}", HTTP_422=ErrorResponse)
    return spectree.Response(**{f"HTTP_{status.value}": return_type}, HTTP_422=ErrorResponse)


def _authenticate_user(access: Access) -> object | None:
    """Return the user's id, or None if `access` is public."""
    if access is Access.PUBLIC:
        return None
    try:
        verify_jwt_in_request(refresh=access is Access.REFRESH_TOKEN)
    except (JWTExtendedException, PyJWTError):
        count_current_request(user_id=None)
        raise
    user_id: object = get_current_user().id
    return user_id


def _check_role(access: Access) -> None:
    if access is Access.MODERATOR and not get_current_user().is_moderator:
        raise ApiError(HTTPStatus.FORBIDDEN, "forbidden", "The moderator role is required")


def _check_path(path_parameters: dict[str, object]) -> None:
    """PostgreSQL raises an error when a query parameter contains NUL."""
    if any(isinstance(value, str) and "\0" in value for value in path_parameters.values()):
        raise NotFound


def _prepare_upload() -> None:
    if request.mimetype != "multipart/form-data":
        raise UnsupportedMediaType("Content-Type must be multipart/form-data")
    # Releases the connection of the access check, so that slow uploads cannot exhaust the pool.
    commit_transaction()


def _check_json_body() -> None:
    """Raise 413, 415 or 400; spectree would treat such a body as an empty object."""
    # Werkzeug silently truncates a chunked body at the limit.
    if request.content_length is None and len(request.get_data()) == request.max_content_length:
        raise RequestEntityTooLarge
    try:
        request.get_json()
    except RecursionError:
        raise BadRequest("The JSON body is nested too deeply") from None
