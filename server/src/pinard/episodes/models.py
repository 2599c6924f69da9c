from datetime import date

from sqlalchemy.orm import Mapped

from pinard.database import JsonArray, UuidColumn
from pinard.sync.models import SyncedRecord, build_table_args


class Episode(SyncedRecord):
    __tablename__ = "episodes"
    __table_args__ = build_table_args(client_id="clients")

    client_id: Mapped[UuidColumn]
    status: Mapped[str]
    outcome: Mapped[str | None]
    outcome_date: Mapped[date | None]
    outcome_notes: Mapped[str | None]
    lmp: Mapped[date | None]
    edd: Mapped[date | None]
    dating_method: Mapped[str | None]
    dating_date: Mapped[date | None]
    ultrasound_weeks: Mapped[int | None]
    ultrasound_days: Mapped[int | None]
    dating_reason: Mapped[str | None]
    fetus_count: Mapped[int | None]
    planned_birthplace: Mapped[str | None]
    prepregnancy_weight_kg: Mapped[float | None]
    height_cm: Mapped[float | None]
    risk_flags: Mapped[JsonArray | None]
    risk_note: Mapped[str | None]
    gbs_status: Mapped[str | None]
    gbs_collected_on: Mapped[date | None]
