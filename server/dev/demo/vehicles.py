import asyncio
from concurrent.futures import ProcessPoolExecutor
from dataclasses import asdict
from functools import partial
from math import ceil
from multiprocessing import get_context
from pathlib import Path
from typing import Any

from dev.demo.client import DemoEnvironment
from dev.demo.illustrations import View, render_vehicle_photo
from dev.demo.vehicle_catalog import DEMO_VEHICLES, DemoVehicle
from dev.demo.vehicle_reports import create_condition_report
from dev.settings import STAFF_EMAIL
from kickstand.auth.models import Role
from kickstand.media.models import MediaPurpose

VEHICLES_PER_PROCESS = 8
PHOTO_SUFFIXES = {".jpg", ".jpeg", ".heic"}
PHOTO_VIEWS = [View.SIDE, View.FRONT_DETAIL, View.ENGINE_DETAIL, View.OPPOSITE_SIDE]


def render_photos(vehicle: DemoVehicle, views: list[View] = PHOTO_VIEWS) -> list[bytes]:
    return [
        render_vehicle_photo(vehicle.body_style, vehicle.scene, vehicle.paint_color, vehicle.accent_color, view)
        for view in views
    ]


def render_photo_sets(vehicles: list[DemoVehicle], views: list[View]) -> list[list[bytes]]:
    with ProcessPoolExecutor(ceil(len(vehicles) / VEHICLES_PER_PROCESS), get_context("spawn")) as executor:
        return list(executor.map(partial(render_photos, views=views), vehicles))


def read_photo_sets(photo_directory: Path, vehicle_count: int) -> list[list[bytes]]:
    photos = [path.read_bytes() for path in sorted(photo_directory.iterdir()) if path.suffix.lower() in PHOTO_SUFFIXES]
    if not photos:
        raise SystemExit(f"photo_directory={photo_directory} has no JPEG or HEIC file")
    return [
        [photos[(vehicle_index + view_index) % len(photos)] for view_index in range(len(PHOTO_VIEWS))]
        for vehicle_index in range(vehicle_count)
    ]


async def is_inventory_seeded(environment: DemoEnvironment) -> bool:
    staff = await environment.sign_in(STAFF_EMAIL, Role.STAFF)
    page = await staff.send_request("GET", "/staff/vehicles", params={"search_query": DEMO_VEHICLES[-1].vin})
    return bool(page["items"])


async def seed_vehicles(
    environment: DemoEnvironment,
    photo_directory: Path | None = None,
    vehicles: list[DemoVehicle] = DEMO_VEHICLES,
    views: list[View] = PHOTO_VIEWS,
) -> list[dict[str, Any]]:
    """List `vehicles`, and return the listings in the same order."""
    staff = await environment.sign_in(STAFF_EMAIL, Role.STAFF)
    photo_sets = (
        read_photo_sets(photo_directory, len(vehicles)) if photo_directory else render_photo_sets(vehicles, views)
    )
    listings = []
    # The Shop shows the newest listing first, so the first vehicle is listed last.
    for vehicle, photos in reversed(list(zip(vehicles, photo_sets, strict=True))):
        photo_keys = await asyncio.gather(*(staff.upload_media(photo, MediaPurpose.VEHICLE_PHOTO) for photo in photos))
        report = await create_condition_report(staff, vehicle, side_photo=photos[0])
        body = {**asdict(vehicle), "photo_keys": photo_keys, "condition_report": report, "status": "listed"}
        listings.append(await staff.send_request("POST", "/staff/vehicles", json=body))
    print(f"Listed {len(vehicles)} vehicles.")
    return listings[::-1]
