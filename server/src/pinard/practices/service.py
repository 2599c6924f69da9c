from collections.abc import Iterable

from sqlalchemy.orm import Session

from pinard.accounts.models import Account
from pinard.identifiers import create_id
from pinard.practices.models import Practice
from pinard.roles import Role
from pinard.sync.batch import WriteBatch
from pinard.sync.models import PracticeCounter
from pinard.sync.mutation import SERVER_AUTHOR, Author, Mutation
from pinard.sync.service import apply_mutation


def get_practice(session: Session, practice_id: str) -> Practice:
    return session.get_one(Practice, (practice_id, practice_id))


def create_practice(session: Session, *, name: str, timezone: str, owner: Account) -> str:
    """Create a practice whose `owner` is its provider and admin, and return its id."""
    practice_id = create_id()
    session.add(PracticeCounter(practice_id=practice_id, version=0))
    batch = WriteBatch(session, practice_id)
    settings = {
        "name": name,
        "timezone": timezone,
        "units": "us",
        "quietStart": "21:00",
        "quietEnd": "07:00",
    }
    apply_mutation(
        batch,
        Mutation(collection="practices", record_id=practice_id, is_new=True, payload=settings),
    )
    add_user(batch, account=owner, roles=[Role.PROVIDER, Role.ADMIN])
    batch.flush()
    return practice_id


def add_user(
    batch: WriteBatch, *, account: Account, roles: Iterable[Role], author: Author = SERVER_AUTHOR
) -> None:
    """Make `account` an active member of the practice with exactly `roles`."""
    payload = {
        "name": account.name,
        "email": account.email,
        "roles": sorted(roles),
        "deactivatedAt": None,
    }
    apply_mutation(
        batch,
        Mutation(
            collection="users", record_id=account.id, is_new=True, payload=payload, author=author
        ),
    )
