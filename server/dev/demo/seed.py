from pathlib import Path

from httpx2 import ASGITransport, AsyncClient

from dev.demo.client import DemoEnvironment
from dev.demo.console import seed_console
from dev.demo.content import seed_content
from dev.demo.messages import seed_messages
from dev.demo.offers import seed_offers
from dev.demo.orders import seed_orders
from dev.demo.ride_guides import seed_ride_guides
from dev.demo.vehicle_alerts import seed_alerts
from dev.demo.vehicles import is_inventory_seeded, seed_vehicles
from dev.providers import create_fake_providers
from kickstand.core.settings import Settings
from kickstand.main import create_app


async def seed_demo_data(settings: Settings, photo_directory: Path | None) -> None:
    app = create_app(settings, create_fake_providers())
    async with (
        app.router.lifespan_context(app),
        AsyncClient(transport=ASGITransport(app), base_url=settings.public_url) as client,
    ):
        environment = DemoEnvironment(app.state.context, client)
        if await is_inventory_seeded(environment):
            print("The demo data is already loaded.")
            return
        await seed_all_areas(environment, photo_directory)


async def seed_all_areas(environment: DemoEnvironment, photo_directory: Path | None) -> None:
    listings = await seed_vehicles(environment, photo_directory)
    await seed_offers(environment)
    await seed_orders(environment)
    await seed_messages(environment)
    await seed_console(environment)
    await seed_alerts(environment, listings)
    await seed_content(environment)
    await seed_ride_guides(environment)
