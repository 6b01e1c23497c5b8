"""Saved renovation quotes."""

from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from soglia.homes.children import HomeChild


class RenovationQuote(HomeChild):
    """`content` is a whole `Quote`, so a new price list or an edit of the home never changes it."""

    __tablename__ = "renovation_quotes"

    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
