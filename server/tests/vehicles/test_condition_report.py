from sqlalchemy import update

from kickstand.vehicles.models import Vehicle
from tests.helpers import read_error, read_field_errors, read_json
from tests.media.factories import upload_media
from tests.vehicles.factories import build_vehicle_body, create_listed_vehicle, put_vehicle

AREAS = ["tires", "brakes", "controls", "lights", "fluids", "chassis"]


def build_report(**chassis_overrides):
    passed_area = {"is_applicable": True, "note": "", "flaws": []}
    return dict.fromkeys(AREAS, passed_area) | {"chassis": passed_area | chassis_overrides}


async def build_flaw(staff, purpose="vehicle_photo"):
    return {"description": "Scratch on the tank", "photo_key": await upload_media(staff, purpose)}


async def post_report(staff, report):
    return await staff.post("/staff/vehicles", json=build_vehicle_body(condition_report=report))


async def test_guest_reads_the_report_and_the_title_status(guest, staff):
    report = build_report(note="Frame is straight", flaws=[await build_flaw(staff)])
    vehicle = await create_listed_vehicle(staff, condition_report=report, title_status="rebuilt")

    detail = read_json(await guest.get(f"/vehicles/{vehicle['id']}"))

    assert (detail["condition_report"], detail["title_status"]) == (report, "rebuilt")


async def test_listing_without_an_inspection_claims_nothing(staff):
    vehicle = await create_listed_vehicle(staff)

    assert (vehicle["condition_report"], vehicle["title_status"]) == (None, None)


async def test_report_can_be_added_to_a_listing(staff):
    vehicle = await create_listed_vehicle(staff)

    updated_vehicle = read_json(await put_vehicle(staff, vehicle, condition_report=build_report()))

    assert updated_vehicle["condition_report"] == build_report()


async def test_report_needs_every_area(staff):
    report = build_report()
    del report["brakes"]

    assert read_field_errors(await post_report(staff, report)) == {"condition_report.brakes": "missing"}


async def test_flaw_needs_a_photo(staff):
    response = await post_report(staff, build_report(flaws=[{"description": "Scratch on the tank"}]))

    assert read_field_errors(response) == {"condition_report.chassis.flaws.0.photo_key": "missing"}


async def test_flaw_photo_cannot_be_a_private_upload(staff):
    response = await post_report(staff, build_report(flaws=[await build_flaw(staff, "offer_photo")]))

    assert read_field_errors(response) == {"condition_report": "unknown_media"}


async def test_area_that_does_not_apply_cannot_have_flaws(staff):
    response = await post_report(staff, build_report(is_applicable=False, flaws=[await build_flaw(staff)]))

    assert read_field_errors(response) == {"condition_report.chassis": "flaws_not_applicable"}


async def test_report_cannot_change_once_the_vehicle_has_an_order(staff, database):
    vehicle = await create_listed_vehicle(staff, condition_report=build_report(flaws=[await build_flaw(staff)]))
    database.execute(update(Vehicle).values(status="reserved"))

    response = await put_vehicle(staff, vehicle, condition_report=build_report())

    assert read_error(response) == (409, "vehicle_has_order")


async def test_unchanged_report_does_not_block_editing_the_notes_of_an_ordered_vehicle(staff, database):
    vehicle = await create_listed_vehicle(staff, condition_report=build_report(flaws=[await build_flaw(staff)]))
    database.execute(update(Vehicle).values(status="reserved"))

    assert read_json(await put_vehicle(staff, vehicle, description="Two keys"))["description"] == "Two keys"
