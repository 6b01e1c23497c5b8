"""Address search and reverse geocoding."""

from collections.abc import Collection, Mapping, Sequence
from http import HTTPStatus
from operator import itemgetter

from soglia.addresses.city_indexes import CityIndex, get_city_indexes
from soglia.addresses.entrances import (
    EntranceLocation,
    find_nearest_entrance,
    locate_house_numbers,
)
from soglia.addresses.localities import format_locality
from soglia.addresses.query_parsing import ParsedQuery, parse_query
from soglia.addresses.schemas import AddressPrecision, AddressResponse, AddressSearchResponse
from soglia.addresses.street_index import StreetMatch
from soglia.core.errors import ApiError

_MAX_RESULT_COUNT = 6
_MAX_CANDIDATE_COUNT = 12

# On the scale of `StreetMatch.cost`.
_MAX_COST_ABOVE_BEST = 1.5
_INEXACT_NUMBER_COST = 0.3
_MIN_UNAMBIGUOUS_COST_MARGIN = 0.35


class AmbiguousAddressError(ApiError):
    def __init__(self, query: str, addresses: list[str]) -> None:
        message = f"Several addresses match {query!r}: {', '.join(addresses)}"
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "address_ambiguous", message)
        self.addresses = addresses


def search_addresses(query: str) -> AddressSearchResponse:
    """Return the best matches first."""
    response, _costs = _rank_addresses(query)
    return response


def resolve_address(query: str) -> AddressResponse:
    """Return the one address that `query` names. Raise a 422 if it names none or several."""
    response, costs = _rank_addresses(query)
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    if response.unknown_locality:
        message = f"No addresses are known for locality {response.unknown_locality!r}"
        raise ApiError(status, "address_outside_coverage", message)
    if not response.items:
        raise ApiError(status, "address_not_found", f"No address matches {query!r}")
    closest_addresses = [
        item.address
        for item, cost in zip(response.items, costs, strict=True)
        if cost - costs[0] < _MIN_UNAMBIGUOUS_COST_MARGIN
    ]
    if len(closest_addresses) > 1:
        raise AmbiguousAddressError(query, closest_addresses)
    return response.items[0]


def find_nearest_address(lat: float, lng: float) -> AddressResponse | None:
    entrance = find_nearest_entrance(lat, lng)
    if entrance is None:
        return None
    house_number, entrance_lat, entrance_lng = entrance.location
    return _build_response(
        get_city_indexes()[entrance.city_id],
        f"{entrance.street_name} {house_number}",
        entrance_lat,
        entrance_lng,
        AddressPrecision.EXACT,
    )


def _rank_addresses(query: str) -> tuple[AddressSearchResponse, list[float]]:
    """Return the search result and the cost of each of its items."""
    city_indexes = get_city_indexes()
    city_words = {word for index in city_indexes.values() for word in index.localities.city_words}
    parsed_queries = parse_query(query, city_words)
    if not parsed_queries:
        return AddressSearchResponse(items=[], is_query_incomplete=True), []
    matches = _find_best_streets(parsed_queries, city_indexes.values())
    if not matches:
        unknown_locality = _find_unknown_locality(parsed_queries, city_indexes.values())
        return AddressSearchResponse(items=[], unknown_locality=unknown_locality), []

    candidates = _locate_matches(matches, city_indexes)[:_MAX_RESULT_COUNT]
    response = AddressSearchResponse(
        items=[address for _cost, address in candidates],
        unknown_locality=None if candidates else format_locality(matches[0].query.locality_words),
    )
    return response, [cost for cost, _address in candidates]


def _find_best_streets(
    parsed_queries: Sequence[ParsedQuery], city_indexes: Collection[CityIndex]
) -> list[StreetMatch]:
    matches = [
        match
        for query in parsed_queries
        for index in city_indexes
        if index.localities.matches_locality(query.locality_words)
        for match in index.streets.match_streets(query)
    ]
    matches.sort(key=lambda match: (match.cost, match.street.display_name))
    best_matches: dict[int, StreetMatch] = {}
    for match in matches[:_MAX_CANDIDATE_COUNT]:
        if match.cost <= matches[0].cost + _MAX_COST_ABOVE_BEST:
            best_matches.setdefault(match.street.id, match)
    return list(best_matches.values())


def _find_unknown_locality(
    parsed_queries: Sequence[ParsedQuery], city_indexes: Collection[CityIndex]
) -> str | None:
    """Return the place that the query names, unless it is in a city that has streets."""
    localities = [query.locality_words for query in parsed_queries if query.locality_words]
    if not localities:
        return None
    locality_words = min(localities, key=len)
    is_covered = any(
        not index.streets.is_empty and index.localities.matches_locality(locality_words)
        for index in city_indexes
    )
    return None if is_covered else format_locality(locality_words)


def _locate_matches(
    matches: Sequence[StreetMatch], city_indexes: Mapping[str, CityIndex]
) -> list[tuple[float, AddressResponse]]:
    """Drop addresses outside the typed zone, and prefer streets that have the typed number."""
    entrances = locate_house_numbers(
        {match.street.id: match.query.house_number for match in matches if match.query.house_number}
    )
    candidates: list[tuple[float, AddressResponse]] = []
    for match in matches:
        city_index = city_indexes[match.street.city_id]
        address = _locate_match(match, entrances.get(match.street.id), city_index)
        if city_index.localities.matches_zone(match.query.locality_words, address.zone_name):
            is_inexact = match.query.house_number and address.precision != AddressPrecision.EXACT
            candidates.append((match.cost + (_INEXACT_NUMBER_COST if is_inexact else 0), address))
    return sorted(candidates, key=itemgetter(0))


def _locate_match(
    match: StreetMatch, entrance: EntranceLocation | None, city_index: CityIndex
) -> AddressResponse:
    street, house_number = match.street, match.query.house_number
    address = f"{street.display_name} {house_number}" if house_number else street.display_name
    if entrance is None:
        return _build_response(city_index, address, street.lat, street.lng, AddressPrecision.STREET)
    is_exact = entrance.house_number == house_number
    precision = AddressPrecision.EXACT if is_exact else AddressPrecision.NEAREST_NUMBER
    return _build_response(city_index, address, entrance.lat, entrance.lng, precision)


def _build_response(
    city_index: CityIndex, address: str, lat: float, lng: float, precision: AddressPrecision
) -> AddressResponse:
    zone_id, zone_name, median_eur_m2 = city_index.find_zone(lat, lng) or (None, None, None)
    return AddressResponse(
        address=address,
        lat=lat,
        lng=lng,
        precision=precision,
        city=city_index.city_name,
        local_city_name=city_index.local_city_name,
        zone_id=zone_id,
        zone_name=zone_name,
        median_eur_m2=median_eur_m2,
    )
