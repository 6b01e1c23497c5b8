from soglia.accounts.models import Role
from tests.support.chats import open_chat, send_message
from tests.support.concurrency import run_concurrently
from tests.support.listings import update_listing
from tests.support.moderation import (
    decide_oldest_case,
    get_queues,
    list_alert_payloads,
    post_decision,
    post_report,
)


def test_moderator_reads_only_the_reported_message(moderator, seller, buyer, listing):
    chat = open_chat(buyer, listing)
    send_message(buyer, chat, "Messaggio privato")
    message = send_message(seller, chat, "Mandami la caparra")

    post_report(buyer, "message", message["id"])
    post_report(buyer, "user", seller.user_id)

    cases = get_queues(moderator)["reports"]
    assert [case["snapshot"]["text"] for case in cases] == ["Mandami la caparra", "Sergio"]
    assert "privato" not in str(cases)


def test_snapshot_outlives_an_edit(moderator, seller, buyer, listing):
    post_report(buyer, "listing", listing["id"])

    update_listing(seller, listing, text="Testo corretto.")

    [case] = get_queues(moderator)["reports"]
    assert case["snapshot"]["text"] == listing["text"]
    assert case["listing"]["text"] == "Testo corretto."


def test_stranger_cannot_report_a_message(client, buyer, listing):
    message = send_message(buyer, open_chat(buyer, listing))

    assert post_report(client, "message", message["id"]).status_code == 404


def test_user_report_requires_a_common_thread(client, seller, buyer, listing):
    open_chat(buyer, listing)

    assert post_report(client, "user", seller.user_id).status_code == 404


def test_hidden_listing_cannot_be_reported(buyer, held_listing):
    assert post_report(buyer, "listing", held_listing["id"]).status_code == 404


def test_own_listing_cannot_be_reported(seller, listing):
    assert post_report(seller, "listing", listing["id"]).status_code == 422


def test_repeated_report_is_stored_once(moderator, buyer, listing):
    post_report(buyer, "listing", listing["id"])

    assert post_report(buyer, "listing", listing["id"]).status_code == 204
    assert get_queues(moderator)["counts"]["reports"] == 1


def test_reports_have_a_daily_limit(monkeypatch, seller, buyer, listing):
    monkeypatch.setattr("soglia.moderation.reports.MAX_REPORTS_PER_WINDOW", 1)
    open_chat(buyer, listing)
    post_report(buyer, "listing", listing["id"])

    assert post_report(buyer, "user", seller.user_id).json["code"] == "too_many_reports"


def test_concurrent_reports_share_the_daily_limit(monkeypatch, seller, buyer, listing):
    monkeypatch.setattr("soglia.moderation.reports.MAX_REPORTS_PER_WINDOW", 1)
    chat = open_chat(buyer, listing)
    message_ids = [send_message(seller, chat, "Ciao")["id"] for _ in range(6)]

    responses = run_concurrently(
        lambda message_id: post_report(buyer, "message", message_id), message_ids
    )

    assert sorted(response.status_code for response in responses) == [204, *[429] * 5]


def test_dismissal_alerts_only_the_reporter(moderator, seller, buyer, listing):
    post_report(buyer, "listing", listing["id"])

    decide_oldest_case(moderator, "reports", "dismiss_report", reason="no_violation")

    assert [payload["reason"] for payload in list_alert_payloads(buyer)] == ["no_violation"]
    assert list_alert_payloads(seller) == []


def test_removal_upholds_every_report_of_the_listing(moderator, client, buyer, listing):
    post_report(buyer, "listing", listing["id"])
    post_report(client, "listing", listing["id"])

    decide_oldest_case(moderator, "reports", "remove_listing", reason="scam", note="Per Sergio")

    assert get_queues(moderator)["reports"] == []
    [payload] = list_alert_payloads(client)
    assert list(filter(None, payload.values())) == ["uphold_report"]


def test_moderator_cannot_decide_their_own_report(create_client, moderator, listing):
    post_report(moderator, "listing", listing["id"])
    [case] = get_queues(create_client(role=Role.MODERATOR))["reports"]

    response = post_decision(moderator, "reports", case, "remove_listing", reason="scam")

    assert response.json["code"] == "own_case"


def test_concurrent_decisions_on_one_target_apply_once(
    create_client, moderator, client, buyer, listing
):
    post_report(buyer, "listing", listing["id"])
    post_report(client, "listing", listing["id"])
    moderators = [moderator, create_client(role=Role.MODERATOR)]
    cases = get_queues(moderator)["reports"]

    responses = run_concurrently(
        lambda index: post_decision(
            moderators[index], "reports", cases[index], "suspend_user", reason="scam"
        ),
        [0, 1],
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
