"""Sends Schemathesis's valid and invalid requests to the app, in process, about real records."""

from collections import Counter
from functools import partial
from io import BytesIO
from random import Random
from types import SimpleNamespace

import pytest
import schemathesis
from hypothesis import Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.errors import FailureGroup
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from soglia.accounts.models import Role
from soglia.core.paths import SERVER_DIRECTORY
from tests.support.chats import open_chat
from tests.support.fuzzing import build_fuzz_settings
from tests.support.listings import create_published_listing
from tests.support.operations import build_request, list_operations
from tests.support.sales import build_offer_body, start_sale
from tests.support.snapshots import take_snapshot

pytestmark = pytest.mark.faults

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
RESPONSE_CHECKS = [content_type_conformance, response_schema_conformance]
BODY_ARGUMENT_NAMES = {"application/json": "json", "multipart/form-data": "data"}
FUZZ_SETTINGS = build_fuzz_settings(2, phases=[Phase.generate])
MAX_PATH_ONLY_CASE_COUNT = 8
GENERATED_PATH_PROBABILITY = 0.5
WRITES_PER_RESTORE = 5
# A generated value of these would stop every request at a 404 or a 409.
REFERENCE_FIELD_NAMES = {"homeId", "listingId", "targetId", "publicKey", "expectedCost"}


@pytest.fixture
def account(app, populated_account, create_client, tmp_path, monkeypatch):
    """The populated account, with an open offer, a sale in progress and a moderator."""
    monkeypatch.setattr(app.extensions["settings"], "requests_per_minute", 1_000_000)
    owner, buyer, ids = populated_account.owner, populated_account.buyer, populated_account.ids
    sale_chat = open_chat(owner, create_published_listing(buyer))
    sale = start_sale(buyer, owner, sale_chat)
    offer = build_offer_body()
    assert buyer.post(f"/chats/{ids['thread_id']}/offers", json=offer).status_code < 300
    moderator = create_client(role=Role.MODERATOR)
    with take_snapshot(app, tmp_path / "snapshot") as restore_snapshot:
        yield SimpleNamespace(
            users=[owner, owner, buyer],
            moderator=moderator,
            ids={**ids, "offer_id": offer["id"]},
            sale_ids={**ids, "thread_id": sale_chat["id"], "sale_id": sale["id"]},
            public_key=owner.get("/vault/keys").json["publicKey"],
            restore_snapshot=restore_snapshot,
        )


def generate_cases(operation):
    schema_operation = SCHEMA[operation.path][operation.method]
    modes, fuzz_settings = [GenerationMode.POSITIVE], FUZZ_SETTINGS
    if operation.content_type or schema_operation.query:
        modes.append(GenerationMode.NEGATIVE)
    elif fuzz_settings.max_examples > MAX_PATH_ONLY_CASE_COUNT:
        fuzz_settings = settings(fuzz_settings, max_examples=MAX_PATH_ONLY_CASE_COUNT)
    cases = []

    @fuzz_settings
    @given(st.one_of([schema_operation.as_strategy(mode) for mode in modes]))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def overlay_fields(generator, valid_fields, generated_fields):
    """Put some generated fields into a valid request, so that they meet no other refusal."""
    if not isinstance(generated_fields, dict):
        return valid_fields
    names = generator.sample(
        sorted(generated_fields), min(len(generated_fields), generator.randint(1, 3))
    )
    return (valid_fields or {}) | {
        name: generated_fields[name] for name in names if name not in REFERENCE_FIELD_NAMES
    }


def encode_form_value(value):
    if isinstance(value, tuple):
        return value
    content = getattr(value, "data", value)
    return (BytesIO(content), "file") if isinstance(content, bytes) else str(content)


def build_fuzzed_request(case, operation, account, select_fields):
    """`select_fields(valid_fields, generated_fields)` gives the query and the body."""
    ids = account.sale_ids if "{sale_id}" in operation.path else account.ids
    request = build_request(operation, ids, account.public_key)
    if case.query:
        request["query_string"] = select_fields(request["query_string"], case.query)
    if name := BODY_ARGUMENT_NAMES.get(operation.content_type):
        if isinstance(case.body, dict | list | str | int | float):
            request[name] = select_fields(request[name], case.body)
        if name == "data":
            fields = request[name] if isinstance(request[name], dict) else {}
            request[name] = {key: encode_form_value(value) for key, value in fields.items()}
            request["content_type"] = operation.content_type
    return request


def build_requests(case, operation, account, generator):
    """Return the case as generated, and two mixtures of it with a valid request."""
    selectors = [lambda _valid, generated: generated, *[partial(overlay_fields, generator)] * 2]
    requests = [build_fuzzed_request(case, operation, account, item) for item in selectors]
    if case.path_parameters and generator.random() < GENERATED_PATH_PROBABILITY:
        requests[0]["path"] = operation.path.format(**case.path_parameters)
    return requests


def find_violation(case, response):
    if response.status_code >= 500:
        return "server error"
    declared_statuses = case.operation.definition.raw["responses"]
    # The `default` response describes errors only.
    if response.status_code < 400 and str(response.status_code) not in declared_statuses:
        return "undeclared status"
    try:
        case.validate_response(response, checks=RESPONSE_CHECKS)
    except FailureGroup as failures:
        return "; ".join(map(str, failures.exceptions))
    return None


def fuzz_operation(operation, account, violations):
    """Append to `violations`, and return the number of responses by status."""
    status_counts = Counter()
    clients = [account.moderator] if operation.access == "moderator" else account.users

    generator = Random(operation.name)
    write_count = 0
    for case in generate_cases(operation):
        for request in build_requests(case, operation, account, generator):
            response = generator.choice(clients).open(**request, buffered=True)
            status = response.status_code
            status_counts[status] += 1
            if violation := find_violation(case, response):
                violations.append(f"{operation.name}: {status}, {violation}: {request}")
                print(violations[-1])
            write_count += operation.method != "GET" and status < 400
            if write_count == WRITES_PER_RESTORE:
                account.restore_snapshot()
                write_count = 0
    if write_count:
        account.restore_snapshot()
    return status_counts


@pytest.mark.parametrize("method", ["GET", "POST", "PUT", "PATCH", "DELETE"])
def test_every_response_conforms_to_the_document(account, method):
    operations = [operation for operation in list_operations() if operation.method == method]
    status_counts, violations, unreached_names = Counter(), [], []

    for operation in operations:
        operation_counts = fuzz_operation(operation, account, violations)
        print(operation.name, dict(sorted(operation_counts.items())))
        status_counts += operation_counts
        if operation_counts.keys() <= {401, 404}:
            unreached_names.append(operation.name)

    print(f"{status_counts.total()} {method} requests: {dict(sorted(status_counts.items()))}")
    assert not violations, "\n".join(violations)
    # Requests that all stopped at the access check or a missing record would prove nothing.
    assert len(unreached_names) < len(operations) / 4
