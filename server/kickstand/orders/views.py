"""The replies that describe orders."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from kickstand.auth.erasure import format_email_for_staff
from kickstand.auth.models import Profile
from kickstand.core.database import DatabaseSession
from kickstand.core.pagination import Keyset, Page, PageQuery, fetch_page
from kickstand.core.payment_provider import PaymentStatus
from kickstand.core.settings import Settings
from kickstand.orders.actions import list_buyer_actions, list_staff_actions
from kickstand.orders.bill_of_sale import has_bill_of_sale
from kickstand.orders.guarantee import build_guarantee, get_reading_unit
from kickstand.orders.models import IS_OPEN, Order, OrderEvent, OrderStatus
from kickstand.orders.next_step import find_next_step
from kickstand.orders.schemas import (
    OrderActor,
    OrderDetail,
    OrderEventLine,
    OrderPaymentState,
    OrderStepKind,
    OrderSummary,
    StaffOrderDetail,
    StaffOrderQuery,
)
from kickstand.orders.service import format_order_number, is_reservation_overdue
from kickstand.orders.state import OrderState, load_order_state

NEWEST_FIRST = Keyset(col(Order.created_at), col(Order.id), is_descending=True)
OLDEST_FIRST = Keyset(col(Order.created_at), col(Order.id))
SELECT_EVENTS = (
    select(OrderEvent).where(OrderEvent.order_id == bindparam("order_id")).order_by(col(OrderEvent.created_at))
)

BANK_TRANSFER_STEPS = {OrderStepKind.SEND_BALANCE, OrderStepKind.PAY_SHORTFALL}


async def list_buyer_orders(session: DatabaseSession, buyer_id: UUID, query: PageQuery) -> Page[OrderSummary]:
    statement = select(Order).where(Order.buyer_id == buyer_id)
    return await fetch_page(session, statement, NEWEST_FIRST, query, build_order_summary)


async def list_staff_orders(session: DatabaseSession, query: StaffOrderQuery) -> Page[OrderSummary]:
    if query.number is not None:
        statement, keyset = select(Order).where(Order.number == query.number), NEWEST_FIRST
    elif query.status is not None:
        statement, keyset = select(Order).where(Order.status == query.status), NEWEST_FIRST
    else:
        statement, keyset = select(Order).where(IS_OPEN), OLDEST_FIRST
    return await fetch_page(session, statement, keyset, query, build_order_summary)


async def load_order_detail(session: DatabaseSession, settings: Settings, order: Order) -> OrderDetail:
    return build_order_detail(await load_order_state(session, order), await _list_events(session, order), settings)


async def load_staff_order_detail(session: DatabaseSession, settings: Settings, order: Order) -> StaffOrderDetail:
    state = await load_order_state(session, order)
    events = await _list_events(session, order)
    user_ids = {order.buyer_id, *(event.actor_id for event in events if event.actor_id)}
    emails = await session.exec(select(Profile.id, Profile.email).where(col(Profile.id).in_(user_ids)))
    return StaffOrderDetail(
        **dict(build_order_detail(state, events, settings)),
        staff_actions=list_staff_actions(state),
        emails_by_user_id={user_id: format_email_for_staff(email) for user_id, email in emails},
    )


def build_order_detail(state: OrderState, events: Sequence[OrderEvent], settings: Settings) -> OrderDetail:
    order = state.order
    next_step = find_next_step(state, settings)
    is_transfer_expected = next_step is not None and next_step.kind in BANK_TRANSFER_STEPS
    detail_fields = {
        "trade": state.trade,
        "finance_quote": state.quote,
        "balance_cents": state.balance_cents,
        "was_deposit_declined": state.deposit_status == PaymentStatus.DECLINED,
        "transfer_instructions": settings.transfer_instructions if is_transfer_expected else None,
        "payments": state.ledger_entries,
        "events": [OrderEventLine(**event.model_dump(), actor=_get_actor(order, event)) for event in events],
        "next_step": next_step,
        "allowed_actions": list_buyer_actions(state, settings),
        "has_bill_of_sale": has_bill_of_sale(order),
        "reading_unit": get_reading_unit(order),
        "guarantee_days": settings.guarantee_days,
        "guarantee": build_guarantee(order, settings),
        "refund": state.refund,
        "outstanding_refunds": state.outstanding_refunds,
    }
    return OrderDetail.model_validate(_build_summary_fields(order) | detail_fields)


def build_order_summary(order: Order) -> OrderSummary:
    return OrderSummary.model_validate(_build_summary_fields(order))


def _build_summary_fields(order: Order) -> dict[str, object]:
    return order.model_dump() | {
        "number": format_order_number(order),
        # An overdue reservation has ended even if the expiry job has not run.
        "status": OrderStatus.CANCELLED if is_reservation_overdue(order) else order.status,
        "payment_state": _get_payment_state(order),
        "buyer_name": order.address["name"] if order.address else None,
    }


def _get_payment_state(order: Order) -> OrderPaymentState:
    if order.is_refund_due:
        return OrderPaymentState.REFUND_DUE
    if order.closed_at or is_reservation_overdue(order):
        return OrderPaymentState.CLOSED
    if order.status == OrderStatus.PENDING_PAYMENT:
        return OrderPaymentState.UNPAID
    if order.balance_due_at is None:
        return OrderPaymentState.PAID_IN_FULL
    return OrderPaymentState.FINANCING_SELECTED if order.finance_quote_id else OrderPaymentState.DEPOSIT_PAID


def _get_actor(order: Order, event: OrderEvent) -> OrderActor:
    if event.actor_id is None:
        return OrderActor.SYSTEM
    return OrderActor.BUYER if event.actor_id == order.buyer_id else OrderActor.STAFF


async def _list_events(session: DatabaseSession, order: Order) -> Sequence[OrderEvent]:
    return (await session.exec(SELECT_EVENTS, params={"order_id": order.id})).all()
