import pytest

from tests.alerts.factories import create_saved_search, set_price
from tests.helpers import read_error, read_json
from tests.vehicles.factories import create_listed_vehicle, create_saved_vehicle


@pytest.fixture
async def match_email(rider, staff, receive_email):
    await create_saved_search(rider, make=["Honda"])
    await create_saved_search(rider, make=["Yamaha"])
    await create_listed_vehicle(staff, make="Yamaha")
    return await receive_email()


def get_unsubscribe_url(email):
    return email["List-Unsubscribe"].strip("<>")


async def get_enabled_state_by_title(user):
    return {search["title"]: search["is_alert_enabled"] for search in read_json(await user.get("/saved-searches"))}


async def test_email_has_the_link_in_its_body_and_supports_one_click(match_email):
    assert get_unsubscribe_url(match_email) in match_email.get_content()
    assert match_email["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


async def test_opening_the_link_only_asks(guest, rider, match_email):
    response = await guest.get(get_unsubscribe_url(match_email))

    assert "Turn off this alert?" in response.text
    assert await get_enabled_state_by_title(rider) == {"Honda": True, "Yamaha": True}


async def test_confirming_turns_off_only_that_search(guest, rider, match_email):
    response = await guest.post(get_unsubscribe_url(match_email), data={"List-Unsubscribe": "One-Click"})

    assert "This alert is off" in response.text
    assert await get_enabled_state_by_title(rider) == {"Honda": True, "Yamaha": False}


async def test_link_in_a_price_drop_email_turns_off_price_drops(guest, rider, staff, receive_email):
    await set_price(staff, await create_saved_vehicle(rider, staff, price_cents=850_000), 790_000)

    await guest.post(get_unsubscribe_url(await receive_email()))

    assert read_json(await rider.get("/saved-vehicle-alerts")) == {"price_drop": False, "available_again": True}


async def test_truncated_link_changes_nothing(guest, rider, match_email):
    response = await guest.post(get_unsubscribe_url(match_email)[:-10])

    assert (response.status_code, "This link is incomplete" in response.text) == (404, True)
    assert await get_enabled_state_by_title(rider) == {"Honda": True, "Yamaha": True}


async def test_link_token_is_not_a_session_token(guest, match_email):
    token = get_unsubscribe_url(match_email).rpartition("/")[2]

    response = await guest.get("/saved-searches", headers={"Authorization": f"Bearer {token}"})

    assert read_error(response) == (401, "unauthorized")
