from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from anyio import to_thread
from fastapi import APIRouter, Depends, Query, UploadFile

from kickstand.auth.dependencies import require_staff
from kickstand.core.dependencies import Session
from kickstand.core.pagination import Page
from kickstand.core.publication import PublicationAction
from kickstand.ride_guides import editing, gpx_import, service
from kickstand.ride_guides.schemas import (
    EventDetail,
    EventInput,
    EventSummary,
    ImportedRoute,
    PlaceDetail,
    PlaceInput,
    PlaceSummary,
    StaffGuideQuery,
    StaffPlaceQuery,
)

events_router = APIRouter(prefix="/staff/events", tags=["events"], dependencies=[Depends(require_staff)])
places_router = APIRouter(prefix="/staff/places", tags=["places"], dependencies=[Depends(require_staff)])


@events_router.get("")
async def list_staff_events(query: Annotated[StaffGuideQuery, Query()], session: Session) -> Page[EventSummary]:
    return await editing.list_all_events(session, query)


@events_router.post("", status_code=HTTPStatus.CREATED)
async def create_event(body: EventInput, session: Session) -> EventDetail:
    return EventDetail.model_validate(await editing.create_event(session, body))


@events_router.get("/{event_id}")
async def get_staff_event(event_id: UUID, session: Session) -> EventDetail:
    return EventDetail.model_validate(await service.get_event(session, event_id))


@events_router.put("/{event_id}")
async def update_event(event_id: UUID, body: EventInput, session: Session) -> EventDetail:
    return EventDetail.model_validate(await editing.update_event(session, event_id, body))


@events_router.post("/{event_id}/{action}")
async def apply_event_action(event_id: UUID, action: PublicationAction, session: Session) -> EventDetail:
    return EventDetail.model_validate(await editing.apply_event_action(session, event_id, action))


@events_router.delete("/{event_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_event(event_id: UUID, session: Session) -> None:
    await editing.delete_draft(session, await service.get_event(session, event_id, for_update=True))


@places_router.get("")
async def list_staff_places(query: Annotated[StaffPlaceQuery, Query()], session: Session) -> Page[PlaceSummary]:
    return await editing.list_all_places(session, query)


@places_router.post("", status_code=HTTPStatus.CREATED)
async def create_place(body: PlaceInput, session: Session) -> PlaceDetail:
    return PlaceDetail.model_validate(await editing.create_place(session, body))


@places_router.post("/parse-gpx")
async def parse_gpx(file: UploadFile, session: Session) -> ImportedRoute:
    # Committing releases the connection while the file is parsed.
    await session.commit()
    return await to_thread.run_sync(gpx_import.import_route, await file.read())


@places_router.get("/{place_id}")
async def get_staff_place(place_id: UUID, session: Session) -> PlaceDetail:
    return PlaceDetail.model_validate(await service.get_place(session, place_id))


@places_router.put("/{place_id}")
async def update_place(place_id: UUID, body: PlaceInput, session: Session) -> PlaceDetail:
    return PlaceDetail.model_validate(await editing.update_place(session, place_id, body))


@places_router.post("/{place_id}/{action}")
async def apply_place_action(place_id: UUID, action: PublicationAction, session: Session) -> PlaceDetail:
    return PlaceDetail.model_validate(await editing.apply_place_action(session, place_id, action))


@places_router.delete("/{place_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_place(place_id: UUID, session: Session) -> None:
    await editing.delete_draft(session, await service.get_place(session, place_id, for_update=True))
