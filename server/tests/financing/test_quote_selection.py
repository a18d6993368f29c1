import asyncio
from datetime import timedelta

import pytest

from kickstand.financing.models import LenderQuote
from kickstand.orders.models import Order
from tests.financing.factories import (
    create_finance_application,
    create_loan,
    decline_loan,
    fetch_latest_application,
    post_financed_order,
)
from tests.helpers import advance_time, read_error, read_json
from tests.vehicles.factories import create_listed_vehicle


@pytest.fixture
async def quote(rider, vehicle):
    return (await create_finance_application(rider, vehicle))["quotes"][0]


async def put_finance_quote(rider, order, quote):
    return await rider.put(f"/orders/{order['id']}/finance-quote", json={"finance_quote_id": quote["id"]})


async def test_quote_covers_the_order_without_a_card_charge(rider, vehicle, quote, providers):
    order = read_json(await post_financed_order(rider, vehicle, quote))

    assert (order["status"], order["payment_state"]) == ("paid", "financing_selected")
    assert providers.payments.list_succeeded_payments() == []


async def test_selection_attaches_the_application_to_the_order(rider, vehicle, quote):
    order = read_json(await post_financed_order(rider, vehicle, quote))

    application = await fetch_latest_application(rider)
    assert (application["status"], application["order_id"]) == ("selected", order["id"])


async def test_another_users_quote_is_not_found(other_rider, vehicle, quote):
    assert read_error(await post_financed_order(other_rider, vehicle, quote)) == (404, "quote_not_found")


async def test_expired_quote_is_refused(rider, vehicle, quote, database):
    advance_time(database, LenderQuote, timedelta(days=30))

    assert read_error(await post_financed_order(rider, vehicle, quote)) == (409, "quote_expired")


@pytest.mark.usefixtures("quote")
async def test_expired_quote_is_not_selectable(rider, database):
    advance_time(database, LenderQuote, timedelta(days=30))

    assert [quote["is_selectable"] for quote in (await fetch_latest_application(rider))["quotes"]] == [False] * 3


async def test_quote_for_another_amount_is_refused(rider, staff, quote):
    cheaper_vehicle = await create_listed_vehicle(staff, price_cents=800_000)

    assert read_error(await post_financed_order(rider, cheaper_vehicle, quote)) == (409, "quote_amount_changed")


async def test_refused_quote_leaves_the_vehicle_listed(other_rider, vehicle, quote):
    await post_financed_order(other_rider, vehicle, quote)

    assert read_json(await other_rider.get(f"/vehicles/{vehicle['id']}"))["status"] == "listed"


async def test_application_finances_only_one_order(rider, staff):
    _, quotes = await create_loan(rider, staff)

    response = await post_financed_order(rider, await create_listed_vehicle(staff), quotes[1])

    assert read_error(response) == (409, "quote_used")


async def test_buyer_has_one_unapproved_financed_order(rider, staff, vehicle, quote):
    await create_loan(rider, staff)

    assert read_error(await post_financed_order(rider, vehicle, quote)) == (409, "financing_pending")


async def test_concurrent_orders_cannot_share_a_quote(rider, staff, vehicle, quote):
    vehicles = [vehicle, await create_listed_vehicle(staff, price_cents=vehicle["price_cents"])]

    responses = await asyncio.gather(*(post_financed_order(rider, vehicle, quote) for vehicle in vehicles))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_cancelling_the_order_releases_its_quote(rider, vehicle, quote):
    order = read_json(await post_financed_order(rider, vehicle, quote))
    read_json(await rider.post(f"/orders/{order['id']}/cancel"))

    assert read_json(await post_financed_order(rider, vehicle, quote))["status"] == "paid"


async def test_buyer_selects_another_quote_after_a_decline(rider, staff):
    order, quotes = await create_loan(rider, staff)
    await decline_loan(staff, quotes[0])

    order = read_json(await put_finance_quote(rider, order, quotes[1]))

    assert (order["status"], order["finance_quote_id"]) == ("paid", quotes[1]["id"])


async def test_buyer_applies_again_for_an_unpaid_order(rider, staff):
    order, quotes = await create_loan(rider, staff)
    await decline_loan(staff, quotes[0])

    application = await create_finance_application(rider, {"id": None}, order_id=order["id"])

    assert application["amount_cents"] == order["due_cents"]


async def test_declined_quote_cannot_be_selected_again(rider, staff):
    order, quotes = await create_loan(rider, staff)
    await decline_loan(staff, quotes[0])

    assert read_error(await put_finance_quote(rider, order, quotes[0])) == (409, "quote_used")


async def test_repeated_selection_changes_nothing(rider, staff):
    order, quotes = await create_loan(rider, staff)

    assert read_json(await put_finance_quote(rider, order, quotes[0]))["version"] == order["version"]


async def test_selection_after_the_payment_deadline_is_refused(rider, staff, database):
    order, quotes = await create_loan(rider, staff)
    await decline_loan(staff, quotes[0])
    advance_time(database, Order, timedelta(hours=24))

    assert read_error(await put_finance_quote(rider, order, quotes[1])) == (409, "reservation_expired")


async def test_another_user_cannot_select_a_quote_for_the_order(rider, other_rider, staff):
    order, quotes = await create_loan(rider, staff)

    assert read_error(await put_finance_quote(other_rider, order, quotes[1])) == (404, "order_not_found")
