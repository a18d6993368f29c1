from enum import Enum
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from kickstand.auth.dependencies import CurrentStaff, require_staff
from kickstand.core.dependencies import Context, IdempotencyKey, Session
from kickstand.core.pagination import Page
from kickstand.media.schemas import MediaKey
from kickstand.orders import cancellation, documents, fulfilment, refunds, repayments, views
from kickstand.orders.schemas import (
    OrderDateRequest,
    OrderDeliveryRequest,
    OrderDocumentRequest,
    OrderNoteRequest,
    OrderPaymentRequest,
    OrderReadingRequest,
    OrderReasonRequest,
    OrderRefundRecordRequest,
    OrderSummary,
    StaffOrderDetail,
    StaffOrderQuery,
    StaffOrderRequest,
)

# The other records that change when an order starts or ends.
RELATED_TAGS: list[str | Enum] = ["vehicles", "offers", "finance_applications"]

router = APIRouter(prefix="/staff/orders", tags=["orders"], dependencies=[Depends(require_staff)])


@router.get("")
async def list_staff_orders(query: Annotated[StaffOrderQuery, Query()], session: Session) -> Page[OrderSummary]:
    return await views.list_staff_orders(session, query)


@router.get("/{order_id}")
async def get_staff_order(order_id: UUID, session: Session, context: Context) -> StaffOrderDetail:
    order = await cancellation.get_current_order(session, order_id)
    return await views.load_staff_order_detail(session, context.settings, order)


@router.post("/{order_id}/payments", tags=RELATED_TAGS)
async def record_order_payment(
    order_id: UUID, body: OrderPaymentRequest, idempotency_key: IdempotencyKey, session: Session, context: Context
) -> StaffOrderDetail:
    order = await fulfilment.record_payment(session, order_id, body, idempotency_key)
    return await views.load_staff_order_detail(session, context.settings, order)


@router.post("/{order_id}/extend-balance")
async def extend_order_balance(
    order_id: UUID, body: OrderDateRequest, session: Session, context: Context
) -> StaffOrderDetail:
    order = await fulfilment.extend_balance(session, context.settings, order_id, body)
    return await views.load_staff_order_detail(session, context.settings, order)


@router.post("/{order_id}/start-paperwork")
async def start_order_paperwork(
    order_id: UUID, body: StaffOrderRequest, session: Session, context: Context
) -> StaffOrderDetail:
    order = await fulfilment.start_paperwork(session, order_id, body)
    return await views.load_staff_order_detail(session, context.settings, order)


@router.post("/{order_id}/schedule-delivery")
async def schedule_order_delivery(
    order_id: UUID, body: OrderDateRequest, session: Session, context: Context
) -> StaffOrderDetail:
    order = await fulfilment.schedule_delivery(session, context.settings, order_id, body)
    return await views.load_staff_order_detail(session, context.settings, order)


@router.post("/{order_id}/deliver", tags=RELATED_TAGS)
async def record_order_delivery(
    order_id: UUID, body: OrderDeliveryRequest, session: Session, context: Context
) -> StaffOrderDetail:
    order = await fulfilment.record_delivery(session, context.settings, order_id, body)
    return await views.load_staff_order_detail(session, context.settings, order)


@router.post("/{order_id}/fail-trade-inspection", tags=RELATED_TAGS)
async def fail_trade_inspection(
    order_id: UUID, body: OrderReasonRequest, session: Session, context: Context
) -> StaffOrderDetail:
    order = await fulfilment.fail_trade_inspection(session, order_id, body)
    await repayments.send_card_refund(session, context.providers.payments, order_id)
    return await views.load_staff_order_detail(session, context.settings, order)


@router.post("/{order_id}/cancel", tags=RELATED_TAGS)
async def cancel_order_as_staff(
    order_id: UUID, body: OrderReasonRequest, session: Session, context: Context
) -> StaffOrderDetail:
    order = await fulfilment.cancel_order_as_staff(session, order_id, body)
    await repayments.send_card_refund(session, context.providers.payments, order_id)
    return await views.load_staff_order_detail(session, context.settings, order)


@router.post("/{order_id}/title-sent")
async def record_title_sent(
    order_id: UUID, body: OrderNoteRequest, session: Session, context: Context
) -> StaffOrderDetail:
    order = await fulfilment.record_title_sent(session, order_id, body)
    return await views.load_staff_order_detail(session, context.settings, order)


@router.post("/{order_id}/title-received")
async def record_title_received(
    order_id: UUID, body: StaffOrderRequest, session: Session, context: Context
) -> StaffOrderDetail:
    order = await fulfilment.record_title_received(session, order_id, body)
    return await views.load_staff_order_detail(session, context.settings, order)


@router.post("/{order_id}/complete-refund", tags=RELATED_TAGS)
async def complete_order_refund(
    order_id: UUID, body: OrderReadingRequest, session: Session, context: Context
) -> StaffOrderDetail:
    order = await refunds.complete_refund(session, context.settings, order_id, body)
    await repayments.send_card_refund(session, context.providers.payments, order_id)
    return await views.load_staff_order_detail(session, context.settings, order)


@router.post("/{order_id}/reject-refund")
async def reject_order_refund(
    order_id: UUID, body: OrderReasonRequest, session: Session, context: Context
) -> StaffOrderDetail:
    order = await refunds.reject_refund(session, order_id, body)
    return await views.load_staff_order_detail(session, context.settings, order)


@router.post("/{order_id}/refunds")
async def record_order_refund(
    order_id: UUID, body: OrderRefundRecordRequest, idempotency_key: IdempotencyKey, session: Session, context: Context
) -> StaffOrderDetail:
    order = await repayments.record_refund(session, order_id, body, idempotency_key)
    return await views.load_staff_order_detail(session, context.settings, order)


@router.post("/{order_id}/documents")
async def attach_order_document(
    order_id: UUID, body: OrderDocumentRequest, session: Session, context: Context
) -> StaffOrderDetail:
    order = await documents.attach_document(session, order_id, body)
    return await views.load_staff_order_detail(session, context.settings, order)


@router.delete("/{order_id}/documents/{key}")
async def remove_order_document(
    order_id: UUID, key: MediaKey, staff: CurrentStaff, session: Session, context: Context
) -> StaffOrderDetail:
    order = await documents.remove_document(session, order_id, key, staff.id)
    return await views.load_staff_order_detail(session, context.settings, order)
