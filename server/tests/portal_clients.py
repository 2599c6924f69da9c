"""Signs a client in to the portal without the invite email."""

from dataclasses import dataclass

from pinard.accounts.passwords import hash_password
from pinard.identifiers import create_id
from pinard.portal.accounts import prepare_account, set_account_password
from pinard.portal.authentication import start_portal_session
from pinard.sync.batch import open_write_batch
from pinard.sync.mutation import Mutation
from pinard.sync.service import apply_mutation

PORTAL_PASSWORD = "portal-test-password"


@dataclass
class PortalLogin:
    client_id: str
    email: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


def sign_in_client(context, practice_id, client_id, email=None):
    """Set the client's email to `email`, by default a unique one, and start a portal session."""
    email = email or f"client+{create_id()[:8]}@example.com"
    with open_write_batch(context, practice_id) as batch:
        apply_mutation(
            batch, Mutation(collection="clients", record_id=client_id, payload={"email": email})
        )
        account = prepare_account(batch, client_id=client_id, email=email)
        set_account_password(batch, account, hash_password(PORTAL_PASSWORD))
        token = start_portal_session(batch.session, account)
    return PortalLogin(client_id, email, token)
