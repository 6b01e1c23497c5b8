"""Resolves free text through the price check."""

import pytest

pytestmark = pytest.mark.usefixtures("streets")


def check_address(client, text):
    return client.get("/price-check", query_string={"address": text, "areaM2": 80})


@pytest.mark.parametrize("text", ["via del pigneto 83 Roma", "pigneto 83", "via del pignetto 83"])
def test_response_names_the_resolved_address(client, text):
    result = check_address(client, text).json

    assert result["resolvedAddress"]["address"] == "Via del Pigneto 83"
    assert result["estimate"]["value"] == 296_000


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("via rossi 4", "address_ambiguous"),
        ("via inesistente 4", "address_not_found"),
        ("via del", "address_not_found"),
        ("via torino 4, Napoli", "address_outside_coverage"),
    ],
)
def test_unresolved_text_is_rejected(client, text, expected_code):
    response = check_address(client, text)

    assert (response.status_code, response.json["code"]) == (422, expected_code)
