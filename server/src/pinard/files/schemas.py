from typing import Annotated, Literal

from pydantic import Field

from pinard.schemas import ApiModel, Integer, RecordId, RequiredText
from pinard.sync.definition import RecordFields

MAX_FILE_BYTES = 25 * 1024 * 1024
# The body limit of an upload route. The margin holds multipart framing.
MAX_UPLOAD_BODY_BYTES = MAX_FILE_BYTES + 64 * 1024


class FileResponseBody(ApiModel):
    id: str
    sha256: str
    size_bytes: int


class AttachmentFields(RecordFields):
    client_id: RecordId
    file_id: RecordId
    name: RequiredText
    category: Literal[
        "outsideRecord", "ultrasound", "photo", "insuranceCardFront", "insuranceCardBack", "other"
    ]
    content_type: Literal["application/pdf", "image/jpeg"]
    size_bytes: Annotated[Integer, Field(ge=1, le=MAX_FILE_BYTES)]
