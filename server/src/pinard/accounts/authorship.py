"""Attributes a queued item to its author, who need not be the user who submits it."""

from typing import NamedTuple

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from pinard.accounts.authentication import Principal
from pinard.accounts.models import AuthSession
from pinard.errors import ApiError, ErrorCode
from pinard.practices.models import User
from pinard.roles import STAFF_ROLES, Role
from pinard.schemas import format_instant
from pinard.sync.mutation import Author

DEVICE_USER_QUERY = select(User.id, User.roles, User.deactivated_at).where(
    User.practice_id == bindparam("practice_id"),
    User.id.in_(
        select(AuthSession.account_id).where(
            AuthSession.practice_id == bindparam("practice_id"),
            AuthSession.device_id == bindparam("device_id"),
        )
    ),
)


class DeviceAuthor(NamedTuple):
    author: Author
    deactivated_at: str | None


def load_device_authors(session: Session, principal: Principal) -> dict[str, DeviceAuthor]:
    """Return the staff who have ever signed in on the principal's device, by user id."""
    users = session.connection().execute(
        DEVICE_USER_QUERY, {"practice_id": principal.practice_id, "device_id": principal.device_id}
    )
    return {
        user.id: DeviceAuthor(
            Author(
                user_id=user.id,
                device_id=principal.device_id,
                submitted_by=principal.user_id,
                roles=frozenset(map(Role, user.roles)) & STAFF_ROLES,
            ),
            format_instant(user.deactivated_at) if user.deactivated_at else None,
        )
        for user in users
    }


def resolve_author(authors: dict[str, DeviceAuthor], author_id: str, created_at: str) -> Author:
    entry = authors.get(author_id)
    if entry is None:
        raise ApiError(
            ErrorCode.FORBIDDEN,
            f"author_id={author_id} has not signed in on this device",
            field="authorId",
        )
    if entry.deactivated_at is not None and created_at > entry.deactivated_at:
        raise ApiError(
            ErrorCode.FORBIDDEN,
            f"author_id={author_id} was deactivated before created_at={created_at}",
            field="authorId",
        )
    return entry.author
