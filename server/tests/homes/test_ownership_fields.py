import pytest

from tests.support.homes import create_home, update_home

pytestmark = pytest.mark.usefixtures("sample_rome")

OWNERSHIP_FIELDS = {
    "purchasePriceEur": 250_000,
    "purchaseDate": "2021-03-31",
    "cadastralIncomeEur": 1032.91,
    "cadastralCategory": "A/2",
    "isMainResidence": False,
    "ownershipSharePct": 33.33,
    "hasNoMortgage": True,
}


def test_ownership_fields_are_stored_without_a_new_estimate(client):
    home = create_home(client)

    update_home(client, home, **OWNERSHIP_FIELDS)

    assert client.get(f"/homes/{home['id']}").json == home | OWNERSHIP_FIELDS


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("purchasePriceEur", -1),
        ("purchaseDate", "2999-01-01"),
        ("cadastralCategory", "A/10"),
        ("ownershipSharePct", 101),
    ],
)
def test_an_invalid_ownership_field_is_named(client, field, value):
    response = client.patch(f"/homes/{create_home(client)['id']}", json={field: value})

    assert list(response.json["fields"]) == [field]
