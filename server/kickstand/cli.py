"""The operator's `kickstand` command."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import typer
from pydantic import TypeAdapter, ValidationError

from kickstand.auth.models import Role
from kickstand.auth.profiles import find_profile, get_or_create_profile
from kickstand.auth.schemas import Email
from kickstand.core.database import SYSTEM_IDENTITY, DatabaseSession, create_database_engine
from kickstand.core.settings import DatabaseSettings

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
