"""Staff changes to content items."""

from typing import Any
from uuid import UUID

from pydantic import JsonValue
from sqlmodel import col

from kickstand.auth.models import Topic
from kickstand.content.bodies import DiyBody
from kickstand.content.models import ContentFormat, ContentItem
from kickstand.content.schemas import ContentDetail, ContentInput, ContentSummary, StaffContentQuery
from kickstand.content.service import get_content_item, select_summaries
from kickstand.core.database import DatabaseSession
from kickstand.core.errors import ConflictError, InvalidInputError
from kickstand.core.pagination import Keyset, Page, fetch_page
from kickstand.core.publication import PublicationAction, apply_publication_action, build_status_condition
from kickstand.core.text_search import select_matching_ids
from kickstand.media.models import MediaPurpose
from kickstand.media.service import check_media_keys

LAST_CREATED_FIRST = Keyset(col(ContentItem.created_at), col(ContentItem.id), is_descending=True)


async def list_content(session: DatabaseSession, query: StaffContentQuery) -> Page[ContentSummary]:
    statement = select_summaries()
    if query.search_query:
        matching_ids = select_matching_ids(ContentItem, ["title"], [query.search_query])
        statement = statement.where(col(ContentItem.id).in_(matching_ids))
    if query.status:
        statement = statement.where(build_status_condition(ContentItem, query.status))
    return await fetch_page(session, statement, LAST_CREATED_FIRST, query, ContentSummary.model_validate)


async def create_draft(session: DatabaseSession, content: ContentInput) -> ContentItem:
    return await _write_item(session, ContentItem(**_build_column_values(content)))


async def update_item(session: DatabaseSession, content_id: UUID, content: ContentInput) -> ContentItem:
    item = await get_content_item(session, content_id, for_update=True)
    return await _write_item(session, item.sqlmodel_update(_build_column_values(content)))


async def apply_action(session: DatabaseSession, content_id: UUID, action: PublicationAction) -> ContentItem:
    item = await get_content_item(session, content_id, for_update=True)
    apply_publication_action(item, action)
    return await _write_item(session, item)


async def delete_draft(session: DatabaseSession, content_id: UUID) -> None:
    item = await get_content_item(session, content_id, for_update=True)
    if item.published_at is not None:
        raise ConflictError("content_published", f"content_id={content_id} must be unpublished before deletion")
    await session.delete(item)


def _build_column_values(content: ContentInput) -> dict[str, Any]:
    body = content.body
    topics = [Topic.DIY, *content.topics] if isinstance(body, DiyBody) else content.topics
    media_keys = [key for key in [content.cover_key, *body.list_image_keys()] if key]
    return {
        **content.model_dump(mode="json"),
        "topics": list(dict.fromkeys(topics)),
        "format": ContentFormat(body.format),
        "media_keys": list(dict.fromkeys(media_keys)),
        "part_count": body.count_parts(),
        "reading_minutes": body.estimate_reading_minutes(),
    }


def _check_ready_to_publish(item: ContentItem) -> None:
    body = ContentDetail.model_validate(item).body
    empty_fields = [field for field in ["topics", "cover_key"] if not getattr(item, field)]
    empty_fields += [f"body.{field}" for field in body.required_to_publish if not getattr(body, field)]
    if empty_fields:
        message = f"fields={empty_fields} must not be empty in a published item"
        failures: JsonValue = [
            {"field": field, "code": "required_to_publish", "message": message} for field in empty_fields
        ]
        raise InvalidInputError("invalid_input", message, fields=failures)


async def _write_item(session: DatabaseSession, item: ContentItem) -> ContentItem:
    if item.published_at is not None:
        _check_ready_to_publish(item)
    await check_media_keys(session, item.media_keys, MediaPurpose.CONTENT_IMAGE, field="media_keys")
    session.add(item)
    await session.flush()
    return item
