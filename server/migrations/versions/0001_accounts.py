"""Create the database roles, profiles, sign-in codes and sessions."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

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

revision = "0001"
down_revision = None


def upgrade() -> None:
    create_roles()
    create_profiles()
    create_sign_in_codes()
    create_user_sessions()


def create_roles() -> None:
    # Roles belong to the cluster, so another database, or a concurrent migration of one, may have created them.
    for role in (GUEST, USER, STAFF, SYSTEM):
        for statement in (f"CREATE ROLE {role} NOLOGIN", f"GRANT {role} TO CURRENT_USER"):
            op.execute(f"DO $$ BEGIN {statement}; EXCEPTION WHEN duplicate_object OR unique_violation THEN END $$")
    op.execute("""
        CREATE FUNCTION get_current_user_id() RETURNS uuid LANGUAGE sql STABLE
        RETURN nullif(current_setting('kickstand.user_id', true), '')::uuid
    """)


def create_profiles() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "profiles",
        *build_record_columns(),
        sa.Column("email", sa.String, nullable=False, unique=True),
        sa.Column("name", sa.String, nullable=False),
        build_enum_column("role", ["user", "staff"]),
        sa.Column("topics", ARRAY(sa.String), nullable=False),
        sa.Column("home_zip", sa.String),
    )
    create_trigram_index("profiles", "email")
    create_search_view("profiles", ["email"])
    enable_row_security("profiles")
    grant_rows("profiles", [USER], ["SELECT"], where="id = get_current_user_id()")
    grant_rows("profiles", [USER], ["UPDATE"], where="id = get_current_user_id()", columns="name, topics, home_zip")
    grant_rows("profiles", [STAFF], ["SELECT"])


def create_sign_in_codes() -> None:
    op.create_table(
        "sign_in_codes",
        *build_record_columns(),
        sa.Column("email", sa.String, nullable=False),
        sa.Column("client_address", sa.String, nullable=False),
        sa.Column("code_hash", sa.String, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True)),
        sa.Index(None, "email", "created_at"),
        sa.Index(None, "client_address", "created_at"),
    )
    enable_row_security("sign_in_codes")


def create_user_sessions() -> None:
    op.create_table(
        "user_sessions",
        *build_record_columns(),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("profiles.id", ondelete="CASCADE"), nullable=False, index=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    enable_row_security("user_sessions")
    grant_rows("user_sessions", [USER], ["SELECT", "DELETE"], where="user_id = get_current_user_id()")
    # Authentication runs before the caller has an identity, so the lookup uses the owner's privileges.
    op.execute("""
        CREATE FUNCTION find_session_user(session_id uuid) RETURNS TABLE (id uuid, role varchar)
        LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
        BEGIN
            RETURN QUERY SELECT profiles.id, profiles.role
            FROM user_sessions JOIN profiles ON profiles.id = user_sessions.user_id
            WHERE user_sessions.id = session_id AND user_sessions.expires_at > now();
        END $$
    """)
