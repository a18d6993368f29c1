"""Create the notification inbox and the email outbox."""

import sqlalchemy as sa
from alembic import op

from migrations.helpers import USER, build_enum_column, build_record_columns, enable_row_security, grant_rows

revision = "0004"
down_revision = "0003"

IS_RECIPIENT = "user_id = get_current_user_id()"


def upgrade() -> None:
    create_notifications()
    create_outbox_emails()


def create_notifications() -> None:
    op.create_table(
        "notifications",
        *build_record_columns(),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("profiles.id", ondelete="CASCADE"), nullable=False),
        sa.Column("title", sa.String, nullable=False),
        sa.Column("body", sa.String, nullable=False),
        build_enum_column(
            "target_type", ["order", "offer", "thread", "vehicle", "saved_search", "saved_vehicles"], nullable=True
        ),
        sa.Column("target_id", sa.Uuid),
        sa.Column("read_at", sa.DateTime(timezone=True)),
        sa.Index(None, "user_id", "created_at", "id"),
        sa.Index("ix_notifications_unread", "user_id", "target_id", postgresql_where=sa.text("read_at IS NULL")),
    )
    enable_row_security("notifications")
    grant_rows("notifications", [USER], ["SELECT"], where=IS_RECIPIENT)
    grant_rows("notifications", [USER], ["UPDATE"], where=IS_RECIPIENT, columns="read_at")


def create_outbox_emails() -> None:
    op.create_table(
        "outbox_emails",
        *build_record_columns(),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("profiles.id", ondelete="CASCADE"), nullable=False, index=True),
        sa.Column("subject", sa.String, nullable=False),
        sa.Column("body", sa.String, nullable=False),
        sa.Column("unsubscribe_url", sa.String),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    enable_row_security("outbox_emails")
