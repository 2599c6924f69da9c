"""Checkpoints let a device detect that the server was restored from a backup."""

from sqlalchemy.orm import Session

from pinard.errors import ApiError, ErrorCode
from pinard.sync.documents import select_scoped
from pinard.sync.models import AuditEvent

CHECKPOINT_PATTERN = r"^([0-9]{1,16}\.[0-9a-f-]{36})?$"


def get_checkpoint(session: Session, practice_id: str) -> str:
    """Name the practice's newest event. Creating a practice writes its first one."""
    version, event_id = session.execute(
        select_scoped(AuditEvent, practice_id)
        .with_only_columns(AuditEvent.version, AuditEvent.id)
        .order_by(AuditEvent.version.desc())
        .limit(1)
    ).one()
    return f"{version}.{event_id}"


def verify_checkpoint(session: Session, practice_id: str, checkpoint: str | None) -> None:
    if not checkpoint:
        return
    version, _, expected_event_id = checkpoint.partition(".")
    event_id = session.scalar(
        select_scoped(AuditEvent, practice_id)
        .with_only_columns(AuditEvent.id)
        .where(AuditEvent.version == int(version))
    )
    if event_id != expected_event_id:
        raise ApiError(ErrorCode.CHECKPOINT_MISMATCH, f"checkpoint={checkpoint} names no event")
