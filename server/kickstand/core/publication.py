"""The draft and published states of what staff write: content items, events and places."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import ColumnElement
from sqlmodel import col

from kickstand.core.models import Record, get_current_time


class PublicationStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"


class PublicationAction(StrEnum):
    PUBLISH = "publish"
    UNPUBLISH = "unpublish"


class PublishableRecord(Record):
    """A row that is a draft, hidden from riders by its row rules, while `published_at` is null."""

    published_at: datetime | None = None


def apply_publication_action(record: PublishableRecord, action: PublicationAction) -> None:
    """Both actions are idempotent, so a retried request keeps the first `published_at`."""
    if action == PublicationAction.UNPUBLISH:
        record.published_at = None
    elif record.published_at is None:
        record.published_at = get_current_time()


def build_status_condition(model: type[PublishableRecord], status: PublicationStatus) -> ColumnElement[bool]:
    published_at = col(model.published_at)
    return published_at.is_(None) if status == PublicationStatus.DRAFT else published_at.is_not(None)
