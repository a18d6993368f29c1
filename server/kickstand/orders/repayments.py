"""Sending back the money of a cancelled or refunded order."""

from uuid import UUID, uuid4

from kickstand.core.database import DatabaseSession
from kickstand.core.errors import InvalidFieldError
from kickstand.core.payment_provider import PaymentProvider, PaymentResult, PaymentStatus
from kickstand.orders.actions import check_staff_action
from kickstand.orders.lifecycle import publish_order_change, record_event
from kickstand.orders.models import Order, OrderEventKind
from kickstand.orders.refund_amounts import calculate_outstanding_refunds
from kickstand.orders.schemas import OrderRefundRecordRequest, StaffOrderAction
from kickstand.orders.service import lock_order
from kickstand.orders.state import load_order_state
from kickstand.payments.attempts import call_provider, create_attempt, resolve_attempt
from kickstand.payments.ledger import append_ledger_entry, list_ledger_entries, sum_by_kind
from kickstand.payments.models import LedgerEntry, PaymentAttempt, PaymentKind


async def update_refund_due(session: DatabaseSession, order: Order) -> None:
    """Derive the indexed flag by which the refund job and the staff list find the order."""
    totals = sum_by_kind(await list_ledger_entries(session, order.id))
    order.is_refund_due = bool(calculate_outstanding_refunds(order, totals))


async def send_card_refund(session: DatabaseSession, provider: PaymentProvider, order_id: UUID) -> None:
    """Commit, then return any deposit that is owed. The `retry_card_refunds` job repeats a refund that never arrived.

    A declined refund is not repeated: staff send it another way, and a retry that succeeded would pay it twice.
    """
    async with lock_order(session, order_id) as order:
        state = await load_order_state(session, order)
        amount_cents = calculate_outstanding_refunds(order, state.totals)[PaymentKind.CARD_REFUND]
        is_sendable = state.card_refund_status not in {PaymentStatus.PENDING, PaymentStatus.DECLINED}
        if amount_cents == 0 or order.payment_ref is None or not is_sendable:
            return
        payment_ref = order.payment_ref
        attempt = PaymentAttempt(
            user_id=order.buyer_id,
            subject_id=order.id,
            kind=PaymentKind.CARD_REFUND,
            amount_cents=amount_cents,
            idempotency_key=uuid4().hex,
        )
        await create_attempt(session, attempt)
    await session.commit()

    result = await call_provider(
        provider.refund_payment(idempotency_key=str(attempt.id), amount_cents=amount_cents, payment_ref=payment_ref)
    )
    await settle_card_refund(session, attempt, result)


async def settle_card_refund(session: DatabaseSession, attempt: PaymentAttempt, result: PaymentResult) -> None:
    async with lock_order(session, attempt.subject_id) as order:
        if await resolve_attempt(session, attempt, result) and result.status == PaymentStatus.SUCCEEDED:
            await _record_refund_sent(session, order, attempt.amount_cents)
        else:
            await publish_order_change(session, order)


async def record_refund(
    session: DatabaseSession, order_id: UUID, request: OrderRefundRecordRequest, idempotency_key: str
) -> Order:
    """Record that staff sent everything that is owed of one kind."""
    async with lock_order(session, order_id) as order:
        state = await load_order_state(session, order)
        if state.has_ledger_entry(request.kind, idempotency_key):
            return order
        check_staff_action(state, StaffOrderAction.RECORD_REFUND, request)
        cents_by_kind = {
            refund.kind: refund.amount_cents for refund in state.outstanding_refunds if refund.is_sent_by_staff
        }
        if request.kind not in cents_by_kind:
            raise InvalidFieldError("kind", "refund_not_due", f"staff owe no refund of kind '{request.kind}'")

        entry = LedgerEntry(
            user_id=order.buyer_id,
            subject_id=order.id,
            kind=request.kind,
            amount_cents=cents_by_kind[request.kind],
            idempotency_key=idempotency_key,
        )
        await append_ledger_entry(session, entry)
        await _record_refund_sent(session, order, entry.amount_cents)
    return order


async def _record_refund_sent(session: DatabaseSession, order: Order, amount_cents: int) -> None:
    await update_refund_due(session, order)
    await record_event(session, order, OrderEventKind.REFUND_SENT, amount_cents=amount_cents)
