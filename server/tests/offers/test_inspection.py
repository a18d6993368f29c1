from datetime import time

import pytest

from tests.helpers import read_error, read_field_errors, read_json
from tests.offers.factories import (
    build_deduction,
    complete_paperwork,
    create_accepted_offer,
    create_accepted_trade,
    create_inspecting_offer,
    fetch_offer,
    post_staff_action,
)

NEGATIVE_EQUITY_AMOUNTS = {"offer_cents": 400_000, "lien_payoff_cents": 520_000}


def list_payout_amounts(offer):
    return {payout["kind"]: payout["amount_cents"] for payout in offer["payouts"]}


async def test_pickup_needs_the_paperwork(rider, staff):
    offer = await create_accepted_offer(rider, staff)

    assert read_error(await post_staff_action(staff, offer, "start-pickup")) == (409, "action_not_allowed")


async def test_trade_has_no_pickup(rider, staff):
    offer = await complete_paperwork(rider, await create_accepted_trade(rider, staff))

    assert read_error(await post_staff_action(staff, offer, "start-pickup")) == (409, "action_not_allowed")


async def test_sale_of_6000_with_a_5200_lien_pays_the_lienholder_5200_and_the_seller_800(rider, staff):
    offer = await create_inspecting_offer(rider, staff, offer_cents=600_000, lien_payoff_cents=520_000)

    offer = read_json(await post_staff_action(staff, offer, "pass-inspection"))

    assert list_payout_amounts(offer) == {"lien_payoff": 520_000, "sale_proceeds": 80_000}


async def test_sale_of_4000_with_a_5200_lien_needs_1200_before_pickup(rider, staff):
    offer = await complete_paperwork(rider, await create_accepted_offer(rider, staff, **NEGATIVE_EQUITY_AMOUNTS))

    assert offer["shortfall_due_cents"] == 120_000
    assert read_error(await post_staff_action(staff, offer, "start-pickup")) == (409, "action_not_allowed")


async def test_sale_that_owes_the_seller_nothing_is_paid_at_collection(rider, staff):
    offer = await create_inspecting_offer(rider, staff, **NEGATIVE_EQUITY_AMOUNTS)

    offer = read_json(await post_staff_action(staff, offer, "pass-inspection"))

    assert (offer["status"], list_payout_amounts(offer)) == ("paid", {"lien_payoff": 520_000})


async def test_repeated_shortfall_request_is_recorded_once(rider, staff):
    offer = await create_accepted_offer(rider, staff, **NEGATIVE_EQUITY_AMOUNTS)

    for _ in range(2):
        path = f"/staff/offers/{offer['id']}/shortfall"
        offer = read_json(await staff.post(path, json={"amount_cents": 70_000}, headers={"Idempotency-Key": "first"}))

    assert offer["shortfall_due_cents"] == 50_000


async def test_amount_above_the_shortfall_is_not_recorded(rider, staff):
    offer = await create_accepted_offer(rider, staff, **NEGATIVE_EQUITY_AMOUNTS)

    response = await post_staff_action(staff, offer, "shortfall", amount_cents=120_001)

    assert read_field_errors(response) == {"amount_cents": "exceeds_shortfall"}
    assert (await fetch_offer(rider, offer))["shortfall_due_cents"] == 120_000


async def test_withdrawal_returns_a_paid_shortfall(rider, staff):
    offer = await create_inspecting_offer(rider, staff, **NEGATIVE_EQUITY_AMOUNTS)

    offer = read_json(await rider.post(f"/offers/{offer['id']}/withdraw"))

    assert list_payout_amounts(offer) == {"shortfall_refund": 120_000}


@pytest.mark.parametrize(
    ("answer", "expected_due_cents", "expected_payouts"),
    [
        ("accept", 30_000, {}),
        ("decline", 0, {"shortfall_refund": 120_000}),
    ],
)
async def test_revision_accounts_for_a_paid_shortfall(rider, staff, answer, expected_due_cents, expected_payouts):
    offer = await create_inspecting_offer(rider, staff, **NEGATIVE_EQUITY_AMOUNTS)
    await post_staff_action(staff, offer, "revise", deductions=[await build_deduction(staff, amount_cents=30_000)])

    offer = read_json(await rider.post(f"/offers/{offer['id']}/{answer}"))

    assert (offer["shortfall_due_cents"], list_payout_amounts(offer)) == (expected_due_cents, expected_payouts)


async def test_revision_offers_the_amount_less_each_deduction(rider, staff):
    offer = await create_inspecting_offer(rider, staff, offer_cents=400_000)
    deductions = [await build_deduction(staff, amount_cents=amount_cents) for amount_cents in (30_000, 5_000)]

    offer = read_json(await post_staff_action(staff, offer, "revise", deductions=deductions))

    assert (offer["status"], offer["offer_cents"], offer["deductions"]) == ("offered", 365_000, deductions)


async def test_seller_can_see_the_photos_of_a_deduction(rider, staff):
    offer = await create_inspecting_offer(rider, staff)
    deduction = await build_deduction(staff)

    await post_staff_action(staff, offer, "revise", deductions=[deduction])

    assert (await rider.get(f"/media/{deduction['photo_keys'][0]}")).status_code == 200


async def test_disclosed_damage_cannot_be_deducted(rider, staff):
    offer = await create_inspecting_offer(rider, staff, known_damage=["leaks"])

    response = await post_staff_action(
        staff, offer, "revise", deductions=[await build_deduction(staff, damage_type="leaks")]
    )

    assert read_field_errors(response) == {"deductions.0.damage_type": "damage_disclosed"}


async def test_deductions_cannot_consume_the_whole_offer(rider, staff):
    offer = await create_inspecting_offer(rider, staff, offer_cents=400_000)

    response = await post_staff_action(
        staff, offer, "revise", deductions=[await build_deduction(staff, amount_cents=400_000)]
    )

    assert read_field_errors(response) == {"deductions": "deductions_exceed_offer"}


async def test_rejection_cancels_the_offer(rider, staff):
    offer = await create_inspecting_offer(rider, staff)

    offer = read_json(await post_staff_action(staff, offer, "reject", note="The frame is bent."))

    assert (offer["status"], offer["cancellation_reason"]) == ("cancelled", "rejected")


async def test_collected_vehicle_cannot_be_withdrawn(rider, staff, settings):
    settings.payout_cutoff = time.min
    offer = await create_inspecting_offer(rider, staff)
    await post_staff_action(staff, offer, "pass-inspection")

    assert read_error(await rider.post(f"/offers/{offer['id']}/withdraw")) == (409, "action_not_allowed")
