from concurrent.futures import ThreadPoolExecutor
from math import prod

import pytest

from soglia.ai_engine import LocalAiEngine
from tests.support.ai_jobs import get_wallet, list_ledger, post_job
from tests.support.appraisals import appraise_home
from tests.support.homes import FIUMICINO, create_home, list_valuations, update_home
from tests.support.sockets import connect_socket, list_events

pytestmark = pytest.mark.usefixtures("sample_rome")


@pytest.fixture
def home(client, sample_rome):
    return create_home(client, floor=0, condition="renovated", terrace=True)


@pytest.fixture
def edit_during_job(client, home, services, monkeypatch):
    """Return a function that makes the engine commit an edit of `home` before it answers."""
    run_engine = services.ai_engine.appraise_home

    def schedule_edit(**fields):
        def edit_and_run_engine(*inputs):
            with ThreadPoolExecutor() as executor:
                executor.submit(update_home, client, home, **fields).result()
            return run_engine(*inputs)

        monkeypatch.setattr(services.ai_engine, "appraise_home", edit_and_run_engine)

    return schedule_edit


def list_appraisals(client, home):
    return client.get(f"/homes/{home['id']}/appraisals").json["items"]


def test_result_becomes_the_current_valuation(client, home):
    result = appraise_home(client, home)["result"]

    assert (result["source"], result["value"], result["askingPrice"]) == ("ai", 309_320, 334_066)
    assert client.get(f"/homes/{home['id']}").json["valuation"] == result


def test_appraisal_costs_three_coins(client, home):
    appraise_home(client, home)

    assert list_ledger(client)[-1] == ("appraisal", -3)


def test_factors_are_streamed_one_at_a_time(app, client, home):
    socket = connect_socket(app, client.access_token)

    appraise_home(client, home)

    jobs = [payload for name, payload in list_events(socket) if name == "aiJob"]
    partial_results = [job["partialResult"] for job in jobs if job["status"] == "running"]
    assert [
        ([factor["name"] for factor in partial["factors"]], partial["pendingFactorNames"])
        for partial in partial_results
        if partial
    ] == [(["location"], ["floor"]), (["location", "floor"], [])]


def test_real_engine_factors_multiply_to_the_value(client, home, services, monkeypatch):
    monkeypatch.setattr(services.ai_engine, "appraise_home", LocalAiEngine().appraise_home)

    result = appraise_home(client, home)["result"]

    multiplier = prod(1 + factor["deltaPct"] / 100 for factor in result["factors"])
    assert result["value"] == round(result["baseValue"] * multiplier)


def test_home_outside_every_zone_is_refused_free(client):
    response = post_job(client, "/ai/appraisal", create_home(client, **FIUMICINO), 3)

    assert (response.status_code, response.json["code"]) == (409, "no_zone_price")
    assert get_wallet(client)["available"] == 5


def test_zone_without_quotation_is_refused_free(client):
    zones = client.get("/zones?city=Rome").json["items"]
    zone = next(zone for zone in zones if zone["medianEurM2"] is None)
    home = create_home(client, lat=zone["centerLat"], lng=zone["centerLng"])

    response = post_job(client, "/ai/appraisal", home, 3)

    assert (response.status_code, response.json["code"]) == (409, "no_zone_price")
    assert get_wallet(client)["available"] == 5


@pytest.mark.parametrize("fields", [{"areaM2": 90}, {"lat": 41.889, "lng": 12.527}])
def test_home_edited_during_the_job_gets_no_result_or_charge(client, home, edit_during_job, fields):
    edit_during_job(**fields)

    job = appraise_home(client, home)

    assert (job["status"], job["errorCode"]) == ("failed", "home_changed")
    assert {valuation["source"] for valuation in list_valuations(client, home)} == {"quick"}
    assert get_wallet(client)["available"] == 5


def test_edit_that_the_model_ignores_lets_the_job_succeed(client, home, edit_during_job):
    edit_during_job(purchasePriceEur=250_000)

    assert appraise_home(client, home)["status"] == "succeeded"


def test_edit_keeps_the_appraisal_in_the_history_as_outdated(client, home):
    result = appraise_home(client, home)["result"]

    update_home(client, home, areaM2=90)

    assert list_appraisals(client, home) == [{**result, "isOutdated": True}]


def test_history_of_another_users_home_is_not_found(create_client, home):
    assert create_client().get(f"/homes/{home['id']}/appraisals").status_code == 404


def test_appraised_home_can_be_deleted(client, home):
    appraise_home(client, home)

    assert client.delete(f"/homes/{home['id']}").status_code == 204


def test_published_error_is_below_that_of_the_zone_price(client):
    accuracy = client.get("/ai/appraisal/accuracy").json

    assert 0 < accuracy["medianErrorPct"] < accuracy["zonePriceErrorPct"]
