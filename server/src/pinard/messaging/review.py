"""The review inbox: what arrived from outside and could not be filed under a client."""

from collections.abc import Sequence

from pinard.identifiers import derive_id
from pinard.messaging.schemas import ReviewKind
from pinard.schemas import MAX_SHORT_TEXT_LENGTH, MAX_TEXT_LENGTH
from pinard.sync.batch import WriteBatch
from pinard.sync.definition import RecordKey
from pinard.sync.mutation import SERVER_AUTHOR, Author, Mutation
from pinard.sync.service import apply_mutation


def sanitize_text(text: str, max_length: int = MAX_TEXT_LENGTH) -> str:
    """Make external text storable: drop NUL, replace lone surrogates and cut to `max_length`."""
    storable = text.replace("\x00", "").encode(errors="replace").decode()
    return storable if len(storable) <= max_length else f"{storable[: max_length - 1]}…"


def shorten_text(text: str) -> str | None:
    """Make external text fit a one-line field. Empty text gives None."""
    return sanitize_text(text, MAX_SHORT_TEXT_LENGTH) or None


def file_review_item(
    batch: WriteBatch,
    *,
    kind: ReviewKind,
    key: str,
    cause: str,
    summary: str,
    details: str | None = None,
    source_id: str | None = None,
    original_file_id: str | None = None,
    original_file_name: str | None = None,
    suggested_client_ids: Sequence[str] = (),
) -> str:
    """File an open item and return its id. A second call with `kind` and `key` writes nothing."""
    item_id = derive_id(batch.practice_id, f"review:{kind}:{sanitize_text(key)}")
    if batch.get_record(RecordKey("reviewItems", item_id)) is None:
        payload = {
            "kind": kind,
            "cause": cause,
            "summary": sanitize_text(summary, MAX_SHORT_TEXT_LENGTH),
            "details": details and sanitize_text(details),
            "sourceId": source_id,
            "originalFileId": original_file_id,
            "originalFileName": original_file_name
            and sanitize_text(original_file_name, MAX_SHORT_TEXT_LENGTH),
            "suggestedClientIds": list(suggested_client_ids) or None,
            "status": "open",
        }
        apply_mutation(
            batch,
            Mutation(collection="reviewItems", record_id=item_id, is_new=True, payload=payload),
        )
    return item_id


def resolve_review_item(batch: WriteBatch, item_id: str, author: Author = SERVER_AUTHOR) -> None:
    """Close an item from server code. Does nothing when it is unknown or already closed."""
    state = batch.get_record(RecordKey("reviewItems", item_id))
    if state is not None and state.document["status"] == "open":
        payload = {"status": "resolved"}
        apply_mutation(
            batch,
            Mutation(collection="reviewItems", record_id=item_id, payload=payload, author=author),
        )
