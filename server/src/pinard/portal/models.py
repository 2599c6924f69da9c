"""Clients' credentials and sessions. They are separate from staff's, and do not sync."""

from datetime import datetime

from sqlalchemy import ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from pinard.database import Base, UuidColumn


class PortalAccount(Base):
    """One client's access. A parent's email address can have one account for each child."""

    __tablename__ = "portal_accounts"
    __table_args__ = (
        ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            deferrable=True,
            initially="DEFERRED",
        ),
    )

    practice_id: Mapped[UuidColumn] = mapped_column(primary_key=True)
    client_id: Mapped[UuidColumn] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    # Null until the invite is accepted.
    password_hash: Mapped[str | None]
    # The step of the health history at which she resumes.
    history_step_index: Mapped[int | None]


class PortalSession(Base):
    __tablename__ = "portal_sessions"
    __table_args__ = (
        ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["portal_accounts.practice_id", "portal_accounts.client_id"],
            ondelete="CASCADE",
        ),
        Index(None, "practice_id", "client_id"),
    )

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    practice_id: Mapped[UuidColumn]
    client_id: Mapped[UuidColumn]
    last_used_at: Mapped[datetime]
