from contextlib import AsyncExitStack

from tests.helpers import read_error


async def test_readiness_passes_while_the_database_answers(guest):
    assert (await guest.get("/ready")).status_code == 200


async def test_dropped_connection_fails_one_request_as_unavailable(rider, drop_connections):
    drop_connections()

    assert read_error(await rider.get("/profile")) == (503, "database_unavailable")


async def test_api_reconnects_after_its_connections_are_dropped(rider, drop_connections):
    drop_connections()
    await rider.get("/profile")

    assert (await rider.get("/profile")).status_code == 200


async def test_shop_read_that_gets_no_connection_fails_as_unavailable(guest, context, monkeypatch):
    async with AsyncExitStack() as connections:
        while not context.public_semaphore.locked():
            await connections.enter_async_context(context.open_public_connection())
        monkeypatch.setattr("kickstand.core.context.POOL_TIMEOUT_SECONDS", 0)

        assert read_error(await guest.get("/vehicles")) == (503, "database_unavailable")
