"""Builds the full representation of homes, with one query for all their zones' prices."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal

from flask import url_for
from sqlalchemy import select

from soglia.cities.models import Quotation
from soglia.cities.semesters import Semester
from soglia.core.database import db, read_attributes
from soglia.homes.models import Home
from soglia.homes.schemas import HomeResponse, NoValuationReason, StoredHomeFields
from soglia.homes.value_history import ZonePrices, build_value_history, compute_value_year_ago
from soglia.photos.models import PhotoSize

_STORED_FIELD_NAMES = tuple(StoredHomeFields.model_fields)


def build_home_response(home: Home) -> HomeResponse:
    return build_home_responses([home])[0]


def build_home_responses(homes: Sequence[Home]) -> list[HomeResponse]:
    statement = select(Quotation.zone_id, Quotation.semester, Quotation.median_eur_m2).where(
        Quotation.zone_id.in_({home.zone_id for home in homes if home.zone_id})
    )
    prices_by_zone_id: defaultdict[str | None, dict[Semester, Decimal]] = defaultdict(dict)
    for zone_id, semester, price in db.session.execute(statement):
        prices_by_zone_id[zone_id][semester] = price
    return [_serialize_home(home, prices_by_zone_id[home.zone_id]) for home in homes]


def _serialize_home(home: Home, zone_prices: ZonePrices) -> HomeResponse:
    valuation = home.valuation
    return HomeResponse(
        **read_attributes(home, _STORED_FIELD_NAMES),
        no_valuation_reason=_get_no_valuation_reason(home),
        value_year_ago=compute_value_year_ago(valuation, zone_prices) if valuation else None,
        value_history=build_value_history(home.current_valuations, zone_prices),
        cover_photo_url=_build_cover_url(home, PhotoSize.DISPLAY),
        cover_thumbnail_url=_build_cover_url(home, PhotoSize.THUMBNAIL),
    )


def _get_no_valuation_reason(home: Home) -> NoValuationReason | None:
    if home.valuation is not None:
        return None
    if home.zone is None:
        return NoValuationReason.OUTSIDE_COVERAGE
    return NoValuationReason.ZONE_WITHOUT_QUOTATION


def _build_cover_url(home: Home, size: PhotoSize) -> str | None:
    if home.cover_photo_id is None:
        return None
    return url_for("homes.get_home_photo", home_id=home.id, photo_id=home.cover_photo_id, size=size)
