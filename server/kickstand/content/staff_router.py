from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from kickstand.auth.dependencies import require_staff
from kickstand.content import editing, service
from kickstand.content.schemas import ContentDetail, ContentInput, ContentSummary, StaffContentQuery
from kickstand.core.dependencies import Session
from kickstand.core.pagination import Page
from kickstand.core.publication import PublicationAction

router = APIRouter(prefix="/staff/content", dependencies=[Depends(require_staff)])


@router.get("")
async def list_staff_content(query: Annotated[StaffContentQuery, Query()], session: Session) -> Page[ContentSummary]:
    return await editing.list_content(session, query)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_content_item(body: ContentInput, session: Session) -> ContentDetail:
    return ContentDetail.model_validate(await editing.create_draft(session, body))


@router.get("/{content_id}")
async def get_staff_content_item(content_id: UUID, session: Session) -> ContentDetail:
    return ContentDetail.model_validate(await service.get_content_item(session, content_id))


@router.put("/{content_id}")
async def update_content_item(content_id: UUID, body: ContentInput, session: Session) -> ContentDetail:
    return ContentDetail.model_validate(await editing.update_item(session, content_id, body))


@router.delete("/{content_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_content_item(content_id: UUID, session: Session) -> None:
    await editing.delete_draft(session, content_id)


@router.post("/{content_id}/{action}")
async def apply_content_action(content_id: UUID, action: PublicationAction, session: Session) -> ContentDetail:
    return ContentDetail.model_validate(await editing.apply_action(session, content_id, action))
