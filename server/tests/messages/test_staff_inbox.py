import pytest

from tests.helpers import read_error, read_json
from tests.messages.factories import send_message
from tests.offers.factories import create_submitted_offer


@pytest.fixture
async def other_thread_ref(other_rider):
    return (await create_submitted_offer(other_rider))["id"]


async def list_thread_refs(staff, **params):
    return [thread["id"] for thread in read_json(await staff.get("/staff/threads", params=params))["items"]]


async def test_unanswered_threads_are_ordered_by_longest_wait(rider, other_rider, staff, thread_ref, other_thread_ref):
    await send_message(rider, thread_ref)
    await send_message(other_rider, other_thread_ref)
    await send_message(rider, thread_ref)

    assert await list_thread_refs(staff, is_unanswered=True) == [thread_ref, other_thread_ref]


async def test_all_threads_page_by_latest_message(rider, other_rider, staff, thread_ref, other_thread_ref):
    await send_message(rider, thread_ref)
    await send_message(other_rider, other_thread_ref)
    first_page = read_json(await staff.get("/staff/threads", params={"limit": 1}))

    assert first_page["items"][0]["id"] == other_thread_ref
    assert await list_thread_refs(staff, cursor=first_page["next_cursor"]) == [thread_ref]


async def test_reply_answers_the_thread(rider, staff, thread_ref):
    await send_message(rider, thread_ref)

    await send_message(staff, thread_ref)

    assert await list_thread_refs(staff, is_unanswered=True) == []


async def test_reading_leaves_the_thread_unanswered(rider, staff, thread_ref):
    await send_message(rider, thread_ref)

    await staff.post(f"/threads/{thread_ref}/read")

    assert await list_thread_refs(staff, is_unanswered=True) == [thread_ref]


async def test_resolving_answers_the_thread_without_a_reply(rider, staff, thread_ref):
    await send_message(rider, thread_ref, "Thanks!")

    await staff.post(f"/staff/threads/{thread_ref}/resolve")

    assert await list_thread_refs(staff, is_unanswered=True) == []


async def test_customer_without_a_name_is_labelled_by_email(rider, staff, thread_ref):
    await send_message(rider, thread_ref)

    [thread] = read_json(await staff.get("/staff/threads"))["items"]

    assert thread["customer_label"] == "rider@example.com"


async def test_staff_inbox_is_refused_to_customers(rider):
    assert read_error(await rider.get("/staff/threads")) == (403, "staff_only")
