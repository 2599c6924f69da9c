"""Reads and writes of lab records that the import and the assignment share."""

from collections.abc import Collection

from pinard.labs.collections import LAB_ORDERS
from pinard.labs.models import LabOrder
from pinard.messaging.review import file_review_item
from pinard.sync.batch import WriteBatch
from pinard.sync.definition import Document, RecordKey
from pinard.sync.documents import find_documents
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


def find_orders(batch: WriteBatch, order_numbers: Collection[str]) -> list[Document]:
    condition = LabOrder.order_number.in_({number.upper() for number in order_numbers})
    return find_documents(batch.session, LAB_ORDERS, batch.practice_id, condition)


def open_review_item(
    batch: WriteBatch, report_id: str, cause: str, suggested_client_ids: Collection[str] = ()
) -> str:
    """List an unassigned report in the review inbox, again if its item was closed."""
    report = get_document(batch, "labReports", report_id)
    name = " ".join(filter(None, (report.get("patientFirstName"), report.get("patientLastName"))))
    item_id = file_review_item(
        batch,
        kind="labResult",
        key=report_id,
        cause=cause,
        summary=" · ".join(filter(None, (name, report["title"]))),
        source_id=report_id,
        suggested_client_ids=list(suggested_client_ids),
    )
    save_record(batch, "reviewItems", item_id, {"status": "open", "cause": cause})
    return item_id
