"""Reads and writes of lab records that the import and the assignment share."""

from collections.abc import Collection

from pinard.labs.collections import LAB_ORDERS
from pinard.labs.models import LabOrder
from pinard.messaging.review import file_review_item
from pinard.records import get_document, save_record
from pinard.sync.batch import WriteBatch
from pinard.sync.definition import Document
from pinard.sync.documents import find_documents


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
