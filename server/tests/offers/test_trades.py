from datetime import UTC, datetime, timedelta

import pytest

from kickstand.core.errors import ConflictError
from kickstand.offers import trades
from kickstand.offers.models import OfferRequest
from kickstand.offers.tasks import expire_offers, send_due_payouts
from tests.helpers import advance_time, read_error, read_json
from tests.offers.factories import (
    build_deduction,
    complete_paperwork,
    create_accepted_offer,
    create_accepted_trade,
    fetch_offer,
    post_staff_action,
)


@pytest.fixture
async def trade(rider, staff):
    return await complete_paperwork(rider, await create_accepted_trade(rider, staff, offer_cents=1_200_000))


async def run_in_transaction(context, function, *arguments):
    async with context.open_system_session() as session:
        await function(session, *arguments)


async def list_usable_trade_ids(seller):
    return [item["id"] for item in read_json(await seller.get("/offers", params={"is_usable_trade": True}))["items"]]


async def test_only_accepted_trades_are_usable(rider, staff, trade):
    await create_accepted_offer(rider, staff)

    assert await list_usable_trade_ids(rider) == [trade["id"]]


async def test_credit_lapses_after_fourteen_days(rider, trade, database):
    advance_time(database, OfferRequest, timedelta(days=14))

    assert await list_usable_trade_ids(rider) == []
    assert (await fetch_offer(rider, trade))["status"] == "expired"


async def test_trade_can_be_applied_once(trade, context):
    await run_in_transaction(context, trades.apply_trade, trade["id"])

    with pytest.raises(ConflictError, match="status 'applied'"):
        await run_in_transaction(context, trades.apply_trade, trade["id"])


async def test_applied_credit_does_not_lapse(rider, trade, context, database):
    await run_in_transaction(context, trades.apply_trade, trade["id"])
    advance_time(database, OfferRequest, timedelta(days=30))

    await expire_offers(context)

    assert (await fetch_offer(rider, trade))["status"] == "applied"


async def test_applied_trade_cannot_be_withdrawn(rider, trade, context):
    await run_in_transaction(context, trades.apply_trade, trade["id"])

    assert read_error(await rider.post(f"/offers/{trade['id']}/withdraw")) == (409, "action_not_allowed")


async def test_first_release_leaves_three_days_of_credit(rider, trade, context, database):
    await run_in_transaction(context, trades.apply_trade, trade["id"])
    advance_time(database, OfferRequest, timedelta(days=30))

    await run_in_transaction(context, trades.release_trade, trade["id"])

    remaining_time = datetime.fromisoformat((await fetch_offer(rider, trade))["deadline"]) - datetime.now(UTC)
    assert timedelta(days=2, hours=23) < remaining_time <= timedelta(days=3)


async def test_second_release_does_not_extend_the_credit(rider, trade, context, database):
    for _ in range(2):
        await run_in_transaction(context, trades.apply_trade, trade["id"])
        advance_time(database, OfferRequest, timedelta(days=30))
        await run_in_transaction(context, trades.release_trade, trade["id"])

    assert (await fetch_offer(rider, trade))["status"] == "expired"


async def test_trade_that_failed_inspection_is_offered_again_once_revised(staff, trade, context):
    await run_in_transaction(context, trades.apply_trade, trade["id"])
    await run_in_transaction(context, trades.return_trade_for_revision, trade["id"])

    deductions = [await build_deduction(staff, amount_cents=30_000)]
    revised_trade = read_json(await post_staff_action(staff, trade, "revise", deductions=deductions))

    assert (revised_trade["status"], revised_trade["offer_cents"]) == ("offered", 1_170_000)


@pytest.mark.usefixtures("before_cutoff")
async def test_refunded_trade_is_paid_its_excess_and_its_credit(rider, trade, context, settings, providers):
    await run_in_transaction(context, trades.apply_trade, trade["id"])
    await run_in_transaction(context, trades.collect_trade, settings, trade["id"], 200_000)
    await run_in_transaction(context, trades.convert_trade_to_sale, settings, trade["id"], 1_000_000)

    await send_due_payouts(context)

    assert sorted(payment.amount_cents for payment in providers.payments.list_succeeded_payments()) == [
        200_000,
        1_000_000,
    ]
    assert (await fetch_offer(rider, trade))["status"] == "paid"
