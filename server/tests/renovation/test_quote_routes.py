from unittest.mock import Mock

import pytest

from soglia.renovation.quote import compute_quote
from tests.support.ai_jobs import get_wallet, post_job, run_job
from tests.support.homes import FIUMICINO, create_home, update_home
from tests.support.pdfs import read_pdf_text

JOB_PATH = "/ai/renovation"
COST = 3
PLAN = {
    "areaM2": 80,
    "rooms": 3,
    "bathrooms": 1,
    "includesKitchen": True,
    "works": ["floors", "bathrooms"],
    "finish": "standard",
}


@pytest.fixture(autouse=True)
def use_real_quotes(services):
    services.ai_engine.quote_renovation = compute_quote


@pytest.fixture
def home(client, sample_rome):
    return create_home(client)


def buy_quote(client, home, **fields):
    return run_job(client, JOB_PATH, home, COST, **PLAN | fields)["result"]


def list_quotes(client, home):
    return client.get(f"/homes/{home['id']}/renovation-quotes").json["items"]


def get_quote_path(quote):
    return f"/homes/{quote['homeId']}/renovation-quotes/{quote['id']}"


def test_a_quote_costs_three_coins(client, home):
    buy_quote(client, home)

    assert get_wallet(client)["balance"] == 2


def test_a_saved_quote_is_unchanged_by_edits_of_the_home(client, home):
    quote = buy_quote(client, home)

    update_home(client, home, areaM2=120, condition="renovated")

    assert list_quotes(client, home) == [quote]


def test_added_value_starts_from_the_current_valuation(client, home):
    assert buy_quote(client, home)["addedValue"]["currentValue"] == home["valuation"]["value"]


def test_a_home_without_a_valuation_is_quoted_without_added_value(client):
    assert buy_quote(client, create_home(client, **FIUMICINO))["addedValue"] is None


def test_a_repeated_work_is_quoted_once(client, home):
    assert buy_quote(client, home, works=["doors", "doors"])["plan"]["works"] == ["doors"]


def test_a_failed_job_saves_and_charges_nothing(client, home, services):
    services.ai_engine.quote_renovation = Mock(side_effect=RuntimeError)

    assert buy_quote(client, home) is None
    assert (list_quotes(client, home), get_wallet(client)["available"]) == ([], 5)


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"works": []}, "works"),
        ({"works": ["pool"]}, "works.0"),
        ({"bathrooms": 0}, "works"),
        ({"works": ["kitchen"], "includesKitchen": False}, "works"),
        ({"works": ["air_conditioning"], "rooms": 0}, "works"),
        ({"works": ["doors"], "rooms": 0, "bathrooms": 0, "includesKitchen": False}, "works"),
        ({"areaM2": 0}, "areaM2"),
        ({"areaM2": 2001}, "areaM2"),
        ({"rooms": -1}, "rooms"),
    ],
)
def test_an_invalid_plan_is_refused(client, home, fields, expected_field):
    response = post_job(client, JOB_PATH, home, COST, **PLAN | fields)

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])


def test_a_deleted_quote_leaves_the_list(client, home):
    client.delete(get_quote_path(buy_quote(client, home)))

    assert list_quotes(client, home) == []


@pytest.mark.parametrize(("method", "suffix"), [("GET", "/pdf"), ("DELETE", "")])
def test_the_quote_of_another_user_is_not_found(client, create_client, home, method, suffix):
    quote = buy_quote(client, home)
    other_client = create_client()

    for home_id in (home["id"], create_home(other_client)["id"]):
        path = get_quote_path(quote | {"homeId": home_id}) + suffix
        assert other_client.open(path, method=method).status_code == 404


@pytest.mark.parametrize(
    ("language", "expected_texts"),
    [
        ("en", ["Via del Pigneto 83", "A7.03.03", "New screed", "€29.19", "2023 edition"]),
        ("it", ["Via del Pigneto 83", "A7.03.03", "Nuovo massetto", "29,19", "edizione 2023"]),
    ],
)
def test_the_pdf_lists_codes_prices_and_the_edition(client, home, language, expected_texts):
    response = client.get(f"{get_quote_path(buy_quote(client, home))}/pdf?language={language}")

    text = read_pdf_text(response.data)
    assert [expected for expected in expected_texts if expected not in text] == []


def test_the_pdf_omits_the_value_of_the_home(client, home):
    response = client.get(f"{get_quote_path(buy_quote(client, home))}/pdf?language=en")

    assert f"{home['valuation']['value']:,.0f}" not in read_pdf_text(response.data)
