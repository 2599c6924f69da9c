"""Request and response bodies of the messaging endpoints."""

from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from pinard.errors import ApiError, ErrorCode
from pinard.messaging.schemas import MessageAttachment, MessageChannel
from pinard.schemas import TEXT_PATTERN, ApiModel, Boolean, Instant, RecordId, ShortText, Text
from pinard.sync.commands import CommandRequest

MAX_OUTGOING_ATTACHMENTS = 20
MAX_CHAT_LENGTH = 10_000

MessageIds = Annotated[list[RecordId], Field(min_length=1, max_length=1000)]


class SendMessageRequest(CommandRequest):
    """`id` becomes the id of the message."""

    client_id: RecordId
    channel: MessageChannel
    body: Text = ""
    # The remaining fields apply to email only.
    email_address: ShortText | None = None
    subject: ShortText | None = None
    attachments: list[MessageAttachment] = Field(default=[], max_length=MAX_OUTGOING_ATTACHMENTS)
    reply_to_id: RecordId | None = None

    @model_validator(mode="after")
    def check_channel_fields(self) -> Self:
        if not self.body.strip() and not self.attachments:
            raise ApiError(ErrorCode.REQUIRED, "body is blank", field="body")
        if self.channel == "email" and self.email_address is None:
            raise ApiError(ErrorCode.REQUIRED, "channel=email needs it", field="emailAddress")
        if self.channel == "chat" and (self.email_address or self.subject or self.attachments):
            raise ApiError(ErrorCode.INVALID_VALUE, "channel=chat takes only body", field="channel")
        return self


class RespondRequest(CommandRequest):
    message_ids: MessageIds


class AssignEmailRequest(CommandRequest):
    message_id: RecordId
    client_id: RecordId


class AlertAddressRequest(ApiModel):
    # None sends pages to the sign-in address.
    alert_email: ShortText | None


class PageStatus(ApiModel):
    id: RecordId
    recipient: str
    status: Literal["queued", "sent", "failed"]


class PortalMessageRequest(ApiModel):
    # Becomes the id of the message, so that a retry stores nothing.
    id: RecordId
    body: Annotated[str, Field(max_length=MAX_CHAT_LENGTH, pattern=TEXT_PATTERN)]
    urgent: Boolean = False

    @model_validator(mode="after")
    def check_body(self) -> Self:
        if not self.body.strip():
            raise ApiError(ErrorCode.REQUIRED, "body is blank", field="body")
        return self


class SeenRequest(ApiModel):
    message_ids: MessageIds


class PortalMessage(ApiModel):
    id: RecordId
    is_own: bool
    at: Instant
    body: str
    urgent: bool
    # Whether the other side has read it.
    is_seen: bool
    author_name: str | None
    responder_name: str | None


class PortalThread(ApiModel):
    # Newest first.
    messages: list[PortalMessage]
    has_more: bool
    unread_count: int
    has_unanswered_urgent: bool
    timezone: str
    on_call_phone: str | None
    quiet_start: str | None
    quiet_end: str | None
