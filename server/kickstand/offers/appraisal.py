"""Staff decisions about what a vehicle is worth."""

from datetime import datetime, timedelta
from uuid import UUID

from kickstand.core.database import DatabaseSession
from kickstand.core.errors import InvalidFieldError
from kickstand.core.models import get_current_time
from kickstand.core.settings import Settings
from kickstand.media.models import MediaPurpose
from kickstand.media.service import assign_media_owner, check_media_keys
from kickstand.offers import notices
from kickstand.offers.actions import lock_offer_for_action
from kickstand.offers.closing import cancel_offer
from kickstand.offers.lifecycle import change_status, get_offer_cents
from kickstand.offers.models import OfferCancellationReason, OfferRequest, OfferStatus
from kickstand.offers.schemas import DeductionInput, OfferPriceInput, StaffOfferAction

MAX_OFFER_VALIDITY = timedelta(days=90)


async def price_offer(
    session: DatabaseSession, settings: Settings, offer_id: UUID, body: OfferPriceInput
) -> OfferRequest:
    offer = await lock_offer_for_action(session, offer_id, StaffOfferAction.PRICE)
    lien_payoff_cents = offer.lien_payoff_cents if body.lien_payoff_cents is None else body.lien_payoff_cents
    await change_status(
        session,
        offer,
        OfferStatus.OFFERED,
        offer_cents=body.offer_cents,
        offer_expires_at=_resolve_expiry(settings, body.offer_expires_at),
        lien_payoff_cents=lien_payoff_cents,
        has_lien=lien_payoff_cents > 0,
    )
    await notices.notify_offer_priced(session, offer)
    return offer


async def revise_offer(
    session: DatabaseSession, settings: Settings, offer_id: UUID, deductions: list[DeductionInput]
) -> OfferRequest:
    offer = await lock_offer_for_action(session, offer_id, StaffOfferAction.REVISE)
    revised_cents = get_offer_cents(offer) - sum(deduction.amount_cents for deduction in deductions)
    if revised_cents <= 0:
        message = f"deductions must total less than offer_cents={offer.offer_cents}"
        raise InvalidFieldError("deductions", "deductions_exceed_offer", message)
    for index, deduction in enumerate(deductions):
        if deduction.damage_type in offer.known_damage:
            message = f"the seller disclosed damage_type='{deduction.damage_type}'"
            raise InvalidFieldError(f"deductions.{index}.damage_type", "damage_disclosed", message)
        field = f"deductions.{index}.photo_keys"
        await check_media_keys(session, deduction.photo_keys, MediaPurpose.OFFER_PHOTO, field=field)
        await assign_media_owner(session, deduction.photo_keys, offer.user_id)

    await change_status(
        session,
        offer,
        OfferStatus.OFFERED,
        offer_cents=revised_cents,
        offer_expires_at=_resolve_expiry(settings),
        deductions=[*offer.deductions, *(deduction.model_dump(mode="json") for deduction in deductions)],
    )
    await notices.notify_offer_revised(session, offer)
    return offer


async def refuse_offer(session: DatabaseSession, settings: Settings, offer_id: UUID, note: str) -> OfferRequest:
    offer = await lock_offer_for_action(session, offer_id, StaffOfferAction.REFUSE)
    await cancel_offer(session, settings, offer, OfferCancellationReason.NO_OFFER, note)
    await notices.notify_offer_cancelled(session, offer)
    return offer


async def reject_vehicle(session: DatabaseSession, settings: Settings, offer_id: UUID, note: str) -> OfferRequest:
    offer = await lock_offer_for_action(session, offer_id, StaffOfferAction.REJECT)
    await cancel_offer(session, settings, offer, OfferCancellationReason.REJECTED, note)
    await notices.notify_offer_cancelled(session, offer)
    return offer


def _resolve_expiry(settings: Settings, requested_expiry: datetime | None = None) -> datetime:
    now = get_current_time()
    if requested_expiry is None:
        return now + timedelta(days=settings.offer_validity_days)
    if not now < requested_expiry <= now + MAX_OFFER_VALIDITY:
        message = f"offer_expires_at={requested_expiry} is not within the next {MAX_OFFER_VALIDITY.days} days"
        raise InvalidFieldError("offer_expires_at", "expiry_out_of_range", message)
    return requested_expiry
