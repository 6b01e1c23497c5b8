from soglia.core.headers import REQUEST_ID_HEADER


def test_health_needs_no_token(anonymous_client):
    assert anonymous_client.get("/health").json == {"status": "ok"}


def test_unknown_route_uses_the_error_schema(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert response.status_code == 404
    assert response.json.keys() == {"code", "message", "fields"}
    assert response.json["code"] == "not_found"


def test_error_response_carries_a_request_id(anonymous_client):
    assert REQUEST_ID_HEADER in anonymous_client.get("/me").headers


def test_personal_response_is_not_cacheable(client):
    assert client.get("/me").headers["Cache-Control"] == "no-store"
