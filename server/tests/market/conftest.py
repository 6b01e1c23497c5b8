import pytest


@pytest.fixture
def seller(zone_at_4000, create_client):
    return create_client()
