"""The precondition of every action. A reply lists the actions that pass, and a request is checked against the same."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from kickstand.core.database import DatabaseSession
from kickstand.core.errors import ConflictError
from kickstand.core.models import get_current_time
from kickstand.core.payment_provider import PaymentStatus
from kickstand.core.settings import Settings
from kickstand.orders.guarantee import is_guarantee_open
from kickstand.orders.lifecycle import AWAITING_BALANCE_STATUSES, UNDELIVERED_STATUSES
from kickstand.orders.models import Order, OrderStatus
from kickstand.orders.schemas import OrderAction, StaffOrderAction, StaffOrderRequest
from kickstand.orders.service import is_reservation_overdue, lock_order
from kickstand.orders.state import OrderState, load_order_state


def list_buyer_actions(state: OrderState, settings: Settings) -> list[OrderAction]:
    order = state.order
    is_delivered = order.status == OrderStatus.DELIVERED
    is_payable = (
        order.status == OrderStatus.PENDING_PAYMENT
        and not is_reservation_overdue(order)
        and state.deposit_status != PaymentStatus.PENDING
    )
    preconditions = {
        OrderAction.PAY_DEPOSIT: is_payable,
        OrderAction.SELECT_FINANCING: is_payable,
        OrderAction.CANCEL: order.status in UNDELIVERED_STATUSES,
        OrderAction.CONFIRM_TITLE: is_delivered and order.title_sent_at is not None and not order.title_received_at,
        OrderAction.REQUEST_REFUND: is_delivered and is_guarantee_open(order, settings, get_current_time()),
        OrderAction.WITHDRAW_REFUND: order.status == OrderStatus.REFUND_REQUESTED,
    }
    return [action for action, is_allowed in preconditions.items() if is_allowed]


def list_staff_actions(state: OrderState) -> list[StaffOrderAction]:
    order, status = state.order, state.order.status
    is_cancelled = status == OrderStatus.CANCELLED
    is_balance_due = status in AWAITING_BALANCE_STATUSES and state.balance_cents > 0
    is_ready_for_delivery = status == OrderStatus.PAPERWORK and state.balance_cents == 0 and state.is_trade_ready
    is_title_outstanding = status == OrderStatus.DELIVERED and order.title_received_at is None
    is_refund_requested = status == OrderStatus.REFUND_REQUESTED
    preconditions = {
        StaffOrderAction.RECORD_TRANSFER: (is_balance_due and state.quote is None) or is_cancelled,
        StaffOrderAction.RECORD_FUNDING: (is_balance_due or is_cancelled) and state.is_loan_approved,
        StaffOrderAction.RECORD_SHORTFALL: is_refund_requested and state.refund.shortfall_cents > 0,
        StaffOrderAction.START_PAPERWORK: status == OrderStatus.PAID,
        StaffOrderAction.RECORD_DELIVERY: status == OrderStatus.SCHEDULED,
        StaffOrderAction.SCHEDULE_DELIVERY: is_ready_for_delivery or status == OrderStatus.SCHEDULED,
        StaffOrderAction.RECORD_TITLE_SENT: is_title_outstanding and order.title_sent_at is None,
        StaffOrderAction.RECORD_TITLE_RECEIVED: is_title_outstanding,
        StaffOrderAction.COMPLETE_REFUND: is_refund_requested and state.refund.shortfall_cents == 0,
        StaffOrderAction.RECORD_REFUND: any(refund.is_sent_by_staff for refund in state.outstanding_refunds),
        StaffOrderAction.EXTEND_BALANCE: is_balance_due,
        StaffOrderAction.EDIT_DOCUMENTS: order.address is not None,
        StaffOrderAction.REJECT_REFUND: is_refund_requested,
        StaffOrderAction.FAIL_TRADE_INSPECTION: status == OrderStatus.SCHEDULED and state.trade is not None,
        StaffOrderAction.CANCEL: status in UNDELIVERED_STATUSES,
    }
    return [action for action, is_allowed in preconditions.items() if is_allowed]


def check_buyer_action(state: OrderState, settings: Settings, action: OrderAction) -> None:
    if action in list_buyer_actions(state, settings):
        return
    order = state.order
    message = f"action='{action}' is not allowed for order_id={order.id} in status '{order.status}'"
    if action in {OrderAction.PAY_DEPOSIT, OrderAction.SELECT_FINANCING}:
        if order.status == OrderStatus.CANCELLED or is_reservation_overdue(order):
            raise ConflictError("reservation_expired", message)
        if state.deposit_status == PaymentStatus.PENDING:
            raise ConflictError("payment_in_progress", message)
    if action == OrderAction.REQUEST_REFUND and order.status == OrderStatus.DELIVERED:
        raise ConflictError("guarantee_ended", message)
    raise ConflictError("action_not_allowed", message)


def check_staff_action(state: OrderState, action: StaffOrderAction, request: StaffOrderRequest) -> None:
    order = state.order
    if request.expected_version not in {None, order.version}:
        raise ConflictError("order_changed", f"expected_version={request.expected_version} is not {order.version}")
    if action not in list_staff_actions(state):
        message = f"action='{action}' is not allowed for order_id={order.id} in status '{order.status}'"
        raise ConflictError("action_not_allowed", message)


@asynccontextmanager
async def lock_for_buyer_action(
    session: DatabaseSession, settings: Settings, order_id: UUID, action: OrderAction
) -> AsyncIterator[Order]:
    async with lock_order(session, order_id) as order:
        check_buyer_action(await load_order_state(session, order), settings, action)
        yield order


@asynccontextmanager
async def lock_for_staff_action(
    session: DatabaseSession, order_id: UUID, action: StaffOrderAction, request: StaffOrderRequest
) -> AsyncIterator[Order]:
    async with lock_order(session, order_id) as order:
        check_staff_action(await load_order_state(session, order), action, request)
        yield order
