"""Condition reports of the demo inventory. A flaw's photo is a marked close-up of the vehicle's side photo."""

from io import BytesIO
from typing import Any

from PIL import Image, ImageDraw, ImageOps

from dev.demo.client import DemoUser
from dev.demo.illustrations import encode_jpeg
from dev.demo.illustrations.rendering import PHOTO_HEIGHT, PHOTO_WIDTH
from dev.demo.vehicle_catalog import DemoVehicle
from kickstand.media.models import MediaPurpose
from kickstand.vehicles.condition_report import ConditionReport

# Pixel coordinates in the side photo.
FLAW_POSITIONS = {
    "front": (1080, 600),
    "front_wheel": (1200, 860),
    "handlebar": (940, 450),
    "top": (820, 560),
    "side": (820, 740),
    "underside": (840, 860),
    "rear": (400, 650),
}
CLOSE_UP_WIDTH, CLOSE_UP_HEIGHT = 560, 420
MARKER_RADIUS = 70
MARKER_COLOR = "#FF9401"
INAPPLICABLE_AREAS = {"watercraft": {"tires", "brakes", "lights"}, "snowmobile": {"tires"}}


def render_flaw_photo(side_photo: bytes, location: str) -> bytes:
    x, y = FLAW_POSITIONS[location]
    image = ImageOps.fit(Image.open(BytesIO(side_photo)).convert("RGB"), (PHOTO_WIDTH, PHOTO_HEIGHT))
    ImageDraw.Draw(image).circle((x, y), MARKER_RADIUS, outline=MARKER_COLOR, width=10)
    left, top = x - CLOSE_UP_WIDTH // 2, y - CLOSE_UP_HEIGHT // 2
    return encode_jpeg(image.crop((left, top, left + CLOSE_UP_WIDTH, top + CLOSE_UP_HEIGHT)))


async def create_condition_report(staff: DemoUser, vehicle: DemoVehicle, *, side_photo: bytes) -> dict[str, Any]:
    report: dict[str, Any] = {
        area: {
            "is_applicable": area not in INAPPLICABLE_AREAS.get(vehicle.type, set()),
            "note": vehicle.inspection_notes.get(area, ""),
            "flaws": [],
        }
        for area in ConditionReport.model_fields
    }
    for flaw in vehicle.flaws:
        photo_key = await staff.upload_media(render_flaw_photo(side_photo, flaw.location), MediaPurpose.VEHICLE_PHOTO)
        report[flaw.area]["flaws"].append({"description": flaw.description, "photo_key": photo_key})
    return report
