from datetime import timedelta
from pathlib import Path

import pytest
from sqlalchemy import select, text

from kickstand.account_management.tasks import complete_account_deletions
from kickstand.notifications.outbox import send_outbox_emails
from kickstand.orders.models import Order
from kickstand.payments.models import LedgerEntry
from tests.financing.factories import create_finance_application
from tests.helpers import advance_time, read_error, read_json
from tests.media.factories import upload_media
from tests.messages.factories import list_messages, post_message, send_message
from tests.notifications.factories import create_notification
from tests.offers import factories as offers
from tests.orders import factories as orders
from tests.vehicles.factories import create_listed_vehicle

PERSONAL_VALUES = [
    "rider@example.com",
    "Profile Name",
    "1988-04-12",
    *(
        address[field]
        for address in (orders.DELIVERY_ADDRESS, offers.PICKUP_ADDRESS)
        for field in ("name", "phone", "street", "city")
    ),
    '"28801"',
    '"78701"',
]


async def request_deletion(rider):
    return read_json(await rider.post("/account/deletion"))["is_completed"]


async def list_outstanding_reasons(rider):
    return [item["reason"] for item in read_json(await rider.get("/account/deletion"))["outstanding_items"]]


async def is_signed_in(rider):
    return (await rider.get("/profile")).is_success


