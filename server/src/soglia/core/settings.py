"""Settings, read from the environment variables of the same names."""

from pathlib import Path
from typing import cast

from flask import current_app
from pydantic import Field, NonNegativeInt, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """The settings that every entry point needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    storage_directory: Path
    redis_url: str | None = None
    trusted_proxy_count: NonNegativeInt = 0
    hourly_codes_per_client_address: PositiveInt = 30
    job_resubmission_seconds: PositiveInt = 30
    starting_coins: NonNegativeInt = 5
    requests_per_minute: PositiveInt = 3000


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
