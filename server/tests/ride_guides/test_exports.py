from datetime import UTC, datetime

import gpxpy
from icalendar import Calendar

from tests.helpers import read_error
from tests.ride_guides.factories import create_event, create_place, create_route

ROUTE_POINTS = [[[35.0, -82.0], [35.1, -82.0]], [[35.5, -82.0], [35.6, -82.1]]]


async def download_track(client, route):
    [track] = gpxpy.parse((await client.get(f"/places/{route['id']}/gpx")).text).tracks
    return track


async def download_calendar_entry(client, event):
    [entry] = Calendar.from_ical((await client.get(f"/events/{event['id']}/ics")).text).events
    return entry


async def test_gpx_file_has_each_segment_of_the_route(staff, guest):
    track = await download_track(guest, await create_route(staff, ROUTE_POINTS))

    segments = [[[point.latitude, point.longitude] for point in segment.points] for segment in track.segments]
    assert segments == ROUTE_POINTS


async def test_markup_in_a_title_stays_text_in_the_gpx_file(staff, guest):
    route = await create_route(staff, ROUTE_POINTS, title="Twists </name> & Turns\x01")

    assert (await download_track(guest, route)).name == "Twists </name> & Turns"


async def test_place_without_a_route_has_no_gpx_file(staff, guest):
    place = await create_place(staff)

    assert read_error(await guest.get(f"/places/{place['id']}/gpx")) == (404, "route_not_found")


async def test_calendar_file_has_the_instants_of_the_event(staff, guest):
    event = await create_event(
        staff, starts_at="2040-07-04T09:00", ends_at="2040-07-04T17:00", time_zone="America/Denver"
    )

    entry = await download_calendar_entry(guest, event)

    assert (entry.start, entry.end) == (datetime(2040, 7, 4, 15, tzinfo=UTC), datetime(2040, 7, 4, 23, tzinfo=UTC))


async def test_calendar_syntax_in_a_description_stays_text(staff, guest):
    description = "Food, music; more\nEND:VEVENT\nBEGIN:VEVENT"

    entry = await download_calendar_entry(guest, await create_event(staff, description=description))

    assert entry["description"] == description


async def test_draft_event_has_no_calendar_file(staff, guest):
    event = await create_event(staff, is_draft=True)

    assert read_error(await guest.get(f"/events/{event['id']}/ics")) == (404, "event_not_found")
