"""Calls every route in the OpenAPI file, with one customer's records, as each kind of caller."""

import json
from uuid import uuid4

import pytest

from dev.settings import SERVER_DIRECTORY
from kickstand.auth.models import Role
from tests.helpers import read_json
from tests.offers.factories import BANK_ACCOUNT, PICKUP_ADDRESS
from tests.orders.factories import APPROVED_CARD, build_idempotency_header

OPERATIONS = {
    operation["operationId"]: (method, path)
    for path, operations in json.loads((SERVER_DIRECTORY / "openapi.json").read_text())["paths"].items()
    for method, operation in operations.items()
}

ADMITTED = "admitted"
REFUSAL_STATUSES = {401, 403, 404}
CALLERS = ["guest", "owner", "other_user", "staff"]

# Each policy is the expected outcome for CALLERS, in order. An admitted request can still fail a business rule.
PUBLIC = (ADMITTED, ADMITTED, ADMITTED, ADMITTED)
SIGNED_IN = (401, ADMITTED, ADMITTED, ADMITTED)
OWNER = (401, ADMITTED, 404, 404)
OWNER_OR_STAFF = (401, ADMITTED, 404, ADMITTED)
PRIVATE_FILE = (404, ADMITTED, 404, ADMITTED)
STAFF = (401, 403, 403, ADMITTED)

# A route under /staff/ has the STAFF policy. Any other route must be listed here.
OPERATION_NAMES_BY_POLICY = {
    PUBLIC: """
        get_health get_readiness get_store_policy request_sign_in_code verify_sign_in_code
        list_vehicles list_vehicle_makes get_vehicle list_content get_content_item
        list_events get_event download_event_calendar list_places get_place download_route_gpx
    """,
    SIGNED_IN: """
        delete_session get_profile update_profile merge_guest_preferences upload_media
        get_account_deletion request_account_deletion withdraw_account_deletion
        list_saved_vehicles list_saved_vehicle_ids save_vehicle unsave_vehicle
        list_saved_searches save_search delete_saved_search get_saved_vehicle_alerts set_saved_vehicle_alert
        preview_order create_order list_orders create_finance_application get_latest_finance_application
        list_offers create_offer list_threads
        list_notifications count_unread_notifications mark_notification_read mark_all_notifications_read
    """,
    OWNER: """
        get_order pay_deposit cancel_order confirm_title request_refund withdraw_refund select_finance_quote
        get_offer accept_offer decline_offer withdraw_offer get_prices_after_trade
        set_offer_bank_account set_offer_pickup_address set_offer_documents
        get_saved_search set_saved_search_alert
    """,
    OWNER_OR_STAFF: """
        get_order_bill_of_sale download_offer_bill_of_sale get_thread list_messages send_message mark_thread_read
    """,
    PRIVATE_FILE: "download_media",
}
POLICIES = {
    **{name: STAFF for name, (_, path) in OPERATIONS.items() if path.startswith("/staff/")},
    **{name: policy for policy, names in OPERATION_NAMES_BY_POLICY.items() for name in names.split()},
}

# Validation precedes the ownership check, so these routes need valid input to reach it.
REQUEST_OPTIONS = {
    "pay_deposit": {"json": APPROVED_CARD},
    "request_refund": {"json": {"reading": 8_250}},
    "select_finance_quote": {"json": {"finance_quote_id": str(uuid4())}},
    "get_prices_after_trade": {"params": {"price_cents": 850_000}},
    "set_offer_bank_account": {"json": BANK_ACCOUNT},
    "set_offer_pickup_address": {"json": PICKUP_ADDRESS},
    "set_offer_documents": {"json": {"doc_keys": ["a" * 32], "identity_doc_keys": ["b" * 32]}},
    "set_saved_search_alert": {"json": {"is_enabled": False}},
    "send_message": {"json": {"id": str(uuid4()), "body": "Hello"}},
}


@pytest.fixture
def call_operation(records, guest, sign_in):
    """Each call has a new session, because some operations end the caller's."""
    logins = {
        "owner": ("rider@example.com", Role.USER),
        "other_user": ("other.rider@example.com", Role.USER),
        "staff": ("staff@example.com", Role.STAFF),
    }

    async def send_request(name, caller):
        method, path = OPERATIONS[name]
        client = guest if caller == "guest" else await sign_in(*logins[caller])
        url = path.format(**records, action="publish", kind="price_drop")
        return await client.request(method, url, headers=build_idempotency_header(), **REQUEST_OPTIONS.get(name, {}))

    return send_request


def get_outcome(response):
    return response.status_code if response.status_code in REFUSAL_STATUSES or response.is_server_error else ADMITTED


def test_every_route_has_a_policy():
    assert POLICIES.keys() == OPERATIONS.keys()


@pytest.mark.parametrize("caller", CALLERS)
async def test_every_route_follows_its_policy(call_operation, caller):
    # Deletions run last, so that the other operations find their records.
    names = sorted(POLICIES, key=lambda name: OPERATIONS[name][0] == "delete")

    outcomes = {name: get_outcome(await call_operation(name, caller)) for name in names}

    assert outcomes == {name: policy[CALLERS.index(caller)] for name, policy in POLICIES.items()}


async def test_no_reply_to_another_user_has_a_private_record(call_operation, records, rider):
    private_values = [records[name] for name in ["order_id", "offer_id", "quote_id", "saved_search_id", "key"]]
    private_values += [records["notification_id"], str(rider.user_id), f'"{rider.email}"']
    names = [name for name, (method, _) in OPERATIONS.items() if method == "get"]

    responses = [await call_operation(name, "other_user") for name in names]

    replies = "".join(response.text for response in responses if response.is_success)
    assert [value for value in private_values if value in replies] == []


async def test_writes_by_another_user_leave_the_records_unchanged(call_operation, records, rider):
    paths = ["/orders/{order_id}", "/offers/{offer_id}", "/threads", "/saved-searches", "/saved-vehicles/ids"]
    paths += ["/notifications", "/account/deletion"]
    expected_replies = [read_json(await rider.get(path.format(**records))) for path in paths]

    for name in [name for name, (method, _) in OPERATIONS.items() if method != "get"]:
        await call_operation(name, "other_user")

    assert [read_json(await rider.get(path.format(**records))) for path in paths] == expected_replies
