"""Covering the amount due: a first payment or a loan, then the balance. Callers hold `lock_order`."""

from datetime import timedelta
from uuid import UUID

from kickstand.core.business_days import calculate_deadline
from kickstand.core.database import DatabaseSession
from kickstand.core.models import get_current_time
from kickstand.core.settings import Settings
from kickstand.financing.quotes import claim_quote
from kickstand.orders.cancellation import close_order
from kickstand.orders.lifecycle import record_event
from kickstand.orders.models import Order, OrderEventKind
from kickstand.orders.service import is_reservation_overdue
from kickstand.orders.stock import mark_vehicle_sold

BALANCE_BUSINESS_DAYS = 3
PAYMENT_EXTENSION_AFTER_DECLINE = timedelta(hours=24)


async def mark_order_paid(
    session: DatabaseSession, settings: Settings, order: Order, kind: OrderEventKind, paid_cents: int | None = None
) -> None:
    """End the reservation's countdown, and start the balance's if any remains after `paid_cents`."""
    if order.due_cents == (paid_cents or 0):
        await mark_paid_in_full(session, order)
    else:
        order.balance_due_at = calculate_deadline(get_current_time(), BALANCE_BUSINESS_DAYS, settings)
        order.is_balance_reminder_sent = False
    await record_event(session, order, kind, amount_cents=paid_cents)


async def mark_paid_in_full(session: DatabaseSession, order: Order) -> None:
    order.balance_due_at = None
    await mark_vehicle_sold(session, order.vehicle_id)


async def attach_finance_quote(session: DatabaseSession, settings: Settings, order: Order, quote_id: UUID) -> None:
    await claim_quote(session, quote_id, buyer_id=order.buyer_id, order_id=order.id, due_cents=order.due_cents)
    order.finance_quote_id = quote_id
    await mark_order_paid(session, settings, order, OrderEventKind.FINANCING_SELECTED)


async def detach_declined_quote(session: DatabaseSession, order: Order) -> None:
    """Make the order unpaid again. Only the first decline moves `payment_due_at`, so a later one can end the order."""
    order.finance_quote_id = None
    order.balance_due_at = None
    if order.payment_extended_at is None:
        order.payment_extended_at = get_current_time()
        order.payment_due_at = order.payment_extended_at + PAYMENT_EXTENSION_AFTER_DECLINE
    await record_event(session, order, OrderEventKind.FINANCING_DECLINED)
    if is_reservation_overdue(order):
        await close_order(session, order, OrderEventKind.EXPIRED)
