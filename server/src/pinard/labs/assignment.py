"""Moves an imported report, with all of its results, into a chart or back to the review inbox."""

from pinard.errors import ApiError, ErrorCode
from pinard.identifiers import derive_id
from pinard.labs.collections import LAB_RESULTS
from pinard.labs.models import LabResult
from pinard.labs.records import find_orders, open_review_item
from pinard.messaging.collections import REVIEW_ITEMS
from pinard.messaging.models import ReviewItem
from pinard.messaging.review import resolve_review_item
from pinard.records import get_document, save_record
from pinard.sync.batch import WriteBatch
from pinard.sync.definition import RecordKey
from pinard.sync.documents import find_documents
from pinard.sync.mutation import Author


def assign_report(
    batch: WriteBatch, *, command_id: str, report_id: str, client_id: str | None, author: Author
) -> None:
    if batch.get_event_status(command_id):
        return
    report = get_document(batch, "labReports", report_id)
    if "revision" not in report:
        raise ApiError(ErrorCode.NOT_FOUND, f"report_id={report_id} is not an imported report")
    previous_client_id = report.get("clientId")
    key = RecordKey("labReports", report_id)
    if previous_client_id and previous_client_id != client_id:
        batch.append_event(
            event_id=derive_id(command_id, "removal"),
            action="labReportRemoved",
            key=key,
            author=author,
            client_id=previous_client_id,
        )
    batch.append_event(
        event_id=command_id, action="labReportAssigned", key=key, author=author, client_id=client_id
    )
    if previous_client_id != client_id:
        move_records(batch, report_id, client_id, author)
        update_orders(batch, report.get("orderNumber"), previous_client_id, client_id, author)
    if client_id is None:
        open_review_item(batch, report_id, "labRemoved")
        return
    condition = ReviewItem.source_id == report_id
    for item in find_documents(batch.session, REVIEW_ITEMS, batch.practice_id, condition):
        resolve_review_item(batch, item["id"], author)


def move_records(batch: WriteBatch, report_id: str, client_id: str | None, author: Author) -> None:
    """The report needs review again, since a review holds for one client."""
    revision = get_document(batch, "labReports", report_id)["revision"]
    values = {"clientId": client_id, "visitId": None, "revision": revision + 1}
    save_record(batch, "labReports", report_id, values, author)
    condition = LabResult.report_id == report_id
    results = find_documents(batch.session, LAB_RESULTS, batch.practice_id, condition)
    batch.load_records(RecordKey("labResults", result["id"]) for result in results)
    for result in results:
        save_record(batch, "labResults", result["id"], {"clientId": client_id}, author)


def update_orders(
    batch: WriteBatch,
    order_number: str | None,
    previous_client_id: str | None,
    client_id: str | None,
    author: Author,
) -> None:
    for order in find_orders(batch, [order_number] if order_number else []):
        if order["clientId"] == client_id:
            save_record(batch, "labOrders", order["id"], {"status": "resulted"}, author)
        elif order["clientId"] == previous_client_id and order["status"] == "resulted":
            save_record(batch, "labOrders", order["id"], {"status": "ordered"}, author)
