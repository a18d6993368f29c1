"""The web pages behind shared links, for link previews and for people without the app."""

from enum import StrEnum
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from kickstand.content.service import get_content_item
from kickstand.core.database import DatabaseSession
from kickstand.core.dependencies import Context, PublicSession
from kickstand.core.errors import NotFoundError
from kickstand.core.pages import load_page_template
from kickstand.core.settings import Settings
from kickstand.ride_guides.service import get_event, get_place
from kickstand.sharing import app_links, previews
from kickstand.sharing.previews import Preview
from kickstand.vehicles.service import get_vehicle

APP_URL_PREFIX = "kickstand://"
PAGE_HEADERS = {
    "Cache-Control": "public, max-age=60",
    "Content-Security-Policy": "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'",
}

page_template = load_page_template("kickstand.sharing", "preview.html")
router = APIRouter(include_in_schema=False)
router.include_router(app_links.router)


class SharedCollection(StrEnum):
    VEHICLES = "vehicles"
    CONTENT = "content"
    EVENTS = "events"
    PLACES = "places"


@router.get("/share/{collection}/{record_id}")
async def get_preview_page(collection: str, record_id: str, context: Context, session: PublicSession) -> HTMLResponse:
    # The path is parsed here so that a truncated link gets a page, not a JSON validation error.
    try:
        shared_collection, shared_id = SharedCollection(collection), UUID(record_id)
        preview = await _fetch_preview(session, shared_collection, shared_id)
    except (ValueError, NotFoundError):
        return _render_page(context.settings, previews.UNAVAILABLE_PREVIEW, "", HTTPStatus.NOT_FOUND)
    return _render_page(context.settings, preview, f"{shared_collection}/{shared_id}", HTTPStatus.OK)


async def _fetch_preview(session: DatabaseSession, collection: SharedCollection, record_id: UUID) -> Preview:
    match collection:
        case SharedCollection.VEHICLES:
            return previews.build_vehicle_preview(await get_vehicle(session, record_id))
        case SharedCollection.CONTENT:
            return previews.build_content_preview(await get_content_item(session, record_id))
        case SharedCollection.EVENTS:
            return previews.build_event_preview(await get_event(session, record_id))
        case SharedCollection.PLACES:
            return previews.build_place_preview(await get_place(session, record_id))


def _render_page(settings: Settings, preview: Preview, link_path: str, status: HTTPStatus) -> HTMLResponse:
    page = page_template.render(
        preview=preview,
        link_path=link_path,
        app_url=APP_URL_PREFIX + link_path,
        public_url=settings.public_url,
        app_store_url=settings.app_store_url,
        play_store_url=settings.play_store_url,
    )
    return HTMLResponse(page, status, PAGE_HEADERS)
