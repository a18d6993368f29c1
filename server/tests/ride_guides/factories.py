from datetime import timedelta

from kickstand.core.models import get_current_time
from kickstand.ride_guides.geometry import MILES_PER_DEGREE
from tests.helpers import read_json

ORIGIN = {"lat": 35.6, "lng": -82.55}


def locate_north_of_origin(miles):
    return {"lat": ORIGIN["lat"] + miles / MILES_PER_DEGREE, "lng": ORIGIN["lng"]}


def schedule_in_days(start_days, end_days):
    now = get_current_time()
    return {
        "starts_at": (now + timedelta(days=start_days)).isoformat(),
        "ends_at": (now + timedelta(days=end_days)).isoformat(),
    }


def build_event_body(**overrides):
    return {
        "title": "Spring Rally",
        "kind": "rally",
        "time_zone": "America/New_York",
        **schedule_in_days(7, 8),
        **ORIGIN,
        **overrides,
    }


def build_place_body(**overrides):
    return {"title": "Overlook", "category": "sight", **ORIGIN, **overrides}


async def create_guide(staff, path, body, is_draft):
    draft = read_json(await staff.post(path, json=body))
    return draft if is_draft else read_json(await staff.post(f"{path}/{draft['id']}/publish"))


async def create_event(staff, *, is_draft=False, **overrides):
    return await create_guide(staff, "/staff/events", build_event_body(**overrides), is_draft)


async def create_place(staff, *, is_draft=False, **overrides):
    return await create_guide(staff, "/staff/places", build_place_body(**overrides), is_draft)


async def create_route(staff, route_points, **overrides):
    lat, lng = route_points[0][0]
    return await create_place(staff, category="route", route_points=route_points, lat=lat, lng=lng, **overrides)


async def fetch_events(client, **params):
    return read_json(await client.get("/events", params={**ORIGIN, "radius_miles": 50, **params}))


async def fetch_places(client, **params):
    return read_json(await client.get("/places", params={**ORIGIN, "radius_miles": 50, "category": "sight", **params}))


def read_titles(page):
    return [item["title"] for item in page["items"]]


def build_point_elements(tag, points):
    return "".join(f'<{tag} lat="{lat}" lon="{lng}"/>' for lat, lng in points)


def build_track(*segments):
    return (
        "<trk>" + "".join(f"<trkseg>{build_point_elements('trkpt', points)}</trkseg>" for points in segments) + "</trk>"
    )


def build_gpx(elements, encoding="UTF-8"):
    declaration = f'<?xml version="1.0" encoding="{encoding}"?>'
    return f'{declaration}<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">{elements}</gpx>'.encode(
        encoding
    )
