"""An offer's part in deleting its seller's account. Each function runs as the system role."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, exists, or_, select

from kickstand.core.database import DatabaseSession
from kickstand.core.settings import Settings
from kickstand.offers.closing import cancel_offer
from kickstand.offers.models import IS_OPEN, OfferCancellationReason, OfferRequest, OfferStatus, Payout, PayoutStatus

UNACCEPTED_STATUSES = [OfferStatus.SUBMITTED, OfferStatus.OFFERED]


async def cancel_unaccepted_offers(session: DatabaseSession, settings: Settings, user_id: UUID) -> None:
    statement = select(OfferRequest).where(
        OfferRequest.user_id == user_id, col(OfferRequest.status).in_(UNACCEPTED_STATUSES)
    )
    for offer in (await session.exec(statement.with_for_update(key_share=True))).all():
        await cancel_offer(session, settings, offer, OfferCancellationReason.WITHDRAWN)


async def list_outstanding_offers(session: DatabaseSession, user_id: UUID) -> Sequence[OfferRequest]:
    """Return the offers with an agreed vehicle still to collect, or with money still to send."""
    is_agreed = col(OfferRequest.status).not_in(UNACCEPTED_STATUSES) & IS_OPEN
    has_unsent_payout = exists().where(col(Payout.offer_id) == OfferRequest.id, col(Payout.status) != PayoutStatus.SENT)
    statement = select(OfferRequest).where(OfferRequest.user_id == user_id, or_(is_agreed, has_unsent_payout))
    return (await session.exec(statement.order_by(col(OfferRequest.created_at)))).all()


async def anonymize_offers(session: DatabaseSession, user_id: UUID) -> None:
    """Keep the vehicle and the amounts, which are legal records, and drop what identifies the seller."""
    for offer in await session.exec(select(OfferRequest).where(OfferRequest.user_id == user_id)):
        offer.zip = offer.damage_notes = offer.cancellation_note = ""
        offer.lienholder_name = offer.payout_ref = offer.payout_account_last_four = offer.pickup_address = None
        offer.photo_keys, offer.doc_keys, offer.identity_doc_keys = [], [], []
        offer.deductions = [{**deduction, "description": "", "photo_keys": []} for deduction in offer.deductions]
