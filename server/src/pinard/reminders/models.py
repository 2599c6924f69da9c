from datetime import datetime

from sqlalchemy.orm import Mapped

from pinard.database import UuidColumn
from pinard.sync.models import SyncedRecord, build_table_args


class Reminder(SyncedRecord):
    __tablename__ = "reminders"
    __table_args__ = build_table_args(client_id="clients")

    client_id: Mapped[UuidColumn | None]
    kind: Mapped[str | None]
    text: Mapped[str]
    due_at: Mapped[datetime]
    done: Mapped[bool | None]
    done_at: Mapped[datetime | None]
    resolution: Mapped[str | None]
    source_id: Mapped[UuidColumn | None]
    rule: Mapped[str | None]
    is_rescheduled: Mapped[bool | None]
