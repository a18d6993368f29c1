from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from kickstand.core.models import Record, build_enum_type


class SubjectType(StrEnum):
    ORDER = "order"
    OFFER = "offer"


class Party(StrEnum):
    CUSTOMER = "customer"
    STAFF = "staff"


class MessageThread(Record, table=True):
    """The conversation about one order or offer, whose id it shares. The first message creates the row."""

    __tablename__ = "message_threads"
    __table_args__ = (
        Index(None, "customer_id", "last_message_at", "id"),
        Index(None, "last_message_at", "id"),
        Index(None, "awaiting_reply_since", "id", postgresql_where=text("awaiting_reply_since IS NOT NULL")),
    )

    customer_id: UUID = Field(foreign_key="profiles.id")
    subject_type: SubjectType = Field(sa_type=build_enum_type(SubjectType))
    subject_title: str
    photo_key: str | None
    # Not a foreign key, because messages reference this table and the two would form a cycle.
    last_message_id: UUID | None = None
    last_message_at: datetime | None = None
    awaiting_reply_since: datetime | None = None
    customer_unread_count: int = 0
    staff_unread_count: int = 0


class Message(Record, table=True):
    """`body` is null once the thread's customer has deleted their account."""

    __tablename__ = "messages"
    __table_args__ = (Index(None, "thread_ref", "created_at", "id"), Index(None, "sender_id", "created_at"))

    thread_ref: UUID = Field(foreign_key="message_threads.id")
    sender_id: UUID = Field(foreign_key="profiles.id")
    sender_party: Party = Field(sa_type=build_enum_type(Party))
    body: str | None
