from sqlalchemy import update

from kickstand.vehicles import saved
from kickstand.vehicles.models import Vehicle
from tests.helpers import read_error, read_json
from tests.vehicles.factories import create_draft_vehicle, create_listed_vehicle, create_saved_vehicle


async def test_saving_twice_keeps_one_entry(rider, staff):
    vehicle_id = (await create_saved_vehicle(rider, staff))["id"]

    await rider.put(f"/saved-vehicles/{vehicle_id}")

    assert read_json(await rider.get("/saved-vehicles/ids")) == [vehicle_id]


async def test_unsaving_removes_the_entry(rider, staff):
    vehicle = await create_saved_vehicle(rider, staff)

    await rider.delete(f"/saved-vehicles/{vehicle['id']}")

    assert read_json(await rider.get("/saved-vehicles/ids")) == []


async def test_saved_vehicles_page_from_the_most_recently_saved(rider, staff):
    vehicle_ids = [(await create_saved_vehicle(rider, staff))["id"] for _ in range(2)]

    first_page = read_json(await rider.get("/saved-vehicles", params={"limit": 1}))
    second_page = read_json(await rider.get("/saved-vehicles", params={"cursor": first_page["next_cursor"]}))

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == vehicle_ids[::-1]


async def test_saved_vehicle_that_sold_says_so(rider, staff, database):
    await create_saved_vehicle(rider, staff)
    database.execute(update(Vehicle).values(status="sold"))

    assert [item["status"] for item in read_json(await rider.get("/saved-vehicles"))["items"]] == ["sold"]


async def test_saved_vehicles_are_private(rider, other_rider, staff):
    await create_saved_vehicle(rider, staff)

    assert read_json(await other_rider.get("/saved-vehicles"))["items"] == []


async def test_draft_cannot_be_saved(rider, staff):
    vehicle = await create_draft_vehicle(staff)

    assert read_error(await rider.put(f"/saved-vehicles/{vehicle['id']}")) == (404, "vehicle_not_found")


async def test_saving_past_the_limit_is_refused(rider, staff, monkeypatch):
    monkeypatch.setattr(saved, "MAX_SAVED_VEHICLES", 1)
    await create_saved_vehicle(rider, staff)
    vehicle = await create_listed_vehicle(staff)

    assert read_error(await rider.put(f"/saved-vehicles/{vehicle['id']}")) == (409, "saved_vehicle_limit")
