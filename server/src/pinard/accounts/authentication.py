"""Issues tokens and resolves them to their session, user and device."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import jwt
from sqlalchemy import and_, bindparam, select
from sqlalchemy.orm import Session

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
    select(AuthSession, User, Device.revoked_at)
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


def load_auth_session(
    session: Session, settings: Settings, token: str
) -> tuple[AuthSession, User | None]:
    """Return the live session that `token` names, with its user once a practice is selected."""
    try:
        session_id = jwt.decode(token.encode(errors="replace"), load_signing_key(settings))["sid"]
    except jwt.InvalidTokenError:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "token is invalid") from None
    row = session.execute(SESSION_QUERY, {"session_id": session_id}).one_or_none()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "session is unknown")
    auth_session, user, revoked_at = row
    if revoked_at is not None:
        raise ApiError(ErrorCode.DEVICE_REVOKED, f"device_id={auth_session.device_id} is revoked")
    if user and user.deactivated_at:
        raise ApiError(ErrorCode.USER_DEACTIVATED, f"user_id={user.id} is deactivated")
    now = datetime.now(UTC)
    timeout = IDLE_TIMEOUT if user else PRACTICE_SELECTION_TIMEOUT
    if auth_session.ended_at or now - auth_session.last_used_at > timeout:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "session has ended")
    if user and now - auth_session.last_used_at > LAST_USED_RESOLUTION:
        auth_session.last_used_at = now
    return auth_session, user


def authenticate_token(context: AppContext, token: str) -> Principal:
    with context.sessions.begin() as session:
        auth_session, user = load_auth_session(session, context.settings, token)
    if user is None or auth_session.device_id is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "session has no selected practice")
    return Principal(
        session_id=auth_session.id,
        practice_id=user.practice_id,
        user_id=user.id,
        device_id=auth_session.device_id,
        roles=frozenset(map(Role, user.roles)),
    )
