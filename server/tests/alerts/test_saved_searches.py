import pytest
from sqlalchemy import func, select

from kickstand.alerts.models import Alert, AlertOptOut, SavedSearch
from kickstand.alerts.saved_searches import MAX_SAVED_SEARCHES
from tests.alerts.factories import create_saved_search, list_titles
from tests.helpers import read_error, read_field_errors, read_json
from tests.vehicles.factories import create_listed_vehicle


@pytest.mark.parametrize(
    ("criteria", "expected_title"),
    [
        ({}, "All vehicles"),
        ({"search_query": " Ninja\n400 "}, "“ninja 400”"),
        ({"type": ["utv", "atv"], "make": ["Polaris"]}, "Polaris · ATVs, UTVs"),
        ({"year_min": 2020, "price_max_cents": 500_000}, "2020+ · Up to $5,000"),
        ({"year_max": 2015, "price_min_cents": 100_000}, "2015 or older · From $1,000"),
        ({"year_min": 2019, "year_max": 2019, "mileage_max": 12_000}, "2019 · Up to 12,000 mi"),
        ({"price_min_cents": 0, "price_max_cents": 500_000}, "$0 to $5,000"),
    ],
)
async def test_title_describes_the_criteria(rider, criteria, expected_title):
    assert (await create_saved_search(rider, **criteria))["title"] == expected_title


async def test_searches_are_listed_newest_first(rider):
    await create_saved_search(rider, make=["Honda"])
    await create_saved_search(rider, make=["Ducati"])

    assert list_titles(read_json(await rider.get("/saved-searches"))) == ["Ducati", "Honda"]


async def test_saving_the_same_criteria_enables_the_existing_search(rider):
    search = await create_saved_search(rider, search_query="ninja", type=["atv", "utv"])
    await rider.put(f"/saved-searches/{search['id']}/alert", json={"is_enabled": False})

    await create_saved_search(rider, search_query="Ninja", type=["utv", "atv"])

    assert read_json(await rider.get("/saved-searches")) == [search]


async def test_deleted_search_leaves_the_list(rider):
    search = await create_saved_search(rider)

    await rider.delete(f"/saved-searches/{search['id']}")

    assert read_json(await rider.get("/saved-searches")) == []


async def test_search_past_the_limit_is_refused(rider):
    for mileage_max in range(MAX_SAVED_SEARCHES):
        await create_saved_search(rider, mileage_max=mileage_max)

    assert read_error(await rider.post("/saved-searches", json={})) == (409, "saved_search_limit")


@pytest.mark.parametrize(
    ("criteria", "expected_errors"),
    [
        ({"year_min": 2020, "year_max": 2019}, {"year_max": "empty_range"}),
        ({"price_min_cents": 2, "price_max_cents": 1}, {"price_max_cents": "empty_range"}),
        ({"search_query": "a\x00"}, {"search_query": "nul_character"}),
    ],
)
async def test_invalid_criteria_are_refused(rider, criteria, expected_errors):
    assert read_field_errors(await rider.post("/saved-searches", json=criteria)) == expected_errors


async def test_guest_cannot_save_a_search(guest):
    assert read_error(await guest.post("/saved-searches", json={})) == (401, "unauthorized")


async def test_another_user_cannot_read_a_search(rider, other_rider):
    search = await create_saved_search(rider)

    assert read_error(await other_rider.get(f"/saved-searches/{search['id']}")) == (404, "saved_search_not_found")


async def test_another_user_cannot_delete_a_search(rider, other_rider):
    search = await create_saved_search(rider)

    await other_rider.delete(f"/saved-searches/{search['id']}")

    assert read_json(await rider.get("/saved-searches")) == [search]


async def test_account_deletion_removes_searches_alerts_and_settings(rider, staff, database, fetch_alerts):
    await create_saved_search(rider)
    await rider.put("/saved-vehicle-alerts/price_drop", json={"is_enabled": False})
    await create_listed_vehicle(staff)
    await fetch_alerts(rider)

    read_json(await rider.post("/account/deletion"))

    row_counts = [
        database.scalar(select(func.count()).select_from(model)) for model in (SavedSearch, Alert, AlertOptOut)
    ]
    assert row_counts == [0, 0, 0]
