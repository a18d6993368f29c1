"""The ways that an offer ends without a sale."""

from sqlalchemy.sql import ColumnExpressionArgument
from sqlmodel import select

from kickstand.core.database import DatabaseSession
from kickstand.core.settings import Settings
from kickstand.offers import notices
from kickstand.offers.actions import load_offer_state
from kickstand.offers.collection import schedule_payout
from kickstand.offers.lifecycle import build_past_deadline_condition, change_status
from kickstand.offers.models import OfferCancellationReason, OfferRequest, OfferStatus, PayoutKind

EXPIRY_BATCH_SIZE = 500


async def close_offer(
    session: DatabaseSession, settings: Settings, offer: OfferRequest, status: OfferStatus, **changes: object
) -> None:
    """End the offer, and return any lien shortfall that the seller has paid."""
    state = await load_offer_state(session, offer)
    await change_status(session, offer, status, **changes)
    await schedule_payout(session, settings, offer, PayoutKind.SHORTFALL_REFUND, state.shortfall_received_cents)


async def cancel_offer(
    session: DatabaseSession, settings: Settings, offer: OfferRequest, reason: OfferCancellationReason, note: str = ""
) -> None:
    await close_offer(
        session, settings, offer, OfferStatus.CANCELLED, cancellation_reason=reason, cancellation_note=note
    )


async def expire_overdue_offers(
    session: DatabaseSession, settings: Settings, *conditions: ColumnExpressionArgument[bool]
) -> None:
    statement = (
        select(OfferRequest)
        .where(build_past_deadline_condition(), *conditions)
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for offer in (await session.exec(statement)).all():
        await close_offer(session, settings, offer, OfferStatus.EXPIRED)
        await notices.notify_offer_expired(session, offer)
