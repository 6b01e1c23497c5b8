from io import BytesIO

import pytest

from soglia.core.pagination import encode_cursor


def test_form_encoded_body_is_415(anonymous_client):
    response = anonymous_client.post("/auth/code", data={"email": "giulia@example.com"})

    assert (response.status_code, response.json["code"]) == (415, "unsupported_media_type")


@pytest.mark.parametrize("body", ["{", "[" * 100_000], ids=["truncated", "deeply_nested"])
def test_malformed_json_is_400(anonymous_client, body):
    response = anonymous_client.post("/auth/code", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


@pytest.mark.parametrize("body", ["null", "[]", "[1]", '"text"', "7"])
def test_body_that_is_not_an_object_is_422(anonymous_client, body):
    response = anonymous_client.post("/auth/code", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (422, "validation_failed")


@pytest.mark.parametrize(("key", "expected_status"), [(2**63 - 1, 200), (2**63, 422)])
def test_cursor_key_is_limited_to_bigint(client, key, expected_status):
    response = client.get("/coins/transactions", query_string={"cursor": encode_cursor([key])})

    assert response.status_code == expected_status


def test_oversized_body_is_413(anonymous_client):
    assert anonymous_client.post("/auth/code", json={"email": "a" * 2**20}).status_code == 413


def test_validation_error_names_fields_in_camel_case(anonymous_client):
    body = {"email": "giulia@example.com", "code": "123456", "deviceName": "a" * 101}

    assert anonymous_client.post("/auth/verify", json=body).json["fields"] == {
        "deviceName": "string_too_long"
    }


def test_validation_error_echoes_no_input(anonymous_client):
    response = anonymous_client.post("/auth/verify", json={"email": "private", "code": "private"})

    assert response.status_code == 422
    assert "private" not in response.text


def test_form_with_a_file_names_its_missing_field(client):
    form = {"expectedCost": 2, "file": (BytesIO(b"bill"), "bill.pdf")}

    response = client.post("/ai/bill", data=form, headers={"Idempotency-Key": "1"})

    assert (response.status_code, response.json["fields"]) == (422, {"homeId": "missing"})


@pytest.mark.parametrize("path", ["/zones/a%00", "/maps/a%00/features.json"])
def test_nul_in_a_path_is_not_found(anonymous_client, path):
    assert anonymous_client.get(path).status_code == 404
