"""The OpenAPI document, collected from the views that `endpoint` decorates."""

from typing import Any

from spectree import SpecTree

SECURITY_SCHEME_NAME = "bearerToken"

_ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}

api_specification = SpecTree(
    "flask",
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
