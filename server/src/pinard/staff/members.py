"""Changes to the name, roles and access of staff."""

from pinard.accounts.models import AuthSession
from pinard.accounts.service import end_sessions
from pinard.errors import ApiError, ErrorCode
from pinard.practices.models import User
from pinard.roles import STAFF_ROLES, Role
from pinard.staff.schemas import MemberPatch
from pinard.sync.batch import WriteBatch
from pinard.sync.definition import Document
from pinard.sync.documents import select_scoped
from pinard.sync.mutation import Author, Mutation
from pinard.sync.service import apply_mutation


def update_member(batch: WriteBatch, user_id: str, patch: MemberPatch, *, author: Author) -> None:
    user = batch.session.get(User, (batch.practice_id, user_id))
    if user is None or STAFF_ROLES.isdisjoint(user.roles):
        raise ApiError(ErrorCode.NOT_FOUND, f"user_id={user_id} is not staff of this practice")
    payload: Document = {}
    if patch.name is not None:
        payload["name"] = patch.name
    if patch.roles is not None:
        payload["roles"] = sorted(set(patch.roles))
    if patch.is_active is not None and patch.is_active != (user.deactivated_at is None):
        payload["deactivatedAt"] = None if patch.is_active else batch.received_at
        # Reactivation must not revive the tokens from before the deactivation.
        end_sessions(
            batch.session,
            AuthSession.practice_id == batch.practice_id,
            AuthSession.account_id == user_id,
        )
    if payload:
        apply_mutation(
            batch, Mutation(collection="users", record_id=user_id, payload=payload, author=author)
        )
        require_active_admin(batch)


def require_active_admin(batch: WriteBatch) -> None:
    """The batch holds the practice's lock, so two admins cannot remove each other at once."""
    batch.flush()
    active_admins = select_scoped(User, batch.practice_id).where(
        User.deactivated_at.is_(None), User.roles.contains([Role.ADMIN])
    )
    if batch.session.scalar(active_admins.limit(1)) is None:
        raise ApiError(ErrorCode.LAST_ADMIN, "the practice needs an active admin", field="roles")
