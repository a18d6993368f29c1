"""The steps from the balance to the title."""

from datetime import date, timedelta
from uuid import UUID

from kickstand.core.business_days import get_closing_time, get_operator_date
from kickstand.core.database import DatabaseSession
from kickstand.core.errors import InvalidFieldError
from kickstand.core.formatting import format_date
from kickstand.core.models import get_current_time
from kickstand.core.settings import Settings
from kickstand.offers.trades import collect_trade
from kickstand.orders.actions import check_staff_action, lock_for_buyer_action, lock_for_staff_action
from kickstand.orders.balance import mark_paid_in_full
from kickstand.orders.cancellation import close_order
from kickstand.orders.lifecycle import record_event
from kickstand.orders.models import Order, OrderEventKind, OrderStatus
from kickstand.orders.repayments import update_refund_due
from kickstand.orders.schemas import (
    OrderAction,
    OrderDateRequest,
    OrderDeliveryRequest,
    OrderNoteRequest,
    OrderPaymentRequest,
    OrderReasonRequest,
    StaffOrderAction,
    StaffOrderRequest,
)
from kickstand.orders.service import lock_order
from kickstand.orders.state import load_order_state
from kickstand.payments.ledger import append_ledger_entry
from kickstand.payments.models import LedgerEntry, PaymentKind

MAX_SCHEDULING_PERIOD = timedelta(days=180)

ACTION_BY_PAYMENT_KIND = {
    PaymentKind.BANK_TRANSFER: StaffOrderAction.RECORD_TRANSFER,
    PaymentKind.LENDER_FUNDING: StaffOrderAction.RECORD_FUNDING,
    PaymentKind.SHORTFALL: StaffOrderAction.RECORD_SHORTFALL,
}


async def record_payment(
    session: DatabaseSession, order_id: UUID, request: OrderPaymentRequest, idempotency_key: str
) -> Order:
    """Record money that reached the operator's bank account."""
    async with lock_order(session, order_id) as order:
        state = await load_order_state(session, order)
        if state.has_ledger_entry(request.kind, idempotency_key):
            return order
        check_staff_action(state, ACTION_BY_PAYMENT_KIND[request.kind], request)

        if order.status == OrderStatus.CANCELLED:
            event_kind, owed_cents = OrderEventKind.LATE_PAYMENT_RECEIVED, order.due_cents
        elif request.kind == PaymentKind.SHORTFALL:
            event_kind, owed_cents = OrderEventKind.SHORTFALL_RECEIVED, state.refund.shortfall_cents
        else:
            event_kind, owed_cents = OrderEventKind.PAYMENT_RECEIVED, state.balance_cents
        if request.amount_cents > owed_cents:
            message = f"amount_cents={request.amount_cents} is above the {owed_cents} cents owed"
            raise InvalidFieldError("amount_cents", "amount_above_balance", message)

        entry = LedgerEntry(
            user_id=order.buyer_id,
            subject_id=order.id,
            kind=request.kind,
            amount_cents=request.amount_cents,
            idempotency_key=idempotency_key,
        )
        await append_ledger_entry(session, entry)
        if event_kind == OrderEventKind.PAYMENT_RECEIVED and request.amount_cents == owed_cents:
            await mark_paid_in_full(session, order)
        await update_refund_due(session, order)
        await record_event(session, order, event_kind, amount_cents=request.amount_cents)
    return order


async def extend_balance(
    session: DatabaseSession, settings: Settings, order_id: UUID, request: OrderDateRequest
) -> Order:
    async with lock_for_staff_action(session, order_id, StaffOrderAction.EXTEND_BALANCE, request) as order:
        _check_upcoming_date(request.date, settings)
        balance_due_at = get_closing_time(request.date, settings)
        if order.balance_due_at and balance_due_at <= order.balance_due_at:
            raise InvalidFieldError("date", "date_not_later", f"date={request.date} is not after balance_due_at")
        order.balance_due_at = balance_due_at
        order.is_balance_reminder_sent = False
        await record_event(session, order, OrderEventKind.BALANCE_EXTENDED, note=format_date(request.date))
    return order


