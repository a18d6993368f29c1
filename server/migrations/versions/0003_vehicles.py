"""Create the inventory and saved vehicles."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

from migrations.helpers import (
    GUEST,
    STAFF,
    SYSTEM,
    USER,
    build_enum_column,
    build_record_columns,
    create_search_view,
    create_trigram_index,
    enable_row_security,
    grant_rows,
)

revision = "0003"
down_revision = "0002"

IS_LISTED = sa.text("status = 'listed'")
IS_IN_STOCK = sa.text("status IN ('draft', 'listed', 'reserved')")
MAKE_KEY = "regexp_replace(lower(make), '[^a-z0-9]', '', 'g')"
SEARCH_TEXT = "year::text || ' ' || regexp_replace(lower(make || model), '[^a-z0-9]', '', 'g') || ' ' || type"


def upgrade() -> None:
    create_vehicles()
    create_saved_vehicles()


def create_vehicles() -> None:
    op.create_table(
        "vehicles",
        *build_record_columns(),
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
        sa.Column("price_cents", sa.Integer, nullable=False),
        sa.Column("description", sa.String, nullable=False),
        build_enum_column("status", ["draft", "listed", "reserved", "sold", "archived"]),
        sa.Column("listed_at", sa.DateTime(timezone=True)),
        sa.Column("listed_price_cents", sa.Integer),
        build_enum_column("title_status", ["clean", "rebuilt", "salvage", "bill_of_sale"], nullable=True),
        sa.Column("condition_report", JSONB),
        sa.Column("make_key", sa.String, sa.Computed(MAKE_KEY, persisted=True), nullable=False),
        sa.Column("search_text", sa.String, sa.Computed(SEARCH_TEXT, persisted=True), nullable=False),
        sa.CheckConstraint("condition BETWEEN 1 AND 5", name="condition"),
        sa.CheckConstraint("price_cents > 0", name="price_cents"),
        sa.CheckConstraint("status <> 'listed' OR listed_at IS NOT NULL", name="listed_at"),
        sa.Index("uq_vehicles_in_stock_vin", "vin", unique=True, postgresql_where=IS_IN_STOCK),
        sa.Index(None, "vin"),
        sa.Index(None, "created_at", "id"),
        sa.Index(None, "status", "created_at", "id"),
        sa.Index(None, "listed_at", "id", postgresql_where=IS_LISTED),
        sa.Index(None, "price_cents", "id", postgresql_where=IS_LISTED),
        sa.Index(None, "type", "listed_at", "id", postgresql_where=IS_LISTED),
        sa.Index(None, "type", "price_cents", "id", postgresql_where=IS_LISTED),
        sa.Index(None, "make_key", "type", "price_cents", "id", postgresql_where=IS_LISTED),
        sa.Index(None, "make", "model", postgresql_where=IS_LISTED),
        sa.Index(None, "year", postgresql_where=IS_LISTED),
        sa.Index(None, "mileage", postgresql_where=IS_LISTED),
        sa.Index(None, "search_text", postgresql_using="gin", postgresql_ops={"search_text": "gin_trgm_ops"}),
    )
    create_trigram_index("vehicles", "vin")
    create_search_view("vehicles", ["vin", "search_text"])
    # A make builds few types, which the planner must know to choose an index for both filters.
    op.execute("CREATE STATISTICS vehicles_type_make_key (mcv) ON type, make_key FROM vehicles")
    enable_row_security("vehicles")
    # A vehicle that was published stays readable, so that a saved or shared one can say that it is gone.
    grant_rows("vehicles", [GUEST, USER], ["SELECT"], where="status <> 'draft' AND listed_at IS NOT NULL")
    grant_rows("vehicles", [STAFF], ["SELECT", "INSERT", "UPDATE"])

    op.execute(f"CREATE VIEW listed_vehicles AS SELECT * FROM vehicles WHERE {IS_LISTED}")
    op.execute(f"GRANT SELECT ON listed_vehicles TO {GUEST}, {USER}, {STAFF}, {SYSTEM}")


def create_saved_vehicles() -> None:
    op.create_table(
        "saved_vehicles",
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("vehicle_id", sa.Uuid, sa.ForeignKey("vehicles.id"), primary_key=True, index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index(None, "user_id", "created_at", "vehicle_id"),
    )
    enable_row_security("saved_vehicles")
    grant_rows("saved_vehicles", [USER], ["SELECT", "INSERT", "DELETE"], where="user_id = get_current_user_id()")
