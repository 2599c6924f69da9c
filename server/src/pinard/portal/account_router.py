"""A client's sign-in, sign-out and password."""

from fastapi import APIRouter, Request
from sqlalchemy import delete
from sqlalchemy.orm import Session

from pinard.accounts.dependencies import BearerToken
from pinard.accounts.passwords import hash_password, hash_token
from pinard.accounts.rate_limit import (
    MAX_FAILURES_PER_ADDRESS,
    MAX_FAILURES_PER_EMAIL,
    MAX_RESET_REQUESTS_PER_EMAIL,
    begin_attempt,
    mark_attempt_successful,
)
from pinard.accounts.service import normalize_email
from pinard.clients.models import Client
from pinard.context import Context
from pinard.errors import ApiError, ErrorCode
from pinard.mail.queue import require_mail_configured
from pinard.portal.accounts import list_accounts, set_account_password, verify_portal_password
from pinard.portal.authentication import PortalPrincipal, start_portal_session
from pinard.portal.links import (
    load_linked_account,
    queue_password_link,
    revoke_password_links,
)
from pinard.portal.models import PortalAccount, PortalSession
from pinard.portal.schemas import (
    PortalLinkDetails,
    PortalLinkRequest,
    PortalLoginRequest,
    PortalLoginResponse,
    PortalPasswordRequest,
    PortalResetRequest,
    PortalSessionDetails,
)
from pinard.practices.service import get_practice
from pinard.sync.batch import open_write_batch

router = APIRouter()


def build_limits(request: Request, action: str, email: str, limit: int) -> dict[str, int]:
    return {
        f"{action}:email:{normalize_email(email)}": limit,
        f"{action}:address:{request.client and request.client.host}": MAX_FAILURES_PER_ADDRESS,
    }


def open_session(session: Session, account: PortalAccount) -> PortalSessionDetails:
    client = session.get_one(Client, (account.practice_id, account.client_id))
    return PortalSessionDetails(
        token=start_portal_session(session, account),
        client_name=client.name or client.last_name,
        practice_name=get_practice(session, account.practice_id).name,
    )


@router.post("/login")
def log_in_client(
    body: PortalLoginRequest, request: Request, context: Context
) -> PortalLoginResponse:
    attempt_ids = begin_attempt(
        context, build_limits(request, "portalLogin", body.email, MAX_FAILURES_PER_EMAIL)
    )
    accounts = verify_portal_password(context, email=body.email, password=body.password)
    verified_hashes = {account.password_hash for account in accounts}
    with context.sessions.begin() as session:
        # Read again under a lock, so that a concurrent password reset ends this session too.
        sessions = [
            open_session(session, account)
            for account in list_accounts(session, body.email, is_locked=True)
            if account.password_hash in verified_hashes
        ]
    if not sessions:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    mark_attempt_successful(context, attempt_ids)
    return PortalLoginResponse(sessions=sessions)


@router.post("/logout", status_code=204)
def log_out_client(_: PortalPrincipal, token: BearerToken, context: Context) -> None:
    with context.sessions.begin() as session:
        session.execute(delete(PortalSession).where(PortalSession.token_hash == hash_token(token)))


@router.post("/link")
def inspect_portal_link(body: PortalLinkRequest, context: Context) -> PortalLinkDetails:
    """Describe a link without using it up."""
    with context.sessions.begin() as session:
        account = load_linked_account(session, body.token)
        return PortalLinkDetails(
            email=account.email,
            practice_name=get_practice(session, account.practice_id).name,
            has_password=account.password_hash is not None,
        )


@router.post("/password")
def set_portal_password(body: PortalPasswordRequest, context: Context) -> PortalSessionDetails:
    with context.sessions.begin() as session:
        practice_id = load_linked_account(session, body.token).practice_id
    password_hash = hash_password(body.password)
    with open_write_batch(context, practice_id) as batch:
        account = load_linked_account(batch.session, body.token)
        revoke_password_links(batch.session, account)
        set_account_password(batch, account, password_hash)
        return open_session(batch.session, account)


@router.post("/password-reset", status_code=204)
def request_portal_password_reset(
    body: PortalResetRequest, request: Request, context: Context
) -> None:
    """The response is the same whether or not the address has an account."""
    require_mail_configured(context.settings)
    begin_attempt(
        context, build_limits(request, "portalReset", body.email, MAX_RESET_REQUESTS_PER_EMAIL)
    )
    with context.sessions.begin() as session:
        for account in list_accounts(session, body.email):
            is_invite = account.password_hash is None
            queue_password_link(session, context.settings, account, is_invite=is_invite)
