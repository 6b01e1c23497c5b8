import re
from decimal import Decimal

import pytest

from soglia.listing_drafts.facts import DraftFacts, NearbyPlace, select_places
from soglia.listing_drafts.schemas import DraftTone
from soglia.listing_drafts.writer import write_draft
from soglia.points_of_interest.service import NearbyPoint
from soglia.valuation.features import HomeFeatures

PLACES = {
    "metro_station": NearbyPlace("San Giovanni", "Linee A e C", 10),
    "rail_station": NearbyPlace("Roma Tuscolana", "FL1", 5),
    "park_or_playground": NearbyPlace("Villa Lais", "", 15),
    "primary_school": NearbyPlace("Gianni Rodari", "", 5),
}
FEATURES = {
    "property_type": "apartment",
    "rooms": 3,
    "bathrooms": 2,
    "floor": 8,
    "lift": True,
    "year": 1958,
    "condition": "to_renovate",
    "energy_class": "A4",
    "terrace": True,
    "cellar": True,
}
FACT_WORDS = {
    "it": [
        "trilocale",
        "due bagni",
        "ottavo piano",
        "ascensore",
        "ristruttur",
        "terrazzo",
        "cantina",
    ],
    "en": ["three-room", "two bathrooms", "eighth floor", "lift", "renovat", "terrace", "cellar"],
}

every_language = pytest.mark.parametrize("language", ["it", "en"])


def write_variants(language="it", zone_name="Pigneto", places=None, **features):
    facts = DraftFacts(HomeFeatures(Decimal(80), **features), zone_name, places or {})
    return {
        write_draft(facts, language, tone, seed).description.lower()
        for tone in DraftTone
        for seed in range(20)
    }


@every_language
def test_every_variant_states_every_known_fact(language):
    names = ["pigneto", "san giovanni", "roma tuscolana", "villa lais", "gianni rodari"]
    expected_words = [*FACT_WORDS[language], *names, "80", "1958", "a4"]

    for text in write_variants(language, places=PLACES, **FEATURES):
        assert [word for word in expected_words if word not in text] == []


@every_language
def test_unknown_facts_are_not_mentioned(language):
    pattern = r"room|local[ei]|bagn|piano|floor|lift|ascensore|energ|metro|zona|none|[{}]"

    for text in write_variants(language, zone_name=None):
        assert re.findall(r"\d+", text) == ["80"]
        assert not re.search(pattern, text)


def test_an_absent_amenity_is_not_mentioned():
    assert not any("balcone" in text for text in write_variants(balcony=False))


def test_an_upper_floor_discloses_a_missing_lift():
    assert all("senza ascensore" in text for text in write_variants(floor=4, lift=False))


def test_a_house_has_no_floor():
    assert not any("piano" in text for text in write_variants(property_type="house", floor=0))


@every_language
def test_the_same_facts_have_many_wordings(language):
    assert len(write_variants(language, places=PLACES, **FEATURES)) > 40


@pytest.mark.parametrize(("distance_m", "expected_minutes"), [(0, 5), (300, 5), (301, 10)])
def test_walking_times_round_up_to_five_minutes(distance_m, expected_minutes):
    places = select_places({"metro_station": [NearbyPoint("Lodi", "", distance_m)]})

    assert places["metro_station"].walking_minutes == expected_minutes


def test_a_park_without_a_proper_name_is_skipped():
    names = ["", "Area verde tra Via Roma e Via Po", "Parco Giochi Via Erice", "Villa Ada"]

    places = select_places({"park_or_playground": [NearbyPoint(name, "", 90) for name in names]})

    assert places["park_or_playground"].name == "Villa Ada"


def test_a_school_with_an_abbreviated_name_stays_unnamed():
    places = select_places({"primary_school": [NearbyPoint("Scuola Elem.Parit. Pio XII", "", 90)]})

    assert places["primary_school"].name is None
