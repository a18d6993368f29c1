import pytest

from kickstand.work_queue import search
from tests.helpers import read_field_errors, read_json
from tests.offers.factories import create_submitted_offer
from tests.orders.factories import create_paid_order
from tests.vehicles.factories import create_draft_vehicle


async def search_ids(staff, search_query):
    results = read_json(await staff.get("/staff/search", params={"search_query": search_query}))
    return [record["id"] for record_type in ("orders", "offers", "vehicles") for record in results[record_type]]


async def test_vin_finds_the_order_the_offer_and_the_vehicle(rider, staff):
    order = await create_paid_order(rider, staff)
    offer = await create_submitted_offer(rider, vin=order["vehicle"]["vin"])
    await create_draft_vehicle(staff)

    assert await search_ids(staff, order["vehicle"]["vin"]) == [order["id"], offer["id"], order["vehicle_id"]]


async def test_end_of_a_vin_matches_as_typed(staff):
    vehicle = await create_draft_vehicle(staff, vin="1HD1KB4157Y123456", vin_format="off_road_or_imported")

    assert await search_ids(staff, "y 123-456") == [vehicle["id"]]


async def test_email_finds_only_the_records_of_that_customer(rider, other_rider, staff):
    order = await create_paid_order(other_rider, staff)
    offer = await create_submitted_offer(other_rider)
    await create_submitted_offer(rider)

    assert await search_ids(staff, " Other.Rider@Example.com ") == [order["id"], offer["id"]]


@pytest.mark.parametrize("prefix", ["KS-", "ks ", "#", ""])
async def test_order_number_matches_with_any_prefix(rider, staff, prefix):
    order = await create_paid_order(rider, staff)

    assert await search_ids(staff, prefix + order["number"].removeprefix("KS-")) == [order["id"]]


@pytest.mark.parametrize("search_query", ["%%%", "___", "---", "9" * 30])
async def test_punctuation_and_oversized_numbers_match_nothing(rider, staff, search_query):
    await create_paid_order(rider, staff)

    assert await search_ids(staff, search_query) == []


async def test_query_needs_three_characters(staff):
    response = await staff.get("/staff/search", params={"search_query": "ks"})

    assert list(read_field_errors(response)) == ["search_query"]


async def test_results_say_when_they_are_truncated(staff, monkeypatch):
    monkeypatch.setattr(search, "MAX_RESULTS_PER_TYPE", 1)
    await create_draft_vehicle(staff)
    await create_draft_vehicle(staff)

    results = read_json(await staff.get("/staff/search", params={"search_query": "JYA"}))

    assert (len(results["vehicles"]), results["has_more"]) == (1, True)
