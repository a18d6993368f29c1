from uuid import UUID

from sqlalchemy.sql import ColumnExpressionArgument
from sqlmodel import col, delete, func, select, update

from kickstand.auth.erasure import is_profile_erased
from kickstand.auth.models import Profile
from kickstand.core.database import DatabaseSession, use_system_role
from kickstand.core.models import get_current_time
from kickstand.core.pagination import Keyset, Page, PageQuery, fetch_page
from kickstand.core.schemas import collapse_whitespace
from kickstand.notifications.events import EventTopic, publish_event
from kickstand.notifications.models import Notification, OutboxEmail, TargetType
from kickstand.notifications.schemas import NotificationDetail

NEWEST_FIRST = Keyset(col(Notification.created_at), col(Notification.id), is_descending=True)
IS_UNREAD = col(Notification.read_at).is_(None)


async def notify_user(
    session: DatabaseSession,
    user_id: UUID,
    *,
    title: str,
    body: str,
    target_type: TargetType | None = None,
    target_id: UUID | None = None,
    unsubscribe_url: str | None = None,
) -> None:
    """Add an inbox entry and queue its email in the caller's transaction, whatever the caller's role."""
    # The title becomes the Subject header, which cannot hold a line break.
    title = collapse_whitespace(title)
    notification = Notification(user_id=user_id, title=title, body=body, target_type=target_type, target_id=target_id)
    email = OutboxEmail(user_id=user_id, subject=title, body=body, unsubscribe_url=unsubscribe_url)
    async with use_system_role(session):
        if is_profile_erased(await session.get_one(Profile, user_id)):
            return
        session.add_all([notification, email])
        await publish_event(session, EventTopic.NOTIFICATIONS, notification.id, user_id=user_id)


async def list_notifications(session: DatabaseSession, user_id: UUID, query: PageQuery) -> Page[NotificationDetail]:
    statement = select(Notification).where(Notification.user_id == user_id)
    return await fetch_page(session, statement, NEWEST_FIRST, query, NotificationDetail.model_validate)


async def count_unread_notifications(session: DatabaseSession, user_id: UUID) -> int:
    return (await session.exec(select(func.count()).where(Notification.user_id == user_id, IS_UNREAD))).one()


async def mark_notifications_read(
    session: DatabaseSession, user_id: UUID, *conditions: ColumnExpressionArgument[bool]
) -> None:
    await session.exec(
        update(Notification)
        .where(col(Notification.user_id) == user_id, IS_UNREAD, *conditions)
        .values(read_at=get_current_time())
    )


async def delete_notifications(session: DatabaseSession, user_id: UUID) -> None:
    """Delete the inbox and the undelivered email of `user_id`. Needs the system role."""
    await session.exec(delete(Notification).where(col(Notification.user_id) == user_id))
    await session.exec(delete(OutboxEmail).where(col(OutboxEmail.user_id) == user_id))
