import pytest

from tests.support.expenses import build_entry_body

RECURRENCE = {"recurrence": "monthly", "endDate": "2030-03-04"}


def test_a_recurring_entry_keeps_its_fields(client, home_path):
    body = build_entry_body(label="=Affitto <Rossi>", **RECURRENCE)

    client.post(f"{home_path}/entries", json=body)

    [entry] = client.get(f"{home_path}/entries").json["items"]
    assert body.items() <= entry.items()


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [({"recurrence": None}, "recurrence_required"), ({"date": "2030-03-05"}, "end_before_start")],
)
def test_a_patch_must_agree_with_the_stored_end_date(client, home_path, changes, expected_code):
    entry = client.post(f"{home_path}/entries", json=build_entry_body(**RECURRENCE)).json

    response = client.patch(f"{home_path}/entries/{entry['id']}", json=changes)

    assert response.json["fields"] == {"endDate": expected_code}