async def start_paperwork(session: DatabaseSession, order_id: UUID, request: StaffOrderRequest) -> Order:
    async with lock_for_staff_action(session, order_id, StaffOrderAction.START_PAPERWORK, request) as order:
        await record_event(session, order, OrderEventKind.PAPERWORK_STARTED)
    return order


async def schedule_delivery(
    session: DatabaseSession, settings: Settings, order_id: UUID, request: OrderDateRequest
) -> Order:
    async with lock_for_staff_action(session, order_id, StaffOrderAction.SCHEDULE_DELIVERY, request) as order:
        _check_upcoming_date(request.date, settings)
        order.delivery_date = request.date
        await record_event(session, order, OrderEventKind.DELIVERY_SCHEDULED, note=format_date(request.date))
    return order


async def record_delivery(
    session: DatabaseSession, settings: Settings, order_id: UUID, request: OrderDeliveryRequest
) -> Order:
    """Start the guarantee, and collect the trade-in, which releases its lien payoff and its excess."""
    async with lock_for_staff_action(session, order_id, StaffOrderAction.RECORD_DELIVERY, request) as order:
        if order.trade_offer_id:
            if not request.is_trade_collected:
                message = f"trade_offer_id={order.trade_offer_id} must pass inspection and be collected"
                raise InvalidFieldError("is_trade_collected", "trade_not_collected", message)
            await collect_trade(session, settings, order.trade_offer_id, order.excess_payout_cents)
        order.delivered_at = get_current_time()
        order.delivery_reading = request.reading
        await record_event(session, order, OrderEventKind.DELIVERED)
    return order


async def fail_trade_inspection(session: DatabaseSession, order_id: UUID, request: OrderReasonRequest) -> Order:
    async with lock_for_staff_action(session, order_id, StaffOrderAction.FAIL_TRADE_INSPECTION, request) as order:
        await close_order(session, order, OrderEventKind.TRADE_FAILED_INSPECTION, request.note)
    return order


async def cancel_order_as_staff(session: DatabaseSession, order_id: UUID, request: OrderReasonRequest) -> Order:
    async with lock_for_staff_action(session, order_id, StaffOrderAction.CANCEL, request) as order:
        await close_order(session, order, OrderEventKind.CANCELLED, request.note)
    return order


async def record_title_sent(session: DatabaseSession, order_id: UUID, request: OrderNoteRequest) -> Order:
    async with lock_for_staff_action(session, order_id, StaffOrderAction.RECORD_TITLE_SENT, request) as order:
        order.title_sent_at = get_current_time()
        await record_event(session, order, OrderEventKind.TITLE_SENT, note=request.note)
    return order


async def record_title_received(session: DatabaseSession, order_id: UUID, request: StaffOrderRequest) -> Order:
    async with lock_for_staff_action(session, order_id, StaffOrderAction.RECORD_TITLE_RECEIVED, request) as order:
        await _mark_title_received(session, order)
    return order


async def confirm_title(session: DatabaseSession, settings: Settings, order_id: UUID) -> Order:
    async with lock_for_buyer_action(session, settings, order_id, OrderAction.CONFIRM_TITLE) as order:
        await _mark_title_received(session, order)
    return order


async def _mark_title_received(session: DatabaseSession, order: Order) -> None:
    order.title_received_at = get_current_time()
    await record_event(session, order, OrderEventKind.TITLE_RECEIVED)


def _check_upcoming_date(day: date, settings: Settings) -> None:
    today = get_operator_date(get_current_time(), settings)
    if not today <= day <= today + MAX_SCHEDULING_PERIOD:
        message = f"date={day} is not within {MAX_SCHEDULING_PERIOD.days} days from {today}"
        raise InvalidFieldError("date", "date_out_of_range", message)
