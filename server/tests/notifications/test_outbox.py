import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from kickstand.notifications.models import OutboxEmail
from kickstand.notifications.outbox import BATCH_SIZE, MAX_ATTEMPTS, send_outbox_emails
from tests.helpers import advance_time
from tests.notifications.factories import create_notification


@pytest.fixture
def fail_delivery(context, mail_sink, monkeypatch):
    """Return a function that runs the job once against an SMTP server that refuses every message."""

    async def refuse_message(*_):
        return "451 Try again later"

    async def run_job():
        with monkeypatch.context() as patch:
            patch.setattr(mail_sink, "handle_DATA", refuse_message)
            await send_outbox_emails(context)

    return run_job


async def test_notification_is_emailed(context, rider, mail_sink):
    await create_notification(context, rider, "Your offer is ready", body="We can pay $4,000.")

    await send_outbox_emails(context)

    [message] = mail_sink.messages
    assert (message["To"], message["Subject"]) == ("rider@example.com", "Your offer is ready")
    assert "We can pay $4,000." in message.get_content()


async def test_line_break_in_title_adds_no_header(context, rider, mail_sink):
    await create_notification(context, rider, "Offer\r\nBcc: other@example.com")

    await send_outbox_emails(context)

    assert mail_sink.messages[0]["Subject"] == "Offer Bcc: other@example.com"


async def test_delivered_email_is_not_sent_again(database, context, rider, mail_sink):
    await create_notification(context, rider)
    await send_outbox_emails(context)
    advance_time(database, OutboxEmail, timedelta(days=1))

    await send_outbox_emails(context)

    assert len(mail_sink.messages) == 1


async def test_concurrent_runs_send_each_email_once(context, rider, mail_sink):
    titles = [f"Title {index:02d}" for index in range(BATCH_SIZE * 2 + 1)]
    for title in titles:
        await create_notification(context, rider, title)

    await asyncio.gather(send_outbox_emails(context), send_outbox_emails(context))

    assert sorted(message["Subject"] for message in mail_sink.messages) == titles


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(100, 0), (120, 1)])
async def test_retry_delay_doubles(database, context, rider, mail_sink, fail_delivery, elapsed_seconds, expected_count):
    await create_notification(context, rider)
    await fail_delivery()
    advance_time(database, OutboxEmail, timedelta(seconds=60))
    await fail_delivery()
    advance_time(database, OutboxEmail, timedelta(seconds=elapsed_seconds))

    await send_outbox_emails(context)

    assert len(mail_sink.messages) == expected_count


async def test_email_is_dropped_after_the_last_attempt(database, context, rider, fail_delivery):
    await create_notification(context, rider)
    database.execute(update(OutboxEmail).values(attempt_count=MAX_ATTEMPTS - 1))

    await fail_delivery()

    assert database.scalar(select(func.count()).select_from(OutboxEmail)) == 0
