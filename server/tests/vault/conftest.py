import pytest

from tests.support.homes import create_home
from tests.support.vault import create_document, set_up_vault


@pytest.fixture
def owner(client):
    set_up_vault(client)
    return client


@pytest.fixture
def recipient(create_client):
    return create_client()


@pytest.fixture
def home(client):
    return create_home(client, lat=None, lng=None)


@pytest.fixture
def document(owner, home):
    return create_document(owner, home)
