"""What an owner asks to have quoted."""

from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated

from pydantic import PlainSerializer, WithJsonSchema

from soglia.core.schemas import ResponseSchema

Quantity = Annotated[
    Decimal, PlainSerializer(float, when_used="json"), WithJsonSchema({"type": "number"})
]


class RenovationWork(StrEnum):
    """In the order of a quote's groups."""

    LAYOUT = auto()
    FLOORS = auto()
    BATHROOMS = auto()
    KITCHEN = auto()
    WIRING = auto()
    HEATING = auto()
    WINDOWS = auto()
    DOORS = auto()
    PAINTING = auto()
    FALSE_CEILINGS = auto()
    AIR_CONDITIONING = auto()
    ENTRANCE_DOOR = auto()


class FinishLevel(StrEnum):
    BASIC = auto()
    STANDARD = auto()
    PREMIUM = auto()


class RenovationPlan(ResponseSchema):
    """What to renovate. `area_m2` is gross; `rooms` excludes kitchen and bathrooms."""

    area_m2: Quantity
    rooms: int
    bathrooms: int
    includes_kitchen: bool
    works: list[RenovationWork]
    finish: FinishLevel

    @property
    def space_count(self) -> int:
        return self.rooms + self.bathrooms + self.includes_kitchen
