from uuid import UUID

from kickstand.core.database import DatabaseSession
from kickstand.core.errors import NotFoundError
from kickstand.ride_guides.models import Event, Place
from kickstand.ride_guides.schemas import PlaceSummary

# Lists select these columns only, because a route's line takes up to 50 kB.
PLACE_SUMMARY_COLUMNS = [getattr(Place, field_name) for field_name in [*PlaceSummary.model_fields, "created_at"]]


async def get_event(session: DatabaseSession, event_id: UUID, *, for_update: bool = False) -> Event:
    event = await session.get(Event, event_id, with_for_update=for_update)
    if event is None:
        raise NotFoundError("event_not_found", f"event_id={event_id} does not exist or is not published")
    return event


async def get_place(session: DatabaseSession, place_id: UUID, *, for_update: bool = False) -> Place:
    place = await session.get(Place, place_id, with_for_update=for_update)
    if place is None:
        raise NotFoundError("place_not_found", f"place_id={place_id} does not exist or is not published")
    return place
