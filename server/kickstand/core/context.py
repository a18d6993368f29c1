import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from obstore.store import LocalStore, ObjectStore, from_url
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from kickstand.core.database import POOL_TIMEOUT_SECONDS, SYSTEM_IDENTITY, DatabaseSession, create_database_engine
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
    public_semaphore: asyncio.Semaphore
    media_store: ObjectStore

    @asynccontextmanager
    async def open_public_connection(self) -> AsyncIterator[AsyncConnection]:
        """Serve callers in arrival order. The pool alone lets a new caller overtake those that wait."""
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                await self.public_semaphore.acquire()
        except TimeoutError:
            raise PoolTimeoutError(f"no public connection was free within {POOL_TIMEOUT_SECONDS} s") from None
        try:
            async with self.public_engine.connect() as connection:
                yield connection
        finally:
            self.public_semaphore.release()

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
    public_semaphore = asyncio.Semaphore(settings.database_pool_size)
    is_local = settings.media_url.startswith("file:")
    media_store = LocalStore.from_url(settings.media_url, mkdir=True) if is_local else from_url(settings.media_url)
    try:
        yield AppContext(settings, providers, engine, public_engine, public_semaphore, media_store)
    finally:
        await engine.dispose()
        await public_engine.dispose()
