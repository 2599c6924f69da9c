"""Checkpoints let a device detect that the server was restored from a backup."""

from typing import NamedTuple

from sqlalchemy import BigInteger, Connection, bindparam, select
from sqlalchemy.orm import aliased

from pinard.errors import ApiError, ErrorCode
from pinard.sync.models import AuditEvent

CHECKPOINT_PATTERN = r"^([0-9]{1,16}\.[0-9a-f-]{36})?$"

SeenEvent = aliased(AuditEvent)
CHECKPOINT_QUERY = (
    select(
        AuditEvent.version,
        AuditEvent.id,
        select(SeenEvent.id)
        .where(
            SeenEvent.practice_id == bindparam("practice_id"),
            SeenEvent.version == bindparam("seen_version", type_=BigInteger),
        )
        .scalar_subquery(),
    )
    .where(AuditEvent.practice_id == bindparam("practice_id"))
    .order_by(AuditEvent.version.desc())
    .limit(1)
)


class Checkpoint(NamedTuple):
    version: int
    event_id: str

    def __str__(self) -> str:
        return f"{self.version}.{self.event_id}"


def read_checkpoint(
    connection: Connection, practice_id: str, seen: str | None = None
) -> Checkpoint:
    """Name the practice's newest event. Raise when the device's checkpoint `seen` names none."""
    seen_version, _, expected_event_id = (seen or "0").partition(".")
    parameters = {"practice_id": practice_id, "seen_version": int(seen_version)}
    # Creating a practice writes its first event, so there is always a row.
    version, event_id, seen_event_id = connection.execute(CHECKPOINT_QUERY, parameters).one()
    if seen and seen_event_id != expected_event_id:
        raise ApiError(ErrorCode.CHECKPOINT_MISMATCH, f"checkpoint={seen} names no event")
    return Checkpoint(version, event_id)
