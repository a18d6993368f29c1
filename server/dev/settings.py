import os
from pathlib import Path
from secrets import token_hex
from typing import Any

from kickstand.core.database import parse_database_url
from kickstand.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql://postgres@localhost:5432/kickstand"
STAFF_EMAIL = "staff@example.com"
RIDER_EMAIL = "rider@example.com"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_data_directory(database_url: str) -> Path:
    """Return the directory of the media and fake provider state that belong to one database."""
    data_directory = SERVER_DIRECTORY / ".data" / str(parse_database_url(database_url).database)
    data_directory.mkdir(parents=True, exist_ok=True)
    return data_directory


def get_signing_secret(database_url: str) -> str:
    """Return a random secret that lasts as long as the database, so the repository holds none."""
    secret_path = get_data_directory(database_url) / "signing_secret"
    if not secret_path.exists():
        secret_path.write_text(token_hex(32))
    return secret_path.read_text()


def build_dev_settings(database_url: str) -> Settings:
    """Fill in every required setting. An environment variable takes precedence over its default here."""
    defaults: dict[str, Any] = {
        "signing_secret": get_signing_secret(database_url),
        "providers_factory": "dev.providers:create_fake_providers",
        "public_url": "http://localhost:8000",
        "celery_broker_url": f"sqla+{parse_database_url(database_url).render_as_string(hide_password=False)}",
        "media_url": (get_data_directory(database_url) / "media").as_uri(),
        "smtp_host": "127.0.0.1",
        "smtp_port": 8025,
        "smtp_start_tls": False,
        "mail_sender": "Kickstand <hello@example.com>",
        "sign_in_codes_per_address_per_hour": 10_000,
        "transfer_instructions": "Example Bank\nRouting number 110000000\nAccount number 000123456789",
    }
    unset_defaults = {name: value for name, value in defaults.items() if not os.environ.get(name.upper())}
    return Settings(database_url=database_url, **unset_defaults)
