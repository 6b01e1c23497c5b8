import pytest

from soglia.listings.publication import listing_price_cut, listing_published
from tests.support.homes import create_home
from tests.support.listings import ENERGY_DATA, create_draft, post_listing_action


@pytest.fixture
def client(client, zone_at_4000):
    return client


@pytest.fixture
def home(client):
    return create_home(client, **ENERGY_DATA)


@pytest.fixture
def draft(client, home):
    return create_draft(client, home)


@pytest.fixture
def listing(client, draft):
    """An active listing of 80 m² at €300,000."""
    return post_listing_action(client, draft, "publish")


@pytest.fixture
def signal_names():
    """The signals sent after the fixtures that precede this one."""
    names = []
    with (
        listing_published.connected_to(lambda _listing: names.append("published")),
        listing_price_cut.connected_to(lambda _listing: names.append("price_cut")),
    ):
        yield names
