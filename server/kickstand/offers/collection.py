"""Taking possession of a vehicle, which releases the money that the operator owes for it."""

from sqlmodel import col, select

from kickstand.core.business_days import calculate_payout_date, get_operator_date
from kickstand.core.database import DatabaseSession, use_system_role
from kickstand.core.models import get_current_time
from kickstand.core.settings import Settings
from kickstand.offers import notices
from kickstand.offers.lifecycle import change_status, update_offer
from kickstand.offers.models import (
    DEPOSIT_KINDS,
    OfferKind,
    OfferRequest,
    OfferStatus,
    Payout,
    PayoutKind,
    PayoutStatus,
)


async def list_payouts(session: DatabaseSession, offer: OfferRequest) -> list[Payout]:
    statement = select(Payout).where(Payout.offer_id == offer.id).order_by(col(Payout.created_at))
    return list(await session.exec(statement.execution_options(populate_existing=True)))


async def schedule_payout(
    session: DatabaseSession, settings: Settings, offer: OfferRequest, kind: PayoutKind, amount_cents: int
) -> None:
    if amount_cents == 0:
        return
    now = get_current_time()
    payout = Payout(
        offer_id=offer.id, kind=kind, amount_cents=amount_cents, send_on=calculate_payout_date(now, settings)
    )
    async with use_system_role(session):
        session.add(payout)
    if kind in DEPOSIT_KINDS and payout.send_on > get_operator_date(now, settings):
        await notices.notify_deposit_scheduled(session, offer, payout)


async def collect_vehicle(
    session: DatabaseSession, settings: Settings, offer: OfferRequest, deposit_kind: PayoutKind, deposit_cents: int
) -> None:
    await update_offer(session, offer, collected_at=get_current_time())
    await schedule_payout(session, settings, offer, deposit_kind, deposit_cents)
    await schedule_payout(session, settings, offer, PayoutKind.LIEN_PAYOFF, offer.lien_payoff_cents)


async def mark_paid_if_settled(session: DatabaseSession, offer: OfferRequest) -> None:
    """A collected sale is paid once no deposit is outstanding, which is at once if the seller is owed nothing."""
    deposits = [payout for payout in await list_payouts(session, offer) if payout.kind in DEPOSIT_KINDS]
    if offer.kind == OfferKind.SELL and all(deposit.status == PayoutStatus.SENT for deposit in deposits):
        await change_status(session, offer, OfferStatus.PAID)
