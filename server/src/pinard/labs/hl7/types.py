"""What the HL7 reader returns. An absent text is the empty string."""

from dataclasses import dataclass, field
from typing import Literal

from pinard.labs.schemas import DocumentProblem, LabFlag, ResultStatus

UnreadableCause = Literal[
    "labNotHl7",
    "labNotResult",
    "labEncoding",
    "labBrokenSegment",
    "labTruncated",
    "labNoResults",
    "labTooLarge",
]


class UnreadableMessageError(Exception):
    """`message` names the segment or field, never its content."""

    def __init__(self, cause: UnreadableCause, message: str) -> None:
        super().__init__(message)
        self.cause: UnreadableCause = cause


@dataclass(frozen=True)
class UnreadableMessage:
    content: bytes = field(repr=False)
    cause: UnreadableCause
    reason: str


@dataclass(frozen=True)
class Patient:
    identifiers: tuple[str, ...] = ()
    last_name: str = ""
    first_name: str = ""
    dob: str | None = None
    mother_last_name: str = ""
    mother_first_name: str = ""


@dataclass(frozen=True)
class Flag:
    value: LabFlag | None = None
    is_critical: bool = False
    # OBX-8 as sent, when it differs from `value`.
    raw: str = ""


@dataclass(kw_only=True)
class Observation:
    # OBR-4, OBX-3, OBX-4, and the count of earlier OBX segments that have the same three.
    identity: tuple[str, str, str, int]
    panel: str
    test: str
    test_code: str
    value: str
    unit: str
    reference_range: str
    flag: Flag
    status: ResultStatus | None
    # Status U: the earlier value is now final, and the lab does not repeat it.
    confirms_earlier_value: bool
    collected_at: str | None
    reported_at: str | None
    notes: list[str] = field(default_factory=list)


@dataclass(kw_only=True)
class Report:
    """One patient's observations under one accession, within one message."""

    patient: Patient
    lab_name: str
    accession: str
    order_number: str
    collected_at: str | None
    panels: list[str] = field(default_factory=list)
    # Paragraphs: the notes of the patient and of each panel.
    notes: list[str] = field(default_factory=list)
    observations: list[Observation] = field(default_factory=list)
    documents: list[bytes] = field(default_factory=list, repr=False)
    document_problem: DocumentProblem | None = None
