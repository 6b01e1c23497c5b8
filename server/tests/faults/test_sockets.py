"""Socket.IO across two server processes."""

import resource

import pytest

from soglia.accounts.models import PassportStatus
from tests.support.chats import open_chat, send_message
from tests.support.listings import create_published_listing
from tests.support.processes import wait_until
from tests.support.websockets import DISCONNECT_PACKET

pytestmark = pytest.mark.faults

CHAT_COUNT = 10
SOCKETS_PER_USER = 50
MESSAGES_PER_CHAT = 4
CLIENT_FILE_DESCRIPTOR_LIMIT = 4096
ALERTS_INVALIDATION = {"tags": ["alerts"]}


@pytest.fixture
def raised_file_descriptor_limit():
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (CLIENT_FILE_DESCRIPTOR_LIMIT, hard_limit))
    yield
    resource.setrlimit(resource.RLIMIT_NOFILE, (soft_limit, hard_limit))


def test_event_reaches_a_socket_of_another_process(deployment, client, web_client, open_sockets):
    [socket] = open_sockets((deployment.second_web, client))

    web_client.post("/alerts/read")

    wait_until(lambda: socket.list_payloads("invalidate"), "the event arrives")
    assert socket.list_payloads("invalidate") == [ALERTS_INVALIDATION]


def test_revocation_disconnects_a_socket_of_another_process(
    deployment, client, web_client, open_sockets
):
    [socket] = open_sockets((deployment.second_web, client))

    web_client.post("/auth/sign-out")

    wait_until(lambda: socket.has_packet(DISCONNECT_PACKET), "the socket is disconnected")


def test_socket_revoked_during_a_redis_outage_is_closed(
    deployment, client, web_client, open_sockets
):
    [socket] = open_sockets((deployment.second_web, client))
    deployment.redis.kill()

    assert web_client.post("/auth/sign-out").status_code == 204
    deployment.redis.ensure_running()

    wait_until(lambda: not socket.is_open(), "the socket is closed")


def test_events_cross_processes_again_after_a_redis_restart(
    deployment, client, web_client, open_sockets
):
    pairs = [(deployment.second_web, client), (deployment.web, client)]
    old_sockets = open_sockets(*pairs)
    deployment.redis.kill()
    deployment.redis.ensure_running()
    wait_until(lambda: not any(socket.is_open() for socket in old_sockets), "both resubscribe")
    socket, _ = open_sockets(*pairs)

    web_client.post("/alerts/read")

    wait_until(lambda: socket.list_payloads("invalidate"), "the event arrives")


def test_thousand_sockets_receive_each_of_their_messages_once(
    deployment, create_client, raised_file_descriptor_limit, open_sockets
):
    servers = [deployment.web, deployment.second_web]
    sockets_by_user, expected_ids_by_user, chats = {}, {}, []
    for _ in range(CHAT_COUNT):
        seller, buyer = create_client(), create_client(passport_status=PassportStatus.VERIFIED)
        chats.append((open_chat(buyer, create_published_listing(seller)), buyer, seller))
    for _, *users in chats:
        for user in users:
            pairs = [(servers[index % 2], user) for index in range(SOCKETS_PER_USER)]
            sockets_by_user[user] = open_sockets(*pairs)
    sockets = [socket for user_sockets in sockets_by_user.values() for socket in user_sockets]

    for chat, buyer, seller in chats:
        senders = [servers[0].create_client(buyer), servers[1].create_client(seller)]
        ids = [send_message(senders[index % 2], chat)["id"] for index in range(MESSAGES_PER_CHAT)]
        expected_ids_by_user[buyer] = expected_ids_by_user[seller] = sorted(ids)
    # A server's events arrive in order, so any duplicate precedes its last event.
    for user in sockets_by_user:
        for server in servers:
            server.create_client(user).post("/alerts/read")
    wait_until(
        lambda: min(count_alert_invalidations(socket) for socket in sockets) >= len(servers),
        "every socket has the last event of both servers",
    )

    assert len(sockets) == 1000
    for user, user_sockets in sockets_by_user.items():
        for socket in user_sockets:
            ids = sorted(message["id"] for message in socket.list_payloads("chatMessage"))
            assert ids == expected_ids_by_user[user]


def count_alert_invalidations(socket):
    return socket.list_payloads("invalidate").count(ALERTS_INVALIDATION)
