from datetime import timedelta
from uuid import UUID

from sqlmodel import select

from kickstand.account_management.deletion import attempt_deletion
from kickstand.account_management.models import DeletionRequest
from kickstand.account_management.outstanding import list_outstanding_items
from kickstand.auth.models import Profile
from kickstand.core.context import AppContext, PeriodicJob, isolate_failure
from kickstand.core.mail import send_mail


async def complete_account_deletions(context: AppContext) -> None:
    async with context.open_system_session() as session:
        user_ids = (await session.exec(select(DeletionRequest.user_id))).all()
    for user_id in user_ids:
        with isolate_failure(user_id):
            await _complete_account_deletion(context, user_id)


async def _complete_account_deletion(context: AppContext, user_id: UUID) -> None:
    statement = (
        select(Profile.email)
        .join(DeletionRequest)
        .where(DeletionRequest.user_id == user_id)
        .with_for_update(of=DeletionRequest, skip_locked=True)
    )
    async with context.open_system_session() as session:
        email = (await session.exec(statement)).first()
        # attempt_deletion cancels unpaid orders and unaccepted offers, so it runs only once nothing is outstanding.
        if email is None or await list_outstanding_items(session, context.settings, user_id):
            return
        if not await attempt_deletion(session, context, user_id):
            return
    # The outbox cannot carry this email, because the address is no longer stored.
    await send_mail(
        context.settings,
        recipient=email,
        subject="Your Kickstand account is deleted",
        body="Your last order or offer is finished, so we deleted your account as you asked.",
    )


PERIODIC_JOBS = [PeriodicJob(complete_account_deletions, timedelta(minutes=10))]
