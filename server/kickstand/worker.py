"""The Celery worker and its schedule. Production runs `python -m kickstand.worker worker` and one `... beat`."""

import asyncio
import logging
import sys

from celery import Celery
from celery.signals import setup_logging

from kickstand.account_management import tasks as account_management_tasks
from kickstand.alerts import tasks as alerts_tasks
from kickstand.auth import tasks as auth_tasks
from kickstand.core import tasks as core_tasks
from kickstand.core.context import open_context
from kickstand.core.logs import configure_logging
from kickstand.core.providers import Providers, load_providers
from kickstand.core.settings import Settings
from kickstand.media import tasks as media_tasks
from kickstand.notifications import tasks as notifications_tasks
from kickstand.offers import tasks as offers_tasks
from kickstand.orders import tasks as orders_tasks

logger = logging.getLogger(__name__)

PERIODIC_JOBS = {
    job.name: job
    for job in [
        *core_tasks.PERIODIC_JOBS,
        *auth_tasks.PERIODIC_JOBS,
        *media_tasks.PERIODIC_JOBS,
        *notifications_tasks.PERIODIC_JOBS,
        *offers_tasks.PERIODIC_JOBS,
        *orders_tasks.PERIODIC_JOBS,
        *alerts_tasks.PERIODIC_JOBS,
        *account_management_tasks.PERIODIC_JOBS,
    ]
}


def create_celery_app(settings: Settings, providers: Providers) -> Celery:
    celery_app = Celery("kickstand", broker=settings.celery_broker_url)

    async def run_job_in_context(job_name: str) -> None:
        async with open_context(settings, providers) as context:
            await PERIODIC_JOBS[job_name].run(context)

    @celery_app.task(name="run_job", ignore_result=True, shared=False)
    def run_job(job_name: str) -> None:
        try:
            asyncio.run(run_job_in_context(job_name))
        except Exception:
            # Celery's own report would quote the exception's text, which can hold personal data.
            logger.exception("job_name=%s failed; the next scheduled run retries it", job_name)

    for job in PERIODIC_JOBS.values():
        # A run expires when the next is due, so a worker that was stopped finds no backlog.
        interval_seconds = job.interval.total_seconds()
        celery_app.add_periodic_task(interval_seconds, run_job.s(job.name), name=job.name, expires=interval_seconds)
    return celery_app


if __name__ == "__main__":
    production_settings = Settings()
    setup_logging.connect(lambda **_: configure_logging(production_settings.log_level), weak=False)
    create_celery_app(production_settings, load_providers(production_settings)).start(sys.argv[1:])
