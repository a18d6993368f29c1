from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kickstand.content import service, staff_router
from kickstand.content.schemas import ContentDetail, ContentSummary, FeedQuery
from kickstand.core.dependencies import PublicSession
from kickstand.core.pagination import Page

router = APIRouter(tags=["content"])
router.include_router(staff_router.router)


@router.get("/content")
async def list_content(query: Annotated[FeedQuery, Query()], session: PublicSession) -> Page[ContentSummary]:
    return await service.list_feed(session, query)


@router.get("/content/{content_id}")
async def get_content_item(content_id: UUID, session: PublicSession) -> ContentDetail:
    return ContentDetail.model_validate(await service.get_content_item(session, content_id))
