import pytest

from soglia.valuation.estimate import FactorName
from tests.support.appraisals import appraise_home, get_report
from tests.support.homes import create_home, list_valuations
from tests.support.pdfs import read_pdf_text
from tests.support.value_watch import IN_ZONE_B1, list_alerts, revalue_homes


@pytest.fixture
def home(client, import_prices):
    import_prices("2025-2", B1=4000)
    return create_home(client, **IN_ZONE_B1)


@pytest.fixture
def original(client, home, services, monkeypatch):
    monkeypatch.setattr(services.ai_engine, "appraisal_deltas", {FactorName.CONDITION: 5.0})
    return appraise_home(client, home)["result"]


@pytest.fixture
def carried(app, client, home, original, import_prices):
    import_prices("2026-1", B1=4100)
    revalue_homes(app)
    return list_valuations(client, home)[0]


def test_value_and_range_follow_the_zone_price(carried):
    assert (carried["low"], carried["value"], carried["high"]) == (276_000, 344_400, 413_000)


def test_asking_prices_follow_the_zone_price(carried):
    prices = (carried["askingPriceLow"], carried["askingPrice"], carried["askingPriceHigh"])

    assert prices == (310_000, 372_000, 448_000)


def test_carried_valuation_remains_the_same_appraisal(original, carried):
    for field in ("source", "factors", "appraisal"):
        assert carried[field] == original[field]


@pytest.mark.usefixtures("carried")
def test_only_alert_compares_with_the_appraisal(client):
    assert [alert["payload"]["previousValue"] for alert in list_alerts(client)] == [336_000]


@pytest.mark.usefixtures("carried")
def test_history_lists_only_the_original(client, home, original):
    assert client.get(f"/homes/{home['id']}/appraisals").json["items"] == [original]


def test_report_states_the_update(client, carried):
    text = read_pdf_text(get_report(client, carried).data)

    assert "Updated to the zone’s new official price" in text
    assert "€344,400" in text
