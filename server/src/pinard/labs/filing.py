"""Files parsed reports as records. Filing the same content again writes nothing."""

from collections import defaultdict
from collections.abc import Sequence
from hashlib import sha256

import orjson

from pinard.identifiers import derive_id
from pinard.labs.collections import LAB_REPORTS, LAB_RESULTS
from pinard.labs.hl7.types import Observation, Report
from pinard.labs.matching import ClientIndex, Unmatched, normalize_text
from pinard.labs.models import LabReport, LabResult
from pinard.labs.records import find_orders, open_review_item
from pinard.labs.versions import (
    CONTENT_FIELDS,
    calculate_severity,
    is_newer_version,
    is_repeat,
)
from pinard.messaging.review import sanitize_text, shorten_text
from pinard.records import get_document, save_record
from pinard.sync.batch import WriteBatch
from pinard.sync.definition import Document, RecordKey
from pinard.sync.documents import find_documents

NOTE_SEPARATOR = "\n\n"
MAX_TITLE_PANEL_COUNT = 3

ReportKey = tuple[str | None, ...]


def derive_file_id(practice_id: str, content: bytes) -> str:
    return derive_id(practice_id, f"labFile:{sha256(content).hexdigest()}")


def describe_identity(report: Report) -> Document:
    patient = report.patient
    return {
        "labName": shorten_text(report.lab_name),
        "accession": shorten_text(report.accession),
        "patientLastName": shorten_text(patient.last_name),
        "patientFirstName": shorten_text(patient.first_name),
        "patientDob": patient.dob,
        "patientIdentifiers": [shorten_text(identifier) for identifier in patient.identifiers]
        or None,
    }


def get_report_key(report: Document) -> ReportKey:
    """Labs reuse accessions, so the key includes the patient."""
    return (
        *(report.get(field) for field in ("labName", "accession", "patientDob")),
        *(normalize_text(report.get(field)) for field in ("patientLastName", "patientFirstName")),
    )


def has_same_identifiers(first: Document, second: Document) -> bool:
    """A later message about the same patient can add an identifier."""
    first_ids, second_ids = (set(item.get("patientIdentifiers") or ()) for item in (first, second))
    is_nested = first_ids <= second_ids or second_ids <= first_ids
    return is_nested and bool(first_ids) == bool(second_ids)


def describe_observation(observation: Observation) -> Document:
    flag = observation.flag
    return {
        "panel": shorten_text(observation.panel),
        "test": shorten_text(observation.test),
        "testCode": shorten_text(observation.test_code),
        "value": sanitize_text(observation.value) or None,
        "unit": shorten_text(observation.unit),
        "referenceRange": sanitize_text(observation.reference_range) or None,
        "flag": flag.value,
        "rawFlag": shorten_text(flag.raw),
        "isCritical": flag.is_critical or None,
        "status": observation.status,
        "notes": sanitize_text("\n".join(observation.notes).strip()) or None,
        "collectedAt": observation.collected_at,
        "reportedAt": observation.reported_at,
    }


def build_title(panels: Sequence[str | None]) -> str:
    names = list(dict.fromkeys(filter(None, panels)))
    title = ", ".join(names[:MAX_TITLE_PANEL_COUNT])
    return shorten_text(title + ("…" if len(names) > MAX_TITLE_PANEL_COUNT else "")) or "?"


