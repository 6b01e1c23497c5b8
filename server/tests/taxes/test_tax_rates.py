import pytest


def test_imu_rules_have_the_national_parameters(anonymous_client):
    rules = anonymous_client.get("/tax-rates").json["imu"]

    assert (rules["revaluationPct"], rules["multiplier"]) == (5, 160)


def test_imu_rate_of_rome_has_its_year_and_source(anonymous_client):
    rates = anonymous_client.get("/tax-rates").json["imu"]["municipalRates"]

    assert {
        "cityId": "H501",
        "year": 2025,
        "source": "Roma Capitale, delibera 182 del 19/12/2024",
        "standardRatePct": 1.14,
        "mainResidenceRatePct": 0.6,
    } in rates


@pytest.mark.parametrize("table_name", ["purchase", "capitalGains", "notary", "agency"])
def test_sale_table_has_its_year_and_source(anonymous_client, table_name):
    table = anonymous_client.get("/tax-rates").json[table_name]

    assert table["year"] >= 2025
    assert table["source"]


@pytest.mark.parametrize(
    ("home_kind", "expected"), [("firstHome", (2, 115.5, 0.25)), ("otherHome", (9, 126, 2))]
)
def test_purchase_rates_depend_on_the_kind_of_home(anonymous_client, home_kind, expected):
    rates = anonymous_client.get("/tax-rates").json["purchase"][home_kind]

    assert (
        rates["registrationRatePct"],
        rates["cadastralMultiplier"],
        rates["loanTaxRatePct"],
    ) == expected
