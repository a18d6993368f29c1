import asyncio

import pytest

from kickstand.media.deletion import delete_private_media
from tests.helpers import read_error, read_json
from tests.offers.factories import (
    complete_paperwork,
    create_accepted_trade,
    create_collected_offer,
    create_inspecting_offer,
)
from tests.orders.factories import create_delivered_order
from tests.vehicles.factories import create_draft_vehicle


@pytest.fixture
async def collected_offer(rider, staff):
    return await create_collected_offer(rider, staff, offer_cents=400_000)


async def create_listing(staff, offer):
    vehicle_id = read_json(await staff.put(f"/staff/offers/{offer['id']}/listing"))["vehicle_id"]
    return read_json(await staff.get(f"/staff/vehicles/{vehicle_id}"))


async def test_purchased_vehicle_becomes_a_draft_with_its_details(staff, collected_offer):
    vehicle = await create_listing(staff, collected_offer)

    assert vehicle["status"] == "draft"
    for field in ("vin", "type", "year", "make", "model", "mileage", "condition"):
        assert vehicle[field] == collected_offer[field]


async def test_draft_is_priced_above_the_offer(staff, collected_offer):
    assert (await create_listing(staff, collected_offer))["price_cents"] == 500_000


async def test_traded_vehicle_becomes_a_draft(rider, staff):
    trade = await complete_paperwork(rider, await create_accepted_trade(rider, staff))
    await create_delivered_order(rider, staff, trade=trade)

    assert (await create_listing(staff, trade))["vin"] == trade["vin"]


async def test_copied_photos_are_public_and_the_originals_stay_private(guest, staff, collected_offer):
    copied_keys = (await create_listing(staff, collected_offer))["photo_keys"]

    assert [(await guest.get(f"/media/{key}?size=small")).status_code for key in copied_keys] == [200] * 4
    assert [(await guest.get(f"/media/{key}")).status_code for key in collected_offer["photo_keys"]] == [404] * 4


async def test_copied_photos_outlast_the_media_of_the_seller(rider, guest, staff, context, collected_offer):
    vehicle = await create_listing(staff, collected_offer)

    async with context.open_system_session() as session:
        await delete_private_media(session, context, rider.user_id)

    assert (await guest.get(f"/media/{vehicle['photo_keys'][0]}")).status_code == 200


async def test_concurrent_requests_create_one_draft(staff, collected_offer):
    first_draft, second_draft = await asyncio.gather(
        create_listing(staff, collected_offer), create_listing(staff, collected_offer)
    )

    assert first_draft["id"] == second_draft["id"]


async def test_vehicle_that_staff_entered_counts_as_the_listing(staff, collected_offer):
    vehicle = await create_draft_vehicle(staff, vin=collected_offer["vin"])

    assert read_json(await staff.get(f"/staff/offers/{collected_offer['id']}/listing")) == {"vehicle_id": vehicle["id"]}


async def test_vehicle_that_was_sold_and_bought_back_gets_a_new_draft(rider, staff):
    order = await create_delivered_order(rider, staff)
    offer = await create_collected_offer(rider, staff, vin=order["vehicle"]["vin"])

    assert (await create_listing(staff, offer))["id"] != order["vehicle_id"]


async def test_uncollected_vehicle_cannot_be_listed(rider, staff):
    offer = await create_inspecting_offer(rider, staff)

    assert read_error(await staff.put(f"/staff/offers/{offer['id']}/listing")) == (409, "vehicle_not_collected")
