"""The questions of the health history that a client can answer herself."""

from typing import Annotated, Literal

from pydantic import Field

from pinard.schemas import CalendarDate, Integer, ShortText, Text
from pinard.sync.definition import RecordFields

SELECTION_LIMIT = Field(max_length=30)

Answer = Literal["yes", "no", "unsure"]
SubstanceUse = Literal["never", "past", "current"]
Feeding = Literal["breast", "formula", "both", "undecided"]
Symptom = Literal[
    "none",
    "nausea",
    "fatigue",
    "headache",
    "dizziness",
    "heartburn",
    "constipation",
    "urinary",
    "pain",
    "swelling",
    "bleeding",
    "fever",
]
GynecologicCondition = Literal[
    "none",
    "abnormalPap",
    "cervicalProcedure",
    "uterineSurgery",
    "fibroids",
    "endometriosis",
    "pcos",
    "infertility",
    "breastSurgery",
]
MedicalCondition = Literal[
    "none",
    "hypertension",
    "diabetes",
    "heartDisease",
    "clottingDisorder",
    "bleedingDisorder",
    "seizures",
    "kidneyDisease",
    "thyroidDisease",
    "asthma",
    "anemia",
    "autoimmuneDisease",
    "migraines",
    "cancer",
]
Infection = Literal[
    "none",
    "chickenpox",
    "herpes",
    "hepatitisB",
    "hepatitisC",
    "hiv",
    "syphilis",
    "chlamydiaOrGonorrhea",
    "tuberculosis",
    "urinaryInfections",
]
Vaccine = Literal["none", "tdap", "influenza", "covid", "mmr", "varicella", "hepatitisB", "rsv"]
FamilyCondition = Literal[
    "none", "hypertension", "diabetes", "heartDisease", "clots", "cancer", "preeclampsia", "twins"
]
GeneticCondition = Literal[
    "none",
    "downSyndrome",
    "cysticFibrosis",
    "sickleCell",
    "thalassemia",
    "taySachs",
    "neuralTubeDefect",
    "heartDefect",
    "hearingLoss",
]
MentalHealthCondition = Literal[
    "none", "depression", "anxiety", "postpartumDepression", "bipolar", "ptsd", "eatingDisorder"
]
SupportNeed = Literal["none", "food", "housing", "transport", "childcare", "interpreter"]


class HistoryAnswers(RecordFields):
    partner_name: ShortText | None = None
    partner_phone: ShortText | None = None
    primary_care_provider: ShortText | None = None
    pediatrician: ShortText | None = None
    preferred_hospital: ShortText | None = None
    preferred_language: ShortText | None = None
    menarche_age: Annotated[Integer, Field(ge=6, le=25)] | None = None
    cycle_length_days: Annotated[Integer, Field(ge=10, le=180)] | None = None
    cycle_regularity: Literal["regular", "irregular", "absent"] | None = None
    contraception: ShortText | None = None
    reported_lmp: CalendarDate | None = None
    lmp_certainty: Literal["certain", "approximate", "unknown"] | None = None
    conception_method: Literal["unassisted", "medication", "insemination", "ivf"] | None = None
    current_symptoms: Annotated[list[Symptom], SELECTION_LIMIT] | None = None
    symptom_notes: Text | None = None
    gynecologic_conditions: Annotated[list[GynecologicCondition], SELECTION_LIMIT] | None = None
    last_pap_year: Annotated[Integer, Field(ge=1940, le=2200)] | None = None
    gynecologic_notes: Text | None = None
    medical_conditions: Annotated[list[MedicalCondition], SELECTION_LIMIT] | None = None
    medical_notes: Text | None = None
    surgeries: Text | None = None
    had_transfusion: Answer | None = None
    accepts_transfusion: Answer | None = None
    infections: Annotated[list[Infection], SELECTION_LIMIT] | None = None
    vaccines: Annotated[list[Vaccine], SELECTION_LIMIT] | None = None
    infection_notes: Text | None = None
    family_conditions: Annotated[list[FamilyCondition], SELECTION_LIMIT] | None = None
    genetic_conditions: Annotated[list[GeneticCondition], SELECTION_LIMIT] | None = None
    family_notes: Text | None = None
    mental_health_conditions: Annotated[list[MentalHealthCondition], SELECTION_LIMIT] | None = None
    mental_health_notes: Text | None = None
    tobacco_use: SubstanceUse | None = None
    alcohol_use: SubstanceUse | None = None
    cannabis_use: SubstanceUse | None = None
    other_drug_use: SubstanceUse | None = None
    substance_notes: Text | None = None
    diet: ShortText | None = None
    activity: ShortText | None = None
    occupation: ShortText | None = None
    work_exposures: ShortText | None = None
    household: ShortText | None = None
    support_people: ShortText | None = None
    support_needs: Annotated[list[SupportNeed], SELECTION_LIMIT] | None = None
    birth_wishes: Text | None = None
    feeding_plan: Feeding | None = None
    birth_weight_g: Annotated[Integer, Field(ge=200, le=8000)] | None = None
    birth_history: Text | None = None
    infant_feeding: Literal["breast", "formula", "both"] | None = None
