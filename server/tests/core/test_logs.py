import json
import logging

import pytest

from kickstand.core.logs import JsonFormatter


@pytest.fixture
def read_log_entries(caplog):
    caplog.set_level(logging.INFO, "kickstand")
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


async def test_request_is_logged_with_the_id_of_its_reply(guest, read_log_entries):
    response = await guest.get("/vehicles")

    [entry] = read_log_entries()
    assert (entry["request_id"], entry["route"], entry["status"]) == (
        response.headers["x-request-id"],
        "list_vehicles",
        200,
    )


async def test_query_string_is_not_logged(guest, read_log_entries):
    await guest.get("/vehicles", params={"search_query": "rider@example.com"})

    assert "rider" not in str(read_log_entries())


def test_exception_is_logged_without_its_text(read_log_entries):
    logging.getLogger("kickstand").error("job failed", exc_info=ValueError("Key (email)=(rider@example.com)"))

    [entry] = read_log_entries()
    assert entry["exception"] == "ValueError"
    assert "rider" not in str(entry)
