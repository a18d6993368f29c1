import pytest

from tests.financing.factories import create_finance_application
from tests.helpers import read_error, read_json
from tests.offers.factories import complete_paperwork, create_accepted_trade
from tests.orders.factories import (
    DELIVERY_READING,
    deliver_order,
    list_payments,
    post_order,
    post_refund_request,
    post_staff_action,
    refund_order,
)
from tests.vehicles.factories import create_listed_vehicle


@pytest.fixture
async def order(rider, staff):
    """A delivered $10,000 vehicle whose $11,500 loan includes $1,500 of negative equity."""
    trade = await create_accepted_trade(rider, staff, offer_cents=300_000, lien_payoff_cents=450_000)
    await complete_paperwork(rider, trade)
    vehicle = await create_listed_vehicle(staff, price_cents=1_000_000)
    quote = (await create_finance_application(rider, vehicle, trade_offer_id=trade["id"]))["quotes"][0]
    selection = {"trade_offer_id": trade["id"], "finance_quote_id": quote["id"]}
    order = read_json(await post_order(rider, vehicle, **selection, expected_due_cents=1_150_000))
    read_json(await staff.post(f"/staff/loans/{order['finance_quote_id']}/approve"))
    return await deliver_order(staff, order)


async def test_refund_waits_for_the_negative_equity(rider, staff, order):
    order = read_json(await post_refund_request(rider, order))

    response = await post_staff_action(staff, order, "complete-refund", reading=DELIVERY_READING)

    assert (order["next_step"]["kind"], order["refund"]["shortfall_cents"]) == ("pay_shortfall", 150_000)
    assert read_error(response) == (409, "action_not_allowed")


async def test_whole_loan_goes_back_to_the_lender(rider, staff, order):
    await refund_order(rider, staff, order)

    order = read_json(await post_staff_action(staff, order, "refunds", kind="lender_refund"))

    assert list_payments(order) == [("lender_funding", 1_150_000), ("shortfall", 150_000), ("lender_refund", 1_150_000)]


async def test_shortfall_goes_back_when_the_request_is_withdrawn(rider, staff, order):
    await post_refund_request(rider, order)
    await post_staff_action(staff, order, "payments", kind="shortfall", amount_cents=150_000)

    order = read_json(await rider.post(f"/orders/{order['id']}/withdraw-refund"))

    assert order["outstanding_refunds"] == [
        {"kind": "shortfall_refund", "amount_cents": 150_000, "is_sent_by_staff": True}
    ]
