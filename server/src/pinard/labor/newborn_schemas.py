from typing import Annotated, Literal

from pydantic import Field

from pinard.labor.schemas import SelectionLimit
from pinard.schemas import Boolean, Instant, Integer, Number, RecordId, ShortText, Text
from pinard.sync.definition import RecordFields

ApgarSubscore = Annotated[Integer, Field(ge=0, le=2)]
BirthMode = Literal["vaginal", "water", "vaginalBreech", "vacuum", "forceps", "cesarean"]
ExamResult = Literal["normal", "abnormal"]
Saturation = Annotated[Integer, Field(ge=30, le=100)]
Resuscitation = Literal["none", "stimulation", "suction", "oxygen", "ventilation", "compressions"]
NewbornComplication = Literal[
    "none",
    "respiratoryDistress",
    "meconiumAspiration",
    "hypothermia",
    "hypoglycemia",
    "jaundice",
    "suspectedInfection",
    "birthInjury",
    "congenitalAnomaly",
    "other",
]


class ApgarScore(RecordFields):
    color: ApgarSubscore | None = None
    heart_rate: ApgarSubscore | None = None
    reflex: ApgarSubscore | None = None
    tone: ApgarSubscore | None = None
    breathing: ApgarSubscore | None = None
    is_not_observed: Boolean | None = None


class NewbornExam(RecordFields):
    tone: ExamResult | None = None
    skin: ExamResult | None = None
    head: ExamResult | None = None
    eyes: ExamResult | None = None
    ears: ExamResult | None = None
    nose: ExamResult | None = None
    mouth: ExamResult | None = None
    neck: ExamResult | None = None
    lungs: ExamResult | None = None
    heart: ExamResult | None = None
    abdomen: ExamResult | None = None
    genitals: ExamResult | None = None
    anus: ExamResult | None = None
    spine: ExamResult | None = None
    hips: ExamResult | None = None
    limbs: ExamResult | None = None
    reflexes: ExamResult | None = None
    findings: Text | None = None


class NewbornFields(RecordFields):
    # The mother: the record is part of her chart.
    client_id: RecordId
    episode_id: RecordId
    child_client_id: RecordId | None = None
    birth_order: Annotated[Integer, Field(ge=1, le=4)]
    birth_at: Instant
    birth_time_reason: ShortText | None = None
    outcome: Literal["live", "stillbirth", "neonatalDeath"] = "live"
    # Born in a hospital's care after a transfer, so the practice did not attend the birth.
    is_attended_elsewhere: Boolean | None = None
    birth_mode: BirthMode | None = None
    first_name: ShortText | None = None
    sex: Literal["female", "male", "intersex", "unknown"] | None = None
    weight_g: Annotated[Integer, Field(ge=100, le=8000)] | None = None
    length_cm: Annotated[Number, Field(ge=15, le=70)] | None = None
    head_circumference_cm: Annotated[Number, Field(ge=10, le=50)] | None = None
    apgar1: ApgarScore | None = None
    apgar5: ApgarScore | None = None
    apgar10: ApgarScore | None = None
    apgar15: ApgarScore | None = None
    apgar20: ApgarScore | None = None
    resuscitation: Annotated[list[Resuscitation], SelectionLimit] | None = None
    feeding: Literal["breast", "expressed", "formula", "notYet"] | None = None
    exam: NewbornExam | None = None
    complications: Annotated[list[NewbornComplication], SelectionLimit] | None = None
    notes: Text | None = None


class OximetryScreen(RecordFields):
    hand: Saturation | None = None
    foot: Saturation | None = None
    repeat_hand: Saturation | None = None
    repeat_foot: Saturation | None = None


class NewbornChecklistItemFields(RecordFields):
    client_id: RecordId
    newborn_id: RecordId
    item: Literal[
        "vitaminK",
        "eyeProphylaxis",
        "hepatitisB",
        "bloodSpot",
        "pulseOximetry",
        "hearing",
        "bilirubin",
        "cordBlood",
    ]
    status: Literal["done", "declined", "referred"]
    at: Instant
    lot: ShortText | None = None
    oximetry: OximetryScreen | None = None
    notes: Text | None = None
