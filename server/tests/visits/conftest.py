import pytest

from tests.chats.conftest import buyer, chat, create_buyer, listing, seller, update_user
from tests.support.visits import book_visit, propose_visit

__all__ = ["buyer", "chat", "create_buyer", "listing", "seller", "update_user"]


@pytest.fixture
def proposal(buyer, chat):
    return propose_visit(buyer, chat)


@pytest.fixture
def confirmed_visit(buyer, seller, chat):
    return book_visit(buyer, seller, chat)
