import os

import pytest

from dev.cities import find_city_directories, load_development_cities
from soglia.core.paths import SERVER_DIRECTORY
from tests.support.city_files import write_semester


@pytest.fixture
def load_cities(app, monkeypatch, capsys):
    """Return a function that loads the cities in a directory and returns the progress output."""

    def load_directory(directory):
        monkeypatch.setenv("CITY_DATA_DIRECTORY", str(directory))
        with app.app_context():
            load_development_cities()
        return capsys.readouterr().out

    return load_directory


def test_an_unchanged_city_is_skipped(city_directory, import_city, load_cities):
    import_city(city_directory)

    assert load_cities(city_directory.parent) == ""


def test_a_changed_city_is_loaded_again(city_directory, import_city, load_cities, get_zone):
    import_city(city_directory)
    write_semester(city_directory, "2026-1", ["B1;20;NORMALE;4000;5000;;"])

    load_cities(city_directory.parent)

    assert get_zone("B1")["medianEurM2"] == 4500


def test_the_sample_is_loaded_when_there_is_no_city(anonymous_client, load_cities, tmp_path):
    load_cities(tmp_path / "missing")

    assert anonymous_client.get("/zones?city=Rome").json["city"]["hasApproximateOutlines"] is True


def test_a_relative_directory_starts_at_the_repository_root(city_directory, monkeypatch):
    relative_path = os.path.relpath(city_directory.parent, SERVER_DIRECTORY.parent)
    monkeypatch.setenv("CITY_DATA_DIRECTORY", relative_path)

    assert [path.resolve() for path in find_city_directories()] == [city_directory]


def test_a_city_of_an_earlier_importer_is_loaded_again(
    city_directory, import_city, load_cities, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr("soglia.city_import.files.IMPORTER_VERSION", 1)
        import_city(city_directory)

    assert "Reading Testville" in load_cities(city_directory.parent)
