import pytest

from tests.support.homes import create_home


@pytest.fixture
def home_path(client):
    return f"/homes/{create_home(client, lat=None, lng=None)['id']}"
