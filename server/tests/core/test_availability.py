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
