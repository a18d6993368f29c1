import math

import pytest

from kickstand.ride_guides.geometry import calculate_length_miles
from tests.helpers import read_error, read_json
from tests.ride_guides.factories import build_gpx, build_point_elements, build_track

FIRST_SEGMENT = [[35.0, -82.0], [35.1, -82.0]]
SECOND_SEGMENT = [[35.5, -82.0], [35.6, -82.0]]


async def post_gpx(client, content):
    return await client.post("/staff/places/parse-gpx", files={"file": ("ride.gpx", content)})


async def import_elements(staff, elements):
    return read_json(await post_gpx(staff, build_gpx(elements)))


def build_northward_points(point_count):
    return [[round(35 + index / 10_000, 6), -82.0] for index in range(point_count)]


async def test_segments_stay_separate(staff):
    route = await import_elements(staff, build_track(FIRST_SEGMENT, SECOND_SEGMENT))

    assert route["route_points"] == [FIRST_SEGMENT, SECOND_SEGMENT]


async def test_tracks_stay_separate(staff):
    route = await import_elements(staff, build_track(FIRST_SEGMENT) + build_track(SECOND_SEGMENT))

    assert route["route_points"] == [FIRST_SEGMENT, SECOND_SEGMENT]


async def test_route_element_is_read_when_there_is_no_track(staff):
    route = await import_elements(staff, f"<rte>{build_point_elements('rtept', FIRST_SEGMENT)}</rte>")

    assert route["route_points"] == [FIRST_SEGMENT]


async def test_track_is_preferred_to_the_route_element(staff):
    elements = f"<rte>{build_point_elements('rtept', FIRST_SEGMENT)}</rte>{build_track(SECOND_SEGMENT)}"

    assert (await import_elements(staff, elements))["route_points"] == [SECOND_SEGMENT]


async def test_segment_of_one_position_is_left_out(staff):
    route = await import_elements(staff, build_track(FIRST_SEGMENT, [[35.3, -82.0]], [[35.4, -82.0], [35.4, -82.0]]))

    assert route["route_points"] == [FIRST_SEGMENT]


async def test_stray_points_are_removed_and_counted(staff):
    points = build_northward_points(40)

    route = await import_elements(staff, build_track([[25.1, 121.6], *points[:20], [0, 0], *points[20:]]))

    assert (route["route_points"], route["stray_point_count"]) == ([points[:20], points[20:]], 2)


async def test_cross_country_ride_has_no_stray_points(staff):
    points = [[40.0, float(lng)] for lng in range(-122, -73)]

    assert (await import_elements(staff, build_track(points)))["route_points"] == [points]


async def test_long_track_is_simplified_and_keeps_its_length(staff):
    points = [(35 + index / 2_000, -82 + math.sin(index / 40) / 100) for index in range(8_000)]

    route = await import_elements(staff, build_track(points))

    assert len(route["route_points"][0]) == 2_000
    assert route["length_miles"] == pytest.approx(calculate_length_miles([points]), rel=0.001)


async def test_simplification_keeps_the_turnaround_of_an_out_and_back_ride(staff):
    outward_points = build_northward_points(1_500)

    route = await import_elements(staff, build_track(outward_points + outward_points[:500:-1]))

    assert outward_points[-1] in route["route_points"][0]


async def test_name_in_a_legacy_encoding_does_not_matter(staff):
    content = build_gpx(f"<metadata><name>Cañon</name></metadata>{build_track(FIRST_SEGMENT)}", encoding="ISO-8859-1")

    assert read_json(await post_gpx(staff, content))["route_points"] == [FIRST_SEGMENT]


@pytest.mark.parametrize(
    ("expected_code", "content"),
    [
        ("gpx_invalid", b""),
        ("gpx_invalid", b"\xff\xd8\xff\xe0 JPEG"),
        ("gpx_invalid", build_gpx(build_track(FIRST_SEGMENT))[:-20]),
        ("gpx_invalid", build_gpx(build_track([["north", -82], [35, -82]]))),
        ("gpx_invalid_coordinates", build_gpx(build_track([[95, -82], [35, -82]]))),
        ("gpx_invalid_coordinates", build_gpx(build_track([["nan", -82], [35, -82]]))),
        ("gpx_has_no_line", build_gpx("")),
        ("gpx_has_only_waypoints", build_gpx(build_point_elements("wpt", FIRST_SEGMENT))),
        ("gpx_has_distant_parts", build_gpx(build_track(FIRST_SEGMENT, [[40.0, -105.0], [40.1, -105.0]]))),
        ("gpx_too_many_segments", build_gpx(build_track(*[FIRST_SEGMENT] * 501))),
        ("gpx_too_long", build_gpx(build_track(FIRST_SEGMENT * 500))),
    ],
    ids=lambda value: value if isinstance(value, str) else "file",
)
async def test_unusable_file_is_refused_with_its_cause(staff, expected_code, content):
    assert read_error(await post_gpx(staff, content)) == (422, expected_code)


async def test_rider_cannot_import(rider):
    assert read_error(await post_gpx(rider, build_gpx(build_track(FIRST_SEGMENT)))) == (403, "staff_only")
