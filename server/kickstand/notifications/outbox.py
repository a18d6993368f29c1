"""Delivery of queued email, at least once, with exponential backoff."""

import asyncio
import logging
from datetime import timedelta

from sqlmodel import col, delete, select

from kickstand.auth.models import Profile
from kickstand.core.context import AppContext
from kickstand.core.errors import UnavailableError
from kickstand.core.mail import send_mail
from kickstand.core.models import get_current_time
from kickstand.notifications.models import OutboxEmail

BATCH_SIZE = 10
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPTS = 12
EMAIL_FOOTER = "Open the Kickstand app for the details."

logger = logging.getLogger(__name__)


async def send_outbox_emails(context: AppContext) -> None:
    while batch := await _claim_due_emails(context):
        results = await asyncio.gather(*(_deliver_email(context, email, recipient) for email, recipient in batch))
        if not any(results):
            # The SMTP server is failing, and a timeout for each remaining email would delay the other jobs.
            return


async def _claim_due_emails(context: AppContext) -> list[tuple[OutboxEmail, str]]:
    """Schedule the retry before the attempt, so a concurrent run skips the email and a crash does not lose it."""
    now = get_current_time()
    statement = (
        select(OutboxEmail, Profile.email)
        .join(Profile)
        .where(OutboxEmail.next_attempt_at <= now)
        .order_by(col(OutboxEmail.next_attempt_at))
        .limit(BATCH_SIZE)
        .with_for_update(of=OutboxEmail, skip_locked=True)
    )
    async with context.open_system_session() as session:
        batch = list(await session.exec(statement))
        for email, _ in batch:
            email.next_attempt_at = now + FIRST_RETRY_DELAY * 2**email.attempt_count
            email.attempt_count += 1
    return batch


async def _deliver_email(context: AppContext, email: OutboxEmail, recipient: str) -> bool:
    """Return whether the SMTP server accepted `email`."""
    body = f"{email.body}\n\n{EMAIL_FOOTER}"
    if email.unsubscribe_url:
        body += f"\n\nTurn off this alert: {email.unsubscribe_url}"
    try:
        await send_mail(
            context.settings,
            recipient=recipient,
            subject=email.subject,
            body=body,
            unsubscribe_url=email.unsubscribe_url,
        )
    except UnavailableError as error:
        logger.warning("email_id=%s failed attempt %d of %d: %s", email.id, email.attempt_count, MAX_ATTEMPTS, error)
        if email.attempt_count >= MAX_ATTEMPTS:
            await _delete_email(context, email)
        return False
    await _delete_email(context, email)
    return True


async def _delete_email(context: AppContext, email: OutboxEmail) -> None:
    async with context.open_system_session() as session:
        await session.exec(delete(OutboxEmail).where(col(OutboxEmail.id) == email.id))
