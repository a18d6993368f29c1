from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from kickstand.core.models import Record, build_enum_type, get_current_time


class TargetType(StrEnum):
    """The screen that a notification opens."""

    ORDER = "order"
    OFFER = "offer"
    THREAD = "thread"
    VEHICLE = "vehicle"
    SAVED_SEARCH = "saved_search"
    SAVED_VEHICLES = "saved_vehicles"


class Notification(Record, table=True):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", "target_id", postgresql_where=text("read_at IS NULL")),
    )

    user_id: UUID = Field(foreign_key="profiles.id", ondelete="CASCADE")
    title: str
    body: str
    target_type: TargetType | None = Field(default=None, sa_type=build_enum_type(TargetType))
    target_id: UUID | None = None
    read_at: datetime | None = None


class OutboxEmail(Record, table=True):
    """An email that has not been delivered yet. Delivery deletes the row."""

    __tablename__ = "outbox_emails"

    user_id: UUID = Field(foreign_key="profiles.id", ondelete="CASCADE", index=True)
    subject: str
    body: str
    unsubscribe_url: str | None = None
    attempt_count: int = 0
    next_attempt_at: datetime = Field(default_factory=get_current_time, index=True)
