from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from pinard.errors import ApiError, ErrorCode
from pinard.labor.newborn_schemas import BirthMode
from pinard.labor.schemas import MaternalComplication, SelectionLimit
from pinard.schemas import CalendarDate, Instant, Integer, RecordId, ShortText, Text
from pinard.sync.definition import RecordFields


class TransferFields(RecordFields):
    client_id: RecordId
    episode_id: RecordId
    # Absent when the mother transfers.
    newborn_id: RecordId | None = None
    phase: Literal["antepartum", "intrapartum", "postpartum", "newborn"]
    urgency: Literal["nonUrgent", "urgent", "emergency"] | None = None
    reason: ShortText | None = None
    destination: ShortText | None = None
    transport: Literal["car", "ambulance", "air"] | None = None
    decided_at: Instant
    called_at: Instant | None = None
    departed_at: Instant | None = None
    arrived_at: Instant | None = None
    notes: Text | None = None
    cancelled_at: Instant | None = None
    cancellation_reason: ShortText | None = None

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if (self.phase == "newborn") != (self.newborn_id is not None):
            raise ApiError(
                ErrorCode.INVALID_VALUE, "phase=newborn and newbornId go together", field="phase"
            )
        if self.cancelled_at and not self.cancellation_reason:
            raise ApiError(
                ErrorCode.REQUIRED,
                "cancelledAt requires cancellationReason",
                field="cancellationReason",
            )
        return self


class HospitalOutcomeFields(RecordFields):
    client_id: RecordId
    episode_id: RecordId
    transfer_id: RecordId
    place: ShortText | None = None
    attendant: ShortText | None = None
    birth_at: Instant | None = None
    birth_mode: BirthMode | None = None
    baby_count: Annotated[Integer, Field(ge=1, le=4)] | None = None
    complications: Annotated[list[MaternalComplication], SelectionLimit] | None = None
    discharged_on: CalendarDate | None = None
    notes: Text | None = None
