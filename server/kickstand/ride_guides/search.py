"""Finds published events and places around an origin. The app computes the distances that it shows."""

import math

from sqlalchemy import ColumnElement, Integer, cast
from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import col, func, select

from kickstand.core.database import DatabaseSession
from kickstand.core.models import get_current_time
from kickstand.core.pagination import Keyset, Page, fetch_page
from kickstand.ride_guides.geometry import EARTH_RADIUS_MILES, MILES_PER_DEGREE
from kickstand.ride_guides.models import Event, Place, PlaceSearchPoint
from kickstand.ride_guides.schemas import EventSummary, NearbyPlace, NearbyPlaceQuery, NearbyQuery
from kickstand.ride_guides.service import PLACE_SUMMARY_COLUMNS

# The app rounds the origin to 0.01 degrees before it sends it, which moves it by up to half a mile.
RADIUS_MARGIN_MILES = 1
FEET_PER_MILE = 5_280

SOONEST_FIRST = Keyset(col(Event.starts_at), col(Event.id))

Located = type[Event] | type[PlaceSearchPoint]


def build_distance_miles(model: Located, query: NearbyQuery) -> ColumnElement[float]:
    lat_term = func.power(func.sind((col(model.lat) - query.lat) * 0.5), 2)
    lng_term = func.power(func.sind((col(model.lng) - query.lng) * 0.5), 2)
    haversine = lat_term + math.cos(math.radians(query.lat)) * func.cosd(model.lat) * lng_term
    return func.asin(func.sqrt(func.least(haversine, 1))) * (2 * EARTH_RADIUS_MILES)


def build_radius_conditions(model: Located, query: NearbyQuery) -> list[ColumnElement[bool]]:
    """Select a bounding box, which an index serves, and then the circle inside it."""
    radius_miles = query.radius_miles + RADIUS_MARGIN_MILES
    lat_delta = radius_miles / MILES_PER_DEGREE
    lng_delta = lat_delta / math.cos(math.radians(min(abs(query.lat) + lat_delta, 90)))
    conditions: list[ColumnElement[bool]] = [col(model.lat).between(query.lat - lat_delta, query.lat + lat_delta)]
    # A box that reaches a pole or the antimeridian is not one range of longitudes.
    if abs(query.lng) + lng_delta <= 180:
        conditions.append(col(model.lng).between(query.lng - lng_delta, query.lng + lng_delta))
    return [*conditions, build_distance_miles(model, query) <= radius_miles]


async def list_upcoming_events(session: DatabaseSession, query: NearbyQuery) -> Page[EventSummary]:
    statement = select(Event).where(
        col(Event.published_at).is_not(None),
        Event.ends_at > get_current_time(),
        *build_radius_conditions(Event, query),
    )
    return await fetch_page(session, statement, SOONEST_FIRST, query, EventSummary.model_validate)


async def list_nearest_places(session: DatabaseSession, query: NearbyPlaceQuery) -> Page[NearbyPlace]:
    place_id = col(PlaceSearchPoint.place_id)
    distance_feet = cast(build_distance_miles(PlaceSearchPoint, query) * FEET_PER_MILE, Integer).label("distance_feet")
    point_by_place = (
        select(
            place_id,
            distance_feet,
            col(PlaceSearchPoint.lat).label("nearest_lat"),
            col(PlaceSearchPoint.lng).label("nearest_lng"),
        )
        .ext(distinct_on(place_id))
        .where(PlaceSearchPoint.category == query.category, *build_radius_conditions(PlaceSearchPoint, query))
        .order_by(place_id, distance_feet)
        .subquery()
    )
    # Sorting before the join lets it stop at the end of the page, without reading every place in range.
    nearest_points = (
        select(*point_by_place.c).order_by(point_by_place.c.distance_feet, point_by_place.c.place_id).subquery()
    )
    statement = select(*PLACE_SUMMARY_COLUMNS, *nearest_points.c).join(
        nearest_points, nearest_points.c.place_id == Place.id
    )
    nearest_first = Keyset(nearest_points.c.distance_feet, nearest_points.c.place_id)
    return await fetch_page(session, statement, nearest_first, query, NearbyPlace.model_validate)
