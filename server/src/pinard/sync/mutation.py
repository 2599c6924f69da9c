"""The input and the outcome of a write."""

from dataclasses import dataclass, field
from typing import Literal, NamedTuple

from pinard.database import JsonArray
from pinard.errors import ErrorDetail
from pinard.identifiers import create_id
from pinard.roles import Role
from pinard.schemas import MAX_SAFE_INTEGER
from pinard.sync.definition import Document, RecordKey

EventStatus = Literal["applied", "conflict"]
# As a base version: the writer has seen every earlier write, so nothing conflicts.
LATEST_VERSION = MAX_SAFE_INTEGER


@dataclass(frozen=True, slots=True)
class Author:
    user_id: str | None = None
    device_id: str | None = None
    submitted_by: str | None = None
    # None marks a write composed by server code, which is exempt from role and field checks.
    roles: frozenset[Role] | None = None


SERVER_AUTHOR = Author()


@dataclass(frozen=True, slots=True, kw_only=True)
class Mutation:
    collection: str
    record_id: str
    payload: Document
    author: Author = SERVER_AUTHOR
    # The audit event's id. A mutation with a stored id is a replay and writes nothing.
    id: str = field(default_factory=create_id)
    op: Literal["upsert", "delete"] = "upsert"
    is_new: bool = False
    base_version: int = LATEST_VERSION
    sequence: int = 0
    # None means the time of receipt.
    created_at: str | None = None

    @property
    def key(self) -> RecordKey:
        return RecordKey(self.collection, self.record_id)

    @property
    def is_sign_off(self) -> bool:
        return self.op == "upsert" and self.payload.get("signedOff") is True

    @property
    def is_recreation(self) -> bool:
        return self.op == "upsert" and "deletedAt" in self.payload


class MutationResult(NamedTuple):
    id: str
    status: EventStatus | Literal["rejected"]
    error: ErrorDetail | None = None


class WriteStamp(NamedTuple):
    """The write that set a path's current value."""

    version: int
    device_id: str | None
    sequence: int
    at: str


def encode_stamps(stamps: dict[str, WriteStamp]) -> JsonArray:
    """Store each write once, as `[version, device_id, sequence, at, paths]`."""
    paths_by_stamp: dict[WriteStamp, list[str]] = {}
    for path, stamp in stamps.items():
        paths_by_stamp.setdefault(stamp, []).append(path)
    return [(*stamp, paths) for stamp, paths in paths_by_stamp.items()]


def decode_stamps(field_versions: JsonArray) -> dict[str, WriteStamp]:
    stamps: dict[str, WriteStamp] = {}
    for *stamp, paths in field_versions:
        stamps |= dict.fromkeys(paths, WriteStamp(*stamp))
    return stamps


@dataclass(slots=True)
class RecordState:
    document: Document
    created_at: str
    created_by: str | None
    version: int = 0
    stamps: dict[str, WriteStamp] = field(default_factory=dict)
    deleted_at: str | None = None
    signed_at: str | None = None
    signed_by: str | None = None
