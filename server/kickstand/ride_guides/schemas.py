from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, NaiveDatetime
from pydantic_core import PydanticCustomError

from kickstand.core.pagination import PageQuery
from kickstand.core.publication import PublicationStatus
from kickstand.core.schemas import (
    WITHOUT_UTC_OFFSET,
    LongText,
    OptionalShortText,
    RequestModel,
    ResponseModel,
    ShortText,
)
from kickstand.media.schemas import MediaKey
from kickstand.ride_guides.geometry import Segment, calculate_length_miles, count_points
from kickstand.ride_guides.models import EventKind, EventTimeZone, PlaceCategory

MAX_RADIUS_MILES = 250
MAX_ROUTE_POINTS = 2_000
MAX_ROUTE_SEGMENTS = 500
MAX_ROUTE_MILES = 6_000
EVENT_YEARS = range(2000, 2100)


def check_route_size(segments: list[Segment]) -> list[Segment]:
    if count_points(segments) > MAX_ROUTE_POINTS:
        raise PydanticCustomError("too_many_points", f"route has more than {MAX_ROUTE_POINTS} points")
    if calculate_length_miles(segments) > MAX_ROUTE_MILES:
        raise PydanticCustomError("route_too_long", f"route is longer than {MAX_ROUTE_MILES} miles")
    return segments


def check_event_year(value: datetime) -> datetime:
    if value.year not in EVENT_YEARS:
        raise PydanticCustomError("year_out_of_range", f"year is not from {EVENT_YEARS[0]} to {EVENT_YEARS[-1]}")
    return value


Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
EventTime = Annotated[
    datetime,
    Field(description="A value without a UTC offset is a local time in `time_zone`."),
    AfterValidator(check_event_year),
]
RoutePoints = Annotated[
    list[Annotated[list[tuple[Latitude, Longitude]], Field(min_length=2)]],
    Field(min_length=1, max_length=MAX_ROUTE_SEGMENTS),
    AfterValidator(check_route_size),
]


class NearbyQuery(PageQuery):
    lat: Latitude
    lng: Longitude
    radius_miles: int = Field(ge=1, le=MAX_RADIUS_MILES)


class NearbyPlaceQuery(NearbyQuery):
    category: PlaceCategory


class StaffGuideQuery(PageQuery):
    search_query: OptionalShortText = ""
    status: PublicationStatus | None = None


class StaffPlaceQuery(StaffGuideQuery):
    category: PlaceCategory | None = None


class GuideInput(RequestModel):
    title: ShortText
    description: LongText = ""
    location_name: OptionalShortText = ""
    lat: Latitude
    lng: Longitude
    photo_key: MediaKey | None = None


class EventInput(GuideInput):
    kind: EventKind
    starts_at: EventTime
    ends_at: EventTime
    time_zone: EventTimeZone


class PlaceInput(GuideInput):
    category: PlaceCategory
    route_points: RoutePoints | None = None


class GuideSummary(ResponseModel):
    id: UUID
    published_at: datetime | None
    title: str
    location_name: str
    lat: float
    lng: float
    photo_key: str | None


class EventSummary(GuideSummary):
    kind: EventKind
    starts_at: datetime
    ends_at: datetime
    time_zone: EventTimeZone
    # The phone's JavaScript engine cannot be relied on to convert between time zones.
    local_starts_at: Annotated[NaiveDatetime, WITHOUT_UTC_OFFSET]
    local_ends_at: Annotated[NaiveDatetime, WITHOUT_UTC_OFFSET]
    time_zone_abbreviation: str
    has_ended: bool


class EventDetail(EventSummary):
    description: str


class PlaceSummary(GuideSummary):
    category: PlaceCategory
    length_miles: float | None


class NearbyPlace(PlaceSummary):
    nearest_lat: float = Field(description="With `nearest_lng`, the point of the place nearest to the query's origin.")
    nearest_lng: float


class PlaceDetail(PlaceSummary):
    description: str
    route_points: list[Segment] | None


class ImportedRoute(ResponseModel):
    route_points: list[Segment]
    length_miles: float
    stray_point_count: int = Field(description="Points left out because they lie far from the rest of the route.")
