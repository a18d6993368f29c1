import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from obstore.store import LocalStore, ObjectStore, from_url
from sqlalchemy.ext.asyncio import AsyncEngine

from kickstand.core.database import SYSTEM_IDENTITY, DatabaseSession, create_database_engine
from kickstand.core.guest_pool import GuestPool, open_guest_pool
from kickstand.core.providers import Providers
from kickstand.core.settings import Settings

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class AppContext:
    """The configuration and connections that a request or a job works with."""

    settings: Settings
    providers: Providers
    engine: AsyncEngine
    public_engine: AsyncEngine
    """Autocommit connections that stay in the guest role, in a pool that slow writes cannot exhaust."""
    guest_pool: GuestPool
    media_store: ObjectStore

    @asynccontextmanager
    async def open_system_session(self) -> AsyncIterator[DatabaseSession]:
        """Open a session for a job, which commits unless the block raises."""
        async with DatabaseSession(self.engine, SYSTEM_IDENTITY) as session:
            yield session
            await session.commit()


@dataclass(frozen=True)
class PeriodicJob:
    """An idempotent function that the scheduler runs at `interval`."""

    run: Callable[[AppContext], Awaitable[None]]
    interval: timedelta

    @property
    def name(self) -> str:
        return self.run.__name__


@contextmanager
def isolate_failure(record_id: UUID) -> Iterator[None]:
    """Log an exception in a job's work on one record, so that the job goes on to the other records."""
    try:
        yield
    except Exception:
        logger.exception("job failed on record_id=%s; its next run retries the record", record_id)


@asynccontextmanager
async def open_context(settings: Settings, providers: Providers) -> AsyncIterator[AppContext]:
    engine = create_database_engine(settings)
    public_engine = create_database_engine(settings, is_autocommit=True)
    is_local = settings.media_url.startswith("file:")
    media_store = LocalStore.from_url(settings.media_url, mkdir=True) if is_local else from_url(settings.media_url)
    try:
        async with open_guest_pool(settings) as guest_pool:
            yield AppContext(settings, providers, engine, public_engine, guest_pool, media_store)
    finally:
        await engine.dispose()
        await public_engine.dispose()
