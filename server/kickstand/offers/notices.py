"""What the seller is told, in the inbox and by email."""

from kickstand.core.database import DatabaseSession
from kickstand.core.formatting import format_cents, format_date
from kickstand.notifications.models import TargetType
from kickstand.notifications.service import notify_user
from kickstand.offers.lifecycle import get_offer_cents
from kickstand.offers.models import OfferCancellationReason, OfferRequest, Payout, PayoutKind
from kickstand.vehicles.text import format_vehicle_title


async def notify_offer_priced(session: DatabaseSession, offer: OfferRequest) -> None:
    body = f"We'll give you {format_cents(get_offer_cents(offer))} for your {format_vehicle_title(offer)}."
    await _notify_seller(session, offer, "Your offer is ready", body)


async def notify_offer_revised(session: DatabaseSession, offer: OfferRequest) -> None:
    body = (
        f"After inspecting your {format_vehicle_title(offer)}, we can offer {format_cents(get_offer_cents(offer))}. "
        "Each deduction is listed with photos, and you can decline at no cost."
    )
    await _notify_seller(session, offer, "We revised your offer", body)


async def notify_offer_expired(session: DatabaseSession, offer: OfferRequest) -> None:
    body = f"Our offer for your {format_vehicle_title(offer)} has run out. You can ask for a new one at any time."
    await _notify_seller(session, offer, "Your offer has expired", body)


async def notify_offer_cancelled(session: DatabaseSession, offer: OfferRequest) -> None:
    is_unpriced = offer.cancellation_reason == OfferCancellationReason.NO_OFFER
    title = "We can't make an offer" if is_unpriced else "We can't buy your vehicle"
    await _notify_seller(session, offer, title, f"{format_vehicle_title(offer)}: {offer.cancellation_note}")


async def notify_bank_account_changed(session: DatabaseSession, offer: OfferRequest) -> None:
    body = (
        f"Money for your {format_vehicle_title(offer)} will go to the account ending in "
        f"{offer.payout_account_last_four}. If you didn't set this, message us right away."
    )
    await _notify_seller(session, offer, "Your payout account was updated", body)


async def notify_documents_requested(session: DatabaseSession, offer: OfferRequest, note: str) -> None:
    await _notify_seller(session, offer, "Please send your documents again", f"{format_vehicle_title(offer)}: {note}")


async def notify_shortfall_received(session: DatabaseSession, offer: OfferRequest, amount_cents: int) -> None:
    body = f"We received {format_cents(amount_cents)} toward the loan on your {format_vehicle_title(offer)}."
    await _notify_seller(session, offer, "We received your payment", body)


async def notify_pickup_started(session: DatabaseSession, offer: OfferRequest) -> None:
    body = f"We're coming to inspect and collect your {format_vehicle_title(offer)}. Please have the keys ready."
    await _notify_seller(session, offer, "Your pickup has started", body)


async def notify_deposit_scheduled(session: DatabaseSession, offer: OfferRequest, deposit: Payout) -> None:
    body = (
        f"{format_cents(deposit.amount_cents)} for your {format_vehicle_title(offer)} "
        f"goes out on {format_date(deposit.send_on)}."
    )
    await _notify_seller(session, offer, "Your deposit is scheduled", body)


async def notify_deposit_failed(session: DatabaseSession, offer: OfferRequest, deposit: Payout) -> None:
    body = (
        f"Your bank refused the {format_cents(deposit.amount_cents)} for your {format_vehicle_title(offer)}. "
        "Enter your payout details again and we'll resend it."
    )
    await _notify_seller(session, offer, "Your deposit didn't go through", body)


async def notify_payout_sent(session: DatabaseSession, offer: OfferRequest, payout: Payout) -> None:
    amount, vehicle = format_cents(payout.amount_cents), format_vehicle_title(offer)
    match payout.kind:
        case PayoutKind.LIEN_PAYOFF:
            title, body = "We paid off your loan", f"We sent {amount} to the lender on your {vehicle}."
        case PayoutKind.SHORTFALL_REFUND:
            title, body = "We returned your payment", f"We sent back the {amount} you paid toward your {vehicle}."
        case _:
            title, body = "Your money is on its way", f"We sent {amount} to your bank for your {vehicle}."
    await _notify_seller(session, offer, title, body)


async def _notify_seller(session: DatabaseSession, offer: OfferRequest, title: str, body: str) -> None:
    await notify_user(session, offer.user_id, title=title, body=body, target_type=TargetType.OFFER, target_id=offer.id)
