from sqlalchemy import update

from soglia.accounts.models import User
from soglia.core.database import db, read_attributes


def test_reads_columns_and_properties():
    user = User(email="anna@example.com")

    assert read_attributes(user, ["email", "phone", "is_verified"]) == {
        "email": "anna@example.com",
        "phone": None,
        "is_verified": False,
    }


def test_reloads_an_expired_column(app):
    with app.app_context():
        user = User(email="anna@example.com", display_name="Anna")
        db.session.add(user)
        db.session.flush()
        db.session.connection().execute(update(User).values(display_name="Annalisa"))
        db.session.expire(user)

        assert read_attributes(user, ["display_name"]) == {"display_name": "Annalisa"}
