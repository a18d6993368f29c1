from datetime import timedelta

from kickstand.offers.models import OfferRequest
from tests.helpers import advance_time, read_error, read_field_errors, read_json
from tests.offers.factories import create_accepted_trade


async def get_prices(client, trade, prices_cents):
    return await client.get(f"/offers/{trade['id']}/prices-after-trade", params={"price_cents": prices_cents})


async def test_each_price_is_reduced_by_the_trade(rider, staff):
    trade = await create_accepted_trade(rider, staff, offer_cents=300_000)

    prices = read_json(await get_prices(rider, trade, [1_000_000, 450_000]))["prices"]

    assert [price["due_cents"] for price in prices] == [700_000, 150_000]


async def test_trade_above_the_price_leaves_an_excess_payout(rider, staff):
    trade = await create_accepted_trade(rider, staff, offer_cents=1_200_000)

    [price] = read_json(await get_prices(rider, trade, [1_000_000]))["prices"]

    assert (price["due_cents"], price["excess_payout_cents"]) == (0, 200_000)


async def test_negative_equity_raises_the_amount_due(rider, staff):
    trade = await create_accepted_trade(rider, staff, offer_cents=300_000, lien_payoff_cents=450_000)

    [price] = read_json(await get_prices(rider, trade, [1_000_000]))["prices"]

    assert (price["due_cents"], price["negative_equity_cents"]) == (1_150_000, 150_000)


async def test_lapsed_trade_has_no_prices(rider, staff, database):
    trade = await create_accepted_trade(rider, staff)
    advance_time(database, OfferRequest, timedelta(days=15))

    assert read_error(await get_prices(rider, trade, [1_000_000])) == (409, "trade_unavailable")


async def test_trade_of_another_user_is_not_found(rider, other_rider, staff):
    trade = await create_accepted_trade(rider, staff)

    assert read_error(await get_prices(other_rider, trade, [1_000_000])) == (404, "offer_not_found")


async def test_more_than_100_prices_are_refused(rider, staff):
    trade = await create_accepted_trade(rider, staff)

    assert read_field_errors(await get_prices(rider, trade, [1_000_000] * 101)) == {"price_cents": "too_long"}
