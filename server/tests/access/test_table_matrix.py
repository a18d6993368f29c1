"""Runs plain SQL on every table under each database role, with the API bypassed."""

from uuid import uuid4

import pytest
from psycopg.errors import InsufficientPrivilege
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError, ProgrammingError

from kickstand.core.database import DatabaseRole
from tests.content.factories import create_draft_content
from tests.helpers import use_database_role
from tests.ride_guides.factories import create_event, create_place
from tests.vehicles.factories import create_draft_vehicle

CALLERS = ["guest", "other_user", "owner", "staff", "system"]

# The commands that reach at least one row, for CALLERS in order: Select, Insert, Update, Delete.
EXPECTED_COMMANDS = {
    "alembic_version": ("", "", "", "", ""),
    "alert_opt_outs": ("", "", "SID", "", "SIUD"),
    "alerts": ("", "", "", "", "SIUD"),
    "content_items": ("S", "S", "S", "SIUD", "SIUD"),
    "deletion_requests": ("", "", "SD", "", "SIUD"),
    "events": ("S", "S", "S", "SIUD", "SIUD"),
    "finance_applications": ("", "", "S", "S", "SIUD"),
    "ledger_entries": ("", "", "S", "S", "SI"),
    "lender_quotes": ("", "", "S", "S", "SIUD"),
    "media_files": ("S", "S", "SI", "SIU", "SIUD"),
    "message_threads": ("", "", "S", "S", "SIUD"),
    "messages": ("", "", "SI", "S", "SIUD"),
    "notifications": ("", "", "SU", "", "SIUD"),
    "offer_events": ("", "", "", "S", "SIUD"),
    "offer_requests": ("", "", "SU", "SU", "SIUD"),
    "order_events": ("", "", "S", "S", "SIU"),
    "orders": ("", "", "S", "S", "SIU"),
    "outbox_emails": ("", "", "", "", "SIUD"),
    "payment_attempts": ("", "", "S", "S", "SIU"),
    "payouts": ("", "", "S", "S", "SIUD"),
    "place_search_points": ("S", "S", "S", "SID", "SIUD"),
    "places": ("S", "S", "S", "SIUD", "SIUD"),
    "profiles": ("", "", "SU", "S", "SIUD"),
    "saved_searches": ("", "", "SIUD", "", "SIUD"),
    "saved_vehicles": ("", "", "SID", "", "SIUD"),
    "sign_in_codes": ("", "", "", "", "SIUD"),
    "user_sessions": ("", "", "SD", "", "SIUD"),
    "vehicle_changes": ("", "", "", "I", "SIUD"),
    "vehicle_search_texts": ("S", "S", "S", "SI", "SIUD"),
    "vehicles": ("S", "S", "S", "SIU", "SIUD"),
}

LIST_TABLES = text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
LIST_WRITABLE_COLUMNS = text("""
    SELECT quote_ident(column_name) FROM information_schema.columns
    WHERE table_schema = 'public' AND table_name = :table AND is_generated = 'NEVER' AND is_identity = 'NO'
""")


@pytest.fixture
def identities(rider, staff, records):
    return {
        "guest": (DatabaseRole.GUEST, None),
        # This user has no rows, so any private row that a command reaches is another user's.
        "other_user": (DatabaseRole.USER, uuid4()),
        "owner": (DatabaseRole.USER, rider.user_id),
        "staff": (DatabaseRole.STAFF, staff.user_id),
        "system": (DatabaseRole.SYSTEM, None),
    }


def is_permitted(database, statement, **parameters):
    """Run `statement` and roll it back. PostgreSQL checks constraints only on a row that the row rules permit."""
    database.execute(text("BEGIN"))
    try:
        return database.execute(text(statement), parameters).rowcount > 0
    except IntegrityError:
        return True
    except ProgrammingError as error:
        if not isinstance(error.orig, InsufficientPrivilege):
            raise
        return False
    finally:
        database.execute(text("ROLLBACK"))


def list_updatable_columns(database, table, identity):
    columns = database.scalars(LIST_WRITABLE_COLUMNS, {"table": table}).all()
    with use_database_role(database, *identity):
        return {column for column in columns if is_permitted(database, f"UPDATE {table} SET {column} = {column}")}


def find_permitted_commands(database, table, identity):
    columns = ", ".join(database.scalars(LIST_WRITABLE_COLUMNS, {"table": table}))
    rows = database.scalars(text(f"SELECT to_json(source)::text FROM {table} source")).all()
    assert rows, f"create_records left table={table} empty"
    insert_copy = f"INSERT INTO {table} ({columns}) SELECT {columns} FROM json_populate_record(NULL::{table}, :row)"

    can_update = bool(list_updatable_columns(database, table, identity))
    with use_database_role(database, *identity):
        results = {
            "S": is_permitted(database, f"SELECT FROM {table}"),
            "I": any(is_permitted(database, insert_copy, row=row) for row in rows),
            "U": can_update,
            "D": is_permitted(database, f"DELETE FROM {table}"),
        }
    return "".join(command for command, result in results.items() if result)


def test_every_table_has_an_expectation(database):
    assert set(database.scalars(LIST_TABLES)) == EXPECTED_COMMANDS.keys()


async def test_each_role_has_only_its_expected_commands(database, identities):
    commands = {
        table: tuple(find_permitted_commands(database, table, identities[caller]) for caller in CALLERS)
        for table in EXPECTED_COMMANDS
    }

    assert commands == EXPECTED_COMMANDS


async def test_owner_updates_no_column_that_holds_money_status_or_role(database, identities):
    columns_by_table = {
        table: list_updatable_columns(database, table, identities["owner"]) for table in EXPECTED_COMMANDS
    }

    assert {table: columns for table, columns in columns_by_table.items() if columns} == {
        "notifications": {"read_at"},
        "offer_requests": {"pickup_address", "doc_keys", "identity_doc_keys"},
        "profiles": {"name", "topics", "home_zip"},
        "saved_searches": {"is_alert_enabled"},
    }


@pytest.mark.parametrize("role", [DatabaseRole.GUEST, DatabaseRole.USER])
async def test_drafts_are_hidden_in_the_public_tables(database, staff, role):
    await create_draft_vehicle(staff)
    await create_draft_content(staff)
    await create_event(staff, is_draft=True)
    await create_place(staff, is_draft=True)
    relations = [
        "vehicles",
        "listed_vehicles",
        "vehicle_search_texts",
        "content_items",
        "events",
        "places",
        "place_search_points",
    ]

    with use_database_role(database, role, uuid4()):
        assert [relation for relation in relations if is_permitted(database, f"SELECT FROM {relation}")] == []


@pytest.mark.parametrize("caller", ["guest", "other_user"])
async def test_private_files_are_hidden_in_the_media_table(database, identities, caller):
    with use_database_role(database, *identities[caller]):
        purposes = set(database.scalars(text("SELECT purpose FROM media_files")))

    assert purposes == {"vehicle_photo", "content_image"}
