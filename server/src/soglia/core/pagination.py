"""Keyset paging for `{items, nextCursor}` collections."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from soglia.core.database import db
from soglia.core.errors import InvalidFieldsError
from soglia.core.schemas import Euros, RequestSchema, ResponseSchema

ItemT = TypeVar("ItemT")

# A cursor value outside these bounds would overflow its PostgreSQL type.
_BOUNDED_TYPES: dict[type, Any] = {
    int: Annotated[int, Field(ge=-(2**63), lt=2**63)],
    Decimal: Euros,
}


class PageQuery(RequestSchema):
    cursor: str | None = Field(default=None, max_length=500)
    limit: int = Field(default=100, ge=1, le=1000)


class PageResponse(ResponseSchema, Generic[ItemT]):
    """Subclass it per item type, so that the schema has a name: `HomePage(PageResponse[Home])`."""

    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


def encode_cursor(key_values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(key_values)).decode()


def decode_cursor(cursor: str, key_types: Sequence[type]) -> list[Any]:
    try:
        key_values = from_json(urlsafe_b64decode(cursor))
        return [
            TypeAdapter(_BOUNDED_TYPES.get(key_type, key_type)).validate_python(key_value)
            for key_type, key_value in zip(key_types, key_values, strict=True)
        ]
    except (TypeError, ValueError) as error:
        raise InvalidFieldsError({"cursor": "invalid_cursor"}) from error


def fetch_page(
    statement: Select[ItemT],
    query: PageQuery,
    key_columns: Sequence[InstrumentedAttribute[Any]],
    *,
    descending: bool = False,
) -> Page[ItemT]:
    """Return one page of `statement`, ordered by `key_columns`, which together are unique."""
    if query.cursor is not None:
        key = tuple_(*key_columns)
        key_types = [column.type.python_type for column in key_columns]
        cursor_key = tuple(decode_cursor(query.cursor, key_types))
        statement = statement.where(key < cursor_key if descending else key > cursor_key)
    ordering = [column.desc() if descending else column.asc() for column in key_columns]
    records = db.session.scalars(statement.order_by(*ordering).limit(query.limit + 1)).all()
    items = records[: query.limit]
    if len(records) <= query.limit:
        return Page(items, None)
    return Page(items, encode_cursor([getattr(items[-1], column.key) for column in key_columns]))
