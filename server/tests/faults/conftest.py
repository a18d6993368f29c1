import pytest

from kickstand.payments.attempts import RECONCILIATION_DELAY
from kickstand.payments.models import PaymentAttempt
from kickstand.worker import PERIODIC_JOBS
from tests.helpers import advance_time
from tests.orders.factories import create_unpaid_order


@pytest.fixture
async def order(rider, staff):
    return await create_unpaid_order(rider, staff)


@pytest.fixture
def run_worker(context, database):
    """Return a function that runs every job once, after the pending payment attempts have become stale."""
    context.settings.celery_broker_url = "memory://"

    async def run_jobs():
        advance_time(database, PaymentAttempt, RECONCILIATION_DELAY)
        for job in PERIODIC_JOBS.values():
            await job.run(context)

    return run_jobs


@pytest.fixture
def list_provider_operations(providers):
    return lambda: sorted(payment.operation for payment in providers.payments.list_succeeded_payments())
