from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from dev.fake_payment_provider import PaymentBehavior
from kickstand.core.database import DatabaseRole
from kickstand.core.errors import ConflictError
from kickstand.core.payment_provider import PaymentResult, PaymentStatus
from kickstand.payments.attempts import (
    RECONCILIATION_DELAY,
    call_provider,
    create_attempt,
    fetch_attempt_result,
    list_stale_attempts,
    resolve_attempt,
)
from kickstand.payments.ledger import list_ledger_entries
from kickstand.payments.models import PaymentAttempt, PaymentKind
from tests.helpers import advance_time, use_database_role

SUCCESS = PaymentResult(PaymentStatus.SUCCEEDED, "payout_1")


@pytest.fixture
async def session(context):
    async with context.open_system_session() as session:
        yield session


@pytest.fixture
async def attempt(session, rider):
    attempt = build_payout_attempt(rider.user_id, uuid4())
    await create_attempt(session, attempt)
    await session.commit()
    return await session.get_one(PaymentAttempt, attempt.id)


def build_payout_attempt(user_id, subject_id):
    return PaymentAttempt(
        user_id=user_id,
        subject_id=subject_id,
        kind=PaymentKind.PAYOUT,
        amount_cents=80_000,
        idempotency_key=uuid4().hex,
    )


async def send_payout(providers, attempt):
    return await call_provider(
        providers.payments.send_payout(idempotency_key=str(attempt.id), amount_cents=80_000, bank_token="bank_1")
    )


async def test_subject_has_one_pending_attempt(session, attempt):
    with pytest.raises(ConflictError):
        await create_attempt(session, build_payout_attempt(attempt.user_id, attempt.subject_id))


async def test_attempt_resolved_twice_has_one_ledger_entry(session, attempt):
    results = [await resolve_attempt(session, attempt, SUCCESS), await resolve_attempt(session, attempt, SUCCESS)]

    assert results == [True, False]
    assert [entry.amount_cents for entry in await list_ledger_entries(session, attempt.subject_id)] == [80_000]


async def test_declined_attempt_has_no_ledger_entry(session, attempt):
    await resolve_attempt(session, attempt, PaymentResult(PaymentStatus.DECLINED))

    assert await list_ledger_entries(session, attempt.subject_id) == []


@pytest.mark.parametrize(
    ("behavior", "call_status", "reconciled_status"),
    [
        (PaymentBehavior.NORMAL, PaymentStatus.SUCCEEDED, PaymentStatus.SUCCEEDED),
        (PaymentBehavior.REFUSING, PaymentStatus.DECLINED, PaymentStatus.DECLINED),
        (PaymentBehavior.UNREACHABLE, PaymentStatus.NOT_RECEIVED, PaymentStatus.PENDING),
        (PaymentBehavior.TIMEOUT_BEFORE_PAYMENT, PaymentStatus.PENDING, PaymentStatus.NOT_RECEIVED),
        (PaymentBehavior.TIMEOUT_AFTER_PAYMENT, PaymentStatus.PENDING, PaymentStatus.SUCCEEDED),
    ],
)
async def test_provider_behavior_maps_to_a_status(providers, attempt, behavior, call_status, reconciled_status):
    providers.payments.set_behavior(behavior)

    assert (await send_payout(providers, attempt)).status == call_status
    assert (await fetch_attempt_result(providers.payments, attempt)).status == reconciled_status


async def test_attempt_is_stale_only_after_the_reconciliation_delay(session, database, attempt):
    assert await list_stale_attempts(session, [PaymentKind.PAYOUT]) == []

    advance_time(database, PaymentAttempt, RECONCILIATION_DELAY)

    assert await list_stale_attempts(session, [PaymentKind.PAYOUT]) == [attempt]


@pytest.mark.parametrize("role", list(DatabaseRole))
@pytest.mark.parametrize("statement", ["UPDATE ledger_entries SET amount_cents = 1", "DELETE FROM ledger_entries"])
def test_no_role_can_change_the_ledger(database, role, statement):
    with use_database_role(database, role), pytest.raises(ProgrammingError, match="permission denied"):
        database.execute(text(statement))
