"""The server's development commands, which the npm scripts call as `python -m dev COMMAND`."""

import asyncio
import json
import sys
from pathlib import Path

import typer
import uvicorn
from sqlalchemy.exc import OperationalError

from dev import database, ephemeral_api
from dev.api import create_dev_app
from dev.demo.seed import seed_demo_data
from dev.providers import create_fake_providers
from dev.settings import SERVER_DIRECTORY, build_dev_settings, get_data_directory, get_database_url
from kickstand.core.database import parse_database_url
from kickstand.main import create_app
from kickstand.worker import create_celery_app

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.command()
def prepare_database() -> None:
    """Create the database at DATABASE_URL if it is absent, and migrate it."""
    try:
        database.prepare_database(get_database_url())
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(f"PostgreSQL is required at DATABASE_URL={parse_database_url(get_database_url())}: {cause}")


@app.command()
def drop_database() -> None:
    """Drop the database at DATABASE_URL, with its media."""
    database.drop_database(get_database_url())


@app.command()
def run_api(host: str = "127.0.0.1", port: int = 8000, reload: bool = False) -> None:
    """Serve the API with the fake providers and the mail sink."""
    factory = f"{create_dev_app.__module__}:{create_dev_app.__name__}"
    uvicorn.run(factory, factory=True, host=host, port=port, reload=reload, log_level="warning")


@app.command()
def run_ephemeral_api() -> None:
    """Serve the API on a temporary database until standard input closes. The first line printed is its URL."""
    ephemeral_api.run_ephemeral_api()


@app.command()
def run_worker() -> None:
    """Run the worker and the scheduler with the fake providers."""
    celery_app = create_celery_app(build_dev_settings(get_database_url()), create_fake_providers())
    schedule_path = get_data_directory(get_database_url()) / "schedule"
    celery_app.worker_main(["--quiet", "worker", "--beat", "--pool=solo", f"--schedule={schedule_path}"])


@app.command("seed")
def load_demo_data(photo_directory: Path | None = None) -> None:
    """Load demo data. --photo-directory replaces the drawn vehicle pictures with its JPEG and HEIC files."""
    prepare_database()
    asyncio.run(seed_demo_data(build_dev_settings(get_database_url()), photo_directory))


@app.command()
def write_openapi() -> None:
    """Write openapi.json from the routes."""
    schema = create_app(build_dev_settings(get_database_url()), create_fake_providers()).openapi()
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(schema, indent=2) + "\n")


if __name__ == "__main__":
    app()
