import json

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from kickstand.auth.models import Profile
from kickstand.cli import app
from kickstand.vehicles.models import Vehicle
from tests.inventory_import.factories import build_csv, build_row


@pytest.fixture
def run_command(database, database_url):
    return lambda *arguments: CliRunner().invoke(app, arguments, env={"DATABASE_URL": database_url})


def test_grant_staff_creates_a_staff_account(run_command, database):
    run_command("grant-staff", "Owner@Example.com")

    assert database.execute(select(Profile.email, Profile.role)).all() == [("owner@example.com", "staff")]


def test_revoke_staff_demotes_the_account(run_command, database):
    run_command("grant-staff", "owner@example.com")

    run_command("revoke-staff", "owner@example.com")

    assert database.scalar(select(Profile.role)) == "user"


def test_revoke_staff_fails_for_an_unknown_account(run_command):
    result = run_command("revoke-staff", "unknown@example.com")

    assert result.exit_code == 2
    assert "no account" in result.output


@pytest.fixture
def run_import(run_command, tmp_path):
    def import_content(content, *options):
        path = tmp_path / "stock.csv"
        path.write_bytes(content)
        return run_command("import-inventory", str(path), *options)

    return import_content


def test_import_inventory_creates_drafts(run_import, database):
    run_import(build_csv(build_row()))

    assert database.execute(select(Vehicle.model, Vehicle.status)).all() == [("MT-09", "draft")]


def test_dry_run_prints_the_rows_as_json_and_writes_nothing(run_import, database):
    result = run_import(build_csv(build_row(Price="$9,999 ")), "--dry-run")

    assert [row["price_cents"] for row in json.loads(result.stdout)] == [999_900]
    assert database.scalar(select(Vehicle.id)) is None


def test_invalid_row_is_named_and_stops_the_import(run_import, database):
    result = run_import(build_csv(build_row(), build_row(Price="cheap")))

    assert result.exit_code == 1
    assert "row 3, column 'Price', value 'cheap'" in result.stderr
    assert database.scalar(select(Vehicle.id)) is None


def test_skip_invalid_imports_the_valid_rows(run_import):
    result = run_import(build_csv(build_row(), build_row(Price="cheap")), "--skip-invalid")

    assert result.stdout == "1 created, 0 updated, 0 unchanged, 0 skipped for an order, 1 invalid.\n"
