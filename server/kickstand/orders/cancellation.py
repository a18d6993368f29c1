"""Ending an order before delivery."""

from uuid import UUID

from kickstand.core.database import DatabaseSession
from kickstand.core.models import get_current_time
from kickstand.financing.quotes import release_quote
from kickstand.offers.trades import release_trade, return_trade_for_revision
from kickstand.orders.lifecycle import record_event
from kickstand.orders.models import Order, OrderEventKind
from kickstand.orders.repayments import update_refund_due
from kickstand.orders.service import get_order, is_reservation_overdue, lock_order
from kickstand.orders.stock import restock_vehicle
from kickstand.vehicles.models import VehicleStatus


async def close_order(session: DatabaseSession, order: Order, kind: OrderEventKind, note: str = "") -> None:
    """Cancel a locked order, and release its vehicle, trade-in and quote. `send_card_refund` returns its deposit."""
    await record_event(session, order, kind, note=note)
    order.closed_at = get_current_time()
    order.balance_due_at = None
    await restock_vehicle(session, order.vehicle_id, VehicleStatus.LISTED)
    if order.trade_offer_id and kind == OrderEventKind.TRADE_FAILED_INSPECTION:
        await return_trade_for_revision(session, order.trade_offer_id)
    elif order.trade_offer_id:
        await release_trade(session, order.trade_offer_id)
    if order.finance_quote_id:
        await release_quote(session, order.finance_quote_id)
    await update_refund_due(session, order)


async def cancel_order(session: DatabaseSession, order_id: UUID) -> Order:
    async with lock_order(session, order_id) as order:
        await close_order(session, order, OrderEventKind.CANCELLED)
    return order


async def expire_reservation(session: DatabaseSession, order_id: UUID) -> Order:
    """Cancel the order if it is still unpaid and overdue once it is locked."""
    async with lock_order(session, order_id) as order:
        if is_reservation_overdue(order):
            await close_order(session, order, OrderEventKind.EXPIRED)
    return order


async def get_current_order(session: DatabaseSession, order_id: UUID) -> Order:
    """Read an order, ending an overdue reservation first, so that it does not wait for the job."""
    order = await get_order(session, order_id)
    return await expire_reservation(session, order_id) if is_reservation_overdue(order) else order
