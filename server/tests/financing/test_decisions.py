import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from tests.financing.factories import create_loan, decline_loan, fetch_latest_application
from tests.helpers import read_error, read_field_errors, read_json
from tests.orders.factories import get_order, record_balance


async def post_approval(staff, quote):
    return await staff.post(f"/staff/loans/{quote['id']}/approve")


async def list_loan_order_ids(staff, stage):
    return [loan["order_id"] for loan in read_json(await staff.get("/staff/loans", params={"stage": stage}))["items"]]


async def test_queue_pages_undecided_loans_oldest_first(rider, other_rider, staff):
    orders = [(await create_loan(buyer, staff))[0] for buyer in (rider, other_rider)]

    first_page = read_json(await staff.get("/staff/loans", params={"limit": 1}))
    second_page = read_json(await staff.get("/staff/loans", params={"cursor": first_page["next_cursor"]}))

    loans = first_page["items"] + second_page["items"]
    assert [loan["order_id"] for loan in loans] == [order["id"] for order in orders]


async def test_rider_cannot_approve_their_own_loan(rider, staff):
    _, quotes = await create_loan(rider, staff)

    assert read_error(await post_approval(rider, quotes[0])) == (403, "staff_only")


async def test_approved_loan_awaits_funding(rider, staff):
    order, quotes = await create_loan(rider, staff)

    loan = read_json(await post_approval(staff, quotes[0]))

    assert (loan["stage"], loan["can_record_funding"]) == ("awaiting_funding", True)
    assert (await fetch_latest_application(rider))["status"] == "approved"
    assert await list_loan_order_ids(staff, "awaiting_funding") == [order["id"]]


async def test_recorded_funding_moves_the_loan_to_funded(rider, staff):
    order, quotes = await create_loan(rider, staff)
    read_json(await post_approval(staff, quotes[0]))

    await record_balance(staff, order)

    assert await list_loan_order_ids(staff, "funded") == [order["id"]]


async def test_funded_loans_page_from_the_newest_order(rider, other_rider, staff):
    order_ids = []
    for buyer in (rider, other_rider):
        order, quotes = await create_loan(buyer, staff)
        read_json(await post_approval(staff, quotes[0]))
        await record_balance(staff, order)
        order_ids.append(order["id"])

    query = {"stage": "funded", "limit": 1}
    first_page = read_json(await staff.get("/staff/loans", params=query))
    second_page = read_json(await staff.get("/staff/loans", params=query | {"cursor": first_page["next_cursor"]}))

    assert [loan["order_id"] for loan in first_page["items"] + second_page["items"]] == order_ids[::-1]


async def test_approved_loan_of_a_cancelled_order_is_listed_as_cancelled(rider, staff):
    order, quotes = await create_loan(rider, staff)
    read_json(await post_approval(staff, quotes[0]))

    read_json(await rider.post(f"/orders/{order['id']}/cancel"))

    assert await list_loan_order_ids(staff, "cancelled") == [order["id"]]


async def test_undecided_loan_of_a_cancelled_order_cannot_be_approved(rider, staff):
    order, quotes = await create_loan(rider, staff)
    read_json(await rider.post(f"/orders/{order['id']}/cancel"))

    assert read_error(await post_approval(staff, quotes[0])) == (404, "loan_not_found")


@pytest.mark.parametrize(("reasons", "expected_code"), [([], "too_short"), (["Reason"] * 5, "too_long")])
async def test_decline_needs_one_to_four_reasons(rider, staff, reasons, expected_code):
    _, quotes = await create_loan(rider, staff)

    response = await staff.post(f"/staff/loans/{quotes[0]['id']}/decline", json={"reasons": reasons})

    assert read_field_errors(response) == {"reasons": expected_code}


async def test_applicant_receives_the_decline_reasons(rider, staff):
    _, quotes = await create_loan(rider, staff)

    await decline_loan(staff, quotes[0], ["Limited credit history", "Income too low"])

    newest_notification = read_json(await rider.get("/notifications"))["items"][0]
    assert "• Limited credit history\n• Income too low" in newest_notification["body"]


async def test_decline_gives_the_buyer_24_hours_to_pay(rider, staff):
    order, quotes = await create_loan(rider, staff)

    await decline_loan(staff, quotes[0])

    order = await get_order(rider, order)
    remaining_time = datetime.fromisoformat(order["payment_due_at"]) - datetime.now(UTC)
    assert order["status"] == "pending_payment"
    assert timedelta(hours=23, minutes=59) < remaining_time <= timedelta(hours=24)


async def test_second_decline_does_not_move_the_deadline(rider, staff):
    order, quotes = await create_loan(rider, staff)
    await decline_loan(staff, quotes[0])
    body = {"finance_quote_id": quotes[1]["id"]}
    order = read_json(await rider.put(f"/orders/{order['id']}/finance-quote", json=body))

    await decline_loan(staff, quotes[1])

    assert (await get_order(rider, order))["payment_due_at"] == order["payment_due_at"]


async def test_only_one_of_two_concurrent_decisions_succeeds(rider, staff):
    _, quotes = await create_loan(rider, staff)
    decline = staff.post(f"/staff/loans/{quotes[0]['id']}/decline", json={"reasons": ["Income too low"]})

    responses = await asyncio.gather(post_approval(staff, quotes[0]), decline)

    assert sorted(response.status_code for response in responses) == [200, 409]
