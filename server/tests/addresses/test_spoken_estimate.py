"""Sends dictated addresses to the voice assistants' endpoint."""

import pytest

from soglia.addresses.dictation import normalize_dictation
from soglia.addresses.numerals import parse_cardinal
from soglia.price_checks.routes import SPOKEN_ESTIMATES_PER_MINUTE
from tests.support.database import dump_rows

pytestmark = pytest.mark.usefixtures("streets")


@pytest.fixture
def request_estimate(anonymous_client):
    def post_request(address="via del pigneto 83", client_address="192.0.2.1", **fields):
        body = {"address": address, "areaM2": 80, "language": "it", **fields}
        environment = {"REMOTE_ADDR": client_address}
        return anonymous_client.post("/spoken-estimate", json=body, environ_base=environment)

    return post_request


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [
        ("it", "80 metri quadri in Via del Pigneto 83 vale circa 296.000 euro, probabilmente tra"),
        ("en", "80 square metres at Via del Pigneto 83 is worth about 296,000 euros, probably"),
    ],
)
def test_estimate_is_spoken_without_a_session(request_estimate, language, expected_text):
    result = request_estimate(language=language).json

    assert expected_text in result["speech"]
    assert result["retryParameter"] is None


@pytest.mark.parametrize(
    ("text", "expected_address"),
    [
        ("via del pigneto ottantatré", "Via del Pigneto 83"),
        ("Via del Pigneto centodue.", "Via del Pigneto 102"),
        ("via del pigneto ottantatré a Roma", "Via del Pigneto 83"),
        ("Via del Pigneto number 83 in Rome", "Via del Pigneto 83"),
        ("via venti settembre numero 97", "Via Venti Settembre 97"),
        ("via venti settembre civico novantasette", "Via Venti Settembre 97"),
        ("via ventiquattro maggio", "Via Ventiquattro Maggio"),
        ("via gregorio settimo sette bis", "Via Gregorio VII 7 bis"),
        ("via torino quattro barra a", "Via Torino 4A"),
    ],
)
def test_dictated_address_is_resolved(request_estimate, text, expected_address):
    assert f" in {expected_address} vale " in request_estimate(text).json["speech"]


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Via Stefano Sette tre", "via stefano sette 3"),
        ("Via Stefano Sette numero 3", "via stefano sette numero 3"),
        ("Via Torino sette 00184", "via torino 7 00184"),
    ],
)
def test_number_in_a_street_name_stays_a_word(text, expected_text):
    assert normalize_dictation(text) == expected_text


@pytest.mark.parametrize(
    ("word", "expected_value"),
    [
        ("cento", 100),
        ("centotto", 108),
        ("centottantuno", 181),
        ("duecentoquarantacinque", 245),
        ("milleduecentotre", 1203),
        ("duemiladieci", 2010),
        ("settembre", None),
        ("centocelle", None),
    ],
)
def test_cardinal_is_parsed(word, expected_value):
    assert parse_cardinal(word) == expected_value


@pytest.mark.parametrize("language", ["it", "en"])
@pytest.mark.parametrize(
    ("fields", "expected_texts", "expected_retry_parameter"),
    [
        ({"address": "via inesistente 4"}, {"it": "Non ho trovato", "en": "t find"}, "address"),
        ({"address": ""}, {"it": "Non ho trovato", "en": "t find"}, "address"),
        (
            {"address": "via rossi quattro"},
            {"it": "Amilcare Rossi 4 o Via Luigi", "en": "Amilcare Rossi 4 or Via Luigi"},
            "address",
        ),
        ({"address": "via torino 4 a Napoli"}, {"it": "non copre", "en": "t cover"}, None),
        ({"address": "via del mare"}, {"it": "fuori dalle zone", "en": "outside the"}, None),
        ({"areaM2": 14}, {"it": "da 15 a 2.000", "en": "from 15 to 2,000"}, "area"),
        ({"areaM2": 2001}, {"it": "da 15 a 2.000", "en": "from 15 to 2,000"}, "area"),
    ],
)
def test_failure_is_spoken(
    request_estimate, language, fields, expected_texts, expected_retry_parameter
):
    result = request_estimate(language=language, **fields).json

    assert expected_texts[language] in result["speech"]
    assert result["retryParameter"] == expected_retry_parameter


@pytest.mark.parametrize(
    ("language", "expected_text"), [("it", "non ci sono quotazioni"), ("en", "no official prices")]
)
def test_zone_without_quotation_is_spoken(request_estimate, language, expected_text):
    result = request_estimate("via sacra uno", language=language).json

    assert expected_text in result["speech"]
    assert result["retryParameter"] is None


def test_rate_limit_applies_per_client_address(request_estimate):
    statuses = {request_estimate().status_code for _ in range(SPOKEN_ESTIMATES_PER_MINUTE)}

    response = request_estimate()

    assert (statuses, response.status_code) == ({200}, 429)
    assert "Retry-After" in response.headers
    assert request_estimate(client_address="192.0.2.2").status_code == 200


def test_nothing_is_stored(app, request_estimate):
    previous_rows = dump_rows(app)

    assert request_estimate().status_code == 200
    assert dump_rows(app) == previous_rows
