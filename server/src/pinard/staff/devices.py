"""The devices on which staff have signed in."""

from sqlalchemy import and_, distinct, func, select
from sqlalchemy.orm import Session

from pinard.accounts.models import AuthSession
from pinard.errors import ApiError, ErrorCode
from pinard.practices.models import Device, User
from pinard.schemas import format_instant
from pinard.staff.schemas import StaffDevice
from pinard.sync.batch import WriteBatch
from pinard.sync.definition import Document, RecordKey
from pinard.sync.mutation import Author, Mutation
from pinard.sync.service import apply_mutation


def list_devices(session: Session, practice_id: str) -> list[StaffDevice]:
    """Return the devices that have a staff session, the most recently synced first."""
    last_sync_at = func.max(AuthSession.last_used_at)
    rows = session.execute(
        select(Device, last_sync_at, func.array_agg(distinct(User.name)))
        .join(
            AuthSession,
            and_(AuthSession.practice_id == Device.practice_id, AuthSession.device_id == Device.id),
        )
        .join(User, and_(User.practice_id == Device.practice_id, User.id == AuthSession.account_id))
        .where(Device.practice_id == practice_id)
        .group_by(Device.practice_id, Device.id)
        .order_by(last_sync_at.desc())
    )
    return [
        StaffDevice(
            id=device.id,
            label=device.label,
            last_sync_at=format_instant(synced_at),
            revoked_at=format_instant(device.revoked_at) if device.revoked_at else None,
            user_names=user_names,
        )
        for device, synced_at, user_names in rows
    ]


def update_device(batch: WriteBatch, device_id: str, payload: Document, *, author: Author) -> None:
    if batch.get_record(RecordKey("devices", device_id)) is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"device_id={device_id} is not in this practice")
    apply_mutation(
        batch, Mutation(collection="devices", record_id=device_id, payload=payload, author=author)
    )
