from unittest.mock import patch

import pytest

from tests.support.chats import mark_chat_read, send_message


@pytest.fixture
def collect_emails(services):
    def run_delayed_jobs():
        services.job_queue.run_pending_jobs()
        return services.mailer.outbox

    return run_delayed_jobs


def test_the_check_is_delayed_by_15_minutes(services, buyer, chat):
    with patch.object(services.job_queue, "submit_job") as submit_job:
        send_message(buyer, chat)

    assert submit_job.call_args.args[1] == 15 * 60


def test_several_unread_messages_send_one_email(buyer, chat, collect_emails):
    send_message(buyer, chat)
    send_message(buyer, chat)

    assert [email.recipient for email in collect_emails()] == ["giulia@example.com"]


def test_the_email_omits_the_text_and_the_senders_name(buyer, chat, collect_emails):
    send_message(buyer, chat, "Sono Marco")

    [email] = collect_emails()

    assert "Marco" not in email.subject + email.body


def test_the_email_is_in_the_recipients_language(buyer, seller, chat, update_user, collect_emails):
    update_user(seller, language="en")
    send_message(buyer, chat)
    send_message(seller, chat)

    assert [email.subject for email in collect_emails()] == [
        "You have a new message on Soglia",
        "Hai un nuovo messaggio su Soglia",
    ]


def test_a_read_message_sends_no_email(buyer, seller, chat, collect_emails):
    send_message(buyer, chat)
    mark_chat_read(seller, chat, 1)

    assert collect_emails() == []


def test_reading_the_thread_allows_the_next_email(buyer, seller, chat, collect_emails):
    send_message(buyer, chat)
    collect_emails()
    mark_chat_read(seller, chat, 1)

    send_message(buyer, chat)

    assert len(collect_emails()) == 2


@pytest.mark.parametrize("values", [{"unread_message_emails": False}, {"email": None}])
def test_an_email_needs_the_preference_and_an_address(
    buyer, seller, chat, update_user, collect_emails, values
):
    send_message(buyer, chat)
    update_user(seller, **values)

    assert collect_emails() == []


def test_a_block_cancels_the_email(buyer, seller, chat, collect_emails):
    send_message(buyer, chat)
    seller.put(f"/chats/{chat['id']}/block")

    assert collect_emails() == []
