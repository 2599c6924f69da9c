"""Credentials and sessions. None of these tables sync to devices."""

from datetime import datetime

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from pinard.database import Base, JsonObject, UuidColumn


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UuidColumn] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    password_hash: Mapped[str]


class AuthSession(Base):
    """A token's server-side state. `practice_id` is null until a practice is selected."""

    __tablename__ = "auth_sessions"
    __table_args__ = (
        ForeignKeyConstraint(["practice_id", "device_id"], ["devices.practice_id", "devices.id"]),
        Index(None, "practice_id", "device_id"),
    )

    id: Mapped[UuidColumn] = mapped_column(primary_key=True)
    account_id: Mapped[UuidColumn] = mapped_column(ForeignKey("accounts.id"), index=True)
    practice_id: Mapped[UuidColumn | None]
    device_id: Mapped[UuidColumn | None]
    device_key_hash: Mapped[str]
    device_label: Mapped[str]
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]


class FailedAttempt(Base):
    """A failed attempt, counted by the rate limiter under the hash of an email or an address."""

    __tablename__ = "failed_attempts"
    __table_args__ = (Index(None, "subject_hash", "at"),)

    id: Mapped[UuidColumn] = mapped_column(primary_key=True)
    subject_hash: Mapped[str]
    at: Mapped[datetime] = mapped_column(index=True)


class LinkToken(Base):
    """An emailed link. `subject` names what it acts on: an account, an address or a client."""

    __tablename__ = "link_tokens"
    __table_args__ = (Index(None, "purpose", "subject"), Index(None, "practice_id", "purpose"))

    id: Mapped[UuidColumn] = mapped_column(primary_key=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    purpose: Mapped[str]
    subject: Mapped[str]
    practice_id: Mapped[UuidColumn | None] = mapped_column(
        ForeignKey("practice_counters.practice_id")
    )
    details: Mapped[JsonObject]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # When it was used or revoked.
    ended_at: Mapped[datetime | None]
