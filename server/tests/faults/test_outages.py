"""The worker or the mail server stops, and work accumulates."""

import asyncio
from datetime import timedelta

import pytest

from dev.fake_payment_provider import PaymentBehavior
from kickstand.notifications.models import OutboxEmail
from kickstand.offers.models import Payout
from kickstand.orders import tasks as order_tasks
from kickstand.orders.models import Order
from tests.helpers import advance_time, read_json
from tests.offers.factories import create_inspecting_offer, fetch_offer, post_staff_action
from tests.orders.factories import (
    create_paid_order,
    create_unpaid_order,
    get_order,
    get_vehicle_status,
    list_payments,
    post_cancellation,
    post_deposit,
)

OUTAGE_DURATION = timedelta(hours=1)


@pytest.fixture
async def backlog(rider, other_rider, staff, order, providers, database):
    """An unconfirmed charge on an expired reservation, an unsent refund and an unsent payout."""
    cancelled_order = await create_paid_order(other_rider, staff)
    offer = await create_inspecting_offer(rider, staff)
    providers.payments.set_behavior(PaymentBehavior.TIMEOUT_AFTER_PAYMENT)
    read_json(await post_deposit(rider, order))
    providers.payments.set_behavior(PaymentBehavior.UNREACHABLE)
    read_json(await post_cancellation(other_rider, cancelled_order))
    read_json(await post_staff_action(staff, offer, "pass-inspection"))
    providers.payments.set_behavior(PaymentBehavior.NORMAL)
    advance_time(database, Order, OUTAGE_DURATION)
    database.execute(Payout.__table__.update().values(send_on=Payout.send_on - timedelta(days=7)))
    return order, cancelled_order, offer


async def test_restarted_worker_settles_the_backlog(rider, other_rider, staff, backlog, run_worker):
    expired_order, cancelled_order, offer = backlog

    await run_worker()

    refunded_deposit = [("card_deposit", 50_000), ("card_refund", 50_000)]
    assert list_payments(await get_order(rider, expired_order)) == refunded_deposit
    assert list_payments(await get_order(other_rider, cancelled_order)) == refunded_deposit
    assert await get_vehicle_status(staff, expired_order) == "listed"
    assert (await fetch_offer(rider, offer))["status"] == "paid"


@pytest.mark.usefixtures("backlog")
async def test_two_workers_move_each_payment_once(run_worker, list_provider_operations):
    await asyncio.gather(run_worker(), run_worker())

    assert list_provider_operations() == ["charge", "charge", "payout", "refund", "refund"]


async def test_one_failing_record_does_not_block_the_others(
    other_rider, staff, order, database, monkeypatch, run_worker
):
    other_order = await create_unpaid_order(other_rider, staff)
    advance_time(database, Order, OUTAGE_DURATION)
    expire_reservation = order_tasks.expire_reservation
    attempted_order_ids = []

    async def fail_on_first_order(session, order_id):
        attempted_order_ids.append(order_id)
        if len(attempted_order_ids) == 1:
            raise RuntimeError(f"order_id={order_id} cannot be expired")
        await expire_reservation(session, order_id)

    monkeypatch.setattr(order_tasks, "expire_reservation", fail_on_first_order)

    await run_worker()

    statuses = {await get_vehicle_status(staff, order), await get_vehicle_status(staff, other_order)}
    assert statuses == {"reserved", "listed"}


async def test_payment_during_a_mail_outage_is_emailed_afterwards(
    rider, order, settings, mail_sink, database, run_worker
):
    async with mail_sink.listen(0) as closed_port:
        open_port, settings.smtp_port = settings.smtp_port, closed_port
    assert read_json(await post_deposit(rider, order))["status"] == "paid"
    await run_worker()
    assert not mail_sink.messages

    settings.smtp_port = open_port
    advance_time(database, OutboxEmail, OUTAGE_DURATION)
    await run_worker()

    assert [message["Subject"] for message in mail_sink.messages].count(f"Deposit paid · {order['number']}") == 1
