"""The demo inventory, in display order. All identifiers are invented."""

import tomllib
from dataclasses import dataclass, field
from pathlib import Path
from typing import Literal

from pydantic import TypeAdapter

from .illustrations import BodyStyle, Scene

CATALOG_PATH = Path(__file__).with_suffix(".toml")


@dataclass(frozen=True)
class DemoFlaw:
    area: str
    description: str
    location: str  # A key of vehicle_reports.FLAW_POSITIONS.


@dataclass(frozen=True, kw_only=True)
class DemoVehicle:
    vin: str  # A 12-character hull identification number when type is "watercraft".
    type: Literal["motorcycle", "atv", "utv", "snowmobile", "watercraft", "other"]
    year: int
    make: str
    model: str
    mileage: int | None = None
    engine_hours: int | None = None  # Set only when mileage is None.
    condition: int  # 1 (worst) to 5 (best).
    price_cents: int
    description: str
    body_style: BodyStyle
    scene: Scene
    paint_color: str
    accent_color: str
    title_status: Literal["clean", "rebuilt", "salvage", "bill_of_sale"] = "clean"
    inspection_notes: dict[str, str] = field(default_factory=dict)
    flaws: list[DemoFlaw] = field(default_factory=list)


def load_demo_vehicles() -> list[DemoVehicle]:
    catalog = tomllib.loads(CATALOG_PATH.read_text(encoding="utf-8"))
    return TypeAdapter(list[DemoVehicle]).validate_python(catalog["vehicles"])


DEMO_VEHICLES = load_demo_vehicles()
