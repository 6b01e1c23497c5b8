"""The OpenAPI document, collected from the views that `endpoint` decorates."""

from typing import Any

from flask import Response
from pydantic import ValidationError
from spectree import Response as ResponseSchemas
from spectree import SpecTree
from spectree.plugins.flask_plugin import FlaskPlugin

from soglia.core.errors import InvalidFieldsError

SECURITY_SCHEME_NAME = "bearerToken"

_ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


class _SogliaFlaskPlugin(FlaskPlugin):
    def request_validation(self, *arguments: object) -> None:
        """Replace spectree's error body, which echoes the input and cannot serialize a file."""
        try:
            # spectree leaves this method unannotated.
            super().request_validation(*arguments)  # type: ignore[no-untyped-call]
        except ValidationError as error:
            raise InvalidFieldsError(
                {".".join(map(str, item["loc"])) or "body": item["type"] for item in error.errors()}
            ) from None

    def validate_response(
        self,
        resp: object,
        resp_model: ResponseSchemas | None,
        skip_validation: bool,
        force_resp_serialize: bool,
    ) -> object:
        """Pass a Flask `Response` through; the base class would read its body into memory."""
        if isinstance(resp, Response):
            return resp, None
        return super().validate_response(resp, resp_model, skip_validation, force_resp_serialize)


api_specification = SpecTree(
    backend=_SogliaFlaskPlugin,
    mode="strict",
    title="Soglia API",
    version="1",
    naming_strategy=lambda schema: schema.__name__,
    nested_naming_strategy=lambda _parent_name, child_name: child_name,
    security_schemes=[{"name": SECURITY_SCHEME_NAME, "data": {"type": "http", "scheme": "bearer"}}],
)


def build_openapi_document() -> dict[str, Any]:
    """Describe the routes of the current app; every error status shares one schema."""
    document: dict[str, Any] = api_specification.spec
    for operations in document["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = _ERROR_RESPONSE
    return document
