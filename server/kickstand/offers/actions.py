"""What the seller and staff may do with an offer now. Replies list these actions and routes enforce them."""

from dataclasses import dataclass
from uuid import UUID

from kickstand.core.database import DatabaseSession
from kickstand.core.errors import ConflictError
from kickstand.offers.collection import list_payouts
from kickstand.offers.lifecycle import get_effective_status, get_offer
from kickstand.offers.models import OfferKind, OfferRequest, OfferStatus, Payout, PayoutStatus
from kickstand.offers.schemas import OfferRequirement, SellerOfferAction, StaffOfferAction
from kickstand.payments.ledger import list_ledger_entries, sum_by_kind
from kickstand.payments.models import PaymentKind
from kickstand.pricing import calculate_sale_proceeds

AGREED_STATUSES = {OfferStatus.ACCEPTED, OfferStatus.INSPECTING, OfferStatus.APPLIED}
WITHDRAWABLE_STATUSES = {OfferStatus.SUBMITTED, OfferStatus.OFFERED, OfferStatus.ACCEPTED, OfferStatus.INSPECTING}


@dataclass(frozen=True)
class OfferState:
    """An offer with the money records that decide what can happen next."""

    offer: OfferRequest
    payouts: list[Payout]
    shortfall_received_cents: int

    @property
    def status(self) -> OfferStatus:
        return get_effective_status(self.offer)

    @property
    def is_collected(self) -> bool:
        return self.offer.collected_at is not None

    @property
    def is_accepted_sale(self) -> bool:
        return self.offer.kind == OfferKind.SELL and self.status == OfferStatus.ACCEPTED

    @property
    def is_collecting_documents(self) -> bool:
        return self.status in {OfferStatus.ACCEPTED, OfferStatus.APPLIED} and not self.is_collected

    @property
    def shortfall_due_cents(self) -> int:
        if not self.is_accepted_sale or self.offer.offer_cents is None:
            return 0
        proceeds = calculate_sale_proceeds(self.offer.offer_cents, self.offer.lien_payoff_cents)
        return proceeds.shortfall_cents - self.shortfall_received_cents


async def load_offer_state(session: DatabaseSession, offer: OfferRequest) -> OfferState:
    totals = sum_by_kind(await list_ledger_entries(session, offer.id))
    return OfferState(offer, await list_payouts(session, offer), totals[PaymentKind.SHORTFALL])


def list_missing_requirements(state: OfferState) -> list[OfferRequirement]:
    offer = state.offer
    is_missing = {
        OfferRequirement.BANK_ACCOUNT: state.status in AGREED_STATUSES and offer.payout_ref is None,
        OfferRequirement.PICKUP_ADDRESS: state.is_accepted_sale and offer.pickup_address is None,
        OfferRequirement.DOCUMENTS: state.is_collecting_documents and not offer.doc_keys,
        OfferRequirement.SHORTFALL: state.shortfall_due_cents > 0,
    }
    return [requirement for requirement in OfferRequirement if is_missing[requirement]]


def list_seller_actions(state: OfferState) -> list[SellerOfferAction]:
    is_deposit_in_flight = any(payout.status == PayoutStatus.CONFIRMING for payout in state.payouts)
    is_allowed = {
        SellerOfferAction.ACCEPT: state.status == OfferStatus.OFFERED,
        SellerOfferAction.DECLINE: state.status == OfferStatus.OFFERED,
        SellerOfferAction.WITHDRAW: state.status in WITHDRAWABLE_STATUSES and not state.is_collected,
        SellerOfferAction.SET_BANK_ACCOUNT: state.status in AGREED_STATUSES and not is_deposit_in_flight,
        SellerOfferAction.SET_PICKUP_ADDRESS: state.is_accepted_sale,
        SellerOfferAction.SET_DOCUMENTS: state.is_collecting_documents,
        SellerOfferAction.GET_BILL_OF_SALE: state.status in AGREED_STATUSES or state.is_collected,
    }
    return [action for action in SellerOfferAction if is_allowed[action]]


def list_staff_actions(state: OfferState) -> list[StaffOfferAction]:
    is_inspecting = state.status == OfferStatus.INSPECTING and not state.is_collected
    is_allowed = {
        StaffOfferAction.PRICE: state.status == OfferStatus.SUBMITTED,
        StaffOfferAction.REFUSE: state.status in {OfferStatus.SUBMITTED, OfferStatus.OFFERED},
        StaffOfferAction.REQUEST_DOCUMENTS: state.is_collecting_documents and bool(state.offer.doc_keys),
        StaffOfferAction.RECORD_SHORTFALL: state.shortfall_due_cents > 0,
        StaffOfferAction.START_PICKUP: state.is_accepted_sale and not list_missing_requirements(state),
        StaffOfferAction.PASS_INSPECTION: is_inspecting and state.offer.kind == OfferKind.SELL,
        StaffOfferAction.REVISE: is_inspecting,
        StaffOfferAction.REJECT: is_inspecting or state.status == OfferStatus.ACCEPTED,
    }
    return [action for action in StaffOfferAction if is_allowed[action]]


def check_action_allowed(state: OfferState, action: SellerOfferAction | StaffOfferAction) -> None:
    if action not in (
        list_seller_actions(state) if isinstance(action, SellerOfferAction) else list_staff_actions(state)
    ):
        code = "offer_expired" if state.status == OfferStatus.EXPIRED else "action_not_allowed"
        raise ConflictError(code, f"action='{action}' is not allowed on offer_id={state.offer.id} in '{state.status}'")


async def lock_offer_for_action(
    session: DatabaseSession, offer_id: UUID, action: SellerOfferAction | StaffOfferAction
) -> OfferRequest:
    offer = await get_offer(session, offer_id, for_update=True)
    check_action_allowed(await load_offer_state(session, offer), action)
    return offer
