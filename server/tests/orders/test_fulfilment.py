import asyncio
from datetime import timedelta

import pytest

from kickstand.orders.models import Order
from kickstand.orders.tasks import send_balance_reminders
from tests.helpers import advance_time, read_error, read_field_errors, read_json
from tests.offers.factories import list_notification_titles
from tests.orders.factories import (
    create_delivered_order,
    create_paid_order,
    create_unpaid_order,
    deliver_order,
    format_future_date,
    get_order,
    get_vehicle_status,
    list_payments,
    post_staff_action,
    record_balance,
    schedule_order,
)


@pytest.fixture
async def order(rider, staff):
    return await create_paid_order(rider, staff, price_cents=850_000)


async def post_transfer(staff, order, amount_cents, idempotency_key=None, **body):
    body |= {"kind": "bank_transfer", "amount_cents": amount_cents}
    return await post_staff_action(staff, order, "payments", idempotency_key, **body)


async def test_partial_transfer_keeps_the_vehicle_reserved(staff, order):
    order = read_json(await post_transfer(staff, order, 300_000))

    assert (order["balance_cents"], order["payment_state"]) == (500_000, "deposit_paid")
    assert await get_vehicle_status(staff, order) == "reserved"


async def test_full_balance_sells_the_vehicle(staff, order):
    order = await record_balance(staff, order)

    assert (order["balance_cents"], order["payment_state"]) == (0, "paid_in_full")
    assert await get_vehicle_status(staff, order) == "sold"


async def test_transfer_above_the_balance_is_refused(staff, order):
    assert read_field_errors(await post_transfer(staff, order, 800_001)) == {"amount_cents": "amount_above_balance"}


async def test_retried_transfer_is_recorded_once(staff, order):
    await post_transfer(staff, order, 300_000, "same-key", expected_version=order["version"])

    order = read_json(await post_transfer(staff, order, 300_000, "same-key", expected_version=order["version"]))

    assert list_payments(order) == [("card_deposit", 50_000), ("bank_transfer", 300_000)]


async def test_two_staff_cannot_both_record_a_transfer(staff, order):
    requests = [post_transfer(staff, order, 300_000, expected_version=order["version"]) for _ in range(2)]

    responses = await asyncio.gather(*requests)

    assert {response.json().get("code") for response in responses} == {None, "order_changed"}


async def test_two_staff_cannot_both_start_the_paperwork(staff, order):
    responses = await asyncio.gather(*(post_staff_action(staff, order, "start-paperwork") for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_overdue_balance_is_reminded_once(rider, order, database, context):
    advance_time(database, Order, timedelta(days=8))

    await send_balance_reminders(context)
    await send_balance_reminders(context)

    assert (await list_notification_titles(rider)).count(f"Your balance is overdue · {order['number']}") == 1


async def test_staff_extend_the_balance(staff, order):
    extended_order = read_json(await post_staff_action(staff, order, "extend-balance", date=format_future_date(14)))

    assert extended_order["balance_due_at"].startswith(format_future_date(14))


async def test_extension_cannot_shorten_the_deadline(staff, order):
    response = await post_staff_action(staff, order, "extend-balance", date=format_future_date(1))

    assert read_field_errors(response) == {"date": "date_not_later"}


async def test_delivery_cannot_be_scheduled_with_a_balance(staff, order):
    await post_staff_action(staff, order, "start-paperwork")

    response = await post_staff_action(staff, order, "schedule-delivery", date=format_future_date())

    assert read_error(response) == (409, "action_not_allowed")


async def test_staff_change_the_delivery_date(staff, order):
    await schedule_order(staff, order)

    order = read_json(await post_staff_action(staff, order, "schedule-delivery", date=format_future_date(9)))

    assert (order["status"], order["delivery_date"]) == ("scheduled", format_future_date(9))


async def test_delivery_date_cannot_be_in_the_past(staff, order):
    await schedule_order(staff, order)

    response = await post_staff_action(staff, order, "schedule-delivery", date=format_future_date(-2))

    assert read_field_errors(response) == {"date": "date_out_of_range"}


async def test_each_change_records_its_actor(staff, order):
    order = await deliver_order(staff, order)

    assert [(event["kind"], order["emails_by_user_id"][event["actor_id"]]) for event in order["events"]] == [
        ("placed", "rider@example.com"),
        ("deposit_paid", "rider@example.com"),
        ("payment_received", "staff@example.com"),
        ("paperwork_started", "staff@example.com"),
        ("delivery_scheduled", "staff@example.com"),
        ("delivered", "staff@example.com"),
    ]


async def test_next_step_follows_the_title_until_the_buyer_has_it(rider, staff, order):
    delivered_order = await deliver_order(staff, order)
    title_sent_order = read_json(await post_staff_action(staff, order, "title-sent", note="Tracking number 9400"))
    title_received_order = read_json(await rider.post(f"/orders/{order['id']}/confirm-title"))

    assert (delivered_order["next_step"]["kind"], delivered_order["next_step"]["actor"]) == ("send_title", "staff")
    assert (title_sent_order["next_step"]["kind"], title_sent_order["next_step"]["actor"]) == ("confirm_title", "buyer")
    assert title_received_order["next_step"] is None


async def test_staff_list_has_the_open_orders_oldest_first(rider, staff, order):
    finished_order = await create_delivered_order(rider, staff)
    await post_staff_action(staff, finished_order, "title-received")
    unpaid_order = await create_unpaid_order(rider, staff)

    page = read_json(await staff.get("/staff/orders"))

    assert [item["id"] for item in page["items"]] == [order["id"], unpaid_order["id"]]


async def test_staff_list_filters_by_status(rider, staff, order):
    await create_unpaid_order(rider, staff)

    page = read_json(await staff.get("/staff/orders", params={"status": "paid"}))

    assert [item["id"] for item in page["items"]] == [order["id"]]


async def test_staff_find_an_order_by_number(rider, staff, order):
    await create_unpaid_order(rider, staff)

    page = read_json(await staff.get("/staff/orders", params={"number": order["number"].removeprefix("KS-")}))

    assert [item["id"] for item in page["items"]] == [order["id"]]


async def test_buyer_cannot_run_a_staff_action(rider, order):
    assert read_error(await post_transfer(rider, order, 800_000)) == (403, "staff_only")
    assert (await get_order(rider, order))["balance_cents"] == 800_000
