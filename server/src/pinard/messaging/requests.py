"""Bodies of the staff endpoints."""

from typing import Annotated, Self

from pydantic import EmailStr, Field, model_validator

from pinard.errors import ApiError, ErrorCode
from pinard.messaging.schemas import MessageAttachment, MessageChannel
from pinard.schemas import RecordId, ShortText, Text
from pinard.sync.commands import CommandRequest

MAX_OUTGOING_ATTACHMENTS = 20


class SendMessageRequest(CommandRequest):
    """`id` becomes the id of the message."""

    client_id: RecordId
    channel: MessageChannel
    body: Text = ""
    # The remaining fields apply to email only.
    email_address: EmailStr | None = None
    subject: ShortText | None = None
    attachments: Annotated[list[MessageAttachment], Field(max_length=MAX_OUTGOING_ATTACHMENTS)] = []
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
    message_ids: Annotated[list[RecordId], Field(min_length=1, max_length=500)]


class AssignEmailRequest(CommandRequest):
    message_id: RecordId
    client_id: RecordId
