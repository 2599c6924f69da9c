"""Vital signs, shared by every record that has a `vitals` object."""

from typing import Annotated, Self

from pydantic import Field, model_validator

from pinard.errors import ApiError, ErrorCode
from pinard.schemas import Integer, Number
from pinard.sync.definition import RecordFields

BLOOD_PRESSURE_PATHS = ("vitals.bpSys", "vitals.bpDia")

FetalHeartRate = Annotated[Integer, Field(ge=30, le=260)]


class Vitals(RecordFields):
    bp_sys: Annotated[Integer, Field(ge=50, le=250)] | None = None
    bp_dia: Annotated[Integer, Field(ge=10, le=249)] | None = None
    pulse: Annotated[Integer, Field(ge=30, le=220)] | None = None
    temp_c: Annotated[Number, Field(ge=34, le=43)] | None = None
    weight_kg: Annotated[Number, Field(ge=0.2, le=350)] | None = None
    respirations: Annotated[Integer, Field(ge=0, le=150)] | None = None
    spo2: Annotated[Integer, Field(ge=30, le=100)] | None = None
    glucose_mg_dl: Annotated[Integer, Field(ge=5, le=1000)] | None = None

    @model_validator(mode="after")
    def check_blood_pressure(self) -> Self:
        if self.bp_dia is None:
            return self
        if self.bp_sys is None:
            raise ApiError(ErrorCode.REQUIRED, "bpDia requires bpSys", field="vitals.bpSys")
        if self.bp_sys <= self.bp_dia:
            raise ApiError(
                ErrorCode.SYSTOLIC_NOT_ABOVE_DIASTOLIC,
                "bpSys must exceed bpDia",
                field="vitals.bpSys",
            )
        return self
