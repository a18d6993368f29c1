"""Add the indexes and row rules that keep loan lists, nearby searches and jobs fast on large tables."""

import sqlalchemy as sa
from alembic import op

from migrations.helpers import STAFF, USER, grant_rows

revision = "0014"
down_revision = "0013"

IS_FUNDED_LOAN = "finance_quote_id IS NOT NULL AND balance_due_at IS NULL AND status <> 'cancelled'"
IS_CANCELLED_LOAN = "finance_quote_id IS NOT NULL AND status = 'cancelled'"
IS_PUBLISHED = "published_at IS NOT NULL"


def upgrade() -> None:
    create_order_indexes()
    create_ride_guide_indexes()
    op.create_index(None, "user_sessions", ["expires_at"])
    # Staff read every offer and order, so checking that the parent row is visible only adds a scan of its table.
    remove_parent_check_for_staff("payouts")
    remove_parent_check_for_staff("order_events")


def create_order_indexes() -> None:
    op.create_index("ix_orders_funded_loans", "orders", ["number"], postgresql_where=IS_FUNDED_LOAN)
    op.create_index("ix_orders_cancelled_loans", "orders", ["number"], postgresql_where=IS_CANCELLED_LOAN)
    op.create_index(
        "ix_orders_unreminded_balances",
        "orders",
        ["balance_due_at"],
        postgresql_where="balance_due_at IS NOT NULL AND NOT is_balance_reminder_sent",
    )


def create_ride_guide_indexes() -> None:
    op.drop_index("ix_events_ends_at_lat_lng")
    op.create_index(None, "events", ["lat", "lng", "ends_at"], postgresql_where=IS_PUBLISHED)
    op.create_index(None, "events", ["starts_at", "id", "ends_at", "lat", "lng"], postgresql_where=IS_PUBLISHED)
    op.drop_index("ix_place_search_points_category_lat_lng")
    op.create_index(
        "ix_place_search_points_position",
        "place_search_points",
        [sa.text("point(lng, lat)")],
        postgresql_using="gist",
        postgresql_include=["category", "lat", "lng", "place_id", "point_index"],
    )


def remove_parent_check_for_staff(table: str) -> None:
    op.execute(f"ALTER POLICY user_staff_select ON {table} TO {USER}")
    op.execute(f"ALTER POLICY user_staff_select ON {table} RENAME TO user_select")
    grant_rows(table, [STAFF], ["SELECT"])
