"""Create the items of the Learn section."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

from migrations.helpers import (
    GUEST,
    STAFF,
    USER,
    build_enum_column,
    build_record_columns,
    create_search_view,
    create_trigram_index,
    enable_row_security,
    grant_rows,
)

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "content_items",
        *build_record_columns(),
        sa.Column("published_at", sa.DateTime(timezone=True)),
        sa.Column("title", sa.String, nullable=False),
        sa.Column("summary", sa.String, nullable=False),
        sa.Column("topics", ARRAY(sa.String), nullable=False),
        sa.Column("cover_key", sa.String),
        sa.Column("body", JSONB, nullable=False),
        build_enum_column("format", ["article", "video", "infographic", "quiz", "slideshow", "diy"]),
        sa.Column("media_keys", ARRAY(sa.String), nullable=False),
        sa.Column("part_count", sa.Integer),
        sa.Column("reading_minutes", sa.Integer),
        sa.Column("video_id", sa.String, sa.Computed("body ->> 'video_id'", persisted=True)),
        sa.CheckConstraint("format <> 'diy' OR 'diy' = ANY(topics)", name="diy_topic"),
        sa.Index(None, "created_at", "id"),
        sa.Index(None, "published_at", "id"),
        sa.Index(None, "format", "published_at", "id"),
    )
    create_trigram_index("content_items", "title")
    create_search_view("content_items", ["title"])
    enable_row_security("content_items")
    grant_rows("content_items", [GUEST, USER], ["SELECT"], where="published_at IS NOT NULL")
    grant_rows("content_items", [STAFF], ["SELECT", "INSERT", "UPDATE", "DELETE"])
