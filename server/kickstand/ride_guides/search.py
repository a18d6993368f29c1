"""Finds published events and places around an origin. The app computes the distances that it shows."""

import math

from sqlalchemy import ColumnElement, Integer, Uuid, cast, column, literal
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Mapped, aliased
from sqlmodel import col, exists, func, select

from kickstand.core.database import DatabaseSession
from kickstand.core.models import get_current_time
from kickstand.core.pagination import Keyset, Page, fetch_page
from kickstand.ride_guides.geometry import EARTH_RADIUS_MILES, calculate_bounding_box
from kickstand.ride_guides.models import MAX_EVENT_DURATION, Event, Place, PlaceSearchPoint
from kickstand.ride_guides.schemas import EventSummary, NearbyPlace, NearbyPlaceQuery, NearbyQuery
from kickstand.ride_guides.service import PLACE_SUMMARY_COLUMNS

# The app rounds the origin to 0.01 degrees before it sends it, which moves it by up to half a mile.
RADIUS_MARGIN_MILES = 1
FEET_PER_MILE = 5_280

SOONEST_FIRST = Keyset(col(Event.starts_at), col(Event.id))
NEAREST_FIRST = Keyset(column("distance_feet", Integer), column("place_id", Uuid))
POINT_POSITION = func.point(PlaceSearchPoint.lng, PlaceSearchPoint.lat)

PositionModel = type[Event] | type[PlaceSearchPoint]


async def list_upcoming_events(session: DatabaseSession, query: NearbyQuery) -> Page[EventSummary]:
    now = get_current_time()
    radius_miles = query.radius_miles + RADIUS_MARGIN_MILES
    (min_lat, min_lng), (max_lat, max_lng) = calculate_bounding_box((query.lat, query.lng), radius_miles)
    statement = select(Event).where(
        col(Event.published_at).is_not(None),
        Event.ends_at > now,
        # These three follow from the others, and an index can evaluate them.
        Event.starts_at > now - MAX_EVENT_DURATION,
        _build_literal_range_condition(col(Event.lat), min_lat, max_lat),
        _build_literal_range_condition(col(Event.lng), min_lng, max_lng),
        _build_distance_miles(Event, query) <= radius_miles,
    )
    return await fetch_page(session, statement, SOONEST_FIRST, query, EventSummary.model_validate)


async def list_nearest_places(session: DatabaseSession, query: NearbyPlaceQuery) -> Page[NearbyPlace]:
    radius_miles = await _narrow_radius_to_page(session, query, query.radius_miles + RADIUS_MARGIN_MILES)
    place_id = col(PlaceSearchPoint.place_id)
    distance_feet = _build_distance_feet(PlaceSearchPoint, query).label("distance_feet")
    point_by_place = (
        select(
            place_id,
            distance_feet,
            col(PlaceSearchPoint.lat).label("nearest_lat"),
            col(PlaceSearchPoint.lng).label("nearest_lng"),
        )
        .ext(distinct_on(place_id))
        .where(*_build_point_conditions(query, radius_miles))
        .order_by(place_id, distance_feet)
        .subquery()
    )
    # Sorting before the join lets it stop at the end of the page, without reading every place in range.
    nearest_points = (
        select(*point_by_place.c)
        .where(point_by_place.c.distance_feet <= radius_miles * FEET_PER_MILE)
        .order_by(point_by_place.c.distance_feet, point_by_place.c.place_id)
        .subquery()
    )
    statement = select(*PLACE_SUMMARY_COLUMNS, *nearest_points.c).join(
        nearest_points, nearest_points.c.place_id == Place.id
    )
    return await fetch_page(session, statement, NEAREST_FIRST, query, NearbyPlace.model_validate)


async def _narrow_radius_to_page(session: DatabaseSession, query: NearbyPlaceQuery, radius_miles: float) -> float:
    """Return a radius that holds more than a page of places, so that the search reads no point beyond it.

    The first points of any `limit + 1` places after the cursor give one. The index's planar order only makes it small.
    """
    conditions = _build_conditions_after_cursor(query) if query.cursor else _build_point_conditions(query, radius_miles)
    statement = (
        select(_build_distance_miles(PlaceSearchPoint, query))
        .where(PlaceSearchPoint.point_index == 0, *conditions)
        .order_by(POINT_POSITION.op("<->")(func.point(query.lng, query.lat)))
        .limit(query.limit + 1)
    )
    distances_miles = (await session.exec(statement)).all()
    if len(distances_miles) <= query.limit:
        return radius_miles
    # The margin keeps the farthest place in range after its distance is rounded to feet.
    return min(radius_miles, max(distances_miles) + RADIUS_MARGIN_MILES)


def _build_conditions_after_cursor(query: NearbyPlaceQuery) -> list[ColumnElement[bool]]:
    cursor_distance_feet = NEAREST_FIRST.build_parameters(query)["cursor_distance_feet"]
    point = aliased(PlaceSearchPoint)
    is_at_or_before_cursor = exists().where(
        col(point.place_id) == PlaceSearchPoint.place_id, _build_distance_feet(point, query) <= cursor_distance_feet
    )
    # Twice the distance covers four times the area of the earlier pages, which usually holds another page.
    radius_miles = min(query.radius_miles, 2 * cursor_distance_feet / FEET_PER_MILE)
    return [*_build_point_conditions(query, radius_miles), ~is_at_or_before_cursor]


def _build_literal_range_condition(value: Mapped[float], minimum: float, maximum: float) -> ColumnElement[bool]:
    """The best index depends on the number of rows in the range, which a generic plan cannot see in a parameter."""
    return value.between(literal(minimum, literal_execute=True), literal(maximum, literal_execute=True))


def _build_point_conditions(query: NearbyPlaceQuery, radius_miles: float) -> list[ColumnElement[bool]]:
    corners = calculate_bounding_box((query.lat, query.lng), radius_miles)
    bounding_box = func.box(*(func.point(lng, lat) for lat, lng in corners))
    return [col(PlaceSearchPoint.category) == query.category, POINT_POSITION.bool_op("<@")(bounding_box)]


def _build_distance_feet(model: PositionModel, query: NearbyQuery) -> ColumnElement[int]:
    return cast(_build_distance_miles(model, query) * FEET_PER_MILE, Integer)


def _build_distance_miles(model: PositionModel, query: NearbyQuery) -> ColumnElement[float]:
    lat_term = func.power(func.sind((col(model.lat) - query.lat) * 0.5), 2)
    lng_term = func.power(func.sind((col(model.lng) - query.lng) * 0.5), 2)
    haversine = lat_term + math.cos(math.radians(query.lat)) * func.cosd(model.lat) * lng_term
    return func.asin(func.sqrt(func.least(haversine, 1))) * (2 * EARTH_RADIUS_MILES)
