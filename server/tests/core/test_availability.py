from sqlalchemy import text

from tests.helpers import read_error

TERMINATE_OTHER_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()
""")


async def test_readiness_passes_while_the_database_answers(guest):
    assert (await guest.get("/ready")).status_code == 200


async def test_dropped_connection_fails_one_request_as_unavailable(rider, database):
    database.execute(TERMINATE_OTHER_CONNECTIONS)

    assert read_error(await rider.get("/profile")) == (503, "database_unavailable")


async def test_api_reconnects_after_its_connections_are_dropped(rider, database):
    database.execute(TERMINATE_OTHER_CONNECTIONS)
    await rider.get("/profile")

    assert (await rider.get("/profile")).status_code == 200
