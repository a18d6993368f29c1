from base64 import b64encode
from io import BytesIO
from pathlib import Path
from string import Template

import resvg_py
from PIL import Image
from pydantic import BaseModel

from dev.demo.illustrations import BodyStyle, Scene, View, render_scene_photo, render_vehicle_photo
from dev.settings import SERVER_DIRECTORY

DATA_DIRECTORY = Path(__file__).parent / "content_data"
FONT_DIRECTORY = SERVER_DIRECTORY.parent / "node_modules/@expo-google-fonts/barlow"
FONT_FILES = [str(FONT_DIRECTORY / weight / f"Barlow_{weight}.ttf") for weight in ["400Regular", "700Bold"]]
ACCENT_COLOR = "#F4F5F7"


class DemoImage(BaseModel, extra="forbid"):
    """An illustrated photo, or a drawing that can embed that photo as `$photo_url`."""

    drawing: str | None = None
    scene: Scene | None = None
    vehicle: BodyStyle | None = None
    paint: str = "#FF9401"
    view: View = View.SIDE


def render_image(image: DemoImage) -> bytes:
    photo = _render_photo(image)
    return _render_drawing(image.drawing, photo) if image.drawing else photo


def _render_photo(image: DemoImage) -> bytes:
    if image.scene is None:
        return b""
    if image.vehicle is None:
        return render_scene_photo(image.scene)
    return render_vehicle_photo(image.vehicle, image.scene, image.paint, ACCENT_COLOR, image.view)


def _render_drawing(name: str, photo: bytes) -> bytes:
    template = Template((DATA_DIRECTORY / "drawings" / f"{name}.svg").read_text(encoding="utf-8"))
    document = template.substitute(photo_url=f"data:image/jpeg;base64,{b64encode(photo).decode()}")
    png_bytes = resvg_py.svg_to_bytes(svg_string=document, skip_system_fonts=True, font_files=FONT_FILES)
    jpeg_buffer = BytesIO()
    Image.open(BytesIO(png_bytes)).convert("RGB").save(jpeg_buffer, format="JPEG", quality=95, subsampling=0)
    return jpeg_buffer.getvalue()
