"""The operator's `kickstand` command."""

import asyncio
import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError

from kickstand.auth.models import Role
from kickstand.auth.profiles import find_profile, get_or_create_profile
from kickstand.auth.schemas import Email
from kickstand.core.database import SYSTEM_IDENTITY, DatabaseSession, create_database_engine
from kickstand.core.errors import ApiError, InvalidInputError
from kickstand.core.settings import DatabaseSettings
from kickstand.inventory_import.plan import ImportPlan
from kickstand.inventory_import.report import count_outcomes, dump_rows, list_columns
from kickstand.inventory_import.service import apply_import, plan_import

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_show_locals=False)


@app.command()
def grant_staff(email: str) -> None:
    """Give EMAIL the staff role, creating its account if there is none."""
    asyncio.run(_grant_staff(_parse_email(email)))
    typer.echo(f"{email} is staff.")


@app.command()
def revoke_staff(email: str) -> None:
    """Remove the staff role from EMAIL. It takes effect on the account's next request."""
    asyncio.run(_revoke_staff(_parse_email(email)))
    typer.echo(f"{email} is no longer staff.")


@app.command()
def import_inventory(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    is_dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Print the parsed rows as JSON; write nothing.")
    ] = False,
    should_skip_invalid: Annotated[
        bool, typer.Option("--skip-invalid", help="Import the valid rows of a file that has errors.")
    ] = False,
) -> None:
    """Add the vehicles of the CSV FILE as drafts, and update those whose VIN is already in the inventory."""
    try:
        asyncio.run(_import_inventory(file.read_bytes(), is_dry_run, should_skip_invalid))
    except ApiError as error:
        typer.echo(f"{file}: {error.message}", err=True)
        raise typer.Exit(1) from None


async def _import_inventory(content: bytes, is_dry_run: bool, should_skip_invalid: bool) -> None:
    async with _open_system_session() as session:
        plan = await plan_import(session, content, for_update=not is_dry_run)
        _print_import_warnings(plan)
        if is_dry_run:
            typer.echo(json.dumps(dump_rows(plan), indent=2, ensure_ascii=False))
        if plan.errors and not should_skip_invalid:
            raise InvalidInputError("import_invalid_rows", "nothing was written; fix the rows or pass --skip-invalid")
        if is_dry_run:
            return
        await apply_import(session, plan)
    counts = count_outcomes(plan)
    typer.echo(
        f"{counts.create_count} created, {counts.update_count} updated, {counts.unchanged_count} unchanged, "
        f"{counts.has_order_count} skipped for an order, {counts.invalid_count} invalid."
    )


def _print_import_warnings(plan: ImportPlan) -> None:
    if ignored_headers := [column.header for column in list_columns(plan) if column.field is None]:
        typer.echo(f"ignored columns: {ignored_headers}", err=True)
    for error in plan.errors:
        location = f", column {error.header or error.field.value!r}, value {error.value!r}" if error.field else ""
        typer.echo(f"row {error.row_number}{location}: {error.message}", err=True)


async def _grant_staff(email: str) -> None:
    async with _open_system_session() as session:
        profile = await get_or_create_profile(session, email)
        profile.role = Role.STAFF


async def _revoke_staff(email: str) -> None:
    async with _open_system_session() as session:
        profile = await find_profile(session, email)
        if profile is None:
            raise typer.BadParameter(f"no account has email={email}")
        profile.role = Role.USER


def _parse_email(email: str) -> str:
    try:
        return TypeAdapter(Email).validate_python(email)
    except ValidationError:
        raise typer.BadParameter(f"email={email!r} is not an email address") from None


@asynccontextmanager
async def _open_system_session() -> AsyncIterator[DatabaseSession]:
    engine = create_database_engine(DatabaseSettings())
    try:
        async with DatabaseSession(engine, SYSTEM_IDENTITY) as session, session.begin():
            yield session
    finally:
        await engine.dispose()
