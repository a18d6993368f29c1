from datetime import datetime
from uuid import UUID

from pydantic import Field

from kickstand.auth.models import Topic
from kickstand.content.bodies import ContentBody, OptionalLine
from kickstand.content.models import ContentFormat
from kickstand.core.pagination import PageQuery
from kickstand.core.publication import PublicationStatus
from kickstand.core.schemas import RequestModel, ResponseModel, ShortText
from kickstand.media.schemas import MediaKey


class ContentInput(RequestModel):
    title: ShortText
    summary: OptionalLine = ""
    topics: list[Topic] = Field(default=[], max_length=len(Topic))
    cover_key: MediaKey | None = None
    body: ContentBody


class FeedQuery(PageQuery):
    topic: list[Topic] = Field(default=[], max_length=len(Topic), description="Empty matches every topic.")
    format: ContentFormat | None = None


class StaffContentQuery(PageQuery):
    search_query: OptionalLine = ""
    status: PublicationStatus | None = None


class ContentSummary(ResponseModel):
    id: UUID
    format: ContentFormat
    title: str
    summary: str
    topics: list[Topic]
    cover_key: str | None
    part_count: int | None = Field(description="The number of slides, questions or steps.")
    reading_minutes: int | None = Field(description="Set for articles.")
    published_at: datetime | None = Field(description="Null for a draft.")


class ContentDetail(ContentSummary):
    body: ContentBody
