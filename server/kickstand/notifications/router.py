import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, FastAPI, Query, WebSocket
from sqlmodel import col

from kickstand.auth.dependencies import CurrentUser
from kickstand.core.dependencies import Context, Session
from kickstand.core.pagination import Page, PageQuery
from kickstand.notifications import service
from kickstand.notifications.listener import EventListener
from kickstand.notifications.models import Notification
from kickstand.notifications.schemas import NotificationDetail, UnreadCount
from kickstand.notifications.websocket import serve_connection


@asynccontextmanager
async def run_event_listener(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_listener = EventListener(app.state.context.settings.database_url)
    listening = asyncio.create_task(app.state.event_listener.listen_forever())
    try:
        yield
    finally:
        listening.cancel()
        await asyncio.wait([listening])


router = APIRouter(tags=["notifications"], lifespan=run_event_listener)


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await serve_connection(websocket, context, websocket.app.state.event_listener)


@router.get("/notifications")
async def list_notifications(
    query: Annotated[PageQuery, Query()], user: CurrentUser, session: Session
) -> Page[NotificationDetail]:
    return await service.list_notifications(session, user.id, query)


@router.get("/notifications/unread-count")
async def count_unread_notifications(user: CurrentUser, session: Session) -> UnreadCount:
    return UnreadCount(unread_count=await service.count_unread_notifications(session, user.id))


@router.post("/notifications/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_all_notifications_read(user: CurrentUser, session: Session) -> None:
    await service.mark_notifications_read(session, user.id)


@router.post("/notifications/{notification_id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_notification_read(notification_id: UUID, user: CurrentUser, session: Session) -> None:
    await service.mark_notifications_read(session, user.id, col(Notification.id) == notification_id)
