"""The queue of outgoing mail. It does not sync to devices."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pinard.database import Base, JsonObject, UuidColumn


class MailStatus(StrEnum):
    QUEUED = "queued"
    # Not sent until it is set to QUEUED again.
    HELD = "held"
    SENT = "sent"
    FAILED = "failed"


class MailFailure(StrEnum):
    RECIPIENT_REFUSED = "recipient_refused"
    MESSAGE_REFUSED = "message_refused"
    # The SMTP server was unreachable, or refused the login or the sender.
    SERVER_UNAVAILABLE = "server_unavailable"
    ATTACHMENT_MISSING = "attachment_missing"
    NOT_CONFIGURED = "not_configured"


class OutgoingMail(Base):
    __tablename__ = "outgoing_mail"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where=text("status = 'queued'")),)

    id: Mapped[UuidColumn] = mapped_column(primary_key=True)
    practice_id: Mapped[UuidColumn | None] = mapped_column(
        ForeignKey("practice_counters.practice_id")
    )
    # The Message-ID header, `<id@host>`. A reply names it in In-Reply-To.
    message_id: Mapped[str] = mapped_column(index=True)
    recipient: Mapped[str]
    # A `MailContent`. Cleared on completion, because it can hold a link token or health data.
    content: Mapped[JsonObject | None]
    # A `MailStatus`.
    status: Mapped[str]
    # The `MailFailure` of the last attempt, also while a retry is due.
    failure: Mapped[str | None]
    attempt_count: Mapped[int]
    created_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime]
    # No attempt starts after this time.
    expires_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]
