from uuid import UUID

from sqlmodel import Field

from kickstand.core.models import Record


class DeletionRequest(Record, table=True):
    """An account deletion that waits for outstanding orders or offers."""

    __tablename__ = "deletion_requests"

    user_id: UUID = Field(foreign_key="profiles.id", ondelete="CASCADE", unique=True)