class ReportFiler:
    """Files `reports` in one write batch, with one query per collection."""

    def __init__(
        self, batch: WriteBatch, reports: Sequence[Report], client_index: ClientIndex
    ) -> None:
        self._batch = batch
        self._client_index = client_index
        self.result_count = 0
        self.changed_report_ids: set[str] = set()
        self.unassigned_report_ids: set[str] = set()
        batch.flush()
        accessions = LabReport.accession.in_({shorten_text(report.accession) for report in reports})
        keys = {get_report_key(describe_identity(report)) for report in reports}
        stored_reports = [
            report
            for report in find_documents(batch.session, LAB_REPORTS, batch.practice_id, accessions)
            if get_report_key(report) in keys
        ]
        stored_results = find_documents(
            batch.session,
            LAB_RESULTS,
            batch.practice_id,
            LabResult.report_id.in_([report["id"] for report in stored_reports]),
            LabResult.observation_key.is_not(None),
        )
        self._report_ids: dict[ReportKey, list[str]] = defaultdict(list)
        self._result_ids: dict[str, list[str]] = defaultdict(list)
        self._orders: dict[str, list[Document]] = defaultdict(list)
        for report in stored_reports:
            self._report_ids[get_report_key(report)].append(report["id"])
        for result in stored_results:
            self._result_ids[result["reportId"]].append(result["id"])
        for order in find_orders(batch, [report.order_number for report in reports]):
            self._orders[order["orderNumber"]].append(order)
        batch.load_records(RecordKey("labReports", report["id"]) for report in stored_reports)
        batch.load_records(RecordKey("labResults", result["id"]) for result in stored_results)
        batch.load_records(
            RecordKey("clients", client.id)
            for report in reports
            for client in client_index.find_identified(
                report.patient, self._list_order_client_ids(report)
            )
        )
        batch.load_records(
            RecordKey("labOrders", order["id"])
            for orders in self._orders.values()
            for order in orders
        )

    def file_report(self, report: Report) -> None:
        report_id, unmatched = self._find_or_create_report(report)
        has_new_results = self._file_results(report_id, report)
        results = [item for item in self._list_results(report_id) if not item.get("isSuperseded")]
        is_final = all(result.get("status") != "preliminary" for result in results)
        is_outdated = is_final and any(item.status == "preliminary" for item in report.observations)
        has_new_details = self._merge_details(report_id, report, is_outdated=is_outdated)
        stored = get_document(self._batch, "labReports", report_id)
        if stored["revision"] and not has_new_results and not has_new_details:
            return
        summary = {
            "title": build_title([*(result.get("panel") for result in results), *report.panels]),
            "severity": calculate_severity(results),
            "revision": stored["revision"] + 1,
            "receivedAt": self._batch.received_at,
        }
        save_record(self._batch, "labReports", report_id, summary)
        self.changed_report_ids.add(report_id)
        if "clientId" not in stored:
            self.unassigned_report_ids.add(report_id)
            match = unmatched or Unmatched("labUpdated", [])
            open_review_item(self._batch, report_id, match.cause, match.suggested_client_ids)
        elif is_final:
            for order in self._list_orders(report, stored["clientId"]):
                save_record(self._batch, "labOrders", order["id"], {"status": "resulted"})

    def _list_orders(self, report: Report, client_id: str | None = None) -> list[Document]:
        orders = self._orders.get(report.order_number.upper(), [])
        return [order for order in orders if client_id in (None, order["clientId"])]

    def _list_order_client_ids(self, report: Report) -> list[str]:
        return [order["clientId"] for order in self._list_orders(report)]

    def _list_results(self, report_id: str) -> list[Document]:
        return [
            get_document(self._batch, "labResults", result_id) | {"id": result_id}
            for result_id in self._result_ids[report_id]
        ]

    def _find_or_create_report(self, report: Report) -> tuple[str, Unmatched | None]:
        """A known report stays in the chart that it is in, also after staff have moved it."""
        identity = describe_identity(report)
        known_ids = self._report_ids[get_report_key(identity)]
        for report_id in known_ids:
            if has_same_identifiers(identity, get_document(self._batch, "labReports", report_id)):
                return report_id, None

        patient = report.patient
        match = self._client_index.match_patient(patient, self._list_order_client_ids(report))
        values = identity | {
            "title": build_title(report.panels),
            "orderNumber": shorten_text(report.order_number),
            "collectedAt": report.collected_at,
            "motherName": shorten_text(
                f"{patient.mother_first_name} {patient.mother_last_name}".strip()
            ),
            "revision": 0,
        }
        if isinstance(match, str):
            visit_ids = (order["visitId"] for order in self._list_orders(report, match))
            values |= {"clientId": match, "visitId": next(visit_ids, None)}
        report_id = self._batch.create_record_id("labReports")
        save_record(self._batch, "labReports", report_id, values)
        known_ids.append(report_id)
        return report_id, None if isinstance(match, str) else match

    def _file_results(self, report_id: str, report: Report) -> bool:
        """Store each new version of an observation. Return whether one became current."""
        stored = get_document(self._batch, "labReports", report_id)
        versions_by_key: dict[str, list[Document]] = defaultdict(list)
        for result in self._list_results(report_id):
            versions_by_key[result["observationKey"]].append(result)
        attachment_path = self._find_attachment_path(report)
        has_changed = False
        for observation in report.observations:
            key = derive_id(report_id, orjson.dumps(observation.identity).decode())
            sort_index = len(versions_by_key)
            versions = versions_by_key[key]
            current = next((item for item in versions if not item.get("isSuperseded")), None)
            incoming = describe_observation(observation)
            if current and observation.confirms_earlier_value and not observation.value:
                incoming |= {name: current.get(name) for name in (*CONTENT_FIELDS, "isCritical")}
                incoming["status"] = observation.status
            is_current = current is None or is_newer_version(incoming, current)
            if any(is_repeat(incoming, item, is_current=is_current) for item in versions):
                continue
            if current and is_current:
                save_record(self._batch, "labResults", current["id"], {"isSuperseded": True})
            incoming |= {
                "reportId": report_id,
                "clientId": stored.get("clientId"),
                "orderId": stored.get("orderNumber"),
                "labName": stored.get("labName"),
                "receivedAt": self._batch.received_at,
                "sortIndex": current["sortIndex"] if current else sort_index,
                "observationKey": key,
                "isSuperseded": None if is_current else True,
                "attachmentPath": attachment_path,
            }
            self._result_ids[report_id].append(self._batch.create_record_id("labResults"))
            save_record(self._batch, "labResults", self._result_ids[report_id][-1], incoming)
            self.result_count += 1
            has_changed = has_changed or is_current
        return has_changed

    def _find_attachment_path(self, report: Report) -> str | None:
        if not report.documents:
            return None
        return f"/files/{derive_file_id(self._batch.practice_id, report.documents[-1])}"

    def _merge_details(self, report_id: str, report: Report, *, is_outdated: bool) -> bool:
        """Add new notes and PDFs to the report. Return whether there were any."""
        stored = get_document(self._batch, "labReports", report_id)
        stored_notes = stored.get("notes", "")
        notes = [stored_notes, *(note for note in report.notes if note not in stored_notes)]
        stored_ids = stored.get("documentFileIds", [])
        sent_ids = (derive_file_id(self._batch.practice_id, item) for item in report.documents)
        new_ids = [file_id for file_id in dict.fromkeys(sent_ids) if file_id not in stored_ids]
        file_ids = new_ids + stored_ids if is_outdated else stored_ids + new_ids
        details: Document = {
            "notes": sanitize_text(NOTE_SEPARATOR.join(filter(None, notes))) or None,
            "documentFileIds": file_ids or None,
        }
        if new_ids:
            details["documentProblem"] = None
        elif report.document_problem and not file_ids:
            details["documentProblem"] = report.document_problem
        return save_record(self._batch, "labReports", report_id, details)
