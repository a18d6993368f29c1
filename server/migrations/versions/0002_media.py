"""Create the table of uploaded files."""

import sqlalchemy as sa
from alembic import op

from migrations.helpers import (
    GUEST,
    STAFF,
    USER,
    build_enum_column,
    build_record_columns,
    enable_row_security,
    grant_rows,
)

revision = "0002"
down_revision = "0001"

IS_PUBLIC = "purpose IN ('vehicle_photo', 'content_image', 'place_image')"
IS_OWNER = "owner_id = get_current_user_id()"


def upgrade() -> None:
    op.create_table(
        "media_files",
        *build_record_columns(),
        sa.Column("key", sa.String, nullable=False, unique=True),
        sa.Column("owner_id", sa.Uuid, sa.ForeignKey("profiles.id"), nullable=False, index=True),
        build_enum_column("purpose", ["vehicle_photo", "content_image", "place_image", "offer_photo", "document"]),
        build_enum_column("content_type", ["image/jpeg", "application/pdf"]),
        sa.Column("unreferenced_since", sa.DateTime(timezone=True)),
    )
    enable_row_security("media_files")
    grant_rows("media_files", [GUEST], ["SELECT"], where=IS_PUBLIC)
    grant_rows("media_files", [USER], ["SELECT"], where=f"{IS_PUBLIC} OR {IS_OWNER}")
    grant_rows("media_files", [USER], ["INSERT"], where=f"NOT {IS_PUBLIC} AND {IS_OWNER}")
    grant_rows("media_files", [STAFF], ["SELECT", "INSERT"])
    grant_rows("media_files", [STAFF], ["UPDATE"], columns="owner_id")
