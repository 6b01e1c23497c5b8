import pytest

from soglia.accounts.models import PassportStatus, Role
from tests.support.listings import create_published_listing


@pytest.fixture
def moderator(create_client):
    return create_client(role=Role.MODERATOR, display_name="Marta")


@pytest.fixture
def seller(create_client, zone_at_4000):
    return create_client(display_name="Sergio")


@pytest.fixture
def buyer(create_client):
    return create_client(passport_status=PassportStatus.VERIFIED)


@pytest.fixture
def listing(seller):
    return create_published_listing(seller)


@pytest.fixture
def held_listing(seller):
    """80 m² at half of the zone's price."""
    return create_published_listing(seller, 160_000)
