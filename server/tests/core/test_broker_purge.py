import pytest
from kombu import Connection
from sqlalchemy import text

from kickstand.core.tasks import purge_consumed_broker_messages

# Kombu's models use a loader strategy that SQLAlchemy 2.1 deprecates.
pytestmark = pytest.mark.filterwarnings("ignore:The ``noload`` loader strategy")


@pytest.fixture
def broker_queue(database, settings):
    with Connection(settings.celery_broker_url) as connection, connection.SimpleQueue("jobs", no_ack=True) as queue:
        yield queue
        queue.channel.session.close()
        engine, _ = queue.channel._engines.pop(connection.hostname)
        engine.dispose()
    database.execute(text("DROP TABLE kombu_message, kombu_queue"))


async def test_purge_deletes_only_consumed_messages(database, context, broker_queue):
    broker_queue.put("consumed")
    broker_queue.put("pending")
    broker_queue.get_nowait()

    await purge_consumed_broker_messages(context)

    assert database.scalars(text("SELECT visible FROM kombu_message")).all() == [True]


async def test_purge_skips_other_brokers(database, context, settings, broker_queue):
    broker_queue.put("consumed")
    broker_queue.get_nowait()
    settings.celery_broker_url = "memory://"

    await purge_consumed_broker_messages(context)

    assert database.scalars(text("SELECT visible FROM kombu_message")).all() == [False]
