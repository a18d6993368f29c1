"""Create offer requests, their status history and their payouts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

from migrations.helpers import (
    STAFF,
    USER,
    build_enum_column,
    build_record_columns,
    create_search_view,
    create_trigram_index,
    enable_row_security,
    grant_rows,
)

revision = "0007"
down_revision = "0006"

STATUSES = ["submitted", "offered", "accepted", "declined", "expired", "inspecting", "paid", "applied", "cancelled"]
IS_OPEN = sa.text("status IN ('submitted', 'offered', 'accepted', 'inspecting', 'applied') AND collected_at IS NULL")
IS_OWN = "user_id = get_current_user_id()"
IS_UNPRICED = "status = 'submitted' AND offer_cents IS NULL AND payout_ref IS NULL AND collected_at IS NULL"
IS_OF_VISIBLE_OFFER = "EXISTS (SELECT FROM offer_requests WHERE offer_requests.id = offer_id)"


def upgrade() -> None:
    create_offer_requests()
    create_offer_events()
    create_payouts()


def create_offer_requests() -> None:
    op.create_table(
        "offer_requests",
        *build_record_columns(),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("profiles.id"), nullable=False),
        build_enum_column("kind", ["sell", "trade"]),
        build_enum_column("status", STATUSES),
        sa.Column("vin", sa.String(17), nullable=False),
        build_enum_column("vin_format", ["standard", "older", "off_road_or_imported"]),
        build_enum_column("type", ["motorcycle", "atv", "utv", "snowmobile", "watercraft", "other"]),
        sa.Column("year", sa.Integer, nullable=False),
        sa.Column("make", sa.String, nullable=False),
        sa.Column("model", sa.String, nullable=False),
        sa.Column("mileage", sa.Integer),
        sa.Column("engine_hours", sa.Integer),
        sa.Column("condition", sa.Integer, nullable=False),
        sa.Column("photo_keys", ARRAY(sa.String), nullable=False),
        sa.Column("zip", sa.String, nullable=False),
        sa.Column("known_damage", ARRAY(sa.String), nullable=False),
        sa.Column("damage_notes", sa.String, nullable=False),
        sa.Column("has_lien", sa.Boolean, nullable=False),
        sa.Column("lienholder_name", sa.String),
        sa.Column("lien_payoff_cents", sa.Integer, nullable=False),
        sa.Column("response_due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("offer_cents", sa.Integer),
        sa.Column("offer_expires_at", sa.DateTime(timezone=True)),
        sa.Column("deductions", JSONB, nullable=False),
        sa.Column("credit_expires_at", sa.DateTime(timezone=True)),
        sa.Column("has_used_credit_extension", sa.Boolean, nullable=False),
        build_enum_column("cancellation_reason", ["no_offer", "withdrawn", "rejected"], nullable=True),
        sa.Column("cancellation_note", sa.String, nullable=False),
        sa.Column("payout_ref", sa.String),
        sa.Column("payout_account_last_four", sa.String),
        sa.Column("pickup_address", JSONB),
        sa.Column("doc_keys", ARRAY(sa.String), nullable=False),
        sa.Column("identity_doc_keys", ARRAY(sa.String), nullable=False),
        sa.Column("collected_at", sa.DateTime(timezone=True)),
        sa.CheckConstraint("condition BETWEEN 1 AND 5", name="condition"),
        sa.CheckConstraint("offer_cents > 0", name="offer_cents"),
        sa.CheckConstraint("offer_cents IS NOT NULL OR status IN ('submitted', 'cancelled')", name="is_priced"),
        sa.CheckConstraint("has_lien = (lien_payoff_cents > 0)", name="lien_payoff_cents"),
        sa.UniqueConstraint("id", "user_id"),
        sa.Index("uq_offer_requests_open_vin", "user_id", "vin", unique=True, postgresql_where=IS_OPEN),
        sa.Index(None, "user_id", "created_at", "id"),
        sa.Index(None, "status", "created_at", "id"),
        sa.Index(None, "created_at"),
        sa.Index(None, "offer_expires_at", postgresql_where=sa.text("status = 'offered'")),
        sa.Index(None, "credit_expires_at", postgresql_where=sa.text("status = 'accepted'")),
    )
    create_trigram_index("offer_requests", "vin")
    create_search_view("offer_requests", ["vin"])
    enable_row_security("offer_requests")
    grant_rows("offer_requests", [USER], ["SELECT"], where=IS_OWN)
    grant_rows("offer_requests", [USER], ["INSERT"], where=f"{IS_OWN} AND {IS_UNPRICED}")
    grant_rows(
        "offer_requests", [USER], ["UPDATE"], where=IS_OWN, columns="pickup_address, doc_keys, identity_doc_keys"
    )
    grant_rows("offer_requests", [STAFF], ["SELECT", "UPDATE"])


def create_offer_events() -> None:
    op.create_table(
        "offer_events",
        *build_record_columns(),
        sa.Column("offer_id", sa.Uuid, sa.ForeignKey("offer_requests.id"), nullable=False, index=True),
        sa.Column("actor_id", sa.Uuid, sa.ForeignKey("profiles.id")),
        build_enum_column("status", STATUSES),
        sa.Column("offer_cents", sa.Integer),
    )
    enable_row_security("offer_events")
    grant_rows("offer_events", [STAFF], ["SELECT"])


def create_payouts() -> None:
    op.create_table(
        "payouts",
        *build_record_columns(),
        sa.Column("offer_id", sa.Uuid, sa.ForeignKey("offer_requests.id"), nullable=False),
        build_enum_column("kind", ["sale_proceeds", "trade_excess", "trade_credit", "lien_payoff", "shortfall_refund"]),
        build_enum_column("status", ["scheduled", "confirming", "sent", "failed"]),
        sa.Column("amount_cents", sa.Integer, nullable=False),
        sa.Column("send_on", sa.Date, nullable=False),
        sa.CheckConstraint("amount_cents > 0", name="amount_cents"),
        sa.UniqueConstraint("offer_id", "kind"),
        sa.Index(None, "send_on", postgresql_where=sa.text("status <> 'sent'")),
    )
    enable_row_security("payouts")
    grant_rows("payouts", [USER, STAFF], ["SELECT"], where=IS_OF_VISIBLE_OFFER)
