from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from pinard.database import JsonArray, JsonObject
from pinard.sync.models import SyncedRecord, build_table_args


class Practice(SyncedRecord):
    """The practice's settings. Its `id` equals its `practice_id`."""

    __tablename__ = "practices"
    __table_args__ = build_table_args()

    name: Mapped[str]
    timezone: Mapped[str]
    address: Mapped[JsonObject | None]
    on_call_phone: Mapped[str | None]
    quiet_start: Mapped[str | None]
    quiet_end: Mapped[str | None]
    units: Mapped[str | None]
    lock_timeout_minutes: Mapped[int | None]
    active_heart_tones_minutes: Mapped[int | None]
    pushing_heart_tones_minutes: Mapped[int | None]


class User(SyncedRecord):
    """An account's membership of a practice. Its `id` is the account's."""

    __tablename__ = "users"
    __table_args__ = (*build_table_args(), Index(None, "id"))

    name: Mapped[str]
    email: Mapped[str]
    roles: Mapped[JsonArray]
    # Where urgent messages escalate to, such as a pager gateway.
    alert_email: Mapped[str | None]
    deactivated_at: Mapped[datetime | None]


class Device(SyncedRecord):
    __tablename__ = "devices"
    __table_args__ = build_table_args()

    label: Mapped[str]
    revoked_at: Mapped[datetime | None]
