"""Saved searches, saved vehicles, lowered prices and one alert of each kind, for the demo rider."""

from typing import Any

from dev.demo.client import DemoEnvironment, DemoUser
from dev.settings import RIDER_EMAIL, STAFF_EMAIL
from kickstand.alerts.tasks import send_vehicle_alerts
from kickstand.auth.models import Role


async def lower_price(staff: DemoUser, listing: dict[str, Any], drop_cents: int) -> None:
    body = {**listing, "price_cents": listing["price_cents"] - drop_cents}
    await staff.send_request("PUT", f"/staff/vehicles/{listing['id']}", json=body)


async def seed_alerts(environment: DemoEnvironment, listings: list[dict[str, Any]]) -> None:
    rider = await environment.sign_in(RIDER_EMAIL)
    staff = await environment.sign_in(STAFF_EMAIL, Role.STAFF)
    relisted_vehicle, discounted_vehicle, matching_vehicle = listings[:3]

    for listing in (relisted_vehicle, discounted_vehicle):
        await rider.send_request("PUT", f"/saved-vehicles/{listing['id']}")
    for criteria in (
        {"type": ["atv", "utv"], "year_min": 2021},
        {"make": [matching_vehicle["make"]], "price_max_cents": matching_vehicle["price_cents"] - 25_000},
    ):
        await rider.send_request("POST", "/saved-searches", json=criteria)

    for action in ("unlist", "list"):
        await staff.send_request("POST", f"/staff/vehicles/{relisted_vehicle['id']}/{action}")
    await lower_price(staff, discounted_vehicle, 60_000)
    await lower_price(staff, matching_vehicle, 35_000)
    await send_vehicle_alerts(environment.context)
    print("Saved two searches and two vehicles, and sent an alert of each kind.")
