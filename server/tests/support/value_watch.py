"""Runs the daily check and reads its alerts."""

IN_ZONE_B1 = {"address": "Via della Libertà 1", "lat": 40.005, "lng": 15.005}
IN_ZONE_B2 = {"address": "Corso XX Settembre 83", "lat": 40.005, "lng": 15.015}
IN_ZONE_B3 = {"address": "Via Alta 2", "lat": 40.005, "lng": 15.025}


def revalue_homes(app):
    return app.test_cli_runner().invoke(args=["revalue-homes"], catch_exceptions=False).output


def list_alerts(client):
    return client.get("/alerts").json["items"]
