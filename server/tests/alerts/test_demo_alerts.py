from dev.demo.client import DemoEnvironment
from dev.demo.vehicle_alerts import seed_alerts
from dev.demo.vehicle_catalog import DEMO_VEHICLES
from dev.demo.vehicles import seed_vehicles
from tests.alerts.factories import list_titles
from tests.media.factories import encode_image


async def test_demo_rider_gets_one_alert_of_each_kind(context, guest, rider, fetch_alerts, tmp_path):
    (tmp_path / "photo.jpg").write_bytes(encode_image())
    environment = DemoEnvironment(context, guest)

    await seed_alerts(environment, await seed_vehicles(environment, tmp_path, DEMO_VEHICLES[:3]))

    assert sorted(list_titles(await fetch_alerts(rider))) == [
        "Available again: 2022 Ducati Panigale V2",
        "New match: 2022 KTM 890 Duke R",
        "Price drop: 2020 Harley-Davidson Softail Deluxe",
    ]
