"""Staff steps from an accepted sale to a collected vehicle."""

from uuid import UUID

from kickstand.core.context import AppContext
from kickstand.core.database import DatabaseSession
from kickstand.core.errors import InvalidFieldError
from kickstand.offers import notices
from kickstand.offers.actions import check_action_allowed, load_offer_state, lock_offer_for_action
from kickstand.offers.collection import collect_vehicle, mark_paid_if_settled
from kickstand.offers.lifecycle import change_status, get_offer, get_offer_cents, publish_offer_change, update_offer
from kickstand.offers.models import OfferRequest, OfferStatus, PayoutKind
from kickstand.offers.payouts import send_due_deposit
from kickstand.offers.schemas import StaffOfferAction
from kickstand.payments.ledger import append_ledger_entry
from kickstand.payments.models import LedgerEntry, PaymentKind
from kickstand.pricing import calculate_sale_proceeds


async def request_documents(session: DatabaseSession, offer_id: UUID, note: str) -> OfferRequest:
    offer = await lock_offer_for_action(session, offer_id, StaffOfferAction.REQUEST_DOCUMENTS)
    await update_offer(session, offer, doc_keys=[], identity_doc_keys=[])
    await notices.notify_documents_requested(session, offer, note)
    return offer


async def record_shortfall(
    session: DatabaseSession, offer_id: UUID, amount_cents: int, idempotency_key: str
) -> OfferRequest:
    offer = await get_offer(session, offer_id, for_update=True)
    state = await load_offer_state(session, offer)
    entry = LedgerEntry(
        user_id=offer.user_id,
        subject_id=offer_id,
        kind=PaymentKind.SHORTFALL,
        amount_cents=amount_cents,
        idempotency_key=idempotency_key,
    )
    # A retry must succeed although nothing is due any more, so the checks follow the insert and roll it back.
    if not await append_ledger_entry(session, entry):
        return offer
    check_action_allowed(state, StaffOfferAction.RECORD_SHORTFALL)
    if amount_cents > state.shortfall_due_cents:
        message = f"amount_cents={amount_cents} exceeds shortfall_due_cents={state.shortfall_due_cents}"
        raise InvalidFieldError("amount_cents", "exceeds_shortfall", message)
    await publish_offer_change(session, offer)
    await notices.notify_shortfall_received(session, offer, amount_cents)
    return offer


async def start_pickup(session: DatabaseSession, offer_id: UUID) -> OfferRequest:
    offer = await lock_offer_for_action(session, offer_id, StaffOfferAction.START_PICKUP)
    await change_status(session, offer, OfferStatus.INSPECTING)
    await notices.notify_pickup_started(session, offer)
    return offer


async def pass_inspection(session: DatabaseSession, context: AppContext, offer_id: UUID) -> OfferRequest:
    offer = await lock_offer_for_action(session, offer_id, StaffOfferAction.PASS_INSPECTION)
    proceeds = calculate_sale_proceeds(get_offer_cents(offer), offer.lien_payoff_cents)
    await collect_vehicle(session, context.settings, offer, PayoutKind.SALE_PROCEEDS, proceeds.seller_payout_cents)
    await mark_paid_if_settled(session, offer)
    await session.commit()

    await send_due_deposit(context, offer_id)
    await session.refresh(offer)
    return offer
