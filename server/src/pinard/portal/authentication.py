"""Resolves a portal token to its client. No staff endpoint accepts such a token."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated

from fastapi import Depends
from sqlalchemy import Select, and_, func, select
from sqlalchemy.orm import Session

from pinard.accounts.authentication import LAST_USED_RESOLUTION
from pinard.accounts.dependencies import BearerToken
from pinard.accounts.passwords import create_token, hash_token
from pinard.clients.models import Client
from pinard.context import AppContext, Context
from pinard.errors import ApiError, ErrorCode
from pinard.identifiers import derive_id
from pinard.portal.models import PortalAccount, PortalSession
from pinard.sync.mutation import Author

IDLE_TIMEOUT = timedelta(hours=12)


@dataclass(frozen=True)
class PortalClient:
    practice_id: str
    client_id: str

    @property
    def user_id(self) -> str:
        """The id of the `users` record, with the role `client`, that names her in the audit."""
        return derive_id(self.client_id, "portalUser")

    @property
    def author(self) -> Author:
        """Exempt from role checks: the endpoint composes the payload, including `clientId`."""
        return Author(self.user_id)


def select_valid_accounts() -> Select[PortalAccount]:
    """Accounts whose address is still the client's, so correcting a mistyped one ends access."""
    return select(PortalAccount).join(
        Client,
        and_(
            Client.practice_id == PortalAccount.practice_id,
            Client.id == PortalAccount.client_id,
            Client.deleted_at.is_(None),
            func.lower(func.trim(Client.email)) == func.lower(PortalAccount.email),
        ),
    )


def start_portal_session(session: Session, account: PortalAccount) -> str:
    """Return the token of a new session."""
    token = create_token()
    session.add(
        PortalSession(
            token_hash=hash_token(token),
            practice_id=account.practice_id,
            client_id=account.client_id,
            last_used_at=datetime.now(UTC),
        )
    )
    return token


def authenticate_portal_token(context: AppContext, token: str) -> PortalClient:
    now = datetime.now(UTC)
    with context.sessions.begin() as session:
        has_valid_account = select_valid_accounts().where(
            PortalAccount.practice_id == PortalSession.practice_id,
            PortalAccount.client_id == PortalSession.client_id,
        )
        portal_session = session.scalar(
            select(PortalSession).where(
                PortalSession.token_hash == hash_token(token.encode(errors="replace").decode()),
                PortalSession.last_used_at > now - IDLE_TIMEOUT,
                has_valid_account.exists(),
            )
        )
        if portal_session is None:
            raise ApiError(ErrorCode.UNAUTHENTICATED, "portal session is unknown or has ended")
        if now - portal_session.last_used_at > LAST_USED_RESOLUTION:
            portal_session.last_used_at = now
    return PortalClient(portal_session.practice_id, portal_session.client_id)


def get_portal_client(token: BearerToken, context: Context) -> PortalClient:
    return authenticate_portal_token(context, token)


PortalPrincipal = Annotated[PortalClient, Depends(get_portal_client)]
