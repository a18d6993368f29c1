"""A trade-in's part in an order. The caller locks the order first, and these functions lock the offer."""

from datetime import timedelta
from uuid import UUID

from kickstand.core.database import DatabaseSession
from kickstand.core.errors import ConflictError
from kickstand.core.models import get_current_time
from kickstand.core.schemas import ResponseModel
from kickstand.core.settings import Settings
from kickstand.offers.collection import collect_vehicle, mark_paid_if_settled, schedule_payout
from kickstand.offers.lifecycle import change_status, get_effective_status, get_offer, has_paperwork, update_offer
from kickstand.offers.models import OfferKind, OfferRequest, OfferStatus, PayoutKind

MIN_CREDIT_VALIDITY_AFTER_CANCELLATION = timedelta(days=3)


class TradeIn(ResponseModel):
    id: UUID
    vin: str
    year: int
    make: str
    model: str
    photo_keys: list[str]
    offer_cents: int
    lien_payoff_cents: int
    has_paperwork: bool
    """Whether the seller's documents and payout details are in."""


async def get_trade(session: DatabaseSession, offer_id: UUID) -> TradeIn:
    return build_trade_in(await get_offer(session, offer_id))


async def get_usable_trade(session: DatabaseSession, offer_id: UUID) -> TradeIn:
    offer = await get_offer(session, offer_id)
    _check_trade_usable(offer)
    return build_trade_in(offer)


async def apply_trade(session: DatabaseSession, offer_id: UUID) -> TradeIn:
    offer = await get_offer(session, offer_id, for_update=True)
    _check_trade_usable(offer)
    await change_status(session, offer, OfferStatus.APPLIED)
    return build_trade_in(offer)


async def release_trade(session: DatabaseSession, offer_id: UUID) -> None:
    """Make the credit usable again. Only the first cancellation extends it, so that cancelling cannot renew it."""
    offer = await get_offer(session, offer_id, for_update=True)
    credit_expires_at = offer.credit_expires_at
    if credit_expires_at is not None and not offer.has_used_credit_extension:
        credit_expires_at = max(credit_expires_at, get_current_time() + MIN_CREDIT_VALIDITY_AFTER_CANCELLATION)
    await change_status(
        session, offer, OfferStatus.ACCEPTED, credit_expires_at=credit_expires_at, has_used_credit_extension=True
    )


async def return_trade_for_revision(session: DatabaseSession, offer_id: UUID) -> None:
    """Hold a trade-in that failed inspection at delivery until staff revise the amount or reject the vehicle."""
    await change_status(session, await get_offer(session, offer_id, for_update=True), OfferStatus.INSPECTING)


async def collect_trade(session: DatabaseSession, settings: Settings, offer_id: UUID, excess_payout_cents: int) -> None:
    offer = await get_offer(session, offer_id, for_update=True)
    await collect_vehicle(session, settings, offer, PayoutKind.TRADE_EXCESS, excess_payout_cents)


async def convert_trade_to_sale(
    session: DatabaseSession, settings: Settings, offer_id: UUID, trade_credit_cents: int
) -> None:
    """Pay out the credit of a collected trade-in whose order is refunded."""
    offer = await get_offer(session, offer_id, for_update=True)
    await update_offer(session, offer, kind=OfferKind.SELL)
    await schedule_payout(session, settings, offer, PayoutKind.TRADE_CREDIT, trade_credit_cents)
    await mark_paid_if_settled(session, offer)


def _check_trade_usable(offer: OfferRequest) -> None:
    status = get_effective_status(offer)
    if offer.kind != OfferKind.TRADE or status != OfferStatus.ACCEPTED:
        message = f"offer_id={offer.id} has kind '{offer.kind}' and status '{status}', not 'trade' and 'accepted'"
        raise ConflictError("trade_unavailable", message)


def build_trade_in(offer: OfferRequest) -> TradeIn:
    return TradeIn(**offer.model_dump(), has_paperwork=has_paperwork(offer))
