"""Who acts next on an order, and by when."""

from datetime import datetime, timedelta

from kickstand.core.business_days import calculate_deadline, get_closing_time
from kickstand.core.payment_provider import PaymentStatus
from kickstand.core.settings import Settings
from kickstand.orders.models import OrderStatus
from kickstand.orders.schemas import OrderActor, OrderNextStep, OrderStepKind
from kickstand.orders.state import OrderState

STEP_BUSINESS_DAYS = 3
TITLE_MAIL_BUSINESS_DAYS = 7
TITLE_TRANSFER_PERIOD = timedelta(days=30)

ACTOR_BY_STEP = {
    OrderStepKind.PAY_DEPOSIT: OrderActor.BUYER,
    OrderStepKind.CONFIRM_PAYMENT: OrderActor.SYSTEM,
    OrderStepKind.DECIDE_LOAN: OrderActor.LENDER,
    OrderStepKind.FUND_LOAN: OrderActor.LENDER,
    OrderStepKind.SEND_BALANCE: OrderActor.BUYER,
    OrderStepKind.SEND_TRADE_PAPERWORK: OrderActor.BUYER,
    OrderStepKind.START_PAPERWORK: OrderActor.STAFF,
    OrderStepKind.SCHEDULE_DELIVERY: OrderActor.STAFF,
    OrderStepKind.DELIVER: OrderActor.STAFF,
    OrderStepKind.SEND_TITLE: OrderActor.STAFF,
    OrderStepKind.CONFIRM_TITLE: OrderActor.BUYER,
    OrderStepKind.PAY_SHORTFALL: OrderActor.BUYER,
    OrderStepKind.REVIEW_REFUND: OrderActor.STAFF,
    OrderStepKind.SEND_REFUND: OrderActor.STAFF,
}


def find_next_step(state: OrderState, settings: Settings) -> OrderNextStep | None:
    kind = _find_step_kind(state)
    if kind is None:
        return None
    return OrderNextStep(kind=kind, actor=ACTOR_BY_STEP[kind], due_at=_find_due_time(state, kind, settings))


def _find_step_kind(state: OrderState) -> OrderStepKind | None:
    order = state.order
    if state.deposit_status == PaymentStatus.PENDING:
        return OrderStepKind.CONFIRM_PAYMENT
    if order.is_refund_due:
        return OrderStepKind.SEND_REFUND
    match order.status:
        case OrderStatus.PENDING_PAYMENT:
            return OrderStepKind.PAY_DEPOSIT
        case OrderStatus.PAID | OrderStatus.PAPERWORK:
            return _find_step_before_scheduling(state)
        case OrderStatus.SCHEDULED:
            return OrderStepKind.DELIVER
        case OrderStatus.DELIVERED if order.title_received_at is None:
            return OrderStepKind.CONFIRM_TITLE if order.title_sent_at else OrderStepKind.SEND_TITLE
        case OrderStatus.REFUND_REQUESTED:
            return OrderStepKind.PAY_SHORTFALL if state.refund.shortfall_cents else OrderStepKind.REVIEW_REFUND
    return None


def _find_step_before_scheduling(state: OrderState) -> OrderStepKind:
    if state.balance_cents > 0 and state.quote is None:
        return OrderStepKind.SEND_BALANCE
    if not state.is_trade_ready:
        return OrderStepKind.SEND_TRADE_PAPERWORK
    if state.balance_cents > 0:
        return OrderStepKind.FUND_LOAN if state.is_loan_approved else OrderStepKind.DECIDE_LOAN
    return OrderStepKind.START_PAPERWORK if state.order.status == OrderStatus.PAID else OrderStepKind.SCHEDULE_DELIVERY


def _find_due_time(state: OrderState, kind: OrderStepKind, settings: Settings) -> datetime | None:
    order = state.order
    match kind:
        case OrderStepKind.CONFIRM_PAYMENT:
            return None
        case OrderStepKind.PAY_DEPOSIT:
            return order.payment_due_at
        case OrderStepKind.SEND_BALANCE | OrderStepKind.DECIDE_LOAN | OrderStepKind.FUND_LOAN:
            return order.balance_due_at
        case OrderStepKind.DELIVER if order.delivery_date:
            return get_closing_time(order.delivery_date, settings)
        case OrderStepKind.SEND_TITLE if order.delivered_at:
            return order.delivered_at + TITLE_TRANSFER_PERIOD
        case OrderStepKind.CONFIRM_TITLE if order.title_sent_at:
            return calculate_deadline(order.title_sent_at, TITLE_MAIL_BUSINESS_DAYS, settings)
    # Every other step begins with the latest change of status or payment.
    started_at = max([order.status_changed_at, *(entry.created_at for entry in state.ledger_entries)])
    return calculate_deadline(started_at, STEP_BUSINESS_DAYS, settings)
