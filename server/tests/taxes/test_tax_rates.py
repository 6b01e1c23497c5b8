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
