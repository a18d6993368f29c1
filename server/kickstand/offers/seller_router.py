from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from kickstand.auth.dependencies import CurrentUser, require_user
from kickstand.core.address import Address
from kickstand.core.dependencies import Context, Session
from kickstand.core.pagination import Page
from kickstand.offers import lifecycle, paperwork, queries, selling
from kickstand.offers.schemas import (
    BankAccountInput,
    OfferAcceptance,
    OfferCreate,
    OfferDetail,
    OfferDocumentsInput,
    OfferQuery,
    OfferSummary,
)

router = APIRouter(prefix="/offers", tags=["offers"], dependencies=[Depends(require_user)])


@router.get("")
async def list_offers(query: Annotated[OfferQuery, Query()], user: CurrentUser, session: Session) -> Page[OfferSummary]:
    return await queries.list_offers(session, user.id, query)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_offer(body: OfferCreate, user: CurrentUser, context: Context, session: Session) -> OfferDetail:
    offer = await selling.create_offer(session, context.settings, user.id, body)
    return await queries.load_offer_detail(session, context.settings, offer)


@router.get("/{offer_id}")
async def get_offer(offer_id: UUID, context: Context, session: Session) -> OfferDetail:
    offer = await lifecycle.get_offer(session, offer_id)
    return await queries.load_offer_detail(session, context.settings, offer)


@router.post("/{offer_id}/accept")
async def accept_offer(
    offer_id: UUID, context: Context, session: Session, body: OfferAcceptance | None = None
) -> OfferDetail:
    offer = await selling.accept_offer(session, context.settings, offer_id, body)
    return await queries.load_offer_detail(session, context.settings, offer)


@router.post("/{offer_id}/decline")
async def decline_offer(offer_id: UUID, context: Context, session: Session) -> OfferDetail:
    offer = await selling.decline_offer(session, context.settings, offer_id)
    return await queries.load_offer_detail(session, context.settings, offer)


@router.post("/{offer_id}/withdraw")
async def withdraw_offer(offer_id: UUID, context: Context, session: Session) -> OfferDetail:
    offer = await selling.withdraw_offer(session, context.settings, offer_id)
    return await queries.load_offer_detail(session, context.settings, offer)


@router.put("/{offer_id}/bank-account", tags=["orders"])
async def set_offer_bank_account(
    offer_id: UUID, body: BankAccountInput, context: Context, session: Session
) -> OfferDetail:
    offer = await paperwork.set_bank_account(session, context, offer_id, body)
    return await queries.load_offer_detail(session, context.settings, offer)


@router.put("/{offer_id}/pickup-address")
async def set_offer_pickup_address(offer_id: UUID, body: Address, context: Context, session: Session) -> OfferDetail:
    offer = await paperwork.set_pickup_address(session, offer_id, body)
    return await queries.load_offer_detail(session, context.settings, offer)


@router.put("/{offer_id}/documents", tags=["orders"])
async def set_offer_documents(
    offer_id: UUID, body: OfferDocumentsInput, context: Context, session: Session
) -> OfferDetail:
    offer = await paperwork.set_documents(session, offer_id, body)
    return await queries.load_offer_detail(session, context.settings, offer)
