from datetime import timedelta

from sqlalchemy import NullPool, text
from sqlalchemy.ext.asyncio import create_async_engine

from kickstand.core.context import AppContext, PeriodicJob
from kickstand.core.database import parse_database_url

POSTGRESQL_BROKER_PREFIXES = ("sqla+postgresql", "sqlalchemy+postgresql")


async def purge_consumed_broker_messages(context: AppContext) -> None:
    """Celery's PostgreSQL broker marks a consumed message as invisible and never deletes it."""
    broker_url = context.settings.celery_broker_url
    if not broker_url.startswith(POSTGRESQL_BROKER_PREFIXES):
        return
    engine = create_async_engine(parse_database_url(broker_url), poolclass=NullPool)
    async with engine.begin() as connection:
        await connection.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


PERIODIC_JOBS = [PeriodicJob(purge_consumed_broker_messages, timedelta(minutes=10))]
