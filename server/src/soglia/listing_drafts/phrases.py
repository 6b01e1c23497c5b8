"""Turns each known fact into a phrase for the sentence templates."""

import re
import tomllib
from collections.abc import Iterable
from functools import cache
from importlib.resources import files
from typing import Any

from babel.lists import format_list

from soglia.core.formatting import Formatter, Language
from soglia.listing_drafts.facts import SCHOOL_CATEGORIES, SHOP_CATEGORIES, DraftFacts
from soglia.points_of_interest.models import PointCategory
from soglia.valuation.features import PropertyType

_METRO_LINE = re.compile(r"\b[A-Z]\d?\b")
_OUTDOOR_AMENITIES = ("garden", "terrace", "balcony")
_STORAGE_AMENITIES = ("parking", "cellar")


@cache
def load_wording(language: Language) -> dict[str, Any]:
    path = files("soglia.listing_drafts") / "wording" / f"{language}.toml"
    return tomllib.loads(path.read_text("utf-8"))


class PhraseBuilder:
    def __init__(self, facts: DraftFacts, language: Language) -> None:
        self._facts = facts
        self._features = facts.features
        self._formatter = Formatter(language)
        self._wording = load_wording(language)

    def build_phrases(self) -> dict[str, str]:
        """Return the phrases by placeholder name. An unknown fact has no entry."""
        phrases = self._describe_home() | self._describe_building() | self._describe_places()
        return {name: str(phrase) for name, phrase in phrases.items() if phrase}

    def _describe_home(self) -> dict[str, object]:
        features = self._features
        property_type = features.property_type or "unknown"
        sized_home = self._get_phrase("home", f"{property_type}_{features.rooms}")
        a_home = sized_home or self._get_phrase("home", property_type)
        rooms = self._count_items("rooms", features.rooms)
        bathrooms = self._count_items("bathrooms", features.bathrooms)
        has_layout = rooms and not sized_home
        outdoor = [name for name in _OUTDOOR_AMENITIES if getattr(features, name)]
        storage = [name for name in _STORAGE_AMENITIES if getattr(features, name)]
        amenities = [_drop_article(self._get_phrase("amenity", name)) for name in outdoor + storage]
        return {
            "a_home": a_home,
            "home": _drop_article(a_home),
            "area": f"{self._formatter.format_number(features.area_m2)}\N{NO-BREAK SPACE}m²",
            "zone": (self._facts.zone_name or "").replace(":", " \N{EN DASH}"),
            # The name of a sized home already states its room count.
            "layout": self._join_items([rooms, bathrooms]) if has_layout else None,
            "bathrooms": None if has_layout else bathrooms,
            "outdoor": self._join_items(self._get_phrase("amenity", name) for name in outdoor),
            "storage": self._join_items(self._get_phrase("amenity", name) for name in storage),
            "amenities": self._join_items(amenities),
            "condition": self._get_phrase("condition", features.condition),
            "energy_class": features.energy_class,
        }

    def _describe_building(self) -> dict[str, object]:
        year, floor, lift = self._features.year, self._features.floor, self._features.lift
        if self._features.property_type == PropertyType.HOUSE:
            return {"house_year": year}
        traits = ["year"] if year else []
        if lift:
            traits.append("lift")
        elif lift is False and floor is not None and floor > 0:
            traits.append("no_lift")
        return {
            "building": self._get_phrase("building", "_".join(traits), year=year),
            "floor": None if floor is None else self._describe_floor(floor),
        }

    def _describe_floor(self, floor: int) -> str:
        named_floor = self._get_phrase("floor", max(floor, -1))
        return named_floor or self._get_phrase("floor", "other", floor=floor)

    def _describe_places(self) -> dict[str, object]:
        places = self._facts.places
        phrases: dict[str, object] = {
            "schools": self._list_places(SCHOOL_CATEGORIES),
            "shops": self._list_places(SHOP_CATEGORIES),
        }
        if metro := places.get(PointCategory.METRO_STATION):
            lines = _METRO_LINE.findall(metro.detail)
            phrases["metro"] = self._get_phrase(
                "metro", min(len(lines), 2), name=metro.name, lines=self._join_items(lines)
            )
            phrases["metro_minutes"] = metro.walking_minutes
        rail = places.get(PointCategory.RAIL_STATION)
        if rail and (metro is None or rail.walking_minutes < metro.walking_minutes):
            phrases["rail"] = self._get_phrase("named_place", "rail_station", name=rail.name)
            phrases["rail_minutes"] = rail.walking_minutes
        if (park := places.get(PointCategory.PARK_OR_PLAYGROUND)) and park.name:
            park_kind = "villa" if park.name.startswith("Villa ") else "park"
            phrases["park"] = self._get_phrase("named_place", park_kind, name=park.name)
            phrases["park_minutes"] = park.walking_minutes
        return phrases

    def _list_places(self, categories: Iterable[PointCategory]) -> str:
        phrases = []
        for category in categories:
            if place := self._facts.places.get(category):
                named = place.name and self._get_phrase("named_place", category, name=place.name)
                phrases.append(named or self._get_phrase("place", category))
        return self._join_items(phrases)

    def _count_items(self, table: str, count: int | None) -> str:
        if not count:
            return ""
        number = self._get_phrase("number", count) or count
        return self._get_phrase(table, "one" if count == 1 else "other", number=number)

    def _get_phrase(self, table: str, key: object, **values: object) -> str:
        """Return an empty string when `table` has no `key`."""
        template: str = self._wording[table].get(str(key), "")
        return template.format(**values)

    def _join_items(self, items: Iterable[str]) -> str:
        return format_list([item for item in items if item], locale=self._wording["locale"])


def _drop_article(phrase: str) -> str:
    return phrase.partition(" ")[2]
