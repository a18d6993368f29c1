"""Provider calls that move money at most once.

The caller locks its order or offer, calls `create_attempt` and commits. It then awaits `call_provider` outside any
transaction, locks the row again and calls `resolve_attempt`. A job repeats those last steps, with
`fetch_attempt_result`, for each of `list_stale_attempts`.
"""

import asyncio
import logging
from collections.abc import Awaitable, Collection, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select, update

from kickstand.core.database import DatabaseSession, use_system_role
from kickstand.core.errors import ConflictError
from kickstand.core.models import get_current_time
from kickstand.core.payment_provider import (
    PAYMENT_TIMEOUT_SECONDS,
    PaymentProvider,
    PaymentProviderUnreachableError,
    PaymentResult,
    PaymentStatus,
)
from kickstand.core.records import insert_unless_duplicate
from kickstand.payments.ledger import append_ledger_entry
from kickstand.payments.models import IS_PENDING, LedgerEntry, PaymentAttempt, PaymentKind

logger = logging.getLogger(__name__)

# An attempt of this age has no call in flight, so the provider's answer about it is final.
RECONCILIATION_DELAY = timedelta(seconds=3 * PAYMENT_TIMEOUT_SECONDS)
RECONCILIATION_BATCH_SIZE = 100

SELECT_ATTEMPTS = (
    select(PaymentAttempt)
    .where(PaymentAttempt.subject_id == bindparam("subject_id"), PaymentAttempt.kind == bindparam("kind"))
    .order_by(col(PaymentAttempt.created_at))
    .execution_options(populate_existing=True)
)
UPDATE_PENDING_ATTEMPT = (
    update(PaymentAttempt)
    .where(col(PaymentAttempt.id) == bindparam("attempt_id"), IS_PENDING)
    .execution_options(dml_strategy="core_only")
)


async def create_attempt(session: DatabaseSession, attempt: PaymentAttempt) -> None:
    """Raise a conflict if the subject has a pending attempt of this kind, or a successful one with this key."""
    async with use_system_role(session):
        is_created = await insert_unless_duplicate(session, attempt)
    if not is_created:
        message = f"subject_id={attempt.subject_id} has a pending or duplicate attempt of kind '{attempt.kind}'"
        raise ConflictError("payment_in_progress", message)


async def call_provider(call: Awaitable[PaymentResult]) -> PaymentResult:
    """Await a provider call that moves money. The status is PENDING when its outcome is unknown."""
    try:
        return await asyncio.wait_for(call, PAYMENT_TIMEOUT_SECONDS)
    except PaymentProviderUnreachableError:
        return PaymentResult(PaymentStatus.NOT_RECEIVED)
    except Exception as error:
        # The exception's text can hold a card or account number.
        logger.warning("payment call failed with %s; its outcome is unknown", type(error).__name__)
        return PaymentResult(PaymentStatus.PENDING)


async def fetch_attempt_result(provider: PaymentProvider, attempt: PaymentAttempt) -> PaymentResult:
    try:
        return await asyncio.wait_for(provider.get_payment_status(str(attempt.id)), PAYMENT_TIMEOUT_SECONDS)
    except Exception as error:
        logger.warning("status query for attempt_id=%s failed with %s", attempt.id, type(error).__name__)
        return PaymentResult(PaymentStatus.PENDING)


async def resolve_attempt(session: DatabaseSession, attempt: PaymentAttempt, result: PaymentResult) -> bool:
    """Store a final result, with a ledger entry for a success. Return whether this call resolved the attempt."""
    if result.status == PaymentStatus.PENDING:
        return False
    values = {"status": result.status, "payment_ref": result.payment_ref, "resolved_at": get_current_time()}
    async with use_system_role(session):
        update_result = await session.exec(UPDATE_PENDING_ATTEMPT, params={"attempt_id": attempt.id, **values})
        is_resolved = update_result.rowcount == 1
        if is_resolved and result.status == PaymentStatus.SUCCEEDED:
            fields = attempt.model_dump(include={"user_id", "subject_id", "kind", "amount_cents", "idempotency_key"})
            await append_ledger_entry(session, LedgerEntry(**fields, payment_ref=result.payment_ref))
    return is_resolved


async def list_attempts(session: DatabaseSession, subject_id: UUID, kind: PaymentKind) -> Sequence[PaymentAttempt]:
    """Return the attempts of one order or offer, oldest first."""
    return (await session.exec(SELECT_ATTEMPTS, params={"subject_id": subject_id, "kind": kind})).all()


async def list_stale_attempts(session: DatabaseSession, kinds: Collection[PaymentKind]) -> Sequence[PaymentAttempt]:
    """Return the oldest pending attempts whose provider call has ended."""
    statement = (
        select(PaymentAttempt)
        .where(IS_PENDING, col(PaymentAttempt.kind).in_(kinds))
        .where(PaymentAttempt.created_at < get_current_time() - RECONCILIATION_DELAY)
        .order_by(col(PaymentAttempt.created_at))
        .limit(RECONCILIATION_BATCH_SIZE)
    )
    return (await session.exec(statement)).all()
