import pytest

from tests.helpers import read_error, read_field_errors, read_json
from tests.ride_guides.factories import (
    build_event_body,
    create_event,
    fetch_events,
    locate_north_of_origin,
    read_titles,
    schedule_in_days,
)


async def test_events_are_listed_by_start_date(staff, guest):
    await create_event(staff, title="Later", **schedule_in_days(20, 21))
    await create_event(staff, title="Sooner", **schedule_in_days(2, 3), **locate_north_of_origin(40))

    assert read_titles(await fetch_events(guest)) == ["Sooner", "Later"]


async def test_event_is_upcoming_until_it_ends(staff, guest):
    await create_event(staff, title="In progress", **schedule_in_days(-1, 1))
    await create_event(staff, title="Ended", **schedule_in_days(-2, -1))

    assert read_titles(await fetch_events(guest)) == ["In progress"]


async def test_longest_allowed_event_is_listed_on_its_last_day(staff, guest):
    await create_event(staff, title="Season", **schedule_in_days(-365.5, 0.5))

    assert read_titles(await fetch_events(guest)) == ["Season"]


async def test_event_outside_the_radius_is_not_listed(staff, guest):
    await create_event(staff, **locate_north_of_origin(60))

    assert read_titles(await fetch_events(guest, radius_miles=50)) == []


async def test_ended_event_stays_readable_and_is_marked(staff, guest):
    event = await create_event(staff, **schedule_in_days(-2, -1))

    assert read_json(await guest.get(f"/events/{event['id']}"))["has_ended"] is True


async def test_time_without_offset_is_local_to_the_event(staff):
    event = await create_event(
        staff, starts_at="2040-07-04T09:00", ends_at="2040-07-04T17:00", time_zone="America/Denver"
    )

    assert event["starts_at"] == "2040-07-04T15:00:00Z"


async def test_event_is_sent_with_its_local_times(staff, guest):
    created_event = await create_event(
        staff, starts_at="2040-07-05T02:00Z", ends_at="2040-07-05T05:00Z", time_zone="America/Phoenix"
    )

    event = read_json(await guest.get(f"/events/{created_event['id']}"))

    assert (event["local_starts_at"], event["local_ends_at"]) == ("2040-07-04T19:00:00", "2040-07-04T22:00:00")
    assert event["time_zone_abbreviation"] == "MST"


@pytest.mark.parametrize(
    ("starts_at", "ends_at", "expected_errors"),
    [
        ("2040-07-04T09:00", "2040-07-04T09:00", {"ends_at": "ends_before_start"}),
        ("2040-07-04T09:00", "2042-07-04T09:00", {"ends_at": "event_too_long"}),
        ("2040-03-11T02:30", "2040-03-11T09:00", {"starts_at": "nonexistent_time"}),
        ("0001-01-01T00:00", "2040-03-11T09:00", {"starts_at": "year_out_of_range"}),
    ],
)
async def test_invalid_schedule_is_refused(staff, starts_at, ends_at, expected_errors):
    response = await staff.post("/staff/events", json=build_event_body(starts_at=starts_at, ends_at=ends_at))

    assert read_field_errors(response) == expected_errors


async def test_draft_event_is_hidden_from_riders(staff, rider):
    event = await create_event(staff, is_draft=True)

    assert read_titles(await fetch_events(rider)) == []
    assert read_error(await rider.get(f"/events/{event['id']}")) == (404, "event_not_found")


async def test_edit_of_a_published_event_is_shown_at_once(staff, guest):
    event = await create_event(staff)

    read_json(await staff.put(f"/staff/events/{event['id']}", json=build_event_body(title="Toy Run")))

    assert read_titles(await fetch_events(guest)) == ["Toy Run"]
