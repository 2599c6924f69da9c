from datetime import date, datetime

from sqlalchemy.orm import Mapped

from pinard.database import JsonArray, JsonObject, UuidColumn
from pinard.sync.models import SignableRecord, SyncedRecord, build_table_args


class Labor(SignableRecord):
    __tablename__ = "labors"
    __table_args__ = build_table_args(
        client_id="clients", episode_id="episodes", attendant_id="users"
    )

    client_id: Mapped[UuidColumn]
    episode_id: Mapped[UuidColumn]
    status: Mapped[str]
    birthplace: Mapped[str | None]
    birth_address: Mapped[str | None]
    attendant_id: Mapped[UuidColumn | None]
    others_present: Mapped[str | None]
    notes: Mapped[str | None]
    undone_at: Mapped[datetime | None]
    signed_entry_ids: Mapped[JsonArray | None]


class LaborEntry(SyncedRecord):
    __tablename__ = "labor_entries"
    __table_args__ = build_table_args(client_id="clients", episode_id="episodes", labor_id="labors")

    client_id: Mapped[UuidColumn]
    episode_id: Mapped[UuidColumn]
    labor_id: Mapped[UuidColumn]
    kind: Mapped[str]
    at: Mapped[datetime]
    stage: Mapped[str | None]
    baby: Mapped[str | None]
    vitals: Mapped[JsonObject | None]
    fhr: Mapped[int | None]
    dilation_cm: Mapped[float | None]
    event: Mapped[str | None]
    details: Mapped[JsonObject | None]
    notes: Mapped[str | None]


class Newborn(SignableRecord):
    __tablename__ = "newborns"
    __table_args__ = build_table_args(
        client_id="clients", episode_id="episodes", child_client_id="clients"
    )

    client_id: Mapped[UuidColumn]
    episode_id: Mapped[UuidColumn]
    child_client_id: Mapped[UuidColumn | None]
    birth_order: Mapped[int]
    birth_at: Mapped[datetime]
    birth_time_reason: Mapped[str | None]
    outcome: Mapped[str]
    is_attended_elsewhere: Mapped[bool | None]
    birth_mode: Mapped[str | None]
    first_name: Mapped[str | None]
    sex: Mapped[str | None]
    weight_g: Mapped[int | None]
    length_cm: Mapped[float | None]
    head_circumference_cm: Mapped[float | None]
    apgar1: Mapped[JsonObject | None]
    apgar5: Mapped[JsonObject | None]
    apgar10: Mapped[JsonObject | None]
    apgar15: Mapped[JsonObject | None]
    apgar20: Mapped[JsonObject | None]
    resuscitation: Mapped[JsonArray | None]
    feeding: Mapped[str | None]
    exam: Mapped[JsonObject | None]
    complications: Mapped[JsonArray | None]
    notes: Mapped[str | None]


class NewbornChecklistItem(SyncedRecord):
    __tablename__ = "newborn_checklist_items"
    __table_args__ = build_table_args(client_id="clients", newborn_id="newborns")

    client_id: Mapped[UuidColumn]
    newborn_id: Mapped[UuidColumn]
    item: Mapped[str]
    status: Mapped[str]
    at: Mapped[datetime]
    lot: Mapped[str | None]
    oximetry: Mapped[JsonObject | None]
    notes: Mapped[str | None]


class PostpartumRecord(SignableRecord):
    __tablename__ = "postpartum_records"
    __table_args__ = build_table_args(client_id="clients", episode_id="episodes", labor_id="labors")

    client_id: Mapped[UuidColumn]
    episode_id: Mapped[UuidColumn]
    labor_id: Mapped[UuidColumn]
    third_stage_management: Mapped[str | None]
    placenta_delivery: Mapped[str | None]
    placenta_condition: Mapped[str | None]
    cord_vessels: Mapped[str | None]
    perineum: Mapped[str | None]
    episiotomy: Mapped[str | None]
    other_tear_sites: Mapped[JsonArray | None]
    repair: Mapped[str | None]
    repair_notes: Mapped[str | None]
    complications: Mapped[JsonArray | None]
    notes: Mapped[str | None]


class Transfer(SignableRecord):
    __tablename__ = "transfers"
    __table_args__ = build_table_args(
        client_id="clients", episode_id="episodes", newborn_id="newborns"
    )

    client_id: Mapped[UuidColumn]
    episode_id: Mapped[UuidColumn]
    newborn_id: Mapped[UuidColumn | None]
    phase: Mapped[str]
    urgency: Mapped[str | None]
    reason: Mapped[str | None]
    destination: Mapped[str | None]
    transport: Mapped[str | None]
    decided_at: Mapped[datetime]
    called_at: Mapped[datetime | None]
    departed_at: Mapped[datetime | None]
    arrived_at: Mapped[datetime | None]
    notes: Mapped[str | None]
    cancelled_at: Mapped[datetime | None]
    cancellation_reason: Mapped[str | None]


class HospitalOutcome(SyncedRecord):
    __tablename__ = "hospital_outcomes"
    __table_args__ = build_table_args(
        client_id="clients", episode_id="episodes", transfer_id="transfers"
    )

    client_id: Mapped[UuidColumn]
    episode_id: Mapped[UuidColumn]
    transfer_id: Mapped[UuidColumn]
    place: Mapped[str | None]
    attendant: Mapped[str | None]
    birth_at: Mapped[datetime | None]
    birth_mode: Mapped[str | None]
    baby_count: Mapped[int | None]
    complications: Mapped[JsonArray | None]
    discharged_on: Mapped[date | None]
    notes: Mapped[str | None]
