"""Create the ledger and payment attempts."""

from typing import Any

import sqlalchemy as sa
from alembic import op

from migrations.helpers import STAFF, USER, build_enum_column, build_record_columns, enable_row_security, grant_rows

revision = "0005"
down_revision = "0004"

PAYMENT_KINDS = [
    "card_deposit",
    "bank_transfer",
    "lender_funding",
    "shortfall",
    "card_refund",
    "transfer_refund",
    "lender_refund",
    "shortfall_refund",
    "payout",
    "lien_payoff",
]


def upgrade() -> None:
    op.create_table(
        "ledger_entries",
        *build_payment_schema(),
        sa.UniqueConstraint("subject_id", "kind", "idempotency_key"),
        sa.Index(None, "created_at", "id"),
    )
    enable_row_security("ledger_entries", system_privileges="SELECT, INSERT")

    op.create_table(
        "payment_attempts",
        *build_payment_schema(),
        build_enum_column("status", ["succeeded", "declined", "not_received", "pending"]),
        sa.Column("resolved_at", sa.DateTime(timezone=True)),
        sa.Index(None, "subject_id"),
        sa.Index(
            "uq_payment_attempts_idempotency_key",
            "subject_id",
            "kind",
            "idempotency_key",
            unique=True,
            postgresql_where=sa.text("status IN ('pending', 'succeeded')"),
        ),
        sa.Index(
            "uq_payment_attempts_pending",
            "subject_id",
            "kind",
            unique=True,
            postgresql_where=sa.text("status = 'pending'"),
        ),
    )
    enable_row_security("payment_attempts", system_privileges="SELECT, INSERT, UPDATE")

    for table in ["ledger_entries", "payment_attempts"]:
        grant_rows(table, [USER], ["SELECT"], where="user_id = get_current_user_id()")
        grant_rows(table, [STAFF], ["SELECT"])


def build_payment_schema() -> list[Any]:
    return [
        *build_record_columns(),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("profiles.id"), nullable=False, index=True),
        sa.Column("subject_id", sa.Uuid, nullable=False),
        build_enum_column("kind", PAYMENT_KINDS),
        sa.Column("amount_cents", sa.Integer, nullable=False),
        sa.Column("idempotency_key", sa.String, nullable=False),
        sa.Column("payment_ref", sa.String),
        sa.CheckConstraint("amount_cents > 0", name="amount_cents"),
    ]
