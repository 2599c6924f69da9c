from datetime import datetime

from sqlalchemy.orm import Mapped

from pinard.database import JsonObject, UuidColumn
from pinard.sync.models import SignableRecord, build_table_args


class Visit(SignableRecord):
    __tablename__ = "visits"
    __table_args__ = build_table_args(client_id="clients", episode_id="episodes")

    client_id: Mapped[UuidColumn]
    episode_id: Mapped[UuidColumn | None]
    kind: Mapped[str]
    date: Mapped[datetime]
    gestational_age_days: Mapped[int | None]
    vitals: Mapped[JsonObject | None]
    exam: Mapped[JsonObject | None]
    epds: Mapped[JsonObject | None]
    fields: Mapped[JsonObject | None]
