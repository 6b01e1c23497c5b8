"""Numbers and dates in server-rendered documents, written as the app writes them."""

import datetime
from dataclasses import dataclass
from decimal import Decimal
from typing import Literal

from babel.dates import format_date
from babel.numbers import format_decimal

Language = Literal["en", "it"]


@dataclass(frozen=True)
class Formatter:
    language: Language

    def format_number(self, value: Decimal | float) -> str:
        return self._apply_pattern(value, "#,##0.##")

    def format_euros(self, amount: Decimal, *, with_cents: bool = False) -> str:
        digits = "#,##0.00" if with_cents else "#,##0"
        pattern = f"€{digits}" if self.language == "en" else f"{digits}\N{NO-BREAK SPACE}€"
        return self._apply_pattern(amount, pattern)

    def format_percent(self, percent: Decimal | float, *, signed: bool = False) -> str:
        """`percent` is 4 for 4%. A signed figure always has one decimal."""
        sign = "+" if signed and percent > 0 else ""
        return f"{sign}{self._apply_pattern(percent or 0, '0.0' if signed else '0.#')}%"

    def format_date(self, date: datetime.date) -> str:
        return format_date(date, "d MMMM y", locale=self.language)

    def _apply_pattern(self, value: Decimal | float, pattern: str) -> str:
        return format_decimal(value, pattern, locale=self.language).replace("-", "−")
