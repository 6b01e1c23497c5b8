"""Base classes and field types of the pydantic schemas that generate `openapi.json`."""

from decimal import Decimal
from typing import Annotated

from pydantic import (
    BaseModel,
    ConfigDict,
    Field,
    InstanceOf,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from werkzeug.datastructures import FileStorage

Euros = Annotated[
    Decimal,
    Field(max_digits=12, decimal_places=2),
    PlainSerializer(float, when_used="json"),
    WithJsonSchema({"type": "number"}),
]
"""An amount of money: a JSON number, a Python `Decimal`, a PostgreSQL `NUMERIC(12, 2)`."""

UserText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
"""Text from a client. PostgreSQL cannot store NUL; each field adds its own `max_length`."""

UploadedFile = Annotated[
    InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})
]
"""A file part of a multipart `form`."""


class RequestSchema(BaseModel):
    """Client input in camelCase. An undeclared field is a validation error."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        extra="forbid",
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )


class ResponseSchema(BaseModel):
    """Server output in camelCase. `model_validate` accepts ORM instances and rows."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        validate_by_alias=False,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(ResponseSchema):
    """`code` is stable and translated by the app; `fields` maps a field name to an error code."""

    code: str
    message: str
    fields: dict[str, str]
