import asyncio

import pytest
from sqlalchemy import select, update

from kickstand.alerts import delivery, detection
from kickstand.alerts.models import Alert
from kickstand.alerts.tasks import purge_sold_vehicle_alerts, send_vehicle_alerts
from kickstand.vehicles.models import Vehicle
from tests.alerts.factories import create_saved_search, list_titles, relist_vehicle, set_price
from tests.helpers import read_json
from tests.vehicles.factories import create_draft_vehicle, create_listed_vehicle


async def test_new_listing_is_reported_with_its_price_and_a_link(rider, staff, fetch_alerts):
    await create_saved_search(rider, make=["Yamaha"])
    vehicle = await create_listed_vehicle(staff, price_cents=850_000)

    [alert] = await fetch_alerts(rider)

    assert alert["title"] == "New match: 2019 Yamaha MT-09"
    assert alert["body"] == "Saved search: Yamaha\n• 2019 Yamaha MT-09, $8,500"
    assert (alert["target_type"], alert["target_id"]) == ("vehicle", vehicle["id"])


async def test_email_links_to_the_share_page_of_the_vehicle(rider, staff, guest, receive_email):
    await create_saved_search(rider)
    await create_listed_vehicle(staff, price_cents=850_000)

    _, vehicle_line, share_url, *_ = (await receive_email()).get_content().splitlines()

    assert vehicle_line == "• 2019 Yamaha MT-09, $8,500"
    assert "<h1>2019 Yamaha MT-09</h1>" in (await guest.get(share_url)).text


@pytest.mark.parametrize(
    ("criteria", "expected_count"),
    [
        ({}, 1),
        ({"search_query": "2019 mt09"}, 1),
        ({"search_query": "ninja"}, 0),
        ({"type": ["atv", "motorcycle"]}, 1),
        ({"type": ["atv"]}, 0),
        ({"make": ["Honda", "YAMAHA"]}, 1),
        ({"make": ["Honda"]}, 0),
        ({"year_min": 2019, "year_max": 2019}, 1),
        ({"year_min": 2020}, 0),
        ({"year_max": 2018}, 0),
        ({"price_min_cents": 850_000, "price_max_cents": 850_000}, 1),
        ({"price_min_cents": 850_001}, 0),
        ({"price_max_cents": 849_999}, 0),
        ({"mileage_max": 8_200}, 1),
        ({"mileage_max": 8_199}, 0),
    ],
)
async def test_alerts_agree_with_the_shop_results(rider, staff, fetch_alerts, criteria, expected_count):
    await create_saved_search(rider, **criteria)
    await create_listed_vehicle(staff, year=2019, make="Yamaha", model="MT-09", mileage=8_200, price_cents=850_000)

    results = read_json(await rider.get("/vehicles", params=criteria))["items"]

    assert len(await fetch_alerts(rider)) == len(results) == expected_count


async def test_vehicle_listed_before_the_search_was_saved_is_not_new(rider, staff, fetch_alerts):
    await create_listed_vehicle(staff)
    await create_saved_search(rider)

    assert await fetch_alerts(rider) == []


async def test_draft_is_not_reported(rider, staff, fetch_alerts):
    await create_saved_search(rider)
    await create_draft_vehicle(staff)

    assert await fetch_alerts(rider) == []


async def test_vehicle_that_left_the_shop_before_the_job_is_not_reported(rider, staff, fetch_alerts):
    await create_saved_search(rider)
    vehicle = await create_listed_vehicle(staff)
    await staff.post(f"/staff/vehicles/{vehicle['id']}/archive")

    assert await fetch_alerts(rider) == []


async def test_price_that_falls_into_the_range_is_a_new_match(rider, staff, fetch_alerts):
    vehicle = await create_listed_vehicle(staff, price_cents=850_000)
    await create_saved_search(rider, price_max_cents=800_000)

    await set_price(staff, vehicle, 790_000)

    assert list_titles(await fetch_alerts(rider)) == ["New match: 2019 Yamaha MT-09"]


async def test_price_that_falls_within_the_range_is_not_a_new_match(rider, staff, fetch_alerts):
    vehicle = await create_listed_vehicle(staff, price_cents=850_000)
    await create_saved_search(rider, price_max_cents=900_000)

    await set_price(staff, vehicle, 790_000)

    assert await fetch_alerts(rider) == []


async def test_vehicle_that_matches_two_searches_is_reported_once(rider, staff, fetch_alerts):
    await create_saved_search(rider, make=["Yamaha"])
    await create_saved_search(rider, search_query="mt09")
    await create_listed_vehicle(staff)

    assert len(await fetch_alerts(rider)) == 1


async def test_vehicle_that_is_listed_again_is_not_reported_again(rider, staff, fetch_alerts):
    await create_saved_search(rider)
    vehicle = await create_listed_vehicle(staff)
    await fetch_alerts(rider)

    await relist_vehicle(staff, vehicle)

    assert len(await fetch_alerts(rider)) == 1


async def test_concurrent_runs_report_a_match_once(rider, staff, context, fetch_alerts):
    await create_saved_search(rider)
    await create_listed_vehicle(staff)

    await asyncio.gather(send_vehicle_alerts(context), send_vehicle_alerts(context))

    assert len(await fetch_alerts(rider)) == 1


async def test_many_matches_share_one_alert_that_opens_the_search(rider, staff, fetch_alerts):
    search = await create_saved_search(rider)
    for _ in range(7):
        await create_listed_vehicle(staff)

    [alert] = await fetch_alerts(rider)

    assert alert["title"] == "7 new matches"
    assert alert["body"].endswith("\nand 2 more")
    assert (alert["target_type"], alert["target_id"]) == ("saved_search", search["id"])


async def test_one_run_drains_every_batch(rider, other_rider, staff, fetch_alerts, monkeypatch):
    monkeypatch.setattr(detection, "CHANGE_BATCH_SIZE", 1)
    monkeypatch.setattr(delivery, "USER_BATCH_SIZE", 1)
    await create_saved_search(rider)
    await create_saved_search(other_rider)
    await create_listed_vehicle(staff)
    await create_listed_vehicle(staff)

    assert list_titles(await fetch_alerts(rider)) == ["2 new matches"]
    assert list_titles(read_json(await other_rider.get("/notifications"))["items"]) == ["2 new matches"]


async def test_search_with_its_alert_off_reports_nothing(rider, staff, fetch_alerts):
    search = await create_saved_search(rider)
    await rider.put(f"/saved-searches/{search['id']}/alert", json={"is_enabled": False})
    await create_listed_vehicle(staff)

    assert await fetch_alerts(rider) == []


async def test_purge_deletes_only_the_alerts_of_sold_vehicles(rider, staff, context, database, fetch_alerts):
    await create_saved_search(rider)
    sold_vehicle, listed_vehicle = await create_listed_vehicle(staff), await create_listed_vehicle(staff)
    await fetch_alerts(rider)
    database.execute(update(Vehicle).where(Vehicle.vin == sold_vehicle["vin"]).values(status="sold"))

    await purge_sold_vehicle_alerts(context)

    assert list(map(str, database.scalars(select(Alert.vehicle_id)))) == [listed_vehicle["id"]]
