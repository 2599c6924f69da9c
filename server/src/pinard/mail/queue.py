"""Queues mail in the caller's transaction. The worker sends it after the commit."""

from collections.abc import Iterable, Sequence
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import NamedTuple

from email_validator import EmailNotValidError, validate_email
from sqlalchemy import select
from sqlalchemy.orm import Session

from pinard.errors import ApiError, ErrorCode
from pinard.identifiers import create_id
from pinard.mail.message import MailContent, StoredAttachment
from pinard.mail.models import MailStatus, OutgoingMail
from pinard.settings import Settings

DEFAULT_RETRY_WINDOW = timedelta(days=2)


class MailAttachment(NamedTuple):
    filename: str
    content_type: str
    # A file under FILE_STORAGE_DIR. It is read when the mail is sent.
    path: Path


def is_mail_configured(settings: Settings) -> bool:
    return settings.smtp_url is not None


def require_mail_configured(settings: Settings) -> None:
    if not is_mail_configured(settings):
        raise ApiError(ErrorCode.NOT_CONFIGURED, "SMTP_URL is not set", field="mail")


def parse_address(address: str, *, field: str = "email") -> str:
    """Return the ASCII form of one email address, or raise `invalid_value` for `field`."""
    try:
        parsed = validate_email(address.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        raise ApiError(ErrorCode.INVALID_VALUE, "expected one email address", field=field) from None
    return str(parsed.ascii_email)


def queue_mail(
    session: Session,
    settings: Settings,
    *,
    recipient: str,
    subject: str,
    body: str,
    practice_id: str | None = None,
    sender_name: str = "Pinard",
    reply_to: str | None = None,
    references: Sequence[str] = (),
    attachments: Sequence[MailAttachment] = (),
    is_automatic: bool = True,
    retry_window: timedelta = DEFAULT_RETRY_WINDOW,
    mail_id: str | None = None,
) -> OutgoingMail:
    """Queue a plain-text mail. With the `mail_id` of a stored mail, return that one unchanged.

    `references` are the thread's Message-IDs, oldest first; the last becomes In-Reply-To.
    `is_automatic` suppresses auto-replies: pass False for text that a person wrote.
    Raises `not_configured` without SMTP_URL, and `invalid_value` for a malformed address.
    """
    if mail_id and (stored_mail := session.get(OutgoingMail, mail_id)):
        return stored_mail
    require_mail_configured(settings)
    content = MailContent(
        subject=subject,
        body=body,
        sender_name=sender_name,
        reply_to=reply_to and parse_address(reply_to, field="replyTo"),
        references=list(references),
        is_automatic=is_automatic,
        attachments=[
            StoredAttachment(
                filename=attachment.filename,
                content_type=attachment.content_type,
                path=str(attachment.path.relative_to(settings.file_storage_dir)),
            )
            for attachment in attachments
        ],
    )
    now = datetime.now(UTC)
    mail_id = mail_id or create_id()
    mail = OutgoingMail(
        id=mail_id,
        practice_id=practice_id,
        message_id=f"<{mail_id}@{settings.sender_address.rpartition('@')[2]}>",
        recipient=parse_address(recipient),
        content=content.model_dump(),
        status=MailStatus.QUEUED,
        attempt_count=0,
        created_at=now,
        next_attempt_at=now,
        expires_at=now + retry_window,
    )
    session.add(mail)
    session.flush()
    return mail


def find_mail(session: Session, mail_ids: Iterable[str]) -> dict[str, OutgoingMail]:
    """Return queued and completed mail by id. `status` and `failure` hold the outcome."""
    statement = select(OutgoingMail).where(OutgoingMail.id.in_(list(mail_ids)))
    return {mail.id: mail for mail in session.scalars(statement)}
