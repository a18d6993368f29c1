"""Building blocks of migrations. Released migrations depend on them, so their behaviour must not change."""

from typing import Any

import sqlalchemy as sa
from alembic import op

GUEST = "kickstand_guest"
USER = "kickstand_user"
STAFF = "kickstand_staff"
SYSTEM = "kickstand_system"


def build_record_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    ]


def build_enum_column(name: str, values: list[str], *, nullable: bool = False) -> sa.Column[str]:
    enum_type = sa.Enum(*values, name=name, native_enum=False, length=32, create_constraint=True)
    return sa.Column(name, enum_type, nullable=nullable)


def enable_row_security(table: str, *, system_privileges: str = "SELECT, INSERT, UPDATE, DELETE") -> None:
    """Deny `table` to every role except the system role; `grant_rows` then opens what the others need."""
    op.execute(f"ALTER TABLE {table} ENABLE ROW LEVEL SECURITY")
    op.execute(f"GRANT {system_privileges} ON {table} TO {SYSTEM}")
    op.execute(f"CREATE POLICY system_all ON {table} TO {SYSTEM} USING (true)")


def grant_rows(table: str, roles: list[str], commands: list[str], *, where: str = "true", columns: str = "") -> None:
    """Let `roles` run `commands` on the rows that match `where`, limited to `columns` if given."""
    role_list = ", ".join(roles)
    for command in commands:
        policy_name = "_".join([*(role.removeprefix("kickstand_") for role in roles), command.lower()])
        clause = "WITH CHECK" if command == "INSERT" else "USING"
        op.execute(f"GRANT {command} {f'({columns})' if columns else ''} ON {table} TO {role_list}")
        op.execute(f"CREATE POLICY {policy_name} ON {table} FOR {command} TO {role_list} {clause} ({where})")


def create_trigram_index(table: str, column: str) -> None:
    op.execute(f"CREATE INDEX ix_{table}_{column}_trigram ON {table} USING gin ({column} gin_trgm_ops)")


def create_search_view(table: str, columns: list[str]) -> None:
    """Create the view that `select_matching_ids` reads, for a table of which staff may read every row."""
    op.execute(f"CREATE VIEW {table}_search AS SELECT id, {', '.join(columns)} FROM {table}")
    op.execute(f"GRANT SELECT ON {table}_search TO {STAFF}")
