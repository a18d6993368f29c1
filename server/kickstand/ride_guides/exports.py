"""Files that riders take to a navigation app or a calendar."""

import re

import icalendar
from gpxpy.gpx import GPX, GPXTrack, GPXTrackPoint, GPXTrackSegment

from kickstand.core.errors import NotFoundError
from kickstand.core.models import get_current_time
from kickstand.ride_guides.models import Event, Place


def build_gpx_file(place: Place) -> str:
    if not place.route_points:
        raise NotFoundError("route_not_found", f"place_id={place.id} has no route_points")
    track = GPXTrack(name=_remove_control_characters(place.title))
    track.segments = [
        GPXTrackSegment([GPXTrackPoint(lat, lng) for lat, lng in segment]) for segment in place.route_points
    ]
    gpx = GPX()
    gpx.creator = "Kickstand"
    gpx.name = track.name
    gpx.tracks = [track]
    return gpx.to_xml(version="1.1")


def build_calendar_file(event: Event) -> bytes:
    entry = icalendar.Event()
    entry.add("uid", str(event.id))
    entry.add("dtstamp", get_current_time())
    entry.add("dtstart", event.starts_at)
    entry.add("dtend", event.ends_at)
    entry.add("summary", _remove_control_characters(event.title))
    entry.add("description", "\n".join(map(_remove_control_characters, event.description.splitlines())))
    entry.add("location", _remove_control_characters(event.location_name) or f"{event.lat}, {event.lng}")
    entry.add("geo", (event.lat, event.lng))

    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Kickstand//Ride//EN")
    calendar.add("version", "2.0")
    calendar.add_component(entry)
    return bytes(calendar.to_ical())


def _remove_control_characters(text: str) -> str:
    """Neither XML nor iCalendar can represent them, even escaped."""
    return re.sub(r"[\x00-\x08\x0a-\x1f\x7f\ufffe\uffff]", "", text)
