from datetime import UTC, datetime

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from pinard.accounts.models import Account, AuthSession
from pinard.accounts.passwords import hash_password
from pinard.accounts.schemas import PracticeSummary
from pinard.errors import ApiError, ErrorCode
from pinard.identifiers import create_id, derive_id
from pinard.practices.models import Device, Practice, User
from pinard.schemas import format_instant
from pinard.sync.batch import WriteBatch
from pinard.sync.definition import RecordKey
from pinard.sync.documents import select_scoped
from pinard.sync.mutation import Author, Mutation
from pinard.sync.service import apply_mutation


def normalize_email(email: str) -> str:
    return email.strip().lower()


def find_account(session: Session, email: str) -> Account | None:
    return session.scalar(select(Account).where(Account.email == normalize_email(email)))


def create_account(session: Session, *, name: str, email: str, password: str) -> Account:
    account = Account(
        id=create_id(),
        name=name,
        email=normalize_email(email),
        password_hash=hash_password(password),
    )
    session.add(account)
    session.flush()
    return account


def list_practices(session: Session, account_id: str) -> list[PracticeSummary]:
    rows = session.execute(
        select(Practice.id, Practice.name, User.roles)
        .join(User, User.practice_id == Practice.id)
        .where(User.id == account_id, User.deactivated_at.is_(None))
        .order_by(Practice.name)
    )
    return [PracticeSummary(id=row.id, name=row.name, roles=row.roles) for row in rows]


def start_session(
    session: Session,
    *,
    account_id: str,
    device_key_hash: str,
    device_label: str,
    practice_id: str | None = None,
    device_id: str | None = None,
) -> AuthSession:
    now = datetime.now(UTC)
    auth_session = AuthSession(
        id=create_id(),
        account_id=account_id,
        practice_id=practice_id,
        device_id=device_id,
        device_key_hash=device_key_hash,
        device_label=device_label,
        created_at=now,
        last_used_at=now,
    )
    session.add(auth_session)
    return auth_session


def end_sessions(session: Session, *conditions: ColumnElement[bool]) -> None:
    session.execute(
        update(AuthSession)
        .where(AuthSession.ended_at.is_(None), *conditions)
        .values(ended_at=datetime.now(UTC))
    )


def choose_device_label(batch: WriteBatch, reported_label: str) -> str:
    """Number a label that is in use: iOS reports only the model, such as "iPad", to an app."""
    labels = select_scoped(Device, batch.practice_id).with_only_columns(Device.label)
    used_labels = set(batch.session.scalars(labels))
    label, number = reported_label, 1
    while label in used_labels:
        number += 1
        label = f"{reported_label} {number}"
    return label


def start_practice_session(batch: WriteBatch, login: AuthSession) -> AuthSession:
    """Register or reinstate the device of `login`, audit the sign-in and return a new session."""
    device_id = derive_id(batch.practice_id, login.device_key_hash)
    author = Author(login.account_id, device_id)
    device = batch.get_record(RecordKey("devices", device_id))
    payload: dict[str, str | None] = {}
    if device is None:
        payload["label"] = choose_device_label(batch, login.device_label)
    elif revoked_at := device.document.get("revokedAt"):
        # Only a password entered after the revocation reinstates a device.
        if login.practice_id is not None or format_instant(login.created_at) < revoked_at:
            raise ApiError(ErrorCode.DEVICE_REVOKED, f"device_id={device_id} is revoked")
        payload["revokedAt"] = None
        end_sessions(
            batch.session,
            AuthSession.practice_id == batch.practice_id,
            AuthSession.device_id == device_id,
        )
    if payload:
        apply_mutation(
            batch,
            Mutation(
                collection="devices",
                record_id=device_id,
                is_new=True,
                payload=payload,
                author=author,
            ),
        )
    batch.append_event(
        event_id=create_id(),
        action="signIn",
        key=RecordKey("users", login.account_id),
        author=author,
    )
    batch.flush()
    return start_session(
        batch.session,
        account_id=login.account_id,
        device_key_hash=login.device_key_hash,
        device_label=login.device_label,
        practice_id=batch.practice_id,
        device_id=device_id,
    )
