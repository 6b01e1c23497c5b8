import shutil

import pytest

from tests.support.cities import require_city_directory, run_import_command
from tests.support.homes import create_home
from tests.support.value_watch import revalue_homes


def import_rome_until(app, output_directory, last_semester):
    """Import Rome's OMI files up to `last_semester`, and return its priced zones by id."""
    source_directory = require_city_directory("rome")
    for semester_directory in (source_directory / "omi").iterdir():
        if semester_directory.name <= last_semester:
            shutil.copytree(semester_directory, output_directory / "omi" / semester_directory.name)
    shutil.copy(source_directory / "city.json", output_directory)
    assert run_import_command(app, output_directory).exit_code == 0
    zones = app.test_client().get("/zones?city=Rome&includePolygons=false").json["items"]
    return {zone["id"]: zone for zone in zones if zone["medianEurM2"]}


@pytest.mark.usefixtures("full_rome")
def test_2026_1_over_2025_2_alerts_exactly_the_two_percent_moves(app, client, tmp_path):
    old_zones = import_rome_until(app, tmp_path / "old", "2025-2")
    old_homes = [
        create_home(client, lat=zone["centerLat"], lng=zone["centerLng"])
        for zone in old_zones.values()
    ]
    import_rome_until(app, tmp_path / "new", "2026-1")

    revalue_homes(app)

    expected_values = {}
    for home in old_homes:
        old_value = home["valuation"]["value"]
        new_valuation = create_home(client, lat=home["lat"], lng=home["lng"])["valuation"]
        if new_valuation and abs(new_valuation["value"] - old_value) * 50 >= old_value:
            expected_values[home["id"]] = new_valuation["value"]
    payloads = [alert["payload"] for alert in client.get("/alerts?limit=1000").json["items"]]
    assert {payload["homeId"]: payload["value"] for payload in payloads} == expected_values
    assert 0 < len(payloads) == len(expected_values) < len(old_homes)
