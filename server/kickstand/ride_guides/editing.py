"""Staff changes to events and places."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, insert, select

from kickstand.core.database import DatabaseSession
from kickstand.core.errors import ConflictError, InvalidFieldError
from kickstand.core.pagination import Keyset, Page, fetch_page
from kickstand.core.publication import PublicationAction, apply_publication_action, build_status_condition
from kickstand.core.text_search import select_matching_ids
from kickstand.media.models import MediaPurpose
from kickstand.media.service import check_media_keys
from kickstand.ride_guides.geometry import calculate_length_miles, sample_points
from kickstand.ride_guides.models import MAX_EVENT_DURATION, Event, Guide, Place, PlaceCategory, PlaceSearchPoint
from kickstand.ride_guides.schemas import (
    EventInput,
    EventSummary,
    GuideInput,
    PlaceInput,
    PlaceSummary,
    StaffGuideQuery,
    StaffPlaceQuery,
)
from kickstand.ride_guides.service import PLACE_SUMMARY_COLUMNS, get_event, get_place

SEARCH_POINT_INTERVAL_MILES = 1

NEWEST_EVENTS_FIRST = Keyset(col(Event.created_at), col(Event.id), is_descending=True)
NEWEST_PLACES_FIRST = Keyset(col(Place.created_at), col(Place.id), is_descending=True)


async def list_all_events(session: DatabaseSession, query: StaffGuideQuery) -> Page[EventSummary]:
    statement = select(Event).where(*_build_filter_conditions(Event, query))
    return await fetch_page(session, statement, NEWEST_EVENTS_FIRST, query, EventSummary.model_validate)


async def list_all_places(session: DatabaseSession, query: StaffPlaceQuery) -> Page[PlaceSummary]:
    statement = select(*PLACE_SUMMARY_COLUMNS).where(*_build_filter_conditions(Place, query))
    if query.category:
        statement = statement.where(Place.category == query.category)
    return await fetch_page(session, statement, NEWEST_PLACES_FIRST, query, PlaceSummary.model_validate)


async def create_event(session: DatabaseSession, body: EventInput) -> Event:
    await _check_photo_key(session, body)
    event = Event(**_build_event_values(body))
    session.add(event)
    return event


async def update_event(session: DatabaseSession, event_id: UUID, body: EventInput) -> Event:
    await _check_photo_key(session, body)
    event = await get_event(session, event_id, for_update=True)
    return event.sqlmodel_update(_build_event_values(body))


async def apply_event_action(session: DatabaseSession, event_id: UUID, action: PublicationAction) -> Event:
    event = await get_event(session, event_id, for_update=True)
    apply_publication_action(event, action)
    return event


async def create_place(session: DatabaseSession, body: PlaceInput) -> Place:
    await _check_photo_key(session, body)
    place = Place(**_build_place_values(body))
    session.add(place)
    return place


async def update_place(session: DatabaseSession, place_id: UUID, body: PlaceInput) -> Place:
    await _check_photo_key(session, body)
    place = await get_place(session, place_id, for_update=True)
    place.sqlmodel_update(_build_place_values(body))
    await _replace_search_points(session, place)
    return place


async def apply_place_action(session: DatabaseSession, place_id: UUID, action: PublicationAction) -> Place:
    place = await get_place(session, place_id, for_update=True)
    apply_publication_action(place, action)
    await _replace_search_points(session, place)
    return place


async def delete_draft(session: DatabaseSession, guide: Guide) -> None:
    if guide.published_at is not None:
        raise ConflictError("guide_published", f"id={guide.id} is published, and only a draft can be deleted")
    await session.delete(guide)


def _build_filter_conditions(model: type[Guide], query: StaffGuideQuery) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if terms := query.search_query.split():
        conditions.append(col(model.id).in_(select_matching_ids(model, ["title", "location_name"], terms)))
    if query.status:
        conditions.append(build_status_condition(model, query.status))
    return conditions


async def _check_photo_key(session: DatabaseSession, body: GuideInput) -> None:
    if body.photo_key:
        await check_media_keys(session, [body.photo_key], MediaPurpose.PLACE_IMAGE, field="photo_key")


def _build_event_values(body: EventInput) -> dict[str, Any]:
    starts_at = _convert_to_utc(body.starts_at, ZoneInfo(body.time_zone), field="starts_at")
    ends_at = _convert_to_utc(body.ends_at, ZoneInfo(body.time_zone), field="ends_at")
    if ends_at <= starts_at:
        raise InvalidFieldError("ends_at", "ends_before_start", f"ends_at={ends_at} is not after starts_at={starts_at}")
    if ends_at - starts_at > MAX_EVENT_DURATION:
        raise InvalidFieldError("ends_at", "event_too_long", f"event lasts over {MAX_EVENT_DURATION.days} days")
    return body.model_dump() | {"starts_at": starts_at, "ends_at": ends_at}


def _convert_to_utc(value: datetime, time_zone: ZoneInfo, *, field: str) -> datetime:
    if value.tzinfo is not None:
        return value.astimezone(UTC)
    utc_value = value.replace(tzinfo=time_zone).astimezone(UTC)
    if utc_value.astimezone(time_zone).replace(tzinfo=None) != value:
        raise InvalidFieldError(field, "nonexistent_time", f"daylight saving time skips {value} in {time_zone}")
    return utc_value


def _build_place_values(body: PlaceInput) -> dict[str, Any]:
    if body.route_points and body.category != PlaceCategory.ROUTE:
        raise InvalidFieldError("route_points", "route_not_allowed", f"category='{body.category}' takes no route")
    length_miles = calculate_length_miles(body.route_points) if body.route_points else None
    return body.model_dump() | {"length_miles": length_miles}


async def _replace_search_points(session: DatabaseSession, place: Place) -> None:
    await session.exec(delete(PlaceSearchPoint).where(col(PlaceSearchPoint.place_id) == place.id))
    if place.published_at is None:
        return
    if place.category == PlaceCategory.ROUTE and not place.route_points:
        raise InvalidFieldError("route_points", "route_required", "a published route needs route_points")
    segments = place.route_points or [[(place.lat, place.lng)]]
    points = [point for segment in segments for point in sample_points(segment, SEARCH_POINT_INTERVAL_MILES)]
    rows = [
        {"place_id": place.id, "point_index": point_index, "category": place.category, "lat": lat, "lng": lng}
        for point_index, (lat, lng) in enumerate(points)
    ]
    await session.exec(insert(PlaceSearchPoint), params=rows)
