from datetime import time
from pathlib import Path
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from pydantic import Field, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

PLACEHOLDER_SECRET_MARKERS = ("change", "example", "placeholder", "secret")


class DatabaseSettings(BaseSettings):
    """The subset of settings that migrations and the command line need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    signing_secret: Annotated[SecretStr, Field(min_length=32)]
    providers_factory: str = Field(description="Import path, 'module:function', of a function that returns Providers.")
    public_url: str = Field(description="The HTTPS origin of this server, used in emails and shared links.")
    celery_broker_url: str
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    media_url: str = Path("media").absolute().as_uri()

    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_start_tls: bool = True
    mail_sender: str

    ios_app_id: str | None = Field(default=None, description="TEAM_ID.BUNDLE_ID, for universal links.")
    android_package_name: str | None = None
    android_certificate_fingerprints: list[str] = []
    app_store_url: str | None = None
    play_store_url: str | None = None

    session_lifetime_days: PositiveInt = 90
    sign_in_codes_per_address_per_hour: PositiveInt = 30

    operator_name: str = "Kickstand"
    operator_time_zone: ZoneInfo = ZoneInfo("America/Chicago")
    business_opens_at: time = time(8)
    business_closes_at: time = time(18)
    payout_cutoff: time = time(14)
    transfer_instructions: str = Field(description="How a buyer sends the balance: bank, routing and account number.")

    deposit_cents: PositiveInt = 50_000
    reservation_minutes: PositiveInt = 30
    guarantee_days: PositiveInt = 7
    guarantee_miles: PositiveInt = 250
    guarantee_engine_hours: PositiveInt = 10
    offer_validity_days: PositiveInt = 7
    trade_credit_validity_days: PositiveInt = 14

    @field_validator("signing_secret")
    @classmethod
    def reject_placeholder_secret(cls, signing_secret: SecretStr) -> SecretStr:
        if any(marker in signing_secret.get_secret_value().lower() for marker in PLACEHOLDER_SECRET_MARKERS):
            raise ValueError("SIGNING_SECRET is a placeholder; generate one with `openssl rand -hex 32`")
        return signing_secret

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, public_url: str) -> str:
        if not public_url.startswith(("https://", "http://")):
            raise ValueError("PUBLIC_URL has no scheme; write it as https://host")
        return public_url.rstrip("/")
