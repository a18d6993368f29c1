import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from kickstand.auth.models import Profile
from kickstand.cli import app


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
