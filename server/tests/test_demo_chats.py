import pytest
from sqlalchemy import func, select

from dev.demo.chats import load_demo_chats
from dev.demo.loading import load_demo_account
from dev.demo.market import load_demo_market
from dev.demo.moderation import load_demo_moderation
from soglia.accounts.models import Role
from soglia.chats.models import ChatThread
from soglia.core.database import db
from soglia.sales.models import Offer
from soglia.visits.models import Visit


@pytest.fixture(autouse=True)
def demo_chats(sample_rome, app, monkeypatch, tmp_path):
    monkeypatch.setenv("CITY_DATA_DIRECTORY", str(tmp_path))
    with app.app_context():
        load_demo_account()
        load_demo_market(listing_count=2)
        load_demo_chats()


def test_each_conversation_is_loaded_once(app):
    with app.app_context():
        load_demo_chats()

        assert db.session.scalar(select(func.count(ChatThread.id))) == 4


def test_visits_are_completed_confirmed_and_proposed(app):
    with app.app_context():
        visits = db.session.scalars(select(Visit).order_by(Visit.created_at))

        assert [visit.status for visit in visits] == ["completed", "confirmed", "proposed"]


def test_sellers_counter_offer_is_open(app):
    with app.app_context():
        offers = db.session.scalars(select(Offer).order_by(Offer.amount_eur))

        assert [(offer.author, offer.status) for offer in offers] == [
            ("buyer", "countered"),
            ("seller", "open"),
        ]


def test_each_moderation_queue_has_one_case_after_two_loads(app, create_client):
    with app.app_context():
        load_demo_moderation()
        load_demo_moderation()

    queues = create_client(role=Role.MODERATOR).get("/moderation/queues").json

    assert [len(queues[name]) for name in ("passports", "reports", "listings")] == [1, 1, 1]
