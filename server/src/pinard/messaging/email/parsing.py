"""Reads the sender, text and attachments of a MIME message."""

import mimetypes
import re
from dataclasses import dataclass, field
from email import errors, message_from_bytes, policy
from email.message import EmailMessage
from pathlib import PurePosixPath
from typing import NamedTuple, cast

from pinard.mail.message import CONTENT_TYPE_PATTERN, MESSAGE_ID_PATTERN
from pinard.messaging.email.html_text import convert_html_to_text

ENCRYPTED_TYPES = frozenset(
    {"multipart/encrypted", "application/pkcs7-mime", "application/x-pkcs7-mime"}
)
# After these defects the email package returns undecoded content without raising.
FATAL_DEFECTS = (
    errors.NoBoundaryInMultipartDefect,
    errors.StartBoundaryNotFoundDefect,
    errors.InvalidBase64LengthDefect,
)
MAX_FILENAME_STEM_LENGTH = 100
MAX_ATTACHMENT_COUNT = 100


class UnreadableEmailError(Exception):
    """`cause` is the code that the review inbox shows."""

    def __init__(self, cause: str) -> None:
        super().__init__(f"cause={cause}")
        self.cause = cause


class EmailAttachment(NamedTuple):
    name: str
    content_type: str
    content: bytes


@dataclass
class ParsedEmail:
    # Lowercase addresses from the From header.
    senders: list[str]
    subject: str
    message_id_header: str | None
    # References, then In-Reply-To: oldest first.
    reference_headers: list[str]
    has_failed_sender_check: bool
    body: str = ""
    attachments: list[EmailAttachment] = field(default_factory=list)


def parse_email(content: bytes) -> ParsedEmail:
    """Raises UnreadableEmailError."""
    try:
        message = message_from_bytes(content, policy=policy.default)
        if message.get_content_type() in ENCRYPTED_TYPES:
            raise UnreadableEmailError("encryptedEmail")
        email = read_headers(message)
        email.body = read_part(message, email.attachments).replace("\r\n", "\n").strip()
    except UnreadableEmailError:
        raise
    # The email package raises many undocumented types for malformed headers and charsets.
    except Exception:
        raise UnreadableEmailError("unreadableEmail") from None
    if len(email.attachments) > MAX_ATTACHMENT_COUNT:
        raise UnreadableEmailError("tooManyAttachments")
    if not (email.senders or email.subject or email.message_id_header):
        raise UnreadableEmailError("unreadableEmail")
    return email


def describe_email(content: bytes) -> str:
    """Return the subject and sender of an unreadable email, where its headers allow."""
    try:
        email = read_headers(
            message_from_bytes(content.partition(b"\r\n\r\n")[0], policy=policy.default)
        )
    except Exception:
        return ""
    return build_summary(email)


def build_summary(email: ParsedEmail) -> str:
    return " · ".join(filter(None, [email.subject, ", ".join(email.senders)]))


def read_headers(message: EmailMessage) -> ParsedEmail:
    def list_raw_values(name: str) -> list[str]:
        return [value for key, value in message.raw_items() if key.lower() == name]

    def list_message_ids(*names: str) -> list[str]:
        text = " ".join(value for name in names for value in list_raw_values(name))
        return list(dict.fromkeys(MESSAGE_ID_PATTERN.findall(text)))

    addresses = [address for header in message.get_all("From", []) for address in header.addresses]
    # The receiving server adds its verdict above any that the sender wrote.
    verdict = next(iter(list_raw_values("authentication-results")), "")
    return ParsedEmail(
        senders=[address.addr_spec.lower() for address in addresses if address.domain],
        subject=" ".join(str(message.get("Subject", "")).split()),
        message_id_header=next(iter(list_message_ids("message-id")), None),
        reference_headers=list_message_ids("references", "in-reply-to"),
        has_failed_sender_check=bool(re.search(r"\bdmarc=fail\b", verdict, re.IGNORECASE)),
    )


def read_part(part: EmailMessage, attachments: list[EmailAttachment]) -> str:
    """Return the text of `part` and append its files to `attachments`."""
    check_defects(part)
    content_type = part.get_content_type()
    if part.get_content_maintype() == "multipart":
        # Apple Mail splits the text around each attachment, and nests those in an alternative.
        texts = [read_part(cast(EmailMessage, child), attachments) for child in part.iter_parts()]
        texts = [text.strip() for text in texts if text.strip()]
        return "\n\n".join(texts[:1] if content_type == "multipart/alternative" else texts)
    if part.is_multipart():
        content = b"".join(cast(EmailMessage, child).as_bytes() for child in part.get_payload())
    else:
        content = cast(bytes, part.get_payload(decode=True))
        check_defects(part)
    is_file = part.is_attachment() or part.get_filename() is not None
    if content_type in ("text/plain", "text/html") and not is_file:
        text = content.decode(part.get_content_charset("utf-8"), errors="replace")
        return convert_html_to_text(text) if content_type == "text/html" else text
    if content:
        attachments.append(build_attachment(part, content))
    return ""


def check_defects(part: EmailMessage) -> None:
    if any(isinstance(defect, FATAL_DEFECTS) for defect in part.defects):
        raise UnreadableEmailError("unreadableEmail")


def build_attachment(part: EmailMessage, content: bytes) -> EmailAttachment:
    content_type = part.get_content_type()
    default_name = f"Attachment{mimetypes.guess_extension(content_type) or ''}"
    # A device writes the file under this name when it is shared, so it must not hold a path.
    printable_name = "".join(filter(str.isprintable, part.get_filename() or ""))
    path = PurePosixPath(re.sub(r'[/\\:*?"<>|%#]', "_", printable_name).strip(" .") or default_name)
    name = path.stem[:MAX_FILENAME_STEM_LENGTH] + path.suffix[:20]
    if content_type == "application/octet-stream" or not CONTENT_TYPE_PATTERN.fullmatch(
        content_type
    ):
        content_type = mimetypes.guess_type(name)[0] or "application/octet-stream"
    return EmailAttachment(name, content_type, content)
