"""Create finance applications and lender quotes."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

from migrations.helpers import STAFF, USER, build_enum_column, build_record_columns, enable_row_security, grant_rows

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    create_finance_applications()
    create_lender_quotes()


def create_finance_applications() -> None:
    op.create_table(
        "finance_applications",
        *build_record_columns(),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("profiles.id", ondelete="SET NULL")),
        sa.Column("order_id", sa.Uuid),
        build_enum_column("status", ["submitted", "quoted", "selected", "approved", "declined"]),
        sa.Column("amount_cents", sa.Integer, nullable=False),
        sa.Column("legal_name", sa.String),
        sa.Column("date_of_birth", sa.Date),
        sa.Column("address", JSONB),
        build_enum_column("employment", ["employed", "self_employed", "military", "retired", "student", "other"]),
        sa.Column("income_cents", sa.Integer, nullable=False),
        sa.Column("housing_cents", sa.Integer, nullable=False),
        sa.Column("consent_version", sa.String, nullable=False),
        sa.Column("consented_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_cents > 0", name="amount_cents"),
        sa.Index(
            "uq_finance_applications_selected_user_id",
            "user_id",
            unique=True,
            postgresql_where=sa.text("status = 'selected'"),
        ),
        sa.Index(None, "user_id", "created_at"),
    )
    enable_row_security("finance_applications")
    grant_rows("finance_applications", [USER], ["SELECT"], where="user_id = get_current_user_id()")
    grant_rows("finance_applications", [STAFF], ["SELECT"])


def create_lender_quotes() -> None:
    op.create_table(
        "lender_quotes",
        *build_record_columns(),
        sa.Column("application_id", sa.Uuid, sa.ForeignKey("finance_applications.id"), nullable=False, index=True),
        build_enum_column("status", ["offered", "selected", "approved", "declined"]),
        sa.Column("lender_label", sa.String, nullable=False),
        sa.Column("amount_financed_cents", sa.Integer, nullable=False),
        sa.Column("apr_bp", sa.Integer, nullable=False),
        sa.Column("term_months", sa.Integer, nullable=False),
        sa.Column("monthly_cents", sa.Integer, nullable=False),
        sa.Column("finance_charge_cents", sa.Integer, nullable=False),
        sa.Column("total_of_payments_cents", sa.Integer, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid),
        sa.Column("selected_at", sa.DateTime(timezone=True)),
        sa.Column("decided_at", sa.DateTime(timezone=True)),
        sa.Column("decided_by", sa.Uuid, sa.ForeignKey("profiles.id", ondelete="SET NULL")),
        sa.Column("decline_reasons", ARRAY(sa.String), nullable=False),
        sa.CheckConstraint("term_months BETWEEN 24 AND 84", name="term_months"),
        sa.CheckConstraint("status <> 'declined' OR cardinality(decline_reasons) > 0", name="decline_reasons"),
        sa.Index(None, "status", "selected_at", "id", postgresql_where=sa.text("selected_at IS NOT NULL")),
    )
    enable_row_security("lender_quotes")
    # The subquery is itself subject to the row rules of finance_applications.
    is_own_quote = "EXISTS (SELECT FROM finance_applications WHERE id = application_id)"
    grant_rows("lender_quotes", [USER], ["SELECT"], where=is_own_quote)
    grant_rows("lender_quotes", [STAFF], ["SELECT"])
