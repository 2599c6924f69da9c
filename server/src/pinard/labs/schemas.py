from typing import Annotated, Literal

from pydantic import Field

from pinard.gateways.errors import GatewayFailure
from pinard.schemas import (
    Boolean,
    CalendarDate,
    Instant,
    Integer,
    RecordId,
    RequiredText,
    ShortText,
    Text,
)
from pinard.sync.definition import RecordFields

Count = Annotated[Integer, Field(ge=0, le=1_000_000_000)]
LabFlag = Literal["N", "H", "L", "A"]
ResultStatus = Literal[
    "preliminary", "final", "corrected", "notObtained", "deleted", "wrongPatient"
]
DocumentProblem = Literal["damaged", "unsupported"]
OrderableTest = Literal[
    "prenatalPanel",
    "bloodType",
    "bloodCount",
    "ferritin",
    "glucoseScreen",
    "glucoseTolerance",
    "hemoglobinA1c",
    "gbsCulture",
    "urineCulture",
    "chlamydiaGonorrhea",
    "syphilis",
    "thyroid",
    "preeclampsiaPanel",
    "bileAcids",
    "hcg",
    "cellFreeDna",
    "cervicalCytology",
    "newbornScreen",
    "bilirubin",
    "cordBloodType",
]


class LabOrderFields(RecordFields):
    client_id: RecordId
    visit_id: RecordId | None = None
    # Printed on the requisition; the lab returns it in ORC-2 or OBR-2.
    order_number: RequiredText
    status: Literal["ordered", "resulted", "cancelled"] = "ordered"
    ordered_at: Instant
    tests: Annotated[list[OrderableTest], Field(max_length=50)] | None = None
    other_tests: ShortText | None = None
    lab_name: ShortText | None = None
    collected_at: Instant | None = None
    is_fasting: Boolean | None = None
    is_urgent: Boolean | None = None
    diagnosis_codes: ShortText | None = None
    notes: Text | None = None


class LabReportFields(RecordFields):
    """The results of one accession: the unit that is assigned, reviewed and attached to a visit."""

    # None while the report waits in the review inbox.
    client_id: RecordId | None = None
    visit_id: RecordId | None = None
    title: RequiredText
    lab_name: ShortText | None = None
    order_number: ShortText | None = None
    accession: ShortText | None = None
    collected_at: Instant | None = None
    received_at: Instant | None = None
    notes: Text | None = None
    # The patient as the lab named her.
    patient_last_name: ShortText | None = None
    patient_first_name: ShortText | None = None
    patient_dob: CalendarDate | None = None
    patient_identifiers: list[ShortText] | None = None
    mother_name: ShortText | None = None
    # The lab's PDFs, newest last.
    document_file_ids: list[RecordId] | None = None
    document_problem: DocumentProblem | None = None
    # The worst flag among the current results.
    severity: Literal["abnormal", "critical"] | None = None
    # Set on imported reports only, and increased by each change. A report needs review while it
    # exceeds `reviewed_revision`, so a review made offline never covers a later correction.
    revision: Count | None = None
    reviewed_revision: Count | None = None
    reviewed_at: Instant | None = None
    reviewed_by: RecordId | None = None


class LabResultFields(RecordFields):
    client_id: RecordId | None = None
    report_id: RecordId
    # The order number.
    order_id: ShortText | None = None
    lab_name: ShortText | None = None
    panel: ShortText | None = None
    test: RequiredText
    test_code: ShortText | None = None
    value: Text | None = None
    unit: ShortText | None = None
    reference_range: Text | None = None
    # None means unflagged, which is not the same as normal.
    flag: LabFlag | None = None
    raw_flag: ShortText | None = None
    is_critical: Boolean | None = None
    status: ResultStatus | None = None
    notes: Text | None = None
    collected_at: Instant | None = None
    received_at: Instant | None = None
    # When the lab issued this version of the result.
    reported_at: Instant | None = None
    attachment_path: ShortText | None = None
    sort_index: Count | None = None
    # Set on imported results only, and shared by all versions of one observation.
    observation_key: RecordId | None = None
    is_superseded: Boolean | None = None


class LabCheckFields(RecordFields):
    """The state of the practice's lab polling. Its id is the practice's."""

    is_requested: Boolean | None = None
    checked_at: Instant | None = None
    failure: GatewayFailure | None = None
    report_count: Count | None = None
