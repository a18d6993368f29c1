from datetime import UTC, datetime, timedelta

import pytest

from kickstand.orders.guarantee import is_guarantee_open
from kickstand.orders.models import Order
from tests.helpers import advance_time, read_error, read_field_errors, read_json
from tests.orders.factories import (
    DELIVERY_READING,
    create_delivered_order,
    get_order,
    get_vehicle_status,
    list_payments,
    post_refund_request,
    post_staff_action,
    refund_order,
)


@pytest.fixture
async def order(rider, staff):
    return await create_delivered_order(rider, staff, price_cents=850_000)


@pytest.mark.parametrize(
    ("elapsed", "is_open"), [(timedelta(days=7), True), (timedelta(days=7, microseconds=1), False)]
)
def test_guarantee_ends_exactly_7_days_after_delivery(settings, elapsed, is_open):
    delivered_at = datetime(2027, 1, 21, 15, tzinfo=UTC)
    order = Order(delivered_at=delivered_at, delivery_reading=100, vehicle={"mileage": 100})

    assert is_guarantee_open(order, settings, delivered_at + elapsed) is is_open


async def test_refund_is_offered_on_the_last_day(rider, order, database):
    advance_time(database, Order, timedelta(days=7, minutes=-1))

    assert "request_refund" in (await get_order(rider, order))["allowed_actions"]


async def test_refund_is_refused_after_7_days(rider, order, database):
    advance_time(database, Order, timedelta(days=7))

    assert "request_refund" not in (await get_order(rider, order))["allowed_actions"]
    assert read_error(await post_refund_request(rider, order)) == (409, "guarantee_ended")


async def test_250_miles_are_covered(rider, order):
    assert read_json(await post_refund_request(rider, order, DELIVERY_READING + 250))["status"] == "refund_requested"


@pytest.mark.parametrize(("distance", "code"), [(251, "reading_above_guarantee"), (-1, "reading_below_delivery")])
async def test_reading_outside_the_guarantee_is_refused(rider, order, distance, code):
    assert read_field_errors(await post_refund_request(rider, order, DELIVERY_READING + distance)) == {"reading": code}


async def test_vehicle_without_an_odometer_has_10_engine_hours(rider, staff):
    order = await create_delivered_order(rider, staff, mileage=None, engine_hours=80)

    assert (order["reading_unit"], order["guarantee"]["max_reading"]) == ("engine_hours", DELIVERY_READING + 10)


async def test_time_of_the_request_decides(rider, staff, order, database):
    await post_refund_request(rider, order)
    advance_time(database, Order, timedelta(days=10))

    response = await post_staff_action(staff, order, "complete-refund", reading=DELIVERY_READING + 40)

    assert read_json(response)["status"] == "refunded"


async def test_verified_reading_must_be_within_the_guarantee(rider, staff, order):
    await post_refund_request(rider, order)

    response = await post_staff_action(staff, order, "complete-refund", reading=DELIVERY_READING + 251)

    assert read_field_errors(response) == {"reading": "reading_above_guarantee"}


async def test_refund_returns_each_payment_to_its_source(rider, staff, order):
    await refund_order(rider, staff, order)

    order = read_json(await post_staff_action(staff, order, "refunds", kind="transfer_refund"))

    assert list_payments(order)[2:] == [("card_refund", 50_000), ("transfer_refund", 800_000)]


async def test_refund_returns_the_vehicle_as_a_draft(rider, staff, order):
    await refund_order(rider, staff, order)

    assert await get_vehicle_status(staff, order) == "draft"
    assert (await get_order(rider, order))["vehicle"]["model"] == "MT-09"


async def test_rejection_restores_the_order_with_its_reason(rider, staff, order):
    await post_refund_request(rider, order)

    await post_staff_action(staff, order, "reject-refund", note="The odometer shows 900 miles ridden.")

    order = await get_order(rider, order)
    assert (order["status"], order["events"][-1]["note"]) == ("delivered", "The odometer shows 900 miles ridden.")


async def test_rejection_needs_a_reason(rider, staff, order):
    await post_refund_request(rider, order)

    response = await post_staff_action(staff, order, "reject-refund", note="  ")

    assert read_field_errors(response) == {"note": "string_too_short"}


async def test_buyer_withdraws_the_request(rider, order):
    await post_refund_request(rider, order)

    assert read_json(await rider.post(f"/orders/{order['id']}/withdraw-refund"))["status"] == "delivered"
