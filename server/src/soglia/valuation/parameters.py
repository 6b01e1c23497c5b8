"""The typed contents of `data/quick_estimate.toml`."""

import tomllib
from functools import cache

from pydantic import BaseModel, ConfigDict

from soglia.core.paths import DATA_DIRECTORY
from soglia.valuation.estimate import FactorName
from soglia.valuation.features import Condition, EnergyClass, PropertyType

RangeDeltas = tuple[float, float]


class QuickEstimateParameters(BaseModel):
    """Every figure is a percentage. The data file documents each table and its source."""

    model_config = ConfigDict(extra="forbid", frozen=True)

    version: str
    size: dict[int, float]
    property_type: dict[PropertyType, float]
    floor: dict[int, float]
    no_lift: dict[int, float]
    condition: dict[Condition, float]
    year: dict[int, float]
    energy: dict[EnergyClass, float]
    bathrooms: dict[int, float]
    amenities: dict[FactorName, float]
    flat_range: dict[int, RangeDeltas]
    unknown_condition_range: dict[int, RangeDeltas]
    house_range: dict[int, RangeDeltas]


@cache
def load_parameters() -> QuickEstimateParameters:
    text = (DATA_DIRECTORY / "quick_estimate.toml").read_text(encoding="utf-8")
    return QuickEstimateParameters.model_validate(tomllib.loads(text))
