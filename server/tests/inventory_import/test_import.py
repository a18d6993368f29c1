import pytest

from tests.helpers import read_error, read_json
from tests.inventory_import.factories import (
    build_csv,
    build_row,
    import_rows,
    list_inventory,
    post_preview,
    preview_file,
)
from tests.media.factories import upload_media
from tests.orders.factories import create_delivered_order, create_paid_order
from tests.vehicles.factories import create_draft_vehicle, create_listed_vehicle


async def fetch_vehicle(staff, vehicle):
    return read_json(await staff.get(f"/staff/vehicles/{vehicle['id']}"))


async def test_import_is_refused_to_a_rider(rider):
    assert read_error(await post_preview(rider, build_csv(build_row()))) == (403, "staff_only")


async def test_preview_writes_nothing(staff):
    vehicle = await create_listed_vehicle(staff, price_cents=850_000)

    await preview_file(staff, build_csv(build_row(), build_row(VIN=vehicle["vin"], Price="7000")))

    assert [item["price_cents"] for item in await list_inventory(staff)] == [850_000]


async def test_preview_shows_the_stored_price_of_an_update(staff):
    vehicle = await create_listed_vehicle(staff, price_cents=850_000)

    [row] = (await preview_file(staff, build_csv(build_row(VIN=vehicle["vin"], Price="7000"))))["rows"]

    assert (row["stored_price_cents"], row["price_cents"], row["changed_fields"]) == (850_000, 700_000, ["price_cents"])


async def test_preview_counts_the_rows_that_take_a_default(staff):
    content = build_csv(build_row(Type="ATV", Condition="used"), build_row(Type="", Condition="cpo"))

    report = await preview_file(staff, content)

    assert (report["default_type_count"], report["default_condition_count"]) == (1, 2)


async def test_new_row_arrives_as_a_draft(staff):
    await import_rows(staff, build_row(Type="Side by Side", Condition="Very good"))

    [vehicle] = await list_inventory(staff)

    assert (vehicle["status"], vehicle["type"], vehicle["condition"]) == ("draft", "utv", 4)


async def test_invalid_row_is_skipped(staff):
    counts = await import_rows(staff, build_row(), build_row(Year="soon", Price="cheap"))

    assert (counts["invalid_count"], len(await list_inventory(staff))) == (1, 1)


async def test_repeated_import_changes_nothing(staff):
    row = build_row()
    await import_rows(staff, row)

    counts = await import_rows(staff, row)

    assert (counts["unchanged_count"], len(await list_inventory(staff))) == (1, 1)


async def test_update_keeps_every_field_that_the_row_lacks(staff):
    photo_keys = [await upload_media(staff, "vehicle_photo")]
    vehicle = await create_listed_vehicle(
        staff, type="atv", condition=5, photo_keys=photo_keys, description="New tires", title_status="rebuilt"
    )

    await import_rows(staff, {"VIN": vehicle["vin"], "Price": "9000", "Mileage": "", "Condition": "used"})

    updated_vehicle = await fetch_vehicle(staff, vehicle)
    assert updated_vehicle == vehicle | {"price_cents": 900_000}


async def test_lowered_price_shows_as_a_price_drop(guest, staff):
    vehicle = await create_listed_vehicle(staff, price_cents=850_000)

    await import_rows(staff, {"VIN": vehicle["vin"], "Price": "7900"})

    [card] = read_json(await guest.get("/vehicles"))["items"]
    assert (card["listed_price_cents"], card["price_cents"]) == (850_000, 790_000)


@pytest.mark.parametrize("create_order", [create_paid_order, create_delivered_order])
async def test_vehicle_with_an_order_is_neither_repriced_nor_duplicated(rider, staff, create_order):
    order = await create_order(rider, staff, price_cents=850_000)

    counts = await import_rows(staff, build_row(VIN=order["vehicle"]["vin"], Price="100"))

    assert counts["has_order_count"] == 1
    assert [vehicle["price_cents"] for vehicle in await list_inventory(staff)] == [850_000]


async def test_bought_back_vehicle_is_updated_in_place_of_its_sold_record(rider, staff):
    order = await create_delivered_order(rider, staff)
    draft = await create_draft_vehicle(staff, vin=order["vehicle"]["vin"])

    await import_rows(staff, {"VIN": draft["vin"], "Price": "7000"})

    assert (await fetch_vehicle(staff, draft))["price_cents"] == 700_000
