import pytest

from tests.chats.conftest import buyer, chat, create_buyer, listing, seller
from tests.support.sales import start_sale

__all__ = ["buyer", "chat", "create_buyer", "listing", "seller"]


@pytest.fixture
def sale(seller, buyer, chat):
    return start_sale(seller, buyer, chat)
