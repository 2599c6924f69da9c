from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pinard.database import Base, JsonArray, UuidColumn
from pinard.sync.models import PracticeScoped, SyncedRecord, build_table_args


class Message(SyncedRecord):
    __tablename__ = "messages"
    __table_args__ = (
        *build_table_args(client_id="clients"),
        # Partial indexes keep the periodic jobs independent of the number of stored messages.
        Index(
            "ix_messages_unanswered", "at", postgresql_where=text("urgent AND responded_at IS NULL")
        ),
        Index("ix_messages_queued", "at", postgresql_where=text("email_status = 'queued'")),
    )

    client_id: Mapped[UuidColumn | None]
    channel: Mapped[str]
    direction: Mapped[str]
    body: Mapped[str | None]
    urgent: Mapped[bool | None]
    at: Mapped[datetime]
    subject: Mapped[str | None]
    email_address: Mapped[str | None]
    email_status: Mapped[str | None]
    attachments: Mapped[JsonArray | None]
    is_read: Mapped[bool | None]
    seen_at: Mapped[datetime | None]
    responded_at: Mapped[datetime | None]
    responded_by: Mapped[UuidColumn | None]


class ReviewItem(SyncedRecord):
    __tablename__ = "review_items"
    __table_args__ = build_table_args()

    kind: Mapped[str]
    cause: Mapped[str]
    summary: Mapped[str]
    details: Mapped[str | None]
    source_id: Mapped[UuidColumn | None]
    original_file_id: Mapped[UuidColumn | None]
    original_file_name: Mapped[str | None]
    suggested_client_ids: Mapped[JsonArray | None]
    status: Mapped[str]


class EmailHeaders(PracticeScoped):
    """The threading headers of the email whose message has the same `id`."""

    __tablename__ = "email_headers"
    __table_args__ = (Index(None, "practice_id", "message_id_header"),)

    message_id_header: Mapped[str]
    reference_headers: Mapped[JsonArray]


class ReplyNotice(PracticeScoped):
    """A pending check of whether the client has seen the chat message with the same `id`."""

    __tablename__ = "reply_notices"

    client_id: Mapped[UuidColumn]
    due_at: Mapped[datetime]


class MailboxCursor(Base):
    """How far the practice's IMAP mailbox has been read."""

    __tablename__ = "mailbox_cursors"

    practice_id: Mapped[UuidColumn] = mapped_column(
        ForeignKey("practice_counters.practice_id"), primary_key=True
    )
    # Identifies the server, account, mailbox and UIDVALIDITY within which `last_uid` is valid.
    mailbox_key: Mapped[str]
    last_uid: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
