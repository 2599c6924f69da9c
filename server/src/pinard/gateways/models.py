from datetime import datetime

from sqlalchemy import ForeignKey, LargeBinary
from sqlalchemy.orm import Mapped, mapped_column

from pinard.database import Base, UuidColumn


class GatewayConnection(Base):
    """A practice's settings for one external system. Not a collection, so it never syncs."""

    __tablename__ = "gateway_connections"

    practice_id: Mapped[UuidColumn] = mapped_column(
        ForeignKey("practice_counters.practice_id"), primary_key=True
    )
    name: Mapped[str] = mapped_column(primary_key=True)
    encrypted_settings: Mapped[bytes] = mapped_column(LargeBinary)
    checked_at: Mapped[datetime | None]
    # The GatewayFailure of the latest check, or NULL when it succeeded.
    failure: Mapped[str | None]
