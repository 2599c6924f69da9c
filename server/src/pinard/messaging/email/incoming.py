"""Files an incoming email under its client, or in the review inbox. It never guesses."""

from collections.abc import Sequence
from hashlib import sha256
from typing import NamedTuple

import orjson
from sqlalchemy import func
from sqlalchemy.orm import Session

from pinard.clients.models import Client
from pinard.context import AppContext
from pinard.files.schemas import MAX_FILE_BYTES
from pinard.files.storage import store_file
from pinard.identifiers import derive_id
from pinard.messaging.email.parsing import (
    EmailAttachment,
    ParsedEmail,
    UnreadableEmailError,
    build_summary,
    describe_email,
    parse_email,
)
from pinard.messaging.models import EmailHeaders, Message
from pinard.messaging.review import file_review_item, sanitize_text
from pinard.messaging.service import create_message
from pinard.schemas import MAX_SHORT_TEXT_LENGTH, MAX_TEXT_LENGTH
from pinard.sync.batch import open_write_batch
from pinard.sync.definition import Document
from pinard.sync.documents import select_scoped

ORIGINAL_NAME = "Original email.eml"
ORIGINAL_TYPE = "message/rfc822"
MAX_MATCHED_HEADERS = 100


class ClientMatch(NamedTuple):
    client_id: str | None
    # Without `client_id`: why, and who it might be.
    cause: str = ""
    suggested_client_ids: Sequence[str] = ()


def file_email(
    context: AppContext, practice_id: str, content: bytes, *, received_at: str | None = None
) -> None:
    """File one RFC 5322 message. A repeat of the same message writes nothing."""
    try:
        if len(content) > MAX_FILE_BYTES:
            raise UnreadableEmailError("oversizedEmail")
        email = parse_email(content)
    except UnreadableEmailError as error:
        file_unreadable_email(context, practice_id, content, cause=error.cause)
        return
    message_id = derive_message_id(practice_id, email, content)
    files = list(email.attachments)
    if len(email.body) > MAX_TEXT_LENGTH:
        files.append(EmailAttachment(ORIGINAL_NAME, ORIGINAL_TYPE, content))
    attachments = [store_attachment(context, practice_id, file) for file in files]

    with open_write_batch(context, practice_id) as batch:
        match = match_client(batch.session, practice_id, email)
        payload = {
            "clientId": match.client_id,
            "channel": "email",
            "direction": "in",
            "at": batch.clamp_time(received_at),
            "emailAddress": sanitize_text(", ".join(email.senders)),
            "subject": sanitize_text(email.subject),
            "body": sanitize_text(email.body),
            "attachments": attachments or None,
        }
        if not create_message(batch, message_id, payload):
            return
        if email.message_id_header:
            batch.session.add(
                EmailHeaders(
                    practice_id=practice_id,
                    id=message_id,
                    message_id_header=email.message_id_header,
                    reference_headers=email.reference_headers,
                )
            )
        if match.client_id is None:
            file_review_item(
                batch,
                kind="email",
                key=message_id,
                cause=match.cause,
                summary=build_summary(email),
                source_id=message_id,
                suggested_client_ids=match.suggested_client_ids,
            )


def derive_message_id(practice_id: str, email: ParsedEmail, content: bytes) -> str:
    """Two deliveries of one email differ in their trace headers, and some senders reuse an id."""
    if email.message_id_header is None:
        return derive_id(practice_id, f"email:{sha256(content).hexdigest()}")
    texts = [email.message_id_header, *email.senders, email.subject, email.body]
    digest = sha256(orjson.dumps([text.encode(errors="replace").hex() for text in texts]))
    for attachment in email.attachments:
        digest.update(attachment.content)
    return derive_id(practice_id, f"email:{digest.hexdigest()}")


def store_attachment(context: AppContext, practice_id: str, file: EmailAttachment) -> Document:
    """The file has no owning client, because the email can be moved to another."""
    file_id = derive_id(practice_id, f"emailFile:{sha256(file.content).hexdigest()}")
    with context.sessions.begin() as session:
        store_file(
            session,
            context.settings,
            practice_id=practice_id,
            file_id=file_id,
            content=file.content,
            content_type=file.content_type,
        )
    content_type = file.content_type[:MAX_SHORT_TEXT_LENGTH]
    return {"fileId": file_id, "name": file.name, "contentType": content_type}


def file_unreadable_email(
    context: AppContext, practice_id: str, content: bytes, *, cause: str
) -> None:
    file_id = None
    if 0 < len(content) <= MAX_FILE_BYTES:
        original = EmailAttachment(ORIGINAL_NAME, ORIGINAL_TYPE, content)
        file_id = store_attachment(context, practice_id, original)["fileId"]
    summary = describe_email(content)
    with open_write_batch(context, practice_id) as batch:
        file_review_item(
            batch,
            kind="email",
            key=sha256(content).hexdigest(),
            cause=cause,
            summary=summary,
            original_file_id=file_id,
            original_file_name=file_id and ORIGINAL_NAME,
        )


def match_client(session: Session, practice_id: str, email: ParsedEmail) -> ClientMatch:
    thread_ids = find_clients_by_references(session, practice_id, email.reference_headers)
    sender_ids = find_clients_by_address(session, practice_id, email.senders)
    candidates = sorted(thread_ids | sender_ids)
    if not email.senders:
        return ClientMatch(None, "missingSender", candidates)
    if email.has_failed_sender_check:
        return ClientMatch(None, "failedSenderCheck", candidates)
    if not candidates:
        return ClientMatch(None, "unknownSender")
    if len(thread_ids) > 1 or (thread_ids and sender_ids and thread_ids.isdisjoint(sender_ids)):
        return ClientMatch(None, "conflictingSender", candidates)
    # The thread decides between clients who share an address, such as a mother and her baby.
    matched_ids = thread_ids or sender_ids
    if len(matched_ids) > 1:
        return ClientMatch(None, "ambiguousSender", candidates)
    return ClientMatch(matched_ids.pop())


def find_clients_by_references(
    session: Session, practice_id: str, references: Sequence[str]
) -> set[str]:
    """Only the practice's own Message-IDs count: an outsider cannot guess or choose them."""
    referenced_ids = (
        select_scoped(EmailHeaders, practice_id)
        .with_only_columns(EmailHeaders.id)
        .where(EmailHeaders.message_id_header.in_(references[-MAX_MATCHED_HEADERS:]))
    )
    statement = (
        select_scoped(Message, practice_id)
        .with_only_columns(Message.client_id)
        .where(Message.id.in_(referenced_ids), Message.direction == "out")
    )
    return set(filter(None, session.scalars(statement)))


def find_clients_by_address(
    session: Session, practice_id: str, addresses: Sequence[str]
) -> set[str]:
    storable_addresses = [sanitize_text(address) for address in addresses[:MAX_MATCHED_HEADERS]]
    statement = (
        select_scoped(Client, practice_id)
        .with_only_columns(Client.id)
        .where(
            Client.deleted_at.is_(None), func.lower(func.trim(Client.email)).in_(storable_addresses)
        )
    )
    return set(session.scalars(statement))
