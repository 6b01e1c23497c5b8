"""The liveness route for load balancers and the app's reachability check."""

from typing import Literal

from flask import Blueprint
from sqlalchemy import select

from soglia.core.database import db
from soglia.core.endpoint import Access, endpoint
from soglia.core.schemas import ResponseSchema

blueprint = Blueprint("health", __name__)


class HealthResponse(ResponseSchema):
    status: Literal["ok"] = "ok"


@blueprint.get("/health")
@endpoint(Access.PUBLIC)
def get_health() -> HealthResponse:
    """Confirm that the server reaches its database."""
    db.session.execute(select(1))
    return HealthResponse()
