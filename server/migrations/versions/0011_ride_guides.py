"""Create the tables of events and places."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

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

revision = "0011"
down_revision = "0010"

IS_PUBLISHED = "published_at IS NOT NULL"
PLACE_CATEGORIES = ["sight", "route", "bar"]
TIME_ZONES = [
    "America/New_York",
    "America/Chicago",
    "America/Denver",
    "America/Phoenix",
    "America/Los_Angeles",
    "America/Anchorage",
    "Pacific/Honolulu",
    "America/Puerto_Rico",
]


def build_guide_columns() -> list[sa.Column[Any]]:
    return [
        *build_record_columns(),
        sa.Column("published_at", sa.DateTime(timezone=True)),
        sa.Column("title", sa.String, nullable=False),
        sa.Column("description", sa.String, nullable=False),
        sa.Column("location_name", sa.String, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("photo_key", sa.String),
    ]


def upgrade() -> None:
    op.create_table(
        "events",
        *build_guide_columns(),
        build_enum_column("kind", ["rally", "charity_ride", "event"]),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        build_enum_column("time_zone", TIME_ZONES),
        sa.CheckConstraint("ends_at > starts_at", name="ends_after_start"),
    )
    op.create_index(None, "events", ["created_at", "id"])
    op.create_index(None, "events", ["ends_at", "lat", "lng"], postgresql_where=IS_PUBLISHED)

    op.create_table(
        "places",
        *build_guide_columns(),
        build_enum_column("category", PLACE_CATEGORIES),
        sa.Column("route_points", JSONB),
        sa.Column("length_miles", sa.Double),
    )
    op.create_index(None, "places", ["created_at", "id"])

    for table in ["events", "places"]:
        create_trigram_index(table, "title")
        create_trigram_index(table, "location_name")
        create_search_view(table, ["title", "location_name"])
        enable_row_security(table)
        grant_rows(table, [GUEST, USER], ["SELECT"], where=IS_PUBLISHED)
        grant_rows(table, [STAFF], ["SELECT", "INSERT", "UPDATE", "DELETE"])

    op.create_table(
        "place_search_points",
        sa.Column("place_id", sa.Uuid, sa.ForeignKey("places.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("point_index", sa.Integer, primary_key=True),
        build_enum_column("category", PLACE_CATEGORIES),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
    )
    op.create_index(None, "place_search_points", ["category", "lat", "lng"], postgresql_include=["place_id"])
    enable_row_security("place_search_points")
    # Only published places have search points, so every row is public.
    grant_rows("place_search_points", [GUEST, USER], ["SELECT"])
    grant_rows("place_search_points", [STAFF], ["SELECT", "INSERT", "DELETE"])
