from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kickstand.core.dependencies import PublicSession
from kickstand.core.pagination import Page
from kickstand.ride_guides import exports, search, service, staff_router
from kickstand.ride_guides.schemas import (
    EventDetail,
    EventSummary,
    NearbyPlace,
    NearbyPlaceQuery,
    NearbyQuery,
    PlaceDetail,
)

router = APIRouter()
router.include_router(staff_router.events_router)
router.include_router(staff_router.places_router)


@router.get("/events", tags=["events"])
async def list_events(query: Annotated[NearbyQuery, Query()], session: PublicSession) -> Page[EventSummary]:
    return await search.list_upcoming_events(session, query)


@router.get("/events/{event_id}", tags=["events"])
async def get_event(event_id: UUID, session: PublicSession) -> EventDetail:
    return EventDetail.model_validate(await service.get_event(session, event_id))


@router.get("/events/{event_id}/ics", tags=["events"], response_class=Response)
async def download_event_calendar(event_id: UUID, session: PublicSession) -> Response:
    event = await service.get_event(session, event_id)
    return Response(
        exports.build_calendar_file(event),
        media_type="text/calendar",
        headers={"Content-Disposition": 'attachment; filename="event.ics"'},
    )


@router.get("/places", tags=["places"])
async def list_places(query: Annotated[NearbyPlaceQuery, Query()], session: PublicSession) -> Page[NearbyPlace]:
    return await search.list_nearest_places(session, query)


@router.get("/places/{place_id}", tags=["places"])
async def get_place(place_id: UUID, session: PublicSession) -> PlaceDetail:
    return PlaceDetail.model_validate(await service.get_place(session, place_id))


@router.get("/places/{place_id}/gpx", tags=["places"], response_class=Response)
async def download_route_gpx(place_id: UUID, session: PublicSession) -> Response:
    place = await service.get_place(session, place_id)
    return Response(
        exports.build_gpx_file(place),
        media_type="application/gpx+xml",
        headers={"Content-Disposition": 'attachment; filename="route.gpx"'},
    )
