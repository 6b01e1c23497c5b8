"""Response schemas of maps."""

from typing import Literal

from soglia.core.schemas import ResponseSchema
from soglia.maps.features import Feature


class FeatureCollection(ResponseSchema):
    type: Literal["FeatureCollection"] = "FeatureCollection"
    features: list[Feature]
