"""Returning a delivered vehicle under the money-back guarantee."""

from uuid import UUID

from kickstand.core.database import DatabaseSession
from kickstand.core.models import get_current_time
from kickstand.core.settings import Settings
from kickstand.offers.trades import convert_trade_to_sale
from kickstand.orders.actions import lock_for_buyer_action, lock_for_staff_action
from kickstand.orders.guarantee import check_reading_covered
from kickstand.orders.lifecycle import record_event
from kickstand.orders.models import Order, OrderEventKind
from kickstand.orders.repayments import update_refund_due
from kickstand.orders.schemas import (
    OrderAction,
    OrderReadingRequest,
    OrderReasonRequest,
    RefundRequest,
    StaffOrderAction,
)
from kickstand.orders.stock import restock_vehicle
from kickstand.vehicles.models import VehicleStatus


async def request_refund(session: DatabaseSession, settings: Settings, order_id: UUID, request: RefundRequest) -> Order:
    async with lock_for_buyer_action(session, settings, order_id, OrderAction.REQUEST_REFUND) as order:
        check_reading_covered(order, settings, request.reading)
        order.refund_reading = request.reading
        await _record_refund_event(session, order, OrderEventKind.REFUND_REQUESTED, request.note)
    return order


async def withdraw_refund(session: DatabaseSession, settings: Settings, order_id: UUID) -> Order:
    async with lock_for_buyer_action(session, settings, order_id, OrderAction.WITHDRAW_REFUND) as order:
        await _record_refund_event(session, order, OrderEventKind.REFUND_WITHDRAWN)
    return order


async def reject_refund(session: DatabaseSession, order_id: UUID, request: OrderReasonRequest) -> Order:
    async with lock_for_staff_action(session, order_id, StaffOrderAction.REJECT_REFUND, request) as order:
        await _record_refund_event(session, order, OrderEventKind.REFUND_REJECTED, request.note)
    return order


async def complete_refund(
    session: DatabaseSession, settings: Settings, order_id: UUID, request: OrderReadingRequest
) -> Order:
    """Record that staff verified the reading and collected the vehicle. The trade-in becomes a sale."""
    async with lock_for_staff_action(session, order_id, StaffOrderAction.COMPLETE_REFUND, request) as order:
        check_reading_covered(order, settings, request.reading)
        order.refund_reading = request.reading
        order.closed_at = get_current_time()
        await _record_refund_event(session, order, OrderEventKind.REFUNDED)
        await restock_vehicle(session, order.vehicle_id, VehicleStatus.DRAFT)
        if order.trade_offer_id:
            await convert_trade_to_sale(session, settings, order.trade_offer_id, order.trade_credit_cents)
    return order


async def _record_refund_event(session: DatabaseSession, order: Order, kind: OrderEventKind, note: str = "") -> None:
    await record_event(session, order, kind, note=note)
    await update_refund_due(session, order)
