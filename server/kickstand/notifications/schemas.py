from datetime import datetime
from uuid import UUID

from pydantic import Field

from kickstand.core.schemas import RequestModel, ResponseModel
from kickstand.notifications.models import TargetType


class NotificationDetail(ResponseModel):
    id: UUID
    title: str
    body: str
    target_type: TargetType | None
    target_id: UUID | None
    created_at: datetime
    read_at: datetime | None


class UnreadCount(ResponseModel):
    unread_count: int


class SocketCredentials(RequestModel):
    token: str = Field(max_length=1_000)
