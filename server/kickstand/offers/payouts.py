"""Sending what the operator owes: deposits through the provider, and the transfers that staff record."""

from uuid import UUID

from sqlmodel import col, select

from kickstand.core.business_days import calculate_payout_date, get_operator_date
from kickstand.core.context import AppContext
from kickstand.core.database import DatabaseSession, use_system_role
from kickstand.core.errors import ConflictError
from kickstand.core.models import get_current_time
from kickstand.core.payment_provider import PaymentResult, PaymentStatus
from kickstand.core.settings import Settings
from kickstand.offers import notices
from kickstand.offers.collection import list_payouts, mark_paid_if_settled
from kickstand.offers.lifecycle import get_offer, publish_offer_change, update_offer
from kickstand.offers.models import DEPOSIT_KINDS, OfferRequest, Payout, PayoutKind, PayoutStatus
from kickstand.payments.attempts import call_provider, create_attempt, list_attempts, resolve_attempt
from kickstand.payments.ledger import append_ledger_entry
from kickstand.payments.models import LedgerEntry, PaymentAttempt, PaymentKind

DEPOSIT_BATCH_SIZE = 100

RECORDED_PAYMENT_KINDS = {
    PayoutKind.LIEN_PAYOFF: PaymentKind.LIEN_PAYOFF,
    PayoutKind.SHORTFALL_REFUND: PaymentKind.SHORTFALL_REFUND,
}


async def list_due_deposits(session: DatabaseSession, settings: Settings, offer_id: UUID | None = None) -> list[Payout]:
    statement = (
        select(Payout)
        .join(OfferRequest)
        .where(Payout.status == PayoutStatus.SCHEDULED, col(Payout.kind).in_(DEPOSIT_KINDS))
        .where(Payout.send_on <= get_operator_date(get_current_time(), settings))
        .where(col(OfferRequest.payout_ref).is_not(None))
        .order_by(col(Payout.send_on))
        .limit(DEPOSIT_BATCH_SIZE)
    )
    if offer_id is not None:
        statement = statement.where(Payout.offer_id == offer_id)
    return list(await session.exec(statement))


async def send_due_deposit(context: AppContext, offer_id: UUID) -> None:
    """Send the offer's next due deposit, if it has one and no other is in flight."""
    async with context.open_system_session() as session:
        offer = await get_offer(session, offer_id, for_update=True)
        due_deposits = await list_due_deposits(session, context.settings, offer_id)
        attempts = await list_attempts(session, offer_id, PaymentKind.PAYOUT)
        has_pending_attempt = any(attempt.resolved_at is None for attempt in attempts)
        if not due_deposits or offer.payout_ref is None or has_pending_attempt:
            return
        deposit = due_deposits[0]
        await _set_payout_status(session, offer, deposit, PayoutStatus.CONFIRMING)
        attempt = PaymentAttempt(
            user_id=offer.user_id,
            subject_id=offer_id,
            kind=PaymentKind.PAYOUT,
            amount_cents=deposit.amount_cents,
            idempotency_key=f"{deposit.id}:{len(attempts)}",
        )
        await create_attempt(session, attempt)

    call = context.providers.payments.send_payout(
        idempotency_key=str(attempt.id), amount_cents=attempt.amount_cents, bank_token=offer.payout_ref
    )
    await apply_deposit_result(context, attempt, await call_provider(call))


async def apply_deposit_result(context: AppContext, attempt: PaymentAttempt, result: PaymentResult) -> None:
    async with context.open_system_session() as session:
        offer = await get_offer(session, attempt.subject_id, for_update=True)
        if not await resolve_attempt(session, attempt, result):
            return
        payouts = await list_payouts(session, offer)
        deposit = next(payout for payout in payouts if payout.status == PayoutStatus.CONFIRMING)
        match result.status:
            case PaymentStatus.SUCCEEDED:
                await _mark_payout_sent(session, context.settings, offer, deposit)
                await mark_paid_if_settled(session, offer)
            case PaymentStatus.DECLINED:
                await _set_payout_status(session, offer, deposit, PayoutStatus.FAILED)
                await update_offer(session, offer, payout_ref=None, payout_account_last_four=None)
                await notices.notify_deposit_failed(session, offer, deposit)
            case PaymentStatus.NOT_RECEIVED:
                await _set_payout_status(session, offer, deposit, PayoutStatus.SCHEDULED)


async def reschedule_unsent_deposits(session: DatabaseSession, settings: Settings, offer: OfferRequest) -> None:
    """Queue the deposits that waited for a new bank account. The cutoff applies again."""
    send_on = calculate_payout_date(get_current_time(), settings)
    async with use_system_role(session):
        for payout in await list_payouts(session, offer):
            if payout.kind in DEPOSIT_KINDS and payout.status != PayoutStatus.SENT:
                payout.status, payout.send_on = PayoutStatus.SCHEDULED, send_on


def is_recordable(payout: Payout) -> bool:
    return payout.kind in RECORDED_PAYMENT_KINDS and payout.status == PayoutStatus.SCHEDULED


async def record_payout(
    session: DatabaseSession, settings: Settings, offer_id: UUID, payout_id: UUID, reference: str
) -> OfferRequest:
    """Record a lien payoff or a shortfall refund that staff sent outside the provider."""
    offer = await get_offer(session, offer_id, for_update=True)
    payout = next((payout for payout in await list_payouts(session, offer) if payout.id == payout_id), None)
    if payout is None or not is_recordable(payout):
        raise ConflictError("action_not_allowed", f"payout_id={payout_id} is not awaiting a transfer by staff")
    entry = LedgerEntry(
        user_id=offer.user_id,
        subject_id=offer_id,
        kind=RECORDED_PAYMENT_KINDS[payout.kind],
        amount_cents=payout.amount_cents,
        idempotency_key=str(payout.id),
        payment_ref=reference,
    )
    await append_ledger_entry(session, entry)
    await _mark_payout_sent(session, settings, offer, payout)
    return offer


async def _mark_payout_sent(session: DatabaseSession, settings: Settings, offer: OfferRequest, payout: Payout) -> None:
    async with use_system_role(session):
        payout.send_on = get_operator_date(get_current_time(), settings)
    await _set_payout_status(session, offer, payout, PayoutStatus.SENT)
    await notices.notify_payout_sent(session, offer, payout)


async def _set_payout_status(
    session: DatabaseSession, offer: OfferRequest, payout: Payout, status: PayoutStatus
) -> None:
    async with use_system_role(session):
        payout.status = status
    await publish_offer_change(session, offer)
