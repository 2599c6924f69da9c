"""Email from staff: stores it under the client and follows it through the mail queue."""

from sqlalchemy import select

from pinard.context import AppContext
from pinard.errors import ApiError, ErrorCode
from pinard.files.models import StoredFile
from pinard.files.storage import build_content_path, check_file_size
from pinard.identifiers import derive_id
from pinard.mail.models import MailStatus
from pinard.mail.queue import MailAttachment, find_mail, parse_address, queue_mail
from pinard.messaging.models import EmailHeaders, Message
from pinard.messaging.requests import SendMessageRequest
from pinard.messaging.service import create_message, load_message, update_message
from pinard.practices.service import get_practice
from pinard.sync.batch import WriteBatch, open_write_batch
from pinard.sync.mutation import Author

MAX_REFERENCE_COUNT = 20


def derive_mail_id(practice_id: str, message_id: str) -> str:
    """The mail queue is shared by all practices, and a device chooses `message_id`."""
    return derive_id(practice_id, f"message:{message_id}")


def send_email(
    context: AppContext,
    batch: WriteBatch,
    request: SendMessageRequest,
    author: Author,
    *,
    reply_to: str | None,
) -> None:
    recipient = parse_address(request.email_address or "", field="emailAddress")
    payload = request.model_dump(include={"client_id", "body", "subject"}) | {
        "channel": "email",
        "direction": "out",
        "emailAddress": recipient,
        "emailStatus": "queued",
        "attachments": [item.model_dump() for item in request.attachments] or None,
    }
    if not create_message(batch, request.id, payload, author):
        return
    session, practice_id = batch.session, batch.practice_id
    references = list_references(batch, request.reply_to_id)
    mail = queue_mail(
        session,
        context.settings,
        mail_id=derive_mail_id(practice_id, request.id),
        practice_id=practice_id,
        recipient=recipient,
        sender_name=get_practice(session, practice_id).name,
        reply_to=reply_to,
        subject=request.subject or "",
        body=request.body,
        references=references,
        attachments=list_attachments(context, batch, request),
        is_automatic=False,
    )
    if batch.predates_restore(request.created_at):
        # It may have gone out before the restore, so an admin decides whether to release it.
        mail.status = MailStatus.HELD
    session.add(
        EmailHeaders(
            practice_id=practice_id,
            id=request.id,
            message_id_header=mail.message_id,
            reference_headers=references,
        )
    )


def list_references(batch: WriteBatch, parent_id: str | None) -> list[str]:
    parent = parent_id and batch.session.get(EmailHeaders, (batch.practice_id, parent_id))
    if not parent:
        return []
    return [*parent.reference_headers, parent.message_id_header][-MAX_REFERENCE_COUNT:]


def list_attachments(
    context: AppContext, batch: WriteBatch, request: SendMessageRequest
) -> list[MailAttachment]:
    attachments = []
    total_bytes = 0
    for item in request.attachments:
        file = batch.session.get(StoredFile, (batch.practice_id, item.file_id))
        if file is None:
            raise ApiError(ErrorCode.MISSING_REFERENCE, f"file_id={item.file_id} is not uploaded")
        if file.client_id not in (None, request.client_id):
            raise ApiError(ErrorCode.FORBIDDEN, f"file_id={file.id} belongs to another client")
        total_bytes += file.size_bytes
        path = build_content_path(context.settings, file)
        attachments.append(MailAttachment(item.name, item.content_type, path))
    check_file_size(total_bytes)
    return attachments


def update_email_statuses(context: AppContext) -> None:
    """Copy the outcome of each completed mail to its message."""
    with context.sessions() as session:
        queued_rows = session.execute(
            select(Message.practice_id, Message.id).where(Message.email_status == "queued")
        )
        keys = {
            derive_mail_id(practice_id, id_): (practice_id, id_) for practice_id, id_ in queued_rows
        }
        mails = find_mail(session, keys)
    for mail in mails.values():
        if mail.status not in (MailStatus.SENT, MailStatus.FAILED):
            continue
        practice_id, message_id = keys[mail.id]
        with open_write_batch(context, practice_id) as batch:
            if load_message(batch, message_id)["emailStatus"] == "queued":
                update_message(batch, message_id, {"emailStatus": mail.status})
