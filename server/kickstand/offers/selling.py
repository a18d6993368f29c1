"""The seller's request for an offer, and their answer to it."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from kickstand.core.business_days import calculate_response_deadline
from kickstand.core.database import DatabaseSession
from kickstand.core.errors import ConflictError, RateLimitError
from kickstand.core.models import get_current_time
from kickstand.core.rate_limits import count_recent_records
from kickstand.core.settings import Settings
from kickstand.media.models import MediaPurpose
from kickstand.media.service import check_media_keys
from kickstand.offers.actions import lock_offer_for_action
from kickstand.offers.closing import cancel_offer, close_offer, expire_overdue_offers
from kickstand.offers.lifecycle import change_status, publish_offer_change
from kickstand.offers.models import IS_OPEN, OfferCancellationReason, OfferKind, OfferRequest, OfferStatus
from kickstand.offers.schemas import OfferAcceptance, OfferCreate, SellerOfferAction

RESPONSE_TARGET = timedelta(minutes=30)
MAX_REQUESTS_PER_DAY = 25


async def create_offer(session: DatabaseSession, settings: Settings, user_id: UUID, body: OfferCreate) -> OfferRequest:
    await _check_rate_limit(session, user_id)
    await check_media_keys(session, body.photo_keys, MediaPurpose.OFFER_PHOTO, field="photo_keys")
    same_vehicle_conditions = [col(OfferRequest.user_id) == user_id, col(OfferRequest.vin) == body.vin]
    # An offer past its deadline must not block a new request while the expiry job is stopped.
    await expire_overdue_offers(session, settings, *same_vehicle_conditions)

    response_due_at = calculate_response_deadline(get_current_time(), RESPONSE_TARGET, settings)
    values = OfferRequest(**body.model_dump(), user_id=user_id, response_due_at=response_due_at).model_dump()
    offer = await session.scalar(insert(OfferRequest).values(values).on_conflict_do_nothing().returning(OfferRequest))
    if offer is None:
        open_offer_id = await session.scalar(select(OfferRequest.id).where(*same_vehicle_conditions, IS_OPEN))
        raise ConflictError("offer_already_open", f"vin={body.vin} has an open request", offer_id=str(open_offer_id))
    await publish_offer_change(session, offer)
    return offer


async def accept_offer(
    session: DatabaseSession, settings: Settings, offer_id: UUID, body: OfferAcceptance | None
) -> OfferRequest:
    offer = await lock_offer_for_action(session, offer_id, SellerOfferAction.ACCEPT)
    if body is not None and body.expected_offer_cents != offer.offer_cents:
        message = f"expected_offer_cents={body.expected_offer_cents} differs from offer_cents={offer.offer_cents}"
        raise ConflictError("offer_amount_changed", message)
    credit_validity = timedelta(days=settings.trade_credit_validity_days)
    credit_expires_at = get_current_time() + credit_validity if offer.kind == OfferKind.TRADE else None
    await change_status(session, offer, OfferStatus.ACCEPTED, credit_expires_at=credit_expires_at)
    return offer


async def decline_offer(session: DatabaseSession, settings: Settings, offer_id: UUID) -> OfferRequest:
    offer = await lock_offer_for_action(session, offer_id, SellerOfferAction.DECLINE)
    await close_offer(session, settings, offer, OfferStatus.DECLINED)
    return offer


async def withdraw_offer(session: DatabaseSession, settings: Settings, offer_id: UUID) -> OfferRequest:
    offer = await lock_offer_for_action(session, offer_id, SellerOfferAction.WITHDRAW)
    await cancel_offer(session, settings, offer, OfferCancellationReason.WITHDRAWN)
    return offer


async def _check_rate_limit(session: DatabaseSession, user_id: UUID) -> None:
    is_own = OfferRequest.user_id == user_id
    if await count_recent_records(session, OfferRequest, is_own, window=timedelta(days=1)) >= MAX_REQUESTS_PER_DAY:
        message = f"user_id={user_id} reached {MAX_REQUESTS_PER_DAY} offer requests a day"
        raise RateLimitError("offer_rate_limited", message, limit=MAX_REQUESTS_PER_DAY)
