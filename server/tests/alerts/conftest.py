import pytest

from kickstand.alerts.tasks import send_vehicle_alerts
from kickstand.notifications.outbox import send_outbox_emails
from tests.helpers import read_json


@pytest.fixture
def fetch_alerts(context):
    """Return a function that runs the job, then reads a user's alerts from the inbox, oldest first."""

    async def run_job_and_read_inbox(user):
        await send_vehicle_alerts(context)
        notifications = read_json(await user.get("/notifications"))["items"]
        return [notification for notification in reversed(notifications) if notification["target_type"] != "order"]

    return run_job_and_read_inbox


@pytest.fixture
def receive_email(context, mail_sink):
    async def run_jobs_and_read_email():
        await send_vehicle_alerts(context)
        await send_outbox_emails(context)
        [email] = mail_sink.messages
        return email

    return run_jobs_and_read_email
