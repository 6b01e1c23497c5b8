import pytest
from sqlalchemy import select

from dev.demo.loading import load_demo_account
from soglia.core.clock import get_current_date
from soglia.core.database import db
from soglia.expenses.models import Bill
from soglia.homes.models import Home


@pytest.fixture(autouse=True)
def demo_account(sample_rome, app, monkeypatch, tmp_path):
    monkeypatch.setenv("CITY_DATA_DIRECTORY", str(tmp_path))
    with app.app_context():
        load_demo_account()
        yield


def list_homes():
    return db.session.scalars(select(Home).order_by(Home.created_at)).all()


def test_both_homes_are_valued():
    assert [home.valuation is not None for home in list_homes()] == [True, True]


def test_the_first_home_has_a_variable_rate():
    assert len(list_homes()[0].mortgage.rate_changes) == 4


def test_the_bills_end_with_the_last_complete_month():
    last_date = max(db.session.scalars(select(Bill.period_end)))

    assert (get_current_date().replace(day=1) - last_date).days == 1


def test_a_second_load_adds_nothing():
    load_demo_account()

    assert len(list_homes()) == 2
