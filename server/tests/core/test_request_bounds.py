"""Every string, array and map of a request has a maximum size in `openapi.json`."""

import json

from soglia.core.paths import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())
# A file is bounded by its operation's `max_body_bytes`.
BOUNDED_FORMATS = {"binary", "date", "date-time", "uuid"}


def is_bounded(schema):
    match schema.get("type"):
        case "string":
            has_maximum = bool({"maxLength", "enum", "const"} & schema.keys())
            return has_maximum or schema.get("format") in BOUNDED_FORMATS
        case "array":
            return "maxItems" in schema
        case "object":
            return schema.get("additionalProperties") is False or "maxProperties" in schema
    return True


def find_unbounded_fields(schema, location):
    if "$ref" in schema:
        location = schema["$ref"].rpartition("/")[2]
        schema = DOCUMENT["components"]["schemas"][location]
    if not is_bounded(schema):
        yield location
    for name, field in schema.get("properties", {}).items():
        yield from find_unbounded_fields(field, f"{location}.{name}")
    children = [schema.get(key) for key in ("items", "additionalProperties", "propertyNames")]
    for key in ("allOf", "anyOf", "oneOf", "prefixItems"):
        children += schema.get(key, [])
    for child in children:
        if isinstance(child, dict):
            yield from find_unbounded_fields(child, location)


def list_request_schemas():
    """Path parameters are left out: gunicorn bounds the request line."""
    for operations in DOCUMENT["paths"].values():
        for operation in operations.values():
            for parameter in operation.get("parameters", []):
                if parameter["in"] != "path":
                    yield parameter["schema"], f"{operation['operationId']}.{parameter['name']}"
            for content in operation.get("requestBody", {}).get("content", {}).values():
                yield content["schema"], operation["operationId"]


def test_every_request_field_is_bounded():
    schemas = list(list_request_schemas())

    assert schemas
    assert {name for item in schemas for name in find_unbounded_fields(*item)} == set()


def test_nested_unbounded_string_is_found():
    tags = {"type": "array", "maxItems": 3, "items": {"anyOf": [{"type": "string"}]}}

    assert list(find_unbounded_fields({"properties": {"tags": tags}}, "body")) == ["body.tags"]
