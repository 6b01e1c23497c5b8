"""Creates and edits listings through the API. They need `sample_rome` or `zone_at_4000`."""

import pytest

from soglia.cities.models import Zone
from soglia.cities.zone_lookup import find_zone
from soglia.core.database import db
from tests.support.homes import PIGNETO, create_home
from tests.support.images import create_image_file

ENERGY_DATA = {"energyClass": "E", "energyPerformanceIndex": 142.5}


@pytest.fixture
def zone_at_4000(sample_rome, app):
    """Price the zone of `PIGNETO` at €4,000/m², with a monthly rent of €15/m². Yields its id."""
    with app.app_context():
        zone = find_zone(PIGNETO["lat"], PIGNETO["lng"])
        zone_id, original_prices = zone.id, (zone.median_eur_m2, zone.monthly_rent_eur_m2)
        zone.median_eur_m2, zone.monthly_rent_eur_m2 = 4000, 15
        db.session.commit()
    yield zone_id
    with app.app_context():
        zone = db.session.get(Zone, zone_id)
        zone.median_eur_m2, zone.monthly_rent_eur_m2 = original_prices
        db.session.commit()


def create_draft(client, home, **fields):
    body = {"homeId": home["id"], "priceEur": 300_000, "text": "Trilocale luminoso.", **fields}
    response = client.post("/listings", json=body)
    assert response.status_code == 201, response.json
    return response.json


def post_listing_action(client, listing, action, **body):
    """`action` is `publish`, `pause` or `sold`."""
    response = client.post(f"/listings/{listing['id']}/{action}", json=body)
    assert response.status_code == 200, response.json
    return response.json


def create_published_listing(client, price_eur=300_000, listing_fields=None, **home_fields):
    """Publish a new home, by default of 80 m² at `PIGNETO`."""
    home = create_home(client, **{**ENERGY_DATA, **home_fields})
    draft = create_draft(client, home, priceEur=price_eur, **(listing_fields or {}))
    return post_listing_action(client, draft, "publish")


def update_listing(client, listing, **fields):
    response = client.patch(f"/listings/{listing['id']}", json=fields)
    assert response.status_code == 200, response.json
    return response.json


def get_own_listing(client, listing):
    return client.get(f"/me/listings/{listing['id']}").json


def add_listing_photo(client, listing, size=(40, 30)):
    form = {"file": (create_image_file(size), "photo.jpg")}
    response = client.post(f"/listings/{listing['id']}/photos", data=form)
    assert response.status_code == 201, response.json
    return response.json
