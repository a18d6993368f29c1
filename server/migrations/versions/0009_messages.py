"""Create support threads and their messages."""

import sqlalchemy as sa
from alembic import op

from migrations.helpers import STAFF, USER, build_enum_column, build_record_columns, enable_row_security, grant_rows

revision = "0009"
down_revision = "0008"

IS_SENDER = "sender_id = get_current_user_id()"
# The subquery runs under the caller's row rules for message_threads.
IS_THREAD_VISIBLE = "EXISTS (SELECT FROM message_threads WHERE message_threads.id = thread_ref)"


def upgrade() -> None:
    create_message_threads()
    create_messages()


def create_message_threads() -> None:
    op.create_table(
        "message_threads",
        *build_record_columns(),
        sa.Column("customer_id", sa.Uuid, sa.ForeignKey("profiles.id"), nullable=False),
        build_enum_column("subject_type", ["order", "offer"]),
        sa.Column("subject_title", sa.String, nullable=False),
        sa.Column("photo_key", sa.String),
        sa.Column("last_message_id", sa.Uuid),
        sa.Column("last_message_at", sa.DateTime(timezone=True)),
        sa.Column("awaiting_reply_since", sa.DateTime(timezone=True)),
        sa.Column("customer_unread_count", sa.Integer, nullable=False),
        sa.Column("staff_unread_count", sa.Integer, nullable=False),
        sa.Index(None, "customer_id", "last_message_at", "id"),
        sa.Index(None, "last_message_at", "id"),
        sa.Index(None, "awaiting_reply_since", "id", postgresql_where=sa.text("awaiting_reply_since IS NOT NULL")),
    )
    enable_row_security("message_threads")
    grant_rows("message_threads", [USER], ["SELECT"], where="customer_id = get_current_user_id()")
    grant_rows("message_threads", [STAFF], ["SELECT"])


def create_messages() -> None:
    op.create_table(
        "messages",
        *build_record_columns(),
        sa.Column("thread_ref", sa.Uuid, sa.ForeignKey("message_threads.id"), nullable=False),
        sa.Column("sender_id", sa.Uuid, sa.ForeignKey("profiles.id"), nullable=False),
        build_enum_column("sender_party", ["customer", "staff"]),
        sa.Column("body", sa.String),
        sa.Index(None, "thread_ref", "created_at", "id"),
        sa.Index(None, "sender_id", "created_at"),
    )
    enable_row_security("messages")
    grant_rows("messages", [USER], ["SELECT"], where=IS_THREAD_VISIBLE)
    grant_rows(
        "messages", [USER], ["INSERT"], where=f"{IS_THREAD_VISIBLE} AND {IS_SENDER} AND sender_party = 'customer'"
    )
    grant_rows("messages", [STAFF], ["SELECT"])
    grant_rows("messages", [STAFF], ["INSERT"], where=IS_SENDER)
