from typing import Annotated, Literal

from pydantic import Field

from pinard.schemas import (
    Boolean,
    CalendarDate,
    Instant,
    Integer,
    Number,
    RecordId,
    ShortText,
    Text,
)
from pinard.sync.definition import RecordFields
from pinard.visits.vitals import FetalHeartRate, Vitals

DipstickResult = Literal["negative", "trace", "plus1", "plus2", "plus3"]
ExamResult = Literal["normal", "abnormal"]
EpdsScore = Annotated[Integer, Field(ge=0, le=3)]
DailyCount = Annotated[Integer, Field(ge=0, le=40)]
InfantWarningSign = Literal["apnea", "gasping", "grunting"]
WarningSymptom = Literal[
    "bleeding",
    "reducedMovement",
    "headache",
    "visionChanges",
    "chestPain",
    "breathlessness",
    "abdominalPain",
    "abdominalTrauma",
    "seizure",
    "cordProlapse",
]


class VisitFindings(RecordFields):
    fundal_height_cm: Annotated[Number, Field(ge=5, le=60)] | None = None
    fhr: FetalHeartRate | None = None
    is_fhr_not_heard: Boolean | None = None
    presentation: Literal["cephalic", "breech", "transverse"] | None = None
    fetal_movement: Literal["active", "reduced", "notYetFelt"] | None = None
    edema: Literal["none", "mild", "moderate", "severe"] | None = None
    urine_protein: DipstickResult | None = None
    urine_glucose: DipstickResult | None = None
    warning_symptoms: Annotated[list[WarningSymptom], Field(max_length=20)] | None = None
    notes: Text | None = None
    labs_ordered: Text | None = None
    topics_discussed: Text | None = None
    next_visit_on: CalendarDate | None = None
    has_full_exam: Boolean | None = None
    exam_findings: Text | None = None
    complaint: ShortText | None = None
    illness_history: Text | None = None
    assessment: Text | None = None
    plan: Text | None = None
    feeding: Literal["breast", "formula", "both", "notApplicable"] | None = None
    feeds_per_day: DailyCount | None = None
    feeding_notes: ShortText | None = None
    sleep_hours: Annotated[Number, Field(ge=0, le=24)] | None = None
    sleep_notes: ShortText | None = None
    intake: Literal["good", "fair", "poor"] | None = None
    bladder: Literal["normal", "painful", "leaking", "retention"] | None = None
    bowels: Literal["normal", "constipated", "notYet", "leaking"] | None = None
    fundus: Literal["firm", "boggy", "notPalpable"] | None = None
    lochia: Literal["none", "scant", "moderate", "heavy", "foul"] | None = None
    perineum: Literal["intact", "healing", "swollen", "infected", "separated"] | None = None
    breasts: Literal["soft", "full", "engorged", "soreNipples", "inflamed"] | None = None
    emotional_notes: Text | None = None
    weight_g: Annotated[Integer, Field(ge=200, le=25_000)] | None = None
    length_cm: Annotated[Number, Field(ge=20, le=230)] | None = None
    head_cm: Annotated[Number, Field(ge=15, le=60)] | None = None
    supplement_ml: Annotated[Integer, Field(ge=0, le=2000)] | None = None
    wet_diapers: DailyCount | None = None
    soiled_diapers: DailyCount | None = None
    jaundice: Literal["none", "face", "chest", "abdomen", "limbs"] | None = None
    cord: Literal["drying", "moist", "detached", "inflamed"] | None = None
    temperament: Literal["content", "fussy", "sleepy", "lethargic"] | None = None
    breathing_signs: Annotated[list[InfantWarningSign], Field(max_length=20)] | None = None


class PhysicalExam(RecordFields):
    general: ExamResult | None = None
    head_and_mouth: ExamResult | None = None
    thyroid: ExamResult | None = None
    heart: ExamResult | None = None
    lungs: ExamResult | None = None
    breasts: ExamResult | None = None
    abdomen: ExamResult | None = None
    back: ExamResult | None = None
    skin: ExamResult | None = None
    extremities: ExamResult | None = None
    reflexes: ExamResult | None = None
    pelvic: ExamResult | None = None


class EpdsScores(RecordFields):
    """The ten item scores of the Edinburgh Postnatal Depression Scale."""

    item1: EpdsScore | None = None
    item2: EpdsScore | None = None
    item3: EpdsScore | None = None
    item4: EpdsScore | None = None
    item5: EpdsScore | None = None
    item6: EpdsScore | None = None
    item7: EpdsScore | None = None
    item8: EpdsScore | None = None
    item9: EpdsScore | None = None
    item10: EpdsScore | None = None


class VisitFields(RecordFields):
    client_id: RecordId
    episode_id: RecordId | None = None
    kind: Literal["prenatal", "postpartumMother", "postpartumInfant", "primary"]
    date: Instant
    # Stored at sign-off, so that a later EDD revision does not change a signed visit.
    gestational_age_days: Annotated[Integer, Field(ge=0, le=350)] | None = None
    vitals: Vitals | None = None
    exam: PhysicalExam | None = None
    epds: EpdsScores | None = None
    fields: VisitFindings | None = None
