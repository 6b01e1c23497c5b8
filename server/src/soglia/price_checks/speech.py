"""Words a quick estimate, or the reason for its absence, for a voice assistant."""

from babel.lists import format_list

from soglia.addresses.dictation import normalize_dictation
from soglia.addresses.service import AmbiguousAddressError, resolve_address
from soglia.core.errors import ApiError
from soglia.core.formatting import Formatter, Language
from soglia.homes.schemas import MAX_AREA_M2, MIN_AREA_M2
from soglia.price_checks.schemas import (
    PriceCheckQuery,
    SpokenEstimateRequest,
    SpokenEstimateResponse,
)
from soglia.price_checks.service import check_price

_MAX_SPOKEN_CANDIDATE_COUNT = 3

# Keys include the error codes of `resolve_address` and the values of `NoValuationReason`.
_SENTENCES: dict[Language, dict[str, str]] = {
    "en": {
        "estimate": (
            "A home of {area} square metres at {address} is worth about {value} euros, "
            "probably between {low} and {high}. This is a quick estimate from the zone’s prices."
        ),
        "area_out_of_range": (
            "I can estimate homes from {min_area} to {max_area} square metres. How large is it?"
        ),
        "address_not_found": "I couldn’t find that address. What are the street and number?",
        "address_ambiguous": "Do you mean {candidates}? Please say the full address.",
        "address_outside_coverage": "Soglia doesn’t cover that place yet.",
        "outside_coverage": "{address} is outside the zones that Soglia covers.",
        "zone_without_quotation": (
            "There are no official prices for the zone of {address}, so I can’t estimate it."
        ),
    },
    "it": {
        "estimate": (
            "Una casa di {area} metri quadri in {address} vale circa {value} euro, "
            "probabilmente tra {low} e {high}. È una stima rapida, basata sui prezzi della zona."
        ),
        "area_out_of_range": (
            "Posso stimare case da {min_area} a {max_area} metri quadri. Quanto è grande?"
        ),
        "address_not_found": "Non ho trovato questo indirizzo. Mi ripeti via e numero civico?",
        "address_ambiguous": "Intendi {candidates}? Dimmi l’indirizzo completo.",
        "address_outside_coverage": "Soglia non copre ancora questa località.",
        "outside_coverage": "{address} è fuori dalle zone coperte da Soglia.",
        "zone_without_quotation": (
            "Per la zona di {address} non ci sono quotazioni ufficiali, "
            "quindi non posso fare una stima."
        ),
    },
}


def compose_spoken_estimate(request: SpokenEstimateRequest) -> SpokenEstimateResponse:
    sentences = _SENTENCES[request.language]
    format_number = Formatter(request.language).format_number
    try:
        address = resolve_address(normalize_dictation(request.address))
    except ApiError as error:
        return _describe_address_error(error, request.language)
    if not MIN_AREA_M2 <= request.area_m2 <= MAX_AREA_M2:
        speech = sentences["area_out_of_range"].format(
            min_area=format_number(MIN_AREA_M2), max_area=format_number(MAX_AREA_M2)
        )
        return SpokenEstimateResponse(speech=speech, retry_parameter="area")

    result = check_price(PriceCheckQuery(lat=address.lat, lng=address.lng, area_m2=request.area_m2))
    if result.estimate is None:
        sentence = sentences[str(result.no_estimate_reason)]
        return SpokenEstimateResponse(speech=sentence.format(address=address.address))
    speech = sentences["estimate"].format(
        address=address.address,
        area=format_number(request.area_m2),
        value=format_number(result.estimate.value),
        low=format_number(result.estimate.low),
        high=format_number(result.estimate.high),
    )
    return SpokenEstimateResponse(speech=speech)


def _describe_address_error(error: ApiError, language: Language) -> SpokenEstimateResponse:
    speech = _SENTENCES[language][error.code]
    if isinstance(error, AmbiguousAddressError):
        candidates = error.addresses[:_MAX_SPOKEN_CANDIDATE_COUNT]
        speech = speech.format(candidates=format_list(candidates, "or", locale=language))
    is_final = error.code == "address_outside_coverage"
    return SpokenEstimateResponse(speech=speech, retry_parameter=None if is_final else "address")
