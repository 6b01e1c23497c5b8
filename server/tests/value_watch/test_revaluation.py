from unittest.mock import Mock
from uuid import UUID

import pytest

from soglia.core.jobs import celery
from soglia.value_watch import repricing, service
from tests.support.city_files import ZONE_WEST_LONGITUDES
from tests.support.homes import FIUMICINO, create_home, list_valuations
from tests.support.value_watch import IN_ZONE_B1, list_alerts, revalue_homes

DETAILS = {"areaM2": 63.5, "floor": 4, "lift": False, "condition": "renovated", "year": 1962}


def get_home(client, home):
    return client.get(f"/homes/{home['id']}").json


@pytest.fixture
def home(client, import_prices):
    import_prices("2025-2", B1=4000)
    return create_home(client, **IN_ZONE_B1, **DETAILS)


def test_revalued_home_equals_a_new_estimate_to_the_euro(app, client, home, import_prices):
    for semester, price in [("2026-1", 1175), ("2026-2", 9325), ("2027-1", 7775)]:
        import_prices(semester, B1=price)
        revalue_homes(app)

    actual = get_home(client, home)["valuation"]
    expected = create_home(client, **IN_ZONE_B1, **DETAILS)["valuation"]
    for field in ("value", "baseValue", "factors", "zoneEurM2", "semester", "source"):
        assert actual[field] == expected[field]


@pytest.mark.usefixtures("home")
def test_repeated_run_writes_nothing(app, import_prices):
    import_prices("2026-1", B1=4100)

    assert revalue_homes(app) == "Zones assigned: 0; valuations written: 1; alerts raised: 1\n"
    assert revalue_homes(app) == "Zones assigned: 0; valuations written: 0; alerts raised: 0\n"


def test_unchanged_price_advances_the_semester_without_a_row(app, client, home, import_prices):
    import_prices("2026-1", B1=4000)

    revalue_homes(app)

    assert list_valuations(client, home) == [{**home["valuation"], "semester": "2026-1"}]


def test_home_keeps_its_value_when_its_zone_loses_its_quotation(app, client, home, import_prices):
    import_prices("2026-1", B1=None, B2=3000)

    revalue_homes(app)

    assert list_valuations(client, home) == [home["valuation"]]


def test_home_is_estimated_silently_once_its_city_is_imported(app, client, import_prices):
    home = create_home(client, **IN_ZONE_B1)
    import_prices("2026-1", B1=4000)

    revalue_homes(app)

    home = get_home(client, home)
    assert (home["zoneId"], home["valuation"]["value"]) == ("Z999-B1", 320_000)
    assert list_alerts(client) == []


def test_home_is_estimated_once_its_zone_has_a_quotation(app, client, import_prices):
    import_prices("2025-2", B1=None, B2=3000)
    home = create_home(client, **IN_ZONE_B1)
    import_prices("2026-1", B1=4000, B2=3000)

    revalue_homes(app)

    assert get_home(client, home)["valuation"]["value"] == 320_000


def test_home_moves_from_a_retired_zone_to_its_successor(
    app, client, home, import_prices, monkeypatch
):
    monkeypatch.setitem(ZONE_WEST_LONGITUDES, "B9", ZONE_WEST_LONGITUDES["B1"])
    import_prices("2026-1", B9=4400)

    revalue_homes(app)

    home = get_home(client, home)
    assert (home["zoneId"], home["valuation"]["zoneEurM2"]) == ("Z999-B9", 4400)


def test_home_outside_every_zone_is_unchanged(app, client):
    home = create_home(client, **FIUMICINO)

    revalue_homes(app)

    assert get_home(client, home)["noValuationReason"] == "outside_coverage"


@pytest.mark.usefixtures("home")
def test_every_batch_is_processed(app, client, import_prices, monkeypatch):
    monkeypatch.setattr(service, "BATCH_SIZE", 1)
    for _ in range(4):
        create_home(client, **IN_ZONE_B1)
    import_prices("2026-1", B1=4100)

    revalue_homes(app)

    assert len(list_alerts(client)) == 5


def test_homes_at_the_limits_of_each_partition_are_repriced_once(app, client, import_prices):
    import_prices("2025-2", B1=4000)
    for first_id in range(0, 2**128, 2**126):
        for home_id in (first_id, first_id + 2**126 - 1):
            create_home(client, id=str(UUID(int=home_id)), **IN_ZONE_B1)
    import_prices("2026-1", B1=4100)

    output = revalue_homes(app)

    assert "valuations written: 8; alerts raised: 8" in output
    assert len({alert["payload"]["homeId"] for alert in list_alerts(client)}) == 8


@pytest.mark.usefixtures("home")
def test_failure_in_a_partition_fails_the_check(app, import_prices, monkeypatch):
    import_prices("2026-1", B1=4100)
    monkeypatch.setattr(repricing, "reprice_homes", Mock(side_effect=ConnectionError))

    with pytest.raises(ConnectionError):
        revalue_homes(app)


@pytest.mark.usefixtures("home")
def test_beat_job_revalues_homes(client, import_prices):
    import_prices("2026-1", B1=4100)

    celery.tasks[celery.conf.beat_schedule["revalue-homes"]["task"]].apply(throw=True)

    assert len(list_alerts(client)) == 1
