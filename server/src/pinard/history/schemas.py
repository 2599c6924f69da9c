from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from pinard.errors import ApiError, ErrorCode
from pinard.history.answers import SELECTION_LIMIT, Answer, HistoryAnswers
from pinard.schemas import (
    Boolean,
    CalendarDate,
    Instant,
    Integer,
    Number,
    RecordId,
    RequiredText,
    ShortText,
    Text,
)
from pinard.sync.definition import RecordFields

HistorySource = Literal["staff", "kiosk", "portal"]
PregnancyComplication = Literal[
    "none",
    "hemorrhage",
    "preeclampsia",
    "gestationalDiabetes",
    "shoulderDystocia",
    "severeTear",
    "retainedPlacenta",
    "growthRestriction",
    "infantGbs",
    "postpartumDepression",
]


class HealthHistoryFields(RecordFields):
    client_id: RecordId
    answers: HistoryAnswers | None = None
    completed_at: Instant | None = None
    source: HistorySource | None = None
    reviewed_at: Instant | None = None


class ConfidentialHistoryFields(RecordFields):
    """Asked by staff with the client alone. The kiosk and the portal never load it."""

    client_id: RecordId
    asked_on: CalendarDate | None = None
    feels_safe: Answer | Literal["declined"] | None = None
    has_current_abuse: Answer | Literal["declined"] | None = None
    has_past_abuse: Answer | Literal["declined"] | None = None
    has_coercion: Answer | Literal["declined"] | None = None
    notes: Text | None = None


class AllergyFields(RecordFields):
    client_id: RecordId
    substance: RequiredText
    reaction: ShortText | None = None
    severity: Literal["mild", "moderate", "severe"] | None = None
    source: HistorySource | None = None


class MedicationFields(RecordFields):
    client_id: RecordId
    name: RequiredText
    dose: ShortText | None = None
    reason: ShortText | None = None
    is_stopped: Boolean | None = None
    source: HistorySource | None = None


class PriorPregnancyFields(RecordFields):
    client_id: RecordId
    year: Annotated[Integer, Field(ge=1940, le=2200)] | None = None
    outcome: Literal["liveBirth", "stillbirth", "miscarriage", "termination", "ectopic", "molar"]
    gestation_weeks: Annotated[Integer, Field(ge=1, le=45)] | None = None
    birth_weight_g: Annotated[Integer, Field(ge=200, le=8000)] | None = None
    baby_count: Annotated[Integer, Field(ge=1, le=8)] | None = None
    living_count: Annotated[Integer, Field(ge=0, le=8)] | None = None
    birth_mode: Literal["vaginal", "assisted", "cesarean", "vbac"] | None = None
    birthplace: Literal["home", "birthCenter", "hospital", "other"] | None = None
    complications: Annotated[list[PregnancyComplication], SELECTION_LIMIT] | None = None
    notes: Text | None = None
    source: HistorySource | None = None


class CriticalReadings(RecordFields):
    """Limits that only refuse what no instrument can show."""

    bp_sys: Annotated[Integer, Field(ge=0, le=400)] | None = None
    bp_dia: Annotated[Integer, Field(ge=0, le=300)] | None = None
    pulse: Annotated[Integer, Field(ge=0, le=400)] | None = None
    temp_c: Annotated[Number, Field(ge=10, le=47)] | None = None
    respirations: Annotated[Integer, Field(ge=0, le=200)] | None = None
    spo2: Annotated[Integer, Field(ge=0, le=100)] | None = None
    glucose_mg_dl: Annotated[Integer, Field(ge=0, le=3000)] | None = None


class CriticalEventFields(RecordFields):
    client_id: RecordId
    episode_id: RecordId | None = None
    # Set when the event is that of a baby who is charted in the mother's episode.
    birth_order: Annotated[Integer, Field(ge=1, le=8)] | None = None
    at: Instant
    readings: CriticalReadings | None = None
    is_pulse_not_obtainable: Boolean | None = None
    is_blood_pressure_not_obtainable: Boolean | None = None
    notes: Text | None = None


class CareNoteFields(RecordFields):
    client_id: RecordId
    episode_id: RecordId | None = None
    kind: Literal["phoneCall", "consultation", "other"]
    at: Instant
    contact_name: ShortText | None = None
    text: Annotated[Text, Field(min_length=1)]
    plan: Text | None = None


class VisitDoseFields(RecordFields):
    client_id: RecordId
    visit_id: RecordId
    at: Instant
    drug: Literal[
        "rhImmuneGlobulin", "tdap", "influenza", "vitaminK", "hepatitisB", "lidocaine", "other"
    ]
    other_drug: ShortText | None = None
    dose: Annotated[Number, Field(ge=0.001, le=10_000_000)] | None = None
    unit: Literal["mg", "mcg", "g", "mL", "units"] | None = None
    route: Literal["im", "iv", "oral", "subcutaneous", "topical"] | None = None
    lot: ShortText | None = None

    @model_validator(mode="after")
    def check_drug_name(self) -> Self:
        if self.drug == "other" and not self.other_drug:
            raise ApiError(ErrorCode.REQUIRED, "drug=other requires otherDrug", field="otherDrug")
        return self
