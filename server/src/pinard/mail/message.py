"""Turns a queued mail into a MIME message."""

import re
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import format_datetime

from pydantic import BaseModel, ConfigDict

from pinard.mail.models import OutgoingMail
from pinard.settings import Settings

MESSAGE_ID_PATTERN = re.compile(r"<[!-;=?-~]{1,250}>")
CONTENT_TYPE_PATTERN = re.compile(r"([\w.+-]+)/([\w.+-]+)", re.ASCII)
# 7bit: the SMTP server need not support 8BITMIME. Message ids are too long to fold at 78.
MESSAGE_POLICY = SMTP.clone(cte_type="7bit", max_line_length=900)
BODY_POLICY = SMTP.clone(cte_type="7bit")


class StoredAttachment(BaseModel):
    filename: str
    content_type: str
    # Relative to FILE_STORAGE_DIR.
    path: str


class MailContent(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    subject: str
    body: str
    sender_name: str
    reply_to: str | None
    references: list[str]
    is_automatic: bool
    attachments: list[StoredAttachment]


def clean_header_text(text: str) -> str:
    """Collapse line breaks, and break up encoded words, which the email package would decode."""
    printable = "".join(character if character.isprintable() else " " for character in text)
    return " ".join(printable.split()).replace("=?", "= ?")


def build_message(settings: Settings, mail: OutgoingMail) -> EmailMessage:
    """Raises OSError when an attachment cannot be read."""
    content = MailContent.model_validate(mail.content)
    message = EmailMessage(policy=BODY_POLICY)
    message.set_content(content.body)
    for attachment in content.attachments:
        match = CONTENT_TYPE_PATTERN.fullmatch(attachment.content_type)
        maintype, subtype = match.groups() if match else ("application", "octet-stream")
        message.add_attachment(
            (settings.file_storage_dir / attachment.path).read_bytes(),
            maintype=maintype,
            subtype=subtype,
            filename=clean_header_text(attachment.filename),
        )
    message.policy = MESSAGE_POLICY
    message["From"] = Address(
        clean_header_text(content.sender_name), addr_spec=settings.sender_address
    )
    message["To"] = mail.recipient
    message["Subject"] = clean_header_text(content.subject)
    message["Date"] = format_datetime(mail.created_at)
    message["Message-ID"] = mail.message_id
    if content.reply_to:
        message["Reply-To"] = content.reply_to
    if references := list(filter(MESSAGE_ID_PATTERN.fullmatch, content.references)):
        message["In-Reply-To"] = references[-1]
        message["References"] = " ".join(references)
    if content.is_automatic:
        message["Auto-Submitted"] = "auto-generated"
    return message
