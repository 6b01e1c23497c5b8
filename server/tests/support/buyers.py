"""Creates favourites and saved searches through the API."""

from uuid import uuid4


def build_search_body(filters=None, **fields):
    return {"id": str(uuid4()), "name": "Pigneto", "filters": filters or {}, **fields}


def save_search(client, filters=None, **fields):
    response = client.post("/saved-searches", json=build_search_body(filters, **fields))
    assert response.status_code == 201, response.json
    return response.json


def add_favourite(client, listing):
    response = client.post("/favourites", json={"id": listing["id"]})
    assert response.status_code == 201, response.json
    return response.json
