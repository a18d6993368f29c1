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


async def test_dropped_connections_fail_only_one_shop_read(guest, context, drop_connections):
    async with context.guest_pool.connections.connection(), context.guest_pool.connections.connection():
        drop_connections()

    assert [(await guest.get("/vehicles")).status_code for _ in range(2)] == [503, 200]


async def test_shop_read_that_gets_no_connection_fails_as_unavailable(guest, context, monkeypatch):
    pool = context.guest_pool.connections
    async with AsyncExitStack() as connections:
        for _ in range(pool.max_size):
            await connections.enter_async_context(pool.connection())
        monkeypatch.setattr(pool, "timeout", 0.01)

        assert read_error(await guest.get("/vehicles")) == (503, "database_unavailable")
