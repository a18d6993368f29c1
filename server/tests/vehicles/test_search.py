from base64 import urlsafe_b64encode
from uuid import UUID

import pytest

from kickstand.vehicles import search
from tests.helpers import read_error, read_field_errors, read_json
from tests.vehicles.factories import create_draft_vehicle, create_listed_vehicle


@pytest.fixture
async def inventory(staff):
    await create_listed_vehicle(staff, make="Harley-Davidson", model="Iron 883", year=2015, price_cents=700_000)
    await create_listed_vehicle(staff, make="Suzuki", model="GSX-R750", year=2019, price_cents=900_000, mileage=3_000)
    await create_listed_vehicle(
        staff, make="Polaris", model="Sportsman", type="atv", year=2022, price_cents=500_000, mileage=None
    )


@pytest.fixture(params=[{}, {"search_query": "20"}], ids=["list", "search"])
def base_query(request):
    """A search has its own statement. Its term matches the year of every test vehicle."""
    return request.param


async def list_models(client, **params):
    return [vehicle["model"] for vehicle in read_json(await client.get("/vehicles", params=params))["items"]]


async def test_fresh_database_has_no_vehicles(guest):
    page = read_json(await guest.get("/vehicles"))

    assert (page["items"], page["next_cursor"], page["total_count"]) == ([], None, 0)


async def test_draft_is_not_listed(guest, staff):
    await create_draft_vehicle(staff)

    assert await list_models(guest) == []


async def test_draft_has_no_public_detail(guest, staff):
    vehicle = await create_draft_vehicle(staff)

    assert read_error(await guest.get(f"/vehicles/{vehicle['id']}")) == (404, "vehicle_not_found")


@pytest.mark.parametrize(
    ("params", "expected_models"),
    [
        ({"type": "atv"}, ["Sportsman"]),
        ({"make": ["harley davidson", "SUZUKI"]}, ["GSX-R750", "Iron 883"]),
        ({"year_min": 2019, "year_max": 2019}, ["GSX-R750"]),
        ({"price_min_cents": 700_000, "price_max_cents": 700_000}, ["Iron 883"]),
        ({"mileage_max": 3_000}, ["GSX-R750"]),
        ({"search_query": "harley davidson"}, ["Iron 883"]),
        ({"search_query": "2019 gsxr"}, ["GSX-R750"]),
        ({"search_query": "ATV"}, ["Sportsman"]),
        ({"search_query": "ducati"}, []),
    ],
)
async def test_filter_selects_matching_vehicles(guest, inventory, base_query, params, expected_models):
    assert await list_models(guest, **base_query | params) == expected_models


@pytest.mark.parametrize(
    ("sort", "expected_models"),
    [
        ("newest", ["Sportsman", "GSX-R750", "Iron 883"]),
        ("price_asc", ["Sportsman", "Iron 883", "GSX-R750"]),
        ("price_desc", ["GSX-R750", "Iron 883", "Sportsman"]),
    ],
)
async def test_cursor_continues_the_sort_order(guest, inventory, base_query, sort, expected_models):
    first_page = read_json(await guest.get("/vehicles", params=base_query | {"sort": sort, "limit": 1}))

    remaining_models = await list_models(guest, **base_query, sort=sort, cursor=first_page["next_cursor"])

    assert [first_page["items"][0]["model"], *remaining_models] == expected_models


async def test_pages_neither_repeat_nor_skip_equal_prices(guest, staff, base_query):
    for model in "ABC":
        await create_listed_vehicle(staff, model=model, price_cents=500_000)
    first_page = read_json(await guest.get("/vehicles", params=base_query | {"sort": "price_asc", "limit": 1}))

    remaining_models = await list_models(guest, **base_query, sort="price_asc", cursor=first_page["next_cursor"])

    assert sorted([first_page["items"][0]["model"], *remaining_models]) == ["A", "B", "C"]


async def test_make_filter_separates_makes_that_share_a_search_text(guest, staff):
    await create_listed_vehicle(staff, make="Harley", model="Davidson Iron")
    await create_listed_vehicle(staff, make="Harley-Davidson", model="Iron")

    assert await list_models(guest, search_query="iron", make="Harley-Davidson") == ["Iron"]


async def test_renamed_vehicle_is_found_only_by_its_new_model(guest, staff):
    vehicle = await create_listed_vehicle(staff, model="Tenere")

    read_json(await staff.put(f"/staff/vehicles/{vehicle['id']}", json=vehicle | {"model": "Bolt"}))

    assert await list_models(guest, search_query="bolt") == ["Bolt"]
    assert await list_models(guest, search_query="tenere") == []


async def test_total_count_covers_every_page(guest, inventory, base_query):
    assert read_json(await guest.get("/vehicles", params=base_query | {"limit": 1}))["total_count"] == 3


async def test_total_count_is_capped(guest, inventory, base_query, monkeypatch):
    monkeypatch.setattr(search, "MAX_TOTAL_COUNT", 2)

    assert read_json(await guest.get("/vehicles", params=base_query | {"limit": 1}))["total_count"] == 2


@pytest.mark.parametrize(
    "cursor", ["not base64", "é", urlsafe_b64encode(f'[{2**40},"{UUID(int=1)}"]'.encode()).decode()]
)
async def test_malformed_cursor_is_refused(guest, cursor):
    response = await guest.get("/vehicles", params={"sort": "price_asc", "cursor": cursor})

    assert read_field_errors(response) == {"cursor": "invalid_cursor"}


async def test_makes_merge_different_spellings(guest, staff):
    for make in ("harley davidson", "Harley-Davidson", "BMW"):
        await create_listed_vehicle(staff, make=make)

    assert read_json(await guest.get("/vehicles/makes")) == ["BMW", "Harley-Davidson"]


@pytest.mark.parametrize(
    ("search_query", "expected_correction", "expected_models"),
    [
        ("suzuky", "suzuki", ["GSX-R750"]),
        ("harely 2015", "harley 2015", ["Iron 883"]),
        ("polaris sportman", "polaris sportsman", ["Sportsman"]),
        ("atvs", "atv", ["Sportsman"]),
        ("suzuki", None, ["GSX-R750"]),
        ("honda", None, []),
        ("iron 884", None, []),
    ],
)
async def test_misspelt_search_is_corrected(guest, inventory, search_query, expected_correction, expected_models):
    page = read_json(await guest.get("/vehicles", params={"search_query": search_query}))

    assert (page["corrected_query"], [item["model"] for item in page["items"]]) == (
        expected_correction,
        expected_models,
    )


async def test_corrected_search_continues_on_the_next_page(guest, staff):
    for model in ("Ninja", "Vulcan"):
        await create_listed_vehicle(staff, make="Kawasaki", model=model)
    first_page = read_json(await guest.get("/vehicles", params={"search_query": "kawaski", "limit": 1}))

    assert await list_models(guest, search_query="kawaski", cursor=first_page["next_cursor"]) == ["Ninja"]


async def test_invalid_filter_is_named(guest):
    assert read_field_errors(await guest.get("/vehicles", params={"limit": 101})) == {"limit": "less_than_equal"}
