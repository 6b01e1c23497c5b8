"""Reports and moderators' decisions through the API."""


def post_report(client, kind, target_id, **fields):
    body = {"kind": kind, "targetId": str(target_id), "reason": "scam", **fields}
    return client.post("/reports", json=body)


def get_queues(moderator):
    response = moderator.get("/moderation/queues")
    assert response.status_code == 200, response.json
    return response.json


def post_decision(moderator, queue_name, case, action, **fields):
    if "heldAt" in case:
        fields["heldAt"] = case["heldAt"]
    path = f"/moderation/{queue_name}/{case['id']}/decision"
    return moderator.post(path, json={"action": action, **fields})


def decide_oldest_case(moderator, queue_name, action, **fields):
    case = get_queues(moderator)[queue_name][0]
    response = post_decision(moderator, queue_name, case, action, **fields)
    assert response.status_code == 204, response.json


def list_alert_payloads(client):
    return [alert["payload"] for alert in client.get("/alerts").json["items"]]


def list_audit_entries(moderator):
    return moderator.get("/moderation/audit-log").json["items"]
