"""Let a filtered search read only the vehicles that match it."""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"

REPLACE_TRIGGER_FUNCTION = """
CREATE OR REPLACE FUNCTION record_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO vehicle_search_texts (search_text, make_key, type, year)
    VALUES (NEW.search_text, NEW.make_key, NEW.type, NEW.year) ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$
"""


def upgrade() -> None:
    create_search_text_indexes()
    add_filter_columns()


def create_search_text_indexes() -> None:
    is_listed = sa.text("status = 'listed'")
    op.drop_index("ix_vehicles_search_text")
    op.drop_index("ix_vehicles_make_key_type_price_cents_id")
    op.drop_index("ix_vehicles_year")
    for key_columns, included_columns in [
        (["search_text", "listed_at", "id"], ["make_key", "price_cents", "mileage"]),
        (["search_text", "price_cents", "id"], ["make_key", "mileage"]),
        (["search_text", "mileage"], ["make_key"]),
    ]:
        op.create_index(None, "vehicles", key_columns, postgresql_include=included_columns, postgresql_where=is_listed)


def add_filter_columns() -> None:
    # The rows derive from `vehicles`, and the last statement rebuilds them.
    op.execute("DELETE FROM vehicle_search_texts")
    op.add_column("vehicle_search_texts", sa.Column("make_key", sa.String, nullable=False))
    op.add_column("vehicle_search_texts", sa.Column("type", sa.String(32), nullable=False))
    op.add_column("vehicle_search_texts", sa.Column("year", sa.Integer, nullable=False))
    op.drop_constraint("pk_vehicle_search_texts", "vehicle_search_texts")
    op.create_primary_key(None, "vehicle_search_texts", ["search_text", "make_key"])
    op.execute(REPLACE_TRIGGER_FUNCTION)
    op.execute("""
        INSERT INTO vehicle_search_texts (search_text, make_key, type, year)
        SELECT DISTINCT search_text, make_key, type, year FROM vehicles
        WHERE status <> 'draft' AND listed_at IS NOT NULL
    """)
