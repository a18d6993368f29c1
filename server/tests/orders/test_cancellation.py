import pytest

from dev.fake_payment_provider import PaymentBehavior
from kickstand.orders.tasks import reconcile_order_payments, retry_card_refunds
from kickstand.payments.attempts import RECONCILIATION_DELAY
from kickstand.payments.models import PaymentAttempt
from tests.helpers import advance_time, read_error, read_field_errors, read_json
from tests.orders.factories import (
    create_paid_order,
    deliver_order,
    get_order,
    get_vehicle_status,
    list_payments,
    post_cancellation,
    post_staff_action,
    record_balance,
)
from tests.vehicles.factories import create_draft_vehicle

REFUNDED_DEPOSIT = [("card_deposit", 50_000), ("card_refund", 50_000)]


@pytest.fixture
async def order(rider, staff):
    return await create_paid_order(rider, staff, price_cents=850_000)


async def test_cancelling_refunds_the_deposit(rider, order):
    order = read_json(await post_cancellation(rider, order))

    assert (order["status"], order["next_step"], list_payments(order)) == ("cancelled", None, REFUNDED_DEPOSIT)


async def test_cancelling_relists_a_sold_vehicle(rider, staff, order):
    await record_balance(staff, order)

    await post_cancellation(rider, order)

    assert await get_vehicle_status(staff, order) == "listed"


async def test_cancelling_archives_a_vehicle_whose_vin_is_in_stock_again(rider, staff, order):
    await record_balance(staff, order)
    await create_draft_vehicle(staff, vin=order["vehicle"]["vin"])

    await post_cancellation(rider, order)

    assert await get_vehicle_status(staff, order) == "archived"


async def test_delivered_order_cannot_be_cancelled(rider, staff, order):
    await deliver_order(staff, order)

    assert read_error(await post_cancellation(rider, order)) == (409, "action_not_allowed")


async def test_staff_cancellation_gives_the_buyer_its_reason(rider, staff, order):
    await post_staff_action(staff, order, "cancel", note="It was damaged in {transit}.")

    bodies = [notification["body"] for notification in read_json(await rider.get("/notifications"))["items"]]
    assert any(body.endswith("It was damaged in {transit}.") for body in bodies)


async def test_transfer_stays_due_until_staff_record_its_refund(rider, staff, order):
    await record_balance(staff, order)

    cancelled_order = read_json(await post_cancellation(rider, order))
    settled_order = read_json(await post_staff_action(staff, order, "refunds", kind="transfer_refund"))

    assert cancelled_order["outstanding_refunds"] == [
        {"kind": "transfer_refund", "amount_cents": 800_000, "is_sent_by_staff": True}
    ]
    assert (settled_order["payment_state"], list_payments(settled_order)[-1]) == (
        "closed",
        ("transfer_refund", 800_000),
    )


async def test_transfer_that_arrives_after_cancellation_goes_back(rider, staff, order):
    await post_cancellation(rider, order)

    order = read_json(await post_staff_action(staff, order, "payments", kind="bank_transfer", amount_cents=800_000))

    assert (order["payment_state"], order["next_step"]["kind"]) == ("refund_due", "send_refund")
    assert await get_vehicle_status(staff, order) == "listed"


async def test_job_leaves_a_declined_card_refund_to_staff(rider, order, providers, context):
    providers.payments.set_behavior(PaymentBehavior.REFUSING)
    await post_cancellation(rider, order)
    providers.payments.set_behavior(PaymentBehavior.NORMAL)

    await retry_card_refunds(context)

    assert [payment.operation for payment in providers.payments.list_succeeded_payments()] == ["charge"]


async def test_job_retries_a_card_refund_that_never_arrived(rider, order, providers, context):
    providers.payments.set_behavior(PaymentBehavior.UNREACHABLE)
    await post_cancellation(rider, order)
    providers.payments.set_behavior(PaymentBehavior.NORMAL)

    await retry_card_refunds(context)

    assert list_payments(await get_order(rider, order)) == REFUNDED_DEPOSIT


async def test_card_refund_that_timed_out_is_sent_once(rider, order, providers, context, database):
    providers.payments.set_behavior(PaymentBehavior.TIMEOUT_AFTER_PAYMENT)
    await post_cancellation(rider, order)
    providers.payments.set_behavior(PaymentBehavior.NORMAL)
    advance_time(database, PaymentAttempt, RECONCILIATION_DELAY)

    await retry_card_refunds(context)
    await reconcile_order_payments(context)

    assert list_payments(await get_order(rider, order)) == REFUNDED_DEPOSIT
    payments = providers.payments.list_succeeded_payments()
    assert sorted(payment.operation for payment in payments) == ["charge", "refund"]


async def test_staff_cannot_record_a_card_refund_that_the_provider_is_sending(rider, staff, order, providers):
    await record_balance(staff, order)
    providers.payments.set_behavior(PaymentBehavior.TIMEOUT_AFTER_PAYMENT)
    await post_cancellation(rider, order)

    response = await post_staff_action(staff, order, "refunds", kind="card_refund")

    assert read_field_errors(response) == {"kind": "refund_not_due"}


async def test_staff_record_a_card_refund_that_the_provider_declined(rider, staff, order, providers):
    providers.payments.set_behavior(PaymentBehavior.REFUSING)
    await post_cancellation(rider, order)

    order = read_json(await post_staff_action(staff, order, "refunds", kind="card_refund"))

    assert list_payments(order) == REFUNDED_DEPOSIT
