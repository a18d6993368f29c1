"""Create orders and their events."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

from migrations.helpers import STAFF, USER, build_enum_column, build_record_columns, enable_row_security, grant_rows

revision = "0008"
down_revision = "0007"

STATUSES = [
    "pending_payment",
    "paid",
    "paperwork",
    "scheduled",
    "delivered",
    "refund_requested",
    "refunded",
    "cancelled",
]
EVENT_KINDS = [
    "placed",
    "deposit_paid",
    "covered_by_trade",
    "financing_selected",
    "financing_approved",
    "financing_declined",
    "payment_received",
    "late_payment_received",
    "balance_overdue",
    "balance_extended",
    "paperwork_started",
    "document_attached",
    "document_removed",
    "delivery_scheduled",
    "delivered",
    "title_sent",
    "title_received",
    "expired",
    "cancelled",
    "trade_failed_inspection",
    "refund_requested",
    "refund_withdrawn",
    "refund_rejected",
    "shortfall_received",
    "refunded",
    "refund_sent",
]
AMOUNT_COLUMNS = [
    "price_cents",
    "trade_credit_cents",
    "negative_equity_cents",
    "excess_payout_cents",
    "fees_cents",
    "delivery_cents",
    "due_cents",
    "deposit_cents",
]

IS_ACTIVE = sa.text("status NOT IN ('cancelled', 'refunded')")
IS_OPEN = sa.text("(is_refund_due OR status = 'refund_requested' OR title_received_at IS NULL AND closed_at IS NULL)")
IS_FIRST_RESERVATION = sa.text("status = 'pending_payment' AND payment_extended_at IS NULL")


def upgrade() -> None:
    create_orders()
    create_order_events()


def create_orders() -> None:
    op.create_table(
        "orders",
        *build_record_columns(),
        sa.Column("number", sa.Integer, sa.Identity(start=10_001), nullable=False, unique=True),
        sa.Column("idempotency_key", sa.String, nullable=False),
        sa.Column("buyer_id", sa.Uuid, sa.ForeignKey("profiles.id"), nullable=False),
        sa.Column("vehicle_id", sa.Uuid, sa.ForeignKey("vehicles.id"), nullable=False),
        sa.Column("vehicle", JSONB, nullable=False),
        sa.Column("trade_offer_id", sa.Uuid),
        sa.Column("finance_quote_id", sa.Uuid, sa.ForeignKey("lender_quotes.id")),
        sa.Column("address", JSONB),
        *(sa.Column(name, sa.Integer, nullable=False) for name in AMOUNT_COLUMNS),
        build_enum_column("status", STATUSES),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer, nullable=False),
        sa.Column("payment_ref", sa.String),
        sa.Column("payment_due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("payment_extended_at", sa.DateTime(timezone=True)),
        sa.Column("balance_due_at", sa.DateTime(timezone=True)),
        sa.Column("is_balance_reminder_sent", sa.Boolean, nullable=False),
        sa.Column("documents", JSONB, nullable=False),
        sa.Column("delivery_date", sa.Date),
        sa.Column("delivered_at", sa.DateTime(timezone=True)),
        sa.Column("delivery_reading", sa.Integer),
        sa.Column("refund_reading", sa.Integer),
        sa.Column("title_sent_at", sa.DateTime(timezone=True)),
        sa.Column("title_received_at", sa.DateTime(timezone=True)),
        sa.Column("closed_at", sa.DateTime(timezone=True)),
        sa.Column("is_refund_due", sa.Boolean, nullable=False),
        sa.CheckConstraint("due_cents = price_cents - trade_credit_cents + negative_equity_cents", name="due_cents"),
        sa.CheckConstraint("fees_cents = 0 AND delivery_cents = 0", name="no_fees"),
        sa.ForeignKeyConstraint(["trade_offer_id", "buyer_id"], ["offer_requests.id", "offer_requests.user_id"]),
        sa.UniqueConstraint("buyer_id", "idempotency_key"),
        sa.Index("uq_orders_active_vehicle_id", "vehicle_id", unique=True, postgresql_where=IS_ACTIVE),
        sa.Index("uq_orders_active_trade_offer_id", "trade_offer_id", unique=True, postgresql_where=IS_ACTIVE),
        sa.Index("uq_orders_unpaid_buyer_id", "buyer_id", unique=True, postgresql_where=IS_FIRST_RESERVATION),
        sa.Index(None, "buyer_id", "created_at", "id"),
        sa.Index(None, "status", "created_at", "id"),
        sa.Index(None, "created_at"),
        sa.Index(None, "vehicle_id"),
        sa.Index(None, "created_at", "id", postgresql_where=IS_OPEN),
        sa.Index(None, "finance_quote_id", postgresql_where=sa.text("finance_quote_id IS NOT NULL")),
        sa.Index(None, "payment_due_at", postgresql_where=sa.text("status = 'pending_payment'")),
        sa.Index(None, "balance_due_at", postgresql_where=sa.text("balance_due_at IS NOT NULL")),
        sa.Index(None, "status_changed_at", postgresql_where=sa.text("is_refund_due")),
    )
    enable_row_security("orders", system_privileges="SELECT, INSERT, UPDATE")
    grant_rows("orders", [USER], ["SELECT"], where="buyer_id = get_current_user_id()")
    grant_rows("orders", [STAFF], ["SELECT"])


def create_order_events() -> None:
    op.create_table(
        "order_events",
        *build_record_columns(),
        sa.Column("order_id", sa.Uuid, sa.ForeignKey("orders.id"), nullable=False, index=True),
        sa.Column("actor_id", sa.Uuid, sa.ForeignKey("profiles.id")),
        build_enum_column("kind", EVENT_KINDS),
        sa.Column("amount_cents", sa.Integer),
        sa.Column("note", sa.String, nullable=False),
    )
    # Only the note can change, so that deleting an account can clear it.
    enable_row_security("order_events", system_privileges="SELECT, INSERT, UPDATE (note)")
    grant_rows("order_events", [USER, STAFF], ["SELECT"], where="EXISTS (SELECT FROM orders WHERE id = order_id)")
