import pytest
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from kickstand.core.database import DatabaseRole
from tests.helpers import read_error, read_field_errors, read_json, use_database_role
from tests.media.factories import upload_media
from tests.ride_guides.factories import (
    build_place_body,
    create_event,
    create_place,
    fetch_places,
    locate_north_of_origin,
    read_titles,
)


async def test_unpublishing_hides_a_place(staff, guest):
    place = await create_place(staff)

    read_json(await staff.post(f"/staff/places/{place['id']}/unpublish"))

    assert read_titles(await fetch_places(guest)) == []
    assert read_error(await guest.get(f"/places/{place['id']}")) == (404, "place_not_found")


async def test_moved_place_is_found_only_at_its_new_position(staff, guest):
    place = await create_place(staff, title="Overlook")
    new_position = locate_north_of_origin(200)

    read_json(await staff.put(f"/staff/places/{place['id']}", json=build_place_body(**new_position)))

    assert read_titles(await fetch_places(guest)) == []
    assert read_titles(await fetch_places(guest, **new_position)) == ["Overlook"]


async def test_route_without_a_line_cannot_be_published(staff):
    route = await create_place(staff, category="route", is_draft=True)

    response = await staff.post(f"/staff/places/{route['id']}/publish")

    assert read_field_errors(response) == {"route_points": "route_required"}


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"category": "bar", "route_points": [[[35, -82], [36, -82]]]}, {"route_points": "route_not_allowed"}),
        ({"category": "route", "route_points": [[[35, -82]] * 2_001]}, {"route_points": "too_many_points"}),
        ({"category": "route", "route_points": [[[35, -82], [25, 121]]]}, {"route_points": "route_too_long"}),
        ({"lat": 91}, {"lat": "less_than_equal"}),
        ({"lng": "NaN"}, {"lng": "less_than_equal"}),
    ],
)
async def test_invalid_place_is_refused(staff, overrides, expected_errors):
    assert read_field_errors(await staff.post("/staff/places", json=build_place_body(**overrides))) == expected_errors


async def test_private_upload_cannot_be_a_photo(staff, rider):
    body = build_place_body(photo_key=await upload_media(rider, "document"))

    assert read_field_errors(await staff.post("/staff/places", json=body)) == {"photo_key": "unknown_media"}


@pytest.mark.parametrize(("path", "create_guide"), [("/staff/events", create_event), ("/staff/places", create_place)])
class TestEventsAndPlaces:
    async def test_draft_can_be_deleted(self, staff, path, create_guide):
        guide = await create_guide(staff, is_draft=True)

        await staff.delete(f"{path}/{guide['id']}")

        assert read_titles(read_json(await staff.get(path))) == []

    async def test_published_guide_cannot_be_deleted(self, staff, path, create_guide):
        guide = await create_guide(staff)

        assert read_error(await staff.delete(f"{path}/{guide['id']}")) == (409, "guide_published")

    async def test_staff_list_is_searched_by_title_and_location(self, staff, path, create_guide):
        await create_guide(staff, title="100% Twisty", location_name="Asheville, NC")
        await create_guide(staff, title="100 Corners", location_name="Asheville, NC")

        page = read_json(await staff.get(path, params={"search_query": "asheville 100%"}))

        assert read_titles(page) == ["100% Twisty"]

    async def test_staff_list_is_filtered_by_status(self, staff, path, create_guide):
        await create_guide(staff, title="Draft", is_draft=True)
        await create_guide(staff, title="Published")

        assert read_titles(read_json(await staff.get(path, params={"status": "draft"}))) == ["Draft"]


@pytest.mark.parametrize("path", ["/staff/events", "/staff/places"])
async def test_rider_cannot_use_the_staff_routes(rider, path):
    assert read_error(await rider.get(path)) == (403, "staff_only")


@pytest.mark.parametrize("table", ["events", "places", "place_search_points"])
def test_row_rules_refuse_a_rider_write(database, table):
    with use_database_role(database, DatabaseRole.USER), pytest.raises(ProgrammingError, match="permission denied"):
        database.execute(text(f"UPDATE {table} SET lat = 0"))
