import logging
from smtplib import SMTPServerDisconnected
from unittest.mock import DEFAULT, Mock

import pytest

from soglia.accounts.code_delivery import SmsGatewayCodeSender
from tests.support.fakes import OutboxMailer


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("en", "is your Soglia sign-in code"), ("it", "è il tuo codice di accesso a Soglia")],
)
def test_email_uses_the_requested_language(sign_in, services, language, expected_text):
    sign_in.request_code(language=language)

    assert expected_text in services.mailer.outbox[0].body


def test_code_is_sent_by_a_job(sign_in, services):
    services.job_queue.is_paused = True
    sign_in.request_code()
    assert services.mailer.outbox == []

    services.job_queue.run_pending_jobs()

    assert sign_in.verify_last_code().status_code == 200


def test_job_skips_a_superseded_code(sign_in, services):
    services.job_queue.is_paused = True
    sign_in.request_code()
    sign_in.request_code()

    services.job_queue.run_pending_jobs()

    assert len(services.mailer.outbox) == 1


def test_no_code_matches_before_the_job_runs(sign_in, services):
    services.job_queue.is_paused = True
    sign_in.request_code()

    assert sign_in.verify_code("000000").json["code"] == "wrong_code"


def test_job_retries_after_smtp_failures(sign_in, services):
    services.mailer.send_email = Mock(
        wraps=services.mailer.send_email,
        side_effect=[SMTPServerDisconnected, TimeoutError, DEFAULT],
    )
    services.job_queue.is_paused = True
    sign_in.request_code()

    services.job_queue.pending_jobs[0].apply()

    assert sign_in.verify_last_code().status_code == 200


def test_duplicate_job_during_a_delivery_sends_no_second_code(sign_in, services):
    services.job_queue.is_paused = True
    sign_in.request_code()
    [job] = services.job_queue.pending_jobs

    def run_duplicate_job(_email):
        services.job_queue.run_pending_jobs()
        return DEFAULT

    services.mailer.send_email = Mock(
        wraps=services.mailer.send_email, side_effect=run_duplicate_job
    )
    job.apply(throw=True)

    assert len(services.mailer.outbox) == 1


def test_code_is_in_no_log_record(sign_in, caplog, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", Mock(return_value=918273))
    caplog.set_level(logging.DEBUG)

    sign_in.create_session()

    # Celery attaches a task's arguments to its records as `data`.
    logged_values = [(record.getMessage(), vars(record).get("data")) for record in caplog.records]
    assert "send_sign_in_code" in str(logged_values)
    assert "918273" not in str(logged_values)


def test_sms_gateway_receives_the_code_at_the_phone_address():
    mailer = OutboxMailer()

    SmsGatewayCodeSender(mailer, "{number}@sms.example.com").send_code(
        "+393331234567", "012345", "it"
    )

    [email] = mailer.outbox
    assert email.recipient == "393331234567@sms.example.com"
    assert email.body.startswith("012345 è il tuo codice")
