"""Finding and listing threads. The row rules limit a customer to their own."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row
from sqlalchemy.sql import ColumnExpressionArgument
from sqlmodel import col
from sqlmodel.sql.expression import Select

from kickstand.auth.erasure import is_profile_erased
from kickstand.auth.models import Profile
from kickstand.core.database import DatabaseSession
from kickstand.core.errors import NotFoundError
from kickstand.core.pagination import Keyset, Page, PageQuery, fetch_page
from kickstand.messages.models import Message, MessageThread, Party, SubjectType
from kickstand.messages.schemas import MessageDetail, StaffThreadQuery, ThreadDetail, ThreadSummary
from kickstand.messages.subjects import format_subject_title, get_subject_photo_key
from kickstand.offers.models import OfferRequest
from kickstand.orders.models import Order

LATEST_FIRST = Keyset(col(MessageThread.last_message_at), col(MessageThread.id), is_descending=True)
LONGEST_WAIT_FIRST = Keyset(col(MessageThread.awaiting_reply_since), col(MessageThread.id))


async def get_thread(session: DatabaseSession, thread_ref: UUID) -> MessageThread:
    """Return the stored thread, or an unsaved one if the order or offer has no message yet."""
    if thread := await session.get(MessageThread, thread_ref):
        return thread
    if offer := await session.get(OfferRequest, thread_ref):
        return _build_thread(offer.user_id, SubjectType.OFFER, offer)
    if order := await session.get(Order, thread_ref):
        return _build_thread(order.buyer_id, SubjectType.ORDER, order)
    raise NotFoundError("thread_not_found", f"thread_ref={thread_ref} is not an order or offer of the caller")


def get_party(thread: MessageThread, user_id: UUID) -> Party:
    """A staff member is the customer in the threads of their own orders and offers."""
    return Party.CUSTOMER if thread.customer_id == user_id else Party.STAFF


async def get_thread_detail(session: DatabaseSession, thread_ref: UUID, viewer_id: UUID) -> ThreadDetail:
    thread = await get_thread(session, thread_ref)
    return _build_detail(thread, await session.get_one(Profile, thread.customer_id), viewer_id)


async def list_customer_threads(session: DatabaseSession, user_id: UUID, query: PageQuery) -> Page[ThreadSummary]:
    return await _list_threads(session, user_id, query, LATEST_FIRST, col(MessageThread.customer_id) == user_id)


async def list_staff_threads(session: DatabaseSession, staff_id: UUID, query: StaffThreadQuery) -> Page[ThreadSummary]:
    if query.is_unanswered:
        is_unanswered = col(MessageThread.awaiting_reply_since).is_not(None)
        return await _list_threads(session, staff_id, query, LONGEST_WAIT_FIRST, is_unanswered)
    return await _list_threads(session, staff_id, query, LATEST_FIRST)


async def _list_threads(
    session: DatabaseSession,
    viewer_id: UUID,
    query: PageQuery,
    keyset: Keyset,
    *conditions: ColumnExpressionArgument[bool],
) -> Page[ThreadSummary]:
    def build_summary(row: Row[Any]) -> ThreadSummary:
        detail = _build_detail(row.MessageThread, row.Profile, viewer_id)
        return ThreadSummary(**dict(detail), last_message=MessageDetail.model_validate(row.Message))

    cursor_columns = col(MessageThread.id), col(MessageThread.last_message_at), col(MessageThread.awaiting_reply_since)
    statement: Select[*tuple[Any, ...]] = (
        Select(MessageThread, Profile, Message, *cursor_columns)
        .join(Profile, col(Profile.id) == MessageThread.customer_id)
        .join(Message, col(Message.id) == MessageThread.last_message_id)
        .where(*conditions)
    )
    return await fetch_page(session, statement, keyset, query, build_summary)


def _build_thread(customer_id: UUID, subject_type: SubjectType, subject: Order | OfferRequest) -> MessageThread:
    return MessageThread(
        id=subject.id,
        customer_id=customer_id,
        subject_type=subject_type,
        subject_title=format_subject_title(subject),
        photo_key=get_subject_photo_key(subject),
    )


def _build_detail(thread: MessageThread, customer: Profile, viewer_id: UUID) -> ThreadDetail:
    viewer_party = get_party(thread, viewer_id)
    return ThreadDetail(
        id=thread.id,
        subject_type=thread.subject_type,
        subject_title=thread.subject_title,
        photo_key=thread.photo_key,
        customer_label=None if is_profile_erased(customer) else customer.name or customer.email,
        viewer_party=viewer_party,
        unread_count=thread.customer_unread_count if viewer_party == Party.CUSTOMER else thread.staff_unread_count,
        awaiting_reply_since=thread.awaiting_reply_since,
    )
