import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from kickstand.offers.models import OfferRequest
from kickstand.offers.tasks import expire_offers
from tests.helpers import advance_time, read_error, read_field_errors, read_json
from tests.offers.factories import (
    create_accepted_offer,
    create_priced_offer,
    create_submitted_offer,
    fetch_offer,
    list_notification_titles,
    post_staff_action,
)


async def test_pricing_queue_is_oldest_first(rider, staff):
    offers = [await create_submitted_offer(rider) for _ in range(2)]
    await create_priced_offer(rider, staff)

    queue = read_json(await staff.get("/staff/offers"))

    assert [item["id"] for item in queue["items"]] == [offer["id"] for offer in offers]


async def test_offer_is_valid_for_seven_days(rider, staff):
    offer = await create_priced_offer(rider, staff)

    remaining_time = datetime.fromisoformat(offer["deadline"]) - datetime.now(UTC)

    assert timedelta(days=6, hours=23) < remaining_time <= timedelta(days=7)


async def test_pricing_notifies_the_seller(rider, staff):
    await create_priced_offer(rider, staff)

    assert await list_notification_titles(rider) == ["Your offer is ready"]


async def test_expiry_in_the_past_is_refused(rider, staff):
    offer = await create_submitted_offer(rider)

    response = await post_staff_action(staff, offer, "price", offer_cents=1, offer_expires_at="2020-01-01T00:00:00Z")

    assert read_field_errors(response) == {"offer_expires_at": "expiry_out_of_range"}


async def test_verified_payoff_replaces_the_sellers_figure(rider, staff):
    offer = await create_submitted_offer(rider, lien_payoff_cents=200_000)

    priced_offer = read_json(
        await post_staff_action(staff, offer, "price", offer_cents=940_000, lien_payoff_cents=215_000)
    )

    assert priced_offer["proceeds"]["seller_payout_cents"] == 725_000


async def test_priced_offer_cannot_be_priced_again(rider, staff):
    offer = await create_priced_offer(rider, staff)

    assert read_error(await post_staff_action(staff, offer, "price", offer_cents=1)) == (409, "action_not_allowed")


async def test_refusal_gives_the_seller_the_reason(rider, staff):
    offer = await create_submitted_offer(rider)

    await post_staff_action(staff, offer, "refuse", note="Salvage title")

    offer = await fetch_offer(rider, offer)
    assert (offer["cancellation_reason"], offer["cancellation_note"]) == ("no_offer", "Salvage title")


async def test_accepted_sale_asks_for_paperwork(rider, staff):
    offer = await create_accepted_offer(rider, staff)

    assert offer["status"] == "accepted"
    assert offer["missing_requirements"] == ["bank_account", "pickup_address", "documents"]


async def test_accepting_a_different_amount_is_refused(rider, staff):
    offer = await create_priced_offer(rider, staff, offer_cents=400_000)

    response = await rider.post(f"/offers/{offer['id']}/accept", json={"expected_offer_cents": 430_000})

    assert read_error(response) == (409, "offer_amount_changed")


@pytest.mark.parametrize(("action", "expected_status"), [("decline", "declined"), ("withdraw", "cancelled")])
async def test_seller_can_end_an_offer(rider, staff, action, expected_status):
    offer = await create_priced_offer(rider, staff)

    offer = read_json(await rider.post(f"/offers/{offer['id']}/{action}"))

    assert (offer["status"], offer["allowed_actions"]) == (expected_status, [])


async def test_only_one_of_two_concurrent_answers_succeeds(rider, staff):
    offer = await create_priced_offer(rider, staff)

    responses = await asyncio.gather(
        *(rider.post(f"/offers/{offer['id']}/{answer}") for answer in ("accept", "decline"))
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_overdue_offer_cannot_be_accepted_before_the_expiry_job_runs(rider, staff, database):
    offer = await create_priced_offer(rider, staff)
    advance_time(database, OfferRequest, timedelta(days=7))

    assert read_error(await rider.post(f"/offers/{offer['id']}/accept")) == (409, "offer_expired")


async def test_expiry_job_notifies_the_seller_once(rider, staff, database, context):
    await create_priced_offer(rider, staff)
    advance_time(database, OfferRequest, timedelta(days=7))

    await expire_offers(context)
    await expire_offers(context)

    assert await list_notification_titles(rider) == ["Your offer has expired", "Your offer is ready"]


async def test_accepted_sale_does_not_expire(rider, staff, database, context):
    offer = await create_accepted_offer(rider, staff)
    advance_time(database, OfferRequest, timedelta(days=30))

    await expire_offers(context)

    assert (await fetch_offer(rider, offer))["status"] == "accepted"


async def test_history_names_who_changed_each_status(rider, staff):
    offer = await create_accepted_offer(rider, staff)

    history = read_json(await staff.get(f"/staff/offers/{offer['id']}"))["history"]

    assert [(entry["status"], entry["actor_email"]) for entry in history] == [
        ("offered", staff.email),
        ("accepted", rider.email),
    ]
