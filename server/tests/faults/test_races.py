"""Two changes to one record, each started while the other holds its lock or awaits the provider."""

import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import text

from kickstand.offers.models import OfferRequest
from kickstand.offers.tasks import expire_offers
from kickstand.orders.models import Order
from kickstand.orders.tasks import expire_reservations
from tests.helpers import advance_time, read_json
from tests.offers.factories import create_accepted_trade, create_priced_offer, fetch_offer
from tests.orders import factories as orders
from tests.vehicles.factories import create_listed_vehicle

LOCK_WAIT_TIMEOUT_SECONDS = 30
COUNT_BLOCKED_CONNECTIONS = text("""
    SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


@pytest.fixture
def run_overlapping(database):
    """Return a function that queues requests, in order, behind a lock on every row of a table, then releases it."""

    async def wait_until_blocked(connection_count):
        async with asyncio.timeout(LOCK_WAIT_TIMEOUT_SECONDS):
            while database.scalar(COUNT_BLOCKED_CONNECTIONS) < connection_count:  # noqa: ASYNC110
                await asyncio.sleep(0.01)

    async def run_requests(table, requests):
        tasks = []
        with database.engine.connect().execution_options(isolation_level="READ COMMITTED") as connection:
            connection.execute(text(f"SELECT FROM {table} FOR UPDATE"))
            for request in requests:
                tasks.append(asyncio.create_task(request))
                await wait_until_blocked(len(tasks))
        return await asyncio.gather(*tasks)

    return run_requests


def list_statuses(responses):
    return [response.status_code for response in responses]


async def test_charge_in_flight_at_expiry_is_refunded_and_the_next_buyer_keeps_the_vehicle(
    rider, other_rider, staff, order, providers, database, context, monkeypatch
):
    charge_deposit = providers.payments.charge_deposit

    async def expire_resell_and_charge(**arguments):
        advance_time(database, Order, timedelta(hours=1))
        await expire_reservations(context)
        read_json(await orders.post_order(other_rider, {"id": order["vehicle_id"], "price_cents": order["due_cents"]}))
        return await charge_deposit(**arguments)

    monkeypatch.setattr(providers.payments, "charge_deposit", expire_resell_and_charge)

    late_order = read_json(await orders.post_deposit(rider, order))

    assert late_order["status"] == "cancelled"
    assert orders.list_payments(late_order) == [("card_deposit", 50_000), ("card_refund", 50_000)]
    assert await orders.get_vehicle_status(staff, order) == "reserved"


async def test_one_trade_goes_to_one_of_two_orders(rider, staff, run_overlapping):
    # The trade covers each price, so the limit of one unpaid order refuses neither.
    trade = await create_accepted_trade(rider, staff, offer_cents=900_000)
    vehicles = [await create_listed_vehicle(staff) for _ in range(2)]
    requests = [
        orders.post_order(rider, vehicle, trade_offer_id=trade["id"], expected_due_cents=0) for vehicle in vehicles
    ]

    responses = await run_overlapping("offer_requests", requests)

    assert list_statuses(responses) == [201, 409]
    assert await orders.get_vehicle_status(staff, {"vehicle_id": vehicles[1]["id"]}) == "listed"


async def test_acceptance_concurrent_with_expiry_is_refused(rider, staff, database, context):
    offer = await create_priced_offer(rider, staff)
    advance_time(database, OfferRequest, timedelta(days=7))

    response, _ = await asyncio.gather(rider.post(f"/offers/{offer['id']}/accept"), expire_offers(context))

    assert response.status_code == 409
    assert (await fetch_offer(rider, offer))["status"] == "expired"


async def test_expiry_skips_an_offer_whose_acceptance_is_not_committed(rider, staff, database, context):
    offer = await create_priced_offer(rider, staff)
    advance_time(database, OfferRequest, timedelta(days=7))

    with database.engine.execution_options(isolation_level="READ COMMITTED").begin() as connection:
        connection.execute(text("UPDATE offer_requests SET status = 'accepted'"))
        await asyncio.wait_for(expire_offers(context), LOCK_WAIT_TIMEOUT_SECONDS)
    await expire_offers(context)

    assert (await fetch_offer(rider, offer))["status"] == "accepted"


@pytest.mark.parametrize(
    ("actions", "expected_status", "expected_operations"),
    [(["cancel", "deliver"], "cancelled", ["charge", "refund"]), (["deliver", "cancel"], "delivered", ["charge"])],
)
async def test_first_of_cancellation_and_delivery_wins(
    rider, staff, run_overlapping, list_provider_operations, actions, expected_status, expected_operations
):
    order = await orders.schedule_order(staff, await orders.create_paid_order(rider, staff))
    requests = {
        "cancel": orders.post_cancellation(rider, order),
        "deliver": orders.post_staff_action(staff, order, "deliver", reading=orders.DELIVERY_READING),
    }

    responses = await run_overlapping("orders", [requests[action] for action in actions])

    assert list_statuses(responses) == [200, 409]
    assert (await orders.get_order(rider, order))["status"] == expected_status
    assert list_provider_operations() == expected_operations
