"""Server settings, read from the environment."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that `pinard migrate` needs."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, extra="ignore")

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^(rediss?|unix)://", repr=False)
    secret_key: SecretStr = Field(min_length=32)
    file_storage_dir: Path
    public_url: str = Field(pattern=r"^https?://")
    smtp_url: str | None = Field(default=None, repr=False)
