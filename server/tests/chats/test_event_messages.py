from tests.support.chats import get_chat, list_messages, send_message
from tests.support.moderation import post_report
from tests.support.visits import propose_visit


def test_event_is_numbered_and_unread_like_a_message(buyer, seller, chat):
    send_message(buyer, chat)

    visit = propose_visit(buyer, chat)

    thread = get_chat(seller, chat)
    message = thread["lastMessage"]
    assert (message["kind"], message["subjectId"]) == ("event", visit["id"])
    assert (message["sequenceNumber"], thread["unreadCount"]) == (2, 2)


def test_unread_event_sends_an_email(services, buyer, chat):
    propose_visit(buyer, chat)

    services.job_queue.run_pending_jobs()

    assert [email.recipient for email in services.mailer.outbox] == ["giulia@example.com"]


def test_event_cannot_be_reported(buyer, seller, chat):
    propose_visit(buyer, chat)

    [message] = list_messages(seller, chat)["items"]

    assert post_report(seller, "message", message["id"]).status_code == 404


def test_deleting_the_sender_erases_the_event(buyer, seller, chat):
    propose_visit(buyer, chat)

    buyer.delete("/me")

    [message] = list_messages(seller, chat)["items"]
    assert (message["kind"], message["event"], message["subjectId"]) == ("deleted", None, None)
