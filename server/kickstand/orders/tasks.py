"""Each job takes one transaction per order, so that it holds one lock at a time."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.sql import ColumnExpressionArgument
from sqlmodel import col, select

from kickstand.core.context import AppContext, PeriodicJob, isolate_failure
from kickstand.core.models import get_current_time
from kickstand.orders.cancellation import expire_reservation
from kickstand.orders.deposits import settle_deposit
from kickstand.orders.lifecycle import record_event
from kickstand.orders.models import IS_UNPAID, Order, OrderEventKind
from kickstand.orders.repayments import send_card_refund, settle_card_refund
from kickstand.orders.service import lock_order
from kickstand.orders.state import load_order_state
from kickstand.payments.attempts import fetch_attempt_result, list_stale_attempts
from kickstand.payments.models import PaymentKind


async def expire_reservations(context: AppContext) -> None:
    for order_id in await _list_order_ids(context, IS_UNPAID, col(Order.payment_due_at) <= get_current_time()):
        with isolate_failure(order_id):
            async with context.open_system_session() as session:
                await expire_reservation(session, order_id)


async def reconcile_order_payments(context: AppContext) -> None:
    async with context.open_system_session() as session:
        attempts = await list_stale_attempts(session, [PaymentKind.CARD_DEPOSIT, PaymentKind.CARD_REFUND])
    for attempt in attempts:
        with isolate_failure(attempt.subject_id):
            result = await fetch_attempt_result(context.providers.payments, attempt)
            async with context.open_system_session() as session:
                if attempt.kind == PaymentKind.CARD_DEPOSIT:
                    await settle_deposit(session, context, attempt, result)
                else:
                    await settle_card_refund(session, attempt, result)


async def retry_card_refunds(context: AppContext) -> None:
    for order_id in await _list_order_ids(context, col(Order.is_refund_due), col(Order.payment_ref).is_not(None)):
        with isolate_failure(order_id):
            async with context.open_system_session() as session:
                await send_card_refund(session, context.providers.payments, order_id)


async def send_balance_reminders(context: AppContext) -> None:
    now = get_current_time()
    conditions = [col(Order.balance_due_at) <= now, ~col(Order.is_balance_reminder_sent)]
    for order_id in await _list_order_ids(context, *conditions):
        with isolate_failure(order_id):
            async with context.open_system_session() as session, lock_order(session, order_id) as order:
                if order.balance_due_at and order.balance_due_at <= now and not order.is_balance_reminder_sent:
                    order.is_balance_reminder_sent = True
                    balance_cents = (await load_order_state(session, order)).balance_cents
                    await record_event(session, order, OrderEventKind.BALANCE_OVERDUE, amount_cents=balance_cents)


async def _list_order_ids(context: AppContext, *conditions: ColumnExpressionArgument[bool]) -> list[UUID]:
    async with context.open_system_session() as session:
        return list(await session.exec(select(Order.id).where(*conditions)))


PERIODIC_JOBS = [
    PeriodicJob(expire_reservations, timedelta(seconds=30)),
    PeriodicJob(reconcile_order_payments, timedelta(seconds=15)),
    PeriodicJob(retry_card_refunds, timedelta(minutes=30)),
    PeriodicJob(send_balance_reminders, timedelta(minutes=15)),
]
