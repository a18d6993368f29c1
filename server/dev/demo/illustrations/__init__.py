"""Flat illustrations that replace photos in the demo data."""

from .encoding import convert_svg_to_jpeg, encode_jpeg
from .enums import BodyStyle, Scene, View
from .rendering import render_scene_photo, render_vehicle_photo

__all__ = [
    "BodyStyle",
    "Scene",
    "View",
    "convert_svg_to_jpeg",
    "encode_jpeg",
    "render_scene_photo",
    "render_vehicle_photo",
]
