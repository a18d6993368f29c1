"""Create saved searches, alerts and the queue of vehicle changes."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

from migrations.helpers import STAFF, USER, build_enum_column, build_record_columns, enable_row_security, grant_rows

revision = "0013"
down_revision = "0012"

IS_OWNER = "user_id = get_current_user_id()"

# OLD is null in an INSERT.
CREATE_TRIGGER = """
CREATE FUNCTION queue_vehicle_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    was_listed boolean := OLD.status IS NOT DISTINCT FROM 'listed';
BEGIN
    IF NOT was_listed OR NEW.price_cents < OLD.price_cents THEN
        INSERT INTO vehicle_changes (vehicle_id, was_listed, previous_price_cents, created_at)
        VALUES (NEW.id, was_listed, coalesce(OLD.price_cents, NEW.price_cents), clock_timestamp());
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER queue_vehicle_change AFTER INSERT OR UPDATE OF status, price_cents ON vehicles
FOR EACH ROW WHEN (NEW.status = 'listed') EXECUTE FUNCTION queue_vehicle_change();
"""


def upgrade() -> None:
    create_saved_searches()
    create_alert_opt_outs()
    create_vehicle_changes()
    create_alerts()


def create_saved_searches() -> None:
    op.create_table(
        "saved_searches",
        *build_record_columns(),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("profiles.id", ondelete="CASCADE"), nullable=False, index=True),
        sa.Column("search_query", sa.String, nullable=False),
        sa.Column("term_patterns", ARRAY(sa.String), nullable=False),
        sa.Column("type", ARRAY(sa.String), nullable=False),
        sa.Column("make", ARRAY(sa.String), nullable=False),
        sa.Column("make_keys", ARRAY(sa.String), nullable=False),
        sa.Column("year_min", sa.Integer),
        sa.Column("year_max", sa.Integer),
        sa.Column("price_min_cents", sa.Integer),
        sa.Column("price_max_cents", sa.Integer),
        sa.Column("mileage_max", sa.Integer),
        sa.Column("is_alert_enabled", sa.Boolean, nullable=False),
    )
    enable_row_security("saved_searches")
    grant_rows("saved_searches", [USER], ["SELECT", "INSERT", "DELETE"], where=IS_OWNER)
    grant_rows("saved_searches", [USER], ["UPDATE"], where=IS_OWNER, columns="is_alert_enabled")


def create_alert_opt_outs() -> None:
    op.create_table(
        "alert_opt_outs",
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("profiles.id", ondelete="CASCADE"), nullable=False),
        build_enum_column("kind", ["price_drop", "available_again"]),
        sa.PrimaryKeyConstraint("user_id", "kind"),
    )
    enable_row_security("alert_opt_outs")
    grant_rows("alert_opt_outs", [USER], ["SELECT", "INSERT", "DELETE"], where=IS_OWNER)


def create_vehicle_changes() -> None:
    op.create_table(
        "vehicle_changes",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("vehicle_id", sa.Uuid, sa.ForeignKey("vehicles.id", ondelete="CASCADE"), nullable=False),
        sa.Column("was_listed", sa.Boolean, nullable=False),
        sa.Column("previous_price_cents", sa.Integer, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    enable_row_security("vehicle_changes")
    grant_rows("vehicle_changes", [STAFF], ["INSERT"])
    op.execute(CREATE_TRIGGER)


def create_alerts() -> None:
    op.create_table(
        "alerts",
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("profiles.id", ondelete="CASCADE"), nullable=False),
        sa.Column("vehicle_id", sa.Uuid, sa.ForeignKey("vehicles.id", ondelete="CASCADE"), nullable=False),
        build_enum_column("kind", ["new_match", "price_drop", "available_again"]),
        sa.Column("saved_search_id", sa.Uuid, sa.ForeignKey("saved_searches.id", ondelete="CASCADE"), index=True),
        sa.Column("price_cents", sa.Integer, nullable=False),
        sa.Column("previous_price_cents", sa.Integer, nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True)),
        sa.PrimaryKeyConstraint("user_id", "vehicle_id", "kind"),
        sa.Index("ix_alerts_unsent", "user_id", postgresql_where=sa.text("sent_at IS NULL")),
    )
    enable_row_security("alerts")
