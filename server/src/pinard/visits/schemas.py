from typing import Annotated, Literal

from pydantic import Field

from pinard.schemas import Boolean, CalendarDate, Instant, Integer, Number, RecordId, Text
from pinard.sync.definition import RecordFields
from pinard.visits.vitals import FetalHeartRate, Vitals

DipstickResult = Literal["negative", "trace", "plus1", "plus2", "plus3"]
WarningSymptom = Literal[
    "bleeding",
    "reducedMovement",
    "headache",
    "visionChanges",
    "chestPain",
    "breathlessness",
    "abdominalPain",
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


class VisitFields(RecordFields):
    client_id: RecordId
    episode_id: RecordId | None = None
    kind: Literal["prenatal", "postpartumMother", "postpartumInfant", "primary"]
    date: Instant
    # Stored at sign-off, so that a later EDD revision does not change a signed visit.
    gestational_age_days: Annotated[Integer, Field(ge=0, le=350)] | None = None
    vitals: Vitals | None = None
    fields: VisitFindings | None = None
