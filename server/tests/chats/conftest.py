import pytest
from sqlalchemy import update

from soglia.accounts.models import PassportStatus, User
from soglia.core.database import db
from tests.support.chats import open_chat
from tests.support.listings import create_published_listing


@pytest.fixture
def seller(create_client, zone_at_4000):
    return create_client(display_name="Giulia", email="giulia@example.com", phone="+393331234567")


@pytest.fixture
def create_buyer(create_client):
    return lambda: create_client(display_name="Marco", passport_status=PassportStatus.VERIFIED)


@pytest.fixture
def buyer(create_buyer):
    return create_buyer()


@pytest.fixture
def listing(seller):
    return create_published_listing(seller)


@pytest.fixture
def chat(buyer, listing):
    return open_chat(buyer, listing)


@pytest.fixture
def update_user(app):
    def update_columns(client, **values):
        with app.app_context():
            db.session.execute(update(User).filter_by(id=client.user_id).values(**values))
            db.session.commit()

    return update_columns
