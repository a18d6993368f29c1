import pytest

from tests.offers.factories import create_offer


@pytest.fixture
async def thread_ref(rider):
    return (await create_offer(rider))["id"]
