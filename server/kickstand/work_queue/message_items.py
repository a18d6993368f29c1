"""Threads in which the customer wrote last."""

from datetime import timedelta

from sqlmodel import col, select

from kickstand.core.business_days import calculate_response_deadline
from kickstand.core.database import DatabaseSession
from kickstand.core.settings import Settings
from kickstand.messages.models import MessageThread, SubjectType
from kickstand.work_queue.limits import MAX_RECORDS_PER_SOURCE
from kickstand.work_queue.schemas import WorkItem, WorkKind, WorkTarget

REPLY_TARGET = timedelta(hours=2)


async def list_message_items(session: DatabaseSession, settings: Settings) -> list[WorkItem]:
    awaiting_reply_since = col(MessageThread.awaiting_reply_since)
    statement = select(MessageThread).where(awaiting_reply_since.is_not(None)).order_by(awaiting_reply_since)
    return [
        WorkItem(
            kind=WorkKind.ANSWER_MESSAGE,
            target_type=WorkTarget.THREAD,
            target_id=thread.id,
            due_at=calculate_response_deadline(thread.awaiting_reply_since, REPLY_TARGET, settings),
            vehicle_title=thread.subject_title,
            photo_key=thread.photo_key,
            is_photo_private=thread.subject_type == SubjectType.OFFER,
        )
        for thread in await session.exec(statement.limit(MAX_RECORDS_PER_SOURCE))
        if thread.awaiting_reply_since
    ]
