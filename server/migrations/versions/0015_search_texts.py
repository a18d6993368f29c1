"""Keep the distinct search texts of listed vehicles, so that a search does not read the inventory."""

import sqlalchemy as sa
from alembic import op

from migrations.helpers import GUEST, STAFF, USER, create_search_view, enable_row_security, grant_rows

revision = "0015"
down_revision = "0014"

CREATE_TRIGGER = """
CREATE FUNCTION record_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO vehicle_search_texts VALUES (NEW.search_text) ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$;

CREATE TRIGGER record_search_text AFTER INSERT OR UPDATE ON vehicles
FOR EACH ROW WHEN (NEW.status = 'listed') EXECUTE FUNCTION record_search_text();
"""


def upgrade() -> None:
    create_search_texts()
    create_search_text_indexes()


def create_search_texts() -> None:
    op.create_table("vehicle_search_texts", sa.Column("search_text", sa.String, primary_key=True))
    enable_row_security("vehicle_search_texts")
    grant_rows("vehicle_search_texts", [GUEST, USER, STAFF], ["SELECT"])
    grant_rows("vehicle_search_texts", [STAFF], ["INSERT"])
    op.execute(CREATE_TRIGGER)
    op.execute("""
        INSERT INTO vehicle_search_texts
        SELECT DISTINCT search_text FROM vehicles WHERE status <> 'draft' AND listed_at IS NOT NULL
    """)


def create_search_text_indexes() -> None:
    # A trigram index on the column itself would also be chosen for the Shop's equality condition, where it is slow.
    op.drop_index("ix_vehicles_search_text")
    op.execute("CREATE INDEX ix_vehicles_search_text_trigram ON vehicles USING gin (lower(search_text) gin_trgm_ops)")
    op.execute("DROP VIEW vehicles_search")
    create_search_view("vehicles", ["vin", "lower(search_text) AS search_text"])
    op.create_index(
        None,
        "vehicles",
        ["search_text"],
        postgresql_include=["type", "price_cents", "mileage"],
        postgresql_where=sa.text("status = 'listed'"),
    )
