from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Header
from fastapi.requests import HTTPConnection

from kickstand.core.context import AppContext
from kickstand.core.database import DatabaseSession


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_session(context: Context) -> AsyncIterator[DatabaseSession]:
    async with DatabaseSession(context.engine) as session:
        yield session
        await session.commit()


async def get_public_session(context: Context) -> AsyncIterator[DatabaseSession]:
    async with DatabaseSession(context.public_engine) as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit is not reported as a success.
Session = Annotated[DatabaseSession, Depends(get_session, scope="function")]
"""The request's transaction. It runs as a guest until an `auth` dependency sets the caller's identity."""

PublicSession = Annotated[DatabaseSession, Depends(get_public_session, scope="function")]
"""Reads public data as a guest, without the BEGIN and COMMIT round trips."""

IdempotencyKey = Annotated[str, Header(alias="Idempotency-Key", pattern=r"^[\x21-\x7e]{1,100}$")]
"""Required by each request that creates an order or moves money. A retry sends the same key."""
