"""Charging the card deposit."""

from uuid import UUID

from kickstand.core.context import AppContext
from kickstand.core.database import DatabaseSession
from kickstand.core.errors import PaymentRequiredError, RateLimitError, UnavailableError
from kickstand.core.payment_provider import Card, PaymentResult, PaymentStatus
from kickstand.orders.actions import check_buyer_action
from kickstand.orders.balance import mark_order_paid
from kickstand.orders.cancellation import close_order
from kickstand.orders.lifecycle import publish_order_change, record_event
from kickstand.orders.models import Order, OrderEventKind, OrderStatus
from kickstand.orders.repayments import send_card_refund, update_refund_due
from kickstand.orders.schemas import OrderAction
from kickstand.orders.service import is_reservation_overdue, lock_order
from kickstand.orders.state import OrderState
from kickstand.payments.attempts import call_provider, create_attempt, list_attempts, resolve_attempt
from kickstand.payments.models import PaymentAttempt, PaymentKind

MAX_DECLINED_CARD_COUNT = 10


async def pay_deposit(
    session: DatabaseSession, context: AppContext, order_id: UUID, card: Card, idempotency_key: str
) -> Order:
    """Charge the card once. If the outcome is unknown, the order stays unpaid with a pending attempt."""
    async with lock_order(session, order_id) as order:
        attempts = await list_attempts(session, order_id, PaymentKind.CARD_DEPOSIT)
        if any(attempt.idempotency_key == idempotency_key and not attempt.has_failed for attempt in attempts):
            return order
        check_buyer_action(OrderState(order, deposit_attempts=attempts), context.settings, OrderAction.PAY_DEPOSIT)
        if sum(attempt.status == PaymentStatus.DECLINED for attempt in attempts) >= MAX_DECLINED_CARD_COUNT:
            raise RateLimitError("too_many_declines", f"order_id={order_id} had {MAX_DECLINED_CARD_COUNT} declines")
        attempt = PaymentAttempt(
            user_id=order.buyer_id,
            subject_id=order_id,
            kind=PaymentKind.CARD_DEPOSIT,
            amount_cents=order.deposit_cents,
            idempotency_key=idempotency_key,
        )
        await create_attempt(session, attempt)
    await session.commit()

    provider = context.providers.payments
    result = await call_provider(
        provider.charge_deposit(idempotency_key=str(attempt.id), amount_cents=attempt.amount_cents, card=card)
    )
    order = await settle_deposit(session, context, attempt, result)
    if result.status in {PaymentStatus.SUCCEEDED, PaymentStatus.PENDING}:
        return order

    # The failure is committed first, because the error that reports it ends the request without a commit.
    await session.commit()
    if result.status == PaymentStatus.DECLINED:
        raise PaymentRequiredError("card_declined", f"the provider declined the deposit of order_id={order_id}")
    raise UnavailableError("payment_unavailable", "the payment provider is unreachable; nothing was charged")


async def settle_deposit(
    session: DatabaseSession, context: AppContext, attempt: PaymentAttempt, result: PaymentResult
) -> Order:
    """Apply the provider's result. A charge that lands after the reservation has ended is refunded."""
    async with lock_order(session, attempt.subject_id) as order:
        if not await resolve_attempt(session, attempt, result) or result.status != PaymentStatus.SUCCEEDED:
            await publish_order_change(session, order)
            return order

        order.payment_ref = result.payment_ref
        if is_reservation_overdue(order):
            await close_order(session, order, OrderEventKind.EXPIRED)
        if order.status != OrderStatus.CANCELLED:
            await mark_order_paid(session, context.settings, order, OrderEventKind.DEPOSIT_PAID, attempt.amount_cents)
            return order

        await record_event(session, order, OrderEventKind.LATE_PAYMENT_RECEIVED, amount_cents=attempt.amount_cents)
        await update_refund_due(session, order)
    await send_card_refund(session, context.providers.payments, order.id)
    return order
