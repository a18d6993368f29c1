from uuid import uuid4

import pytest

from kickstand.core.database import DatabaseRole, DatabaseSession, Identity
from kickstand.notifications.models import TargetType
from kickstand.notifications.service import notify_user
from tests.helpers import read_error, read_json
from tests.notifications.factories import create_notification


async def list_notifications(client):
    return read_json(await client.get("/notifications"))["items"]


async def get_unread_count(client):
    return read_json(await client.get("/notifications/unread-count"))["unread_count"]


async def test_inbox_lists_newest_first(context, rider):
    await create_notification(context, rider, "First")
    await create_notification(context, rider, "Second")

    assert [item["title"] for item in await list_notifications(rider)] == ["Second", "First"]


async def test_notification_carries_its_target(context, rider):
    offer_id = uuid4()
    await create_notification(context, rider, target_type=TargetType.OFFER, target_id=offer_id)

    [notification] = await list_notifications(rider)

    assert (notification["target_type"], notification["target_id"]) == ("offer", str(offer_id))


@pytest.mark.parametrize("role", [DatabaseRole.USER, DatabaseRole.STAFF])
async def test_any_role_can_notify_another_user(context, rider, other_rider, role):
    async with DatabaseSession(context.engine, Identity(role, other_rider.user_id)) as session:
        await notify_user(session, rider.user_id, title="Deposit paid", body="We received $500.")
        await session.commit()

    assert await get_unread_count(rider) == 1


async def test_rolled_back_transaction_leaves_no_notification(context, rider):
    async with context.open_system_session() as session:
        await notify_user(session, rider.user_id, title="Deposit paid", body="We received $500.")
        await session.rollback()

    assert await list_notifications(rider) == []


async def test_inbox_excludes_other_users(context, rider, other_rider):
    await create_notification(context, other_rider)

    assert await list_notifications(rider) == []


async def test_inbox_requires_sign_in(guest):
    assert read_error(await guest.get("/notifications")) == (401, "unauthorized")


async def test_marking_one_read_leaves_the_others_unread(context, rider):
    await create_notification(context, rider)
    await create_notification(context, rider)
    newest_notification, _ = await list_notifications(rider)

    await rider.post(f"/notifications/{newest_notification['id']}/read")

    assert [item["read_at"] is not None for item in await list_notifications(rider)] == [True, False]


async def test_marking_all_read_clears_the_unread_count(context, rider):
    await create_notification(context, rider)
    await create_notification(context, rider)

    await rider.post("/notifications/read")

    assert await get_unread_count(rider) == 0


async def test_user_cannot_mark_another_users_notification_read(context, rider, other_rider):
    await create_notification(context, rider)
    [notification] = await list_notifications(rider)

    await other_rider.post(f"/notifications/{notification['id']}/read")

    assert await get_unread_count(rider) == 1
