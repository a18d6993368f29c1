from datetime import UTC, datetime

import pytest

from kickstand.core import router
from tests.helpers import read_json


@pytest.mark.parametrize(
    ("current_time", "expected_abbreviation"),
    [
        (datetime(2027, 3, 12, 15, tzinfo=UTC), "CST"),
        # Daylight saving time starts between this Saturday and Monday's cutoff.
        (datetime(2027, 3, 13, 15, tzinfo=UTC), "CDT"),
    ],
)
async def test_policy_names_the_time_zone_of_the_next_cutoff(guest, monkeypatch, current_time, expected_abbreviation):
    monkeypatch.setattr(router, "get_current_time", lambda: current_time)

    policy = read_json(await guest.get("/store-policy"))

    assert policy["time_zone_abbreviation"] == expected_abbreviation
