from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select, update

from kickstand.auth.erasure import is_profile_erased
from kickstand.auth.models import Profile
from kickstand.core.database import DatabaseSession, use_system_role
from kickstand.core.errors import ConflictError, RateLimitError
from kickstand.core.pagination import Keyset, Page, PageQuery, fetch_page
from kickstand.core.rate_limits import count_recent_records
from kickstand.core.records import insert_unless_duplicate
from kickstand.messages.models import Message, MessageThread, Party
from kickstand.messages.schemas import MessageDetail, MessageInput
from kickstand.messages.threads import get_party, get_thread
from kickstand.notifications.events import EventTopic, publish_event
from kickstand.notifications.models import Notification, TargetType
from kickstand.notifications.service import mark_notifications_read, notify_user

MAX_CUSTOMER_MESSAGES_PER_HOUR = 120

NEWEST_FIRST = Keyset(col(Message.created_at), col(Message.id), is_descending=True)
IS_THREAD_NOTIFICATION = col(Notification.target_type) == TargetType.THREAD


async def list_messages(session: DatabaseSession, thread_ref: UUID, query: PageQuery) -> Page[MessageDetail]:
    await get_thread(session, thread_ref)
    statement = select(Message).where(Message.thread_ref == thread_ref)
    return await fetch_page(session, statement, NEWEST_FIRST, query, MessageDetail.model_validate)


async def send_message(session: DatabaseSession, thread_ref: UUID, sender_id: UUID, draft: MessageInput) -> Message:
    thread = await _lock_thread(session, await get_thread(session, thread_ref))
    sent_message = await session.get(Message, draft.id)
    if sent_message and (sent_message.thread_ref, sent_message.sender_id) == (thread_ref, sender_id):
        return sent_message

    party = get_party(thread, sender_id)
    if party == Party.CUSTOMER:
        await _check_rate_limit(session, sender_id)
    if is_profile_erased(await session.get_one(Profile, thread.customer_id)):
        raise ConflictError("customer_deleted", f"the customer of thread_ref={thread_ref} deleted their account")

    message = Message(id=draft.id, thread_ref=thread_ref, sender_id=sender_id, sender_party=party, body=draft.body)
    if not await insert_unless_duplicate(session, message):
        raise ConflictError("message_id_used", f"id={draft.id} belongs to another message")

    # One notification covers every reply until the customer reads the thread.
    if party == Party.STAFF and thread.customer_unread_count == 0:
        await notify_user(
            session,
            thread.customer_id,
            title=f"New message about the {thread.subject_title}",
            body=draft.body,
            target_type=TargetType.THREAD,
            target_id=thread_ref,
        )
    async with use_system_role(session):
        _record_message(thread, message)
    await _publish_thread_event(session, thread)
    return message


async def mark_thread_read(session: DatabaseSession, thread_ref: UUID, reader_id: UUID) -> None:
    thread = await get_thread(session, thread_ref)
    async with use_system_role(session):
        if get_party(thread, reader_id) == Party.CUSTOMER:
            await _update_thread(session, thread, customer_unread_count=0)
            await mark_notifications_read(
                session, reader_id, col(Notification.target_id) == thread_ref, IS_THREAD_NOTIFICATION
            )
        else:
            await _update_thread(session, thread, staff_unread_count=0)


async def resolve_thread(session: DatabaseSession, thread_ref: UUID) -> None:
    """Remove a thread that needs no reply from the unanswered list."""
    thread = await get_thread(session, thread_ref)
    async with use_system_role(session):
        await _update_thread(session, thread, awaiting_reply_since=None, staff_unread_count=0)


async def anonymize_threads(session: DatabaseSession, customer_id: UUID) -> None:
    """Clear both parties' text, since a reply can quote the customer's details. Needs the system role."""
    is_own_thread = col(MessageThread.customer_id) == customer_id
    await session.exec(
        update(MessageThread)
        .where(is_own_thread)
        .values(photo_key=None, awaiting_reply_since=None, customer_unread_count=0, staff_unread_count=0)
    )
    await session.exec(
        update(Message).where(col(Message.thread_ref) == MessageThread.id, is_own_thread).values(body=None)
    )


async def _lock_thread(session: DatabaseSession, thread: MessageThread) -> MessageThread:
    async with use_system_role(session):
        await insert_unless_duplicate(session, thread)
        return await session.get_one(MessageThread, thread.id, with_for_update=True, populate_existing=True)


async def _check_rate_limit(session: DatabaseSession, sender_id: UUID) -> None:
    limit = MAX_CUSTOMER_MESSAGES_PER_HOUR
    if await count_recent_records(session, Message, Message.sender_id == sender_id, window=timedelta(hours=1)) >= limit:
        raise RateLimitError("message_rate_limited", f"user_id={sender_id} sent {limit} messages an hour", limit=limit)


def _record_message(thread: MessageThread, message: Message) -> None:
    thread.last_message_id = message.id
    thread.last_message_at = message.created_at
    if message.sender_party == Party.CUSTOMER:
        thread.staff_unread_count += 1
        thread.awaiting_reply_since = thread.awaiting_reply_since or message.created_at
    else:
        thread.customer_unread_count += 1
        thread.staff_unread_count = 0
        thread.awaiting_reply_since = None


async def _update_thread(session: DatabaseSession, thread: MessageThread, **values: int | None) -> None:
    await session.exec(update(MessageThread).where(col(MessageThread.id) == thread.id).values(values))
    await _publish_thread_event(session, thread)


async def _publish_thread_event(session: DatabaseSession, thread: MessageThread) -> None:
    await publish_event(session, EventTopic.MESSAGES, thread.id, user_id=thread.customer_id, to_staff=True)
