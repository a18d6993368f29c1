import asyncio
import re
from collections import Counter
from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from kickstand.core.database import DatabaseRole
from kickstand.orders.models import Order
from kickstand.orders.tasks import expire_reservations
from tests.helpers import advance_time, read_error, read_field_errors, read_json, use_database_role
from tests.orders.factories import (
    DELIVERY_ADDRESS,
    create_paid_order,
    create_unpaid_order,
    get_order,
    get_vehicle_status,
    post_order,
)
from tests.vehicles.factories import create_listed_vehicle

RESERVATION_PERIOD = timedelta(minutes=30)


@pytest.fixture
async def vehicle(staff):
    return await create_listed_vehicle(staff, price_cents=850_000)


async def test_preview_splits_the_price_into_deposit_and_balance(rider, vehicle):
    preview = read_json(await rider.post("/orders/preview", json={"vehicle_id": vehicle["id"]}))

    assert preview["price"]["due_cents"] == 850_000
    assert (preview["deposit_cents"], preview["balance_cents"]) == (50_000, 800_000)


async def test_confirm_reserves_the_vehicle_for_30_minutes(rider, staff, vehicle):
    order = read_json(await post_order(rider, vehicle))

    reservation_duration = datetime.fromisoformat(order["payment_due_at"]) - datetime.fromisoformat(order["created_at"])
    assert order["status"] == "pending_payment"
    assert abs(reservation_duration - RESERVATION_PERIOD) < timedelta(seconds=1)
    assert await get_vehicle_status(staff, order) == "reserved"


async def test_confirm_returns_the_stored_order(rider, vehicle):
    order = read_json(await post_order(rider, vehicle))

    assert order == await get_order(rider, order)


async def test_order_has_a_readable_number(rider, vehicle):
    assert re.fullmatch(r"KS-1\d{4}", read_json(await post_order(rider, vehicle))["number"])


async def test_one_of_100_concurrent_buyers_gets_the_vehicle(sign_in, vehicle, database):
    buyers = [await sign_in(f"buyer{index}@example.com") for index in range(100)]

    responses = await asyncio.gather(*(post_order(buyer, vehicle) for buyer in buyers))

    outcomes = Counter((response.status_code, response.json().get("code")) for response in responses)
    assert outcomes == {(201, None): 1, (409, "vehicle_reserved"): 99}
    assert database.scalar(text("SELECT count(*) FROM orders")) == 1


async def test_concurrent_retries_return_one_order(rider, vehicle):
    responses = await asyncio.gather(*(post_order(rider, vehicle, "same-key") for _ in range(5)))

    assert len({read_json(response)["id"] for response in responses}) == 1


async def test_idempotency_key_cannot_buy_another_vehicle(rider, staff, vehicle):
    await post_order(rider, vehicle, "same-key")

    response = await post_order(rider, await create_listed_vehicle(staff), "same-key")

    assert read_error(response) == (409, "idempotency_key_reused")


async def test_changed_price_is_refused_with_the_new_amount(rider, vehicle):
    response = await post_order(rider, vehicle, expected_due_cents=800_000)

    assert read_error(response) == (409, "price_changed")
    assert response.json()["details"]["due_cents"] == 850_000
    assert read_json(await rider.get(f"/vehicles/{vehicle['id']}"))["status"] == "listed"


async def test_second_unpaid_order_is_refused_with_the_first(rider, staff, vehicle):
    first_order = await create_unpaid_order(rider, staff)

    response = await post_order(rider, vehicle)

    assert read_error(response) == (409, "unpaid_order_exists")
    assert response.json()["details"] == {"order_id": first_order["id"]}


async def test_concurrent_orders_of_one_buyer_reserve_one_vehicle(rider, staff):
    vehicles = [await create_listed_vehicle(staff) for _ in range(4)]

    responses = await asyncio.gather(*(post_order(rider, vehicle) for vehicle in vehicles))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
    assert read_json(await rider.get("/vehicles"))["total_count"] == 3


async def test_paid_order_does_not_block_another(rider, staff, vehicle):
    await create_paid_order(rider, staff)

    assert (await post_order(rider, vehicle)).status_code == 201


async def test_archived_vehicle_is_unavailable(rider, staff, vehicle):
    await staff.post(f"/staff/vehicles/{vehicle['id']}/archive")

    assert read_error(await post_order(rider, vehicle)) == (409, "vehicle_unavailable")


async def test_unknown_vehicle_is_not_found(rider, vehicle):
    assert read_error(await post_order(rider, vehicle, vehicle_id=str(uuid4()))) == (404, "vehicle_not_found")


async def test_invalid_address_names_its_field(rider, vehicle):
    response = await post_order(rider, vehicle, address=DELIVERY_ADDRESS | {"zip": "288"})

    assert read_field_errors(response) == {"address.zip": "invalid_zip"}


async def test_expiry_job_cancels_the_order_and_relists_the_vehicle(rider, staff, database, context):
    order = await create_unpaid_order(rider, staff)
    advance_time(database, Order, RESERVATION_PERIOD)

    await expire_reservations(context)

    assert await get_vehicle_status(staff, order) == "listed"
    last_event = (await get_order(rider, order))["events"][-1]
    assert (last_event["kind"], last_event["actor"]) == ("expired", "system")


async def test_expiry_job_keeps_a_reservation_within_its_period(rider, staff, database, context):
    order = await create_unpaid_order(rider, staff)
    advance_time(database, Order, RESERVATION_PERIOD - timedelta(minutes=1))

    await expire_reservations(context)

    assert (await get_order(rider, order))["status"] == "pending_payment"


async def test_overdue_reservation_does_not_block_another_buyer(rider, other_rider, vehicle, database):
    await post_order(rider, vehicle)
    advance_time(database, Order, RESERVATION_PERIOD)

    assert (await post_order(other_rider, vehicle)).status_code == 201


async def test_overdue_reservation_reads_as_cancelled_without_the_job(rider, staff, database):
    order = await create_unpaid_order(rider, staff)
    advance_time(database, Order, RESERVATION_PERIOD)

    assert read_json(await rider.get("/orders"))["items"][0]["status"] == "cancelled"
    assert (await get_order(rider, order))["status"] == "cancelled"


async def test_list_has_only_own_orders_newest_first(rider, other_rider, staff):
    first_order, second_order = await create_paid_order(rider, staff), await create_paid_order(rider, staff)
    await create_paid_order(other_rider, staff)

    page = read_json(await rider.get("/orders"))

    assert [order["id"] for order in page["items"]] == [second_order["id"], first_order["id"]]


@pytest.mark.parametrize(("method", "path"), [("GET", ""), ("GET", "/bill-of-sale"), ("POST", "/cancel")])
async def test_order_is_hidden_from_other_users(rider, other_rider, staff, method, path):
    order = await create_paid_order(rider, staff)

    assert read_error(await other_rider.request(method, f"/orders/{order['id']}{path}")) == (404, "order_not_found")


@pytest.mark.parametrize("table", ["orders", "order_events", "ledger_entries", "payment_attempts"])
async def test_row_rules_hide_the_records_of_other_users(rider, other_rider, staff, database, table):
    await create_paid_order(rider, staff)

    with use_database_role(database, DatabaseRole.USER, other_rider.user_id):
        assert database.scalar(text(f"SELECT count(*) FROM {table}")) == 0


async def test_row_rules_keep_a_buyer_from_writing_an_order(rider, database):
    with use_database_role(database, DatabaseRole.USER, rider.user_id), pytest.raises(ProgrammingError):
        database.execute(text("UPDATE orders SET status = 'paid'"))
