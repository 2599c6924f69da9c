from sqlalchemy.orm import Session

from pinard.accounts.links import revoke_link_tokens
from pinard.accounts.models import Account, AuthSession
from pinard.accounts.passwords import hash_password
from pinard.accounts.rate_limit import clear_attempts, get_email_subject
from pinard.accounts.service import end_sessions, list_practices
from pinard.context import AppContext
from pinard.identifiers import create_id
from pinard.sync.batch import open_write_batch
from pinard.sync.definition import RecordKey
from pinard.sync.mutation import Author

RESET_PURPOSE = "passwordReset"


def replace_password(session: Session, account_id: str, password: str) -> Account:
    account = session.get_one(Account, account_id)
    account.password_hash = hash_password(password)
    revoke_link_tokens(session, purpose=RESET_PURPOSE, subject=account_id)
    return account


def force_password(session: Session, account_id: str, password: str) -> list[str]:
    """Set a forgotten password, end every session and lift the sign-in rate limit.

    Returns the ids of the account's practices, for `audit_password_change` after the commit.
    """
    account = replace_password(session, account_id, password)
    end_sessions(session, AuthSession.account_id == account_id)
    clear_attempts(session, get_email_subject(account.email))
    return [practice.id for practice in list_practices(session, account_id)]


def audit_password_change(
    context: AppContext, practice_id: str, account_id: str, author: Author
) -> None:
    with open_write_batch(context, practice_id) as batch:
        batch.append_event(
            event_id=create_id(),
            action="changePassword",
            key=RecordKey("users", account_id),
            author=author,
        )
