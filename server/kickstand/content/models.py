from enum import StrEnum
from typing import Any

from sqlalchemy import Computed, Index, String
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field

from kickstand.core.models import build_enum_type, build_trigram_index
from kickstand.core.publication import PublishableRecord


class ContentFormat(StrEnum):
    ARTICLE = "article"
    VIDEO = "video"
    INFOGRAPHIC = "infographic"
    QUIZ = "quiz"
    SLIDESHOW = "slideshow"
    DIY = "diy"


class ContentItem(PublishableRecord, table=True):
    __tablename__ = "content_items"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "published_at", "id"),
        Index(None, "format", "published_at", "id"),
        build_trigram_index("content_items", "title"),
    )

    title: str
    summary: str
    topics: list[str] = Field(sa_type=ARRAY(String))
    cover_key: str | None
    body: dict[str, Any] = Field(sa_type=JSONB)

    # The remaining columns are derived from `body`, so that lists do not load it.
    format: ContentFormat = Field(sa_type=build_enum_type(ContentFormat))
    media_keys: list[str] = Field(sa_type=ARRAY(String))
    part_count: int | None
    reading_minutes: int | None
    video_id: str | None = Field(default=None, sa_column_args=[Computed("body ->> 'video_id'", persisted=True)])
