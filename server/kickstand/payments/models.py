from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from kickstand.core.models import Record, build_enum_type
from kickstand.core.payment_provider import PaymentStatus


class PaymentKind(StrEnum):
    CARD_DEPOSIT = "card_deposit"
    BANK_TRANSFER = "bank_transfer"
    LENDER_FUNDING = "lender_funding"
    SHORTFALL = "shortfall"

    CARD_REFUND = "card_refund"
    TRANSFER_REFUND = "transfer_refund"
    LENDER_REFUND = "lender_refund"
    SHORTFALL_REFUND = "shortfall_refund"
    PAYOUT = "payout"
    LIEN_PAYOFF = "lien_payoff"


# The operator receives these kinds and sends the others.
INCOMING_KINDS = {
    PaymentKind.CARD_DEPOSIT,
    PaymentKind.BANK_TRANSFER,
    PaymentKind.LENDER_FUNDING,
    PaymentKind.SHORTFALL,
}

IS_PENDING = text("status = 'pending'")


class Payment(Record):
    """`subject_id` is the id of an order or an offer. `amount_cents` is positive; `kind` gives the direction."""

    user_id: UUID = Field(foreign_key="profiles.id", index=True)
    subject_id: UUID
    kind: PaymentKind = Field(sa_type=build_enum_type(PaymentKind))
    amount_cents: int
    idempotency_key: str
    payment_ref: str | None = None


class LedgerEntry(Payment, table=True):
    """Money that has moved. No role may update or delete an entry."""

    __tablename__ = "ledger_entries"
    __table_args__ = (UniqueConstraint("subject_id", "kind", "idempotency_key"), Index(None, "created_at", "id"))


class PaymentAttempt(Payment, table=True):
    """One call to the payment provider, which receives `id` as its idempotency key."""

    __tablename__ = "payment_attempts"
    __table_args__ = (
        Index(None, "subject_id"),
        Index(
            "uq_payment_attempts_idempotency_key",
            "subject_id",
            "kind",
            "idempotency_key",
            unique=True,
            postgresql_where=text("status IN ('pending', 'succeeded')"),
        ),
        Index("uq_payment_attempts_pending", "subject_id", "kind", unique=True, postgresql_where=IS_PENDING),
    )

    status: PaymentStatus = Field(default=PaymentStatus.PENDING, sa_type=build_enum_type(PaymentStatus))
    resolved_at: datetime | None = None

    @property
    def has_failed(self) -> bool:
        """A failed attempt moved no money, so a retry may reuse its idempotency key."""
        return self.status in {PaymentStatus.DECLINED, PaymentStatus.NOT_RECEIVED}
