from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Identity, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from kickstand.core.models import Record, build_enum_type, get_current_time


class OrderStatus(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    PAID = "paid"
    PAPERWORK = "paperwork"
    SCHEDULED = "scheduled"
    DELIVERED = "delivered"
    REFUND_REQUESTED = "refund_requested"
    REFUNDED = "refunded"
    CANCELLED = "cancelled"


class OrderEventKind(StrEnum):
    PLACED = "placed"
    DEPOSIT_PAID = "deposit_paid"
    COVERED_BY_TRADE = "covered_by_trade"
    FINANCING_SELECTED = "financing_selected"
    FINANCING_APPROVED = "financing_approved"
    FINANCING_DECLINED = "financing_declined"
    PAYMENT_RECEIVED = "payment_received"
    LATE_PAYMENT_RECEIVED = "late_payment_received"
    BALANCE_OVERDUE = "balance_overdue"
    BALANCE_EXTENDED = "balance_extended"
    PAPERWORK_STARTED = "paperwork_started"
    DOCUMENT_ATTACHED = "document_attached"
    DOCUMENT_REMOVED = "document_removed"
    DELIVERY_SCHEDULED = "delivery_scheduled"
    DELIVERED = "delivered"
    TITLE_SENT = "title_sent"
    TITLE_RECEIVED = "title_received"
    EXPIRED = "expired"
    CANCELLED = "cancelled"
    TRADE_FAILED_INSPECTION = "trade_failed_inspection"
    REFUND_REQUESTED = "refund_requested"
    REFUND_WITHDRAWN = "refund_withdrawn"
    REFUND_REJECTED = "refund_rejected"
    SHORTFALL_RECEIVED = "shortfall_received"
    REFUNDED = "refunded"
    REFUND_SENT = "refund_sent"


IS_ACTIVE = text("status NOT IN ('cancelled', 'refunded')")
IS_UNPAID = text("status = 'pending_payment'")
# Money, the vehicle or its title is outstanding.
IS_OPEN = text("(is_refund_due OR status = 'refund_requested' OR title_received_at IS NULL AND closed_at IS NULL)")


class Order(Record, table=True):
    __tablename__ = "orders"
    __table_args__ = (
        ForeignKeyConstraint(["trade_offer_id", "buyer_id"], ["offer_requests.id", "offer_requests.user_id"]),
        UniqueConstraint("buyer_id", "idempotency_key"),
        Index("uq_orders_active_vehicle_id", "vehicle_id", unique=True, postgresql_where=IS_ACTIVE),
        Index("uq_orders_active_trade_offer_id", "trade_offer_id", unique=True, postgresql_where=IS_ACTIVE),
        # A lender's decline makes an order unpaid again, whatever other order the buyer has.
        Index(
            "uq_orders_unpaid_buyer_id",
            "buyer_id",
            unique=True,
            postgresql_where=text("status = 'pending_payment' AND payment_extended_at IS NULL"),
        ),
        Index(None, "buyer_id", "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "created_at"),
        Index(None, "vehicle_id"),
        Index(None, "created_at", "id", postgresql_where=IS_OPEN),
        Index(None, "finance_quote_id", postgresql_where=text("finance_quote_id IS NOT NULL")),
        Index(None, "payment_due_at", postgresql_where=IS_UNPAID),
        Index(None, "balance_due_at", postgresql_where=text("balance_due_at IS NOT NULL")),
        Index(None, "status_changed_at", postgresql_where=text("is_refund_due")),
        Index(
            "ix_orders_funded_loans",
            "number",
            postgresql_where=text("finance_quote_id IS NOT NULL AND balance_due_at IS NULL AND status <> 'cancelled'"),
        ),
        Index(
            "ix_orders_cancelled_loans",
            "number",
            postgresql_where=text("finance_quote_id IS NOT NULL AND status = 'cancelled'"),
        ),
        Index(
            "ix_orders_unreminded_balances",
            "balance_due_at",
            postgresql_where=text("balance_due_at IS NOT NULL AND NOT is_balance_reminder_sent"),
        ),
    )

    number: int = Field(default=None, unique=True, sa_column_args=[Identity(start=10_001)])
    idempotency_key: str
    buyer_id: UUID = Field(foreign_key="profiles.id")
    vehicle_id: UUID = Field(foreign_key="vehicles.id")
    # The vehicle as it was sold. Its listing can change or be withdrawn after a cancellation or a refund.
    vehicle: dict[str, Any] = Field(sa_type=JSONB)
    trade_offer_id: UUID | None
    finance_quote_id: UUID | None = Field(default=None, foreign_key="lender_quotes.id")
    # Null once the buyer's account is deleted.
    address: dict[str, str] | None = Field(sa_type=JSONB(none_as_null=True))

    price_cents: int
    trade_credit_cents: int
    negative_equity_cents: int
    excess_payout_cents: int
    fees_cents: int
    delivery_cents: int
    due_cents: int
    deposit_cents: int

    status: OrderStatus = Field(default=OrderStatus.PENDING_PAYMENT, sa_type=build_enum_type(OrderStatus))
    status_changed_at: datetime = Field(default_factory=get_current_time)
    # The number of events since the order was placed.
    version: int = 0

    payment_ref: str | None = None
    payment_due_at: datetime
    payment_extended_at: datetime | None = None
    # Null while no balance is expected.
    balance_due_at: datetime | None = None
    is_balance_reminder_sent: bool = False

    documents: list[dict[str, str]] = Field(default_factory=list, sa_type=JSONB)
    delivery_date: date | None = None
    delivered_at: datetime | None = None
    # Readings are miles, or engine hours for a vehicle without an odometer.
    delivery_reading: int | None = None
    refund_reading: int | None = None
    title_sent_at: datetime | None = None
    title_received_at: datetime | None = None

    # When the order was cancelled or refunded.
    closed_at: datetime | None = None
    is_refund_due: bool = False


class OrderEvent(Record, table=True):
    """One change to an order. `actor_id` is null for a deadline or a job."""

    __tablename__ = "order_events"

    order_id: UUID = Field(foreign_key="orders.id", index=True)
    actor_id: UUID | None = Field(foreign_key="profiles.id")
    kind: OrderEventKind = Field(sa_type=build_enum_type(OrderEventKind))
    amount_cents: int | None
    note: str
