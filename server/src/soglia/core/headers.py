"""Headers that every response carries."""

import logging
from http import HTTPStatus
from secrets import token_hex

from flask import Response, request

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "Soglia-Request-Id"


def add_common_headers(response: Response) -> Response:
    """The request id also tells the app that a response is not a proxy's or a captive portal's."""
    request_id = token_hex(6)
    response.headers[REQUEST_ID_HEADER] = request_id
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-store")
    if response.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.error("Request %s failed: %s %s", request_id, request.method, request.url_rule)
    return response
