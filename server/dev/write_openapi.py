"""Writes `openapi.json` from the routes and schemas: `python -m dev.write_openapi`."""

import json

from dev.app import create_app
from soglia.core.openapi import build_openapi_document
from soglia.core.paths import SERVER_DIRECTORY

if __name__ == "__main__":
    with create_app().app_context():
        document = json.dumps(build_openapi_document(), indent=2, sort_keys=True)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{document}\n", encoding="utf-8")
