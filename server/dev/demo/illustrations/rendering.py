"""Composes the SVG templates and rasterizes them.

A scene is 1600 x 1200 units. A vehicle faces right, spans x=0..1000 and touches the ground at y=600.
Templates reference the gradients and parts in `shared/` by id.
"""

from hashlib import sha256
from pathlib import Path
from string import Template
from uuid import uuid4

from dev.settings import SERVER_DIRECTORY

from .colors import build_palette
from .encoding import convert_svg_to_jpeg
from .enums import BodyStyle, Scene, View

TEMPLATE_DIRECTORY = Path(__file__).parent
CACHE_DIRECTORY = SERVER_DIRECTORY / ".data" / "illustrations"
PHOTO_WIDTH = 1600
PHOTO_HEIGHT = 1200

# Centers the vehicle at 75% of the photo width, inside both a 5:3 and a 5:4 center crop.
VEHICLE_TRANSFORM = "translate(200 260) scale(1.2)"

VIEW_TRANSFORMS = {
    View.SIDE: "scale(1)",
    View.OPPOSITE_SIDE: "translate(1600 0) scale(-1 1)",
    View.FRONT_DETAIL: "scale(1.5) translate(-530 -240)",
    View.ENGINE_DETAIL: "scale(2.4) translate(-480 -450)",
    View.REAR_DETAIL: "scale(1.7) translate(-70 -370)",
}


def render_vehicle_photo(
    body_style: BodyStyle, scene: Scene, paint_color: str, accent_color: str, view: View = View.SIDE
) -> bytes:
    """Return a 1600 x 1200 JPEG of the vehicle in `scene`. Both colors have the format `#RRGGBB`."""
    vehicle_template = Template(_read_templates("shared/materials", "shared/parts", f"vehicles/{body_style}"))
    vehicle_markup = vehicle_template.substitute(build_palette(paint_color, accent_color))
    return _rasterize_markup(
        f'<g transform="{VIEW_TRANSFORMS[view]}">'
        f"{_read_scene(scene)}"
        f'<g transform="{VEHICLE_TRANSFORM}">{vehicle_markup}</g>'
        "</g>"
    )


def render_scene_photo(scene: Scene) -> bytes:
    """Return a 1600 x 1200 JPEG of `scene` without a vehicle."""
    return _rasterize_markup(_read_scene(scene))


def _read_scene(scene: Scene) -> str:
    return _read_templates("shared/scenery", f"scenes/{scene}")


def _read_templates(*template_names: str) -> str:
    return "".join((TEMPLATE_DIRECTORY / f"{name}.svg").read_text(encoding="utf-8") for name in template_names)


def _rasterize_markup(markup: str) -> bytes:
    """Rasterizing takes about 0.3 s, so each result is cached under the hash of its markup."""
    cache_path = CACHE_DIRECTORY / f"{sha256(markup.encode()).hexdigest()}.jpg"
    if not cache_path.exists():
        CACHE_DIRECTORY.mkdir(parents=True, exist_ok=True)
        # The rename keeps a concurrent caller from reading a partial file.
        partial_path = cache_path.with_suffix(f".{uuid4().hex}")
        partial_path.write_bytes(convert_svg_to_jpeg(_build_document(markup)))
        partial_path.replace(cache_path)
    return cache_path.read_bytes()


def _build_document(markup: str) -> str:
    return (
        f'<svg xmlns="http://www.w3.org/2000/svg" width="{PHOTO_WIDTH}" height="{PHOTO_HEIGHT}" '
        f'fill="none" stroke-linecap="round" stroke-linejoin="round">{markup}</svg>'
    )
