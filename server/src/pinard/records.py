"""Reads and writes single records inside a write batch."""

from zoneinfo import ZoneInfo

from pinard.sync.batch import WriteBatch
from pinard.sync.definition import Document, RecordKey
from pinard.sync.mutation import SERVER_AUTHOR, Author, Mutation
from pinard.sync.service import apply_mutation


def save_record(
    batch: WriteBatch,
    collection: str,
    record_id: str,
    values: Document,
    author: Author = SERVER_AUTHOR,
) -> bool:
    """Create the record or write the values that differ. Return whether anything was written."""
    state = batch.get_record(RecordKey(collection, record_id))
    stored = state.document if state else {}
    payload = {key: value for key, value in values.items() if stored.get(key) != value}
    if payload:
        mutation = Mutation(
            id=batch.create_event_id(),
            collection=collection,
            record_id=record_id,
            is_new=True,
            payload=payload,
            author=author,
        )
        apply_mutation(batch, mutation)
    return bool(payload)


def get_document(batch: WriteBatch, collection: str, record_id: str) -> Document:
    """Return the record's fields with this batch's writes applied; empty when it is unknown."""
    state = batch.get_record(RecordKey(collection, record_id))
    return dict(state.document) if state else {}


def get_timezone(batch: WriteBatch) -> ZoneInfo:
    return ZoneInfo(get_document(batch, "practices", batch.practice_id)["timezone"])
