from sqlalchemy.orm import Mapped

from pinard.database import JsonArray, UuidColumn
from pinard.sync.models import SyncedRecord, build_table_args


class Addendum(SyncedRecord):
    __tablename__ = "addenda"
    __table_args__ = build_table_args()

    record_type: Mapped[str]
    record_id: Mapped[UuidColumn]
    kind: Mapped[str]
    text: Mapped[str | None]
    changes: Mapped[JsonArray | None]
