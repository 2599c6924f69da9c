"""Wire format of /sync."""

from typing import TYPE_CHECKING, Annotated, Any, Literal

from pydantic import Field, PlainValidator, ValidationError, field_validator

from pinard.errors import ErrorDetail, convert_validation_error
from pinard.registry import COLLECTIONS
from pinard.schemas import ApiModel, Boolean, Instant, RecordId, Version
from pinard.sync.checkpoint import CHECKPOINT_PATTERN
from pinard.sync.collection_schemas import (
    build_collection_union,
    build_patch_schema,
    build_record_schema,
)
from pinard.sync.mutation import EventStatus, MutationResult

MAX_PUSH_ITEMS = 500
MAX_PUSH_BYTES = 4 * 1024 * 1024
MAX_PAGE_SIZE = 1000


class PushItem(ApiModel):
    """The envelope of an outbox item. The write path validates `payload` against the record."""

    id: RecordId
    sequence: Version
    op: Literal["upsert", "delete"]
    collection: str
    record_id: RecordId
    is_new: Boolean = False
    base_version: Version
    payload: dict[str, Any] | None = None
    author_id: RecordId
    created_at: Instant

    @field_validator("collection")
    @classmethod
    def check_collection(cls, collection: str) -> str:
        if collection not in COLLECTIONS:
            raise ValueError("collection is unknown")
        return collection


def parse_push_item(item: Any) -> PushItem | MutationResult:
    """Parse one item, so that a malformed one is rejected without failing the request."""
    try:
        return PushItem.model_validate(item)
    except ValidationError as error:
        item_id = item.get("id") if isinstance(item, dict) else None
        return MutationResult(
            item_id[:36] if isinstance(item_id, str) and item_id.isascii() else "",
            "rejected",
            convert_validation_error(error.errors()[0]).detail,
        )


if TYPE_CHECKING:
    ParsedPushItem = PushItem | MutationResult
    Change = Any
else:
    TypedPushItem = build_collection_union(PushItem, "PushItem", payload=build_patch_schema)
    ParsedPushItem = Annotated[
        Any, PlainValidator(parse_push_item, json_schema_input_type=TypedPushItem)
    ]
    Change = build_collection_union(ApiModel, "Change", record=build_record_schema)


class PushRequest(ApiModel):
    checkpoint: Annotated[str, Field(pattern=CHECKPOINT_PATTERN)] | None = None
    items: list[ParsedPushItem]


class PushResult(ApiModel):
    id: str
    status: Literal["applied", "conflict", "rejected"]
    error: ErrorDetail | None = None


class PushResponse(ApiModel):
    checkpoint: str
    results: list[PushResult]


class AuditChange(ApiModel):
    field: str
    old_value: Any
    new_value: Any
    applied: bool


class AuditEventRecord(ApiModel):
    id: RecordId
    version: int
    action: str
    record_type: str
    record_id: RecordId
    client_id: RecordId | None
    user_id: RecordId | None
    submitted_by: RecordId | None
    device_id: RecordId | None
    sequence: int
    at: Instant
    received_at: Instant
    status: EventStatus
    changes: list[AuditChange]


class AuditResponse(ApiModel):
    events: list[AuditEventRecord]
    checkpoint: str
    cursor: int
    has_more: bool


class PullResponse(ApiModel):
    changes: list[Change]
    cursor: int
    has_more: bool
    checkpoint: str
    server_time: Instant
    # Every event after `auditSince`, when the request has one and they fit in one page.
    audit: AuditResponse | None = None
