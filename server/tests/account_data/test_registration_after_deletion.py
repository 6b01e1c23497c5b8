from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, update

from soglia.accounts.models import User
from soglia.accounts.tasks import delete_expired_sign_in_data
from soglia.core.database import db
from tests.support.database import dump_rows
from tests.support.sign_in import EMAIL, SignInClient


def register_user(app):
    return SignInClient(app).create_session()["user"]


def delete_account(app, *, is_suspended=False):
    """Sign in with `EMAIL`, which registers it if necessary, and delete that account."""
    access_token = SignInClient(app).create_session()["accessToken"]
    with app.app_context():
        db.session.execute(update(User).values(suspended_at=func.now() if is_suspended else None))
        db.session.commit()
    response = app.test_client().delete("/me", headers={"Authorization": f"Bearer {access_token}"})
    assert response.status_code == 204


def test_a_returning_user_gets_no_starting_coins(app):
    delete_account(app)

    user = register_user(app)

    assert (user["coinBalance"], user["suspendedAt"]) == (0, None)


def test_a_suspension_survives_the_deletion(app):
    delete_account(app, is_suspended=True)

    assert register_user(app)["suspendedAt"] is not None


def test_a_lifted_suspension_does_not_return(app):
    delete_account(app, is_suspended=True)
    delete_account(app, is_suspended=False)

    assert register_user(app)["suspendedAt"] is None


def test_the_identifier_is_not_stored(app):
    delete_account(app)

    assert [row for row in dump_rows(app) if EMAIL in row] == []


@pytest.mark.parametrize(("day_count", "expected_balance"), [(364, 0), (366, 5)])
def test_the_hash_is_kept_for_a_year(app, day_count, expected_balance):
    delete_account(app)

    with time_machine.travel(timedelta(days=day_count)):
        with app.app_context():
            delete_expired_sign_in_data.run()
            db.session.commit()

        assert register_user(app)["coinBalance"] == expected_balance
