from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select, text

from soglia.accounts.models import Role, User
from soglia.chats.models import ChatThread
from soglia.core.database import db
from soglia.homes.models import Home
from tests.support.moderation import get_queues, post_decision, post_report
from tests.support.processes import wait_until

IS_BLOCKING = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
)
BLOCKED_SESSION_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def send_between_locks(app, send_request, first_row, second_row):
    """Hold `first_row` until the request waits for it. Raises if the request holds `second_row`."""
    with app.app_context():
        engine = db.engine
    with ThreadPoolExecutor(1) as executor, engine.begin() as connection:
        connection.execute(first_row.with_for_update())
        future = executor.submit(send_request)
        wait_until(lambda: connection.scalar(IS_BLOCKING), "the request waits for first_row")
        connection.execute(second_row.with_for_update(nowait=True))
    return future.result()


@pytest.mark.parametrize("side", ["buyer", "seller"])
def test_account_deletion_locks_the_home_before_the_thread(request, app, listing, chat, sale, side):
    client = request.getfixturevalue(side)

    response = send_between_locks(
        app,
        lambda: client.delete("/me"),
        select(Home.id).filter_by(id=listing["homeId"]),
        select(ChatThread.id).filter_by(id=chat["id"]),
    )

    assert response.status_code == 204


@pytest.mark.parametrize("side", ["buyer", "seller"])
def test_a_decision_locks_users_before_the_home(
    request, app, create_client, buyer, listing, sale, side
):
    moderator = create_client(role=Role.MODERATOR)
    post_report(buyer, "listing", listing["id"])
    [report] = get_queues(moderator)["reports"]

    response = send_between_locks(
        app,
        lambda: post_decision(moderator, "reports", report, "suspend_user", reason="scam"),
        select(User.id).filter_by(id=request.getfixturevalue(side).user_id),
        select(Home.id).filter_by(id=listing["homeId"]),
    )

    assert response.status_code == 204


def test_both_sides_of_a_sale_delete_their_accounts_at_once(app, buyer, seller, listing, sale):
    with app.app_context():
        engine = db.engine

    def count_blocked_sessions():
        with engine.connect() as connection:
            return connection.scalar(BLOCKED_SESSION_COUNT)

    with ThreadPoolExecutor(2) as executor, engine.begin() as connection:
        connection.execute(select(Home.id).filter_by(id=listing["homeId"]).with_for_update())
        futures = [executor.submit(client.delete, "/me") for client in (buyer, seller)]
        wait_until(lambda: count_blocked_sessions() == 2, "both deletions wait for a lock")

    assert [future.result().status_code for future in futures] == [204, 204]
