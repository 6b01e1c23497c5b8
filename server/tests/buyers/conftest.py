import pytest

from tests.support.listings import create_published_listing


@pytest.fixture
def seller(create_client, zone_at_4000):
    return create_client()


@pytest.fixture
def listing(seller):
    return create_published_listing(seller, 300_000)
