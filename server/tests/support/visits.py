"""Arranges visits through the API."""

from datetime import timedelta
from uuid import uuid4

from soglia.core.clock import get_current_time


def get_future_time(days=2, minutes=0):
    """Return 10:00 UTC in `days` days, plus `minutes`, as the API serializes it."""
    time = get_current_time().replace(hour=10, minute=0) + timedelta(days=days, minutes=minutes)
    return time.strftime("%Y-%m-%dT%H:%M:00Z")


def build_proposal_body(*times, **fields):
    return {"id": str(uuid4()), "times": list(times or [get_future_time()]), **fields}


def post_proposal(client, chat, *times, **fields):
    return client.post(f"/chats/{chat['id']}/visits", json=build_proposal_body(*times, **fields))


def propose_visit(client, chat, *times, **fields):
    response = post_proposal(client, chat, *times, **fields)
    assert response.status_code == 201, response.json
    return response.json


def post_visit_action(client, visit, action, **body):
    """`action` is `confirm`, `reschedule` or `cancel`."""
    return client.post(f"/chats/{visit['threadId']}/visits/{visit['id']}/{action}", json=body)


def post_confirmation(client, visit, start_time=None):
    start_time = start_time or visit["proposedTimes"][0]
    return post_visit_action(client, visit, "confirm", startsAt=start_time)


def book_visit(proposer, invitee, chat, *times):
    response = post_confirmation(invitee, propose_visit(proposer, chat, *times))
    assert response.status_code == 200, response.json
    return response.json


def list_visits(client, chat):
    return client.get(f"/chats/{chat['id']}/visits").json["items"]
