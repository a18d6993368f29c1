"""The append-only record of money that has moved. Every balance is a sum of its entries."""

from collections import Counter
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from kickstand.core.database import DatabaseSession, use_system_role
from kickstand.core.records import insert_unless_duplicate
from kickstand.payments.models import INCOMING_KINDS, LedgerEntry, PaymentKind

SELECT_ENTRIES = (
    select(LedgerEntry).where(LedgerEntry.subject_id == bindparam("subject_id")).order_by(col(LedgerEntry.created_at))
)


async def append_ledger_entry(session: DatabaseSession, entry: LedgerEntry) -> bool:
    """Return False, and write nothing, if an entry has the same `subject_id`, `kind` and `idempotency_key`."""
    async with use_system_role(session):
        return await insert_unless_duplicate(session, entry)


async def list_ledger_entries(session: DatabaseSession, subject_id: UUID) -> Sequence[LedgerEntry]:
    return (await session.exec(SELECT_ENTRIES, params={"subject_id": subject_id})).all()


def sum_by_kind(entries: Iterable[LedgerEntry]) -> Counter[PaymentKind]:
    totals: Counter[PaymentKind] = Counter()
    for entry in entries:
        totals[entry.kind] += entry.amount_cents
    return totals


def calculate_net_received_cents(entries: Iterable[LedgerEntry]) -> int:
    return sum(entry.amount_cents if entry.kind in INCOMING_KINDS else -entry.amount_cents for entry in entries)
