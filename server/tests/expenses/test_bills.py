import pytest

from tests.support.expenses import build_bill_body


def test_a_bill_keeps_its_fields(client, home_path):
    body = build_bill_body(isCreditNote=True, consumption=68.25, unit="Smc", method="scan")

    client.post(f"{home_path}/bills", json=body)

    [bill] = client.get(f"{home_path}/bills").json["items"]
    assert body.items() <= bill.items()


@pytest.mark.parametrize("period_end", ["2026-03-01", "2031-02-28"])
def test_a_period_lasts_from_one_day_to_five_years(client, home_path, period_end):
    response = client.post(f"{home_path}/bills", json=build_bill_body(periodEnd=period_end))

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("periodEnd", "2026-02-28", "end_before_start"),
        ("periodEnd", "2062-03-31", "period_too_long"),
        ("periodStart", "0026-03-01", "greater_than_equal"),
        ("consumption", -1, "greater_than_equal"),
        ("category", "rent", "enum"),
    ],
)
def test_an_invalid_field_is_named(client, home_path, field_name, value, expected_code):
    response = client.post(f"{home_path}/bills", json=build_bill_body(**{field_name: value}))

    assert response.json["fields"] == {field_name: expected_code}


def test_a_refused_bill_can_be_corrected_under_its_id(client, home_path):
    body = build_bill_body()
    client.post(f"{home_path}/bills", json={**body, "periodEnd": "2026-01-01"})

    assert client.post(f"{home_path}/bills", json=body).status_code == 201


def test_a_patch_that_reverses_the_stored_period_changes_nothing(client, home_path):
    bill = client.post(f"{home_path}/bills", json=build_bill_body()).json

    response = client.patch(f"{home_path}/bills/{bill['id']}", json={"periodStart": "2026-04-01"})

    assert response.json["fields"] == {"periodEnd": "end_before_start"}
    assert client.get(f"{home_path}/bills").json["items"] == [bill]
