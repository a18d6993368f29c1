import asyncio
from uuid import uuid4

import pytest
from psycopg.errors import InsufficientPrivilege
from sqlalchemy import insert, select
from sqlalchemy.exc import ProgrammingError

from kickstand.core.database import DatabaseRole
from kickstand.messages import service
from kickstand.messages.models import Message, Party
from tests.helpers import read_error, read_field_errors, read_json, use_database_role
from tests.messages.factories import list_messages, post_message, send_message
from tests.offers.factories import create_submitted_offer
from tests.orders.factories import create_unpaid_order


async def get_thread(client, thread_ref):
    return read_json(await client.get(f"/threads/{thread_ref}"))


async def list_thread_notifications(client):
    notifications = read_json(await client.get("/notifications"))["items"]
    return [notification for notification in notifications if notification["target_type"] == "thread"]


async def test_offer_has_an_empty_thread(rider, thread_ref):
    assert (await get_thread(rider, thread_ref))["subject_type"] == "offer"
    assert await list_messages(rider, thread_ref) == []


async def test_order_thread_is_titled_after_its_vehicle(rider, staff):
    order = await create_unpaid_order(rider, staff, year=2020, make="Honda", model="Rebel 500")
    await send_message(rider, order["id"])

    thread = await get_thread(staff, order["id"])

    assert (thread["subject_type"], thread["subject_title"]) == ("order", "2020 Honda Rebel 500")


async def test_messages_are_listed_newest_first_with_their_party(rider, staff, thread_ref):
    await send_message(rider, thread_ref, "When is pickup?")
    await send_message(staff, thread_ref, "On Friday.")

    messages = await list_messages(rider, thread_ref)

    assert [(message["sender_party"], message["body"]) for message in messages] == [
        ("staff", "On Friday."),
        ("customer", "When is pickup?"),
    ]


async def test_concurrent_retries_post_one_message(rider, thread_ref):
    message_id = uuid4()

    responses = await asyncio.gather(*(post_message(rider, thread_ref, message_id=message_id) for _ in range(3)))

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert len(await list_messages(rider, thread_ref)) == 1


async def test_id_of_another_users_message_is_refused(rider, other_rider, thread_ref):
    message = await send_message(rider, thread_ref)
    other_offer = await create_submitted_offer(other_rider)

    response = await post_message(other_rider, other_offer["id"], message_id=message["id"])

    assert read_error(response) == (409, "message_id_used")


@pytest.mark.parametrize(
    ("body", "expected_code"), [("  ", "string_too_short"), ("x" * 2_001, "string_too_long"), ("\x00", "nul_character")]
)
async def test_invalid_body_is_refused(rider, thread_ref, body, expected_code):
    assert read_field_errors(await post_message(rider, thread_ref, body)) == {"body": expected_code}


async def test_customer_messages_are_rate_limited(rider, thread_ref, monkeypatch):
    monkeypatch.setattr(service, "MAX_CUSTOMER_MESSAGES_PER_HOUR", 1)
    await send_message(rider, thread_ref)

    assert read_error(await post_message(rider, thread_ref)) == (429, "message_rate_limited")


async def test_unread_count_is_the_other_partys_messages(rider, staff, thread_ref):
    await send_message(rider, thread_ref)
    await send_message(rider, thread_ref)

    assert (await get_thread(staff, thread_ref))["unread_count"] == 2
    assert (await get_thread(rider, thread_ref))["unread_count"] == 0


async def test_reading_clears_the_unread_count(rider, staff, thread_ref):
    await send_message(staff, thread_ref)

    await rider.post(f"/threads/{thread_ref}/read")

    assert (await get_thread(rider, thread_ref))["unread_count"] == 0


async def test_staff_reading_leaves_the_customers_count(rider, staff, thread_ref):
    await send_message(staff, thread_ref)

    await staff.post(f"/threads/{thread_ref}/read")

    assert (await get_thread(rider, thread_ref))["unread_count"] == 1


async def test_consecutive_replies_notify_once(rider, staff, thread_ref):
    await send_message(staff, thread_ref, "On Friday.")
    await send_message(staff, thread_ref, "Before noon.")

    assert [notification["body"] for notification in await list_thread_notifications(rider)] == ["On Friday."]


async def test_reading_a_thread_marks_its_notification_read(rider, staff, thread_ref):
    await send_message(staff, thread_ref)

    await rider.post(f"/threads/{thread_ref}/read")

    [notification] = await list_thread_notifications(rider)
    assert notification["read_at"] is not None


async def test_staff_member_is_the_customer_on_their_own_offer(staff):
    offer = await create_submitted_offer(staff)

    assert (await send_message(staff, offer["id"]))["sender_party"] == "customer"


async def test_customer_lists_only_their_own_threads(rider, other_rider, thread_ref):
    await send_message(rider, thread_ref, "When is pickup?")
    await send_message(other_rider, (await create_submitted_offer(other_rider))["id"])

    [thread] = read_json(await rider.get("/threads"))["items"]

    assert thread["last_message"]["body"] == "When is pickup?"


@pytest.mark.parametrize(("method", "path"), [("GET", ""), ("GET", "/messages"), ("POST", "/read")])
async def test_another_user_cannot_open_the_thread(rider, other_rider, thread_ref, method, path):
    await send_message(rider, thread_ref)

    response = await other_rider.request(method, f"/threads/{thread_ref}{path}")

    assert read_error(response) == (404, "thread_not_found")


async def test_another_user_cannot_start_the_thread(other_rider, thread_ref):
    assert read_error(await post_message(other_rider, thread_ref)) == (404, "thread_not_found")


async def test_row_rules_hide_another_users_messages(database, rider, other_rider, thread_ref):
    await send_message(rider, thread_ref)

    with use_database_role(database, DatabaseRole.USER, other_rider.user_id):
        assert database.execute(select(Message)).all() == []


async def test_row_rules_stop_a_customer_writing_as_staff(database, rider, thread_ref):
    await send_message(rider, thread_ref)
    message = Message(thread_ref=thread_ref, sender_id=rider.user_id, sender_party=Party.STAFF, body="Approved")

    with use_database_role(database, DatabaseRole.USER, rider.user_id), pytest.raises(ProgrammingError) as error:
        database.execute(insert(Message).values(dict(message)))

    assert isinstance(error.value.orig, InsufficientPrivilege)
