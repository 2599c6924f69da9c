from datetime import date, timedelta
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from pinard.schemas import (
    CalendarDate,
    Integer,
    Number,
    RecordId,
    ShortText,
    Text,
    check_calendar_date,
)
from pinard.sync.definition import RecordFields

PREGNANCY_DURATION = timedelta(days=280)

RiskFlag = Literal[
    "gestationalDiabetes", "hypertension", "anemia", "lowPlacenta", "growthConcern", "antibodies"
]


class EpisodeFields(RecordFields):
    client_id: RecordId
    status: Literal["active", "delivered", "transferred", "closed"] = "active"
    outcome: Literal["delivered", "transferred", "loss", "leftCare"] | None = None
    outcome_date: CalendarDate | None = None
    outcome_notes: Text | None = None
    lmp: CalendarDate | None = None
    edd: CalendarDate | None = None
    dating_method: (
        Literal["lmp", "ultrasound", "conception", "ivfDay5", "ivfDay3", "manual"] | None
    ) = None
    dating_date: CalendarDate | None = None
    ultrasound_weeks: Annotated[Integer, Field(ge=4, le=42)] | None = None
    ultrasound_days: Annotated[Integer, Field(ge=0, le=6)] | None = None
    dating_reason: Text | None = None
    fetus_count: Annotated[Integer, Field(ge=1, le=4)] | None = None
    planned_birthplace: Literal["home", "birthCenter", "hospital"] | None = None
    prepregnancy_weight_kg: Annotated[Number, Field(ge=20, le=350)] | None = None
    height_cm: Annotated[Number, Field(ge=90, le=230)] | None = None
    risk_flags: Annotated[list[RiskFlag], Field(max_length=20)] | None = None
    risk_note: ShortText | None = None
    gbs_status: Literal["positive", "negative", "declined"] | None = None
    gbs_collected_on: CalendarDate | None = None

    @model_validator(mode="after")
    def derive_outcome(self) -> Self:
        """Only a closed episode has an outcome that its status does not imply."""
        if self.status == "active":
            self.outcome = self.outcome_date = None
        elif self.status != "closed":
            self.outcome = self.status
        return self

    @model_validator(mode="after")
    def derive_edd(self) -> Self:
        if self.lmp and (self.edd is None or self.dating_method == "lmp"):
            edd = date.fromisoformat(self.lmp) + PREGNANCY_DURATION
            self.edd = check_calendar_date(edd.isoformat())
        return self
