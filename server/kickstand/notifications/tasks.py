from datetime import timedelta

from kickstand.core.context import PeriodicJob
from kickstand.notifications.outbox import send_outbox_emails

PERIODIC_JOBS = [PeriodicJob(send_outbox_emails, timedelta(seconds=10))]
