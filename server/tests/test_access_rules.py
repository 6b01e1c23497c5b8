"""Calls every operation as each kind of user. A new one needs a request in `support/operations`."""

import re

import pytest

from soglia.accounts.models import PassportStatus, Role
from soglia.core.clock import get_current_time
from tests.support.database import dump_rows
from tests.support.homes import create_home
from tests.support.operations import build_request, list_operations
from tests.support.populated_account import BUYER_TEXT, PRIVATE_TEXT
from tests.support.vault import generate_key, set_up_vault

OPERATIONS = list_operations()

PUBLIC_OPERATION_NAMES = {
    "get_health",
    "get_sign_in_methods",
    "request_sign_in_code",
    "verify_sign_in_code",
    "list_cities",
    "list_zones",
    "get_zone",
    "get_tax_rates",
    "compose_spoken_estimate",
    "get_map_features",
    "get_map_glyphs",
    "get_map_style",
    "get_map_tile",
    "get_listing_photo",
}
PUBLISHED_LISTING_OPERATION_NAMES = {
    "get_listing",
    "get_listing_match",
    "create_favourite",
    "update_favourite",
    "delete_favourite",
    "open_chat",
}
RECIPIENT_OPERATION_NAMES = {"get_document_share", "get_shared_document_content", "create_report"}


@pytest.fixture
def ids(populated_account):
    return populated_account.ids


@pytest.fixture
def create_stranger(create_client):
    """A stranger meets every precondition but ownership: coins, verification and vault keys."""

    def create_eligible_client(**user_fields):
        stranger = create_client(50, passport_status=PassportStatus.VERIFIED, **user_fields)
        stranger.public_key = set_up_vault(stranger)["publicKey"]
        return stranger

    return create_eligible_client


def call_operation(client, operation, ids):
    public_key = getattr(client, "public_key", generate_key())
    return client.open(**build_request(operation, ids, public_key), buffered=True)


def find_unexpected_statuses(client, operations, ids, expected_statuses):
    assert operations
    statuses = {item.name: call_operation(client, item, ids).status_code for item in operations}
    return {name: status for name, status in statuses.items() if status not in expected_statuses}


def list_private_operations(ids):
    """Return the user operations whose path or body names a record in `ids`."""
    return [
        operation
        for operation in OPERATIONS
        if operation.access == "user"
        and operation.name not in PUBLISHED_LISTING_OPERATION_NAMES
        and re.search("|".join(ids.values()), str(build_request(operation, ids, "")))
    ]


def test_each_flask_route_declares_an_access_rule(app):
    """Only `endpoint`, which requires an access rule, adds a route to `openapi.json`."""
    routes = {
        (method, re.sub(r"<(?:[^>]+:)?(\w+)>", r"{\1}", rule.rule))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == {(operation.method, operation.path) for operation in OPERATIONS}


def test_only_the_listed_operations_are_public():
    assert {item.name for item in OPERATIONS if item.access == "public"} == PUBLIC_OPERATION_NAMES


def test_anonymous_user_gets_401(anonymous_client, ids):
    operations = [operation for operation in OPERATIONS if operation.access != "public"]

    assert find_unexpected_statuses(anonymous_client, operations, ids, {401}) == {}


@pytest.mark.parametrize(
    "user_fields",
    [{}, {"role": Role.MODERATOR, "suspended_at": get_current_time()}],
    ids=["user", "suspended moderator"],
)
def test_non_moderator_gets_403(create_stranger, ids, user_fields):
    operations = [
        operation
        for operation in OPERATIONS
        if operation.access == "moderator" or operation.path.startswith("/moderation/")
    ]

    assert find_unexpected_statuses(create_stranger(**user_fields), operations, ids, {403}) == {}


@pytest.mark.parametrize("role", Role)
def test_stranger_gets_404_and_changes_nothing(app, create_stranger, ids, role):
    stranger = create_stranger(role=role)
    previous_rows = dump_rows(app)

    assert find_unexpected_statuses(stranger, list_private_operations(ids), ids, {404}) == {}
    assert dump_rows(app) == previous_rows


def test_stranger_gets_404_for_child_records_under_their_own_home(create_stranger, ids):
    stranger = create_stranger()
    mixed_ids = {**ids, "home_id": create_home(stranger)["id"]}
    operations = [
        operation
        for operation in OPERATIONS
        if "{home_id}" in operation.path
        and (operation.path.count("{") > 1 or operation.method == "POST")
    ]

    assert find_unexpected_statuses(stranger, operations, mixed_ids, {404}) == {}


def test_other_operations_send_a_stranger_nothing_private(create_stranger, ids):
    private_operations = list_private_operations(ids)
    private_pattern = "|".join([PRIVATE_TEXT, BUYER_TEXT, ids["home_id"]]).encode()

    for operation in OPERATIONS:
        if operation not in private_operations:
            response = call_operation(create_stranger(), operation, ids)
            assert response.status_code not in {415, 422, 500}, operation.name
            assert not re.search(private_pattern, response.data), operation.name


def test_private_requests_are_valid_for_the_entitled_user(populated_account, ids):
    """Without this control, a wrong id in a request would pass as a stranger's 404."""
    # Reads come first, and a deletion after those of its children.
    operations = sorted(
        list_private_operations(ids),
        key=lambda item: (
            item.name == "sign_out_device",
            item.method == "DELETE",
            item.method != "GET",
            -len(item.path),
        ),
    )
    received = [item for item in operations if item.name in RECIPIENT_OPERATION_NAMES]
    owned = [item for item in operations if item not in received]

    assert find_unexpected_statuses(populated_account.buyer, received, ids, {200, 204}) == {}
    assert (
        find_unexpected_statuses(populated_account.owner, owned, ids, {200, 201, 202, 204, 409})
        == {}
    )
