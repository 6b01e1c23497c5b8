from datetime import UTC, datetime

import pytest
import time_machine

from tests.support.sign_in import SignInClient


@pytest.fixture
def sign_in(app):
    return SignInClient(app)


@pytest.fixture
def clock():
    with time_machine.travel(datetime(2026, 6, 1, 9, tzinfo=UTC), tick=False) as frozen_clock:
        yield frozen_clock
