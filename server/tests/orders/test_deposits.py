import asyncio
from datetime import timedelta

import pytest

from dev.fake_payment_provider import DECLINED_CARD_NUMBER, PaymentBehavior
from kickstand.orders.deposits import MAX_DECLINED_CARD_COUNT
from kickstand.orders.models import Order
from kickstand.orders.tasks import reconcile_order_payments
from kickstand.payments.attempts import RECONCILIATION_DELAY
from kickstand.payments.models import PaymentAttempt
from tests.helpers import advance_time, read_error, read_field_errors, read_json
from tests.orders.factories import create_unpaid_order, get_order, get_vehicle_status, list_payments, post_deposit


@pytest.fixture
async def order(rider, staff):
    return await create_unpaid_order(rider, staff, price_cents=850_000)


@pytest.fixture
def reconcile_payments(database, context, providers):
    async def run_job():
        providers.payments.set_behavior(PaymentBehavior.NORMAL)
        advance_time(database, PaymentAttempt, RECONCILIATION_DELAY)
        await reconcile_order_payments(context)

    return run_job


async def test_deposit_leaves_the_balance_to_send(rider, order):
    order = read_json(await post_deposit(rider, order))

    assert (order["status"], order["payment_state"], order["balance_cents"]) == ("paid", "deposit_paid", 800_000)
    assert order["next_step"] == {"kind": "send_balance", "actor": "buyer", "due_at": order["balance_due_at"]}
    assert "Routing number" in order["transfer_instructions"]


async def test_deposit_is_the_amount_due_when_that_is_lower(rider, staff):
    order = read_json(await post_deposit(rider, await create_unpaid_order(rider, staff, price_cents=30_000)))

    assert list_payments(order) == [("card_deposit", 30_000)]
    assert (order["payment_state"], await get_vehicle_status(staff, order)) == ("paid_in_full", "sold")


async def test_deposit_notifies_the_buyer(rider, order):
    await post_deposit(rider, order)

    notification = read_json(await rider.get("/notifications"))["items"][0]
    assert notification["title"] == f"Deposit paid · {order['number']}"
    assert "$500 for your 2019 Yamaha MT-09" in notification["body"]


async def test_card_number_is_accepted_with_spaces(rider, order):
    assert read_json(await post_deposit(rider, order, number="4242 4242 4242 4242"))["status"] == "paid"


@pytest.mark.parametrize(
    ("card", "expected_errors"),
    [
        ({"number": "4242424242424241"}, {"number": "invalid_card_number"}),
        ({"expiry_year": 2020}, {"expiry_month": "card_expired"}),
        ({"security_code": "12"}, {"security_code": "string_pattern_mismatch"}),
    ],
)
async def test_invalid_card_names_its_field(rider, order, card, expected_errors):
    assert read_field_errors(await post_deposit(rider, order, **card)) == expected_errors


async def test_declined_card_keeps_the_reservation(rider, order):
    response = await post_deposit(rider, order, number=DECLINED_CARD_NUMBER)

    order = await get_order(rider, order)
    assert read_error(response) == (402, "card_declined")
    assert (order["status"], order["was_deposit_declined"]) == ("pending_payment", True)


async def test_another_card_pays_after_a_decline(rider, order):
    await post_deposit(rider, order, number=DECLINED_CARD_NUMBER)

    assert list_payments(read_json(await post_deposit(rider, order))) == [("card_deposit", 50_000)]


async def test_declined_cards_are_limited(rider, order):
    for _ in range(MAX_DECLINED_CARD_COUNT):
        await post_deposit(rider, order, number=DECLINED_CARD_NUMBER)

    assert read_error(await post_deposit(rider, order)) == (429, "too_many_declines")


async def test_retry_with_the_same_key_charges_once(rider, order, providers):
    responses = [await post_deposit(rider, order, "same-key") for _ in range(2)]

    assert [read_json(response)["status"] for response in responses] == ["paid", "paid"]
    assert len(providers.payments.list_succeeded_payments()) == 1


async def test_concurrent_cards_charge_once(rider, order, providers):
    responses = await asyncio.gather(*(post_deposit(rider, order) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]
    assert len(providers.payments.list_succeeded_payments()) == 1


async def test_unreachable_provider_allows_a_retry_with_the_same_key(rider, order, providers):
    providers.payments.set_behavior(PaymentBehavior.UNREACHABLE)
    assert read_error(await post_deposit(rider, order, "same-key")) == (503, "payment_unavailable")

    providers.payments.set_behavior(PaymentBehavior.NORMAL)
    assert read_json(await post_deposit(rider, order, "same-key"))["status"] == "paid"


async def test_timeout_blocks_a_second_card(rider, order, providers):
    providers.payments.set_behavior(PaymentBehavior.TIMEOUT_AFTER_PAYMENT)

    order = read_json(await post_deposit(rider, order))

    assert (order["next_step"]["kind"], order["allowed_actions"]) == ("confirm_payment", ["cancel"])
    assert read_error(await post_deposit(rider, order)) == (409, "payment_in_progress")


async def test_job_confirms_a_charge_that_timed_out(rider, order, providers, reconcile_payments):
    providers.payments.set_behavior(PaymentBehavior.TIMEOUT_AFTER_PAYMENT)
    await post_deposit(rider, order)

    await reconcile_payments()

    order = await get_order(rider, order)
    assert (order["status"], list_payments(order)) == ("paid", [("card_deposit", 50_000)])


async def test_job_reopens_payment_when_the_charge_never_arrived(rider, order, providers, reconcile_payments):
    providers.payments.set_behavior(PaymentBehavior.TIMEOUT_BEFORE_PAYMENT)
    await post_deposit(rider, order)

    await reconcile_payments()

    assert "pay_deposit" in (await get_order(rider, order))["allowed_actions"]


async def test_charge_that_lands_after_expiry_is_refunded(rider, order, providers, database, reconcile_payments):
    providers.payments.set_behavior(PaymentBehavior.TIMEOUT_AFTER_PAYMENT)
    await post_deposit(rider, order)
    advance_time(database, Order, timedelta(minutes=30))

    await reconcile_payments()

    order = await get_order(rider, order)
    assert (order["status"], list_payments(order)) == ("cancelled", [("card_deposit", 50_000), ("card_refund", 50_000)])


async def test_overdue_reservation_is_not_charged(rider, order, providers, database):
    advance_time(database, Order, timedelta(minutes=30))

    assert read_error(await post_deposit(rider, order)) == (409, "reservation_expired")
    assert providers.payments.list_succeeded_payments() == []


async def test_other_user_cannot_pay_the_deposit(other_rider, order):
    assert read_error(await post_deposit(other_rider, order)) == (404, "order_not_found")
