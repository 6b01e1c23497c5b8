import pytest

from tests.support.database import dump_rows
from tests.support.moderation import decide_oldest_case, get_queues, list_audit_entries, post_report

REPORT_NOTE = "I am Giulia Neri and I visited on Monday"
DECISION_NOTE = "Sergio Bassi does not own this home"


@pytest.fixture(autouse=True)
def report(buyer, listing):
    post_report(buyer, "listing", listing["id"], note=REPORT_NOTE)


@pytest.fixture
def suspension(moderator, report):
    decide_oldest_case(moderator, "reports", "suspend_user", reason="scam", note=DECISION_NOTE)


def test_deleting_the_subject_erases_the_audit_note(moderator, seller, suspension):
    seller.delete("/me")

    [entry] = list_audit_entries(moderator)
    assert (entry["action"], entry["reason"], entry["note"]) == ("suspend_user", "scam", None)


def test_deleting_the_subject_erases_the_case_id(app, moderator, seller, held_listing):
    decide_oldest_case(moderator, "listings", "approve_listing")

    seller.delete("/me")

    assert [row for row in dump_rows(app) if held_listing["id"] in row] == []


def test_deleting_the_reporter_erases_the_report_note(moderator, buyer):
    buyer.delete("/me")

    [case] = get_queues(moderator)["reports"]
    assert (case["reason"], case["note"]) == ("scam", None)


def test_deleting_the_reporter_erases_the_dismissal_note(moderator, buyer):
    decide_oldest_case(moderator, "reports", "dismiss_report", reason="other", note="Dear Giulia")

    buyer.delete("/me")

    assert [entry["note"] for entry in list_audit_entries(moderator)] == [None]


def test_deleting_the_reporter_keeps_the_note_to_the_subject(moderator, buyer, suspension):
    buyer.delete("/me")

    assert [entry["note"] for entry in list_audit_entries(moderator)] == [DECISION_NOTE]
