from datetime import timedelta

import pytest
import time_machine

from tests.support.chats import get_chat, list_messages, open_chat
from tests.support.sockets import connect_socket, list_events
from tests.support.visits import build_proposal_body, list_visits, post_visit_action, propose_visit


@pytest.fixture
def exact_location(seller, listing):
    home = seller.get(f"/homes/{listing['homeId']}").json
    return {name: home[name] for name in ("address", "lat", "lng")}


def list_locations(client, chat):
    return [visit["location"] for visit in list_visits(client, chat)]


def test_proposal_has_no_location(buyer, seller, chat):
    propose_visit(seller, chat)

    assert list_locations(buyer, chat) == [None]


def test_confirmation_discloses_the_exact_location(buyer, chat, confirmed_visit, exact_location):
    assert list_locations(buyer, chat) == [exact_location]


def test_completed_visit_keeps_the_location(buyer, chat, confirmed_visit, exact_location):
    with time_machine.travel(timedelta(days=3)):
        assert list_locations(buyer, chat) == [exact_location]


def test_other_responses_still_hide_the_address(
    buyer, chat, listing, confirmed_visit, exact_location
):
    public_listing = buyer.get(f"/listings/{listing['id']}").json

    bodies = [public_listing, get_chat(buyer, chat), list_messages(buyer, chat)]
    assert exact_location["address"] not in str(bodies)


def test_another_buyer_gets_no_location(create_buyer, listing, confirmed_visit):
    other_buyer = create_buyer()
    other_chat = open_chat(other_buyer, listing)

    propose_visit(other_buyer, other_chat)

    assert list_locations(other_buyer, other_chat) == [None]


@pytest.mark.parametrize("action", ["cancel", "reschedule"])
def test_closing_the_visit_withdraws_the_location(buyer, seller, chat, confirmed_visit, action):
    post_visit_action(seller, confirmed_visit, action, **build_proposal_body())

    assert not any(list_locations(buyer, chat))


def test_block_withdraws_a_completed_visits_location(app, buyer, seller, chat, confirmed_visit):
    socket = connect_socket(app, buyer.access_token)

    with time_machine.travel(timedelta(days=3)):
        seller.put(f"/chats/{chat['id']}/block")

        assert list_locations(buyer, chat) == [None]
    assert ("invalidate", {"tags": ["visits"]}) in list_events(socket)
