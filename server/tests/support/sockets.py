"""In-process Socket.IO clients."""

from soglia.core.realtime import socketio


def connect_socket(app, token):
    return socketio.test_client(app, auth={"token": token})


def list_events(socket):
    return [(event["name"], *event["args"]) for event in socket.get_received()]
