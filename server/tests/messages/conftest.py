import pytest

from tests.offers.factories import create_submitted_offer


@pytest.fixture
async def thread_ref(rider):
    return (await create_submitted_offer(rider))["id"]
