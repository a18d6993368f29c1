"""Flat illustrations that replace photos in the demo data."""

from .enums import BodyStyle, Scene, View
from .rendering import render_scene_photo, render_vehicle_photo

__all__ = ["BodyStyle", "Scene", "View", "render_scene_photo", "render_vehicle_photo"]