def find_personal_values(database, settings):
    """Return the personal values that occur in any row of any table, or in any stored file."""
    tables = database.scalars(text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")).all()
    rows = [row for table in tables for row in database.scalars(text(f"SELECT to_jsonb(t)::text FROM {table} t"))]
    stored_bytes = "\n".join(rows).encode() + b"".join(path.read_bytes() for path in list_stored_files(settings))
    return [value for value in PERSONAL_VALUES if value.encode() in stored_bytes]


def list_stored_files(settings):
    return list(Path(settings.media_url.removeprefix("file://")).iterdir())


async def finish_order(database, staff, order):
    read_json(await orders.post_staff_action(staff, order, "title-sent"))
    read_json(await orders.post_staff_action(staff, order, "title-received"))
    advance_time(database, Order, timedelta(days=8))


@pytest.fixture
async def finished_order(database, rider, staff):
    order = await orders.create_delivered_order(rider, staff, price_cents=850_000)
    await finish_order(database, staff, order)
    return order


@pytest.fixture
async def account_history(guest, rider, staff, finished_order):
    """Put the rider's personal values in every kind of record that takes them."""
    read_json(await guest.post("/auth/code", json={"email": rider.email}))
    read_json(await rider.patch("/profile", json={"name": "Profile Name", "home_zip": "28801"}))
    read_json(await rider.post("/saved-searches", json={"search_query": "8285550142"}))
    await create_finance_application(rider, await create_listed_vehicle(staff))
    await send_message(rider, finished_order["id"], "Call me on 8285550142")
    await send_message(staff, finished_order["id"], "Is 418 Ridge Rd right?")

    key = await upload_media(staff, "document", b"%PDF-1.7 Title of Test Rider, 418 Ridge Rd")
    read_json(await orders.post_staff_action(staff, finished_order, "documents", key=key, title="Test Rider's title"))
    cancelled_order = await orders.create_paid_order(rider, staff)
    read_json(await orders.post_staff_action(staff, cancelled_order, "cancel", note="Test Rider moved"))

    offer = await offers.create_inspecting_offer(rider, staff, damage_notes="Dropped outside 100 Main St")
    deduction = await offers.build_deduction(staff, description="Demo Rider confirmed the leak")
    read_json(await offers.post_staff_action(staff, offer, "revise", deductions=[deduction]))


@pytest.mark.usefixtures("account_history")
async def test_no_table_or_stored_file_keeps_personal_data(database, settings, rider):
    assert find_personal_values(database, settings) == PERSONAL_VALUES

    assert await request_deletion(rider)

    assert find_personal_values(database, settings) == []


async def test_order_amounts_and_ledger_remain(database, rider, finished_order):
    assert await request_deletion(rider)

    assert database.execute(select(Order.price_cents, Order.due_cents)).one() == (850_000, 850_000)
    assert sorted(database.scalars(select(LedgerEntry.amount_cents))) == [50_000, 800_000]


@pytest.mark.usefixtures("account_history")
async def test_staff_can_still_open_the_anonymized_records(rider, staff, finished_order):
    [offer] = read_json(await rider.get("/offers"))["items"]

    await request_deletion(rider)

    assert read_json(await staff.get(f"/staff/orders/{finished_order['id']}"))["address"] is None
    assert read_json(await staff.get(f"/staff/offers/{offer['id']}"))["status"] == "cancelled"
    assert [message["body"] for message in await list_messages(staff, finished_order["id"])] == [None, None]


async def test_staff_see_the_seller_as_a_deleted_account(rider, staff):
    offer = await offers.create_submitted_offer(rider)

    await request_deletion(rider)

    assert read_json(await staff.get(f"/staff/offers/{offer['id']}"))["seller_email"] == "Deleted account"


async def test_private_files_are_deleted_and_others_remain(settings, rider, other_rider):
    await upload_media(rider, "document")
    other_key = await upload_media(other_rider, "document")

    await request_deletion(rider)

    assert {path.name.split("-")[0] for path in list_stored_files(settings)} == {other_key}


async def test_listing_photos_outlive_the_staff_account(guest, staff):
    vehicle = await create_listed_vehicle(staff, photo_keys=[await upload_media(staff, "vehicle_photo")])

    await request_deletion(staff)

    assert (await guest.get(f"/media/{vehicle['photo_keys'][0]}")).is_success


async def test_saved_vehicles_are_deleted(database, rider, staff):
    vehicle = await create_listed_vehicle(staff)
    await rider.put(f"/saved-vehicles/{vehicle['id']}")

    await request_deletion(rider)

    assert database.scalar(text("SELECT count(*) FROM saved_vehicles")) == 0


async def test_every_session_ends(sign_in, rider):
    second_device = await sign_in(rider.email)

    await request_deletion(rider)

    assert read_error(await second_device.get("/profile")) == (401, "unauthorized")


async def test_same_email_gets_an_empty_account(sign_in, rider, finished_order):
    await request_deletion(rider)

    new_rider = await sign_in(rider.email)

    assert read_json(await new_rider.get("/orders"))["items"] == []


async def test_unpaid_reservation_is_cancelled(rider, staff):
    order = await orders.create_unpaid_order(rider, staff)

    assert await request_deletion(rider)

    assert await orders.get_vehicle_status(staff, order) == "listed"


async def test_deleted_account_is_not_emailed(context, rider, mail_sink):
    await request_deletion(rider)
    await create_notification(context, rider)

    await send_outbox_emails(context)

    assert mail_sink.messages == []


async def test_staff_cannot_message_a_deleted_account(rider, staff, finished_order):
    await request_deletion(rider)

    assert read_error(await post_message(staff, finished_order["id"])) == (409, "customer_deleted")


@pytest.mark.parametrize(
    ("create_subject", "expected_reason"),
    [
        (orders.create_paid_order, "delivery"),
        (orders.create_delivered_order, "title"),
        (offers.create_accepted_offer, "pickup"),
        (offers.create_accepted_trade, "trade_credit"),
    ],
)
async def test_deletion_waits_and_says_why(rider, staff, create_subject, expected_reason):
    await create_subject(rider, staff)

    assert not await request_deletion(rider)

    assert await list_outstanding_reasons(rider) == [expected_reason]


async def test_waiting_request_cancels_unaccepted_offers(rider, staff):
    await orders.create_paid_order(rider, staff)
    offer = await offers.create_priced_offer(rider, staff)

    await request_deletion(rider)

    assert (await offers.fetch_offer(rider, offer))["status"] == "cancelled"


async def test_job_keeps_an_account_with_an_outstanding_order(context, rider, staff):
    await orders.create_paid_order(rider, staff)
    await request_deletion(rider)

    await complete_account_deletions(context)

    assert await is_signed_in(rider)


async def test_job_completes_the_deletion_and_confirms_by_email(database, context, rider, staff, mail_sink):
    order = await orders.create_delivered_order(rider, staff)
    await request_deletion(rider)
    await finish_order(database, staff, order)

    await complete_account_deletions(context)

    assert not await is_signed_in(rider)
    assert [message["Subject"] for message in mail_sink.messages] == ["Your Kickstand account is deleted"]


async def test_withdrawn_request_keeps_the_account(database, context, rider, staff):
    order = await orders.create_delivered_order(rider, staff)
    await request_deletion(rider)
    await rider.delete("/account/deletion")
    await finish_order(database, staff, order)

    await complete_account_deletions(context)

    assert await is_signed_in(rider)
