from uuid import UUID

from sqlalchemy import String, bindparam, literal
from sqlalchemy.sql import ColumnExpressionArgument
from sqlmodel import SQLModel, col, delete, func, insert, select, update
from sqlmodel.sql.expression import Select, SelectOfScalar

from kickstand.auth.erasure import IS_PROFILE_ERASED
from kickstand.auth.models import Profile
from kickstand.core.database import DatabaseSession, use_system_role
from kickstand.core.models import get_current_time
from kickstand.core.pagination import AnySelect, Keyset, Page, PageQuery, fetch_page
from kickstand.core.schemas import collapse_whitespace
from kickstand.notifications.events import PUBLISH_EVENT, EventTopic, LiveEvent
from kickstand.notifications.models import Notification, OutboxEmail, TargetType
from kickstand.notifications.schemas import NotificationDetail

NEWEST_FIRST = Keyset(col(Notification.created_at), col(Notification.id), is_descending=True)
IS_UNREAD = col(Notification.read_at).is_(None)


def _build_send_statement() -> SelectOfScalar[object]:
    """Insert the notification, copy it to the outbox and publish its event. An erased profile gets none of them."""
    columns = SQLModel.metadata.tables["notifications"].columns
    values: AnySelect = Select(*(bindparam(column.name, type_=column.type) for column in columns))
    values = values.where(Profile.id == bindparam("user_id"), ~IS_PROFILE_ERASED)
    notification = insert(Notification).from_select(columns.keys(), values).returning(*columns).cte()
    email_values = {
        "id": notification.c.id,
        "created_at": notification.c.created_at,
        "user_id": notification.c.user_id,
        "subject": notification.c.title,
        "body": bindparam("email_body", type_=String),
        "unsubscribe_url": bindparam("unsubscribe_url", type_=String),
        "attempt_count": literal(0),
        "next_attempt_at": notification.c.created_at,
    }
    email = insert(OutboxEmail).from_select(list(email_values), Select(*email_values.values())).cte()
    return PUBLISH_EVENT.select_from(notification).add_cte(email)


SEND_NOTIFICATION = _build_send_statement()


async def notify_user(
    session: DatabaseSession,
    user_id: UUID,
    *,
    title: str,
    body: str,
    target_type: TargetType | None = None,
    target_id: UUID | None = None,
    email_body: str | None = None,
    unsubscribe_url: str | None = None,
) -> None:
    """Add an inbox entry and queue its email in the caller's transaction, whatever the caller's role."""
    # The title becomes the Subject header, which cannot hold a line break.
    title = collapse_whitespace(title)
    notification = Notification(user_id=user_id, title=title, body=body, target_type=target_type, target_id=target_id)
    event = LiveEvent(topic=EventTopic.NOTIFICATIONS, record_id=notification.id, user_id=user_id, to_staff=False)
    email_values = {"email_body": email_body or body, "unsubscribe_url": unsubscribe_url}
    values = notification.model_dump() | email_values | event.to_parameters()
    async with use_system_role(session):
        await session.exec(SEND_NOTIFICATION, params=values)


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
