from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from kickstand.auth.dependencies import (
    CurrentStaff,
    CurrentUser,
    CurrentUserOrStaff,
    require_staff,
    require_user_or_staff,
)
from kickstand.core.dependencies import Session
from kickstand.core.pagination import Page, PageQuery
from kickstand.messages import service, threads
from kickstand.messages.schemas import MessageDetail, MessageInput, StaffThreadQuery, ThreadDetail, ThreadSummary

router = APIRouter(tags=["messages"])


@router.get("/threads")
async def list_threads(
    query: Annotated[PageQuery, Query()], user: CurrentUser, session: Session
) -> Page[ThreadSummary]:
    return await threads.list_customer_threads(session, user.id, query)


@router.get("/threads/{thread_ref}")
async def get_thread(thread_ref: UUID, user: CurrentUserOrStaff, session: Session) -> ThreadDetail:
    return await threads.get_thread_detail(session, thread_ref, user.id)


@router.get("/threads/{thread_ref}/messages", dependencies=[Depends(require_user_or_staff)])
async def list_messages(
    thread_ref: UUID, query: Annotated[PageQuery, Query()], session: Session
) -> Page[MessageDetail]:
    return await service.list_messages(session, thread_ref, query)


@router.post("/threads/{thread_ref}/messages", status_code=HTTPStatus.CREATED)
async def send_message(
    thread_ref: UUID, body: MessageInput, user: CurrentUserOrStaff, session: Session
) -> MessageDetail:
    return MessageDetail.model_validate(await service.send_message(session, thread_ref, user.id, body))


@router.post("/threads/{thread_ref}/read", status_code=HTTPStatus.NO_CONTENT, tags=["notifications"])
async def mark_thread_read(thread_ref: UUID, user: CurrentUserOrStaff, session: Session) -> None:
    await service.mark_thread_read(session, thread_ref, user.id)


@router.get("/staff/threads")
async def list_staff_threads(
    query: Annotated[StaffThreadQuery, Query()], staff: CurrentStaff, session: Session
) -> Page[ThreadSummary]:
    return await threads.list_staff_threads(session, staff.id, query)


@router.post(
    "/staff/threads/{thread_ref}/resolve", status_code=HTTPStatus.NO_CONTENT, dependencies=[Depends(require_staff)]
)
async def resolve_thread(thread_ref: UUID, session: Session) -> None:
    await service.resolve_thread(session, thread_ref)
