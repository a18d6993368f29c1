"""The files that staff attach to an order."""

from uuid import UUID

from kickstand.core.database import DatabaseSession
from kickstand.core.errors import InvalidFieldError, NotFoundError
from kickstand.media.models import MediaPurpose
from kickstand.media.service import assign_media_owner, check_media_keys, get_media_file
from kickstand.orders.actions import lock_for_staff_action
from kickstand.orders.lifecycle import record_event
from kickstand.orders.models import Order, OrderEventKind
from kickstand.orders.schemas import OrderDocumentRequest, StaffOrderAction, StaffOrderRequest

MAX_DOCUMENT_COUNT = 30


async def attach_document(session: DatabaseSession, order_id: UUID, request: OrderDocumentRequest) -> Order:
    await check_media_keys(session, [request.key], MediaPurpose.DOCUMENT, field="key")
    media_file = await get_media_file(session, request.key)
    async with lock_for_staff_action(session, order_id, StaffOrderAction.EDIT_DOCUMENTS, request) as order:
        if any(document["key"] == request.key for document in order.documents):
            return order
        if media_file.owner_id not in {order.buyer_id, session.identity.user_id}:
            raise InvalidFieldError("key", "unknown_media", f"key={request.key} belongs to another user")
        if len(order.documents) >= MAX_DOCUMENT_COUNT:
            raise InvalidFieldError("key", "too_many_documents", f"an order holds {MAX_DOCUMENT_COUNT} documents")
        await assign_media_owner(session, [request.key], order.buyer_id)
        document = {"key": request.key, "title": request.title, "content_type": media_file.content_type}
        order.documents = [*order.documents, document]
        await record_event(session, order, OrderEventKind.DOCUMENT_ATTACHED, note=request.title)
    return order


async def remove_document(session: DatabaseSession, order_id: UUID, key: str, staff_id: UUID) -> Order:
    """Take a file off the order and away from the buyer, who may have been sent it by mistake."""
    async with lock_for_staff_action(session, order_id, StaffOrderAction.EDIT_DOCUMENTS, StaffOrderRequest()) as order:
        document = next((document for document in order.documents if document["key"] == key), None)
        if document is None:
            raise NotFoundError("document_not_found", f"order_id={order_id} has no document with key={key}")
        order.documents = [other for other in order.documents if other is not document]
        (await get_media_file(session, key)).owner_id = staff_id
        await record_event(session, order, OrderEventKind.DOCUMENT_REMOVED, note=document["title"])
    return order
