from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from kickstand.auth.dependencies import require_staff
from kickstand.core.dependencies import Context, IdempotencyKey, Session
from kickstand.core.pagination import Page
from kickstand.offers import appraisal, lifecycle, payouts, pickup, queries
from kickstand.offers.schemas import (
    OfferNoteInput,
    OfferPriceInput,
    OfferQueueItem,
    OfferQueueQuery,
    OfferRevisionInput,
    PayoutRecordInput,
    ShortfallInput,
    StaffOfferDetail,
)

router = APIRouter(prefix="/staff/offers", tags=["offers"], dependencies=[Depends(require_staff)])


@router.get("")
async def list_offer_queue(query: Annotated[OfferQueueQuery, Query()], session: Session) -> Page[OfferQueueItem]:
    return await queries.list_offer_queue(session, query)


@router.get("/{offer_id}")
async def get_staff_offer(offer_id: UUID, context: Context, session: Session) -> StaffOfferDetail:
    offer = await lifecycle.get_offer(session, offer_id)
    return await queries.load_staff_offer_detail(session, context.settings, offer)


@router.post("/{offer_id}/price")
async def price_offer(offer_id: UUID, body: OfferPriceInput, context: Context, session: Session) -> StaffOfferDetail:
    offer = await appraisal.price_offer(session, context.settings, offer_id, body)
    return await queries.load_staff_offer_detail(session, context.settings, offer)


@router.post("/{offer_id}/refuse")
async def refuse_offer(offer_id: UUID, body: OfferNoteInput, context: Context, session: Session) -> StaffOfferDetail:
    offer = await appraisal.refuse_offer(session, context.settings, offer_id, body.note)
    return await queries.load_staff_offer_detail(session, context.settings, offer)


@router.post("/{offer_id}/request-documents", tags=["orders"])
async def request_offer_documents(
    offer_id: UUID, body: OfferNoteInput, context: Context, session: Session
) -> StaffOfferDetail:
    offer = await pickup.request_documents(session, offer_id, body.note)
    return await queries.load_staff_offer_detail(session, context.settings, offer)


@router.post("/{offer_id}/shortfall")
async def record_offer_shortfall(
    offer_id: UUID, body: ShortfallInput, idempotency_key: IdempotencyKey, context: Context, session: Session
) -> StaffOfferDetail:
    offer = await pickup.record_shortfall(session, offer_id, body.amount_cents, idempotency_key)
    return await queries.load_staff_offer_detail(session, context.settings, offer)


@router.post("/{offer_id}/start-pickup")
async def start_offer_pickup(offer_id: UUID, context: Context, session: Session) -> StaffOfferDetail:
    offer = await pickup.start_pickup(session, offer_id)
    return await queries.load_staff_offer_detail(session, context.settings, offer)


@router.post("/{offer_id}/pass-inspection")
async def pass_offer_inspection(offer_id: UUID, context: Context, session: Session) -> StaffOfferDetail:
    offer = await pickup.pass_inspection(session, context, offer_id)
    return await queries.load_staff_offer_detail(session, context.settings, offer)


@router.post("/{offer_id}/revise")
async def revise_offer(
    offer_id: UUID, body: OfferRevisionInput, context: Context, session: Session
) -> StaffOfferDetail:
    offer = await appraisal.revise_offer(session, context.settings, offer_id, body.deductions)
    return await queries.load_staff_offer_detail(session, context.settings, offer)


@router.post("/{offer_id}/reject")
async def reject_offer(offer_id: UUID, body: OfferNoteInput, context: Context, session: Session) -> StaffOfferDetail:
    offer = await appraisal.reject_vehicle(session, context.settings, offer_id, body.note)
    return await queries.load_staff_offer_detail(session, context.settings, offer)


@router.post("/{offer_id}/payouts/{payout_id}/record")
async def record_offer_payout(
    offer_id: UUID, payout_id: UUID, body: PayoutRecordInput, context: Context, session: Session
) -> StaffOfferDetail:
    offer = await payouts.record_payout(session, context.settings, offer_id, payout_id, body.reference)
    return await queries.load_staff_offer_detail(session, context.settings, offer)
