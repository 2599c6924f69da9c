from datetime import date, datetime

from sqlalchemy.orm import Mapped

from pinard.database import JsonArray, JsonObject, UuidColumn
from pinard.sync.models import SignableRecord, SyncedRecord, build_table_args


class HealthHistory(SyncedRecord):
    __tablename__ = "health_histories"
    __table_args__ = build_table_args(client_id="clients")

    client_id: Mapped[UuidColumn]
    answers: Mapped[JsonObject | None]
    completed_at: Mapped[datetime | None]
    source: Mapped[str | None]
    reviewed_at: Mapped[datetime | None]


class ConfidentialHistory(SyncedRecord):
    __tablename__ = "confidential_histories"
    __table_args__ = build_table_args(client_id="clients")

    client_id: Mapped[UuidColumn]
    asked_on: Mapped[date | None]
    feels_safe: Mapped[str | None]
    has_current_abuse: Mapped[str | None]
    has_past_abuse: Mapped[str | None]
    has_coercion: Mapped[str | None]
    notes: Mapped[str | None]


class Allergy(SyncedRecord):
    __tablename__ = "allergies"
    __table_args__ = build_table_args(client_id="clients")

    client_id: Mapped[UuidColumn]
    substance: Mapped[str]
    reaction: Mapped[str | None]
    severity: Mapped[str | None]
    source: Mapped[str | None]


class Medication(SyncedRecord):
    __tablename__ = "medications"
    __table_args__ = build_table_args(client_id="clients")

    client_id: Mapped[UuidColumn]
    name: Mapped[str]
    dose: Mapped[str | None]
    reason: Mapped[str | None]
    is_stopped: Mapped[bool | None]
    source: Mapped[str | None]


class PriorPregnancy(SyncedRecord):
    __tablename__ = "prior_pregnancies"
    __table_args__ = build_table_args(client_id="clients")

    client_id: Mapped[UuidColumn]
    year: Mapped[int | None]
    outcome: Mapped[str]
    gestation_weeks: Mapped[int | None]
    birth_weight_g: Mapped[int | None]
    baby_count: Mapped[int | None]
    living_count: Mapped[int | None]
    birth_mode: Mapped[str | None]
    birthplace: Mapped[str | None]
    complications: Mapped[JsonArray | None]
    notes: Mapped[str | None]
    source: Mapped[str | None]


class CriticalEvent(SyncedRecord):
    __tablename__ = "critical_events"
    __table_args__ = build_table_args(client_id="clients", episode_id="episodes")

    client_id: Mapped[UuidColumn]
    episode_id: Mapped[UuidColumn | None]
    birth_order: Mapped[int | None]
    at: Mapped[datetime]
    readings: Mapped[JsonObject | None]
    is_pulse_not_obtainable: Mapped[bool | None]
    is_blood_pressure_not_obtainable: Mapped[bool | None]
    notes: Mapped[str | None]


class CareNote(SignableRecord):
    __tablename__ = "care_notes"
    __table_args__ = build_table_args(client_id="clients", episode_id="episodes")

    client_id: Mapped[UuidColumn]
    episode_id: Mapped[UuidColumn | None]
    kind: Mapped[str]
    at: Mapped[datetime]
    contact_name: Mapped[str | None]
    text: Mapped[str]
    plan: Mapped[str | None]


class VisitDose(SyncedRecord):
    __tablename__ = "visit_doses"
    __table_args__ = build_table_args(client_id="clients", visit_id="visits")

    client_id: Mapped[UuidColumn]
    visit_id: Mapped[UuidColumn]
    at: Mapped[datetime]
    drug: Mapped[str]
    other_drug: Mapped[str | None]
    dose: Mapped[float | None]
    unit: Mapped[str | None]
    route: Mapped[str | None]
    lot: Mapped[str | None]
