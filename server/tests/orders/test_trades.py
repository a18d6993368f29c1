from collections import Counter
from datetime import UTC, datetime

import pytest

from kickstand.orders.models import Order
from kickstand.orders.refund_amounts import calculate_refund_figures
from kickstand.payments.models import PaymentKind
from tests.helpers import read_error, read_field_errors, read_json
from tests.offers.factories import complete_paperwork, create_accepted_trade, fetch_offer
from tests.orders.factories import (
    DELIVERY_READING,
    create_delivered_order,
    create_paid_order,
    create_unpaid_order,
    format_future_date,
    post_cancellation,
    post_order,
    post_staff_action,
    record_balance,
    refund_order,
    schedule_order,
)
from tests.vehicles.factories import create_listed_vehicle


@pytest.fixture
def create_trade(rider, staff):
    async def create_trade_with_paperwork(**amounts):
        return await complete_paperwork(rider, await create_accepted_trade(rider, staff, **amounts))

    return create_trade_with_paperwork


async def get_payouts(rider, trade):
    return {payout["kind"]: payout["amount_cents"] for payout in (await fetch_offer(rider, trade))["payouts"]}


async def test_confirm_applies_the_trade_credit(rider, staff, create_trade):
    trade = await create_trade(offer_cents=300_000)

    order = await create_unpaid_order(rider, staff, trade=trade, price_cents=1_000_000)

    assert (order["trade_credit_cents"], order["due_cents"]) == (300_000, 700_000)
    assert (await fetch_offer(rider, trade))["status"] == "applied"


async def test_order_with_nothing_due_is_paid_at_once(rider, staff, create_trade):
    trade = await create_trade(offer_cents=1_200_000)

    order = await create_unpaid_order(rider, staff, trade=trade, price_cents=1_000_000)

    assert (order["status"], order["payment_state"], order["payments"]) == ("paid", "paid_in_full", [])


async def test_trade_is_used_once(rider, staff, create_trade):
    trade = await create_trade()
    await create_paid_order(rider, staff, trade=trade)

    response = await post_order(rider, await create_listed_vehicle(staff), trade_offer_id=trade["id"])

    assert read_error(response) == (409, "trade_unavailable")


async def test_trade_of_another_user_is_not_found(other_rider, staff, create_trade):
    trade = await create_trade()

    response = await post_order(other_rider, await create_listed_vehicle(staff), trade_offer_id=trade["id"])

    assert read_error(response) == (404, "offer_not_found")


async def test_refused_order_leaves_the_trade_usable(rider, staff, create_trade):
    trade = await create_trade()

    await post_order(rider, await create_listed_vehicle(staff), trade_offer_id=trade["id"], expected_due_cents=1)

    assert (await fetch_offer(rider, trade))["status"] == "accepted"


async def test_cancelling_returns_the_trade(rider, staff, create_trade):
    trade = await create_trade()

    await post_cancellation(rider, await create_paid_order(rider, staff, trade=trade))

    assert (await fetch_offer(rider, trade))["status"] == "accepted"


async def test_delivery_waits_for_the_trade_paperwork(rider, staff):
    order = await create_paid_order(rider, staff, trade=await create_accepted_trade(rider, staff))
    await record_balance(staff, order)
    order = read_json(await post_staff_action(staff, order, "start-paperwork"))

    response = await post_staff_action(staff, order, "schedule-delivery", date=format_future_date())

    assert order["next_step"]["kind"] == "send_trade_paperwork"
    assert read_error(response) == (409, "action_not_allowed")


async def test_delivery_needs_the_trade_collected(rider, staff, create_trade):
    order = await schedule_order(staff, await create_paid_order(rider, staff, trade=await create_trade()))

    response = await post_staff_action(staff, order, "deliver", reading=DELIVERY_READING)

    assert read_field_errors(response) == {"is_trade_collected": "trade_not_collected"}


async def test_delivery_releases_the_lien_payoff_and_the_excess(rider, staff, create_trade):
    trade = await create_trade(offer_cents=1_500_000, lien_payoff_cents=300_000)

    await create_delivered_order(rider, staff, trade=trade, price_cents=1_000_000)

    assert await get_payouts(rider, trade) == {"trade_excess": 200_000, "lien_payoff": 300_000}


async def test_failed_inspection_cancels_the_order_and_holds_the_trade_for_revision(rider, staff, create_trade):
    trade = await create_trade()
    order = await schedule_order(staff, await create_paid_order(rider, staff, trade=trade))

    order = read_json(await post_staff_action(staff, order, "fail-trade-inspection", note="The forks leak."))

    assert (order["status"], (await fetch_offer(rider, trade))["status"]) == ("cancelled", "inspecting")


async def test_refund_pays_out_the_trade_credit(rider, staff, create_trade):
    trade = await create_trade(offer_cents=300_000)

    await refund_order(rider, staff, await create_delivered_order(rider, staff, trade=trade))

    assert await get_payouts(rider, trade) == {"trade_credit": 300_000}


async def test_refund_keeps_the_negative_equity(rider, staff, create_trade):
    trade = await create_trade(offer_cents=300_000, lien_payoff_cents=450_000)
    order = await create_delivered_order(rider, staff, trade=trade, price_cents=1_000_000)

    refund = (await refund_order(rider, staff, order))["refund"]

    assert (refund["card_refund_cents"], refund["transfer_refund_cents"]) == (50_000, 950_000)


async def test_cancellation_returns_the_negative_equity_too(rider, staff, create_trade):
    trade = await create_trade(offer_cents=300_000, lien_payoff_cents=450_000)
    order = await record_balance(staff, await create_paid_order(rider, staff, trade=trade, price_cents=1_000_000))

    refund = read_json(await post_cancellation(rider, order))["refund"]

    assert (refund["card_refund_cents"], refund["transfer_refund_cents"]) == (50_000, 1_100_000)


def test_negative_equity_comes_from_the_transfer_before_the_card():
    order = Order(delivered_at=datetime(2027, 1, 21, tzinfo=UTC), negative_equity_cents=150_000, trade_credit_cents=0)
    totals = Counter({PaymentKind.CARD_DEPOSIT: 50_000, PaymentKind.BANK_TRANSFER: 130_000})

    figures = calculate_refund_figures(order, totals)

    assert (figures.transfer_refund_cents, figures.card_refund_cents, figures.shortfall_cents) == (0, 30_000, 0)
