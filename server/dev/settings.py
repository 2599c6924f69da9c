"""Loopback defaults for development and tests. The environment and `server/.env` override them."""

from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from pinard.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
MAIL_SINK_PORT = 8025


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY / ".env")

    database_url: str = "postgresql:///pinard_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"
    secret_key: SecretStr = SecretStr("development-only-secret-key-not-for-production")
    file_storage_dir: Path = SERVER_DIRECTORY / ".data" / "files"
    public_url: str = "http://localhost:8000"
    smtp_url: str | None = f"smtp://127.0.0.1:{MAIL_SINK_PORT}"
