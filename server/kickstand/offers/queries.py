"""Lists and details of offers, as replies."""

from typing import Any
from uuid import UUID

from sqlalchemy.sql import ColumnElement
from sqlmodel import col, select

from kickstand.auth.erasure import format_email_for_staff
from kickstand.auth.models import Profile
from kickstand.core.business_days import calculate_payout_date, find_next_opening
from kickstand.core.database import DatabaseSession
from kickstand.core.models import get_current_time
from kickstand.core.pagination import Keyset, Page, fetch_page
from kickstand.core.settings import Settings
from kickstand.media.service import list_pdf_keys
from kickstand.offers.actions import (
    OfferState,
    list_missing_requirements,
    list_seller_actions,
    list_staff_actions,
    load_offer_state,
)
from kickstand.offers.lifecycle import build_past_deadline_condition, get_deadline, get_effective_status
from kickstand.offers.models import IS_OPEN, OfferEvent, OfferKind, OfferRequest, OfferStatus, Payout, PayoutStatus
from kickstand.offers.payouts import is_recordable
from kickstand.offers.schemas import (
    OfferDetail,
    OfferHistoryEntry,
    OfferProceeds,
    OfferQuery,
    OfferQueue,
    OfferQueueItem,
    OfferQueueQuery,
    OfferSummary,
    SellerOfferAction,
    StaffOfferDetail,
)
from kickstand.pricing import calculate_sale_proceeds

NEWEST_FIRST = Keyset(col(OfferRequest.created_at), col(OfferRequest.id), is_descending=True)
OLDEST_FIRST = Keyset(col(OfferRequest.created_at), col(OfferRequest.id))

QUEUE_CONDITIONS: dict[OfferQueue, list[ColumnElement[bool]]] = {
    OfferQueue.PRICING: [col(OfferRequest.status) == OfferStatus.SUBMITTED],
    OfferQueue.PICKUP: [
        col(OfferRequest.status).in_([OfferStatus.ACCEPTED, OfferStatus.INSPECTING]),
        # An accepted trade is collected with its order, so only one that failed inspection needs staff here.
        (col(OfferRequest.kind) == OfferKind.SELL) | (col(OfferRequest.status) == OfferStatus.INSPECTING),
        col(OfferRequest.collected_at).is_(None),
    ],
    OfferQueue.PAYOUTS: [col(OfferRequest.id).in_(select(Payout.offer_id).where(Payout.status != PayoutStatus.SENT))],
    OfferQueue.ALL: [],
}


async def list_offers(session: DatabaseSession, user_id: UUID, query: OfferQuery) -> Page[OfferSummary]:
    statement = select(OfferRequest).where(OfferRequest.user_id == user_id)
    is_within_deadline = build_past_deadline_condition().is_not(True)
    if query.is_usable_trade:
        statement = statement.where(
            OfferRequest.kind == OfferKind.TRADE, OfferRequest.status == OfferStatus.ACCEPTED, is_within_deadline
        )
    if query.open_vin:
        statement = statement.where(OfferRequest.vin == query.open_vin, IS_OPEN, is_within_deadline)
    return await fetch_page(session, statement, NEWEST_FIRST, query, build_offer_summary)


async def list_offer_queue(session: DatabaseSession, query: OfferQueueQuery) -> Page[OfferQueueItem]:
    statement = select(OfferRequest).where(*QUEUE_CONDITIONS[query.queue])
    keyset = NEWEST_FIRST if query.queue == OfferQueue.ALL else OLDEST_FIRST
    return await fetch_page(session, statement, keyset, query, lambda offer: OfferQueueItem(**_dump_summary(offer)))


def build_offer_summary(offer: OfferRequest) -> OfferSummary:
    return OfferSummary(**_dump_summary(offer))


async def load_offer_detail(session: DatabaseSession, settings: Settings, offer: OfferRequest) -> OfferDetail:
    state = await load_offer_state(session, offer)
    return OfferDetail(
        **await _load_record(session, state, settings),
        allowed_actions=list_seller_actions(state),
        staff_open_at=find_next_opening(get_current_time(), settings),
        transfer_instructions=settings.transfer_instructions if state.shortfall_due_cents else None,
    )


async def load_staff_offer_detail(
    session: DatabaseSession, settings: Settings, offer: OfferRequest
) -> StaffOfferDetail:
    state = await load_offer_state(session, offer)
    seller = await session.get_one(Profile, offer.user_id)
    events = await session.exec(
        select(OfferEvent, Profile.email)
        .outerjoin(Profile)
        .where(OfferEvent.offer_id == offer.id)
        .order_by(col(OfferEvent.created_at))
    )
    return StaffOfferDetail(
        **await _load_record(session, state, settings),
        allowed_actions=list_staff_actions(state),
        recordable_payout_ids=[payout.id for payout in state.payouts if is_recordable(payout)],
        has_bill_of_sale=SellerOfferAction.GET_BILL_OF_SALE in list_seller_actions(state),
        seller_name=seller.name,
        seller_email=format_email_for_staff(seller.email),
        history=[
            OfferHistoryEntry(**event.model_dump(), actor_email=email and format_email_for_staff(email))
            for event, email in events
        ],
    )


def _build_proceeds(offer: OfferRequest) -> OfferProceeds | None:
    if offer.offer_cents is None:
        return None
    proceeds = calculate_sale_proceeds(offer.offer_cents, offer.lien_payoff_cents)
    return OfferProceeds(offer_cents=offer.offer_cents, **vars(proceeds))


def _dump_summary(offer: OfferRequest) -> dict[str, Any]:
    status = get_effective_status(offer)
    return {
        **offer.model_dump(),
        "status": status,
        "proceeds": _build_proceeds(offer),
        "deadline": None if status == OfferStatus.EXPIRED else get_deadline(offer),
        "is_revised": bool(offer.deductions),
    }


async def _load_record(session: DatabaseSession, state: OfferState, settings: Settings) -> dict[str, Any]:
    return {
        **_dump_summary(state.offer),
        "pdf_keys": await list_pdf_keys(session, state.offer.doc_keys + state.offer.identity_doc_keys),
        "missing_requirements": list_missing_requirements(state),
        "shortfall_due_cents": state.shortfall_due_cents,
        "payouts": state.payouts,
        "next_payout_date": calculate_payout_date(get_current_time(), settings),
    }
