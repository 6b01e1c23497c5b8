"""The exception that services raise, and its conversion to `{code, message, fields}`."""

from http import HTTPStatus

from flask import Flask, Response, jsonify
from werkzeug.exceptions import HTTPException

from soglia.core.schemas import ErrorResponse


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


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(HTTPException, _convert_http_exception)
