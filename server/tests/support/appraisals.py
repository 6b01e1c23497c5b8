"""Runs paid appraisals through the API."""

from tests.support.ai_jobs import run_job


def appraise_home(client, home):
    """Return the finished job."""
    return run_job(client, "/ai/appraisal", home, expected_cost=3)


def get_report(client, valuation, language="en"):
    path = f"/homes/{valuation['homeId']}/valuations/{valuation['id']}/report"
    return client.get(path, query_string={"language": language})
