"""Large public JSON bodies that are serialized and compressed once and sent many times."""

import gzip
from dataclasses import dataclass
from hashlib import sha256

from flask import Response, request

from soglia.core.schemas import ResponseSchema


@dataclass(frozen=True)
class PreparedJson:
    body: bytes
    gzipped_body: bytes
    etag: str

    def build_response(self) -> Response:
        """Answer 304 to a matching `If-None-Match`. The ETag is weak, so encodings share it."""
        response = Response(self.body, mimetype="application/json")
        if request.accept_encodings["gzip"]:
            response.set_data(self.gzipped_body)
            response.content_encoding = "gzip"
        response.set_etag(self.etag, weak=True)
        response.headers["Cache-Control"] = "public, no-cache"
        response.make_conditional(request)
        return response


def prepare_json(content: ResponseSchema) -> PreparedJson:
    body = content.model_dump_json().encode()
    return PreparedJson(body, gzip.compress(body), sha256(body).hexdigest())
