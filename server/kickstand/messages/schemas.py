from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from kickstand.core.pagination import PageQuery
from kickstand.core.schemas import RequestModel, ResponseModel, reject_nul_character
from kickstand.messages.models import Party, SubjectType

MAX_MESSAGE_LENGTH = 2_000

MessageBody = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_MESSAGE_LENGTH), AfterValidator(reject_nul_character)
]


class MessageInput(RequestModel):
    id: UUID = Field(description="Chosen by the client, so that a retry does not post the message twice.")
    body: MessageBody


class MessageDetail(ResponseModel):
    id: UUID
    sender_party: Party
    body: str | None
    created_at: datetime


class StaffThreadQuery(PageQuery):
    is_unanswered: bool = False


class ThreadDetail(ResponseModel):
    id: UUID = Field(description="The id of the order or offer.")
    subject_type: SubjectType
    subject_title: str
    photo_key: str | None
    customer_label: str | None = Field(description="The customer's name or else email; null for a deleted account.")
    viewer_party: Party
    unread_count: int
    awaiting_reply_since: datetime | None


class ThreadSummary(ThreadDetail):
    last_message: MessageDetail
