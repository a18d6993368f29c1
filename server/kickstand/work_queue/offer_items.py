"""The work on offer requests, from pricing to the listing of the vehicle."""

from collections.abc import Iterator
from datetime import datetime

from sqlmodel import col, func, or_, select

from kickstand.acquisitions.listings import IS_AWAITING_LISTING
from kickstand.core.business_days import (
    calculate_deadline,
    calculate_next_cutoff,
    get_cutoff_time,
)
from kickstand.core.database import DatabaseSession
from kickstand.core.models import get_current_time
from kickstand.core.settings import Settings
from kickstand.offers.actions import OfferState, list_staff_actions
from kickstand.offers.lifecycle import get_offer_cents
from kickstand.offers.models import (
    DEPOSIT_KINDS,
    IS_OPEN,
    OfferEvent,
    OfferKind,
    OfferRequest,
    OfferStatus,
    Payout,
    PayoutKind,
    PayoutStatus,
)
from kickstand.offers.schemas import StaffOfferAction
from kickstand.payments.models import LedgerEntry, PaymentKind
from kickstand.pricing import calculate_sale_proceeds
from kickstand.work_queue.limits import MAX_RECORDS_PER_SOURCE
from kickstand.work_queue.schemas import WorkItem, WorkKind
from kickstand.work_queue.subject_items import build_subject_item

REVISION_BUSINESS_DAYS = 1
PICKUP_BUSINESS_DAYS = 3
LISTING_BUSINESS_DAYS = 3

STATUSES_WITH_STAFF_WORK = [OfferStatus.SUBMITTED, OfferStatus.ACCEPTED, OfferStatus.INSPECTING]


async def list_offer_items(session: DatabaseSession, settings: Settings) -> list[WorkItem]:
    return [*await _list_request_items(session, settings), *await _list_payout_items(session, settings)]


async def _list_request_items(session: DatabaseSession, settings: Settings) -> list[WorkItem]:
    status_changed_at = select(func.max(OfferEvent.created_at)).where(OfferEvent.offer_id == OfferRequest.id)
    shortfall_received_cents = select(func.coalesce(func.sum(LedgerEntry.amount_cents), 0)).where(
        LedgerEntry.subject_id == OfferRequest.id, LedgerEntry.kind == PaymentKind.SHORTFALL
    )
    statement = (
        select(OfferRequest, status_changed_at.scalar_subquery(), shortfall_received_cents.scalar_subquery())
        .where(or_(col(OfferRequest.status).in_(STATUSES_WITH_STAFF_WORK) & IS_OPEN, IS_AWAITING_LISTING))
        .order_by(col(OfferRequest.created_at))
        .limit(MAX_RECORDS_PER_SOURCE)
    )
    return [
        item
        for offer, changed_at, received_cents in await session.exec(statement)
        # No staff action depends on the payouts.
        for item in _generate_request_items(OfferState(offer, [], received_cents), changed_at, settings)
    ]


def _generate_request_items(state: OfferState, status_changed_at: datetime, settings: Settings) -> Iterator[WorkItem]:
    offer, actions = state.offer, list_staff_actions(state)
    if offer.collected_at:
        due_at = calculate_deadline(offer.collected_at, LISTING_BUSINESS_DAYS, settings)
        yield build_subject_item(offer, WorkKind.CREATE_LISTING, due_at)
    elif StaffOfferAction.PRICE in actions:
        kind = WorkKind.PRICE_TRADE if offer.kind == OfferKind.TRADE else WorkKind.PRICE_SALE
        yield build_subject_item(offer, kind, offer.response_due_at)
    elif StaffOfferAction.START_PICKUP in actions:
        due_at = calculate_deadline(status_changed_at, PICKUP_BUSINESS_DAYS, settings)
        yield build_subject_item(offer, WorkKind.START_PICKUP, due_at)
    elif StaffOfferAction.PASS_INSPECTION in actions:
        payout_cents = calculate_sale_proceeds(get_offer_cents(offer), offer.lien_payoff_cents).seller_payout_cents
        due_at = calculate_next_cutoff(get_current_time(), settings)
        yield build_subject_item(offer, WorkKind.INSPECT_SALE, due_at, payout_cents)
    elif StaffOfferAction.REVISE in actions:
        due_at = calculate_deadline(status_changed_at, REVISION_BUSINESS_DAYS, settings)
        yield build_subject_item(offer, WorkKind.REVISE_TRADE, due_at)


async def _list_payout_items(session: DatabaseSession, settings: Settings) -> list[WorkItem]:
    # A job sends each deposit, so one needs staff only after it has failed.
    needs_staff = col(Payout.kind).not_in(DEPOSIT_KINDS) | (col(Payout.status) == PayoutStatus.FAILED)
    statement = (
        select(Payout, OfferRequest)
        .join(OfferRequest)
        .where(Payout.status != PayoutStatus.SENT, needs_staff)
        .order_by(col(Payout.send_on))
        .limit(MAX_RECORDS_PER_SOURCE)
    )
    return [
        build_subject_item(
            offer, _get_work_kind(payout), get_cutoff_time(payout.send_on, settings), payout.amount_cents
        )
        for payout, offer in await session.exec(statement)
    ]


def _get_work_kind(payout: Payout) -> WorkKind:
    if payout.kind in DEPOSIT_KINDS:
        return WorkKind.RESOLVE_FAILED_PAYOUT
    return WorkKind.SEND_LIEN_PAYOFF if payout.kind == PayoutKind.LIEN_PAYOFF else WorkKind.SEND_REFUND
