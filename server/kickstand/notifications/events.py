"""Live events. They travel through PostgreSQL NOTIFY, so they reach every API process, and only after a commit."""

from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import String, bindparam
from sqlmodel import func, select

from kickstand.core.database import DatabaseSession

EVENT_CHANNEL = "kickstand_events"
PUBLISH_EVENT = select(func.pg_notify(EVENT_CHANNEL, bindparam("event", type_=String)))


class EventTopic(StrEnum):
    """Each value is an API tag, which the app invalidates when the event arrives."""

    ORDERS = "orders"
    OFFERS = "offers"
    FINANCE_APPLICATIONS = "finance_applications"
    MESSAGES = "messages"
    NOTIFICATIONS = "notifications"


class LiveEvent(BaseModel):
    topic: EventTopic
    record_id: UUID
    user_id: UUID | None
    to_staff: bool

    def to_parameters(self) -> dict[str, str]:
        """Return the bound value of `PUBLISH_EVENT`, or of a statement built on it."""
        return {"event": self.model_dump_json()}


async def publish_event(
    session: DatabaseSession, topic: EventTopic, record_id: UUID, *, user_id: UUID | None = None, to_staff: bool = False
) -> None:
    """Tell the open apps of `user_id`, and of all staff if `to_staff`, that a record changed."""
    event = LiveEvent(topic=topic, record_id=record_id, user_id=user_id, to_staff=to_staff)
    await session.exec(PUBLISH_EVENT, params=event.to_parameters())
