import asyncio
from datetime import time, timedelta

import pytest

from kickstand.offers import selling
from kickstand.offers.models import OfferRequest
from tests.helpers import advance_time, read_error, read_field_errors, read_json
from tests.media.factories import upload_media
from tests.offers.factories import build_offer_body, create_priced_offer, create_submitted_offer, post_offer


async def test_new_request_is_submitted_without_an_amount(rider):
    offer = await create_submitted_offer(rider)

    assert (offer["status"], offer["offer_cents"], offer["allowed_actions"]) == ("submitted", None, ["withdraw"])


async def test_wrong_check_digit_is_a_vin_error(rider):
    assert read_field_errors(await post_offer(rider, vin="1HD1KHM10DB123456")) == {"vin": "vin_check_digit"}


async def test_request_needs_four_photos(rider):
    photo_keys = [await upload_media(rider, "offer_photo") for _ in range(3)]

    assert read_field_errors(await post_offer(rider, photo_keys=photo_keys)) == {"photo_keys": "too_short"}


async def test_one_photo_cannot_count_four_times(rider):
    photo_keys = [await upload_media(rider, "offer_photo")] * 4

    assert read_field_errors(await post_offer(rider, photo_keys=photo_keys)) == {"photo_keys": "duplicate_items"}


@pytest.mark.parametrize(
    ("lien", "expected_field"),
    [({}, "lienholder_name"), ({"lienholder_name": "Demo Credit Union"}, "lien_payoff_cents")],
)
async def test_lien_needs_its_lienholder_and_payoff(rider, lien, expected_field):
    assert read_field_errors(await post_offer(rider, has_lien=True, **lien)) == {expected_field: "missing"}


async def test_second_request_for_a_vin_names_the_open_one(rider):
    first_offer = await create_submitted_offer(rider)

    response = await post_offer(rider, vin=first_offer["vin"].lower(), kind="trade")

    assert read_error(response) == (409, "offer_already_open")
    assert response.json()["details"] == {"offer_id": first_offer["id"]}


async def test_concurrent_requests_for_a_vin_create_one_offer(rider):
    body = await build_offer_body(rider)

    responses = await asyncio.gather(*(rider.post("/offers", json=body) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_another_user_can_submit_the_same_vin(rider, other_rider):
    first_offer = await create_submitted_offer(rider)

    assert (await post_offer(other_rider, vin=first_offer["vin"])).status_code == 201


async def test_withdrawn_request_frees_its_vin(rider):
    first_offer = await create_submitted_offer(rider)
    await rider.post(f"/offers/{first_offer['id']}/withdraw")

    assert (await post_offer(rider, vin=first_offer["vin"])).status_code == 201


async def test_overdue_offer_frees_its_vin_before_the_expiry_job_runs(rider, staff, database):
    first_offer = await create_priced_offer(rider, staff)
    advance_time(database, OfferRequest, timedelta(days=8))

    assert (await post_offer(rider, vin=first_offer["vin"])).status_code == 201


async def test_list_finds_the_open_request_for_a_vin(rider):
    offer = await create_submitted_offer(rider)
    await create_submitted_offer(rider)

    page = read_json(await rider.get("/offers", params={"open_vin": offer["vin"]}))

    assert [item["id"] for item in page["items"]] == [offer["id"]]


async def test_requests_past_the_daily_limit_are_refused(rider, monkeypatch):
    monkeypatch.setattr(selling, "MAX_REQUESTS_PER_DAY", 1)
    await create_submitted_offer(rider)

    assert read_error(await post_offer(rider)) == (429, "offer_rate_limited")


async def test_request_outside_business_hours_says_when_staff_open(rider, settings):
    settings.business_opens_at = settings.business_closes_at = time(8)

    offer = await create_submitted_offer(rider)

    assert "T08:00:00" in offer["staff_open_at"]
