import pytest

from tests.support.processes import (
    DISCONNECT_PACKET,
    EVENT_PACKET,
    TIMEOUT_SECONDS,
    send_post_request,
)

pytestmark = pytest.mark.faults


def test_event_reaches_a_socket_of_another_process(client, server_addresses, first_server_socket):
    send_post_request(client, server_addresses[1], "/alerts/read")

    packet = first_server_socket.receive(TIMEOUT_SECONDS)
    assert packet == EVENT_PACKET + '["invalidate",{"tags":["alerts"]}]'


def test_revocation_disconnects_a_socket_of_another_process(
    client, server_addresses, first_server_socket
):
    send_post_request(client, server_addresses[1], "/auth/sign-out")

    assert first_server_socket.receive(TIMEOUT_SECONDS) == DISCONNECT_PACKET
