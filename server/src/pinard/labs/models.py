from datetime import date, datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from pinard.database import JsonArray, UuidColumn
from pinard.sync.models import SyncedRecord, build_table_args


class LabOrder(SyncedRecord):
    __tablename__ = "lab_orders"
    __table_args__ = (
        *build_table_args(client_id="clients"),
        Index(None, "practice_id", "order_number"),
    )

    client_id: Mapped[UuidColumn]
    # No foreign key, here or in LabReport: a lab record outlives a deleted draft visit.
    visit_id: Mapped[UuidColumn | None]
    order_number: Mapped[str]
    status: Mapped[str]
    ordered_at: Mapped[datetime]
    tests: Mapped[JsonArray | None]
    other_tests: Mapped[str | None]
    lab_name: Mapped[str | None]
    collected_at: Mapped[datetime | None]
    is_fasting: Mapped[bool | None]
    is_urgent: Mapped[bool | None]
    diagnosis_codes: Mapped[str | None]
    notes: Mapped[str | None]


class LabReport(SyncedRecord):
    __tablename__ = "lab_reports"
    __table_args__ = (
        *build_table_args(client_id="clients"),
        Index(None, "practice_id", "accession"),
    )

    client_id: Mapped[UuidColumn | None]
    visit_id: Mapped[UuidColumn | None]
    title: Mapped[str]
    lab_name: Mapped[str | None]
    order_number: Mapped[str | None]
    accession: Mapped[str | None]
    collected_at: Mapped[datetime | None]
    received_at: Mapped[datetime | None]
    notes: Mapped[str | None]
    patient_last_name: Mapped[str | None]
    patient_first_name: Mapped[str | None]
    patient_dob: Mapped[date | None]
    patient_identifiers: Mapped[JsonArray | None]
    mother_name: Mapped[str | None]
    document_file_ids: Mapped[JsonArray | None]
    document_problem: Mapped[str | None]
    severity: Mapped[str | None]
    revision: Mapped[int | None]
    reviewed_revision: Mapped[int | None]
    reviewed_at: Mapped[datetime | None]
    reviewed_by: Mapped[UuidColumn | None]


class LabResult(SyncedRecord):
    __tablename__ = "lab_results"
    __table_args__ = build_table_args(client_id="clients", report_id="lab_reports")

    client_id: Mapped[UuidColumn | None]
    report_id: Mapped[UuidColumn]
    order_id: Mapped[str | None]
    lab_name: Mapped[str | None]
    panel: Mapped[str | None]
    test: Mapped[str]
    test_code: Mapped[str | None]
    value: Mapped[str | None]
    unit: Mapped[str | None]
    reference_range: Mapped[str | None]
    flag: Mapped[str | None]
    raw_flag: Mapped[str | None]
    is_critical: Mapped[bool | None]
    status: Mapped[str | None]
    notes: Mapped[str | None]
    collected_at: Mapped[datetime | None]
    received_at: Mapped[datetime | None]
    reported_at: Mapped[datetime | None]
    attachment_path: Mapped[str | None]
    sort_index: Mapped[int | None]
    observation_key: Mapped[UuidColumn | None]
    is_superseded: Mapped[bool | None]


class LabCheck(SyncedRecord):
    __tablename__ = "lab_checks"
    __table_args__ = build_table_args()

    is_requested: Mapped[bool | None]
    checked_at: Mapped[datetime | None]
    failure: Mapped[str | None]
    report_count: Mapped[int | None]
