"""The append-only record of money that has moved. Every balance is a sum of its entries."""

from collections import Counter
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from kickstand.core.database import DatabaseSession, use_system_role
from kickstand.payments.models import INCOMING_KINDS, LedgerEntry, PaymentKind


async def append_ledger_entry(session: DatabaseSession, entry: LedgerEntry) -> bool:
    """Return False, and write nothing, if an entry has the same `subject_id`, `kind` and `idempotency_key`."""
    statement = insert(LedgerEntry).values(entry.model_dump()).on_conflict_do_nothing().returning(col(LedgerEntry.id))
    async with use_system_role(session):
        return await session.scalar(statement) is not None


async def list_ledger_entries(session: DatabaseSession, subject_id: UUID) -> Sequence[LedgerEntry]:
    statement = select(LedgerEntry).where(LedgerEntry.subject_id == subject_id).order_by(col(LedgerEntry.created_at))
    return (await session.exec(statement)).all()


def sum_by_kind(entries: Iterable[LedgerEntry]) -> Counter[PaymentKind]:
    totals: Counter[PaymentKind] = Counter()
    for entry in entries:
        totals[entry.kind] += entry.amount_cents
    return totals


def calculate_net_received_cents(entries: Iterable[LedgerEntry]) -> int:
    return sum(entry.amount_cents if entry.kind in INCOMING_KINDS else -entry.amount_cents for entry in entries)
