"""The typed contents of `data/renovation_prices.toml` and `data/renovation_assumptions.toml`."""

import tomllib
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any, Literal

from pydantic import BaseModel

from soglia.core.formatting import Language
from soglia.core.paths import DATA_DIRECTORY
from soglia.core.schemas import ResponseSchema
from soglia.renovation.plan import RenovationWork

GroupName = RenovationWork | Literal["disposal"]


class TariffUnit(StrEnum):
    EACH = auto()
    M = auto()
    M2 = auto()
    M3 = auto()
    TONNE = auto()


class TranslatedText(ResponseSchema):
    en: str
    it: str

    def get_translation(self, language: Language) -> str:
        return self.it if language == "it" else self.en


class TariffItem(BaseModel):
    unit: TariffUnit
    price: Decimal
    label: TranslatedText


class PriceList(BaseModel):
    publisher: str
    edition: str
    items: dict[str, TariffItem]


class Rates(BaseModel):
    reduced_vat: Decimal
    standard_vat: Decimal
    goods_share: Decimal
    fee_share: Decimal
    minimum_fee: Decimal
    range_low: Decimal
    range_high: Decimal


class Dimensions(BaseModel):
    net_area_pct: Decimal
    ceiling_height_m: Decimal
    partition_pct: Decimal
    false_ceiling_pct: Decimal
    painted_m2_per_floor_m2: Decimal
    skirting_m_per_floor_m2: Decimal
    bathroom_floor_m2: Decimal
    bathroom_tiles_m2: Decimal
    bathroom_paint_m2: Decimal
    kitchen_tiles_m2: Decimal
    door_m2: Decimal
    window_m2: Decimal
    bathroom_window_m2: Decimal
    minimum_billed_window_m2: Decimal
    lights_per_space: int
    switches_per_space: int
    sockets_per_room: int
    sockets_per_bathroom: int
    floor_rubble_m3_per_m2: Decimal
    tile_rubble_m3_per_m2: Decimal
    partition_rubble_m3_per_m2: Decimal
    rubble_tonnes_per_m3: Decimal


class Assumptions(BaseModel):
    rates: Rates
    dimensions: Dimensions
    area_note: TranslatedText
    group_notes: dict[GroupName, TranslatedText]


def _read_data_file(file_name: str) -> dict[str, Any]:
    text = (DATA_DIRECTORY / file_name).read_text(encoding="utf-8")
    return tomllib.loads(text, parse_float=Decimal)


PRICE_LIST = PriceList.model_validate(_read_data_file("renovation_prices.toml"))
ASSUMPTIONS = Assumptions.model_validate(_read_data_file("renovation_assumptions.toml"))
RATES = ASSUMPTIONS.rates
DIMENSIONS = ASSUMPTIONS.dimensions
