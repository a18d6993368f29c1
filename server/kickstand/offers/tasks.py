from datetime import timedelta

from kickstand.core.context import AppContext, PeriodicJob, isolate_failure
from kickstand.offers.closing import expire_overdue_offers
from kickstand.offers.payouts import apply_deposit_result, list_due_deposits, send_due_deposit
from kickstand.payments.attempts import fetch_attempt_result, list_stale_attempts
from kickstand.payments.models import PaymentKind


async def expire_offers(context: AppContext) -> None:
    async with context.open_system_session() as session:
        await expire_overdue_offers(session, context.settings)


async def send_due_payouts(context: AppContext) -> None:
    async with context.open_system_session() as session:
        deposits = await list_due_deposits(session, context.settings)
    for deposit in deposits:
        with isolate_failure(deposit.offer_id):
            await send_due_deposit(context, deposit.offer_id)


async def reconcile_payouts(context: AppContext) -> None:
    async with context.open_system_session() as session:
        attempts = await list_stale_attempts(session, [PaymentKind.PAYOUT])
    for attempt in attempts:
        with isolate_failure(attempt.subject_id):
            await apply_deposit_result(
                context, attempt, await fetch_attempt_result(context.providers.payments, attempt)
            )


PERIODIC_JOBS = [
    PeriodicJob(expire_offers, timedelta(minutes=1)),
    PeriodicJob(send_due_payouts, timedelta(minutes=1)),
    PeriodicJob(reconcile_payouts, timedelta(minutes=1)),
]
