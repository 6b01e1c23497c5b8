"""A Socket.IO client for a real server. It reads packets only when polled."""

import json
from contextlib import suppress

from simple_websocket import Client, ConnectionClosed

PING_PACKET, PONG_PACKET = "2", "3"
CONNECT_PACKET, DISCONNECT_PACKET, EVENT_PACKET = "40", "41", "42"


class RecordingSocket:
    def __init__(self, server, user):
        url = f"ws://{server.address}/socket.io/?EIO=4&transport=websocket"
        self.websocket = Client.connect(url)
        self.websocket.send(CONNECT_PACKET + json.dumps({"token": user.access_token}))
        self.packets = []

    def poll_packets(self):
        with suppress(ConnectionClosed):
            while (packet := self.websocket.receive(timeout=0)) is not None:
                self.packets.append(packet)
                if packet == PING_PACKET:
                    self.websocket.send(PONG_PACKET)
        return self.packets

    def has_packet(self, prefix):
        return any(packet.startswith(prefix) for packet in self.poll_packets())

    def list_payloads(self, event_name):
        prefix = f'{EVENT_PACKET}["{event_name}"'
        packets = [packet for packet in self.poll_packets() if packet.startswith(prefix)]
        return [json.loads(packet.removeprefix(EVENT_PACKET))[1] for packet in packets]

    def is_open(self):
        self.poll_packets()
        return self.websocket.connected

    def close(self):
        with suppress(ConnectionClosed):
            self.websocket.close()
