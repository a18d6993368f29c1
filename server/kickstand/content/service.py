from uuid import UUID

from sqlalchemy.orm import class_mapper, defer
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from kickstand.content.models import ContentItem
from kickstand.content.schemas import ContentSummary, FeedQuery
from kickstand.core.database import DatabaseSession
from kickstand.core.errors import NotFoundError
from kickstand.core.pagination import Keyset, Page, fetch_page

LAST_PUBLISHED_FIRST = Keyset(col(ContentItem.published_at), col(ContentItem.id), is_descending=True)


def select_summaries() -> SelectOfScalar[ContentItem]:
    return select(ContentItem).options(defer(class_mapper(ContentItem).attrs.body.class_attribute))


async def list_feed(session: DatabaseSession, query: FeedQuery) -> Page[ContentSummary]:
    """The row rules hide drafts from `session`."""
    statement = select_summaries()
    if query.topic:
        statement = statement.where(col(ContentItem.topics).bool_op("&&")(query.topic))
    if query.format:
        statement = statement.where(ContentItem.format == query.format)
    return await fetch_page(session, statement, LAST_PUBLISHED_FIRST, query, ContentSummary.model_validate)


async def get_content_item(session: DatabaseSession, content_id: UUID, *, for_update: bool = False) -> ContentItem:
    item = await session.get(ContentItem, content_id, with_for_update=for_update)
    if item is None:
        raise NotFoundError("content_not_found", f"content_id={content_id} does not exist or is not published")
    return item
