"""Connections and the database identity that the row-level security policies evaluate."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, replace
from enum import StrEnum
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import URL, Connection, event, make_url, text
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import SessionTransaction
from sqlmodel import Session
from sqlmodel.ext.asyncio.session import AsyncSession

from kickstand.core.settings import DatabaseSettings

POOL_TIMEOUT_SECONDS = 10


class DatabaseRole(StrEnum):
    GUEST = "kickstand_guest"
    USER = "kickstand_user"
    STAFF = "kickstand_staff"
    SYSTEM = "kickstand_system"


@dataclass(frozen=True)
class Identity:
    role: DatabaseRole
    user_id: UUID | None = None


GUEST_IDENTITY = Identity(DatabaseRole.GUEST)
SYSTEM_IDENTITY = Identity(DatabaseRole.SYSTEM)

SET_IDENTITY_STATEMENT = text("SELECT set_config('role', :role, true), set_config('kickstand.user_id', :user_id, true)")


class IdentitySession(Session):
    """A session that applies its identity to every transaction, because a commit resets local settings."""

    identity = GUEST_IDENTITY


def _apply_identity(connection: Connection, identity: Identity) -> None:
    connection.execute(SET_IDENTITY_STATEMENT, {"role": identity.role.value, "user_id": str(identity.user_id or "")})


@event.listens_for(IdentitySession, "after_begin")
def _apply_identity_after_begin(
    session: IdentitySession, transaction: SessionTransaction, connection: Connection
) -> None:
    if session.identity != GUEST_IDENTITY and not transaction.nested:
        _apply_identity(connection, session.identity)


class DatabaseSession(AsyncSession):
    sync_session_class = IdentitySession
    sync_session: IdentitySession

    def __init__(self, engine: AsyncEngine, identity: Identity = GUEST_IDENTITY) -> None:
        super().__init__(engine, expire_on_commit=False)
        self.sync_session.identity = identity

    @property
    def identity(self) -> Identity:
        return self.sync_session.identity

    async def set_identity(self, identity: Identity) -> None:
        # Pending changes are written under the identity that made them.
        await self.flush()
        if identity != self.identity and self.in_transaction():
            await self.run_sync(lambda session: _apply_identity(session.connection(), identity))
        self.sync_session.identity = identity


@asynccontextmanager
async def use_system_role(session: DatabaseSession) -> AsyncIterator[None]:
    """Run a step that the caller's row rules forbid. An exception rolls back the whole transaction."""
    previous_identity = session.identity
    await session.set_identity(replace(previous_identity, role=DatabaseRole.SYSTEM))
    try:
        yield
    except Exception:
        await session.rollback()
        raise
    finally:
        await session.set_identity(previous_identity)


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings, *, is_autocommit: bool = False) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(settings.database_url),
        # Connections start as the guest role, so a request with no identity has no private access.
        connect_args={"options": f"-c role={DatabaseRole.GUEST} -c timezone=UTC"},
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        isolation_level="AUTOCOMMIT" if is_autocommit else "READ COMMITTED",
        skip_autocommit_rollback=True,
        hide_parameters=True,
    )


def is_unique_violation(error: IntegrityError, constraint_name: str) -> bool:
    return isinstance(error.orig, UniqueViolation) and error.orig.diag.constraint_name == constraint_name
