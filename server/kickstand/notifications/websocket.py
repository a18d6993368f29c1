"""The live-update protocol. The client sends `{token}`; the server sends `ready`, then `event` and `heartbeat`."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from kickstand.auth.sessions import AuthenticatedUser, authenticate_token
from kickstand.core.context import AppContext
from kickstand.core.database import DatabaseSession
from kickstand.core.errors import UnauthorizedError
from kickstand.notifications.listener import EventListener, EventsLostError, Subscription
from kickstand.notifications.schemas import SocketCredentials

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 30
CLOSE_CODE_UNAUTHORIZED = 4401


async def serve_connection(websocket: WebSocket, context: AppContext, listener: EventListener) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _forward_events(websocket, context, listener, await _receive_token(websocket))
        except UnauthorizedError:
            await websocket.close(CLOSE_CODE_UNAUTHORIZED)
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except EventsLostError:
            await websocket.close(status.WS_1012_SERVICE_RESTART)


async def _receive_token(websocket: WebSocket) -> str:
    # The token is in a message because servers and proxies log the URL.
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return SocketCredentials.model_validate_json(message.get("text") or "").token


async def _forward_events(websocket: WebSocket, context: AppContext, listener: EventListener, token: str) -> None:
    sender = asyncio.create_task(_send_events(websocket, context, listener, token))
    disconnection = asyncio.create_task(_wait_for_disconnection(websocket))
    try:
        await next(asyncio.as_completed([sender, disconnection]))
    finally:
        sender.cancel()
        disconnection.cancel()
        await asyncio.gather(sender, disconnection, return_exceptions=True)


async def _wait_for_disconnection(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def _send_events(websocket: WebSocket, context: AppContext, listener: EventListener, token: str) -> None:
    user = await _authenticate_user(context, token)
    async with listener.subscribe(user) as subscription:
        await websocket.send_json({"type": "ready"})
        while True:
            message = await _wait_for_message(subscription)
            # Checking before each message ends the stream of a revoked session or a changed role.
            if await _authenticate_user(context, token) != user:
                raise EventsLostError
            await websocket.send_json(message)


async def _wait_for_message(subscription: Subscription) -> dict[str, str]:
    try:
        event = await asyncio.wait_for(subscription.receive_event(), HEARTBEAT_INTERVAL_SECONDS)
    except TimeoutError:
        return {"type": "heartbeat"}
    return {"type": "event", "topic": event.topic, "id": str(event.record_id)}


async def _authenticate_user(context: AppContext, token: str) -> AuthenticatedUser:
    async with DatabaseSession(context.public_engine) as session:
        return await authenticate_token(session, context.settings, token)
