"""The images that the demo content and ride guides describe in their TOML files."""

import asyncio
from base64 import b64encode
from pathlib import Path
from string import Template

from pydantic import BaseModel

from dev.demo.client import DemoUser
from dev.demo.illustrations import BodyStyle, Scene, View, convert_svg_to_jpeg, render_scene_photo, render_vehicle_photo
from kickstand.media.models import MediaPurpose

DRAWING_DIRECTORY = Path(__file__).with_name("drawings")
ACCENT_COLOR = "#F4F5F7"


class DemoImage(BaseModel, extra="forbid", frozen=True):
    """An illustrated photo, or a drawing that can embed that photo as `$photo_url`."""

    drawing: str | None = None
    scene: Scene | None = None
    body_style: BodyStyle | None = None
    paint_color: str = "#FF9401"
    view: View = View.SIDE


async def upload_image(staff: DemoUser, image: DemoImage, purpose: MediaPurpose) -> str:
    return await staff.upload_media(await asyncio.to_thread(_render_image, image), purpose)


def _render_image(image: DemoImage) -> bytes:
    photo = _render_photo(image)
    return _render_drawing(image.drawing, photo) if image.drawing else photo


def _render_photo(image: DemoImage) -> bytes:
    if image.scene is None:
        return b""
    if image.body_style is None:
        return render_scene_photo(image.scene)
    return render_vehicle_photo(image.body_style, image.scene, image.paint_color, ACCENT_COLOR, image.view)


def _render_drawing(name: str, photo: bytes) -> bytes:
    template = Template((DRAWING_DIRECTORY / f"{name}.svg").read_text(encoding="utf-8"))
    return convert_svg_to_jpeg(template.substitute(photo_url=f"data:image/jpeg;base64,{b64encode(photo).decode()}"))
