"""Server settings, read from the environment."""

from pathlib import Path
from urllib.parse import urlsplit

from pydantic import EmailStr, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that `pinard migrate` needs."""

    model_config = SettingsConfigDict(
        hide_input_in_errors=True, extra="ignore", env_ignore_empty=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^(rediss?|unix)://", repr=False)
    secret_key: SecretStr = Field(min_length=32)
    file_storage_dir: Path
    public_url: str = Field(pattern=r"^https?://")
    # smtps:// is implicit TLS. smtp:// requires STARTTLS, except on loopback without a login.
    smtp_url: str | None = Field(default=None, repr=False)
    mail_from: EmailStr | None = None

    @field_validator("smtp_url")
    @classmethod
    def check_smtp_url(cls, smtp_url: str | None) -> str | None:
        if smtp_url is None:
            return None
        try:
            url = urlsplit(smtp_url)
            is_valid = url.scheme in {"smtp", "smtps"} and bool(url.hostname) and url.port != 0
        except ValueError:
            is_valid = False
        if not is_valid:
            raise ValueError("expected smtp[s]://user:password@host:port, percent-encoded")
        return smtp_url

    @property
    def sender_address(self) -> str:
        host = urlsplit(self.public_url).hostname or ""
        return self.mail_from or f"no-reply@{f'[IPv6:{host}]' if ':' in host else host}"
