"""A marker SSN, card number and bank account number must appear in no table, log or reply."""

import logging

import pytest
from sqlalchemy import text

from dev.fake_lender_provider import LenderMode
from dev.fake_payment_provider import PaymentBehavior
from tests.financing.factories import build_application_body
from tests.helpers import read_json
from tests.offers.factories import BANK_ACCOUNT, create_accepted_offer
from tests.orders.factories import post_deposit, post_order

MARKER_SSN = "587-31-9264"
MARKER_CARD_NUMBER = "5555 5555 5555 4444"
MARKER_ACCOUNT_NUMBER = "7391 5082 6417"


@pytest.fixture
def find_leaks(database, caplog):
    """Return a function that names where a marker appears, as it was typed or as bare digits."""
    caplog.set_level(logging.DEBUG)

    def list_leaking_sources(marker, response):
        tables = database.scalars(text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")).all()
        sources = {table: str(database.scalars(text(f"SELECT t::text FROM {table} t")).all()) for table in tables}
        sources |= {"log": caplog.text, "reply": f"{response.headers} {response.text}"}
        digits = "".join(filter(str.isdigit, marker))
        return [name for name, content in sources.items() if marker in content or digits in content]

    return list_leaking_sources


async def test_scan_finds_a_marker_in_a_stored_field(rider, vehicle, find_leaks):
    response = await rider.post("/finance-applications", json=build_application_body(vehicle, legal_name=MARKER_SSN))

    assert find_leaks(MARKER_SSN, response) == ["finance_applications"]


@pytest.mark.parametrize(
    ("mode", "overrides", "expected_status"),
    [
        (LenderMode.NORMAL, {}, 201),
        (LenderMode.NORMAL, {"income_cents": -1}, 422),
        (LenderMode.NORMAL, {"ssn": f"{MARKER_SSN}0"}, 422),
        (LenderMode.REFUSING, {}, 422),
        (LenderMode.UNREACHABLE, {}, 503),
    ],
)
async def test_ssn_does_not_leak(rider, vehicle, providers, find_leaks, mode, overrides, expected_status):
    providers.lenders.mode = mode
    body = build_application_body(vehicle, ssn=MARKER_SSN) | overrides

    response = await rider.post("/finance-applications", json=body)

    assert response.status_code == expected_status
    assert find_leaks(MARKER_SSN, response) == []


@pytest.mark.parametrize(
    ("behavior", "overrides", "expected_status"),
    [
        (PaymentBehavior.NORMAL, {}, 200),
        (PaymentBehavior.NORMAL, {"expiry_month": 13}, 422),
        (PaymentBehavior.NORMAL, {"number": f"{MARKER_CARD_NUMBER}x"}, 422),
        (PaymentBehavior.REFUSING, {}, 402),
        (PaymentBehavior.UNREACHABLE, {}, 503),
        (PaymentBehavior.TIMEOUT_AFTER_PAYMENT, {}, 200),
    ],
)
async def test_card_number_does_not_leak(rider, vehicle, providers, find_leaks, behavior, overrides, expected_status):
    order = read_json(await post_order(rider, vehicle))
    providers.payments.set_behavior(behavior)

    response = await post_deposit(rider, order, **{"number": MARKER_CARD_NUMBER} | overrides)

    assert response.status_code == expected_status
    assert find_leaks(MARKER_CARD_NUMBER, response) == []


@pytest.mark.parametrize(
    ("behavior", "overrides", "expected_status"),
    [
        (PaymentBehavior.NORMAL, {}, 200),
        (PaymentBehavior.NORMAL, {"routing_number": "123"}, 422),
        (PaymentBehavior.NORMAL, {"account_number": f"{MARKER_ACCOUNT_NUMBER}x"}, 422),
        (PaymentBehavior.REFUSING, {}, 422),
        (PaymentBehavior.UNREACHABLE, {}, 503),
    ],
)
async def test_account_number_does_not_leak(rider, staff, providers, find_leaks, behavior, overrides, expected_status):
    offer = await create_accepted_offer(rider, staff)
    providers.payments.set_behavior(behavior)
    body = BANK_ACCOUNT | {"account_number": MARKER_ACCOUNT_NUMBER} | overrides

    response = await rider.put(f"/offers/{offer['id']}/bank-account", json=body)

    assert response.status_code == expected_status
    assert find_leaks(MARKER_ACCOUNT_NUMBER, response) == []
