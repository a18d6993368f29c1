from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Double, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from kickstand.core.models import build_enum_type, build_trigram_index, get_current_time
from kickstand.core.publication import PublishableRecord
from kickstand.ride_guides.geometry import Segment

MAX_EVENT_DURATION = timedelta(days=366)
IS_PUBLISHED = text("published_at IS NOT NULL")


class EventKind(StrEnum):
    RALLY = "rally"
    CHARITY_RIDE = "charity_ride"
    EVENT = "event"


class EventTimeZone(StrEnum):
    EASTERN = "America/New_York"
    CENTRAL = "America/Chicago"
    MOUNTAIN = "America/Denver"
    ARIZONA = "America/Phoenix"
    PACIFIC = "America/Los_Angeles"
    ALASKA = "America/Anchorage"
    HAWAII = "Pacific/Honolulu"
    ATLANTIC = "America/Puerto_Rico"


class PlaceCategory(StrEnum):
    SIGHT = "sight"
    ROUTE = "route"
    BAR = "bar"


class Guide(PublishableRecord):
    """The columns that events and places share."""

    title: str
    description: str
    location_name: str
    lat: float = Field(sa_type=Double)
    lng: float = Field(sa_type=Double)
    photo_key: str | None


class Event(Guide, table=True):
    __tablename__ = "events"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "lat", "lng", "ends_at", postgresql_where=IS_PUBLISHED),
        # Where events are dense, a search reads this index in the list's order and stops at the end of the page.
        Index(None, "starts_at", "id", "ends_at", "lat", "lng", postgresql_where=IS_PUBLISHED),
        build_trigram_index("events", "title"),
        build_trigram_index("events", "location_name"),
    )

    kind: EventKind = Field(sa_type=build_enum_type(EventKind))
    starts_at: datetime
    ends_at: datetime
    time_zone: EventTimeZone = Field(sa_type=build_enum_type(EventTimeZone))

    @property
    def local_starts_at(self) -> datetime:
        return self.starts_at.astimezone(ZoneInfo(self.time_zone)).replace(tzinfo=None)

    @property
    def local_ends_at(self) -> datetime:
        return self.ends_at.astimezone(ZoneInfo(self.time_zone)).replace(tzinfo=None)

    @property
    def time_zone_abbreviation(self) -> str:
        return self.starts_at.astimezone(ZoneInfo(self.time_zone)).strftime("%Z")

    @property
    def has_ended(self) -> bool:
        return self.ends_at <= get_current_time()


class Place(Guide, table=True):
    __tablename__ = "places"
    __table_args__ = (
        Index(None, "created_at", "id"),
        build_trigram_index("places", "title"),
        build_trigram_index("places", "location_name"),
    )

    category: PlaceCategory = Field(sa_type=build_enum_type(PlaceCategory))
    route_points: list[Segment] | None = Field(sa_type=JSONB(none_as_null=True))
    length_miles: float | None = Field(sa_type=Double)


class PlaceSearchPoint(SQLModel, table=True):
    """A point by which a published place is found: its pin, or one of the samples along its route."""

    __tablename__ = "place_search_points"
    __table_args__ = (
        Index(
            "ix_place_search_points_position",
            text("point(lng, lat)"),
            postgresql_using="gist",
            postgresql_include=["category", "lat", "lng", "place_id", "point_index"],
        ),
    )

    place_id: UUID = Field(foreign_key="places.id", ondelete="CASCADE", primary_key=True)
    point_index: int = Field(primary_key=True)
    category: PlaceCategory = Field(sa_type=build_enum_type(PlaceCategory))
    lat: float = Field(sa_type=Double)
    lng: float = Field(sa_type=Double)
