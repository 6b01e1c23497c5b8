"""Reads the tax data file."""

import tomllib
from functools import cache

from soglia.core.paths import DATA_DIRECTORY
from soglia.taxes.schemas import TaxRates


@cache
def load_tax_rates() -> TaxRates:
    text = (DATA_DIRECTORY / "tax_rates.toml").read_text(encoding="utf-8")
    return TaxRates.model_validate(tomllib.loads(text))
