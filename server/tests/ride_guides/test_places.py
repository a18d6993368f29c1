import pytest

from kickstand.ride_guides.geometry import calculate_distance_miles
from tests.helpers import read_json
from tests.ride_guides.factories import (
    ORIGIN,
    create_place,
    create_route,
    fetch_places,
    locate_north_of_origin,
    read_titles,
)

# One straight edge that passes 6.9 miles north of ORIGIN, with both ends over 160 miles away.
PASSING_ROUTE = [[[35.7, -85.5], [35.7, -79.5]]]


async def test_places_within_the_radius_are_listed_nearest_first(staff, guest):
    for miles in [30, 60, 5, 49]:
        await create_place(staff, title=f"{miles} miles", **locate_north_of_origin(miles))

    assert read_titles(await fetch_places(guest, radius_miles=50)) == ["5 miles", "30 miles", "49 miles"]


async def test_place_in_a_corner_of_the_bounding_box_is_not_listed(staff, guest):
    await create_place(staff, lat=ORIGIN["lat"] + 0.7, lng=ORIGIN["lng"] + 0.8)

    assert read_titles(await fetch_places(guest, radius_miles=50)) == []


async def test_places_are_filtered_by_category(staff, guest):
    await create_place(staff, title="Overlook", category="sight")
    await create_place(staff, title="Saloon", category="bar")

    assert read_titles(await fetch_places(guest, category="bar")) == ["Saloon"]


async def test_route_that_starts_far_away_is_listed_by_its_nearest_point(staff, guest):
    await create_route(staff, PASSING_ROUTE)

    [route] = (await fetch_places(guest, category="route", radius_miles=25))["items"]

    nearest_point = (route["nearest_lat"], route["nearest_lng"])
    assert calculate_distance_miles((ORIGIN["lat"], ORIGIN["lng"]), nearest_point) == pytest.approx(6.9, abs=0.1)


async def test_gap_between_segments_is_not_part_of_a_route(staff, guest):
    await create_route(staff, [[[35.6, -85.5], [35.6, -85.0]], [[35.6, -80.0], [35.6, -79.5]]])

    assert read_titles(await fetch_places(guest, category="route")) == []


async def test_route_length_excludes_the_gaps(staff):
    route = await create_route(staff, [[[35.0, -82.0], [36.0, -82.0]], [[38.0, -82.0], [39.0, -82.0]]])

    assert route["length_miles"] == pytest.approx(138.2, abs=0.1)


async def test_line_is_sent_with_the_detail_only(staff, guest):
    route = await create_route(staff, PASSING_ROUTE)

    [summary] = (await fetch_places(guest, category="route"))["items"]

    assert "route_points" not in summary
    assert read_json(await guest.get(f"/places/{route['id']}"))["route_points"] == PASSING_ROUTE


async def test_pages_continue_outwards(staff, guest):
    for miles in [30, 10, 20]:
        await create_place(staff, title=f"{miles} miles", **locate_north_of_origin(miles))

    first_page = await fetch_places(guest, limit=2)
    second_page = await fetch_places(guest, limit=2, cursor=first_page["next_cursor"])

    assert (read_titles(first_page), read_titles(second_page)) == (["10 miles", "20 miles"], ["30 miles"])


async def test_full_first_page_has_a_passing_route_that_starts_beyond_the_others(staff, guest):
    for lat in [35.9, 36.0, 36.1]:
        await create_route(staff, [[[lat, -82.55], [lat, -82.5]]])
    passing_route = await create_route(staff, PASSING_ROUTE)

    [route] = (await fetch_places(guest, category="route", radius_miles=250, limit=1))["items"]

    assert route["id"] == passing_route["id"]


async def test_pages_continue_beyond_the_starts_of_routes_already_listed(staff, guest):
    for _ in range(2):
        # This starts 28 miles north of ORIGIN, and ends 21 miles north of it.
        await create_route(staff, [[[36.0, -82.55], [35.9, -82.55]]])
    await create_route(staff, [[[38.6, -82.55], [38.6, -82.5]]], title="207 miles")
    query = {"category": "route", "radius_miles": 250}

    first_page = await fetch_places(guest, **query, limit=2)
    second_page = await fetch_places(guest, **query, limit=1, cursor=first_page["next_cursor"])

    assert read_titles(second_page) == ["207 miles"]


async def test_search_crosses_the_antimeridian(staff, guest):
    await create_place(staff, title="Amchitka", lat=51.5, lng=179.5)

    assert read_titles(await fetch_places(guest, lat=51.5, lng=-179.9)) == ["Amchitka"]


async def test_search_works_at_a_pole(staff, guest):
    await create_place(staff, title="Ice", lat=89.9, lng=120)

    assert read_titles(await fetch_places(guest, lat=90, lng=0)) == ["Ice"]
