"""The work on orders. Each step and deadline is the one that the buyer sees on the order."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from typing import TypeVar
from uuid import UUID

from sqlmodel import col, select

from kickstand.core.database import DatabaseSession
from kickstand.core.models import get_current_time
from kickstand.core.settings import Settings
from kickstand.financing.models import LenderQuote, QuoteStatus
from kickstand.offers.models import OfferRequest
from kickstand.offers.trades import build_trade_in
from kickstand.orders.models import IS_OPEN, Order, OrderStatus
from kickstand.orders.next_step import find_next_step
from kickstand.orders.schemas import OrderActor, OrderStepKind
from kickstand.orders.state import OrderState
from kickstand.payments.models import LedgerEntry, Payment, PaymentAttempt, PaymentKind
from kickstand.work_queue.limits import MAX_RECORDS_PER_SOURCE
from kickstand.work_queue.schemas import WorkItem, WorkKind, WorkTarget
from kickstand.work_queue.subject_items import build_subject_item

PaymentT = TypeVar("PaymentT", bound=Payment)

WORK_KIND_BY_STEP = {
    OrderStepKind.FUND_LOAN: WorkKind.RECORD_FUNDING,
    OrderStepKind.SEND_BALANCE: WorkKind.COLLECT_BALANCE,
    OrderStepKind.SEND_TRADE_PAPERWORK: WorkKind.COLLECT_TRADE_PAPERWORK,
    OrderStepKind.START_PAPERWORK: WorkKind.START_PAPERWORK,
    OrderStepKind.SCHEDULE_DELIVERY: WorkKind.SCHEDULE_DELIVERY,
    OrderStepKind.DELIVER: WorkKind.DELIVER,
    OrderStepKind.SEND_TITLE: WorkKind.SEND_TITLE,
    OrderStepKind.CONFIRM_TITLE: WorkKind.TRACE_TITLE,
    OrderStepKind.PAY_SHORTFALL: WorkKind.COLLECT_SHORTFALL,
    OrderStepKind.REVIEW_REFUND: WorkKind.REVIEW_REFUND,
    OrderStepKind.SEND_REFUND: WorkKind.SEND_REFUND,
}


async def list_order_items(session: DatabaseSession, settings: Settings) -> list[WorkItem]:
    return [item for state in await _load_open_order_states(session) for item in _generate_items(state, settings)]


async def _load_open_order_states(session: DatabaseSession) -> list[OrderState]:
    """Load the states in five queries. An unpaid order is left out, because it expires without staff."""
    statement = select(Order).where(IS_OPEN, Order.status != OrderStatus.PENDING_PAYMENT)
    orders = (await session.exec(statement.order_by(col(Order.created_at)).limit(MAX_RECORDS_PER_SOURCE))).all()
    order_ids = [order.id for order in orders]
    refund_due_order_ids = [order.id for order in orders if order.is_refund_due]

    offers = select(OfferRequest).where(col(OfferRequest.id).in_({order.trade_offer_id for order in orders}))
    quotes = select(LenderQuote).where(col(LenderQuote.id).in_({order.finance_quote_id for order in orders}))
    entries = select(LedgerEntry).where(col(LedgerEntry.subject_id).in_(order_ids))
    refund_attempts = (
        select(PaymentAttempt)
        .where(col(PaymentAttempt.subject_id).in_(refund_due_order_ids), PaymentAttempt.kind == PaymentKind.CARD_REFUND)
        .order_by(col(PaymentAttempt.created_at))
    )
    trades_by_id = {offer.id: build_trade_in(offer) for offer in await session.exec(offers)}
    quotes_by_id = {quote.id: quote for quote in await session.exec(quotes)}
    entries_by_order_id = _group_by_subject(await session.exec(entries))
    refund_attempts_by_order_id = _group_by_subject(await session.exec(refund_attempts))
    return [
        OrderState(
            order=order,
            trade=trades_by_id[order.trade_offer_id] if order.trade_offer_id else None,
            quote=quotes_by_id[order.finance_quote_id] if order.finance_quote_id else None,
            ledger_entries=entries_by_order_id[order.id],
            refund_attempts=refund_attempts_by_order_id[order.id],
        )
        for order in orders
    ]


def _group_by_subject(payments: Iterable[PaymentT]) -> defaultdict[UUID, list[PaymentT]]:
    payments_by_subject_id = defaultdict(list)
    for payment in payments:
        payments_by_subject_id[payment.subject_id].append(payment)
    return payments_by_subject_id


def _generate_items(state: OrderState, settings: Settings) -> Iterator[WorkItem]:
    order, quote = state.order, state.quote
    # A decision can be recorded while the order's next step is still the buyer's.
    if quote and quote.status == QuoteStatus.SELECTED and order.balance_due_at:
        item = build_subject_item(order, WorkKind.RECORD_LOAN_DECISION, order.balance_due_at)
        yield item.model_copy(update={"target_type": WorkTarget.LOAN, "target_id": quote.id})

    step = find_next_step(state, settings)
    if step is None or step.due_at is None or step.kind not in WORK_KIND_BY_STEP:
        return
    if step.actor == OrderActor.BUYER and step.due_at > get_current_time():
        return
    kind = WORK_KIND_BY_STEP[step.kind]
    amount_cents = _find_amount_cents(state, kind)
    # The amount of a refund is 0 when the provider returns all of it to the card.
    if amount_cents != 0:
        yield build_subject_item(order, kind, step.due_at, amount_cents)


def _find_amount_cents(state: OrderState, kind: WorkKind) -> int | None:
    match kind:
        case WorkKind.COLLECT_BALANCE | WorkKind.RECORD_FUNDING:
            return state.balance_cents
        case WorkKind.COLLECT_SHORTFALL:
            return state.refund.shortfall_cents
        case WorkKind.SEND_REFUND:
            return sum(refund.amount_cents for refund in state.outstanding_refunds if refund.is_sent_by_staff)
    return None
