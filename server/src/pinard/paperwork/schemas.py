from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from pinard.errors import ApiError, ErrorCode
from pinard.schemas import (
    Boolean,
    Instant,
    Integer,
    Number,
    RecordId,
    RequiredText,
    ShortText,
    Text,
)
from pinard.sync.definition import RecordFields

MAX_TEMPLATE_PAGES = 100
MAX_TEMPLATE_BOXES = 500
ROUNDING_TOLERANCE = 1e-6

PageFraction = Annotated[Number, Field(ge=0, le=1)]


class TemplateBox(RecordFields):
    """A box in fractions of the displayed page, from its top left corner. `page` counts from 0."""

    id: RecordId
    type: Literal["text", "check", "signature"]
    page: Annotated[Integer, Field(ge=0, lt=MAX_TEMPLATE_PAGES)]
    x: PageFraction
    y: PageFraction
    w: Annotated[PageFraction, Field(gt=0)]
    h: Annotated[PageFraction, Field(gt=0)]
    required: Boolean
    label: ShortText | None = None
    prefill: Literal["name", "dob", "date"] | None = None

    @model_validator(mode="after")
    def check_bounds(self) -> Self:
        if max(self.x + self.w, self.y + self.h) > 1 + ROUNDING_TOLERANCE:
            raise ValueError("box extends beyond its page")
        return self


class DocumentTemplateFields(RecordFields):
    name: RequiredText
    file_id: RecordId
    page_count: Annotated[Integer, Field(ge=1, le=MAX_TEMPLATE_PAGES)]
    fields: Annotated[list[TemplateBox], Field(max_length=MAX_TEMPLATE_BOXES)]
    active: Boolean
    order: Annotated[Integer, Field(ge=0, le=1_000_000)]
    purpose: Literal["intake", "onRequest"]
    client_types: Annotated[list[Literal["prenatal", "primary", "newborn"]], Field(max_length=3)]

    @model_validator(mode="after")
    def check_box_pages(self) -> Self:
        if any(box.page >= self.page_count for box in self.fields):
            message = f"a box is beyond page_count={self.page_count}"
            raise ApiError(ErrorCode.OUT_OF_RANGE, message, field="fields")
        return self


class DocumentRequestFields(RecordFields):
    client_id: RecordId
    template_id: RecordId


class BoxValue(RecordFields):
    """A completed box: its text, or true for a check mark or a signature."""

    box_id: RecordId
    label: ShortText
    value: Text | Boolean


BoxValues = Annotated[list[BoxValue], Field(max_length=MAX_TEMPLATE_BOXES)]


class SignedDocumentFields(RecordFields):
    client_id: RecordId
    episode_id: RecordId | None = None
    template_id: RecordId
    request_id: RecordId | None = None
    # The template's name at the time of signing.
    name: RequiredText
    outcome: Literal["signed", "declined", "paper"]
    source: Literal["kiosk", "portal", "staff"]
    signer_name: Text | None = None
    completed_at: Instant
    values: BoxValues | None = None
    file_id: RecordId | None = None
    sha256: Annotated[str, Field(pattern=r"^[0-9a-f]{64}$")] | None = None
    note: Text | None = None

    @model_validator(mode="after")
    def check_evidence(self) -> Self:
        evidence = {"fileId": self.file_id, "sha256": self.sha256, "signerName": self.signer_name}
        for field, value in evidence.items():
            if self.outcome == "signed" and not value:
                raise ApiError(ErrorCode.REQUIRED, "outcome=signed requires it", field=field)
        return self
