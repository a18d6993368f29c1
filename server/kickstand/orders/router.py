from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from kickstand.auth.dependencies import CurrentUser, require_user, require_user_or_staff
from kickstand.core.dependencies import Context, IdempotencyKey, Session
from kickstand.core.pagination import Page, PageQuery
from kickstand.orders import cancellation, checkout, deposits, fulfilment, refunds, service, views
from kickstand.orders.bill_of_sale import create_bill_of_sale
from kickstand.orders.financing_router import router as financing_router
from kickstand.orders.repayments import send_card_refund
from kickstand.orders.schemas import (
    OrderCreate,
    OrderDetail,
    OrderPreview,
    OrderPreviewRequest,
    OrderSummary,
    RefundRequest,
)
from kickstand.orders.staff_router import RELATED_TAGS
from kickstand.orders.staff_router import router as staff_router
from kickstand.payments.schemas import CardInput

router = APIRouter()
buyer_router = APIRouter(prefix="/orders", tags=["orders"], dependencies=[Depends(require_user)])


@router.post("/orders/preview", dependencies=[Depends(require_user)])
async def preview_order(body: OrderPreviewRequest, session: Session, context: Context) -> OrderPreview:
    return await checkout.preview_order(session, context.settings, body)


@router.get(
    "/orders/{order_id}/bill-of-sale",
    dependencies=[Depends(require_user_or_staff)],
    response_class=Response,
    responses={HTTPStatus.OK.value: {"content": {"application/pdf": {}}}},
)
async def get_order_bill_of_sale(order_id: UUID, session: Session, context: Context) -> Response:
    content = await create_bill_of_sale(session, context.settings, await service.get_order(session, order_id))
    return Response(content, media_type="application/pdf", headers={"Cache-Control": "private, no-store"})


@buyer_router.post("", status_code=HTTPStatus.CREATED, tags=RELATED_TAGS)
async def create_order(
    body: OrderCreate, idempotency_key: IdempotencyKey, user: CurrentUser, session: Session, context: Context
) -> OrderDetail:
    return await checkout.place_order(session, context.settings, user.id, body, idempotency_key)


@buyer_router.get("")
async def list_orders(query: Annotated[PageQuery, Query()], user: CurrentUser, session: Session) -> Page[OrderSummary]:
    return await views.list_buyer_orders(session, user.id, query)


@buyer_router.get("/{order_id}")
async def get_order(order_id: UUID, session: Session, context: Context) -> OrderDetail:
    order = await cancellation.get_current_order(session, order_id)
    return await views.load_order_detail(session, context.settings, order)


@buyer_router.post("/{order_id}/deposit", tags=["vehicles"])
async def pay_deposit(
    order_id: UUID, body: CardInput, idempotency_key: IdempotencyKey, session: Session, context: Context
) -> OrderDetail:
    order = await deposits.pay_deposit(session, context, order_id, body.to_card(), idempotency_key)
    return await views.load_order_detail(session, context.settings, order)


@buyer_router.post("/{order_id}/cancel", tags=RELATED_TAGS)
async def cancel_order(order_id: UUID, session: Session, context: Context) -> OrderDetail:
    order = await cancellation.cancel_order(session, order_id)
    await send_card_refund(session, context.providers.payments, order_id)
    return await views.load_order_detail(session, context.settings, order)


@buyer_router.post("/{order_id}/confirm-title")
async def confirm_title(order_id: UUID, session: Session, context: Context) -> OrderDetail:
    order = await fulfilment.confirm_title(session, context.settings, order_id)
    return await views.load_order_detail(session, context.settings, order)


@buyer_router.post("/{order_id}/request-refund")
async def request_refund(order_id: UUID, body: RefundRequest, session: Session, context: Context) -> OrderDetail:
    order = await refunds.request_refund(session, context.settings, order_id, body)
    return await views.load_order_detail(session, context.settings, order)


@buyer_router.post("/{order_id}/withdraw-refund")
async def withdraw_refund(order_id: UUID, session: Session, context: Context) -> OrderDetail:
    order = await refunds.withdraw_refund(session, context.settings, order_id)
    return await views.load_order_detail(session, context.settings, order)


router.include_router(buyer_router)
router.include_router(staff_router)
router.include_router(financing_router)
