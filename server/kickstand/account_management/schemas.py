from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kickstand.auth.models import Topic
from kickstand.core.address import ZipCode
from kickstand.core.schemas import OptionalShortText, RequestModel, ResponseModel
from kickstand.messages.models import SubjectType


def normalize_topics(topics: list[Topic]) -> list[Topic]:
    return [topic for topic in Topic if topic in topics]


TopicList = Annotated[list[Topic], Field(max_length=len(Topic)), AfterValidator(normalize_topics)]


class ProfileChanges(RequestModel):
    """An omitted field keeps its value."""

    name: OptionalShortText = Field(default_factory=str)
    topics: TopicList = Field(default_factory=list)
    home_zip: ZipCode | None = None


class GuestPreferences(RequestModel):
    topics: TopicList
    home_zip: ZipCode | None


class OutstandingReason(StrEnum):
    PAYMENT = "payment"
    DELIVERY = "delivery"
    TITLE = "title"
    GUARANTEE = "guarantee"
    REFUND = "refund"
    PICKUP = "pickup"
    TRADE_CREDIT = "trade_credit"
    PAYOUT = "payout"


class OutstandingItem(ResponseModel):
    subject_type: SubjectType
    subject_id: UUID
    subject_title: str
    reason: OutstandingReason


class AccountDeletionStatus(ResponseModel):
    requested_at: datetime | None
    outstanding_items: list[OutstandingItem] = Field(description="What the deletion waits for.")


class AccountDeletionResult(ResponseModel):
    is_completed: bool
