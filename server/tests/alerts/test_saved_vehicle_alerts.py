from datetime import timedelta

from kickstand.alerts.models import Alert
from tests.alerts.factories import create_saved_search, list_titles, relist_vehicle, set_price
from tests.helpers import advance_time, read_json
from tests.inventory_import.factories import import_rows
from tests.orders.factories import post_cancellation, post_order
from tests.vehicles.factories import create_listed_vehicle, create_saved_vehicle


async def place_and_cancel_order(buyer, vehicle):
    read_json(await post_cancellation(buyer, read_json(await post_order(buyer, vehicle))))


async def test_price_drop_names_both_prices(rider, staff, fetch_alerts):
    vehicle = await create_saved_vehicle(rider, staff, price_cents=850_000)
    await set_price(staff, vehicle, 790_000)

    [alert] = await fetch_alerts(rider)

    assert alert["title"] == "Price drop: 2019 Yamaha MT-09"
    assert alert["body"].endswith("2019 Yamaha MT-09, $7,900 (was $8,500)")


async def test_price_drop_is_not_reported_to_other_users(rider, other_rider, staff, fetch_alerts):
    await set_price(staff, await create_saved_vehicle(rider, staff, price_cents=850_000), 790_000)

    assert await fetch_alerts(other_rider) == []


async def test_price_rise_is_not_reported(rider, staff, fetch_alerts):
    await set_price(staff, await create_saved_vehicle(rider, staff, price_cents=850_000), 900_000)

    assert await fetch_alerts(rider) == []


async def test_price_drop_before_the_vehicle_was_saved_is_not_reported(rider, staff, fetch_alerts):
    vehicle = await create_listed_vehicle(staff, price_cents=850_000)
    await set_price(staff, vehicle, 790_000)
    await rider.put(f"/saved-vehicles/{vehicle['id']}")

    assert await fetch_alerts(rider) == []


async def test_price_drop_that_is_undone_before_the_job_is_not_reported(rider, staff, fetch_alerts):
    vehicle = await create_saved_vehicle(rider, staff, price_cents=850_000)
    await set_price(staff, vehicle, 85_000)
    await set_price(staff, vehicle, 850_000)

    assert await fetch_alerts(rider) == []


async def test_two_drops_between_runs_are_reported_as_one(rider, staff, fetch_alerts):
    vehicle = await create_saved_vehicle(rider, staff, price_cents=850_000)
    await set_price(staff, vehicle, 820_000)
    await set_price(staff, vehicle, 790_000)

    [alert] = await fetch_alerts(rider)

    assert alert["body"].endswith("$7,900 (was $8,500)")


async def test_further_drop_is_reported(rider, staff, fetch_alerts):
    vehicle = await create_saved_vehicle(rider, staff, price_cents=850_000)
    await set_price(staff, vehicle, 820_000)
    await fetch_alerts(rider)

    await set_price(staff, vehicle, 790_000)

    assert (await fetch_alerts(rider))[-1]["body"].endswith("$7,900 (was $8,200)")


async def test_return_to_a_reported_price_is_not_reported_again(rider, staff, fetch_alerts):
    vehicle = await create_saved_vehicle(rider, staff, price_cents=850_000)
    await set_price(staff, vehicle, 790_000)
    await fetch_alerts(rider)

    await set_price(staff, vehicle, 850_000)
    await set_price(staff, vehicle, 790_000)

    assert len(await fetch_alerts(rider)) == 1


async def test_drops_on_several_vehicles_share_one_alert(rider, staff, fetch_alerts):
    for _ in range(2):
        await set_price(staff, await create_saved_vehicle(rider, staff, price_cents=850_000), 790_000)

    [alert] = await fetch_alerts(rider)

    assert (alert["title"], alert["target_type"]) == ("Price drops on 2 saved vehicles", "saved_vehicles")


async def test_cancelled_order_makes_the_vehicle_available_again(rider, other_rider, staff, fetch_alerts):
    await place_and_cancel_order(other_rider, await create_saved_vehicle(rider, staff))

    assert list_titles(await fetch_alerts(rider)) == ["Available again: 2019 Yamaha MT-09"]


async def test_buyer_who_cancelled_gets_no_alert(rider, staff, fetch_alerts):
    await place_and_cancel_order(rider, await create_saved_vehicle(rider, staff))

    assert await fetch_alerts(rider) == []


async def test_saved_vehicle_that_returns_is_not_also_a_new_match(rider, staff, fetch_alerts):
    vehicle = await create_saved_vehicle(rider, staff)
    await create_saved_search(rider)

    await relist_vehicle(staff, vehicle)

    assert list_titles(await fetch_alerts(rider)) == ["Available again: 2019 Yamaha MT-09"]


async def test_second_return_within_a_day_is_not_reported(rider, staff, fetch_alerts):
    vehicle = await create_saved_vehicle(rider, staff)
    await relist_vehicle(staff, vehicle)
    await fetch_alerts(rider)

    await relist_vehicle(staff, vehicle)

    assert len(await fetch_alerts(rider)) == 1


async def test_second_return_after_a_day_is_reported(rider, staff, database, fetch_alerts):
    vehicle = await create_saved_vehicle(rider, staff)
    await relist_vehicle(staff, vehicle)
    await fetch_alerts(rider)
    advance_time(database, Alert, timedelta(hours=25))

    await relist_vehicle(staff, vehicle)

    assert len(await fetch_alerts(rider)) == 2


async def test_turning_off_price_drops_leaves_the_other_kind_on(rider, staff, fetch_alerts):
    vehicle = await create_saved_vehicle(rider, staff, price_cents=850_000)
    await rider.put("/saved-vehicle-alerts/price_drop", json={"is_enabled": False})

    await set_price(staff, vehicle, 790_000)
    await relist_vehicle(staff, vehicle)

    assert list_titles(await fetch_alerts(rider)) == ["Available again: 2019 Yamaha MT-09"]


async def test_alert_can_be_turned_back_on(rider):
    await rider.put("/saved-vehicle-alerts/available_again", json={"is_enabled": False})

    await rider.put("/saved-vehicle-alerts/available_again", json={"is_enabled": True})

    assert read_json(await rider.get("/saved-vehicle-alerts")) == {"price_drop": True, "available_again": True}


async def test_price_lowered_by_an_import_is_reported(rider, staff, fetch_alerts):
    vehicle = await create_saved_vehicle(rider, staff, price_cents=850_000)
    await import_rows(staff, {"VIN": vehicle["vin"], "Price": "$7,900"})

    [alert] = await fetch_alerts(rider)

    assert alert["body"].endswith("$7,900 (was $8,500)")
