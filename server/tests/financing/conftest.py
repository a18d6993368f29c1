import pytest

from tests.vehicles.factories import create_listed_vehicle


@pytest.fixture
async def vehicle(staff):
    return await create_listed_vehicle(staff, price_cents=900_000)
