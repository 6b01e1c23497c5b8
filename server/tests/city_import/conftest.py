import pytest

from tests.support.city_files import CITY_CODE, list_stored_addresses, write_city


@pytest.fixture
def city_directory(tmp_path):
    return write_city(tmp_path / "cities" / "testville")


@pytest.fixture
def get_zone(anonymous_client):
    return lambda code: anonymous_client.get(f"/zones/{CITY_CODE}-{code}").json


@pytest.fixture
def read_stored_city(app, anonymous_client, get_zone):
    return lambda: (
        anonymous_client.get(f"/zones?city={CITY_CODE}").json["items"],
        get_zone("B1")["history"],
        list_stored_addresses(app),
    )


@pytest.fixture
def list_features(anonymous_client):
    def list_features_of_kind(kind):
        features = anonymous_client.get(f"/maps/{CITY_CODE}/features.json").json["features"]
        return [feature for feature in features if feature["properties"]["kind"] == kind]

    return list_features_of_kind
