"""Stores and loads a practice's connection settings."""

from contextlib import suppress
from datetime import UTC, datetime
from typing import Any, TypeVar

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from pinard.context import AppContext
from pinard.errors import ApiError, ErrorCode
from pinard.gateways.encryption import decrypt_text, encrypt_text
from pinard.gateways.errors import GatewayError, GatewayFailure
from pinard.gateways.models import GatewayConnection
from pinard.gateways.schemas import ConnectionName, ConnectionOptions
from pinard.schemas import format_instant

SettingsType = TypeVar("SettingsType", bound=ConnectionOptions)


def list_connected_practice_ids(context: AppContext, name: ConnectionName) -> list[str]:
    with context.sessions() as session:
        statement = select(GatewayConnection.practice_id).where(GatewayConnection.name == name)
        return list(session.scalars(statement))


def load_connection(
    context: AppContext, practice_id: str, name: ConnectionName, settings_type: type[SettingsType]
) -> SettingsType:
    """Return the settings with their secrets, or raise GatewayError."""
    with context.sessions() as session:
        row = session.get(GatewayConnection, (practice_id, name))
    if row is None:
        raise GatewayError("notConfigured", f"practice_id={practice_id} has no connection={name}")
    text = decrypt_text(context.settings, row.encrypted_settings, row_key=f"{practice_id}/{name}")
    return settings_type.model_validate_json(text)


def describe_connection(
    context: AppContext, practice_id: str, name: ConnectionName, settings_type: type[SettingsType]
) -> dict[str, Any]:
    """Return the options and the latest check, without secrets."""
    try:
        settings = load_connection(context, practice_id, name, settings_type)
    except GatewayError as error:
        return {} if error.failure == "notConfigured" else {"failure": error.failure}
    with context.sessions() as session:
        row = session.get_one(GatewayConnection, (practice_id, name))
    return {
        "options": settings.model_dump(exclude=set(settings.secret_fields)),
        "checkedAt": row.checked_at and format_instant(row.checked_at),
        "failure": row.failure,
    }


def complete_secrets(
    context: AppContext, practice_id: str, name: ConnectionName, settings: SettingsType
) -> SettingsType:
    """Fill in the stored secrets when `settings` has none and names the same peer."""
    if any(getattr(settings, field) for field in settings.secret_fields):
        return settings
    with suppress(GatewayError):
        stored = load_connection(context, practice_id, name, type(settings))
        if all(getattr(stored, key) == getattr(settings, key) for key in settings.peer_fields):
            return settings.model_copy(
                update={field: getattr(stored, field) for field in settings.secret_fields}
            )
    raise ApiError(
        ErrorCode.PASSWORD_REQUIRED, "a new server or username needs a secret", field="password"
    )


def save_connection(
    context: AppContext,
    session: Session,
    practice_id: str,
    name: ConnectionName,
    settings: ConnectionOptions,
) -> None:
    encrypted_settings = encrypt_text(
        context.settings, settings.model_dump_json(), row_key=f"{practice_id}/{name}"
    )
    session.merge(
        GatewayConnection(
            practice_id=practice_id,
            name=name,
            encrypted_settings=encrypted_settings,
            checked_at=None,
            failure=None,
        )
    )


def delete_connection(session: Session, practice_id: str, name: ConnectionName) -> bool:
    """Return whether the connection existed."""
    row = session.get(GatewayConnection, (practice_id, name))
    if row is not None:
        session.delete(row)
    return row is not None


def record_check(
    context: AppContext, practice_id: str, name: ConnectionName, failure: GatewayFailure | None
) -> None:
    """Store the outcome of a poll or a test, for the settings screen."""
    with context.sessions.begin() as session:
        session.execute(
            update(GatewayConnection)
            .where(GatewayConnection.practice_id == practice_id, GatewayConnection.name == name)
            .values(checked_at=datetime.now(UTC), failure=failure)
        )
