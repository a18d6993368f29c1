import asyncio
import json
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
from sqlalchemy import text, update
from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from kickstand.auth.models import Profile, Role
from kickstand.notifications import listener, websocket
from kickstand.notifications.events import EventTopic, publish_event
from tests.notifications.factories import create_notification
from tests.orders.factories import create_unpaid_order

TIMEOUT_SECONDS = 10


@pytest.fixture
def events_url(api_url):
    return f"{api_url.replace('http:', 'ws:')}/events"


@asynccontextmanager
async def open_socket(events_url, user):
    async with connect(events_url, proxy=None) as socket:
        await socket.send(json.dumps({"token": user.token}))
        assert await receive_message(socket) == {"type": "ready"}
        yield socket


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed):
        await receive_message(socket)
    return socket.close_code


async def publish_order_event(context, **audience):
    order_id = uuid4()
    async with context.open_system_session() as session:
        await publish_event(session, EventTopic.ORDERS, order_id, **audience)
    return {"type": "event", "topic": "orders", "id": str(order_id)}


def terminate_listener_connection(database):
    statement = text("""
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = :name
    """)
    database.execute(statement, {"name": listener.APPLICATION_NAME})


async def test_user_receives_topic_and_id(events_url, context, rider):
    async with open_socket(events_url, rider) as socket:
        expected_message = await publish_order_event(context, user_id=rider.user_id)

        assert await receive_message(socket) == expected_message


async def test_placing_an_order_publishes_an_event(events_url, rider, staff):
    async with open_socket(events_url, staff) as socket:
        order = await create_unpaid_order(rider, staff)

        assert await receive_message(socket) == {"type": "event", "topic": "orders", "id": order["id"]}


async def test_notification_publishes_an_event(events_url, context, rider):
    async with open_socket(events_url, rider) as socket:
        await create_notification(context, rider)

        assert (await receive_message(socket))["topic"] == "notifications"


async def test_staff_receive_staff_events(events_url, context, rider, staff):
    async with open_socket(events_url, staff) as socket:
        expected_message = await publish_order_event(context, user_id=rider.user_id, to_staff=True)

        assert await receive_message(socket) == expected_message


async def test_user_receives_no_event_addressed_to_others(events_url, context, rider, other_rider):
    async with open_socket(events_url, rider) as socket:
        await publish_order_event(context, user_id=other_rider.user_id, to_staff=True)
        own_message = await publish_order_event(context, user_id=rider.user_id)

        assert await receive_message(socket) == own_message


async def test_rolled_back_event_is_not_delivered(events_url, context, rider):
    async with open_socket(events_url, rider) as socket:
        async with context.open_system_session() as session:
            await publish_event(session, EventTopic.OFFERS, uuid4(), user_id=rider.user_id)
            await session.rollback()
        committed_message = await publish_order_event(context, user_id=rider.user_id)

        assert await receive_message(socket) == committed_message


async def test_invalid_token_closes_as_unauthorized(events_url):
    async with connect(events_url, proxy=None) as socket:
        await socket.send(json.dumps({"token": "invalid"}))

        assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize("first_message", ["not JSON", "{}", b"\x00"])
async def test_malformed_first_message_closes_the_socket(events_url, first_message):
    async with connect(events_url, proxy=None) as socket:
        await socket.send(first_message)

        assert await receive_close_code(socket) == 1008


async def test_socket_without_credentials_times_out(events_url, monkeypatch):
    monkeypatch.setattr(websocket, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    async with connect(events_url, proxy=None) as socket:
        assert await receive_close_code(socket) == 1008


async def test_revoked_session_receives_no_further_event(events_url, context, rider):
    async with open_socket(events_url, rider) as socket:
        await rider.delete("/auth/session")
        await publish_order_event(context, user_id=rider.user_id)

        assert await receive_close_code(socket) == 4401


async def test_revoked_session_ends_an_idle_socket(events_url, rider, monkeypatch):
    monkeypatch.setattr(websocket, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    async with open_socket(events_url, rider) as socket:
        await rider.delete("/auth/session")
        await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)

        assert socket.close_code == 4401


async def test_former_staff_receive_no_staff_event(events_url, database, context, staff):
    async with open_socket(events_url, staff) as socket:
        database.execute(update(Profile).values(role=Role.USER))
        await publish_order_event(context, to_staff=True)

        assert await receive_close_code(socket) == 1012


async def test_idle_socket_receives_heartbeats(events_url, rider, monkeypatch):
    monkeypatch.setattr(websocket, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    async with open_socket(events_url, rider) as socket:
        assert await receive_message(socket) == {"type": "heartbeat"}


async def test_idle_socket_holds_no_pooled_connection(events_url, context, rider):
    async with open_socket(events_url, rider):
        assert context.engine.pool.checkedout() == 0


async def test_lost_listener_connection_makes_clients_reconnect(events_url, database, rider):
    async with open_socket(events_url, rider) as socket:
        terminate_listener_connection(database)

        assert await receive_close_code(socket) == 1012


async def test_listener_reconnects(events_url, database, context, rider):
    async with open_socket(events_url, rider) as socket:
        terminate_listener_connection(database)
        await receive_close_code(socket)

    async with open_socket(events_url, rider) as socket:
        expected_message = await publish_order_event(context, user_id=rider.user_id)

        assert await receive_message(socket) == expected_message


async def test_full_queue_makes_the_client_reconnect(events_url, context, rider, monkeypatch):
    monkeypatch.setattr(listener, "MAX_QUEUED_EVENTS", 0)

    async with open_socket(events_url, rider) as socket:
        await publish_order_event(context, user_id=rider.user_id)

        assert await receive_close_code(socket) == 1012
