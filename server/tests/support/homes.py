"""Creates and edits homes through the API. Estimates need the `sample_rome` fixture."""

from uuid import uuid4

PIGNETO = {"address": "Via del Pigneto 83", "lat": 41.88898, "lng": 12.52602}
PIAZZA_DI_SPAGNA = {"address": "Piazza di Spagna 26", "lat": 41.9057, "lng": 12.4823}
FIUMICINO = {"address": "Via Leonardo da Vinci 320, Fiumicino", "lat": 41.8003, "lng": 12.2389}


def build_home_body(**fields):
    return {"id": str(uuid4()), **PIGNETO, "areaM2": 80, **fields}


def create_home(client, **fields):
    response = client.post("/homes", json=build_home_body(**fields))
    assert response.status_code == 201, response.json
    return response.json


def update_home(client, home, **fields):
    response = client.patch(f"/homes/{home['id']}", json=fields)
    assert response.status_code == 200, response.json
    return response.json


def list_valuations(client, home):
    return client.get(f"/homes/{home['id']}/valuations").json["items"]
