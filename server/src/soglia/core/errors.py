"""The exception that services raise, and its conversion to `{code, message, fields}`."""

import errno
import logging
from http import HTTPStatus

from flask import Flask, Response, jsonify
from pydantic import ValidationError
from redis import RedisError
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from soglia.core.schemas import ErrorResponse

logger = logging.getLogger(__name__)

OUTAGE_RETRY_SECONDS = 5
STORAGE_FULL_ERRNOS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG)


class ApiError(Exception):
    """A refusal with an HTTP `status` and a stable `code` that the app translates."""

    def __init__(
        self,
        status: HTTPStatus,
        code: str,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.fields = fields or {}
        self.retry_after_seconds = retry_after_seconds


class NotFoundError(ApiError):
    """The record does not exist or belongs to another user."""

    def __init__(self, record_type: str, record_id: object) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "not_found", f"{record_type} {record_id} not found")


class InvalidFieldsError(ApiError):
    """`fields` maps each invalid camelCase field name to an error code."""

    def __init__(self, fields: dict[str, str]) -> None:
        details = ", ".join(f"{name} ({code})" for name, code in fields.items())
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "validation_failed",
            f"Invalid fields: {details}",
            fields=fields,
        )


class StorageFullError(ApiError):
    def __init__(self) -> None:
        message = "File storage has no free space"
        super().__init__(HTTPStatus.INSUFFICIENT_STORAGE, "storage_full", message)


def build_error_response(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=str(error), fields=error.fields)
    response = jsonify(body.model_dump())
    response.status_code = error.status
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def _convert_http_exception(exception: HTTPException) -> Response:
    status = HTTPStatus(exception.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    code = exception.name.lower().replace(" ", "_")
    return build_error_response(ApiError(status, code, exception.description or status.phrase))


def _convert_outage(error: Exception) -> Response:
    service_name = "Redis" if isinstance(error, RedisError) else "The database"
    message = f"{service_name} is unavailable"
    logger.error("%s: %s", message, error)
    return build_error_response(
        ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "service_unavailable",
            message,
            retry_after_seconds=OUTAGE_RETRY_SECONDS,
        )
    )


def _convert_database_error(error: DBAPIError) -> Response:
    """psycopg does not report every lost connection as an `OperationalError`."""
    if not isinstance(error, OperationalError) and not error.connection_invalidated:
        raise error
    return _convert_outage(error)


def _convert_validation_error(error: ValidationError) -> Response:
    """pydantic keeps only the text of an error that a response's lazy load raises."""
    causes = [
        item["ctx"]["error"] for item in error.errors() if item["type"] == "get_attribute_error"
    ]
    if not any(cause.startswith(OperationalError.__name__) for cause in causes):
        raise error
    return _convert_outage(error)


def _convert_os_error(error: OSError) -> Response:
    """Werkzeug spools a large upload to the temporary directory, which can be full too."""
    if error.errno not in STORAGE_FULL_ERRNOS:
        raise error
    logger.error("Cannot write a temporary file: %s", error)
    return build_error_response(StorageFullError())


def register_error_handlers(app: Flask) -> None:
    for error_type in (PoolTimeoutError, RedisError):
        app.register_error_handler(error_type, _convert_outage)
    app.register_error_handler(DBAPIError, _convert_database_error)
    app.register_error_handler(ValidationError, _convert_validation_error)
    app.register_error_handler(OSError, _convert_os_error)
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(HTTPException, _convert_http_exception)
