"""Requests and responses of address search."""

from enum import StrEnum, auto

from pydantic import Field

from soglia.cities.schemas import ZoneSummary
from soglia.core.schemas import Euros, RequestSchema, ResponseSchema, UserText


class AddressPrecision(StrEnum):
    """What the coordinates locate: the entrance, the closest known number, or only the street."""

    EXACT = auto()
    NEAREST_NUMBER = auto()
    STREET = auto()


class AddressSearchQuery(RequestSchema):
    query: UserText = Field(max_length=200)


class NearestAddressQuery(RequestSchema):
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)


class AddressResponse(ResponseSchema):
    address: str
    lat: float
    lng: float
    precision: AddressPrecision
    city: str
    local_city_name: str
    zone_id: str | None
    zone_name: str | None
    median_eur_m2: Euros | None


class AddressSearchResponse(ResponseSchema):
    """Two fields give the cause of an empty `items`.

    `isQueryIncomplete`: the query has no street name yet (`via del`). `unknownLocality`: it names
    a place that has no addresses.
    """

    items: list[AddressResponse]
    is_query_incomplete: bool = False
    unknown_locality: str | None = None


class NearestAddressResponse(ResponseSchema):
    """`zone` is the zone of the requested point, with or without an entrance nearby."""

    item: AddressResponse | None
    zone: ZoneSummary | None
