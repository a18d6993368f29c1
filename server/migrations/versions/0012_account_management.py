"""Create the table of account deletions that are waiting."""

import sqlalchemy as sa
from alembic import op

from migrations.helpers import USER, build_record_columns, enable_row_security, grant_rows

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "deletion_requests",
        *build_record_columns(),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("profiles.id", ondelete="CASCADE"), nullable=False, unique=True),
    )
    enable_row_security("deletion_requests")
    grant_rows("deletion_requests", [USER], ["SELECT", "DELETE"], where="user_id = get_current_user_id()")
