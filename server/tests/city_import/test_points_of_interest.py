import pytest

from soglia.city_import.points_of_interest import STOP_COLUMNS, read_points_of_interest
from soglia.core.tables import InputFileError


@pytest.fixture
def import_points(city_directory, import_city):
    def import_rows(*rows):
        (city_directory / "poi").mkdir()
        table = "\n".join(["category;name;detail;lat;lng", *rows])
        (city_directory / "poi" / "points_of_interest.csv").write_text(table)
        return import_city(city_directory)

    return import_rows


def test_metro_stations_are_on_the_map(import_points, list_features):
    import_points("metro_station;Duomo;M1;45,464;9,19", "pharmacy;;;45,46;9,18")

    [station] = list_features("metro_station")

    assert station["properties"]["name"] == "Duomo"
    assert station["geometry"]["coordinates"] == [9.19, 45.464]


def test_swapped_coordinates_are_rejected(import_points):
    result = import_points("metro_station;Duomo;M1;9,19;45,464")

    assert "points_of_interest.csv, line 2: lat" in result.output


def test_a_table_of_unknown_categories_is_rejected(import_points):
    assert "no row has a category among" in import_points("subway;Duomo;;45,464;9,19").output


@pytest.fixture
def read_stop(tmp_path):
    def read_stop_with_modes(modes):
        directory = tmp_path / "poi"
        directory.mkdir()
        points = "category,name,detail,lat,lng\npharmacy,,,45.46,9.18"
        (directory / "points_of_interest.csv").write_text(points)
        stops = f'{",".join(STOP_COLUMNS)}\nDuomo,45.46,9.19,"{modes}",60,4'
        (directory / "transit_stops.csv").write_text(stops)
        return read_points_of_interest(tmp_path).rows[-1]

    return read_stop_with_modes


@pytest.mark.parametrize("modes", ["bus;tram", "tram; bus", "Tram, Bus", "bus."])
def test_any_punctuation_separates_the_modes_of_a_stop(read_stop, modes):
    assert read_stop(modes).name == "Duomo"


def test_a_stop_table_without_a_bus_stop_is_rejected(read_stop):
    with pytest.raises(InputFileError, match="no row has the mode bus"):
        read_stop("autobus")
