"""Schemas of the labor, its entries and the immediate postpartum record."""

from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from pinard.errors import ApiError, ErrorCode
from pinard.schemas import Boolean, Instant, Integer, Number, RecordId, ShortText, Text
from pinard.sync.definition import RecordFields
from pinard.visits.vitals import FetalHeartRate, Vitals

MAX_SELECTION_COUNT = 20
MAX_SIGNED_ENTRY_COUNT = 10_000

SelectionLimit = Field(max_length=MAX_SELECTION_COUNT)
LaborStage = Literal["early", "active", "transition", "pushing", "birth", "placenta", "postpartum"]
MaternalComplication = Literal[
    "none",
    "hemorrhage",
    "retainedPlacenta",
    "shoulderDystocia",
    "severeTear",
    "hypertension",
    "infection",
    "urinaryRetention",
    "transfusion",
    "other",
]
EntryKind = Literal[
    "stage",
    "heartTones",
    "vitals",
    "exam",
    "contractions",
    "membranes",
    "medication",
    "event",
    "bloodLoss",
    "babyVitals",
    "emergency",
]
LaborEvent = Literal[
    "arrival",
    "intoTub",
    "outOfTub",
    "positionChange",
    "void",
    "consult",
    "headBorn",
    "cordProlapse",
    "seizure",
    "skinToSkin",
    "cordClamped",
    "feeding",
    "departure",
    "note",
]
EmergencyStep = Literal[
    "started",
    "helpCalled",
    "fundalMassage",
    "uterotonic",
    "bladderEmptied",
    "ivStarted",
    "bimanualCompression",
    "placentaRemoved",
    "oxygen",
    "mcRoberts",
    "suprapubicPressure",
    "handsAndKnees",
    "posteriorArm",
    "rotation",
    "episiotomy",
    "stimulation",
    "airwayCleared",
    "ventilation",
    "airwayPlaced",
    "compressions",
    "breathing",
    "ended",
]


class LaborFields(RecordFields):
    client_id: RecordId
    episode_id: RecordId
    status: Literal["active", "stopped", "born", "transferred"] = "active"
    birthplace: Literal["home", "birthCenter", "hospital", "enRoute", "other"] | None = None
    birth_address: ShortText | None = None
    attendant_id: RecordId | None = None
    others_present: ShortText | None = None
    notes: Text | None = None
    # The time of the last undo; a stage that was recorded before it cannot be undone.
    undone_at: Instant | None = None
    # The entries that the signer saw. Any other entry is labelled as added after sign-off.
    signed_entry_ids: Annotated[list[RecordId], Field(max_length=MAX_SIGNED_ENTRY_COUNT)] | None = (
        None
    )


class LaborEntryDetails(RecordFields):
    correction_reason: ShortText | None = None
    is_fhr_not_heard: Boolean | None = None
    fhr_timing: Literal["during", "after", "between"] | None = None
    effacement_percent: Annotated[Integer, Field(ge=0, le=100)] | None = None
    station: Annotated[Integer, Field(ge=-5, le=5)] | None = None
    presentation: Literal["cephalic", "breech", "transverse"] | None = None
    fetal_position: Literal["OA", "LOA", "ROA", "LOT", "ROT", "OP", "LOP", "ROP"] | None = None
    interval_minutes: Annotated[Number, Field(ge=0.5, le=60)] | None = None
    duration_seconds: Annotated[Integer, Field(ge=1, le=600)] | None = None
    strength: Literal["mild", "moderate", "strong"] | None = None
    rupture: Literal["spontaneous", "artificial"] | None = None
    fluid: Literal["clear", "thinMeconium", "thickMeconium", "bloody"] | None = None
    drug: ShortText | None = None
    dose: Annotated[Number, Field(ge=0.001, le=10_000_000)] | None = None
    dose_unit: Literal["units", "millionUnits", "g", "mg", "mcg", "mL"] | None = None
    route: Literal["im", "iv", "oral", "sublingual", "rectal", "local"] | None = None
    lot: ShortText | None = None
    next_dose_hours: Annotated[Number, Field(ge=0.1, le=48)] | None = None
    amount_ml: Annotated[Integer, Field(ge=1, le=5000)] | None = None
    method: Literal["measured", "estimated"] | None = None
    fundus: Literal["firm", "firmWithMassage", "boggy"] | None = None
    lochia: Literal["scant", "light", "moderate", "heavy"] | None = None
    baby_signs: (
        Annotated[list[Literal["apnea", "gasping", "grunting", "jaundice"]], SelectionLimit] | None
    ) = None
    emergency: Literal["hemorrhage", "shoulderDystocia", "resuscitation"] | None = None
    step: EmergencyStep | None = None


class LaborEntryFields(RecordFields):
    client_id: RecordId
    episode_id: RecordId
    labor_id: RecordId
    kind: EntryKind
    at: Instant
    # For kind=stage, the stage that began; otherwise the stage in which the entry was made.
    stage: LaborStage | None = None
    # The fetus or newborn that the entry is about, by birth order.
    baby: Literal["A", "B", "C", "D"] | None = None
    vitals: Vitals | None = None
    fhr: FetalHeartRate | None = None
    dilation_cm: Annotated[Number, Field(ge=0, le=10)] | None = None
    event: LaborEvent | None = None
    details: LaborEntryDetails | None = None
    notes: Text | None = None

    @model_validator(mode="after")
    def check_stage(self) -> Self:
        if self.kind == "stage" and self.stage is None:
            raise ApiError(ErrorCode.REQUIRED, "kind=stage requires stage", field="stage")
        return self


class PostpartumRecordFields(RecordFields):
    client_id: RecordId
    episode_id: RecordId
    labor_id: RecordId
    third_stage_management: Literal["physiologic", "active"] | None = None
    placenta_delivery: Literal["spontaneous", "cordTraction", "manual"] | None = None
    placenta_condition: Literal["complete", "incomplete", "uncertain"] | None = None
    cord_vessels: Literal["three", "two"] | None = None
    perineum: (
        Literal["intact", "first", "second", "thirdA", "thirdB", "thirdC", "fourth"] | None
    ) = None
    episiotomy: Literal["none", "midline", "mediolateral"] | None = None
    other_tear_sites: (
        Annotated[list[Literal["labial", "vaginal", "periurethral", "cervical"]], SelectionLimit]
        | None
    ) = None
    repair: Literal["notNeeded", "sutured", "declined", "referred"] | None = None
    repair_notes: ShortText | None = None
    complications: Annotated[list[MaternalComplication], SelectionLimit] | None = None
    notes: Text | None = None
