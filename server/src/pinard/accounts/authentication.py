"""Issues tokens and resolves them to their session, user and device."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any

import jwt
from sqlalchemy import Row, and_, bindparam, select, update

from pinard.accounts.models import AuthSession
from pinard.context import AppContext
from pinard.errors import ApiError, ErrorCode
from pinard.practices.models import Device, User
from pinard.roles import Role
from pinard.settings import Settings
from pinard.sync.mutation import Author

IDLE_TIMEOUT = timedelta(days=30)
PRACTICE_SELECTION_TIMEOUT = timedelta(minutes=15)
LAST_USED_RESOLUTION = timedelta(minutes=1)

SESSION_QUERY = (
    select(
        AuthSession.id,
        AuthSession.practice_id,
        AuthSession.device_id,
        AuthSession.last_used_at,
        AuthSession.ended_at,
        # Null until a practice is selected.
        User.id.label("user_id"),
        User.roles,
        User.deactivated_at,
        Device.revoked_at,
    )
    .select_from(AuthSession)
    .outerjoin(
        User, and_(User.practice_id == AuthSession.practice_id, User.id == AuthSession.account_id)
    )
    .outerjoin(
        Device,
        and_(Device.practice_id == AuthSession.practice_id, Device.id == AuthSession.device_id),
    )
    .where(AuthSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class Principal:
    session_id: str
    practice_id: str
    user_id: str
    device_id: str
    roles: frozenset[Role]

    @property
    def author(self) -> Author:
        """The author of writes that an endpoint composes after authorizing the request."""
        return Author(self.user_id, self.device_id)


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), "HS256")


def issue_token(settings: Settings, auth_session: AuthSession) -> str:
    return jwt.encode({"sid": auth_session.id}, load_signing_key(settings))


async def check_token(context: AppContext, token: str) -> Row[*tuple[Any, ...]]:
    """Return the `SESSION_QUERY` row of the live session that `token` names, and record its use."""
    key = load_signing_key(context.settings)
    try:
        parameters = {"session_id": jwt.decode(token.encode(errors="replace"), key)["sid"]}
    except jwt.InvalidTokenError:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "token is invalid") from None
    async with context.snapshot_engine.connect() as connection:
        # A transaction would add two round trips, and concurrent updates would conflict.
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        row = (await connection.execute(SESSION_QUERY, parameters)).one_or_none()
        if row is None:
            raise ApiError(ErrorCode.UNAUTHENTICATED, "session is unknown")
        if row.revoked_at is not None:
            raise ApiError(ErrorCode.DEVICE_REVOKED, f"device_id={row.device_id} is revoked")
        if row.deactivated_at is not None:
            raise ApiError(ErrorCode.USER_DEACTIVATED, f"user_id={row.user_id} is deactivated")
        now = datetime.now(UTC)
        timeout = IDLE_TIMEOUT if row.user_id else PRACTICE_SELECTION_TIMEOUT
        if row.ended_at or now - row.last_used_at > timeout:
            raise ApiError(ErrorCode.UNAUTHENTICATED, "session has ended")
        if row.user_id and now - row.last_used_at > LAST_USED_RESOLUTION:
            await connection.execute(
                update(AuthSession).where(AuthSession.id == row.id).values(last_used_at=now)
            )
    return row


async def authenticate_token(context: AppContext, token: str) -> Principal:
    row = await check_token(context, token)
    if row.user_id is None or row.device_id is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "session has no selected practice")
    return Principal(
        session_id=row.id,
        practice_id=row.practice_id,
        user_id=row.user_id,
        device_id=row.device_id,
        roles=frozenset(map(Role, row.roles)),
    )
