"""Creates, activates and removes portal accounts."""

from sqlalchemy import delete
from sqlalchemy.orm import Session

from pinard.accounts.passwords import verify_password
from pinard.accounts.service import normalize_email
from pinard.context import AppContext
from pinard.portal.authentication import PortalClient, select_valid_accounts
from pinard.portal.models import PortalAccount, PortalSession
from pinard.roles import Role
from pinard.sync.batch import WriteBatch
from pinard.sync.definition import RecordKey
from pinard.sync.mutation import Mutation
from pinard.sync.service import apply_mutation


def list_accounts(session: Session, email: str, *, is_locked: bool = False) -> list[PortalAccount]:
    statement = (
        select_valid_accounts()
        .where(PortalAccount.email == normalize_email(email))
        .order_by(PortalAccount.practice_id, PortalAccount.client_id)
    )
    if is_locked:
        statement = statement.with_for_update(read=True, of=PortalAccount)
    return list(session.scalars(statement))


def verify_portal_password(
    context: AppContext, *, email: str, password: str
) -> list[PortalAccount]:
    """Return the accounts that `email` and `password` open."""
    with context.sessions.begin() as session:
        accounts = list_accounts(session, email)
    if not accounts:
        # Takes as long as a real check, which hides whether the address has an account.
        verify_password(password, None)
    return [account for account in accounts if verify_password(password, account.password_hash)]


def end_portal_sessions(session: Session, account: PortalAccount) -> None:
    session.execute(
        delete(PortalSession).where(
            PortalSession.practice_id == account.practice_id,
            PortalSession.client_id == account.client_id,
        )
    )


def prepare_account(batch: WriteBatch, *, client_id: str, email: str) -> PortalAccount:
    """Return the client's account for `email`. One for another address is removed first."""
    session = batch.session
    account = session.get(PortalAccount, (batch.practice_id, client_id))
    if account is not None and account.email == normalize_email(email):
        return account
    if account is not None:
        session.delete(account)
        session.flush()
    account = PortalAccount(
        practice_id=batch.practice_id, client_id=client_id, email=normalize_email(email)
    )
    session.add(account)
    session.flush()
    return account


def set_account_password(batch: WriteBatch, account: PortalAccount, password_hash: str) -> None:
    """Store the password, end her sessions, and write the user record that the audit names."""
    account.password_hash = password_hash
    end_portal_sessions(batch.session, account)
    principal = PortalClient(account.practice_id, account.client_id)
    client = batch.get_record(RecordKey("clients", account.client_id))
    name = client.document["name"] if client else account.email
    apply_mutation(
        batch,
        Mutation(
            collection="users",
            record_id=principal.user_id,
            is_new=True,
            payload={"name": name[:200], "email": account.email, "roles": [Role.CLIENT]},
            author=principal.author,
        ),
    )
