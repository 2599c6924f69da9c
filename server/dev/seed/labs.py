"""Lab reports that go through the production reader and filer."""

from datetime import UTC, timedelta

from dev.canned_labs import (
    GBS_POSITIVE,
    GLUCOSE_SCREEN,
    LAB_NAME,
    CannedResult,
    Panels,
    build_blood_count,
    build_ordered_panels,
    build_oru_message,
)
from dev.seed.clients import PRENATAL_CLIENTS
from dev.seed.writer import SeedWriter
from pinard.files.storage import store_file
from pinard.labs.filing import ReportFiler, derive_file_id
from pinard.labs.hl7.reader import read_hl7_file
from pinard.labs.hl7.types import Report
from pinard.labs.matching import ClientIndex, get_lab_client_id
from pinard.messaging.review import file_review_item
from pinard.records import get_document
from pinard.sync.definition import Document

# The clients with full results; the others' schedule is seeded as done.
LAB_CLIENT_NAMES = ("Nadia Okafor", "Lena Brandt", "Marisol Reyes", "Priya Raman", "Linh Nguyễn")


def get_client(writer: SeedWriter, name: str) -> Document:
    return get_document(writer.batch, "clients", writer.client_ids[name])


def build_message(
    writer: SeedWriter, name: str, panels: Panels, *, days_ago: int, has_pdf: bool = False
) -> bytes:
    return build_oru_message(
        get_client(writer, name),
        panels,
        client_identifier=get_lab_client_id(writer.client_ids[name]),
        accession=f"C{writer.client_ids[name][:4].upper()}{days_ago:03}",
        collected_at=writer.now - timedelta(days=days_ago),
        has_pdf=has_pdf,
    )


def file_messages(writer: SeedWriter, messages: list[bytes]) -> set[str]:
    batch = writer.batch
    reports = [item for item in read_hl7_file(b"".join(messages), UTC) if isinstance(item, Report)]
    for content in (document for report in reports for document in report.documents):
        store_file(
            batch.session,
            writer.context.settings,
            practice_id=batch.practice_id,
            file_id=derive_file_id(batch.practice_id, content),
            content=content,
            content_type="application/pdf",
        )
    batch.flush()
    filer = ReportFiler(batch, reports, ClientIndex(batch.session, batch.practice_id))
    for report in reports:
        filer.file_report(report)
    return filer.changed_report_ids


def seed_reviewed_reports(writer: SeedWriter) -> None:
    messages = []
    for name in LAB_CLIENT_NAMES:
        gestation_days = dict(PRENATAL_CLIENTS)[name]
        blood_type = get_client(writer, name)["bloodType"]
        initial_panels = build_ordered_panels({"tests": ["prenatalPanel"]}, blood_type)
        later_panels = {
            "Gestational diabetes screen": GLUCOSE_SCREEN,
            "CBC": build_blood_count(11.3),
        }
        messages += [
            build_message(writer, name, initial_panels, days_ago=gestation_days - 56),
            build_message(writer, name, later_panels, days_ago=gestation_days - 182),
        ]
    for report_id in file_messages(writer, messages):
        report = get_document(writer.batch, "labReports", report_id)
        review = {"reviewedRevision": 1, "reviewedBy": writer.owner.user_id}
        writer.save(
            "labReports", review | {"reviewedAt": report["receivedAt"]}, record_id=report_id
        )


def seed_new_reports(writer: SeedWriter) -> None:
    ferritin = CannedResult("Ferritin", "41", "ng/mL", "15-150")
    corrected = ferritin._replace(
        value="14", flag="L", status="C", note="Corrected: digits swapped."
    )
    anemia_panels = {"CBC": build_blood_count(10.2), "Ferritin": [ferritin]}
    misspelled_client = get_client(writer, "Sofía Sánchez") | {"firstName": "Sophia"}
    messages = [
        build_message(writer, "Marisol Reyes", anemia_panels, days_ago=2, has_pdf=True),
        build_message(writer, "Marisol Reyes", {"Ferritin": [corrected]}, days_ago=2),
        build_message(writer, "Linh Nguyễn", {"GBS culture": GBS_POSITIVE}, days_ago=4),
        build_message(writer, "Priya Raman", {"CBC": build_blood_count(11.8, 84)}, days_ago=1),
        build_oru_message(misspelled_client, {"Gestational diabetes screen": GLUCOSE_SCREEN}),
    ]
    file_messages(writer, messages)


def seed_labs(writer: SeedWriter) -> None:
    seed_reviewed_reports(writer)
    seed_new_reports(writer)
    order = {
        "clientId": writer.client_ids["Marisol Reyes"],
        "orderNumber": "7F3A91C2B4",
        "orderedAt": writer.get_instant(days_ago=1),
        "tests": ["thyroid"],
        "labName": LAB_NAME,
        "diagnosisCodes": "O99.013",
    }
    writer.save("labOrders", order)
    file_review_item(
        writer.batch,
        kind="unreadableLab",
        key="seed",
        cause="labNotResult",
        summary="cascade_0412.hl7",
        details=f"MSH|^~\\&|LIS|{LAB_NAME}|PINARD||||ORM^O01|0412|P|2.5.1",
    )
