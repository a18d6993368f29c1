import asyncio
import tomllib
from calendar import SATURDAY
from datetime import date, datetime, timedelta
from itertools import pairwise
from pathlib import Path
from typing import Any

from dev.demo.client import DemoEnvironment, DemoUser
from dev.demo.images import DemoImage, upload_image
from dev.settings import STAFF_EMAIL
from kickstand.auth.models import Role
from kickstand.core.models import get_current_time
from kickstand.media.models import MediaPurpose
from kickstand.ride_guides.geometry import Point, Segment

AREA_DIRECTORY = Path(__file__).with_name("ride_guide_areas")
SMOOTHING_PASSES = 3

Entry = dict[str, Any]


async def upload_images(staff: DemoUser, entries: list[Entry]) -> dict[DemoImage, str]:
    images = {DemoImage(**entry["image"]) for entry in entries}
    keys = await asyncio.gather(*(upload_image(staff, image, MediaPurpose.PLACE_IMAGE) for image in images))
    return dict(zip(images, keys, strict=True))


def interpolate_point(start: Point, end: Point, fraction: float) -> Point:
    return round(start[0] + (end[0] - start[0]) * fraction, 5), round(start[1] + (end[1] - start[1]) * fraction, 5)


def smooth_line(points: Segment) -> Segment:
    """Round the corners between waypoints with Chaikin's algorithm."""
    for _ in range(SMOOTHING_PASSES):
        cut_points = [interpolate_point(*edge, fraction) for edge in pairwise(points) for fraction in (0.25, 0.75)]
        points = [points[0], *cut_points, points[-1]]
    return points


def build_place_body(place: Entry) -> Entry:
    if "waypoints" not in place:
        return place
    lat, lng = place["waypoints"][0]
    return place | {"lat": lat, "lng": lng, "route_points": [smooth_line(place["waypoints"])]}


def build_event_body(event: Entry, time_zone: str, next_saturday: date) -> Entry:
    start_date = next_saturday + timedelta(days=event["days_after_next_saturday"])
    end_date = start_date + timedelta(days=event.get("day_count", 1) - 1)
    return event | {
        "time_zone": time_zone,
        "starts_at": datetime.combine(start_date, event["starts_at"]).isoformat(),
        "ends_at": datetime.combine(end_date, event["ends_at"]).isoformat(),
    }


async def seed_ride_guides(environment: DemoEnvironment) -> None:
    staff = await environment.sign_in(STAFF_EMAIL, Role.STAFF)
    areas = [tomllib.loads(path.read_text(encoding="utf-8")) for path in sorted(AREA_DIRECTORY.glob("*.toml"))]
    today = get_current_time().date()
    next_saturday = today + timedelta(days=(SATURDAY - today.weekday()) % 7 or 7)
    places = [build_place_body(place) for area in areas for place in area["places"]]
    events = [build_event_body(event, area["time_zone"], next_saturday) for area in areas for event in area["events"]]
    photo_keys = await upload_images(staff, places + events)

    for path, entries in {"/staff/places": places, "/staff/events": events}.items():
        for entry in entries:
            body = entry | {"photo_key": photo_keys[DemoImage(**entry["image"])]}
            draft = await staff.send_request("POST", path, json=body)
            if not entry.get("is_draft"):
                await staff.send_request("POST", f"{path}/{draft['id']}/publish")

    area_names = ", ".join(f"{area['zip']} ({area['name']})" for area in areas)
    print(f"Added {len(events)} events and {len(places)} places around the ZIPs {area_names}.")
