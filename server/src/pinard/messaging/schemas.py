"""The fields of the messaging collections."""

from typing import Literal

from pinard.schemas import Boolean, Instant, RecordId, RequiredText, ShortText, Text
from pinard.sync.definition import RecordFields

MessageChannel = Literal["chat", "email"]
ReviewKind = Literal["email", "labResult", "unreadableLab", "claimReply"]


class MessageAttachment(RecordFields):
    file_id: RecordId
    name: RequiredText
    content_type: RequiredText


class MessageFields(RecordFields):
    # Absent only while an incoming email waits in the review inbox.
    client_id: RecordId | None = None
    channel: MessageChannel
    direction: Literal["in", "out"]
    body: Text | None = None
    urgent: Boolean | None = None
    at: Instant
    subject: Text | None = None
    # The other party: the sender of an incoming email, the recipient of an outgoing one.
    email_address: Text | None = None
    email_status: Literal["queued", "sent", "failed"] | None = None
    attachments: list[MessageAttachment] | None = None
    # Whether staff have read an incoming message. A boolean, so two devices cannot conflict.
    is_read: Boolean | None = None
    # When the client saw an outgoing chat message.
    seen_at: Instant | None = None
    responded_at: Instant | None = None
    responded_by: RecordId | None = None


class ReviewItemFields(RecordFields):
    kind: ReviewKind
    # A camelCase code; the app shows the text of the locale key `review.causes.<code>`.
    cause: RequiredText
    summary: Text
    details: Text | None = None
    # The record that waits for a client, in the collection that `kind` implies.
    source_id: RecordId | None = None
    original_file_id: RecordId | None = None
    original_file_name: ShortText | None = None
    suggested_client_ids: list[RecordId] | None = None
    status: Literal["open", "resolved", "dismissed"]
